import { widthOf } from "../../text/width";
import type { Clipping } from "./kindle-entry";

/** So many Latin letters in common are no accident, and nor are half as many Chinese ones. */
const TELLING_LENGTH = 20;
/** Entries are filed on shelves, each for a few neighbouring locations of one book. */
const LOCATIONS_PER_SHELF = 16;
/** These two keep the work per entry bounded, even if a whole file is at one place. */
const MOST_SHELVES = 32;
const MOST_PER_SHELF = 32;

/** Whether `second` starts inside `first`, and they share half of the shorter one. */
function runsOn(first: string, second: string): boolean {
  const half = Math.ceil(Math.min(first.length, second.length) / 2);
  const shared = Math.max(half, TELLING_LENGTH);
  const at = second.length < shared ? -1 : first.lastIndexOf(second.slice(0, shared));
  return at >= 0 && second.startsWith(first.slice(at));
}

/**
 * Whether `later` is `earlier` with an end moved. The place alone does not tell, since one location
 * can hold two highlights, and neither does a short text, which a neighbour can hold by chance.
 */
export function isNewVersion(later: Clipping, earlier: Clipping): boolean {
  const [now, before] = [later.text, earlier.text];
  const sameStart = later.span.start === earlier.span.start;
  const sameEnd = later.span.end === earlier.span.end;
  const [shorter, longer] = now.length < before.length ? [now, before] : [before, now];
  if (sameStart && longer.startsWith(shorter)) return true;
  if (sameEnd && longer.endsWith(shorter)) return true;
  if (longer.includes(shorter)) {
    const isInside = later.span.start <= earlier.span.start && earlier.span.end <= later.span.end;
    const isTelling = widthOf(shorter.slice(0, TELLING_LENGTH * 2)) >= TELLING_LENGTH;
    return isTelling || (shorter === before && isInside);
  }
  return runsOn(before, now) || runsOn(now, before);
}

export function sharePlace({ book, span }: Clipping, other: Clipping): boolean {
  const { start, end, unit } = other.span;
  return book === other.book && span.unit === unit && span.start <= end && start <= span.end;
}

function shelvesOf({ book, span }: Clipping): string[] {
  const first = Math.floor(span.start / LOCATIONS_PER_SHELF);
  const last = Math.floor(span.end / LOCATIONS_PER_SHELF);
  const shelves = [last];
  for (let n = first; n < last && shelves.length < MOST_SHELVES; n++) shelves.push(n);
  return shelves.map((shelf) => `${shelf} ${span.unit} ${book}`);
}

/** Finds what lies at an entry's place in its book, without going through the whole book. */
export class Places<Item extends { latest: Clipping }> {
  private readonly shelves = new Map<string, Item[]>();

  add(item: Item): void {
    for (const key of shelvesOf(item.latest)) {
      const others = this.shelves.get(key)?.filter((other) => other !== item) ?? [];
      this.shelves.set(key, [item, ...others.slice(0, MOST_PER_SHELF)]);
    }
  }

  /** The last added first. */
  at(clipping: Clipping): Item[] {
    const near = new Set(shelvesOf(clipping).flatMap((key) => this.shelves.get(key) ?? []));
    return [...near].filter((item) => sharePlace(item.latest, clipping));
  }
}
