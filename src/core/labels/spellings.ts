import { type NoteGroup, selectGroups } from "../library/note-parts";
import type { SqlReader } from "../storage/sql";
import { selectList } from "../storage/sql";
import { labelKey } from "../text/fold";
import { type Move, planMoves } from "./moves";

/** Every source of a live note. */
export async function selectSpellings(sql: SqlReader): Promise<Set<string>> {
  return new Set(await selectList<string>(sql, "DISTINCT source", "tally"));
}

export function selectLiveWithSources(sql: SqlReader, sources: string[]): Promise<NoteGroup[]> {
  return selectGroups(sql, {
    text: `INDEXED BY notes_by_labels
           WHERE deleted = 0 AND source IN (SELECT value FROM json_each(?))`,
    params: [JSON.stringify(sources)],
  });
}

/**
 * The moves that make one source of those that differ only in case, width or spacing. A spelling
 * among `preferred` stays, and else the one with the most notes.
 */
export async function planOneSpelling(
  sql: SqlReader,
  preferred: ReadonlySet<string> = new Set(),
): Promise<Move[]> {
  const rows = await sql.all<{ source: string }>(
    `SELECT source FROM tally WHERE source_key IN (
       SELECT source_key FROM tally GROUP BY source_key HAVING min(source) <> max(source)
     ) GROUP BY source ORDER BY sum(notes) DESC, source`,
  );
  if (rows.length === 0) return [];
  const sources = rows.map((row) => row.source);
  const kept = new Map<string, string>();
  for (const source of [...sources.filter((each) => preferred.has(each)), ...sources]) {
    if (!kept.has(labelKey(source))) kept.set(labelKey(source), source);
  }
  const keptFor = (source: string): string => kept.get(labelKey(source)) ?? source;
  const leaving = sources.filter((source) => keptFor(source) !== source);
  const groups = await selectLiveWithSources(sql, leaving);
  return planMoves(groups, (group) => ({ source: keptFor(group.source) }));
}
