import { listExamples } from '../../../src/lib/assistant';
import type { Language } from '../../../src/lib/settings';
import type { VoiceInputService } from '../../../src/services/voiceInput';
import { reportDeviceEvent, requestPermission } from '../simulator/simulator';

/** Chromium recognizes speech on a server, so this "hears" the first example command until listening is stopped. */
export function createVoiceInputStandIn(): VoiceInputService {
  let finishUtterance = (): void => undefined;
  return {
    isSupported: () => true,
    listen: async ({ language, onPartialText, signal }) => {
      if (requestPermission('microphonePermission') !== 'granted') return { failure: 'denied' };
      const [{ text }] = listExamples(language as Language, { grid: '' });
      reportDeviceEvent({ source: 'Microphone', text });
      onPartialText(text);
      return new Promise((resolve) => {
        finishUtterance = () => resolve({ text });
        signal.addEventListener('abort', () => resolve({ failure: 'cancelled' }));
      });
    },
    finish: () => finishUtterance(),
  };
}
