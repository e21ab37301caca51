import type { ListenOptions, VoiceResult } from '../../src/services/voiceInput';

export function createFakeVoiceInput({ isSupported = true } = {}) {
  let session: { options: ListenOptions; resolve: (result: VoiceResult) => void } | null = null;

  function emitResult(result: VoiceResult): void {
    session?.resolve(result);
    session = null;
  }

  return {
    isSupported: () => isSupported,
    listen: (options: ListenOptions) =>
      new Promise<VoiceResult>((resolve) => {
        session = { options, resolve };
        options.signal.addEventListener('abort', () => emitResult({ failure: 'cancelled' }));
      }),
    finish: () => emitResult({ failure: 'noSpeech' }),
    emitResult,
    isListening: () => session !== null,
  };
}
