export function createFakeSpeech({ hasLocalVoice = true } = {}) {
  const spokenTexts: string[] = [];
  return {
    spokenTexts,
    hasLocalVoice: async (_language: string) => hasLocalVoice,
    speak: async (text: string, _language: string) => {
      if (hasLocalVoice) spokenTexts.push(text);
      return hasLocalVoice;
    },
    stop: jest.fn(async () => undefined),
  };
}
