import { clamp } from '../math/clamp';

/** Text with a selection; `start` equals `end` for a cursor. */
export type EditState = { text: string; start: number; end: number };

export type TextEdit =
  { type: 'insert'; text: string } | { type: 'deleteBackward' } | { type: 'moveCursor'; step: -1 | 1 };

export function createEditState(text: string, cursorIndex = text.length): EditState {
  return { text, start: cursorIndex, end: cursorIndex };
}

function replaceRange({ text, start, end }: EditState, replacement: string): EditState {
  return createEditState(text.slice(0, start) + replacement + text.slice(end), start + replacement.length);
}

export function applyTextEdit(state: EditState, edit: TextEdit): EditState {
  const { text, start, end } = state;
  const hasSelection = start !== end;
  switch (edit.type) {
    case 'insert':
      return replaceRange(state, edit.text);
    case 'deleteBackward':
      return replaceRange(hasSelection ? state : { ...state, start: Math.max(0, start - 1) }, '');
    case 'moveCursor':
      if (hasSelection) return createEditState(text, edit.step < 0 ? start : end);
      return createEditState(text, clamp(start + edit.step, 0, text.length));
  }
}
