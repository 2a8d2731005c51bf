import { keepEarlierVersions, type ReplacedVersion } from "../library/earlier-version-rows";
import { type NoteWrite, readStored, type StoredNote, storeNotes } from "../library/note-rows";
import type { Note } from "../library/records";
import { isErased, lastTimeOf, stampOf, withStamps } from "../library/stamps";
import type { TallyChanges } from "../library/tally";
import type { Transaction } from "../library/transaction";
import { UNSEEN_CONDITION, type Unseen, unseenParams, withoutDeletedText } from "./changes";
import { combine } from "./combine";
import { inConflict } from "./conflicts";
import type { MergeCounter, TypeNames } from "./merge-counts";

/** The origin of a version that came by import. No device has this id. */
export const FROM_FILE = "";

/** A live note that arrived, and what this device keeps in its place. */
export interface PassedOver {
  arrived: Note;
  kept: Note;
}

/** What lasts from one batch of a merge to the next. */
export interface Merge {
  tx: Transaction;
  from: Unseen | undefined;
  nameOf: TypeNames;
  counter: MergeCounter;
  tally: TallyChanges;
  /** Rows past this one were added by this merge. */
  lastSeqBefore: number;
  conflicts: number;
  lostHere: string[];
}

interface Batch {
  writes: NoteWrite[];
  replaced: ReplacedVersion[];
}

/** A script that edits a record moves `updatedAt` and leaves the stamps, which then no longer hold. */
function withTrueStamps(note: Note): Note {
  if (!note.stamps) return note;
  const { stamps, ...plain } = note;
  const newest = Math.max(...Object.values(stamps).map(lastTimeOf));
  if (newest !== Date.parse(note.updatedAt)) return plain;
  // An export from before a field existed has no stamp for it, and must not replace its value here.
  const atCreation = { at: Math.min(Date.parse(note.createdAt), newest), by: note.deviceId };
  return withStamps(note, (part) =>
    part === "deleted" ? stampOf(note, part) : (stamps[part] ?? atCreation),
  );
}

function onePerId(notes: readonly Note[]): Map<string, Note> {
  const byId = new Map<string, Note>();
  for (const note of notes) {
    const arrival = withoutDeletedText(withTrueStamps(note));
    const earlier = byId.get(note.id);
    byId.set(note.id, earlier ? withoutDeletedText(combine(earlier, arrival).note) : arrival);
  }
  return byId;
}

/**
 * Those of `ids` that changed here since this device last met the sender. A note that came by Import
 * does not count, since the file may have been the sender's own export.
 */
async function unsentAmong({ tx, from }: Merge, ids: string[]): Promise<Set<string>> {
  if (!from || ids.length === 0) return new Set();
  const rows = await tx.sql.all<{ id: string }>(
    `SELECT notes.id FROM json_each(?) CROSS JOIN notes ON notes.id = value
     WHERE origin IS NOT '${FROM_FILE}' AND ${UNSEEN_CONDITION}`,
    [JSON.stringify(ids), ...unseenParams(from)],
  );
  return new Set(rows.map((row) => row.id));
}

function originOf({ from }: Merge): string {
  return from?.peerId ?? FROM_FILE;
}

/** Settles a note that both sides have, and gives what it becomes. */
function settle(
  merge: Merge,
  batch: Batch,
  stored: StoredNote,
  theirs: Note,
  bothChanged: boolean,
): Note {
  const { note: mine, seq } = stored;
  const { note, fromMine, fromTheirs } = combine(mine, theirs);
  // A mix of both sides is this device's own change, so it goes back to the sender.
  const isTheirs = fromMine.length === 0 && (note.deleted || note.createdAt === theirs.createdAt);
  if (note !== mine) batch.writes.push({ note, stored, origin: isTheirs ? originOf(merge) : null });
  // The same id in an earlier batch added the note, so there is no work of this device's to lose.
  if (seq > merge.lastSeqBefore) {
    merge.counter.added += Number(mine.deleted) - Number(note.deleted);
    return note;
  }
  if (stored.changedAt < merge.tx.changedAt) merge.counter.count(mine, note);

  const { nameOf } = merge;
  const lost = inConflict({ winner: theirs, loser: mine, nameOf, bothChanged }, fromTheirs);
  const won = inConflict({ winner: mine, loser: theirs, nameOf, bothChanged }, fromMine);
  if (lost.length + won.length > 0) merge.conflicts++;
  if (isErased(mine)) return note;
  // A deletion that lost leaves nothing to keep.
  const parts = lost.filter((part) => part !== "deleted" || !mine.deleted);
  if (parts.length > 0) {
    merge.lostHere.push(mine.id);
    batch.replaced.push({ note: mine, parts, lostConflict: true });
  }
  if (note.body !== mine.body && !parts.includes("body")) {
    batch.replaced.push({ note: mine, parts: ["body"], lostConflict: false });
  }
  return note;
}

function add(merge: Merge, batch: Batch, note: Note): Note {
  batch.writes.push({ note, stored: undefined, origin: originOf(merge) });
  if (!note.deleted) merge.counter.added++;
  return note;
}

function isPassedOver({ nameOf }: Merge, arrived: Note, kept: Note): boolean {
  if (arrived.deleted) return false;
  const losesType = arrived.typeId !== null && nameOf(arrived.typeId) === undefined;
  return (
    kept.deleted || losesType || kept.typeId !== arrived.typeId || kept.source !== arrived.source
  );
}

/** Merges one batch of notes, and gives the live ones that stay deleted here, or get other labels. */
export async function mergeNotes(merge: Merge, notes: readonly Note[]): Promise<PassedOver[]> {
  const arrivals = onePerId(notes);
  const storedById = await readStored(merge.tx.sql, [...arrivals.keys()]);
  const unsent = await unsentAmong(merge, [...storedById.keys()]);
  const batch: Batch = { writes: [], replaced: [] };
  const passedOver: PassedOver[] = [];
  for (const arrived of arrivals.values()) {
    const stored = storedById.get(arrived.id);
    const kept = stored
      ? settle(merge, batch, stored, arrived, unsent.has(arrived.id))
      : add(merge, batch, arrived);
    if (isPassedOver(merge, arrived, kept)) passedOver.push({ arrived, kept });
  }
  await storeNotes(merge.tx, batch.writes, merge.tally);
  await keepEarlierVersions(merge.tx, batch.replaced);
  return passedOver;
}
