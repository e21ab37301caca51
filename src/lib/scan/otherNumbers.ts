// Numbers and words that are plainly something else. They are hidden from the repairs, which could bend them into a shape.

const OTHER_TEXT_PATTERNS = {
  dateTimeGroup: /\w{6}[A-Z](?:JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)\w{2,4}/,
  date: /(?:19|20)\d\d-\d\d-\d\d|\d\d[./]\d\d[./](?:19|20)\d\d/,
  telephoneNumber: /\d{3}-\w{3}-\d{4}/,
  stockNumber: /\w{4}-\d\d-\d{3}-\d{4}/,
  mapScale: /1:\d{2,3}[,. ]?000/,
  frequency: /\d{2,3}\.\d{1,4} ?MHZ/,
  datum: /(?:WGS|NAD|OSGB) ?\d\d/,
  abbreviation: /DTG|NLT|UTC|NSN|FRAGO|SHEET|SCALE|FREQ|(?:NET|PLT)(?! \d{3,5} \d{3})/,
};

const OTHER_TEXT = new RegExp(
  `\\b(?:${Object.values(OTHER_TEXT_PATTERNS)
    .map(({ source }) => source)
    .join('|')})\\b`,
  'gi',
);

/** No slot accepts this character. */
const MASK = '#';

/** Keeps the length of the text. */
export function maskOtherNumbers(text: string): string {
  return text.replace(OTHER_TEXT, (match) => MASK.repeat(match.length));
}
