// Fits recognized text into the shapes of coordinates, and lists the ways to do so with their costs.
import { normalizeCharacter } from '../coordinates/parse/normalizeText';
import type { TextSpan } from '../coordinates/parse/types';
import { COSTS } from './lookAlikes';
import { SHAPES } from './shapes';
import type { Slot } from './slots';

/** `text` is what the span may have said. */
export type Repair = { span: TextSpan; text: string; cost: number };

export const MAXIMUM_COST = 4.5;

type Search = { source: string; slots: Slot[]; start: number; repairs: Repair[] };

/** The text so far. `leaderLength` is the length of the last `leader` slot. */
type Progress = { index: number; text: string; cost: number; leaderLength: number };

/** The first character of a word, a character after punctuation, or a digit after a word of letters. */
const START = /(?<![0-9A-Za-z])\S|(?<=[A-Za-z]{3})\d/g;
const INTERRUPTIONS = ` .,'`;
const CONTEXT_LENGTH = 40;

function isDigit(character: string | undefined): boolean {
  return character !== undefined && character >= '0' && character <= '9';
}

function isLetter(character: string | undefined): boolean {
  return character !== undefined && /[A-Za-z]/.test(character);
}

function finish({ source, start, repairs }: Search, { index, text, cost }: Progress): void {
  const end = start + source.slice(start, index).trimEnd().length;
  if (isDigit(source[end]) || (/[.,]/.test(source[end] ?? '') && isDigit(source[end + 1]))) return;
  if (isLetter(source[end]) && !isDigit(source[end - 1])) return;
  const totalCost = cost + (isLetter(source[end]) ? COSTS.spacing : 0);
  if (totalCost <= MAXIMUM_COST) repairs.push({ span: { start, end }, text: text.trim(), cost: totalCost });
}

function startSlot(search: Search, slotIndex: number, progress: Progress): void {
  const slot = search.slots[slotIndex];
  if (!slot) return finish(search, progress);
  extendSlot(search, slotIndex, progress, 0, 0);
  for (const omission of slot.omissions) {
    const cost = progress.cost + omission.cost;
    if (cost <= MAXIMUM_COST)
      startSlot(search, slotIndex + 1, { ...progress, text: progress.text + omission.text, cost });
  }
}

/** A field made of look-alikes alone is a word or another number, unless it is as short as a zone. */
function isComplete(slot: Slot, progress: Progress, length: number, exactCount: number): boolean {
  if (length < slot.minimumLength || (slot.lengthRole === 'follower' && length !== progress.leaderLength)) return false;
  return exactCount > 0 || slot.minimumLength === 0 || length <= (slot.isNumber ? 2 : 1);
}

/** `length` characters are in the slot already, `exactCount` of them without repair. */
function extendSlot(search: Search, slotIndex: number, progress: Progress, length: number, exactCount: number): void {
  const slot = search.slots[slotIndex];
  const { index, text, cost, leaderLength } = progress;
  if (isComplete(slot, progress, length, exactCount)) {
    const nextLeaderLength = slot.lengthRole === 'leader' ? length : leaderLength;
    startSlot(search, slotIndex + 1, {
      index,
      text: text + (slot.terminator ?? ''),
      cost,
      leaderLength: nextLeaderLength,
    });
  }
  if (length === slot.maximumLength) return;

  const character = search.source[index];
  for (const replacement of slot.replacements.get(character) ?? []) {
    if (cost + replacement.cost > MAXIMUM_COST) continue;
    const next = { index: index + 1, text: text + replacement.text, cost: cost + replacement.cost, leaderLength };
    extendSlot(search, slotIndex, next, length + 1, exactCount + Number(replacement.cost === 0));
  }
  const digit = search.source[index + 1];
  const isInterrupted = slot.isNumber && length > 0 && isDigit(digit) && INTERRUPTIONS.includes(character);
  if (isInterrupted && cost + COSTS.spacing <= MAXIMUM_COST) {
    const next = { index: index + 2, text: text + digit, cost: cost + COSTS.spacing, leaderLength };
    extendSlot(search, slotIndex, next, length + 1, exactCount + 1);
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
  const source = normalizeMarks(text.slice(0, region.end));
  const repairs: Repair[] = [];
  START.lastIndex = region.start;
  for (let match = START.exec(source); match; match = START.exec(source)) {
    const start = match.index;
    const ahead = source.slice(start, start + CONTEXT_LENGTH);
    if (!/^\D{0,8}\d/.test(ahead) && !/LOCAT|QTH/i.test(source.slice(Math.max(0, start - 10), start))) continue;
    if (isDigit(source[start - 2]) && /[.:]/.test(source[start - 1])) continue;
    const before = source.slice(Math.max(0, start - CONTEXT_LENGTH / 2), start);
    const startCost = isLetter(source[start - 1]) ? COSTS.spacing : 0;
    for (const { slots, hint, baseCost = 0, label } of SHAPES) {
      if (!hint.test(ahead)) continue;
      const cost = startCost + (label?.test(before) ? 0 : baseCost);
      if (cost <= MAXIMUM_COST)
        startSlot({ source, slots, start, repairs }, 0, { index: start, text: '', cost, leaderLength: 0 });
    }
  }
  return repairs;
}
