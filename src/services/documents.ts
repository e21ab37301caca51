/** A file outside the app's directories. Read it with the files service. */
export type ExternalDocument = { uri: string; name: string };

/** The system document picker. */
export type DocumentsService = {
  /** Resolves to null when the user cancels. */
  pickDocument: () => Promise<ExternalDocument | null>;
};
