import type { Note, Part, Stamp } from "../library/records";
import { ANY_DEVICE, isDamaged, isGuess, stampOf } from "../library/stamps";
import { fold, labelKey } from "../text/fold";
import type { TypeNames } from "./merge-counts";

export interface Rivals {
  winner: Note;
  loser: Note;
  nameOf: TypeNames;
  /** In a sync: both devices changed the note since they last met. */
  bothChanged: boolean;
}

function differ({ winner, loser, nameOf }: Rivals, part: Part): boolean {
  if (winner[part] === loser[part]) return false;
  if (part === "typeId") return nameOf(winner.typeId) !== nameOf(loser.typeId);
  if (part === "source") return labelKey(winner.source) !== labelKey(loser.source);
  // A rescue may have found only the folded copy that search uses.
  return !(
    part === "body" &&
    isGuess(stampOf(loser, part)) &&
    loser.body === fold(winner.body).trim()
  );
}

/** Whether `won` was set by someone who had seen `lost`. Undefined if the stamps do not tell. */
function hadSeen(won: Stamp, lost: Stamp): boolean | undefined {
  if (lost.at <= (won.seen?.[lost.by] ?? -Infinity)) return true;
  // Both hold the same choice, and a rename has carried one of them further.
  if (won.carried !== undefined && won.at === lost.at && won.by === lost.by) return true;
  // A guess has lost the time of its value, which may be newer than all that the winner saw.
  if (isGuess(lost)) return false;
  const oldestKnown = won.seen?.[ANY_DEVICE];
  if (oldestKnown === undefined || lost.at < oldestKnown) return undefined;
  return lost.at === oldestKnown;
}

function lostUnseen({ winner, loser, bothChanged }: Rivals, part: Part): boolean {
  const [won, lost] = [stampOf(winner, part), stampOf(loser, part)];
  if (isDamaged(lost)) return false;
  const seen = hadSeen(won, lost);
  if (seen !== undefined) return !seen;
  // The winner has no history, as from a script, so it counts if both sides changed the note. But a
  // device has seen its own earlier work, and every device has seen the note as first written.
  const isOwnWork = lost.by === won.by && lost.at < won.at;
  return bothChanged && !isOwnWork && lost.at > Date.parse(loser.createdAt);
}

/**
 * Whether a deletion takes away an edit that the deleter never had. The edit stamped `deleted` too,
 * but a Restore on another device may have replaced that stamp since.
 */
function deletesUnseenEdit({ winner, loser }: Rivals): boolean {
  const text = stampOf(loser, "body");
  const isEdit = text.seen !== undefined && !isGuess(text);
  return winner.deleted && isEdit && hadSeen(stampOf(winner, "deleted"), text) === false;
}

/** Those of `parts` that both sides set, to different values, neither having seen the other's. */
export function inConflict(rivals: Rivals, parts: readonly Part[]): Part[] {
  return parts.filter(
    (part) =>
      differ(rivals, part) &&
      (lostUnseen(rivals, part) || (part === "deleted" && deletesUnseenEdit(rivals))),
  );
}
