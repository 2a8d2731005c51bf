export const SYNC_PROTOCOL_3 = `
  -- Notes are hashed in another way. The next sync hashes them all again.
  DELETE FROM note_hashes;

  -- The one row has the latest changed_at that went out in a sync, whether or not it arrived.
  CREATE TABLE last_sent (changed_at INTEGER NOT NULL)
`;
