export const SYNC_PROTOCOL_3 = `
  -- Notes are hashed in another way. The next sync hashes them all again.
  DELETE FROM note_hashes
`;
