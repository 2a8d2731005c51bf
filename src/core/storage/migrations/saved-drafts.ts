export const SAVED_DRAFTS = `
  -- A receipt for each Save, written with its note, so that no draft enters the library twice.
  CREATE TABLE saved_drafts (key TEXT PRIMARY KEY) WITHOUT ROWID
`;
