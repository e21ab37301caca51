/** At most one row. It has no foreign key, because guidance continues after its target is deleted. */
export const GUIDANCE_SCHEMA = `
  CREATE TABLE guidance (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    progress TEXT NOT NULL,
    plan TEXT NOT NULL
  );
`;
