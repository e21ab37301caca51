import type { CoordinateReading } from '../../../src/lib/coordinates';
import type { PageAnalysis, ScanMatch } from '../../../src/lib/scan/types';
import { lockRow, markRowsSaved, replaceReading, setRowsSelected } from '../../../src/lib/scanReview/editRows';
import { findOverviewCaptureIndex } from '../../../src/lib/scanReview/locateRows';
import { mergeAnalysis } from '../../../src/lib/scanReview/mergeAnalysis';
import { getRowStatus, markDifferences, splitByMarks } from '../../../src/lib/scanReview/rowStatus';
import { isValidRow } from '../../../src/lib/scanReview/scanRow';
import { proposeWaypointNames } from '../../../src/lib/scanReview/waypointDrafts';

const FIRST_TEXT = '30U VC 7135 4790';
const LATER_TEXT = '30U VC 7185 4790';
const NEAR = { isFarFromUser: false, isFarFromOthers: false };

function createReading(text: string): CoordinateReading {
  return { text, format: 'mgrs', precisionDigits: 4, position: { latitude: 51.88, longitude: -3.41 } };
}

function createMatch(text: string, lineIndex = 0, overrides: Partial<ScanMatch> = {}): ScanMatch {
  const sources = [{ captureIndex: 0, lineIndex, start: 0, end: text.length }];
  return { ...createReading(text), ...NEAR, alternatives: [], marks: [], confidence: 'low', sources, ...overrides };
}

function createAnalysis(...matches: ScanMatch[]): PageAnalysis {
  return { matches, invalidCandidates: [] };
}

const firstRows = mergeAnalysis([], createAnalysis(createMatch(FIRST_TEXT)));
const rowId = firstRows[0].id;
const selectedRows = setRowsSelected(firstRows, [rowId], true);
const laterAnalysis = createAnalysis(createMatch(LATER_TEXT));

describe('mergeAnalysis', () => {
  it('refines a row that the user has not touched', () => {
    expect(mergeAnalysis(firstRows, laterAnalysis)).toMatchObject([{ id: rowId, text: LATER_TEXT }]);
  });

  it('keeps the text of a selected row and offers the later reading', () => {
    expect(mergeAnalysis(selectedRows, laterAnalysis)).toMatchObject([
      { text: FIRST_TEXT, isSelected: true, isContradicted: true, alternatives: [{ text: LATER_TEXT }] },
    ]);
  });

  it('raises the confidence of a selected row that later captures confirm', () => {
    const analysis = createAnalysis(createMatch(FIRST_TEXT, 0, { confidence: 'high' }));
    expect(mergeAnalysis(selectedRows, analysis)).toMatchObject([{ confidence: 'high', isSelected: true }]);
  });

  it('leaves an edited row as it is', () => {
    const editedRows = replaceReading(firstRows, rowId, createReading('30U VC 7105 4790'));
    expect(mergeAnalysis(editedRows, laterAnalysis)).toEqual(editedRows);
  });

  it('keeps the selection on its row when a new row appears above it', () => {
    const analysis = createAnalysis(createMatch(LATER_TEXT, 5), createMatch(FIRST_TEXT));
    expect(mergeAnalysis(selectedRows, analysis).map((row) => row.isSelected)).toEqual([false, true]);
  });

  it('lists an invalid candidate between its neighbours on the page', () => {
    const { sources } = createMatch('30U VC 712', 1);
    const analysis: PageAnalysis = {
      matches: [createMatch(FIRST_TEXT, 0), createMatch(LATER_TEXT, 2)],
      invalidCandidates: [{ text: '30U VC 712', sources, error: { code: 'unequalDigits', values: { digitCount: 3 } } }],
    };
    expect(mergeAnalysis([], analysis).map((row) => row.text)).toEqual([FIRST_TEXT, '30U VC 712', LATER_TEXT]);
  });

  it('drops an untouched row that the analysis has lost', () => {
    expect(mergeAnalysis(firstRows, createAnalysis())).toEqual([]);
  });

  it('keeps a row that is open for editing when the analysis has lost it', () => {
    expect(mergeAnalysis(lockRow(firstRows, rowId), createAnalysis())).toMatchObject([{ text: FIRST_TEXT }]);
  });
});

describe('editing rows', () => {
  it('swaps the reading with a chosen alternative', () => {
    const rows = mergeAnalysis(selectedRows, laterAnalysis);
    expect(replaceReading(rows, rowId, rows[0].alternatives[0])).toMatchObject([
      { text: LATER_TEXT, isContradicted: false, alternatives: [{ text: FIRST_TEXT }] },
    ]);
  });

  it('does not select a row that has been saved', () => {
    expect(setRowsSelected(markRowsSaved(selectedRows, [rowId]), [rowId], true)[0].isSelected).toBe(false);
  });
});

describe('getRowStatus', () => {
  it.each<[string, Partial<ScanMatch>]>([
    ['clear', { confidence: 'high' }],
    ['unconfirmed', {}],
    ['doubtfulDigits', { marks: [{ index: 8, kind: 'repaired', original: 'l' }] }],
    ['doubtfulCharacters', { marks: [{ index: 5, kind: 'disputed', others: ['G'] }] }],
    ['ambiguous', { confidence: 'high', alternatives: [createReading(LATER_TEXT)] }],
  ])('is %s for %j', (expectedStatus, overrides) => {
    const [row] = mergeAnalysis([], createAnalysis(createMatch(FIRST_TEXT, 0, overrides)));
    expect(getRowStatus(row, NEAR)).toBe(expectedStatus);
  });

  it('does not call a distant row clear', () => {
    expect(getRowStatus({ ...firstRows[0], confidence: 'high' }, { ...NEAR, isFarFromOthers: true })).toBe('far');
  });
});

describe('marking characters', () => {
  it('marks where an alternative differs', () => {
    expect(splitByMarks(LATER_TEXT, markDifferences(LATER_TEXT, FIRST_TEXT))).toEqual([
      { text: '30U VC 71' },
      { text: '8', kind: 'disputed' },
      { text: '5 4790' },
    ]);
  });

  it('marks nothing in an alternative of another length', () => {
    expect(markDifferences('30U VC 713 479', FIRST_TEXT)).toEqual([]);
  });
});

it('shows the capture that saw the most rows', () => {
  const seenIn = (lineIndex: number, ...captureIndexes: number[]) =>
    createMatch(FIRST_TEXT, lineIndex, {
      sources: captureIndexes.map((captureIndex) => ({ captureIndex, lineIndex, start: 0, end: 16 })),
    });
  expect(findOverviewCaptureIndex(mergeAnalysis([], createAnalysis(seenIn(0, 0, 1, 2), seenIn(1, 1, 2))), 3)).toBe(1);
});

it('numbers unlabelled rows after the existing waypoints', () => {
  const matches = [undefined, 'LZ', undefined].map((label, index) => createMatch(FIRST_TEXT, index, { label }));
  const rows = mergeAnalysis([], createAnalysis(...matches)).filter(isValidRow);
  expect(proposeWaypointNames(rows, [{ name: 'WP 007' }], 'WP')).toEqual(['WP 008', 'LZ', 'WP 009']);
});
