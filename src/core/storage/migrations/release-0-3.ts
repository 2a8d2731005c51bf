export const DROP_UNDONE_NOTES = `
  -- 0.2.0's Undo of Bring in notes left a tombstone for each note, which would delete the same note
  -- on every other device. Those that are still as that Undo left them go.
  DELETE FROM notes WHERE seq IN (
    SELECT seq FROM undone_notes CROSS JOIN notes USING (id)
    WHERE deleted = 1 AND deleted_at IS NULL AND mark = coalesce(deleted_stamp->>'at', stamp_at)
  );

  -- It stamped a text that it put back 1 ms above the file's. Below it, the file can replace it again.
  UPDATE notes SET body_stamp = json_set(body_stamp, '$.at', (body_stamp->>'at') - 2) WHERE seq IN (
    SELECT seq FROM undone_notes CROSS JOIN notes USING (id)
    WHERE deleted = 0 AND mark = body_stamp->>'at'
  );
  DELETE FROM note_hashes WHERE EXISTS (SELECT 1 FROM undone_notes);

  -- A file's types are dated noon on 1 January 2000, and that Undo deleted them 1 ms later.
  DELETE FROM types
  WHERE deleted = 1 AND merged_into IS NULL AND updated_at BETWEEN 946728000001 AND 946728001000;

  DROP TABLE undone_notes
`;

export const SYNC_PROTOCOL_3 = `
  -- Notes are hashed in another way. The next sync hashes them all again.
  DELETE FROM note_hashes
`;

/**
 * The fold now keeps the dashes between words, and the search bits know whole words. Every text is
 * folded again after the start, and the bits are made again from that.
 */
export const WORD_EDGES = `
  DELETE FROM search_index;
  DELETE FROM refolding;
  INSERT INTO refolding SELECT seq FROM note_search ORDER BY seq DESC LIMIT 1
`;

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

export const RESCUED_TEXTS = `
  -- They are counted after every change, which must not read all of Recently deleted.
  CREATE INDEX rescued_texts ON notes (deleted_at) WHERE stamp_by = 'rescued-text'
`;
