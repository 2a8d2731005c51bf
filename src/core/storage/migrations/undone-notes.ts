export const UNDONE_NOTES = `
-- Notes whose coming in from another app's file was undone on this device, with the time that the
-- Undo stamped on them. The file brings these back, and never a note that a person deleted.
CREATE TABLE undone_notes (
  id TEXT PRIMARY KEY,
  mark INTEGER NOT NULL
) WITHOUT ROWID;
`;
