import { computeDistanceM, getBuiltInDatum, WGS84_DATUM } from '../../../src/lib/geodesy';
import { parseCoordinates } from '../../../src/lib/coordinates';
import { markRowsSaved, replaceReading, setRowsSelected } from '../../../src/lib/scanReview/editRows';
import { proposeDatum } from '../../../src/lib/scanReview/proposeDatum';
import { chooseDatum, createReview, type Review, updateReview } from '../../../src/lib/scanReview/review';
import { layOutLines } from '../../fakes/recognizer';

const PEN_Y_FAN = { latitude: 51.884, longitude: -3.4368 };
const OSGB36 = getBuiltInDatum('EPSG:1314');
/** OSGB36's prime meridian passes about 110 m west of WGS 84's at Greenwich, and its parallels about 57 m north. */
const GREENWICH_TEXT = '51.47700°N 0.00100°E';
const GREENWICH = { latitude: 51.477, longitude: 0.001 };

function readPage(texts: string[], { isFinal = true, captureCount = 3 } = {}): Review {
  const captures = Array.from({ length: captureCount }, () => layOutLines(texts));
  return updateReview(createReview({ datum: WGS84_DATUM }), captures, {
    isFinal,
    referencePosition: PEN_Y_FAN,
  });
}

describe('updateReview', () => {
  it('selects a lone row once no capture will follow', () => {
    expect(readPage(['30U VC 7125 4790']).rows[0].isSelected).toBe(true);
  });

  it('does not select a lone row that was repaired', () => {
    expect(readPage(['30U VC 7125 479O']).rows[0].isSelected).toBe(false);
  });

  it('does not select a lone row that only one capture saw', () => {
    expect(readPage(['30U VC 7125 4790'], { captureCount: 1 }).rows[0].isSelected).toBe(false);
  });

  it('leaves a lone row open to refinement while captures follow', () => {
    expect(readPage(['30U VC 7125 4790'], { isFinal: false }).rows[0].isSelected).toBe(false);
  });

  it('does not complete a partial grid anew when the user moves', () => {
    const review = readPage(['Grid 712 479'], { isFinal: false });
    const movedReview = updateReview(review, review.captures, { isFinal: true, referencePosition: GREENWICH });
    expect(movedReview.rows[0].text).toBe('30U VC 712 479');
  });
});

describe('chooseDatum', () => {
  it('moves a selected row and keeps it selected', () => {
    const review = readPage([GREENWICH_TEXT]);
    const rows = setRowsSelected(review.rows, [review.rows[0].id], true);
    const [row] = chooseDatum({ ...review, rows }, OSGB36).rows;
    expect(computeDistanceM(row.reading!.position, GREENWICH)).toBeCloseTo(125, -1);
    expect(row.isSelected).toBe(true);
  });

  it('no longer calls a moved row saved', () => {
    const review = readPage([GREENWICH_TEXT]);
    const rows = markRowsSaved(review.rows, [review.rows[0].id]);
    expect(chooseDatum({ ...review, rows }, OSGB36).rows[0].isSaved).toBe(false);
  });

  it('moves an edited row and keeps its text', () => {
    const review = readPage(['51.47100°N 0.00100°E']);
    const [reading] = parseCoordinates(GREENWICH_TEXT).matches;
    const rows = replaceReading(review.rows, review.rows[0].id, reading);
    const [row] = chooseDatum({ ...review, rows }, OSGB36).rows;
    expect(computeDistanceM(row.reading!.position, GREENWICH)).toBeCloseTo(125, -1);
    expect(row.text).toBe(reading.text);
  });
});

describe('proposeDatum', () => {
  it('proposes the transformation of the region on the page', () => {
    expect(proposeDatum('NAD27', WGS84_DATUM, { latitude: 64.8, longitude: -147.7 })?.region).toBe('alaska');
  });

  it('proposes the general transformation without a position', () => {
    expect(proposeDatum('NAD27', WGS84_DATUM, undefined)).toMatchObject({ name: 'NAD27', isDefault: true });
  });

  it('proposes WGS 84 to a user who works on another datum', () => {
    expect(proposeDatum('WGS 84', OSGB36, PEN_Y_FAN)).toBe(WGS84_DATUM);
  });

  it('proposes nothing when the page names the datum in use', () => {
    expect(proposeDatum('OSGB36', OSGB36, PEN_Y_FAN)).toBeUndefined();
  });
});
