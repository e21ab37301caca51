export type SqlValue = string | number | null;

/** Runs statements with positional `?` parameters. */
export type SqlExecutor = {
  /** Runs one or more statements that take no parameters. */
  runScript: (sql: string) => Promise<void>;
  run: (sql: string, parameters?: SqlValue[]) => Promise<void>;
  getRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
};

export type SqlConnection = SqlExecutor & { close: () => Promise<void> };

export type DatabaseFileService = {
  open: () => Promise<SqlConnection>;
  /** Returns the URI of the database file, which the user can export when it fails to open. */
  getFileUri: () => string;
};
