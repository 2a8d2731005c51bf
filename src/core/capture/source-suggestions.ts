import { type Source, sourcesMatching } from "../labels/sources";
import { NO_TYPE } from "../library/records";
import type { SqlReader } from "../storage/sql";
import { labelKey } from "../text/fold";
import { asSource, parseShare, type SharedText, titleOf } from "./shared-text";

type Used = Pick<Source, "name" | "notes">;

const SHOWN = 8;
const QUICK = 3;
const SITE_NAME = /^[^\s/]+\.\p{Ll}{2,}$/u;
const WEB_ADDRESS = /^https?:\/\//i;

function distinct(names: string[]): string[] {
  const keys = names.map(labelKey);
  return names.filter((name, index) => name !== "" && keys.indexOf(labelKey(name)) === index);
}

/**
 * The sources that a note's link or share suggests. `ownNames` are what the person called its book
 * or its site before, and `credit` is the work that its last line may name.
 */
export function sourcesOfOrigin(
  ownNames: string[],
  site: string | null,
  shared?: SharedText,
  credit = "",
): string[] {
  const [read, title] = shared ? [parseShare(shared).source, titleOf(shared)] : ["", ""];
  const page = WEB_ADDRESS.test(title) ? "" : title;
  const names = [...ownNames, credit, read, site ?? "", page, shared?.sender ?? ""];
  return distinct(names.map(asSource));
}

/** A site that was shared once is unlikely to be typed next, however recent it is. */
function likeliestFirst(sources: readonly Used[]): string[] {
  const isOneOff = ({ name, notes }: Used): boolean => notes === 1 && SITE_NAME.test(name);
  return [...sources.filter((source) => !isOneOff(source)), ...sources.filter(isOneOff)]
    .slice(0, SHOWN)
    .map((source) => source.name);
}

/** `offered` and the recently used `sources`. Those that match lead while a name is being typed. */
export function suggestSources(
  sources: readonly Source[],
  typed: string,
  offered: string[],
): string[] {
  const value = typed.trim();
  const isOffered = value === "" || offered.includes(value);
  const known = likeliestFirst(isOffered ? sources : sourcesMatching(sources, value));
  const names = isOffered ? [...offered, ...known] : [...known, ...offered];
  return distinct(names.filter((name) => name !== value));
}

/** The few that are one tap away while the source is not being typed. */
export function quickSources(recent: readonly Used[], value: string, offered: string[]): string[] {
  const known = value === "" || offered.includes(value) ? likeliestFirst(recent) : [];
  return distinct([...offered, ...known.slice(0, QUICK)].filter((name) => name !== value));
}

/** Enough of the latest sources for `quickSources`, so that opening a form does not read them all. */
export function selectRecentSources(sql: SqlReader): Promise<Used[]> {
  return sql.all<Used>(
    `SELECT source AS name, sum(notes) AS notes FROM tally WHERE source <> ''
     GROUP BY source ORDER BY max(used_at) DESC, source LIMIT 20`,
  );
}

/** The type that most notes from these sources have, among those that have one. */
export async function selectUsualType(sql: SqlReader, sources: string[]): Promise<string | null> {
  if (sources.length === 0) return null;
  const [row] = await sql.all<{ type_id: string }>(
    `SELECT type_id FROM tally WHERE source_key IN (SELECT value FROM json_each(?)) AND type_id <> ?
     GROUP BY type_id ORDER BY sum(notes) DESC, max(used_at) DESC LIMIT 1`,
    [JSON.stringify(sources.map(labelKey)), NO_TYPE],
  );
  return row?.type_id ?? null;
}
