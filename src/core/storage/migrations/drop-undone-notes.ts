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
