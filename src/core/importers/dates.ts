import { DAY } from "../library/records";

/** A date as a file wrote it, which is the same on every device. */
export interface WrittenDate {
  /** What the calendar and the clock showed, as milliseconds in UTC. */
  clock: number;
  /** Minutes ahead of UTC, or null if the file names no zone. */
  offset: number | null;
}

export type DateOrder = "day-first" | "month-first";

const MINUTE = 60_000;

/** How each month starts in English, German, French, Spanish, Italian, Portuguese, Dutch, Russian. */
const MONTHS = [
  /^(?:jan|jän|ene|gen|янв)/i,
  /^(?:f[eé][bv]|фев)/i,
  /^(?:m[aä]a?r|mrt|mrz|мар)/i,
  /^(?:a[pvb]r|апр)/i,
  /^(?:ma[yig]|mei|ма[йя])/i,
  /^(?:jun|juin|giu|июн)/i,
  /^(?:jul|juil|lug|июл)/i,
  /^(?:aug|ao[uû]|ago|авг)/i,
  /^(?:se[pt]|сен)/i,
  /^(?:o[cktu]t|окт)/i,
  /^(?:nov|ноя)/i,
  /^(?:d[eéi][cz]|дек)/i,
];

const YEAR_FIRST = /\b(\d{4}) ?[-/.年] ?(\d\d?) ?[-/.月] ?(\d\d?)(?!\d)|^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /\b(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)\b/;
const DAY_THEN_NAME =
  /\b(\d\d?)(?:\.|º|er|st|nd|rd|th)?[ -](?:de )?(\p{L}{3,12})\.?,?[ -](?:de )?(\d{4}|\d\d)\b/u;
const NAME_THEN_DAY =
  /\b([a-z]{3,9})\.?[ -](\d\d?)(?:st|nd|rd|th)?(?:(?:, ?|[ -])(\d{4})|, '?(\d\d))\b/i;
/** "March 2024", "3/2024", "2024-03" or "2024年3月", with nothing else. */
const MONTH_ALONE =
  /^(?:(\p{L}{3,12})\.?,?(?: de)?|(\d\d?))[ /.-](\d{4})$|^(\d{4}) ?[-/.年] ?(\d\d?)月?$/u;
/** A time with its zone, whose digits must not be taken for a day or a year. */
const CLOCK = /\d\d?:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[+-]\d{4}\b(?![-/.]))?/;
const TIME = /(\d\d?)(?:[:.h点时時]|시 )(\d\d)(?:(?:[:.分]|min)(\d\d)(\.\d+)?)?/;
const HOUR_ALONE = /\b(\d\d?)(?= ?[ap]\.? ?m\b|[点時时시])/i;
const MORNING = /\d ?a\.? ?m\b|上午|凌晨|午前|오전/i;
const AFTERNOON = /\d ?p\.? ?m\b|下午|中午|晚上|午後|오후/i;
const OFFSET = /([+-])(\d\d?)(?::?(\d\d))?(?!\d)/;
const UTC = /^Z|GMT|UTC|Greenwich/;

/** Spreadsheets count days from here. */
const SERIAL_START = Date.UTC(1899, 11, 30);
const LONGEST_DATE = 120;

type Day = [year: number, month: number, day: number];

function monthNamed(name = ""): number {
  return MONTHS.findIndex((start) => start.test(name)) + 1;
}

/** A year of two digits is in the past, or next year for a clock that is ahead. */
function fullYear(digits = ""): number {
  const year = Number(digits);
  if (digits.length > 2) return year;
  return year + (2000 + year <= new Date().getFullYear() + 1 ? 2000 : 1900);
}

/** The one order that a date such as 25/03/2024 can have, or "either" for 04/03/2024. */
export function orderShownBy(text: string): DateOrder | "either" | null {
  const [, first, second] = (YEAR_FIRST.test(text) ? null : YEAR_LAST.exec(text)) ?? [];
  if (Number(first) > 12) return "day-first";
  if (Number(second) > 12) return "month-first";
  return first === undefined || Number(first) === Number(second) ? null : "either";
}

function findDay(text: string, order: DateOrder): [Day, RegExpExecArray] | null {
  let found = YEAR_FIRST.exec(text);
  if (found) return [found.slice(1).filter(Boolean).map(Number) as Day, found];
  const dayFirst = DAY_THEN_NAME.exec(text);
  // In "10.30 Mar 05, 2024", what looks like a short year is the day.
  found = dayFirst?.[3]?.length === 4 ? null : NAME_THEN_DAY.exec(text);
  if (found && monthNamed(found[1]) && (found[3] || !dayFirst)) {
    return [[fullYear(found[3] ?? found[4]), monthNamed(found[1]), Number(found[2])], found];
  }
  found = dayFirst;
  if (found) return [[fullYear(found[3]), monthNamed(found[2]), Number(found[1])], found];
  found = MONTH_ALONE.exec(text);
  if (found) {
    const month = monthNamed(found[1]) || Number(found[2] ?? found[5]);
    return [[Number(found[3] ?? found[4]), month, 1], found];
  }
  found = YEAR_LAST.exec(text);
  if (!found) return null;
  const [year, first, second] = [fullYear(found[3]), Number(found[1]), Number(found[2])];
  const isDayFirst = first > 12 || (second <= 12 && order === "day-first");
  return [isDayFirst ? [year, second, first] : [year, first, second], found];
}

function readOffset(afterTime: string): number | null {
  const [, sign, hours, minutes = 0] = OFFSET.exec(afterTime) ?? [];
  if (sign) return Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes));
  return UTC.test(afterTime) ? 0 : null;
}

/** The time since midnight, which is none if the text has no time. */
function readTime(text: string): WrittenDate | null {
  const found = TIME.exec(text) ?? HOUR_ALONE.exec(text);
  if (!found) return { clock: 0, offset: null };
  const [written, hours, minutes = 0, seconds = 0, fraction = 0] = found;
  let hour = Number(hours);
  if (hour > 23 || Number(minutes) > 59 || Number(seconds) > 60) return null;
  if (AFTERNOON.test(text) && hour < 12) hour += 12;
  else if (MORNING.test(text) && hour === 12) hour = 0;
  const milliseconds = Number(seconds) * 1000 + Math.floor(Number(fraction) * 1000);
  return {
    clock: (hour * 60 + Number(minutes)) * MINUTE + milliseconds,
    offset: readOffset(text.slice(found.index + written.length)),
  };
}

/** A spreadsheet's count of days, or Unix time in seconds, milliseconds or microseconds. */
export function readNumberAsDate(text: string): WrittenDate | null {
  if (/^\d{5}(?:[.,]\d+)?$/.test(text)) {
    const seconds = Math.round((Number(text.replace(",", ".")) * DAY) / 1000);
    return { clock: SERIAL_START + seconds * 1000, offset: null };
  }
  if (!/^\d{10}(?:\d{3}){0,2}$/.test(text)) return null;
  return { clock: Number(text.padEnd(13, "0").slice(0, 13)), offset: 0 };
}

/** Finds the date among other words. `order` settles only dates that could have either. */
export function readDate(written: string, order: DateOrder = "day-first"): WrittenDate | null {
  if (written === "" || written.length > LONGEST_DATE) return null;
  const text = written.replace(/\s+/g, " ").trim();
  const found = findDay(text.replace(CLOCK, "").replace("  ", " "), order);
  if (!found) return readNumberAsDate(text);
  const [[year, month, day], match] = found;
  const midnight = new Date(Date.UTC(year, month - 1, day));
  const exists = year >= 1000 && year < 9000 && midnight.getUTCMonth() === month - 1;
  const time = readTime(text.replace(match[0], " "));
  return exists && time ? { clock: midnight.getTime() + time.clock, offset: time.offset } : null;
}

/** The moment that a date stands for. One with no zone is in this device's. */
export function momentOf({ clock, offset }: WrittenDate): number {
  if (offset !== null) return clock - offset * MINUTE;
  const shown = new Date(clock);
  const local = new Date(shown.getUTCFullYear(), shown.getUTCMonth(), shown.getUTCDate());
  const [minutes, seconds] = [shown.getUTCMinutes(), shown.getUTCSeconds()];
  return local.setHours(shown.getUTCHours(), minutes, seconds, shown.getUTCMilliseconds());
}

/**
 * The earliest moment that a date can stand for. It is the same in every zone, so devices agree on
 * it, and it lies before any deletion of the note.
 */
export function earliestMomentOf({ clock, offset }: WrittenDate): number {
  return clock - (offset ?? 14 * 60) * MINUTE;
}
