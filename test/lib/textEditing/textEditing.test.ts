import { applyTextEdit, createEditState } from '../../../src/lib/textEditing';

describe('applyTextEdit', () => {
  it('inserts at the cursor', () => {
    expect(applyTextEdit(createEditState('124', 2), { type: 'insert', text: '3' })).toEqual(createEditState('1234', 3));
  });

  it('replaces the selection', () => {
    expect(applyTextEdit({ text: '1994', start: 1, end: 3 }, { type: 'insert', text: '2' })).toEqual(
      createEditState('124', 2),
    );
  });

  it('deletes the character before the cursor', () => {
    expect(applyTextEdit(createEditState('1234', 2), { type: 'deleteBackward' })).toEqual(createEditState('134', 1));
  });

  it('deletes nothing at the start of the text', () => {
    expect(applyTextEdit(createEditState('12', 0), { type: 'deleteBackward' }).text).toBe('12');
  });

  it('deletes only the selection when there is one', () => {
    expect(applyTextEdit({ text: '1234', start: 1, end: 3 }, { type: 'deleteBackward' }).text).toBe('14');
  });

  it('keeps the cursor inside the text', () => {
    expect(applyTextEdit(createEditState('12'), { type: 'moveCursor', step: 1 }).start).toBe(2);
  });
});
