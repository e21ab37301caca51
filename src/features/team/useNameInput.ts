import { useState } from 'react';

import { findNameError } from '../../lib/waypoints';
import { useStores } from '../../store/StoresContext';
import { useNameError } from '../waypoints/useNameError';

export type NameInput = {
  name: string;
  isEdited: boolean;
  /** Shows the error of an invalid name, and returns whether the name is valid. */
  validate: () => boolean;
  fieldProps: { value: string; error?: string; autoCorrect: false; onChangeText: (name: string) => void };
};

export function useNameInput(initialName = ''): NameInput {
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const error = useNameError(name, isSubmitted);
  return {
    name,
    isEdited: name !== initialName,
    validate: () => {
      setIsSubmitted(true);
      return findNameError(name) === null;
    },
    fieldProps: { value: name, error, autoCorrect: false, onChangeText: setName },
  };
}

/** Starts with the name that the user has in their latest team. */
export function useMemberNameInput(): NameInput {
  return useNameInput(useStores().teams.getState().teams.at(-1)?.memberName);
}
