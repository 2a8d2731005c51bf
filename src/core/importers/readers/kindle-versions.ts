// A Kindle adds an entry when a highlight's end is moved, and does not say so. These rules tell
// such an entry from a second highlight. In doubt it is a second one, since a loss is never seen.
import { holdsWhole } from "../../text/characters";
import { widthOf } from "../../text/width";
import { readDate } from "../dates";
import type { Clipping, Excerpt } from "./kindle-entry";

/**
 * So many Latin letters in common are no accident, and nor are half as many Chinese ones. A page
 * has room for the same phrase twice, where a location is about two lines.
 */
const TELLING_WIDTH = { location: 20, page: 40 };
/** A slip of the finger is put right within this time. */
const CORRECTION_MS = 60_000;
/** `PlaceIndex` keeps one list for so many neighbouring locations of a book. */
const LOCATIONS_PER_LIST = 16;
/** These two keep the work per entry bounded, even if a whole file is at one place. */
const MOST_LISTS = 32;
const MOST_PER_LIST = 32;

export function sharePlace({ book, span }: Excerpt, other: Excerpt): boolean {
  const { start, end, unit } = other.span;
  return book === other.book && span.unit === unit && span.start <= end && start <= span.end;
}

/** Whether `part` is a stretch of `whole` in the book, and not the same words beside it. */
export function covers(whole: Excerpt, part: Excerpt): boolean {
  if (whole.text === part.text) return true;
  if (!whole.text.includes(part.text)) return false;
  const { start, end, unit } = part.span;
  if (widthOf(part.text.slice(0, TELLING_WIDTH[unit] * 2)) >= TELLING_WIDTH[unit]) return true;
  if (unit === "page" || !holdsWhole(whole.text, part.text)) return false;
  return (
    (whole.span.start < start && end < whole.span.end) ||
    (whole.span.start === start && whole.text.startsWith(part.text)) ||
    (whole.span.end === end && whole.text.endsWith(part.text))
  );
}

/** Whether `second` starts inside `first` and goes on like it, for at least `length` characters. */
function runsOn(first: string, second: string, length: number): boolean {
  const at = second.length < length ? -1 : first.lastIndexOf(second.slice(0, length));
  return at >= 0 && second.startsWith(first.slice(at, at + second.length));
}

/** Whether two texts have at least `length` characters of one stretch of the book in common. */
function overlap(a: string, b: string, length: number): boolean {
  return runsOn(a, b, length) || runsOn(b, a, length);
}

export function shareWords({ text: a }: Excerpt, { text: b }: Excerpt): boolean {
  return overlap(a, b, Math.min(a.length, b.length, TELLING_WIDTH.location));
}

/** Whether `next`, the very next entry, puts an end of `earlier` right. */
export function corrects(next: Clipping, earlier: Clipping): boolean {
  const [now, before] = [next.text, earlier.text];
  const isDrawnOut = (now.startsWith(before) || now.endsWith(before)) && holdsWhole(now, before);
  const keepsMost = overlap(now, before, Math.max(TELLING_WIDTH.location, before.length * 0.6));
  if (!isDrawnOut && !keepsMost) return false;
  const [from, to] = [readDate(earlier.dateText), readDate(next.dateText)];
  const pause = from && to ? to.clock - from.clock : 0;
  return pause > 0 && pause <= CORRECTION_MS;
}

function listKeysOf({ book, span }: Excerpt): string[] {
  const first = Math.floor(span.start / LOCATIONS_PER_LIST);
  const last = Math.floor(span.end / LOCATIONS_PER_LIST);
  const lists = [last];
  for (let n = first; n < last && lists.length < MOST_LISTS; n++) lists.push(n);
  return lists.map((list) => `${list} ${span.unit} ${book}`);
}

/** Finds what lies at a place in a book, without going through the whole book. */
export class PlaceIndex<Item> {
  private readonly lists = new Map<string, Item[]>();

  constructor(private readonly excerptOf: (item: Item) => Excerpt) {}

  add(item: Item): void {
    for (const key of listKeysOf(this.excerptOf(item))) {
      const others = this.lists.get(key)?.filter((other) => other !== item) ?? [];
      this.lists.set(key, [item].concat(others.slice(0, MOST_PER_LIST)));
    }
  }

  /** The last added first. */
  at(excerpt: Excerpt): Item[] {
    const near = new Set(listKeysOf(excerpt).flatMap((key) => this.lists.get(key) ?? []));
    return [...near].filter((item) => sharePlace(this.excerptOf(item), excerpt));
  }
}
