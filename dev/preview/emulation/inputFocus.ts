import { TextInput } from 'react-native';

export function emulateInputFocus(): void {
  // The bottom sheet's text input calls `currentlyFocusedInput`, which React Native for Web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });
  // On a phone, pressing a key of the in-app keypad leaves the focus in the field.
  document.addEventListener('mousedown', (event) => {
    if (event.target instanceof Element && event.target.closest('[data-testid="keypad"]')) event.preventDefault();
  });
}
