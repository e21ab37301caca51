export type ExternalDirectory = { uri: string; name: string };

/** Read it with the files service. On Android `name` can be an opaque id of the provider. */
export type DirectoryFile = { uri: string; name: string; mimeType: string | null };

/** Directories of the user's own storage providers, picked through the system. */
export type DirectoriesService = {
  /** Resolves to null when the user cancels. Access lasts on Android, and until the app exits on iOS. */
  pickDirectory: () => Promise<ExternalDirectory | null>;
  /** Rejects when the directory is gone or access to it has ended. */
  listFiles: (directoryUri: string) => Promise<DirectoryFile[]>;
  /** Creates an empty file and resolves to its URI. */
  createFile: (directoryUri: string, name: string, mimeType: string) => Promise<string>;
  /** Not atomic. The file can keep its previous length, filled up with spaces. */
  overwriteFile: (fileUri: string, text: string) => Promise<void>;
};
