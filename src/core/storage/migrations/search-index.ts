const outdate = (seq: string): string => `
  UPDATE search_index SET bits = NULL, version = (SELECT max(version) + 1 FROM search_index)
  WHERE section = ${seq} / 128 AND bits IS NOT NULL;
`;

export const SEARCH_INDEX = `
  -- The bits of each section of 128 notes by seq, or NULL since one of its texts changed.
  -- Every change gives the row the next version, by which a copy in memory catches up.
  CREATE TABLE search_index (
    version INTEGER PRIMARY KEY,
    section INTEGER NOT NULL UNIQUE,
    bits BLOB
  );
  CREATE TRIGGER text_added AFTER INSERT ON note_search BEGIN ${outdate("new.seq")} END;
  CREATE TRIGGER text_changed AFTER UPDATE ON note_search BEGIN ${outdate("new.seq")} END;
  CREATE TRIGGER text_erased AFTER DELETE ON note_search BEGIN ${outdate("old.seq")} END;

  -- While this has its one row, the texts up to that seq are folded by an earlier version's rules.
  CREATE TABLE refolding (last_seq INTEGER NOT NULL);
  INSERT INTO refolding SELECT seq FROM note_search ORDER BY seq DESC LIMIT 1
`;
