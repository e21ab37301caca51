import { NavigationBar } from 'expo-navigation-bar';
import { Platform } from 'react-native';

import { createSystemService } from '../../src/platform/system';

jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn(), setHidden: jest.fn() } }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: async () => true }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: async () => undefined }));

afterEach(() => jest.restoreAllMocks());

it("resets the library's cached value before it hides Android's navigation bar", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  createSystemService().setAppearance('hidden', '#000000');
  expect(jest.mocked(NavigationBar.setHidden).mock.calls).toEqual([[false], [true]]);
});
