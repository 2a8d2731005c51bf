import { i18n } from "@lingui/core";
import { t } from "@lingui/core/macro";

const MINUTE = 60_000;

export function relativeTime(instant: string, now: number): string {
  const minutes = Math.floor((now - Date.parse(instant)) / MINUTE);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  const months = Math.floor(days / 30.4);
  const years = Math.floor(days / 365);
  // Another device's clock can put a note in the future.
  if (hours < -1) return fullTime(instant);
  if (minutes < 1) return t`just now`;
  if (hours < 1) return t`${minutes} min ago`;
  if (days < 1) return t`${hours} h ago`;
  if (months < 1) return t`${days} d ago`;
  return years < 1 ? t`${months} mo ago` : t`${years} y ago`;
}

export function fullTime(instant: string): string {
  return new Date(instant).toLocaleString(i18n.locale, {
    year: "numeric",
    month: "short",
    day: "numeric",
    hour: "numeric",
    minute: "2-digit",
  });
}

export function fullDate(instant: string): string {
  return new Date(instant).toLocaleDateString(i18n.locale, {
    year: "numeric",
    month: "short",
    day: "numeric",
  });
}

/** Today, Yesterday or the month, in the time zone that the device is in now. */
export function dateHeading(instant: string, now: number): string {
  const date = new Date(instant);
  const day = new Date(now);
  if (date.toDateString() === day.toDateString()) return t`Today`;
  day.setDate(day.getDate() - 1);
  if (date.toDateString() === day.toDateString()) return t`Yesterday`;
  return monthName(date.getTime());
}

/** The month and year of a time, in the time zone that the device is in now. */
export function monthName(time: number): string {
  const date = new Date(time);
  // Formatters are cached with the zone that they were made in, so this one is given none.
  const month = new Date(0);
  month.setUTCFullYear(date.getFullYear(), date.getMonth());
  return i18n.date(month, { year: "numeric", month: "long", timeZone: "UTC" });
}
