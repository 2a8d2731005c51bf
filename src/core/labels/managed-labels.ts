import { IN_TRASH } from "../library/note-parts";
import { selectLiveTypes } from "../library/type-rows";
import type { SqlReader } from "../storage/sql";
import { fold, labelKey } from "../text/fold";
import { type Source, selectSources } from "./sources";

/** A type or a source, with all the notes that a change to it would reach. */
export interface ManagedLabel extends Source {
  /** A type's id, or a source's name. */
  id: string;
  color?: string;
  /** Its notes in Recently deleted, which `notes` leaves out. */
  deletedNotes: number;
}

/** Sums the `notes` of a statement's rows for each `label`. */
async function selectSums(
  sql: SqlReader,
  statement: string,
  keyOf = (label: string): string => label,
): Promise<(label: string) => number> {
  const sums = new Map<string, number>();
  const sumOf = (label: string): number => sums.get(keyOf(label)) ?? 0;
  for (const { label, notes } of await sql.all<{ label: string; notes: number }>(statement)) {
    sums.set(keyOf(label), sumOf(label) + notes);
  }
  return sumOf;
}

const deletedPer = (column: "type_id" | "source"): string =>
  `SELECT ${column} AS label, count(*) AS notes FROM notes INDEXED BY notes_in_trash
   WHERE ${IN_TRASH} GROUP BY ${column}`;

/** The most recently used first. */
export async function selectManagedSources(sql: SqlReader): Promise<ManagedLabel[]> {
  const deleted = await selectSums(sql, deletedPer("source"), labelKey);
  const sources = await selectSources(sql);
  return sources.map((source) => ({
    ...source,
    id: source.name,
    deletedNotes: deleted(source.name),
  }));
}

/** The one with the most notes first. */
export async function selectManagedTypes(sql: SqlReader): Promise<ManagedLabel[]> {
  const live = await selectSums(sql, "SELECT type_id AS label, notes FROM type_tally");
  const deleted = await selectSums(sql, deletedPer("type_id"));
  return (await selectLiveTypes(sql))
    .map(({ id, name, color }) => ({
      id,
      name,
      color,
      folded: fold(name),
      notes: live(id),
      deletedNotes: deleted(id),
    }))
    .sort((a, b) => b.notes - a.notes);
}
