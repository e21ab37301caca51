import type { CharacterMark } from '../scan/types';
import type { ScanRow } from './scanRow';

export type DistanceFlags = { isFarFromUser: boolean; isFarFromOthers: boolean };

export type RowStatus =
  | 'saved'
  | 'invalid'
  | 'contradicted'
  | 'doubtfulDigits'
  | 'doubtfulCharacters'
  | 'far'
  | 'edited'
  | 'ambiguous'
  | 'clear'
  | 'unconfirmed';

/** Returns the most important thing to say about a row. */
export function getRowStatus(row: ScanRow, { isFarFromUser, isFarFromOthers }: DistanceFlags): RowStatus {
  if (row.isSaved) return 'saved';
  if (!row.reading) return 'invalid';
  if (row.isContradicted) return 'contradicted';
  const doubtfulMarks = getDoubtfulMarks(row);
  if (doubtfulMarks.length > 0) {
    return doubtfulMarks.every(({ index }) => /\d/.test(row.text[index])) ? 'doubtfulDigits' : 'doubtfulCharacters';
  }
  if (isFarFromUser || isFarFromOthers) return 'far';
  if (row.isEdited) return 'edited';
  if (row.alternatives.length > 0) return 'ambiguous';
  return row.confidence === 'high' ? 'clear' : 'unconfirmed';
}

export function getDoubtfulMarks({ marks }: ScanRow): CharacterMark[] {
  return marks.filter((mark) => mark.kind !== 'completed');
}

/** Marks the characters of an alternative that differ from `currentText`, if the two line up. */
export function markDifferences(text: string, currentText: string): CharacterMark[] {
  if (text.length !== currentText.length) return [];
  return text
    .split('')
    .flatMap((character, index) =>
      character === currentText[index] ? [] : [{ index, kind: 'disputed' as const, others: [currentText[index]] }],
    );
}

export type MarkedRun = { text: string; kind?: CharacterMark['kind'] };

/** Splits `text` into runs of neighbouring characters with the same kind of mark. */
export function splitByMarks(text: string, marks: CharacterMark[]): MarkedRun[] {
  const runs: MarkedRun[] = [];
  text.split('').forEach((character, index) => {
    const kind = marks.find((mark) => mark.index === index)?.kind;
    const lastRun = runs.at(-1);
    if (lastRun && lastRun.kind === kind) lastRun.text += character;
    else runs.push({ text: character, kind });
  });
  return runs;
}
