import type { SharedContent, TeamRecord } from './types';

/** Clocks that differ by less than this are treated as correct. */
export const CLOCK_TOLERANCE_MS = 5 * 60_000;

export function getSharedContent(source: SharedContent): SharedContent {
  const { name, symbolCode, position, precisionDigits, altitudeM, note } = source;
  const { latitude, longitude } = position;
  return { name, symbolCode, position: { latitude, longitude }, precisionDigits, altitudeM, note };
}

/** Equal contents give equal text, whatever the order of their keys. */
function serializeContent(content: SharedContent | null): string {
  return content ? JSON.stringify(getSharedContent(content)) : '';
}

export function isSameContent(first: SharedContent | null, second: SharedContent | null): boolean {
  return serializeContent(first) === serializeContent(second);
}

/** Compares UTF-16 code units. A collator would order the same text differently in another language. */
function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/**
 * A total order on the versions of one record; positive when `first` wins. Every device keeps the maximum, which does
 * not depend on the order or the number of merges.
 */
export function compareVersions(first: TeamRecord, second: TeamRecord): number {
  return (
    first.epoch - second.epoch ||
    first.updatedAt - second.updatedAt ||
    compareText(first.editorId, second.editorId) ||
    compareText(serializeContent(first.content), serializeContent(second.content))
  );
}

/** Whether `held` has the version of each of `records`. */
export function hasAllVersions(held: readonly TeamRecord[], records: readonly TeamRecord[]): boolean {
  const heldById = new Map(held.map((record) => [record.id, record]));
  return records.every(({ id, epoch, updatedAt, editorId }) => {
    const heldRecord = heldById.get(id);
    return heldRecord?.epoch === epoch && heldRecord.updatedAt === updatedAt && heldRecord.editorId === editorId;
  });
}

/**
 * The result always wins over `previous`. When `previous` is dated in the future, it starts a new epoch at the
 * editor's time, so that later edits are ordered by correct clocks again.
 */
export function createNextVersion(
  previous: TeamRecord,
  edit: Pick<TeamRecord, 'editorId' | 'updatedAt' | 'content'>,
): TeamRecord {
  return previous.updatedAt > edit.updatedAt + CLOCK_TOLERANCE_MS
    ? { ...previous, ...edit, epoch: previous.epoch + 1 }
    : { ...previous, ...edit, updatedAt: Math.max(edit.updatedAt, previous.updatedAt + 1) };
}
