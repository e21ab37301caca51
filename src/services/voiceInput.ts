export type VoiceFailure = 'denied' | 'unavailable' | 'noSpeech' | 'failed';
export type VoiceResult = { text: string } | { failure: VoiceFailure | 'cancelled' };

export type ListenOptions = {
  /** An ISO 639-1 code. */
  language: string;
  /** Words that the recognizer should favour. */
  hints: string[];
  onPartialText: (text: string) => void;
  /** Closes the microphone and discards what was said. */
  signal: AbortSignal;
};

/** Speech recognition that runs on the device. It never falls back to a network recognizer. */
export type VoiceInputService = {
  /** Whether the device has an on-device recognizer for any language. */
  isSupported: () => boolean;
  /** Asks for the microphone if necessary, and resolves after one utterance. It never rejects. */
  listen: (options: ListenOptions) => Promise<VoiceResult>;
  /** Ends the utterance now. `listen` resolves with what was said so far. */
  finish: () => void;
};
