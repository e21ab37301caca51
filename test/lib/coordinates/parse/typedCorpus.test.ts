import { parseCoordinates } from '../../../../src/lib/coordinates';
import { isExpectedPosition, readTypedCases, type TypedCase } from '../../../support/scanCorpus';

const CASES = readTypedCases();
const UNAMBIGUOUS_CASES = CASES.filter(({ ambiguous }) => !ambiguous);

function parseCase({ text, referencePosition }: TypedCase) {
  return parseCoordinates(text, { referencePosition: referencePosition ?? undefined }).matches;
}

it.each(UNAMBIGUOUS_CASES)('reads exactly the expected positions of $category $text', (typedCase) => {
  const outcomes = parseCase(typedCase).map(({ position }, index) => {
    const expected = typedCase.expected[index];
    return expected !== undefined && isExpectedPosition(position, expected);
  });
  expect(outcomes).toEqual(typedCase.expected.map(() => true));
});

it.each(CASES.filter(({ ambiguous }) => ambiguous))('offers every reading of $text', (typedCase) => {
  const [match] = parseCase(typedCase);
  const readings = [match, ...match.alternatives];
  const missed = typedCase.expected.filter(
    (expected) => !readings.some(({ position }) => isExpectedPosition(position, expected)),
  );
  expect(missed).toEqual([]);
});

it('gives every reading a text that parses to its position without a reference position', () => {
  const readings = CASES.flatMap(parseCase).flatMap((match) => [match, ...match.alternatives]);
  const positions = readings.map(({ text }) => parseCoordinates(text).matches[0]?.position);
  expect(positions).toEqual(readings.map(({ position }) => position));
});
