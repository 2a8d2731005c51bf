import type { Filters } from "../query/filters";
import { matching } from "../query/rule";
import { inBatches, type SqlReader } from "../storage/sql";
import type { Place } from "../text/places";
import { readSections } from "../text/sections";

/** Past any page or location. Infinity would not subtract. */
const NOWHERE = Number.MAX_SAFE_INTEGER;

const ROMAN_NUMBER = /(?<![a-z\u00c0-\u024f])[ivxlcdm]+\b/i;
const ROMAN_DIGITS: Record<string, number> = { i: 1, v: 5, x: 10, l: 50, c: 100, d: 500, m: 1000 };

/** A preface's Roman pages come before page 1, so they count up from far below zero. */
function pageOf(place: Place | undefined): number {
  if (!place?.page) return NOWHERE;
  if (place.page.start > 0) return place.page.start;
  const numeral = ROMAN_NUMBER.exec(place.words)?.[0].toLowerCase() ?? "";
  const digits = Array.from(numeral, (digit) => ROMAN_DIGITS[digit] ?? 0);
  return digits.reduce((sum, n, at) => sum + (n < (digits[at + 1] ?? 0) ? -n : n), -10_000);
}

/** A place is below a blank line, so a text with fewer than two line breaks is not even fetched. */
async function selectPlaces(
  sql: SqlReader,
  seqs: number[],
  source: string,
): Promise<Map<number, Place>> {
  const places = new Map<number, Place>();
  for (const batch of inBatches(seqs)) {
    const [row] = await sql.all<{ texts: string }>(
      `SELECT json_group_array(json_array(seq, body)) AS texts
       FROM json_each(?) CROSS JOIN note_texts ON seq = value WHERE body GLOB ?`,
      [JSON.stringify(batch), "*\n*\n*"],
    );
    for (const [seq, body] of JSON.parse(row?.texts ?? "[]") as [number, string][]) {
      const { place } = readSections(body, source);
      if (place) places.set(seq, place);
    }
  }
  return places;
}

/**
 * The ids of the notes of `source` that pass `filters`, by location or page. Those with neither
 * follow, and they and any ties are oldest first.
 */
export async function selectBookOrder(
  sql: SqlReader,
  filters: Filters,
  source: string,
): Promise<string[]> {
  const { text, params } = await matching(sql, { ...filters, sources: [source] });
  const [row] = await sql.all<{ notes: string }>(
    `SELECT json_group_array(json_array(seq, id) ORDER BY created_at, id) AS notes ${text}`,
    params,
  );
  const notes: [seq: number, id: string][] = JSON.parse(row?.notes ?? "[]");
  const places = await selectPlaces(
    sql,
    notes.map(([seq]) => seq),
    source,
  );
  const entries = notes.map(([seq, id]) => {
    const place = places.get(seq);
    return { id, page: pageOf(place), location: place?.location?.start ?? NOWHERE };
  });
  // A page cannot be compared with a location, so pages lead only if every place has one.
  const allHavePages = [...places.values()].every((place) => place.page);
  const [first, second] = allHavePages
    ? (["page", "location"] as const)
    : (["location", "page"] as const);
  return entries.sort((a, b) => a[first] - b[first] || a[second] - b[second]).map(({ id }) => id);
}
