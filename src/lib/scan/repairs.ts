// Fits recognized text into the shapes of coordinates, and lists the ways to do so with their costs.
import { normalizeCharacter } from '../coordinates/parse/normalizeText';
import { compilePattern, getMatchEnd, matchAt } from '../coordinates/parse/patterns';
import type { TextSpan } from '../coordinates/parse/types';
import { COSTS, DIGIT_LIKE_SPECKS } from './lookAlikes';
import { maskOtherNumbers } from './otherNumbers';
import { REPAIRABLE_TEXT, SHAPES, type Shape } from './shapes';
import type { Replacement, Slot } from './slots';

/** `text` is what the span may have said. `hasGuess` tells whether any one step cost more than `COSTS.remote`. */
export type Repair = { span: TextSpan; text: string; cost: number; hasGuess: boolean };

/** A place where a shape may fit. `source` is the passage with standard marks. */
export type RepairSite = TextSpan & { source: string; shape: Shape };

type Search = { source: string; slots: Slot[]; start: number; maximumCost: number; repairs: Repair[] };

/** The repair so far, up to `index`. `leaderLength` is the length of the last `leader` slot. */
type Progress = { index: number; text: string; cost: number; hasGuess: boolean; leaderLength: number };

/** The first character of a word, a character after punctuation, a digit after a word of letters, or a grid after an item number. */
const WORD_START = /(?<![0-9A-Za-z]|\d[.:])[^\s#]|(?<=[A-Za-z]{3})\d|(?<=\d[.:])\d(?=\d?[C-X] ?[A-Z]{2})/g;

/** The text up to the last digit that can belong to the same coordinate. */
const DIGITS_AHEAD = compilePattern(/(?:[^\d#]{0,9}\d){0,24}/);

/** A space or a speck before a digit. A space between two long numbers is not an accident. */
const INTERRUPTION = compilePattern(/[.,']\d|(?<!\w{4}) \d|(?<=[A-Z]{2}\d\d?) \d| \d(?!\d\d)/);
/** Metres are also printed in groups: "4306 483". */
const INTERRUPTION_IN_METRES = compilePattern(/[.,' ]\d/);
const METRE_DIGIT_COUNT = 6;

const NO_REPLACEMENTS: Replacement[] = [];

const LOOK_BEHIND_LENGTH = 20;

function isDigit(character: string | undefined): boolean {
  return character !== undefined && character >= '0' && character <= '9';
}

function isLetter(character: string | undefined): boolean {
  return character !== undefined && /[A-Za-z]/.test(character);
}

function advanceProgress(progress: Progress, characterCount: number, { text, cost }: Replacement): Progress {
  return {
    index: progress.index + characterCount,
    text: progress.text + text,
    cost: progress.cost + cost,
    hasGuess: progress.hasGuess || cost > COSTS.remote,
    leaderLength: progress.leaderLength,
  };
}

/** Records the repair unless it stops inside a number or a word. */
function finishRepair(
  { source, start, maximumCost, repairs }: Search,
  { index, text, cost, hasGuess }: Progress,
): void {
  const end = start + source.slice(start, index).trimEnd().length;
  if (isDigit(source[end]) || ((source[end] === '.' || source[end] === ',') && isDigit(source[end + 1]))) return;
  const touchesWord = isLetter(source[end]);
  if (touchesWord && !isDigit(source[end - 1])) return;
  const totalCost = cost + (touchesWord ? COSTS.spacing : 0);
  if (totalCost > maximumCost) return;
  repairs.push({ span: { start, end }, text: text.replace(/ +/g, ' ').trim(), cost: totalCost, hasGuess });
}

function startSlot(search: Search, slotIndex: number, progress: Progress): void {
  if (progress.cost > search.maximumCost) return;
  const slot = search.slots[slotIndex];
  if (!slot) return finishRepair(search, progress);
  if (slot.minimumLength === 0) startSlot(search, slotIndex + 1, progress);
  if (slot.replacements.has(search.source[progress.index])) extendSlot(search, slotIndex, progress, 0, 0);
  for (let index = 0; index < slot.omissions.length; index++) {
    startSlot(search, slotIndex + 1, advanceProgress(progress, 0, slot.omissions[index]));
  }
}

function isComplete(slot: Slot, progress: Progress, length: number, exactCount: number): boolean {
  if (length === 0 || length < slot.minimumLength) return false;
  if (slot.lengthRole === 'follower' && length !== progress.leaderLength) return false;
  return exactCount > 0 || length <= (slot.inexactLength ?? Infinity);
}

/** `length` characters are in the slot already, `exactCount` of them without repair. */
function extendSlot(search: Search, slotIndex: number, progress: Progress, length: number, exactCount: number): void {
  if (progress.cost > search.maximumCost) return;
  const { source, slots } = search;
  const slot = slots[slotIndex];
  if (isComplete(slot, progress, length, exactCount)) {
    startSlot(search, slotIndex + 1, slot.lengthRole === 'leader' ? { ...progress, leaderLength: length } : progress);
  }
  if (length === slot.maximumLength) return;

  const replacements = slot.replacements.get(source[progress.index]) ?? NO_REPLACEMENTS;
  for (let index = 0; index < replacements.length; index++) {
    const isExact = replacements[index].cost === 0;
    extendSlot(
      search,
      slotIndex,
      advanceProgress(progress, 1, replacements[index]),
      length + 1,
      exactCount + Number(isExact),
    );
  }
  if (replacements.length > 0 || slot.kind !== 'digits' || exactCount === 0) return;
  const interruption = slot.minimumLength >= METRE_DIGIT_COUNT ? INTERRUPTION_IN_METRES : INTERRUPTION;
  if (matchAt(interruption, source, progress.index)) {
    const digit = { text: source[progress.index + 1], cost: COSTS.spacing };
    extendSlot(search, slotIndex, advanceProgress(progress, 2, digit), length + 1, exactCount + 1);
  }
}

/** Replaces typographic marks and other scripts' digits, and removes accents, keeping the length and the case. */
function normalizeMarks(text: string): string {
  return text.replace(/[^ -~°]/g, (character) => {
    const [baseLetter] = character.normalize('NFD');
    if (isLetter(baseLetter)) return baseLetter;
    const normalized = normalizeCharacter(character);
    return normalized.toLowerCase() === character ? character : normalized || ' ';
  });
}

export function countDigits(text: string): number {
  return text.length - text.replace(/\d+/g, '').length;
}

/** Returns the text in which to look for sites. It keeps its length. */
export function prepareForRepair(text: string): string {
  return REPAIRABLE_TEXT.test(text) ? maskOtherNumbers(normalizeMarks(text)) : text;
}

export function findRepairSites(preparedText: string, region: TextSpan): RepairSite[] {
  if (!REPAIRABLE_TEXT.test(preparedText.slice(region.start, region.end))) return [];
  const source = preparedText.slice(0, region.end);
  const sites: RepairSite[] = [];
  for (let word = matchAt(WORD_START, source, region.start); word; word = matchAt(WORD_START, source, word.index + 1)) {
    const start = word.index;
    const digitCount = countDigits(matchAt(DIGITS_AHEAD, source, start)![0]);
    for (let index = 0; index < SHAPES.length; index++) {
      const shape = SHAPES[index];
      const match = digitCount >= shape.minimumDigitCount && matchAt(shape.outline, source, start);
      if (match && countDigits(match[0]) >= shape.minimumDigitCount) {
        sites.push({ source, shape, start, end: getMatchEnd(match) });
      }
    }
  }
  return sites;
}

/** Returns every way to fit the shapes at their sites for at most `maximumCost`, in no order. */
export function listRepairs(sites: RepairSite[], maximumCost: number): Repair[] {
  const repairs: Repair[] = [];
  for (const { source, shape, start } of sites) {
    const { slots, baseCost = 0, label } = shape;
    const isLabelled = label?.test(source.slice(Math.max(0, start - LOOK_BEHIND_LENGTH), start));
    const touchesText = start > 0 && (isLetter(source[start - 1]) || DIGIT_LIKE_SPECKS.includes(source[start - 1]));
    const startCost = touchesText ? COSTS.spacing : 0;
    const initial = { index: start, text: '', cost: startCost, hasGuess: false, leaderLength: 0 };
    startSlot(
      { source, slots, start, maximumCost, repairs },
      0,
      advanceProgress(initial, 0, { text: '', cost: isLabelled ? 0 : baseCost }),
    );
  }
  return repairs;
}
