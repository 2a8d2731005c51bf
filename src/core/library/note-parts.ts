import { dropNoteIndexes, isWorthRebuilding } from "../storage/bulk";
import type { Clause, SqlReader, SqlValue } from "../storage/sql";
import { nextStampSql, type Reason } from "./next-stamp";
import { lastSeq } from "./note-rows";
import type { OnProgress } from "./progress";
import { inSteps } from "./progress";
import { NO_TYPE, type Note, type Part, STAMP_COLUMNS } from "./records";
import { type LabelPair, TallyChanges } from "./tally";
import type { Transaction } from "./transaction";

export type Label = Pick<Note, "typeId"> | Pick<Note, "source">;

/** Notes that share their labels, and whether they are deleted. */
export interface NoteGroup extends LabelPair {
  deleted: number;
  /** When the labels were last used. */
  usedAt: number;
  seqs: number[];
}

/** The condition on `notes` for a deleted note that still has its text. */
export const IN_TRASH = "deleted_at IS NOT NULL";

/** Takes the seqs as a JSON array. */
export const WITH_SEQS = "seq IN (SELECT value FROM json_each(?))";

/** The condition that a note is one of `count` that were chosen. */
export interface Chosen extends Clause {
  count: number;
}

export function withSeqs(seqs: readonly number[]): Chosen {
  return { text: WITH_SEQS, params: [JSON.stringify(seqs)], count: seqs.length };
}

/** Finds the notes' seqs first, so that their rows are read in the table's own order. */
export function withIds(ids: readonly string[]): Chosen {
  return {
    text: "seq IN (SELECT seq FROM json_each(?) CROSS JOIN notes ON notes.id = value)",
    params: [JSON.stringify(ids)],
    count: ids.length,
  };
}

/** The notes that `which` chooses. It is what follows `FROM notes`. */
export async function selectGroups(sql: SqlReader, which: Clause): Promise<NoteGroup[]> {
  const rows = await sql.all<Omit<NoteGroup, "seqs"> & { seqs: string }>(
    `SELECT groups.*, coalesce(tally.used_at, 0) AS usedAt FROM (
       SELECT source, type_id, deleted, json_group_array(seq) AS seqs
       FROM notes ${which.text} GROUP BY source, type_id, deleted
     ) AS groups LEFT JOIN tally USING (source, type_id)`,
    which.params,
  );
  return rows.map((row) => ({ ...row, seqs: JSON.parse(row.seqs) }));
}

export function countIn(groups: readonly NoteGroup[]): number {
  return groups.reduce((sum, group) => sum + group.seqs.length, 0);
}

/** In the table's own order, in which rows are quickest to change. */
export function seqsIn(groups: readonly NoteGroup[]): number[] {
  return Array.from(Uint32Array.from(groups.flatMap((group) => group.seqs)).sort());
}

type PartValue = Label | Pick<Note, "deleted">;

function columnsFor(tx: Transaction, value: PartValue): [Part, Record<string, SqlValue>] {
  if ("typeId" in value) return ["typeId", { type_id: value.typeId ?? NO_TYPE }];
  if ("source" in value) return ["source", { source: value.source }];
  const deletedAt = value.deleted ? tx.now : null;
  return ["deleted", { deleted: Number(value.deleted), deleted_at: deletedAt, due_at: null }];
}

/**
 * Runs a job that sets `columns` of `count` notes. If they are many, the indexes on those columns
 * are dropped meanwhile, so the job must not look notes up by them.
 */
export async function changingColumns(
  tx: Transaction,
  columns: string[],
  count: number,
  job: () => Promise<void>,
): Promise<void> {
  if (!isWorthRebuilding(count, await lastSeq(tx.sql))) return job();
  const rebuild = await dropNoteIndexes(tx.sql, columns);
  await job();
  await rebuild();
}

/** `changingColumns`, for a job that calls `setPart` with values of the same part as `value`. */
export function inBulk(
  tx: Transaction,
  value: PartValue,
  count: number,
  job: () => Promise<void>,
): Promise<void> {
  const [, columns] = columnsFor(tx, value);
  return changingColumns(tx, [...Object.keys(columns), "changed_at"], count, job);
}

/** Sets one part of many notes, and reads none of their text. */
export async function setPart(
  tx: Transaction,
  groups: readonly NoteGroup[],
  value: PartValue,
  reason: Reason,
  onProgress?: OnProgress,
): Promise<void> {
  const [part, columns] = columnsFor(tx, value);
  const stamp = nextStampSql(part, reason, tx.now, tx.deviceId);
  const statement = `
    UPDATE notes SET ${Object.keys(columns).map((column) => `${column} = ?`)},
      ${STAMP_COLUMNS[part]} = ${stamp.text}, changed_at = ?, origin = NULL
    WHERE ${WITH_SEQS}`;
  const params = [...Object.values(columns), ...stamp.params, tx.changedAt];
  const seqs = seqsIn(groups);
  for await (const batch of inSteps(seqs, onProgress)) {
    await tx.sql.run(statement, [...params, JSON.stringify(batch)]);
  }

  const tally = new TallyChanges();
  for (const group of groups) {
    const after = { ...group, ...columns };
    if (!group.deleted) tally.add(group, -group.seqs.length);
    if (!after.deleted)
      tally.add(after, group.seqs.length, reason === "act" ? tx.now : group.usedAt);
  }
  await tally.store(tx.sql);
  tx.change.notes += seqs.length;
}
