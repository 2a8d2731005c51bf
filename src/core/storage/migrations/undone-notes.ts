export const UNDONE_NOTES = `
-- Notes whose coming in from another app's file was undone on this device, with the stamp that the
-- Undo left. The file brings these back, and never a note that a person deleted.
CREATE TABLE undone_notes (
  id TEXT PRIMARY KEY,
  stamp_at INTEGER NOT NULL
) WITHOUT ROWID;
`;
