import { hashText, noteVersionHash } from "../merge/versions";
import { NO_TYPE } from "../query/filters";
import { inBatches, type SqlDriver, type SqlValue } from "../storage/sql";
import { fold, labelKey } from "../text/fold";
import { type Note, toInstant } from "./records";
import type { Transaction } from "./transaction";

export const NOTE_COLUMNS = "id, body, type_id, source, created_at, updated_at, deleted, device_id";

export interface NoteRow {
  id: string;
  body: string;
  type_id: string;
  source: string;
  created_at: number;
  updated_at: number;
  deleted: number;
  device_id: string;
}

export function toNote(row: NoteRow): Note {
  return {
    id: row.id,
    body: row.body,
    typeId: row.type_id === NO_TYPE ? null : row.type_id,
    source: row.source,
    createdAt: toInstant(row.created_at),
    updatedAt: toInstant(row.updated_at),
    deleted: row.deleted === 1,
    deviceId: row.device_id,
  };
}

/** `clause` is what follows `FROM notes`. */
export async function selectNotes(
  sql: SqlDriver,
  clause: string,
  params: SqlValue[] = [],
): Promise<Note[]> {
  const rows = await sql.all<NoteRow>(`SELECT ${NOTE_COLUMNS} FROM notes ${clause}`, params);
  return rows.map(toNote);
}

export function readNotes(sql: SqlDriver, ids: string[]): Promise<Note[]> {
  return selectNotes(sql, "WHERE id IN (SELECT value FROM json_each(?))", [JSON.stringify(ids)]);
}

export async function readNote(sql: SqlDriver, id: string): Promise<Note | null> {
  return (await readNotes(sql, [id]))[0] ?? null;
}

/** Rows are never removed, so this is also how many there are, tombstones included. */
export async function lastSeq(sql: SqlDriver): Promise<number> {
  const [row] = await sql.all<{ seq: number | null }>("SELECT max(seq) AS seq FROM notes");
  return row?.seq ?? 0;
}

const UPSERT_NOTES = `
  INSERT INTO notes (id, type_id, source, source_key, created_at, updated_at, deleted, device_id,
                     version_hash, body_hash, body, changed_at, origin)
  SELECT value->>0, value->>1, value->>2, value->>3, value->>4, value->>5, value->>6, value->>7,
         value->>8, value->>9, value->>10, ?, ?
  FROM json_each(?) WHERE true
  ON CONFLICT (id) DO UPDATE SET
    type_id = excluded.type_id, source = excluded.source, source_key = excluded.source_key,
    created_at = excluded.created_at, updated_at = excluded.updated_at,
    deleted = excluded.deleted, device_id = excluded.device_id,
    version_hash = excluded.version_hash, body_hash = excluded.body_hash, body = excluded.body,
    changed_at = excluded.changed_at, origin = excluded.origin`;

const UPSERT_SEARCH_TEXT = `
  INSERT OR REPLACE INTO note_search
  SELECT notes.seq, value->>1 FROM json_each(?) CROSS JOIN notes ON notes.id = value->>0`;

function toValues(note: Note): SqlValue[] {
  const bodyHash = hashText(note.body);
  return [
    note.id,
    note.typeId ?? NO_TYPE,
    note.source,
    labelKey(note.source),
    Date.parse(note.createdAt),
    Date.parse(note.updatedAt),
    Number(note.deleted),
    note.deviceId,
    noteVersionHash(note, bodyHash),
    bodyHash,
    note.body,
  ];
}

/** The one way a note's version reaches the database. `newTexts` are those that search lacks. */
async function writeBatch(
  tx: Transaction,
  notes: Note[],
  newTexts: Note[],
  origin: string | null,
): Promise<void> {
  if (notes.length === 0) return;
  await tx.sql.run(UPSERT_NOTES, [tx.changedAt, origin, JSON.stringify(notes.map(toValues))]);
  const texts = newTexts.filter((note) => !note.deleted).map((note) => [note.id, fold(note.body)]);
  if (texts.length > 0) await tx.sql.run(UPSERT_SEARCH_TEXT, [JSON.stringify(texts)]);
  tx.change.noteIds.push(...notes.map((note) => note.id));
}

/** Stores whole records. `origin` is the peer that sent them. */
export async function writeNotes(
  tx: Transaction,
  notes: readonly Note[],
  origin: string | null = null,
): Promise<void> {
  for (const batch of inBatches(notes)) await writeBatch(tx, batch, batch, origin);
}

/**
 * Replaces each note with what `rewrite` makes of it, a batch at a time, and gives the ids that
 * it wrote. A null leaves the note alone.
 */
export async function rewriteNotes(
  tx: Transaction,
  ids: readonly string[],
  rewrite: (note: Note) => Note | null,
): Promise<string[]> {
  const written: string[] = [];
  for (const batch of inBatches(ids)) {
    const next: Note[] = [];
    const newTexts: Note[] = [];
    for (const stored of await readNotes(tx.sql, batch)) {
      const note = rewrite(stored);
      if (!note) continue;
      next.push(note);
      if (stored.deleted || note.body !== stored.body) newTexts.push(note);
    }
    await writeBatch(tx, next, newTexts, null);
    written.push(...next.map((note) => note.id));
  }
  return written;
}
