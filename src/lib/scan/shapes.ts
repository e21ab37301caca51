// The slots of each notation as it is printed. A shape only proposes text; the grammar decides what it means.
import { COSTS } from './lookAlikes';
import {
  createDigits,
  createLetters,
  createOptionalLetter,
  DECIMAL_POINT,
  DEGREE_MARK,
  GAP,
  LATITUDE_LETTER,
  LONGITUDE_LETTER,
  MINUTE_MARK,
  OPTIONAL_DEGREE_MARK,
  PAIR_SEPARATOR,
  SECOND_MARK,
  SIGN,
  SPACE,
  type Slot,
} from './slots';

export type Shape = {
  slots: Slot[];
  /** The shape is only tried where the text ahead matches; this keeps the search fast. */
  hint: RegExp;
  /** Added to the cost of the repairs, for a shape that ordinary text can have by chance. */
  baseCost?: number;
  /** Waives `baseCost` when the text before the shape matches. */
  label?: RegExp;
};

const GRID_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

const GRID_ZONE = [createDigits(1, 2), GAP, createLetters(GRID_LETTERS.slice(2, -2), 1), GAP];
const SQUARE = [createLetters(GRID_LETTERS, 2), GAP];
const METRE_UNIT = createOptionalLetter('M');
const EASTING_LETTER = createOptionalLetter('E');
const NORTHING_LETTER = createOptionalLetter('N');

function createAxisDigits(minimumLength: number, maximumLength: number): Slot[] {
  return [
    createDigits(minimumLength, maximumLength, 'leader'),
    GAP,
    createDigits(minimumLength, maximumLength, 'follower'),
  ];
}

const LABELLED_AXIS_DIGITS = [createDigits(5), GAP, createLetters('E', 1), GAP, createDigits(5), GAP, NORTHING_LETTER];
const METRES = [
  createDigits(6, 7),
  GAP,
  METRE_UNIT,
  EASTING_LETTER,
  GAP,
  createDigits(6, 7),
  SPACE,
  METRE_UNIT,
  NORTHING_LETTER,
];
const LOCATOR = [createLetters('ABCDEFGHIJKLMNOPQR', 2), createDigits(2), createLetters('ABCDEFGHIJKLMNOPQRSTUVWX', 2)];

function createDecimals(minimumLength: number, maximumLength: number, role: Slot['lengthRole']): Slot[] {
  return [SPACE, DECIMAL_POINT, SPACE, createDigits(minimumLength, maximumLength, role)];
}

/** The slots of one angle after its degrees; both angles of a pair have the same number of decimals. */
type AngleTail = (role: Slot['lengthRole']) => Slot[];

const MINUTES = [SPACE, DEGREE_MARK, GAP, createDigits(2)];
const SECONDS = [...MINUTES, MINUTE_MARK, GAP, createDigits(2)];

const DECIMAL_DEGREES: AngleTail = (role) => [...createDecimals(3, 8, role), OPTIONAL_DEGREE_MARK];
const SEXAGESIMAL_TAILS: AngleTail[] = [
  (role) => [...MINUTES, ...createDecimals(1, 5, role), MINUTE_MARK],
  (role) => [...SECONDS, ...createDecimals(1, 3, role), SECOND_MARK],
  () => [...SECONDS, SECOND_MARK],
];

const HAS_DIGITS = /^(?:\D{0,8}\d){4}/;
const HAS_MANY_DIGITS = /^(?:\D{0,8}\d){9}/;
const HAS_LETTER_AND_DIGITS = /^.{0,5}[A-Z][^]{0,6}?\d(?:\D{0,3}\d){2}/i;
const HAS_HEMISPHERE_AFTER = /^(?:\D{0,3}\d){3}[^]{0,12}?(?:[NS$§]|°\s?[58])[^]{0,6}\d(?:\D{0,3}\d){2}/i;
const HAS_HEMISPHERE_BEFORE = /^[NSHM5$§8](?:\D{0,4}\d){3}[^]{0,14}[EWFV£€](?:\D{0,4}\d){3}/i;
const HAS_DEGREE_MARKS = /^.{1,4}°[^]{6,20}°/;

function createAngleShapes(createTail: AngleTail, signedHint: RegExp): Shape[] {
  const latitude = [createDigits(1, 2), ...createTail('leader')];
  const longitude = [createDigits(1, 3), ...createTail('follower')];
  return [
    {
      slots: [...latitude, GAP, LATITUDE_LETTER, GAP, ...longitude, GAP, LONGITUDE_LETTER],
      hint: HAS_HEMISPHERE_AFTER,
    },
    {
      slots: [LATITUDE_LETTER, GAP, ...latitude, GAP, LONGITUDE_LETTER, GAP, ...longitude],
      hint: HAS_HEMISPHERE_BEFORE,
    },
    { slots: [SIGN, ...latitude, PAIR_SEPARATOR, SIGN, ...longitude], hint: signedHint },
  ];
}

const LOCATOR_OPTIONS = { hint: /^\S{0,3}[\dOSB]\S\S/, baseCost: COSTS.remote, label: /LOCAT|QTH|QRA|GRID|MAIDEN/i };

export const SHAPES: Shape[] = [
  { slots: [...GRID_ZONE, ...SQUARE, ...createAxisDigits(3, 5)], hint: HAS_LETTER_AND_DIGITS },
  { slots: [...GRID_ZONE, ...SQUARE, ...createAxisDigits(2, 2)], hint: HAS_LETTER_AND_DIGITS, baseCost: COSTS.close },
  { slots: [...GRID_ZONE, ...SQUARE, ...LABELLED_AXIS_DIGITS], hint: HAS_MANY_DIGITS },
  { slots: [...SQUARE, ...createAxisDigits(3, 5)], hint: HAS_DIGITS },
  { slots: createAxisDigits(3, 5), hint: HAS_DIGITS, baseCost: Infinity, label: /(?:GRID|REF|LOCATION|VIC)\W*$/i },
  { slots: [...GRID_ZONE, ...METRES], hint: HAS_MANY_DIGITS },
  { slots: METRES, hint: HAS_MANY_DIGITS, baseCost: COSTS.remote },
  {
    slots: [...SQUARE, ...SQUARE, ...createAxisDigits(2, 5)],
    hint: HAS_LETTER_AND_DIGITS,
    baseCost: COSTS.remote,
    label: /REF/i,
  },
  { slots: LOCATOR, ...LOCATOR_OPTIONS },
  { slots: [...LOCATOR, createDigits(2)], ...LOCATOR_OPTIONS },
  ...createAngleShapes(DECIMAL_DEGREES, HAS_MANY_DIGITS),
  ...SEXAGESIMAL_TAILS.flatMap((createTail) => createAngleShapes(createTail, HAS_DEGREE_MARKS)),
];
