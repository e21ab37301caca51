// A slot is one field of a coordinate. What it can hold decides how a look-alike in it is read.
import { COSTS, DIGIT_LIKE_SPECKS, LOOK_ALIKES, SPECKS } from './lookAlikes';

export type Replacement = { text: string; cost: number };

export type Slot = {
  /** The readings of each recognized character. */
  replacements: Map<string, Replacement[]>;
  minimumLength: number;
  maximumLength: number;
  /** The readings of the slot when nothing was recognized in it. */
  omissions: Replacement[];
  /** Absent for marks and gaps. */
  kind?: 'digits' | 'letters';
  /** A longer field of look-alikes alone is a word or another number. */
  inexactLength?: number;
  /** `leader` records its length, and the following `follower` must have the same. */
  lengthRole?: 'leader' | 'follower';
};

function addReplacements(slot: Slot['replacements'], characters: string, text: string, cost: number): void {
  for (const character of new Set(characters)) {
    const replacements = slot.get(character) ?? [];
    if (!replacements.some((other) => other.text === text)) slot.set(character, [...replacements, { text, cost }]);
  }
}

function listReplacements(alphabet: string): Slot['replacements'] {
  const replacements: Slot['replacements'] = new Map();
  for (const printed of alphabet) {
    addReplacements(replacements, printed + printed.toLowerCase(), printed, 0);
    for (const [costName, recognized] of Object.entries(LOOK_ALIKES[printed] ?? {})) {
      addReplacements(replacements, recognized, printed, COSTS[costName as keyof typeof COSTS]);
    }
  }
  return replacements;
}

function createSlot(alphabet: string, omissions: Replacement[] = []): Slot {
  return { replacements: listReplacements(alphabet), minimumLength: 1, maximumLength: 1, omissions };
}

function createGap(specks: string): Slot {
  const replacements: Slot['replacements'] = new Map();
  addReplacements(replacements, ' \t\n', ' ', 0);
  addReplacements(replacements, DIGIT_LIKE_SPECKS, ' ', COSTS.close);
  addReplacements(replacements, specks, ' ', COSTS.punctuation);
  return { replacements, minimumLength: 0, maximumLength: 5, omissions: [] };
}

const DIGIT: Slot = { ...createSlot('0123456789'), kind: 'digits', inexactLength: 2 };

export function createDigits(
  minimumLength: number,
  maximumLength = minimumLength,
  lengthRole?: Slot['lengthRole'],
): Slot {
  return { ...DIGIT, minimumLength, maximumLength, lengthRole };
}

export function createLetters(alphabet: string, length: number): Slot {
  return { ...createSlot(alphabet), kind: 'letters', inexactLength: 1, minimumLength: length, maximumLength: length };
}

/** A letter that the text may have and that the grammar does not need, such as the "m" of "mE". */
export function createOptionalLetter(letter: string): Slot {
  return { ...createSlot(letter), minimumLength: 0 };
}

/** The first two letters of a locator are capitals, so a small l is more likely an I. Ties go to the first letter. */
export const LOCATOR_FIELD: Slot = { ...createLetters('OIABCDEFGHJKLMNPQR', 2), inexactLength: 2 };
LOCATOR_FIELD.replacements.get('l')!.find(({ text }) => text === 'L')!.cost = COSTS.spacing;

export const GAP = createGap(SPECKS);

/** Between the fields of one angle. Unrelated angles on two lines, such as the corners of a map, must not join. */
export const ANGLE_GAP = createGap(SPECKS);
ANGLE_GAP.replacements.set('\n', [{ text: ' ', cost: COSTS.remote }]);

export const GAP_OR_COMMA = createGap(SPECKS.replace(',', ''));
addReplacements(GAP_OR_COMMA.replacements, ',', ' ', 0);

/** A hyphen before a signed angle is priced by `SIGN`. */
export const PAIR_SEPARATOR: Slot = { ...createGap(SPECKS.replace(/[-,;]/g, '')), minimumLength: 1 };
addReplacements(PAIR_SEPARATOR.replacements, ',;', ',', 0);

/** A zone and band that are too damaged to read. The grammar completes the rest as a partial grid. */
export const UNREADABLE_ZONE: Slot = { ...createSlot(''), maximumLength: 3 };
addReplacements(UNREADABLE_ZONE.replacements, '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ', '', 0);

export const DEGREE_MARK = createSlot('°', [{ text: '°', cost: COSTS.close }]);
export const MINUTE_MARK = createSlot("'", [{ text: "'", cost: COSTS.punctuation }]);
/** Without this mark, the seconds may be the decimals of the minutes. */
export const MARK_BEFORE_SECONDS = createSlot("'", [{ text: "'", cost: COSTS.close }]);
export const SECOND_MARK = createSlot('"', [{ text: '"', cost: COSTS.punctuation }]);
export const OPTIONAL_DEGREE_MARK: Slot = { ...createSlot('°'), minimumLength: 0 };
export const LATITUDE_LETTER = createSlot('NS');
export const LONGITUDE_LETTER = createSlot('EW');

export const DECIMAL_POINT = createSlot('.', [{ text: '.', cost: COSTS.lostPoint }]);
addReplacements(DECIMAL_POINT.replacements, ' ', '.', COSTS.close);

/** A space on either side of a decimal point. */
export const SPACE: Slot = { ...createSlot(''), minimumLength: 0 };
addReplacements(SPACE.replacements, ' ', '', COSTS.punctuation);

/** A minus sign can be lost, and the end of a table rule can look like one. */
export const SIGN: Slot = { ...createSlot('-', [{ text: '-', cost: COSTS.guess }]), minimumLength: 0 };
addReplacements(SIGN.replacements, '-', '', COSTS.guess);

const DIGIT_AHEAD = /(?=\S{0,3}\d)/.source;
const LETTER_AHEAD = /(?=.?[A-Za-z])/.source;

/** Returns a pattern that matches at least every text that fits the slot, at whatever cost. */
export function createSlotPattern({
  replacements,
  minimumLength,
  maximumLength,
  omissions,
  kind,
  inexactLength = 0,
}: Slot): string {
  const characterClass = `[${[...replacements.keys()].join('').replace(/[\\\]^-]/g, '\\$&')}]`;
  const count = `{${omissions.length > 0 ? 0 : minimumLength},${maximumLength}}`;
  if (kind === 'digits')
    return `${minimumLength > 2 ? DIGIT_AHEAD : ''}(?:${characterClass}|[ .,'](?<=\\w.)\\d)${count}`;
  return (kind === 'letters' && minimumLength > inexactLength ? LETTER_AHEAD : '') + characterClass + count;
}
