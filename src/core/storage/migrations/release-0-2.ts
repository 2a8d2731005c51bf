export const SAVED_DRAFTS = `
  -- A receipt for each Save, written with its note, so that no draft enters the library twice.
  CREATE TABLE saved_drafts (key TEXT PRIMARY KEY) WITHOUT ROWID
`;

export const NOTE_PARTS = `
  ALTER TABLE notes RENAME TO old_notes;

  -- SQLite rewrites a whole row to change one column, so the text has a table of its own.
  -- An erased note has no row here.
  CREATE TABLE note_texts (seq INTEGER PRIMARY KEY, body TEXT NOT NULL);

  -- type_id is 'none' rather than NULL, so that "No type" filters like any other type.
  -- A part's stamp is JSON, or NULL when stamp_at and stamp_by say all of it.
  -- deleted_at is set while the note is in Recently deleted, and due_at once a start found its time up.
  CREATE TABLE notes (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    type_id TEXT NOT NULL,
    source TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    deleted_at INTEGER,
    due_at INTEGER,
    changed_at INTEGER NOT NULL,
    origin TEXT,
    body_hash INTEGER NOT NULL,
    stamp_at INTEGER NOT NULL,
    stamp_by TEXT NOT NULL,
    body_stamp TEXT,
    type_stamp TEXT,
    source_stamp TEXT,
    deleted_stamp TEXT
  );

  INSERT INTO notes (seq, id, type_id, source, created_at, deleted, deleted_at,
                     changed_at, origin, body_hash, stamp_at, stamp_by)
  SELECT seq, id, iif(body = '', 'none', type_id), source, created_at, deleted,
         iif(deleted = 1 AND body <> '', changed_at, NULL),
         changed_at, origin, body_hash, updated_at, device_id
  FROM old_notes;
  INSERT INTO note_texts SELECT seq, body FROM old_notes WHERE body <> '';
  -- Folded text now stays through a deletion.
  INSERT OR IGNORE INTO note_search
  SELECT seq, lower(body) FROM old_notes WHERE deleted = 1 AND body <> '';
  DROP TABLE old_notes;

  CREATE INDEX notes_by_date ON notes (created_at, id) WHERE deleted = 0;
  CREATE INDEX notes_by_type ON notes (type_id, created_at, id) WHERE deleted = 0;
  CREATE INDEX notes_by_labels ON notes (source, type_id, created_at, id) WHERE deleted = 0;
  CREATE INDEX notes_by_body ON notes (body_hash);
  CREATE INDEX notes_by_change ON notes (changed_at);
  CREATE INDEX notes_in_trash ON notes (deleted_at, id) WHERE deleted_at IS NOT NULL;
  CREATE INDEX notes_due ON notes (due_at) WHERE due_at IS NOT NULL;

  -- The hash of each note's version as of the mark changed_at. A sync brings it up to date.
  CREATE TABLE note_hashes (seq INTEGER PRIMARY KEY, changed_at INTEGER NOT NULL, hash INTEGER NOT NULL);

  -- A write adds its totals to the tally, which these pass on.
  CREATE TRIGGER tally_added AFTER INSERT ON tally BEGIN
    INSERT INTO type_tally VALUES (new.type_id, new.notes)
      ON CONFLICT DO UPDATE SET notes = notes + new.notes;
  END;
  CREATE TRIGGER tally_changed AFTER UPDATE OF notes ON tally BEGIN
    UPDATE type_tally SET notes = notes + new.notes - old.notes WHERE type_id = new.type_id;
  END;
  CREATE TRIGGER tally_emptied AFTER UPDATE OF notes ON tally WHEN new.notes = 0 BEGIN
    DELETE FROM tally WHERE source = new.source AND type_id = new.type_id;
  END;
  CREATE TRIGGER type_tally_emptied AFTER UPDATE ON type_tally WHEN new.notes = 0 BEGIN
    DELETE FROM type_tally WHERE type_id = new.type_id;
  END;

  -- parts lists those that were replaced, which are what restoring the version puts back.
  ALTER TABLE earlier_versions ADD COLUMN parts TEXT NOT NULL DEFAULT '["body"]';
  ALTER TABLE earlier_versions ADD COLUMN type_id TEXT;
  ALTER TABLE earlier_versions ADD COLUMN source TEXT NOT NULL DEFAULT '';
  ALTER TABLE earlier_versions ADD COLUMN due_at INTEGER;
  CREATE INDEX earlier_versions_lost ON earlier_versions (note_id) WHERE lost_conflict = 1
`;

export const UNDONE_NOTES = `
-- Notes whose coming in from another app's file was undone on this device, with the time that the
-- Undo stamped on them. The file brings these back, and never a note that a person deleted.
CREATE TABLE undone_notes (
  id TEXT PRIMARY KEY,
  mark INTEGER NOT NULL
) WITHOUT ROWID;
`;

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

/** Finds the notes that start as a shared text does, whatever tracking follows in their links. */
export const LINK_INDEX = `
  CREATE INDEX linked_texts_by_start ON note_texts (substr(body, 1, 64)) WHERE instr(body, '://') > 0
`;

export const LAST_COPY = `
  -- The one row says when the notes last left this device. Those changed after mark are only here.
  CREATE TABLE last_copy (kind TEXT NOT NULL, made_at INTEGER NOT NULL, mark INTEGER NOT NULL);

  -- Of a sync before this table, only the mark is known. It is the time of the last change by then.
  INSERT INTO last_copy (rowid, kind, made_at, mark)
  SELECT 1, 'sync', mark, mark
  FROM (SELECT round(max(unixepoch(sent_until, 'subsec')) * 1000) AS mark FROM peers)
  WHERE mark > 0
`;

export const OWED_SCRUB = `
  -- Has a row from the erasing of text until the file has been written anew.
  CREATE TABLE owed_scrub (retries INTEGER NOT NULL)
`;
