import type { Library } from "../library/library";
import { countIn, IN_TRASH, type NoteGroup, selectGroups } from "../library/note-parts";
import type { OnProgress } from "../library/progress";
import { sourceSchema } from "../library/records";
import type { Transaction } from "../library/transaction";
import { type Undoable, writeUndoable } from "../library/undo";
import type { SqlReader } from "../storage/sql";
import { fold, holdsAll, labelKey, searchTerms } from "../text/fold";
import { makeMoves, planMoves, undoMoves } from "./moves";
import { repairLabels } from "./repair";
import { selectLiveWithSources } from "./spellings";

export interface Source {
  name: string;
  folded: string;
  notes: number;
}

/** Every source of a live note, the most recently used first. */
export async function selectSources(sql: SqlReader): Promise<Source[]> {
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

async function isInUse(sql: SqlReader, source: string): Promise<boolean> {
  return (await sql.all("SELECT 1 FROM tally WHERE source = ? LIMIT 1", [source])).length > 0;
}

/**
 * How the library already spells `source`, so that "book" and "Book" stay one source.
 * `leaving` is a spelling that the caller is giving up, with how many of its notes go.
 */
export async function spellingInUse(
  sql: SqlReader,
  source: string,
  leaving: { source: string; notes: number } = { source: "", notes: 0 },
): Promise<string> {
  if (source === "" || (source !== leaving.source && (await isInUse(sql, source)))) return source;
  const [row] = await sql.all<{ source: string }>(
    `SELECT source FROM tally WHERE source_key = ? GROUP BY source
     HAVING source <> ? OR sum(notes) > ? ORDER BY source = ? DESC, sum(notes) DESC LIMIT 1`,
    [labelKey(source), leaving.source, leaving.notes, source],
  );
  return row?.source ?? source;
}

function selectInTrash(sql: SqlReader): Promise<NoteGroup[]> {
  return selectGroups(sql, { text: `INDEXED BY notes_in_trash WHERE ${IN_TRASH}`, params: [] });
}

/**
 * Renames one or many sources, merges them into another (the same thing), or removes them when `name`
 * is "". Notes in Recently deleted follow, even if they spell the source in a way of their own.
 */
export function moveSource(
  store: Library,
  sources: string | readonly string[],
  name: string,
  onProgress?: OnProgress,
): Promise<Undoable> {
  return writeUndoable(store, async (tx) => {
    const from = [sources].flat();
    const keys = new Set(from.map(labelKey));
    const live = await selectLiveWithSources(tx.sql, from);
    const deleted = (await selectInTrash(tx.sql)).filter(({ source }) =>
      keys.has(labelKey(source)),
    );
    const typed = sourceSchema.parse(name);
    // A change of case or spacing is meant, when it is that source itself which is renamed.
    const to = keys.has(labelKey(typed)) ? typed : await spellingInUse(tx.sql, typed);
    const moves = planMoves([...live, ...deleted], () => ({ source: to }));
    await makeMoves(tx, moves, "carry", onProgress);
    if (moves.length > 0) tx.change.movedSources = { from, to };

    async function undo(later: Transaction, onUndoProgress?: OnProgress): Promise<void> {
      await undoMoves(later, moves, "carry", onUndoProgress);
      await repairLabels(later, { spellings: new Set(from) });
    }
    return { count: countIn(live), undo };
  });
}
