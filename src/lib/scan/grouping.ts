// Decides which sightings in different captures show the same coordinate. The phone moves between captures.
import { alignCharacters } from './alignment';
import type { Placement } from './captureReader';

/** In line heights, after the shift between the captures is removed. */
const SEARCH_RADIUS = 4;
const SAME_LINE_RADIUS = 0.7;

/** The largest share of characters that may differ on the same line, and on a line nearby. */
const SAME_LINE_DIFFERENCE = 0.6;
const NEARBY_DIFFERENCE = 0.25;

type Pairing<Item> = { item: Item; group: Item[]; difference: number };

function getCentreY({ frame }: Placement): number {
  return frame.top + frame.height / 2;
}

function hasCapture(group: Placement[], { sources }: Placement): boolean {
  return group.some((other) => other.sources[0].captureIndex === sources[0].captureIndex);
}

/** Adds each item to the first group with exactly its text. Returns the other items and the vertical shift of the page. */
function pairEqualItems<Item extends Placement>(
  groups: Item[][],
  items: Item[],
  getText: (item: Item) => string,
): { unpaired: Item[]; shiftY: number | undefined } {
  const groupsByText = new Map<string, Item[][]>();
  for (const group of groups) {
    for (const text of new Set(group.map(getText))) groupsByText.set(text, [...(groupsByText.get(text) ?? []), group]);
  }
  const shiftsY: number[] = [];
  const unpaired = items.filter((item) => {
    const group = groupsByText.get(getText(item))?.find((candidate) => !hasCapture(candidate, item));
    if (!group) return true;
    shiftsY.push(getCentreY(item) - getCentreY(group[0]));
    group.push(item);
    return false;
  });
  return { unpaired, shiftY: shiftsY.sort((first, second) => first - second)[shiftsY.length >> 1] };
}

function listPairings<Item extends Placement>(
  item: Item,
  groups: Item[][],
  shiftY: number | undefined,
  getText: (item: Item) => string,
): Pairing<Item>[] {
  return groups.flatMap((group) => {
    const offset = Math.abs(getCentreY(item) - (shiftY ?? 0) - getCentreY(group[0])) / Math.max(1, item.frame.height);
    // Without an equal pair the shift is unknown, and only the text can tell.
    if (offset > SEARCH_RADIUS && shiftY !== undefined) return [];
    const [text, otherText] = [getText(item), getText(group[0])];
    const difference = alignCharacters(text, otherText).distance / Math.max(text.length, otherText.length);
    const limit = offset <= SAME_LINE_RADIUS ? SAME_LINE_DIFFERENCE : NEARBY_DIFFERENCE;
    return difference <= limit ? [{ item, group, difference: difference + Math.min(offset, SEARCH_RADIUS) / 20 }] : [];
  });
}

/** Each group has at most one item of each capture, in capture order. Items of a capture are in page order. */
export function groupAcrossCaptures<Item extends Placement>(
  captures: Item[][],
  getText: (item: Item) => string,
): Item[][] {
  const groups: Item[][] = [];
  for (const items of captures) {
    const { unpaired, shiftY } = pairEqualItems(groups, items, getText);
    const openGroups = groups.filter((group) => items.length > 0 && !hasCapture(group, items[0]));
    const pairings = unpaired.flatMap((item) => listPairings(item, openGroups, shiftY, getText));
    const remaining = new Set(unpaired);
    for (const { item, group } of pairings.sort((first, second) => first.difference - second.difference)) {
      if (!hasCapture(group, item) && remaining.delete(item)) group.push(item);
    }
    for (const item of remaining) groups.push([item]);
  }
  return groups;
}
