import {
  findMember,
  getMemberFileName,
  isMemberFileCandidate,
  MAX_TEAM_FILE_BYTES,
  parseTeamDocument,
  TEAM_MIME_TYPE,
  type Team,
  type TeamDocument,
  type TeamFile,
  type TeamFileError,
} from '../../lib/team';
import type { Services } from '../../services';

type FileServices = Pick<Services, 'files' | 'directories'>;

/** `sourceName` is the name of the author where it is known, and otherwise that of the file. */
export type SkippedFile = { sourceName: string; error: TeamFileError };

export type DirectoryContent = {
  files: TeamFile[];
  skippedFiles: SkippedFile[];
  ownFileUri: string | null;
  /** Missing when the own file does not exist or is invalid. */
  ownFile?: TeamFile;
};

export async function readTeamDocument(files: Services['files'], uri: string): Promise<TeamDocument> {
  try {
    if (((await files.getSizeBytes(uri)) ?? 0) > MAX_TEAM_FILE_BYTES) return { kind: 'refused', error: 'tooLarge' };
    return parseTeamDocument(new TextDecoder().decode(await files.readBytes(uri)));
  } catch {
    return { kind: 'refused', error: 'unreadable' };
  }
}

export function getAuthorName(file: TeamFile): string {
  return findMember(file, file.authorId)?.name ?? '';
}

/** Rejects when the directory cannot be listed. A file that cannot be used is reported in `skippedFiles`. */
export async function readDirectory(
  { files, directories }: FileServices,
  team: Team,
  directoryUri: string,
): Promise<DirectoryContent> {
  const content: DirectoryContent = { files: [], skippedFiles: [], ownFileUri: null };
  const candidates = (await directories.listFiles(directoryUri)).filter((file) => isMemberFileCandidate(file, team.id));

  for (const { uri, name } of candidates) {
    const document = await readTeamDocument(files, uri);
    const file = document.kind === 'teamFile' && document.file.team.id === team.id ? document.file : undefined;
    if (file) content.files.push(file);

    if (uri === team.ownFileUri || name === getMemberFileName(team.id, team.memberId)) {
      Object.assign(content, { ownFileUri: uri, ownFile: file });
    } else if (document.kind === 'refused') {
      const author = team.members.find(({ id }) => name.includes(id));
      content.skippedFiles.push({ sourceName: author?.name ?? name, error: document.error });
    }
  }
  return content;
}

/** Creates the file of the member on this device and resolves to its URI. */
export function createOwnFile({ directories }: FileServices, team: Team, directoryUri: string): Promise<string> {
  return directories.createFile(directoryUri, getMemberFileName(team.id, team.memberId), TEAM_MIME_TYPE);
}
