import type { Note, Part } from "../library/records";
import { stampOf } from "../library/stamps";
import { labelKey } from "../text/fold";
import { hadSeen } from "./combine";
import type { TypeNames } from "./merge-counts";

export interface Rivals {
  winner: Note;
  loser: Note;
  nameOf: TypeNames;
  /** By the marks of a sync: each side has a version that the other was never sent. */
  bothChanged: boolean;
}

function differ({ winner, loser, nameOf }: Rivals, part: Part): boolean {
  if (winner[part] === loser[part]) return false;
  if (part === "typeId") return nameOf(winner.typeId) !== nameOf(loser.typeId);
  return part !== "source" || labelKey(winner.source) !== labelKey(loser.source);
}

function setApart({ winner, loser, bothChanged }: Rivals, part: Part): boolean {
  const [won, lost] = [stampOf(winner, part), stampOf(loser, part)];
  const seen = hadSeen(won, lost);
  if (seen !== undefined) return !seen;
  // Only the marks are left to tell. Any device has seen its own work, and the note as first written.
  const isOwnWork = lost.by === won.by && lost.at < won.at;
  return bothChanged && !isOwnWork && lost.at > Date.parse(loser.createdAt);
}

/** Those of `parts` that both sides set, to different values, neither having seen the other's. */
export function inConflict(rivals: Rivals, parts: readonly Part[]): Part[] {
  return parts.filter((part) => differ(rivals, part) && setApart(rivals, part));
}
