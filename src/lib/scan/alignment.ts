// Compares two spellings of a coordinate character by character.

/** `others[i]` is the character of the other text that corresponds to `text[i]`, or empty where it has none. */
export type Alignment = { others: string[]; distance: number };

/** Returns the edit distances between all prefixes, as a row-major table with `other.length + 1` columns. */
function computeDistanceTable(text: string, other: string): Uint16Array {
  const columnCount = other.length + 1;
  const table = new Uint16Array((text.length + 1) * columnCount);
  for (let column = 0; column < columnCount; column++) table[column] = column;
  for (let row = 1; row <= text.length; row++) {
    table[row * columnCount] = row;
    for (let column = 1; column < columnCount; column++) {
      const index = row * columnCount + column;
      const substitution = table[index - columnCount - 1] + (text[row - 1] === other[column - 1] ? 0 : 1);
      table[index] = Math.min(substitution, table[index - 1] + 1, table[index - columnCount] + 1);
    }
  }
  return table;
}

/** Returns for each character of `text` the index of its counterpart in `other`, or -1 (Levenshtein alignment). */
function alignByTable(text: string, other: string): { indices: number[]; distance: number } {
  const columnCount = other.length + 1;
  const table = computeDistanceTable(text, other);
  const indices = new Array<number>(text.length).fill(-1);
  let [row, column] = [text.length, other.length];
  while (row > 0 && column > 0) {
    const index = row * columnCount + column;
    const isEqual = text[row - 1] === other[column - 1];
    if (table[index] === table[index - columnCount - 1] + (isEqual ? 0 : 1)) indices[--row] = --column;
    else if (table[index] === table[index - 1] + 1) column--;
    else row--;
  }
  return { indices, distance: table[table.length - 1] };
}

/** `comparableOther` has the length of `other` and is compared in its place, so that `others` keeps the original case. */
export function alignCharacters(text: string, other: string, comparableOther = other): Alignment {
  const shorterLength = Math.min(text.length, other.length);
  let prefixLength = 0;
  while (prefixLength < shorterLength && text[prefixLength] === comparableOther[prefixLength]) prefixLength++;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < shorterLength &&
    text[text.length - 1 - suffixLength] === comparableOther[other.length - 1 - suffixLength]
  ) {
    suffixLength++;
  }
  const { indices, distance } = alignByTable(
    text.slice(prefixLength, text.length - suffixLength),
    comparableOther.slice(prefixLength, other.length - suffixLength),
  );
  const others = [
    ...other.slice(0, prefixLength).split(''),
    ...indices.map((index) => (index < 0 ? '' : other[prefixLength + index])),
    ...other.slice(other.length - suffixLength).split(''),
  ];
  return { others, distance };
}
