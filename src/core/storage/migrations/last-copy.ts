export const LAST_COPY = `
  -- The one row says when the notes last left this device. Those changed after mark are only here.
  CREATE TABLE last_copy (kind TEXT NOT NULL, made_at INTEGER NOT NULL, mark INTEGER NOT NULL);

  -- Of a sync before this table, only the mark is known. It is the time of the last change by then.
  INSERT INTO last_copy (rowid, kind, made_at, mark)
  SELECT 1, 'sync', mark, mark
  FROM (SELECT round(max(unixepoch(sent_until, 'subsec')) * 1000) AS mark FROM peers)
  WHERE mark > 0
`;
