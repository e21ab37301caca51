// Pairs a latitude with its longitude by their labels, where the two are not next to each other on the page.
import { AXIS_WORD, type Axis } from '../coordinates/parse/angleComponent';
import { normalizeText } from '../coordinates/parse/normalizeText';
import { getMatchEnd } from '../coordinates/parse/patterns';
import { type Cell, computeHorizontalOverlap, type Row } from './pageLayout';

/** `hemisphere` is set by a heading such as "Long (W)". `hasValue` tells whether the label's own cell has the angle. */
type AxisLabel = { axis: Axis; hemisphere?: string; hasValue: boolean; cell: Cell };

type LabelledValue = { axis: Axis; cell: Cell };

type LabelPair = Record<Axis, AxisLabel>;

/** X and Y also head columns of metres. */
const AXIS_LABEL = new RegExp(`^(?![XY])${AXIS_WORD}(?:[\\s.(°]*([NSEW])\\W*$)?`);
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

function orderRow(row: Row, headings: LabelPair): Row {
  const latitude = findAngleBelow(headings.latitude.cell, row);
  const longitude = findAngleBelow(headings.longitude.cell, row);
  if (!latitude || !longitude || latitude === longitude) return row;

  const hasHemisphere = headings.latitude.hemisphere ?? headings.longitude.hemisphere;
  const isUndirected = !OWN_DIRECTION.test(latitude.text) && !OWN_DIRECTION.test(longitude.text);
  const pair =
    hasHemisphere && isUndirected
      ? [
          { ...latitude, suffix: headings.latitude.hemisphere ?? 'N' },
          { ...longitude, suffix: headings.longitude.hemisphere ?? 'E' },
        ]
      : [latitude, longitude];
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
function listLabelledValues(label: AxisLabel, row: Row, nextRow?: Row): LabelledValue[] {
  const cell = findValue(label, row, nextRow);
  if (!cell) return [];
  const innerLabel = label.axis === 'latitude' && INNER_LONGITUDE_LABEL.exec(cell.text);
  if (!innerLabel) return [{ axis: label.axis, cell }];
  return [
    { axis: 'latitude', cell: { ...cell, textEnd: innerLabel.index } },
    { axis: 'longitude', cell: { ...cell, textStart: getMatchEnd(innerLabel) } },
  ];
}

/** Returns each labelled latitude and longitude as two stacked rows without the labels, which the repairs cannot read. */
export function listLabelledStacks(rows: Row[]): Row[][] {
  const stacks: Row[][] = [];
  let previous: (LabelledValue & { rowIndex: number }) | undefined;
  rows.forEach((row, rowIndex) => {
    const values = listAxisLabels(row).flatMap((label) => listLabelledValues(label, row, rows[rowIndex + 1]));
    for (const { axis, cell } of values) {
      if (previous && previous.axis !== axis && rowIndex - previous.rowIndex <= MAXIMUM_ROW_DISTANCE) {
        stacks.push(axis === 'longitude' ? [[previous.cell], [cell]] : [[cell], [previous.cell]]);
        previous = undefined;
      } else {
        previous = { axis, cell, rowIndex };
      }
    }
  });
  return stacks;
}
