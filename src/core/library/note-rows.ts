import { rowInserter } from "../storage/bulk";
import type { SqlDriver } from "../storage/sql";
import { inBatches, type SqlReader, type SqlValue } from "../storage/sql";
import { storedFold } from "../text/fold";
import { noteRowReader, toNote, toValues, WRITTEN_COLUMNS } from "./note-columns";
import type { Note } from "./records";
import { NO_TYPE } from "./records";
import { isErased } from "./stamps";
import { type LabelPair, TallyChanges } from "./tally";
import type { Transaction } from "./transaction";

const selectRows = noteRowReader();

/** `clause` is what follows `FROM notes`. */
export async function selectNotes(
  sql: SqlReader,
  clause: string,
  params: SqlValue[] = [],
): Promise<Note[]> {
  return (await selectRows(sql, `notes ${clause}`, params)).map(toNote);
}

/** Takes the ids as a JSON array. */
const WITH_IDS = "id IN (SELECT value FROM json_each(?))";

export function readNotes(sql: SqlReader, ids: string[]): Promise<Note[]> {
  return selectNotes(sql, `WHERE ${WITH_IDS}`, [JSON.stringify(ids)]);
}

export async function readNote(sql: SqlReader, id: string): Promise<Note | null> {
  return (await selectNotes(sql, "WHERE id = ?", [id]))[0] ?? null;
}

/** Rows are seldom removed, so this is also about how many there are, tombstones included. */
export async function lastSeq(sql: SqlReader): Promise<number> {
  const [row] = await sql.all<{ seq: number | null }>("SELECT max(seq) AS seq FROM notes");
  return row?.seq ?? 0;
}

/** A note, and what only this device knows of it. */
export interface StoredNote {
  note: Note;
  seq: number;
  changedAt: number;
  deletedAt: number | null;
}

interface LocalColumns {
  seq: number;
  changed_at: number;
  deleted_at: number | null;
}

const selectStoredRows = noteRowReader<LocalColumns>(["seq", "changed_at", "deleted_at"]);

export async function readStored(
  sql: SqlReader,
  ids: readonly string[],
): Promise<Map<string, StoredNote>> {
  const rows = await selectStoredRows(
    sql,
    "(SELECT value AS id FROM json_each(?)) CROSS JOIN notes USING (id)",
    [JSON.stringify(ids)],
  );
  return new Map(
    rows.map((row) => {
      const { seq, changed_at: changedAt, deleted_at: deletedAt } = row;
      return [row.id, { note: toNote(row), seq, changedAt, deletedAt }];
    }),
  );
}

interface NoteText {
  seq: number;
  body: string;
}

/** The one way that a note's text, and all that is derived from it, reaches the database. */
async function writeTexts(sql: SqlDriver, texts: readonly NoteText[]): Promise<void> {
  // Texts go as bound values, since escaping them for JSON costs as much as storing them. Each number
  // of rows is another statement to keep prepared, so the numbers are powers of two.
  for (let done = 0, count = 0; done < texts.length; done += count) {
    count = 2 ** Math.floor(Math.log2(texts.length - done));
    const bodies: SqlValue[] = [];
    const folded: SqlValue[] = [];
    for (const { seq, body } of texts.slice(done, done + count)) {
      bodies.push(seq, body);
      folded.push(seq, storedFold(body));
    }
    const rows = `VALUES (?, ?)${", (?, ?)".repeat(count - 1)}`;
    await sql.run(`INSERT OR REPLACE INTO note_texts ${rows}`, bodies);
    await sql.run(`INSERT OR REPLACE INTO note_search ${rows}`, folded);
  }
}

/** The one way that a text, and all that is derived from it, leaves the database. */
export async function eraseTexts(sql: SqlDriver, seqs: readonly number[]): Promise<void> {
  if (seqs.length === 0) return;
  for (const table of ["note_texts", "note_search"]) {
    await sql.run(`DELETE FROM ${table} WHERE seq IN (SELECT value FROM json_each(?))`, [
      JSON.stringify(seqs),
    ]);
  }
}

export interface NoteWrite {
  note: Note;
  /** What it replaces. */
  stored: StoredNote | undefined;
  /** The peer that has this very version. */
  origin: string | null;
}

const LOCAL_COLUMNS = ["seq", "changed_at", "deleted_at", "origin"];
const insertNotes = rowInserter("notes", [...WRITTEN_COLUMNS, ...LOCAL_COLUMNS]);

function labelsOf(note: Note): LabelPair {
  return { source: note.source, type_id: note.typeId ?? NO_TYPE };
}

/** Stores one batch of whole notes, each at most once. The caller stores `tally` afterwards. */
export async function storeNotes(
  tx: Transaction,
  writes: readonly NoteWrite[],
  tally: TallyChanges,
): Promise<void> {
  if (writes.length === 0) return;
  let newSeq = await lastSeq(tx.sql);
  const rows: SqlValue[][] = [];
  const texts: NoteText[] = [];
  const erased: number[] = [];
  for (const { note, stored, origin } of writes) {
    const seq = stored?.seq ?? ++newSeq;
    const deletedAt = note.deleted && !isErased(note) ? (stored?.deletedAt ?? tx.now) : null;
    const row = toValues(note);
    row.push(seq, tx.changedAt, deletedAt, origin);
    rows.push(row);
    if (note.body !== (stored?.note.body ?? "")) {
      if (isErased(note)) erased.push(seq);
      else texts.push({ seq, body: note.body });
    }
    if (stored && !stored.note.deleted) tally.add(labelsOf(stored.note), -1);
    if (!note.deleted) tally.add(labelsOf(note), 1, Date.parse(note.updatedAt));
  }
  tx.change.notes += writes.length;
  await insertNotes(tx.sql, rows);
  await writeTexts(tx.sql, texts);
  await eraseTexts(tx.sql, erased);
}

/** Stores a note that the library is known not to have, as this device's own. */
export async function addNote(tx: Transaction, note: Note): Promise<void> {
  const tally = new TallyChanges();
  await storeNotes(tx, [{ note, stored: undefined, origin: null }], tally);
  await tally.store(tx.sql);
}

/** Stores whole notes as this device's own, with the stamps that they carry. */
export async function writeNotes(tx: Transaction, notes: readonly Note[]): Promise<void> {
  const tally = new TallyChanges();
  for (const batch of inBatches(notes)) {
    const stored = await readStored(
      tx.sql,
      batch.map((note) => note.id),
    );
    const writes = batch.map((note) => ({ note, stored: stored.get(note.id), origin: null }));
    await storeNotes(tx, writes, tally);
  }
  await tally.store(tx.sql);
}

/** Takes notes away and leaves no tombstone. It is only for notes that no sync has passed on. */
export async function removeNotes(tx: Transaction, ids: readonly string[]): Promise<void> {
  const tally = new TallyChanges();
  for (const batch of inBatches(ids)) {
    const list = [JSON.stringify(batch)];
    await tx.sql.run(
      "DELETE FROM earlier_versions WHERE note_id IN (SELECT value FROM json_each(?))",
      list,
    );
    await tx.sql.run(
      `DELETE FROM note_hashes WHERE seq IN (SELECT seq FROM notes WHERE ${WITH_IDS})`,
      list,
    );
    const rows = await tx.sql.all<LabelPair & { seq: number; deleted: number }>(
      `SELECT seq, source, type_id, deleted FROM notes WHERE ${WITH_IDS}`,
      list,
    );
    await tx.sql.run(`DELETE FROM notes WHERE ${WITH_IDS}`, list);
    await eraseTexts(
      tx.sql,
      rows.map((row) => row.seq),
    );
    for (const row of rows) if (!row.deleted) tally.add(row, -1);
    tx.change.notes += rows.length;
    tx.change.erasedText = true;
  }
  await tally.store(tx.sql);
}
