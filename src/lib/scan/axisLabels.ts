// Pairs a latitude with its longitude by their labels, where the two are not next to each other on the page.
import { AXIS_WORD, type Axis } from '../coordinates/parse/angleComponent';
import { normalizeText } from '../coordinates/parse/normalizeText';
import { getMatchEnd } from '../coordinates/parse/patterns';
import { type Cell, computeHorizontalOverlap, type Row } from './pageLayout';

/** `hemisphere` is set by a heading such as "Long (W)". `hasValue` tells whether the label's own cell has the angle. */
type AxisLabel = { axis: Axis; hemisphere?: string; hasValue: boolean; cell: Cell };

/** `cell` holds the angle, and is absent when that is unreadable. */
type LabelledValue = Pick<AxisLabel, 'axis' | 'hemisphere'> & { cell?: Cell };

type LabelPair = Record<Axis, AxisLabel>;

/** X and Y also head columns of metres, and "Long haul" is no label. */
const AXIS_LABEL = new RegExp(
  `^(?![XY])${AXIS_WORD}(?! (?!DE[CG]|WGS|NAD|NORTH|SOUTH|EAST|WEST|DDM|DMS)[A-Z]{3})(?:[\\s.(°]*([NSEW])(?:\\W*$|\\)))?`,
);
const LABEL_LENGTH = 24;

const INNER_LONGITUDE_LABEL = /[\s,;/]+(?:longitude|long?|lng)\b[\s.:=]*/i;
const VALUE_START = /(?:\b[NSEW] ?|[-−–+] ?)?\w?\d/;
const ANGLE = /\d[.,°]\s?\w/;
const OWN_DIRECTION = /^\s*[-−–+NSEW]|[NSEW]\s*$/;

/** Between the labels of one coordinate, in rows. A GPS screen can have an altitude between them. */
const MAXIMUM_ROW_DISTANCE = 4;

function matchAxisLabel(text: string): RegExpExecArray | null {
  return /^\s*[-\d]/.test(text) ? null : AXIS_LABEL.exec(normalizeText(text.slice(0, LABEL_LENGTH)).text.trim());
}

export function startsWithAxisLabel(text: string): boolean {
  return matchAxisLabel(text) !== null;
}

function findAxisLabel(cell: Cell): AxisLabel | undefined {
  const match = matchAxisLabel(cell.text);
  if (!match) return undefined;
  const axis = match[1] === undefined ? 'longitude' : 'latitude';
  return { axis, hemisphere: match[2], hasValue: ANGLE.test(cell.text), cell };
}

function listAxisLabels(row: Row): AxisLabel[] {
  return row.flatMap((cell) => findAxisLabel(cell) ?? []);
}

/** Returns the headings of each pair of columns, if the row is the header of a table. */
function listHeadingPairs(row: Row): LabelPair[] {
  if (row.length < 2 || row.some(({ text }) => ANGLE.test(text))) return [];
  const labels = listAxisLabels(row);
  const longitudes = labels.filter(({ axis }) => axis === 'longitude');
  return labels
    .filter(({ axis }) => axis === 'latitude')
    .flatMap((latitude, index) => (longitudes[index] ? [{ latitude, longitude: longitudes[index] }] : []));
}

function findAngleBelow(heading: Cell, row: Row): Cell | undefined {
  return row.find(({ text, frame }) => ANGLE.test(text) && computeHorizontalOverlap(frame, heading.frame) > 0);
}

/** Gives the latitude and longitude the hemispheres of their labels, unless either has a sign or hemisphere of its own. */
function addHemispheres(cells: Cell[], [north, east]: (string | undefined)[]): Cell[] {
  const isDirected = cells.some(({ text, textStart, textEnd }) => OWN_DIRECTION.test(text.slice(textStart, textEnd)));
  if (isDirected || (!north && !east)) return cells;
  return [
    { ...cells[0], suffix: north ?? 'N' },
    { ...cells[1], suffix: east ?? 'E' },
  ];
}

function orderRow(row: Row, headings: LabelPair): Row {
  const latitude = findAngleBelow(headings.latitude.cell, row);
  const longitude = findAngleBelow(headings.longitude.cell, row);
  if (!latitude || !longitude || latitude === longitude) return row;

  const pair = addHemispheres([latitude, longitude], [headings.latitude.hemisphere, headings.longitude.hemisphere]);
  const firstCell = row.find((cell) => cell === latitude || cell === longitude);
  return row.flatMap((cell) => (cell === firstCell ? pair : cell === latitude || cell === longitude ? [] : [cell]));
}

/** In each row below a table's header, puts the longitude directly after the latitude, with the header's hemispheres. */
export function orderAxisColumns(rows: Row[]): Row[] {
  let headingPairs: LabelPair[] = [];
  return rows.map((row) => {
    const rowHeadingPairs = listHeadingPairs(row);
    if (rowHeadingPairs.length > 0) headingPairs = rowHeadingPairs;
    return headingPairs.reduce(orderRow, row);
  });
}

/** The value is in the label's cell, beside it or below it. */
function findValue({ cell, hasValue }: AxisLabel, row: Row, nextRow: Row = []): Cell | undefined {
  if (hasValue) return { ...cell, textStart: cell.text.search(VALUE_START) };
  const nextCell = row[row.indexOf(cell) + 1];
  const value = nextCell && ANGLE.test(nextCell.text) ? nextCell : findAngleBelow(cell, nextRow);
  return value && !startsWithAxisLabel(value.text) ? value : undefined;
}

/** One cell can hold both values: "Lat: 38.88951 Lon: -77.03531". */
function readLabel(label: AxisLabel, row: Row, nextRow?: Row): LabelledValue[] {
  const { axis, hemisphere } = label;
  const cell = findValue(label, row, nextRow);
  const innerLabel = cell && axis === 'latitude' && INNER_LONGITUDE_LABEL.exec(cell.text);
  if (!innerLabel) return [{ axis, hemisphere, cell }];
  return [
    { axis, hemisphere, cell: { ...cell, textEnd: innerLabel.index } },
    { axis: 'longitude', cell: { ...cell, textStart: getMatchEnd(innerLabel) } },
  ];
}

function stackValues(latitude: LabelledValue, longitude: LabelledValue): Row[][] {
  if (!latitude.cell || !longitude.cell) return [];
  const cells = addHemispheres([latitude.cell, longitude.cell], [latitude.hemisphere, longitude.hemisphere]);
  return [cells.map((cell) => [cell])];
}

/**
 * Returns each labelled latitude and longitude as two stacked rows without the labels, which the repairs cannot read.
 * `hasUnpairedLabel` is true when the labels are uneven, as on a page that is cut off, so that the pairs may be shifted.
 */
export function pairLabelledValues(rows: Row[]): { stacks: Row[][]; hasUnpairedLabel: boolean } {
  const values = rows.flatMap((row, rowIndex) =>
    listAxisLabels(row)
      .flatMap((label) => readLabel(label, row, rows[rowIndex + 1]))
      .map((value) => ({ ...value, rowIndex })),
  );
  const stacks: Row[][] = [];
  for (let index = 0; index + 1 < values.length; index++) {
    const [first, second] = [values[index], values[index + 1]];
    if (first.axis === second.axis || second.rowIndex - first.rowIndex > MAXIMUM_ROW_DISTANCE) continue;
    // Two labels of one axis in a row belong to two columns, which are read by their cells.
    if (values[index - 1]?.axis === first.axis && values[index - 1].rowIndex === first.rowIndex) continue;
    stacks.push(...(first.axis === 'latitude' ? stackValues(first, second) : stackValues(second, first)));
    index++;
  }
  const latitudeCount = values.filter(({ axis }) => axis === 'latitude').length;
  return { stacks, hasUnpairedLabel: 2 * latitudeCount !== values.length };
}
