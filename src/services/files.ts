/**
 * Files are addressed by URI. A URI can change between launches, so records store the relative path
 * that `getDataUri` resolves.
 */
export type FilesService = {
  /** Resolves a path such as `photos/1.jpg` in the app's permanent directory. */
  getDataUri: (relativePath: string) => string;
  /** Resolves a path in the directory that the system may empty. */
  getCacheUri: (relativePath: string) => string;
  /** Returns null when the file does not exist. */
  getSizeBytes: (uri: string) => Promise<number | null>;
  readBytes: (uri: string) => Promise<Uint8Array>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readRange: (uri: string, offset: number, length: number) => Promise<Uint8Array>;
  /** Appends UTF-8 text to an existing file. */
  append: (uri: string, text: string) => Promise<void>;
  /** Creates or replaces a file, with its parent directories, and never leaves it partly written. Text is UTF-8. */
  write: (uri: string, content: Uint8Array | string) => Promise<void>;
  /** Creates the parent directories of `destinationUri` and replaces an existing file. */
  copy: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile: (uri: string) => Promise<void>;
  /** Deletes a directory with its content. Does nothing when it does not exist. */
  deleteDirectory: (uri: string) => Promise<void>;
  /** Lists the files directly in a directory; none when it does not exist. */
  listFileNames: (directoryUri: string) => Promise<string[]>;
  getFreeSpaceBytes: () => Promise<number>;
};
