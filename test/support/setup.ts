import { configure } from '@testing-library/react-native';

// A screen's modules are transformed on first use, which can take seconds with a cold cache.
configure({ asyncUtilTimeout: 20_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
