import { toInstant } from "../library/records";
import { type SqlReader, selectList } from "../storage/sql";
import type { Filters, SortOrder } from "./filters";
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

/** The months that have notes which pass, in the list's order. */
export async function selectMonths(
  sql: SqlReader,
  filters: Filters,
  sort: SortOrder,
): Promise<Month[]> {
  const { text, params } = await matching(sql, filters);
  // SQLite does not know the device's time zone everywhere, so the times are grouped here.
  const times = await selectList<number>(sql, "created_at", text, params);
  const months: Month[] = [];
  let month: Month | undefined;
  for (const time of new Float64Array(times).sort()) {
    if (!month || time >= month.end) {
      const year = new Date(time).getFullYear();
      month = { year, start: firstOfMonth(time, 0), end: firstOfMonth(time, 1), notes: 0 };
      months.push(month);
    }
    month.notes++;
  }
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
