import type { Library } from "../library/library";
import { countIn, IN_TRASH, type NoteGroup, selectGroups } from "../library/note-parts";
import type { OnProgress } from "../library/progress";
import { sourceSchema } from "../library/records";
import type { Transaction } from "../library/transaction";
import type { Undoable } from "../library/undo";
import type { SqlReader } from "../storage/sql";
import { fold, holdsAll, labelKey, searchTerms } from "../text/fold";
import { makeMoves, planMoves, undoMoves } from "./moves";
import { repairLabels } from "./repair";
import { selectLiveWithSources, selectSpellings } from "./spellings";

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

/** Notes in Recently deleted may spell the source in a way that the live ones no longer do. */
async function selectNotesOf(sql: SqlReader, source: string): Promise<NoteGroup[]> {
  const deleted = await selectGroups(sql, {
    text: `INDEXED BY notes_in_trash WHERE ${IN_TRASH}`,
    params: [],
  });
  const key = labelKey(source);
  const live = await selectLiveWithSources(sql, [source]);
  return [...live, ...deleted.filter((group) => labelKey(group.source) === key)];
}

/**
 * Renames a source, merges it into another (the same thing), or removes it when `name` is "".
 * Notes in Recently deleted follow.
 */
export function moveSource(
  store: Library,
  from: string,
  name: string,
  onProgress?: OnProgress,
): Promise<Undoable> {
  return store.write(async (tx) => {
    const groups = await selectNotesOf(tx.sql, from);
    const count = countIn(groups.filter((group) => !group.deleted));
    const to = await spellingInUse(tx.sql, sourceSchema.parse(name), {
      source: from,
      notes: count,
    });
    const isRename = to !== "" && !(await selectSpellings(tx.sql)).has(to);
    const moves = planMoves(groups, () => ({ source: to }));
    await makeMoves(tx, moves, "housekeeping", onProgress);
    if (to !== from) tx.change.movedSource = { from, to };

    async function undo(later: Transaction, onUndoProgress?: OnProgress): Promise<void> {
      await undoMoves(later, moves, "housekeeping", onUndoProgress);
      await repairLabels(later, { spellings: new Set([from]) });
      if (isRename) later.change.movedSource = { from: to, to: from };
    }
    return { count, undo: (onUndoProgress) => store.write((later) => undo(later, onUndoProgress)) };
  });
}
