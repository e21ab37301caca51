import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { ignoreError } from '../../lib/concurrency/ignoreError';
import { useServices } from '../../services/ServicesContext';
import type { VoiceFailure } from '../../services/voiceInput';
import { useStores } from '../../store/StoresContext';
import { useLanguage } from './useCommandParser';

export type VoiceInput = {
  isSupported: boolean;
  isListening: boolean;
  failure: VoiceFailure | null;
  start: () => void;
  finish: () => void;
  /** Closes the microphone and clears the failure. */
  cancel: () => void;
};

type VoiceHandlers = { onPartialText: (text: string) => void; onText: (text: string) => void };

/** Apple's limit for contextual strings. */
const MAX_HINT_COUNT = 100;

/** Listens for one command at a time, and stops when the screen loses focus. */
export function useVoiceInput(handlers: VoiceHandlers): VoiceInput {
  const { voiceInput, speech } = useServices();
  const { waypoints } = useStores();
  const language = useLanguage();
  const [isSupported] = useState(() => voiceInput.isSupported());
  const [isListening, setIsListening] = useState(false);
  const [failure, setFailure] = useState<VoiceFailure | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const handlersRef = useRef(handlers);
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });

  const cancel = useCallback(() => {
    controllerRef.current?.abort();
    setFailure(null);
  }, []);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  async function listenForCommand(): Promise<void> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setFailure(null);
    setIsListening(true);
    // The recognizer would hear the previous answer.
    speech.stop().catch(ignoreError);
    const result = await voiceInput.listen({
      language,
      hints: waypoints
        .getState()
        .waypoints.slice(-MAX_HINT_COUNT)
        .map(({ name }) => name),
      onPartialText: (text) => handlersRef.current.onPartialText(text),
      signal: controller.signal,
    });
    setIsListening(false);
    if ('text' in result) handlersRef.current.onText(result.text);
    else if (result.failure !== 'cancelled') setFailure(result.failure);
  }

  return { isSupported, isListening, failure, start: () => void listenForCommand(), finish: voiceInput.finish, cancel };
}
