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
  UNREADABLE_ZONE,
  type Slot,
} from './slots';

export type Shape = {
  slots: Slot[];
  /** Added to the cost of the repairs, for a shape that ordinary text can have by chance. */
  baseCost?: number;
  /** Waives `baseCost` when the text before the shape matches. */
  label?: RegExp;
};

/** The shapes are only tried where the text ahead matches `hint`, a loose outline that keeps the search fast. */
type ShapeGroup = { hint: RegExp; shapes: Shape[] };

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

function createDecimalTail(minimumDecimalCount: number): AngleTail {
  return (role) => [...createDecimals(minimumDecimalCount, 8, role), OPTIONAL_DEGREE_MARK];
}

const SEXAGESIMAL_TAILS: AngleTail[] = [
  (role) => [...MINUTES, ...createDecimals(1, 5, role), MINUTE_MARK],
  (role) => [...SECONDS, ...createDecimals(1, 3, role), SECOND_MARK],
  () => [...SECONDS, SECOND_MARK],
];

function createAngleShapes(tails: AngleTail[], arrange: (latitude: Slot[], longitude: Slot[]) => Slot[]): Shape[] {
  return tails.map((createTail) => ({
    slots: arrange([createDigits(1, 2), ...createTail('leader')], [createDigits(1, 3), ...createTail('follower')]),
  }));
}

const ALL_TAILS = [createDecimalTail(3), ...SEXAGESIMAL_TAILS];

function arrangeSuffixed(latitude: Slot[], longitude: Slot[]): Slot[] {
  return [...latitude, GAP, LATITUDE_LETTER, GAP, ...longitude, GAP, LONGITUDE_LETTER];
}

function arrangePrefixed(latitude: Slot[], longitude: Slot[]): Slot[] {
  return [LATITUDE_LETTER, GAP, ...latitude, GAP, LONGITUDE_LETTER, GAP, ...longitude];
}

function arrangeSigned(latitude: Slot[], longitude: Slot[]): Slot[] {
  return [SIGN, ...latitude, PAIR_SEPARATOR, SIGN, ...longitude];
}

const LOCATOR_LABEL = /LOCAT[^I]|QTH|QRA|MAIDEN|SQUARE/i;

const LOCATOR_SHAPES: Shape[] = [LOCATOR, [...LOCATOR, createDigits(2)]].map((slots) => ({
  slots,
  baseCost: COSTS.guess,
  label: LOCATOR_LABEL,
}));

const SHAPE_GROUPS: ShapeGroup[] = [
  {
    hint: /^.{0,5}[A-Z][^]{0,6}?\d(?:\D{0,3}\d){2}/i,
    shapes: [
      { slots: [...GRID_ZONE, ...SQUARE, ...createAxisDigits(3, 5)] },
      { slots: [...GRID_ZONE, ...SQUARE, ...createAxisDigits(2, 2)], baseCost: COSTS.close },
      { slots: [...GRID_ZONE, ...SQUARE, ...LABELLED_AXIS_DIGITS] },
      { slots: [...SQUARE, ...createAxisDigits(3, 5)] },
      { slots: [...SQUARE, ...SQUARE, ...createAxisDigits(2, 5)], baseCost: COSTS.remote, label: /REF/i },
    ],
  },
  {
    hint: /^(?=\w{0,2}\d)\w{1,3}[A-Z]{2} ?\d{3}/,
    shapes: [{ slots: [UNREADABLE_ZONE, ...SQUARE, ...createAxisDigits(3, 5)], baseCost: COSTS.guess }],
  },
  {
    hint: /^(?:\D{0,2}\d){4}/,
    shapes: [{ slots: createAxisDigits(3, 5), baseCost: Infinity, label: /(?:GRID|REF|LOCATION|VIC)\W*$/i }],
  },
  {
    hint: /^[^]{0,6}\w{5}(?:\D{0,5}\d){5}/,
    shapes: [{ slots: [...GRID_ZONE, ...METRES] }, { slots: METRES, baseCost: COSTS.remote }],
  },
  { hint: /^[A-Z01]{2}(?:\d\w|\w\d)\w\w(?:\w\w)?\b/i, shapes: LOCATOR_SHAPES },
  {
    hint: /^(?:\D{0,3}\d){3}[^]{0,12}?(?:[NS$§]|°\s?[58])[^]{0,6}\d(?:\D{0,3}\d){2}/i,
    shapes: createAngleShapes(ALL_TAILS, arrangeSuffixed),
  },
  {
    hint: /^[NSHM5$§8](?:\D{0,4}\d){3}[^]{0,14}[EWFV£€&](?:\D{0,4}\d){3}/i,
    shapes: createAngleShapes(ALL_TAILS, arrangePrefixed),
  },
  { hint: /^\D{0,3}\d(?:\D{0,4}\d){7}/, shapes: createAngleShapes([createDecimalTail(4)], arrangeSigned) },
  { hint: /^.{1,4}°[^]{6,20}°/, shapes: createAngleShapes(SEXAGESIMAL_TAILS, arrangeSigned) },
];

/** Whether the text has the few digits that even a damaged coordinate keeps, or announces a locator. */
export function canHoldCoordinate(text: string): boolean {
  return /\d\D{0,4}\d\D{0,4}\d|[A-Z]\d\w{2}/i.test(text) || LOCATOR_LABEL.test(text);
}

/** Returns the shapes that the text `ahead` may have. */
export function listLikelyShapes(before: string, ahead: string): Shape[] {
  const shapes = /^\D{0,8}\d/.test(ahead)
    ? SHAPE_GROUPS.flatMap((group) => (group.hint.test(ahead) ? group.shapes : []))
    : [];
  const isLabelledLocator = LOCATOR_LABEL.test(before) && !shapes.includes(LOCATOR_SHAPES[0]);
  return isLabelledLocator ? [...shapes, ...LOCATOR_SHAPES] : shapes;
}
