export type SpeechService = {
  /** Whether a voice for `language`, an ISO 639-1 code, runs on the device. */
  hasLocalVoice: (language: string) => Promise<boolean>;
  /** Interrupts earlier speech. Without a local voice it says nothing and resolves to false. */
  speak: (text: string, language: string) => Promise<boolean>;
  stop: () => Promise<void>;
};
