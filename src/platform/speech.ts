import { getLocales } from 'expo-localization';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechService } from '../services/speech';

/** The novelty and Eloquence voices of iOS are too hard to understand for grid digits. */
const UNCLEAR_VOICE_PATTERN = /^com\.apple\.(speech\.synthesis|eloquence)\./;

/**
 * All voices of iOS run on the device. On Android expo-speech does not report which do, so only those are used whose
 * identifier says so. Prefers the user's region, then the higher quality.
 */
export function selectLocalVoice(
  voices: readonly Speech.Voice[],
  language: string,
  regionCode: string | null,
  platform = Platform.OS,
): Speech.Voice | undefined {
  const getRank = (voice: Speech.Voice): number =>
    (UNCLEAR_VOICE_PATTERN.test(voice.identifier) ? 0 : 4) +
    (voice.language === `${language}-${regionCode}` ? 2 : 0) +
    (voice.quality === Speech.VoiceQuality.Enhanced ? 1 : 0);
  return voices
    .filter((voice) => voice.language.split('-')[0] === language)
    .filter((voice) => platform === 'ios' || voice.identifier.endsWith('-local'))
    .sort((first, second) => getRank(second) - getRank(first))[0];
}

async function findVoice(language: string): Promise<Speech.Voice | undefined> {
  // Some Android engines throw when asked for their voices.
  const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
  return selectLocalVoice(voices, language, getLocales()[0].regionCode);
}

export function createSpeechService(): SpeechService {
  return {
    hasLocalVoice: async (language) => (await findVoice(language)) !== undefined,
    speak: async (text, language) => {
      const voice = await findVoice(language);
      if (!voice) return false;
      await Speech.stop();
      // With its own audio session, iOS lowers other audio while it speaks and restores it afterwards.
      Speech.speak(text, { language, voice: voice.identifier, useApplicationAudioSession: false });
      return true;
    },
    stop: () => Speech.stop(),
  };
}
