import { selectNotes } from "../library/note-rows";
import type { Note } from "../library/records";
import { countByType } from "../query/counts";
import type { Filters } from "../query/filters";
import { keepPassing } from "../query/note-query";
import { matching } from "../query/rule";
import type { SqlReader } from "../storage/sql";

/** How many of the notes last shown sit out, while there are more than that to pick from. */
export const NO_REPEAT_WINDOW = 10;

export interface Draw {
  /** Null when no note passes. */
  note: Note | null;
  /** How many notes pass. */
  total: number;
}

/**
 * One of the n notes that pass. `recentIds` are the distinct notes shown before, latest first:
 * the first min(10, n − 1) are left out, and the rest are equally likely.
 */
export async function pickNote(
  sql: SqlReader,
  filters: Filters,
  recentIds: string[],
  random: () => number = Math.random,
): Promise<Draw> {
  const { total } = await countByType(sql, filters);
  if (total === 0) return { note: null, total };
  const recent = await keepPassing(sql, recentIds, filters);
  const avoided = recent.slice(0, Math.min(NO_REPEAT_WINDOW, total - 1));
  const position = Math.floor(random() * (total - avoided.length));
  const { text, params } = await matching(sql, filters);
  // Any order is fair, so the offset steps through an index as it lies and reads no other note.
  const [note] = await selectNotes(
    sql,
    `WHERE seq = (
       SELECT seq FROM ${text}
       AND seq NOT IN (SELECT seq FROM notes WHERE id IN (SELECT value FROM json_each(?)))
       LIMIT 1 OFFSET ?
     )`,
    [...params, JSON.stringify(avoided), position],
  );
  return { note: note ?? null, total };
}
