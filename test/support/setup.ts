import { configure } from '@testing-library/react-native';

// A screen's modules are transformed on first use, which can take a minute with a cold cache.
configure({ asyncUtilTimeout: 120_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native view handles, so the bottom sheet library warns on each sheet that opens.
const printWarning = console.warn;
console.warn = (message, ...values) => {
  if (!String(message).includes("Couldn't find the scrollable node handle id")) printWarning(message, ...values);
};
