// An MGRS reference whose letters are dictated or spaced: "33 Tango Whiskey November 1234 5678", "33 T W N 1234 5678".
import { createCandidate, type Candidate, type ReaderContext } from './candidate';
import { countDigits, readDigitGroups } from './digitGroups';
import { attemptMgrs, getMgrsFormat } from './mgrsReader';
import { compilePattern, getMatchEnd, joinWords, matchAt, WORD_END } from './patterns';

const CODE_WORDS = `ALFA ALPHA BRAVO CHARLIE DELTA ECHO FOXTROT GOLF HOTEL JULIET JULIETT KILO LIMA MIKE NOVEMBER PAPA
  QUEBEC ROMEO SIERRA TANGO UNIFORM VICTOR WHISKEY WHISKY XRAY X-RAY YANKEE ZULU`.split(/\s+/);

const LETTER = `(${joinWords(CODE_WORDS)}|[A-Z])${WORD_END}`;
const ZONE_AND_LETTERS = compilePattern(/(\d\d?) ?/, LETTER, /,? /, LETTER, /,? /, LETTER);

const MINIMUM_DIGIT_COUNT = 6;

export function readSpelledMgrs(context: ReaderContext, start: number): Candidate | undefined {
  const match = matchAt(ZONE_AND_LETTERS, context.text, start);
  const digits = match && readDigitGroups(context.text, getMatchEnd(match));
  if (!digits) return undefined;
  const [band, column, row] = match.slice(2).map((word) => word[0]);
  const { easting, northing } = digits;
  const fields = { zone: Number(match[1]), band, square: column + row, easting, northing };
  const attempt = attemptMgrs(fields, getMgrsFormat(context, start), context.datum);
  const isDistinctive = attempt.result.position !== undefined && countDigits(digits) >= MINIMUM_DIGIT_COUNT;
  return createCandidate(digits.end, isDistinctive ? 'strong' : 'weak', [attempt]);
}
