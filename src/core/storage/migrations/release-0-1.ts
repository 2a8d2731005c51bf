const COUNT_NEW = `
  INSERT INTO tally VALUES (new.source, new.type_id, 1, new.updated_at, new.source_key)
    ON CONFLICT DO UPDATE SET notes = notes + 1, used_at = max(used_at, new.updated_at);
  INSERT INTO type_tally VALUES (new.type_id, 1) ON CONFLICT DO UPDATE SET notes = notes + 1;
`;

export const FIRST_SCHEMA = `
  CREATE TABLE device (id TEXT NOT NULL);

  -- received_until is the peer's mark, and sent_until this device's own, at their last exchange.
  CREATE TABLE peers (
    device_id TEXT PRIMARY KEY,
    received_until TEXT,
    sent_until TEXT NOT NULL
  ) WITHOUT ROWID;

  -- Times are milliseconds. changed_at is when this device wrote the row, and origin is the peer
  -- that the version came from, or NULL for this device's own.
  CREATE TABLE types (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    merged_into TEXT,
    changed_at INTEGER NOT NULL,
    origin TEXT,
    version_hash INTEGER NOT NULL
  ) WITHOUT ROWID;

  -- type_id is 'none' rather than NULL, so that "No type" filters like any other type.
  CREATE TABLE notes (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    type_id TEXT NOT NULL,
    source TEXT NOT NULL,
    source_key TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    device_id TEXT NOT NULL,
    changed_at INTEGER NOT NULL,
    origin TEXT,
    version_hash INTEGER NOT NULL,
    body_hash INTEGER NOT NULL,
    body TEXT NOT NULL
  );
  CREATE INDEX notes_by_date ON notes (created_at, id) WHERE deleted = 0;
  CREATE INDEX notes_by_type ON notes (type_id, created_at, id) WHERE deleted = 0;
  CREATE INDEX notes_by_labels ON notes (source, type_id, created_at, id) WHERE deleted = 0;
  CREATE INDEX notes_by_body ON notes (body_hash) WHERE deleted = 0;
  CREATE INDEX notes_by_change ON notes (changed_at, version_hash);
  CREATE INDEX notes_in_trash ON notes (changed_at, id) WHERE deleted = 1 AND body <> '';

  -- The folded text of live notes, apart from the rest so that a search reads nothing else.
  CREATE TABLE note_search (seq INTEGER PRIMARY KEY, folded TEXT NOT NULL);

  -- Live notes per source and type, so that no count grows with the library.
  CREATE TABLE tally (
    source TEXT NOT NULL,
    type_id TEXT NOT NULL,
    notes INTEGER NOT NULL,
    used_at INTEGER NOT NULL,
    source_key TEXT NOT NULL,
    PRIMARY KEY (source, type_id)
  ) WITHOUT ROWID;
  CREATE INDEX tally_by_key ON tally (source_key);

  -- The same per type alone, so that the counts on the list do not grow with the sources either.
  CREATE TABLE type_tally (type_id TEXT PRIMARY KEY, notes INTEGER NOT NULL) WITHOUT ROWID;

  CREATE TRIGGER note_added AFTER INSERT ON notes WHEN new.deleted = 0 BEGIN ${COUNT_NEW} END;
  CREATE TRIGGER note_rewritten AFTER UPDATE ON notes WHEN new.deleted = 0 BEGIN ${COUNT_NEW} END;
  CREATE TRIGGER note_replaced AFTER UPDATE ON notes WHEN old.deleted = 0 BEGIN
    UPDATE tally SET notes = notes - 1 WHERE source = old.source AND type_id = old.type_id;
    DELETE FROM tally WHERE source = old.source AND type_id = old.type_id AND notes = 0;
    UPDATE type_tally SET notes = notes - 1 WHERE type_id = old.type_id;
    DELETE FROM type_tally WHERE type_id = old.type_id AND notes = 0;
    DELETE FROM note_search WHERE new.deleted = 1 AND seq = new.seq;
  END;

  CREATE TABLE earlier_versions (
    id INTEGER PRIMARY KEY,
    note_id TEXT NOT NULL,
    body TEXT NOT NULL,
    replaced_at INTEGER NOT NULL,
    lost_conflict INTEGER NOT NULL
  );
  CREATE INDEX earlier_versions_by_note ON earlier_versions (note_id);

  CREATE TABLE drafts (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    draft TEXT NOT NULL
  )
`;
