export const SAFETY_NETS = `
  -- Notes that were deleted together lie in the list's own order.
  DROP INDEX notes_in_trash;
  CREATE INDEX notes_in_trash ON notes (deleted_at, created_at, id) WHERE deleted_at IS NOT NULL;

  -- When the automatic purge first erased text. NULL if a person did, which does not wait a week.
  ALTER TABLE owed_scrub ADD COLUMN purged_at INTEGER;

  -- Times at which the clock was not behind: a recent start's, and those of the checked deletions.
  CREATE TABLE trusted_times (at INTEGER PRIMARY KEY);
  INSERT INTO trusted_times SELECT DISTINCT deleted_at FROM notes WHERE deleted_at IS NOT NULL;

  -- The changed_at of notes that are as an imported export has them, and so have a copy.
  CREATE TABLE imports (changed_at INTEGER PRIMARY KEY);

  -- The damaged files that this library was filled from, or that the person chose to do without.
  CREATE TABLE settled_rescues (file TEXT PRIMARY KEY) WITHOUT ROWID
`;
