import { DAY, toInstant } from "../library/records";
import { type Clause, type SqlReader, selectList } from "../storage/sql";
import { type Filters, isFiltering, type SortOrder } from "./filters";
import type { Cursor } from "./note-query";
import { matching } from "./rule";

/** A calendar month in the device's time zone. */
export interface Month {
  year: number;
  /** Its first millisecond, and the first of the month after it. */
  start: number;
  end: number;
  notes: number;
}

function firstOfMonth(time: number, monthsLater: number): number {
  // Setters, because the Date constructor reads the years 0 to 99 as 1900 to 1999.
  const date = new Date(time);
  date.setMonth(date.getMonth() + monthsLater, 1);
  return date.setHours(0, 0, 0, 0);
}

function emptyMonthAt(time: number): Month {
  const year = new Date(time).getFullYear();
  return { year, start: firstOfMonth(time, 0), end: firstOfMonth(time, 1), notes: 0 };
}

/** SQLite does not know the device's time zone everywhere, so the times are grouped here. */
async function groupTimes(sql: SqlReader, { text, params }: Clause): Promise<Month[]> {
  const times = await selectList<number>(sql, "created_at", text, params);
  const months: Month[] = [];
  let month: Month | undefined;
  for (const time of new Float64Array(times).sort()) {
    if (!month || time >= month.end) {
      month = emptyMonthAt(time);
      months.push(month);
    }
    month.notes++;
  }
  return months;
}

const CENTURY = 36_525 * DAY;

/**
 * Counts each month's stretch of the index by date, which is five times as quick as reading every
 * time out. Null if there are too many months to ask for.
 */
async function countInIndex(sql: SqlReader, { text, params }: Clause): Promise<Month[] | null> {
  const [ends] = await sql.all<{ first: number | null; last: number }>(
    `SELECT (SELECT min(created_at) FROM ${text}) AS first, (SELECT max(created_at) FROM ${text}) AS last`,
    [...params, ...params],
  );
  if (!ends || ends.first === null) return [];
  if (ends.last - ends.first > CENTURY) return null;
  const months: Month[] = [];
  for (
    let month = emptyMonthAt(ends.first);
    month.start <= ends.last;
    month = emptyMonthAt(month.end)
  ) {
    months.push(month);
  }
  const counts = await selectList<number>(
    sql,
    `(SELECT count(*) FROM ${text} AND created_at >= month.value->>0 AND created_at < month.value->>1)`,
    "json_each(?) AS month",
    [...params, JSON.stringify(months.map(({ start, end }) => [start, end]))],
  );
  return months.flatMap((month, at) => (counts[at] ? { ...month, notes: counts[at] } : []));
}

/** The months that have notes which pass, in the list's order. */
export async function selectMonths(
  sql: SqlReader,
  filters: Filters,
  sort: SortOrder,
): Promise<Month[]> {
  const notes = await matching(sql, filters);
  const counted = isFiltering(filters) ? null : await countInIndex(sql, notes);
  const months = counted ?? (await groupTimes(sql, notes));
  return sort === "asc" ? months : months.reverse();
}

/** The place in the list just above a month's notes. No id comes before the empty one. */
export function cursorAbove({ start, end }: Month, sort: SortOrder): Cursor {
  return { createdAt: toInstant(sort === "asc" ? start : end), id: "" };
}

export interface Year {
  year: number;
  notes: number;
  months: Month[];
}

export function byYear(months: Month[]): Year[] {
  const years = new Map<number, Year>();
  for (const month of months) {
    const year = years.get(month.year) ?? { year: month.year, notes: 0, months: [] };
    year.notes += month.notes;
    year.months.push(month);
    years.set(month.year, year);
  }
  return [...years.values()];
}
