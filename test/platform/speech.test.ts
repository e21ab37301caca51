import { VoiceQuality } from 'expo-speech';

import { selectLocalVoice } from '../../src/platform/speech';

const createVoice = (identifier: string, language: string, quality = VoiceQuality.Default) => ({
  identifier,
  name: identifier,
  language,
  quality,
});

it('prefers a local voice to a better network voice on Android', () => {
  const voices = [
    createVoice('en-gb-x-gba-network', 'en-GB', VoiceQuality.Enhanced),
    createVoice('en-us-x-sfg-local', 'en-US'),
  ];
  expect(selectLocalVoice(voices, 'en', 'GB', 'android')?.identifier).toBe('en-us-x-sfg-local');
});

it('selects none on Android when no voice of the language is known to be local', () => {
  const voices = [
    createVoice('de-de-x-deb-network', 'de-DE'),
    createVoice('de-DE-language', 'de-DE'),
    createVoice('en-us-x-sfg-local', 'en-US'),
  ];
  expect(selectLocalVoice(voices, 'de', 'DE', 'android')).toBeUndefined();
});

it('selects the standard voice of the region on iOS', () => {
  const voices = [
    createVoice('com.apple.speech.synthesis.voice.Bubbles', 'en-US'),
    createVoice('com.apple.voice.compact.en-GB.Daniel', 'en-GB'),
    createVoice('com.apple.voice.compact.en-US.Samantha', 'en-US'),
  ];
  expect(selectLocalVoice(voices, 'en', 'US', 'ios')?.identifier).toBe('com.apple.voice.compact.en-US.Samantha');
});
