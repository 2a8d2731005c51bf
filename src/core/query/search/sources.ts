import type { SqlReader } from "../../storage/sql";
import { fold } from "../../text/fold";

/** Each source, and what it folds to. SQLite cannot fold, so sources are searched here. */
export type FoldedSources = Map<string, string>;

async function readSources(
  sql: SqlReader,
  from: string,
  known?: FoldedSources,
): Promise<FoldedSources> {
  const [row] = await sql.all<{ names: string }>(
    `SELECT json_group_array(DISTINCT source) AS names FROM ${from}`,
  );
  const names: string[] = JSON.parse(row?.names ?? "[]");
  return new Map(names.map((name) => [name, known?.get(name) ?? fold(name)]));
}

/** The sources of live notes. Those in `known` are not folded again. */
export function liveSources(sql: SqlReader, known?: FoldedSources): Promise<FoldedSources> {
  return readSources(sql, "tally", known);
}

export function deletedSources(sql: SqlReader): Promise<FoldedSources> {
  return readSources(sql, "notes INDEXED BY notes_in_trash WHERE deleted_at IS NOT NULL");
}

/** The sources that hold a term, each with the terms that it holds. */
export function sourcesHolding(sources: FoldedSources, terms: string[]): Map<string, string[]> {
  const holding = new Map<string, string[]>();
  for (const term of terms) {
    sources.forEach((folded, name) => {
      if (folded.includes(term)) holding.set(name, [...(holding.get(name) ?? []), term]);
    });
  }
  return holding;
}
