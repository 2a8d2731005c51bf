export const DROP_UNDONE_NOTES = `
  -- 0.2.0's Undo of Bring in notes left a tombstone for each note, which would delete the same note
  -- on every other device. Those that are still as that Undo left them go.
  CREATE TABLE undone_seqs AS
  SELECT seq FROM undone_notes CROSS JOIN notes USING (id)
  WHERE deleted = 1 AND deleted_at IS NULL AND mark = coalesce(deleted_stamp->>'at', stamp_at);

  DELETE FROM note_hashes WHERE seq IN (SELECT seq FROM undone_seqs);
  DELETE FROM notes WHERE seq IN (SELECT seq FROM undone_seqs);
  DROP TABLE undone_seqs;
  DROP TABLE undone_notes
`;
