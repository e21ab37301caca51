import { configure } from '@testing-library/react-native';

// A screen's modules are transformed on first use, which can take seconds with a cold cache.
configure({ asyncUtilTimeout: 20_000 });
