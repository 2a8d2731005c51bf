import { rewriteNotes } from "../library/note-rows";
import type { NoteStore } from "../library/note-store";
import { sourceSchema } from "../library/records";
import { housekeepingStamp } from "../library/transaction";
import { selectIds } from "../query/note-query";
import type { SqlDriver } from "../storage/sql";
import { fold, holdsAll, labelKey, searchTerms } from "../text/fold";

export interface Source {
  name: string;
  folded: string;
  notes: number;
}

/** Every source of a live note, the most recently used first. */
export async function selectSources(sql: SqlDriver): Promise<Source[]> {
  const rows = await sql.all<{ name: string; notes: number }>(
    `SELECT source AS name, sum(notes) AS notes FROM tally WHERE source <> ''
     GROUP BY source ORDER BY max(used_at) DESC, source`,
  );
  return rows.map(({ name, notes }) => ({ name, notes, folded: fold(name) }));
}

export function sourcesMatching(sources: readonly Source[], typed: string): Source[] {
  const terms = searchTerms(typed);
  return sources.filter((source) => holdsAll(source.folded, terms));
}

/**
 * How the library already spells `source`, so that "book" and "Book" stay one source.
 * `leaving` is a spelling that the caller is giving up, with how many of its notes go.
 */
export async function spellingInUse(
  sql: SqlDriver,
  source: string,
  leaving: { source: string; notes: number } = { source: "", notes: 0 },
): Promise<string> {
  if (source === "") return "";
  const [row] = await sql.all<{ source: string }>(
    `SELECT source FROM tally WHERE source_key = ? GROUP BY source
     HAVING source <> ? OR sum(notes) > ? ORDER BY source = ? DESC, sum(notes) DESC LIMIT 1`,
    [labelKey(source), leaving.source, leaving.notes, source],
  );
  return row?.source ?? source;
}

/** Renames a source, merges it into another (the same thing), or removes it when `name` is "". */
export function moveSource(store: NoteStore, from: string, name: string): Promise<void> {
  return store.write(async (tx) => {
    const ids = await selectIds(tx.sql, { typeIds: [], source: from });
    const leaving = { source: from, notes: ids.length };
    const to = await spellingInUse(tx.sql, sourceSchema.parse(name), leaving);
    if (to === from) return;
    await rewriteNotes(tx, ids, (note) => ({
      ...note,
      source: to,
      updatedAt: housekeepingStamp(note),
    }));
    tx.change.movedSource = { from, to };
  });
}
