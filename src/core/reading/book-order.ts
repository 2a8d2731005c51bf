import type { Filters } from "../query/filters";
import { matching } from "../query/rule";
import { inBatches, type SqlReader, selectList } from "../storage/sql";
import type { Place } from "../text/places";
import { readPlace } from "../text/sections";

/** Past any page or location. Infinity would not subtract. */
const NOWHERE = Number.MAX_SAFE_INTEGER;

const ROMAN_NUMBER = /(?<![a-z\u00c0-\u024f])[ivxlc]+\b/i;
const ROMAN_DIGITS: Record<string, number> = { i: 1, v: 5, x: 10, l: 50, c: 100 };

/** A preface's Roman pages come before page 1, so they count up from far below zero. */
function pageOf(place: Place | undefined): number {
  if (!place?.page) return NOWHERE;
  if (place.page.start > 0) return place.page.start;
  const numeral = ROMAN_NUMBER.exec(place.words)?.[0].toLowerCase() ?? "";
  const digits = Array.from(numeral, (digit) => ROMAN_DIGITS[digit] ?? 0);
  return digits.reduce((sum, n, at) => sum + (n < (digits[at + 1] ?? 0) ? -n : n), -10_000);
}

/** The last few words show the place of nearly every note that has one. Only the rest are read whole. */
const ENDS_THEN_WHOLE = ["substr(body, -48)", "body"];

async function selectPlaces(
  sql: SqlReader,
  seqs: number[],
  source: string,
): Promise<Map<number, Place>> {
  const places = new Map<number, Place>();
  let unplaced = seqs;
  for (const part of ENDS_THEN_WHOLE) {
    const batches = inBatches(unplaced);
    unplaced = [];
    for (const batch of batches) {
      // A place is below a blank line, so a text with fewer than two line breaks has none.
      const rows = await selectList<[number, string]>(
        sql,
        `json_array(seq, ${part})`,
        "json_each(?) CROSS JOIN note_texts ON seq = value WHERE body GLOB ?",
        [JSON.stringify(batch), "*\n*\n*"],
      );
      for (const [seq, text] of rows) {
        const place = readPlace(text, source);
        if (place) places.set(seq, place);
        else unplaced.push(seq);
      }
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
  const oldestFirst = `(SELECT seq, id FROM ${text} ORDER BY created_at, id)`;
  const notes = await selectList<[number, string]>(sql, "json_array(seq, id)", oldestFirst, params);
  const seqs = notes.map(([seq]) => seq);
  const places = await selectPlaces(sql, seqs, source);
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
