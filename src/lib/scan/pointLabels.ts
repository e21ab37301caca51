// Proposes a name for a coordinate from the text around it.
import { startsWithAxisLabel } from './axisLabels';

/** Military and search-and-rescue designators, with their number or code name: "CP 1", "OBJ JACKAL", "LZ". */
const DESIGNATOR =
  /(?<![A-Za-z0-9])([Cc][Pp]|[LPD]Z|HL[SZ]|[O0]B[JIs)]|[RSO]P|[OT]RP|RV|WPT?|PLS|LKP|CCP|NAI|TGT|POINT)/g;
const DESIGNATOR_SUFFIX = /^(?:[ -]?(\d{1,4}[A-Z]?)|([lIL])| ?([A-Z]{3,12}))?(?![A-Za-z0-9])/;

/** Words that lead to the coordinate and are not part of its name. */
const FILLER = /(?:^|\s)(?:at|vic|is|in|to|of|and|from|grid|gr|ref|mgrs|usng|utm|georef|locator|lat|latitude|zone)$/i;

/** Headings that say what the value is and not which point it is. */
const HEADING = /locat|position|coordinate|easting|northing|elev|datum|zone|^line|^name|^waypoint$/i;

const MAXIMUM_WORD_COUNT = 3;
const MAXIMUM_CONTEXT_LENGTH = 60;

function findDesignator(text: string): string | undefined {
  let label: string | undefined;
  for (const match of text.matchAll(DESIGNATOR)) {
    const suffix = DESIGNATOR_SUFFIX.exec(text.slice(match.index + match[0].length));
    if (!suffix) continue;
    const [, number, misreadOne, codeName] = suffix;
    const name = number ?? (misreadOne ? '1' : codeName && !FILLER.test(codeName) ? codeName : undefined);
    const designator = match[0].toUpperCase().replace(/^[O0]B.$/, 'OBJ');
    if (name || designator !== 'POINT') label = name ? `${designator} ${name}` : designator;
  }
  return label;
}

/** Drops the item number before a name, and punctuation and filler around it. */
function trimName(text: string): string {
  let name = text.replace(/[|_~=«»"“”‘’(){}[\]:;,]|[-—–]{2,}|\s[-—–.]+(?=\s|$)/g, ' ').replace(/\s+/g, ' ');
  name = name.replace(/^[\s\d.'\\-]*/, '').trim();
  while (FILLER.test(name)) name = name.replace(FILLER, '');
  return name;
}

function findShortName(text: string): string | undefined {
  // A table rule or a speck ends the name.
  const [name] = text
    .split(/[|_=~]/)
    .map(trimName)
    .sort((first, second) => second.length - first.length);
  const isName =
    name.length >= 3 && name.split(' ').length <= MAXIMUM_WORD_COUNT && !/^[a-z]|[^\s\w\u00C0-\uFFFF'./-]/.test(name);
  return isName && !HEADING.test(name) && !startsWithAxisLabel(name) ? name : undefined;
}

/** `before` and `after` are on the coordinate's row; `above` is the line over it, if that holds no coordinate. */
export function proposeLabel(before: string, after: string, above: string): string | undefined {
  const nearBefore = before.slice(-MAXIMUM_CONTEXT_LENGTH);
  const label = findDesignator(nearBefore) ?? findShortName(nearBefore);
  if (label || trimName(nearBefore).length > 2) return label;
  const nearAbove = above.slice(-MAXIMUM_CONTEXT_LENGTH);
  const isAfterDesignator = after.trim().split(/\s+/).length <= 2;
  return (
    (isAfterDesignator ? findDesignator(after) : undefined) ?? findDesignator(nearAbove) ?? findShortName(nearAbove)
  );
}
