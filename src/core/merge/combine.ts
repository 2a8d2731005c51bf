import { type Note, PARTS, type Part } from "../library/records";
import {
  compareStamps,
  isErased,
  isGuess,
  lastTimeOf,
  stampOf,
  withStamps,
} from "../library/stamps";
import { compareText } from "../text/compare";

/** What decides between equal stamps. A live note beats a deleted one. */
function tieBreaker(note: Note, part: Part): string {
  return part === "deleted" ? String(Number(!note.deleted)) : (note[part] ?? "");
}

/** A total order on the versions of one part, so that every device picks the same winner. */
function comparePart(a: Note, b: Note, part: Part): number {
  const [ofA, ofB] = [stampOf(a, part), stampOf(b, part)];
  return (
    compareStamps(ofA, ofB, part) ||
    compareText(tieBreaker(a, part), tieBreaker(b, part)) ||
    compareText(JSON.stringify(ofA.seen ?? 0), JSON.stringify(ofB.seen ?? 0))
  );
}

/**
 * Whether `plain` is an echo: a version of `stamped` that came back from a client that drops stamps.
 * All of its parts then seem as new as the latest one was. A tombstone is never an echo.
 */
function isEcho(plain: Note, stamped: Note): boolean {
  if (plain.stamps || plain.deleted || !stamped.stamps) return false;
  const { at, by } = stampOf(plain, "body");
  return Object.values(stamped.stamps).some(
    (stamp) => stamp.by === by && (stamp.at === at || lastTimeOf(stamp) === at),
  );
}

/**
 * Whether a part stands against its note's echo whatever the times say. A guess does not, since the
 * echo may be the whole copy. Nor does a deletion: a tombstone travels without the stamps that show
 * an echo, so the other device would decide otherwise, and the two would never agree.
 */
function resistsEcho(note: Note, part: Part): boolean {
  return !isGuess(stampOf(note, part)) && !(part === "deleted" && note.deleted);
}

export interface Combined {
  note: Note;
  /** The parts in which each side had the better version. */
  fromMine: readonly Part[];
  fromTheirs: readonly Part[];
}

function pickParts(mine: Note, theirs: Note): Omit<Combined, "note"> {
  const [theirsEchoes, mineEchoes] = [isEcho(theirs, mine), isEcho(mine, theirs)];
  function orderOf(part: Part): number {
    if (theirsEchoes && resistsEcho(mine, part)) return 0;
    if (mineEchoes && resistsEcho(theirs, part)) return -1;
    return comparePart(mine, theirs, part);
  }
  const fromMine: Part[] = [];
  const fromTheirs: Part[] = [];
  for (const part of isErased(mine) || isErased(theirs) ? (["deleted"] as const) : PARTS) {
    const order = orderOf(part);
    if (order !== 0) (order > 0 ? fromMine : fromTheirs).push(part);
  }
  // An erased note takes text and labels only by coming back.
  const comesBack = isErased(mine) && !theirs.deleted && fromTheirs.length > 0;
  return { fromMine, fromTheirs: comesBack ? PARTS : fromTheirs };
}

const hasGuess = (note: Note): boolean => PARTS.some((part) => isGuess(stampOf(note, part)));

/** The earlier `createdAt` stands, unless only that one was read from a damaged note. */
function hasBetterDate(theirs: Note, mine: Note): boolean {
  if (theirs.deleted || theirs.createdAt === mine.createdAt) return false;
  const trust = Number(hasGuess(mine)) - Number(hasGuess(theirs));
  return (trust || Date.parse(mine.createdAt) - Date.parse(theirs.createdAt)) > 0;
}

/** Two versions of a note as one, part by part. The note is `mine` itself if nothing changes. */
export function combine(mine: Note, theirs: Note): Combined {
  const { fromMine, fromTheirs } = pickParts(mine, theirs);
  const takesDate = isErased(mine) ? fromTheirs.length > 0 : hasBetterDate(theirs, mine);
  if (fromTheirs.length === 0 && !takesDate) return { note: mine, fromMine, fromTheirs };
  const fields = Object.fromEntries(fromTheirs.map((part) => [part, theirs[part]]));
  const note = withStamps(
    { ...mine, ...fields, createdAt: (takesDate ? theirs : mine).createdAt },
    (part) => stampOf(fromTheirs.includes(part) ? theirs : mine, part),
  );
  return { note, fromMine, fromTheirs };
}
