import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { createVoiceInputService } from '../../src/platform/voiceInput';
import type { VoiceResult } from '../../src/services/voiceInput';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

type NativeEvent = [name: string, payload?: object];

const FINAL_RESULT: NativeEvent = ['result', { isFinal: true, results: [{ transcript: 'start a track' }] }];

/** `start` emits `events` and then `end`, as the native module does. */
function mockNativeModule({ events = [FINAL_RESULT], isGranted = true, supportsOnDevice = true } = {}) {
  const listeners = new Map<string, (payload?: object) => void>();
  return Object.assign(ExpoSpeechRecognitionModule, {
    supportsOnDeviceRecognition: () => supportsOnDevice,
    getSupportedLocales: async () => ({ locales: ['fr-FR'], installedLocales: ['en-US', 'en-GB', 'de-DE'] }),
    requestMicrophonePermissionsAsync: async () => ({ granted: isGranted }),
    setAudioSessionActiveIOS: jest.fn(),
    addListener: (name: string, listener: (payload?: object) => void) => {
      listeners.set(name, listener);
      return { remove: () => listeners.delete(name) };
    },
    start: jest.fn(() =>
      [...events, ['end'] as NativeEvent].forEach(([name, payload]) => listeners.get(name)?.(payload)),
    ),
  });
}

function mockAndroid(apiLevel: number): void {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

function listenIn(language: string): Promise<VoiceResult> {
  const { signal } = new AbortController();
  return createVoiceInputService().listen({ language, hints: [], onPartialText: jest.fn(), signal });
}

afterEach(() => jest.restoreAllMocks());

it('requires on-device recognition in the system locale', async () => {
  const { start } = mockNativeModule();
  expect(await listenIn('en')).toEqual({ text: 'start a track' });
  expect(start).toHaveBeenCalledWith(expect.objectContaining({ lang: 'en-GB', requiresOnDeviceRecognition: true }));
});

it('does not start without an on-device recognizer', async () => {
  mockNativeModule({ supportsOnDevice: false });
  expect(await listenIn('en')).toEqual({ failure: 'unavailable' });
});

it('does not start on iOS in a language other than the system language', async () => {
  mockNativeModule();
  expect(await listenIn('de')).toEqual({ failure: 'unavailable' });
});

it('does not start on Android 12, where the library may use the network', async () => {
  mockNativeModule();
  mockAndroid(32);
  expect(await listenIn('en')).toEqual({ failure: 'unavailable' });
});

it.each([
  ['de', { text: 'start a track' }],
  ['fr', { failure: 'unavailable' }],
])('uses only installed languages on Android 13: %s', async (language, expected) => {
  mockNativeModule();
  mockAndroid(33);
  expect(await listenIn(language)).toEqual(expected);
});

it('reports a denied microphone', async () => {
  mockNativeModule({ isGranted: false });
  expect(await listenIn('en')).toEqual({ failure: 'denied' });
});

it('does not return the partial text of an interrupted utterance', async () => {
  const partialResult: NativeEvent = ['result', { isFinal: false, results: [{ transcript: 'mark 100 m north' }] }];
  mockNativeModule({ events: [partialResult, ['error', { error: 'interrupted' }]] });
  expect(await listenIn('en')).toEqual({ failure: 'failed' });
});
