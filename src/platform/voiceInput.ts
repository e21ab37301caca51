import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule, type ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { ListenOptions, VoiceFailure, VoiceInputService, VoiceResult } from '../services/voiceInput';

/** Below this level the library treats `requiresOnDeviceRecognition` as a preference and may use the network. */
const MIN_ANDROID_API_LEVEL = 33;

const FAILURES: Partial<Record<ExpoSpeechRecognitionErrorCode, VoiceFailure>> = {
  'not-allowed': 'denied',
  'language-not-supported': 'unavailable',
  'service-not-allowed': 'unavailable',
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
};

function isSupported(): boolean {
  const isTooOld = Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL;
  return !isTooOld && ExpoSpeechRecognitionModule.supportsOnDeviceRecognition();
}

/**
 * On iOS the library drops `requiresOnDeviceRecognition` for a locale without an on-device model, and reports that
 * support only for the system locale. No other locale is therefore used.
 */
async function findOnDeviceLocale(language: string): Promise<string | undefined> {
  if (!isSupported()) return undefined;
  const { installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  const locales = installedLocales.filter((tag) => tag.split('-')[0] === language);
  const systemLocale = locales.find((tag) => tag === getLocales()[0].languageTag);
  return Platform.OS === 'ios' ? systemLocale : (systemLocale ?? locales[0]);
}

/** The library leaves its recording session active, which keeps other apps silent. */
function releaseAudioSession(): void {
  if (Platform.OS !== 'ios') return;
  try {
    ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch {
    // iOS refuses while other audio of this app is running.
  }
}

function recognizeUtterance(locale: string, { hints, onPartialText, signal }: ListenOptions): Promise<VoiceResult> {
  return new Promise((resolve) => {
    let result: VoiceResult = { failure: 'noSpeech' };
    const abort = (): void => ExpoSpeechRecognitionModule.abort();
    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener('result', ({ isFinal, results }) => {
        const text = results[0]?.transcript.trim();
        if (text && isFinal) result = { text };
        else if (text) onPartialText(text);
      }),
      ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
        if ('failure' in result) result = { failure: FAILURES[error] ?? 'failed' };
      }),
      ExpoSpeechRecognitionModule.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        signal.removeEventListener('abort', abort);
        releaseAudioSession();
        resolve(signal.aborted ? { failure: 'cancelled' } : result);
      }),
    ];
    signal.addEventListener('abort', abort);
    ExpoSpeechRecognitionModule.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      interimResults: true,
      maxAlternatives: 1,
      contextualStrings: hints,
    });
  });
}

async function listen(options: ListenOptions): Promise<VoiceResult> {
  const locale = await findOnDeviceLocale(options.language);
  if (locale === undefined) return { failure: 'unavailable' };
  // Only the microphone is requested. The speech recognition permission of iOS is the consent to Apple's servers.
  const { granted } = await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
  if (!granted) return { failure: 'denied' };
  return options.signal.aborted ? { failure: 'cancelled' } : recognizeUtterance(locale, options);
}

export function createVoiceInputService(): VoiceInputService {
  return {
    isSupported,
    listen: (options) => listen(options).catch(() => ({ failure: 'failed' })),
    finish: () => ExpoSpeechRecognitionModule.stop(),
  };
}
