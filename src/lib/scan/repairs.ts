// Fits recognized text into the shapes of coordinates, and lists the ways to do so with their costs.
import { normalizeCharacter } from '../coordinates/parse/normalizeText';
import { compilePattern, matchAt } from '../coordinates/parse/patterns';
import type { TextSpan } from '../coordinates/parse/types';
import { COSTS } from './lookAlikes';
import { canHoldCoordinate, listLikelyShapes } from './shapes';
import type { Replacement, Slot } from './slots';

/** `text` is what the span may have said. `hasGuess` tells whether any one step cost more than `COSTS.remote`. */
export type Repair = { span: TextSpan; text: string; cost: number; hasGuess: boolean };

const MAXIMUM_COST = 5;

type Search = { source: string; slots: Slot[]; start: number; repairs: Repair[] };

/** The repair so far, up to `index`. `leaderLength` is the length of the last `leader` slot. */
type Progress = { index: number; text: string; cost: number; hasGuess: boolean; leaderLength: number };

/** The first character of a word, a character after punctuation, or a digit after a word of letters. */
const WORD_START = /(?<![0-9A-Za-z]|\d[.:])\S|(?<=[A-Za-z]{3})\d/g;

/** A space or a speck before a digit. A space between two long numbers is not an accident. */
const INTERRUPTION = compilePattern(/[.,']\d|(?<!\d{4}) \d| \d(?!\d\d)/);

const NO_REPLACEMENTS: Replacement[] = [];
const LOOK_AHEAD_LENGTH = 40;
const LOOK_BEHIND_LENGTH = 20;

function isDigit(character: string | undefined): boolean {
  return character !== undefined && character >= '0' && character <= '9';
}

function isLetter(character: string | undefined): boolean {
  return character !== undefined && /[A-Za-z]/.test(character);
}

function advance(progress: Progress, characterCount: number, { text, cost }: Replacement): Progress {
  return {
    index: progress.index + characterCount,
    text: progress.text + text,
    cost: progress.cost + cost,
    hasGuess: progress.hasGuess || cost > COSTS.remote,
    leaderLength: progress.leaderLength,
  };
}

/** Records the repair unless it stops inside a number or a word. */
function finishRepair({ source, start, repairs }: Search, { index, text, cost, hasGuess }: Progress): void {
  const end = start + source.slice(start, index).trimEnd().length;
  if (isDigit(source[end]) || ((source[end] === '.' || source[end] === ',') && isDigit(source[end + 1]))) return;
  const touchesWord = isLetter(source[end]);
  if (touchesWord && !isDigit(source[end - 1])) return;
  const totalCost = cost + (touchesWord ? COSTS.spacing : 0);
  repairs.push({ span: { start, end }, text: text.replace(/ +/g, ' ').trim(), cost: totalCost, hasGuess });
}

function startSlot(search: Search, slotIndex: number, progress: Progress): void {
  if (progress.cost > MAXIMUM_COST) return;
  const slot = search.slots[slotIndex];
  if (!slot) return finishRepair(search, progress);
  if (slot.minimumLength === 0) startSlot(search, slotIndex + 1, progress);
  if (slot.replacements.has(search.source[progress.index])) extendSlot(search, slotIndex, progress, 0, 0);
  for (let index = 0; index < slot.omissions.length; index++) {
    startSlot(search, slotIndex + 1, advance(progress, 0, slot.omissions[index]));
  }
}

/** A field of look-alikes alone is a word or another number, unless it is as short as a zone. */
function isComplete(slot: Slot, progress: Progress, length: number, exactCount: number): boolean {
  if (length === 0 || length < slot.minimumLength) return false;
  if (slot.lengthRole === 'follower' && length !== progress.leaderLength) return false;
  return exactCount > 0 || slot.kind === undefined || length <= (slot.kind === 'digits' ? 2 : 1);
}

/** `length` characters are in the slot already, `exactCount` of them without repair. */
function extendSlot(search: Search, slotIndex: number, progress: Progress, length: number, exactCount: number): void {
  if (progress.cost > MAXIMUM_COST) return;
  const { source, slots } = search;
  const slot = slots[slotIndex];
  if (isComplete(slot, progress, length, exactCount)) {
    startSlot(search, slotIndex + 1, slot.lengthRole === 'leader' ? { ...progress, leaderLength: length } : progress);
  }
  if (length === slot.maximumLength) return;

  const replacements = slot.replacements.get(source[progress.index]) ?? NO_REPLACEMENTS;
  for (let index = 0; index < replacements.length; index++) {
    const isExact = replacements[index].cost === 0;
    extendSlot(search, slotIndex, advance(progress, 1, replacements[index]), length + 1, exactCount + Number(isExact));
  }
  if (
    replacements.length === 0 &&
    slot.kind === 'digits' &&
    exactCount > 0 &&
    matchAt(INTERRUPTION, source, progress.index)
  ) {
    const digit = { text: source[progress.index + 1], cost: COSTS.spacing };
    extendSlot(search, slotIndex, advance(progress, 2, digit), length + 1, exactCount + 1);
  }
}

/** Replaces typographic marks and other scripts' digits, keeping the length and the case. */
function normalizeMarks(text: string): string {
  return text.replace(/[^ -~°]/g, (character) => {
    const normalized = normalizeCharacter(character);
    return normalized.toLowerCase() === character ? character : normalized || ' ';
  });
}

/** Returns the repairs within `region` of the text, in no order. */
export function listRepairs(text: string, region: TextSpan): Repair[] {
  if (!canHoldCoordinate(text.slice(region.start, region.end))) return [];
  const source = normalizeMarks(text.slice(0, region.end));
  const repairs: Repair[] = [];
  for (let word = matchAt(WORD_START, source, region.start); word; word = matchAt(WORD_START, source, word.index + 1)) {
    const start = word.index;
    const ahead = source.slice(start, start + LOOK_AHEAD_LENGTH);
    const before = source.slice(Math.max(0, start - LOOK_BEHIND_LENGTH), start);
    const initial = {
      index: start,
      text: '',
      cost: isLetter(source[start - 1]) ? COSTS.spacing : 0,
      hasGuess: false,
      leaderLength: 0,
    };
    for (const { slots, baseCost = 0, label } of listLikelyShapes(before, ahead)) {
      const cost = label?.test(before) ? 0 : baseCost;
      startSlot({ source, slots, start, repairs }, 0, advance(initial, 0, { text: '', cost }));
    }
  }
  return repairs;
}
