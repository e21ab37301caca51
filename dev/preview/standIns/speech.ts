import type { SpeechService } from '../../../src/services/speech';
import { reportDeviceEvent } from '../simulator/simulator';

/** Shows in the panel what the phone would say. */
export function createSpeechStandIn(): SpeechService {
  return {
    hasLocalVoice: async () => true,
    speak: async (text) => {
      reportDeviceEvent({ source: 'Speech', text });
      return true;
    },
    stop: async () => undefined,
  };
}
