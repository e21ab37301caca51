// The slots of each notation as it is printed. A shape only proposes text; the grammar decides what it means.
import { compilePattern } from '../coordinates/parse/patterns';
import { COSTS } from './lookAlikes';
import {
  ANGLE_GAP,
  createDigits,
  createLetters,
  createOptionalLetter,
  createSlotPattern,
  DECIMAL_POINT,
  DEGREE_MARK,
  GAP,
  LATITUDE_LETTER,
  LOCATOR_FIELD,
  GAP_OR_COMMA,
  MARK_BEFORE_SECONDS,
  LONGITUDE_LETTER,
  MINUTE_MARK,
  OPTIONAL_DEGREE_MARK,
  PAIR_SEPARATOR,
  SECOND_MARK,
  SIGN,
  SPACE,
  UNREADABLE_ZONE,
  type Slot,
} from './slots';

type ShapeDefinition = {
  slots: Slot[];
  /** Added to the cost of the repairs, for a shape that ordinary text can have by chance. */
  baseCost?: number;
  /** Waives `baseCost` when the text before the shape matches. */
  label?: RegExp;
  /** Must match at the start of the shape. */
  condition?: RegExp;
};

export type Shape = ShapeDefinition & {
  /** Tells whether the slots may fit at an index, much faster than fitting them. */
  outline: RegExp;
  /** Text with fewer recognized digits than this is too damaged to repair. */
  minimumDigitCount: number;
};

const NUMBER_END = /(?![.,]?\d)/;

const GRID_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

const GRID_ZONE = [createDigits(1, 2), GAP, createLetters(GRID_LETTERS.slice(2, -2), 1), GAP];
const SQUARE = [createLetters(GRID_LETTERS, 2), GAP];
const SPLIT_SQUARE = [createLetters(GRID_LETTERS, 1), SPACE, createLetters(GRID_LETTERS, 1), GAP];
/** MGRS has no letter O. */
const BRITISH_SQUARE_WITH_O = [createLetters('NS', 1), createLetters('O', 1), GAP];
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
const LOCATOR = [LOCATOR_FIELD, createDigits(2), createLetters('OIABCDEFGHJKLMNPQRSTUVWX', 2)];

function createDecimals(minimumLength: number, maximumLength: number, role: Slot['lengthRole']): Slot[] {
  return [SPACE, DECIMAL_POINT, SPACE, createDigits(minimumLength, maximumLength, role)];
}

/** The slots of one angle after its degrees; both angles of a pair have the same number of decimals. */
type AngleTail = (role: Slot['lengthRole']) => Slot[];

const MINUTES = [SPACE, DEGREE_MARK, ANGLE_GAP, createDigits(2)];
const SECONDS = [...MINUTES, MARK_BEFORE_SECONDS, ANGLE_GAP, createDigits(2)];

function createDecimalTail(minimumDecimalCount: number): AngleTail {
  return (role) => [...createDecimals(minimumDecimalCount, 8, role), OPTIONAL_DEGREE_MARK];
}

const SEXAGESIMAL_TAILS: AngleTail[] = [
  (role) => [...MINUTES, ...createDecimals(1, 5, role), MINUTE_MARK],
  (role) => [...SECONDS, ...createDecimals(1, 3, role), SECOND_MARK],
  () => [...SECONDS, SECOND_MARK],
];

function createAngleShapes(
  tails: AngleTail[],
  arrange: (latitude: Slot[], longitude: Slot[]) => Slot[],
): ShapeDefinition[] {
  return tails.map((createTail) => ({
    slots: arrange([createDigits(1, 2), ...createTail('leader')], [createDigits(1, 3), ...createTail('follower')]),
  }));
}

const ALL_TAILS = [createDecimalTail(3), ...SEXAGESIMAL_TAILS];

function arrangeSuffixed(latitude: Slot[], longitude: Slot[]): Slot[] {
  return [...latitude, GAP, LATITUDE_LETTER, GAP_OR_COMMA, ...longitude, GAP, LONGITUDE_LETTER];
}

function arrangePrefixed(latitude: Slot[], longitude: Slot[]): Slot[] {
  return [LATITUDE_LETTER, GAP, ...latitude, GAP_OR_COMMA, LONGITUDE_LETTER, GAP, ...longitude];
}

function arrangeSigned(latitude: Slot[], longitude: Slot[]): Slot[] {
  return [SIGN, ...latitude, PAIR_SEPARATOR, SIGN, ...longitude];
}

const LOCATOR_OPTIONS = { baseCost: COSTS.guess, label: /LOCAT[^I]|QTH|QRA|MAIDEN|SQUARE/i };

/** Text without a few digits close together, a digit inside a word or the label of a locator has no shape. */
export const REPAIRABLE_TEXT = new RegExp(
  `(?:\\d\\D{0,4}){4}\\d|[A-Z]\\d\\w|\\d [A-Z]\\d|\\d[A-Z]\\w|${LOCATOR_OPTIONS.label.source}`,
  'i',
);

const TWO_DEGREE_MARKS = /(?=.{1,5}°[^]{6,20}°)/;

const DEFINITIONS: ShapeDefinition[] = [
  { slots: [...GRID_ZONE, ...SQUARE, ...createAxisDigits(3, 5)] },
  {
    slots: [...GRID_ZONE, ...SQUARE, ...createAxisDigits(2, 2)],
    baseCost: COSTS.close,
    condition: /(?=\w\w? ?[A-Za-z] ?[A-Za-z]{2})/,
  },
  { slots: [...GRID_ZONE, ...SQUARE, ...LABELLED_AXIS_DIGITS] },
  {
    slots: [...GRID_ZONE, ...SPLIT_SQUARE, ...createAxisDigits(3, 5)],
    condition: /(?=\w\w? ?\w ?[A-Z] [A-Z])/,
  },
  { slots: [...SQUARE, ...createAxisDigits(3, 5)] },
  { slots: [...BRITISH_SQUARE_WITH_O, ...createAxisDigits(3, 5)] },
  {
    slots: [UNREADABLE_ZONE, ...SQUARE, ...createAxisDigits(3, 5)],
    baseCost: COSTS.guess,
    condition: /(?=\w?\w?\d\w?\w?[A-Z]{2})/,
  },
  {
    slots: createAxisDigits(3, 5),
    condition: /(?<=(?:GRID|[Gg]rid|REF|[Rr]ef|LOCATION|Location|VIC|vic)\W{1,3})(?!\w+[.,]\d)/,
  },
  { slots: [...GRID_ZONE, ...METRES] },
  { slots: [createLetters('ABYZ', 1), GAP, createDigits(7), GAP, createDigits(7)], baseCost: COSTS.close },
  { slots: METRES, baseCost: COSTS.remote },
  { slots: [...SQUARE, ...SQUARE, ...createAxisDigits(2, 5)], baseCost: COSTS.remote, label: /REF/i },
  { slots: LOCATOR, ...LOCATOR_OPTIONS },
  { slots: [...LOCATOR, createDigits(2)], ...LOCATOR_OPTIONS },
  ...createAngleShapes(ALL_TAILS, arrangeSuffixed),
  ...createAngleShapes(ALL_TAILS, arrangePrefixed),
  ...createAngleShapes([createDecimalTail(4)], arrangeSigned),
  ...createAngleShapes(SEXAGESIMAL_TAILS, arrangeSigned).map((shape) => ({ ...shape, condition: TWO_DEGREE_MARKS })),
];

function compileShape(definition: ShapeDefinition): Shape {
  const { slots, condition } = definition;
  const outline = compilePattern(condition ?? '', ...slots.map(createSlotPattern), NUMBER_END);
  const digitCount = slots.reduce((count, slot) => count + (slot.kind === 'digits' ? slot.minimumLength : 0), 0);
  return { ...definition, outline, minimumDigitCount: digitCount <= 2 ? 0 : Math.floor(0.7 * digitCount) };
}

export const SHAPES = DEFINITIONS.map(compileShape);
