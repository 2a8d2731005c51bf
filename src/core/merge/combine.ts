import { type Note, PARTS, type Part, type Stamp } from "../library/records";
import { ANY_DEVICE, compareStamps, isErased, stampOf, withStamps } from "../library/stamps";
import { compareText } from "../text/compare";

/** What breaks a tie of stamps. A live note beats a deleted one. */
function contentOf(note: Note, part: Part): string {
  return part === "deleted" ? String(Number(!note.deleted)) : (note[part] ?? "");
}

/** A total order on the versions of one part, so that every device picks the same winner. */
function comparePart(a: Note, b: Note, part: Part): number {
  const [ofA, ofB] = [stampOf(a, part), stampOf(b, part)];
  return (
    compareStamps(ofA, ofB) ||
    compareText(contentOf(a, part), contentOf(b, part)) ||
    compareText(JSON.stringify(ofA.seen ?? 0), JSON.stringify(ofB.seen ?? 0))
  );
}

/** Whether `plain` is `stamped`, or an older version of it, passed on by a client that drops stamps. */
function isEcho(plain: Note, stamped: Note): boolean {
  if (plain.stamps || !stamped.stamps) return false;
  const own = stampOf(plain, "body");
  return Object.values(stamped.stamps).some((stamp) => compareStamps(stamp, own) === 0);
}

export interface Combined {
  note: Note;
  /** The parts in which each side had the better version. */
  fromMine: readonly Part[];
  fromTheirs: readonly Part[];
}

function pickParts(mine: Note, theirs: Note): Omit<Combined, "note"> {
  if (isEcho(theirs, mine)) return { fromMine: [], fromTheirs: [] };
  const bothHaveText = !isErased(mine) && !isErased(theirs);
  if (bothHaveText && isEcho(mine, theirs)) return { fromMine: [], fromTheirs: PARTS };
  const fromMine: Part[] = [];
  const fromTheirs: Part[] = [];
  for (const part of bothHaveText ? PARTS : (["deleted"] as const)) {
    const order = comparePart(mine, theirs, part);
    if (order !== 0) (order > 0 ? fromMine : fromTheirs).push(part);
  }
  // An erased note takes text and labels only by coming back.
  const comesBack = isErased(mine) && !theirs.deleted && fromTheirs.length > 0;
  return { fromMine, fromTheirs: comesBack ? PARTS : fromTheirs };
}

/** Two versions of a note as one, part by part. The note is `mine` itself if nothing changes. */
export function combine(mine: Note, theirs: Note): Combined {
  const { fromMine, fromTheirs } = pickParts(mine, theirs);
  const isOlder = !theirs.deleted && Date.parse(theirs.createdAt) < Date.parse(mine.createdAt);
  const takesDate = isErased(mine) ? fromTheirs.length > 0 : isOlder && !isEcho(theirs, mine);
  if (fromTheirs.length === 0 && !takesDate) return { note: mine, fromMine, fromTheirs };
  const fields = Object.fromEntries(fromTheirs.map((part) => [part, theirs[part]]));
  const note = withStamps(
    { ...mine, ...fields, createdAt: (takesDate ? theirs : mine).createdAt },
    (part) => stampOf(fromTheirs.includes(part) ? theirs : mine, part),
  );
  return { note, fromMine, fromTheirs };
}

/** Whether `winner` was set by someone who had seen `loser`. Undefined if its history is unknown. */
export function hadSeen(winner: Stamp, loser: Stamp): boolean | undefined {
  const unknownBefore = winner.seen?.[ANY_DEVICE];
  if (unknownBefore === undefined) return undefined;
  if (loser.at === unknownBefore || loser.at <= (winner.seen?.[loser.by] ?? -Infinity)) return true;
  return loser.at > unknownBefore ? false : undefined;
}
