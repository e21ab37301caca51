import { TEAM_MIME_TYPE } from './documents';

function getFilePrefix(teamId: string): string {
  return `romer-team-${teamId.slice(0, 8)}-`;
}

export function getMemberFileName(teamId: string, memberId: string): string {
  return `${getFilePrefix(teamId)}${memberId}.json`;
}

/** Some Android providers report an opaque id in place of a name. Their JSON files are told apart by content. */
export function isMemberFileCandidate(file: { name: string; mimeType: string | null }, teamId: string): boolean {
  const hasOpaqueName = !file.name.endsWith('.json');
  return file.name.includes(getFilePrefix(teamId)) || (hasOpaqueName && file.mimeType === TEAM_MIME_TYPE);
}
