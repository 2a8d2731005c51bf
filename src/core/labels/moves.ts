import type { Reason } from "../library/next-stamp";
import {
  countIn,
  IN_TRASH,
  inBulk,
  type Label,
  type NoteGroup,
  selectGroups,
  seqsIn,
  setPart,
  WITH_SEQS,
} from "../library/note-parts";
import { type OnProgress, progressBetween } from "../library/progress";
import { NO_TYPE } from "../library/records";
import type { Transaction } from "../library/transaction";

/** Notes, with the labels that they had, and the label that they get. */
export interface Move {
  groups: NoteGroup[];
  to: Label;
}

/** The group's type or source, whichever `like` is. */
function labelOf(group: NoteGroup, like: Label): Label {
  if ("source" in like) return { source: group.source };
  return { typeId: group.type_id === NO_TYPE ? null : group.type_id };
}

function hasLabel(group: NoteGroup, label: Label): boolean {
  return "source" in label
    ? group.source === label.source
    : group.type_id === (label.typeId ?? NO_TYPE);
}

type Destination = (group: NoteGroup) => Label;

function byDestination(groups: readonly NoteGroup[], destination: Destination): Move[] {
  const moves = new Map<string, Move>();
  for (const group of groups) {
    const to = destination(group);
    const key = JSON.stringify(to);
    const move = moves.get(key) ?? { groups: [], to };
    move.groups.push(group);
    moves.set(key, move);
  }
  return [...moves.values()];
}

/** One move for each label that `destination` gives. A group that has it already stays. */
export function planMoves(groups: readonly NoteGroup[], destination: Destination): Move[] {
  const moving = groups.filter((group) => !hasLabel(group, destination(group)));
  return byDestination(moving, destination);
}

export function countMoved(moves: readonly Move[]): number {
  return countIn(moves.flatMap((move) => move.groups));
}

type Step = (move: Move, onProgress: OnProgress) => Promise<void>;

/** Calls `step` for each move in turn, with that move's share of the progress. */
async function eachMove(
  moves: readonly Move[],
  onProgress: OnProgress | undefined,
  step: Step,
): Promise<void> {
  const total = countMoved(moves);
  let done = 0;
  for (const move of moves) {
    const from = done / total;
    done += countIn(move.groups);
    await step(move, progressBetween(onProgress, from, done / total));
  }
}

/** `eachMove`, for moves that all set the type, or all set the source. */
async function eachInBulk(
  tx: Transaction,
  moves: readonly Move[],
  onProgress: OnProgress | undefined,
  step: Step,
): Promise<void> {
  const [first] = moves;
  if (first) await inBulk(tx, first.to, countMoved(moves), () => eachMove(moves, onProgress, step));
}

export function makeMoves(
  tx: Transaction,
  moves: readonly Move[],
  reason: Reason,
  onProgress?: OnProgress,
): Promise<void> {
  return eachInBulk(tx, moves, onProgress, ({ groups, to }, onMoveProgress) =>
    setPart(tx, groups, to, reason, onMoveProgress),
  );
}

/** Gives each note its label back, unless it has been given another one, or erased, since. */
export function undoMoves(
  tx: Transaction,
  moves: readonly Move[],
  reason: Reason,
  onProgress?: OnProgress,
): Promise<void> {
  return eachInBulk(tx, moves, onProgress, ({ groups, to }, onMoveProgress) => {
    const movesBack = byDestination(groups, (group) => labelOf(group, to));
    return eachMove(movesBack, onMoveProgress, async (back, onBackProgress) => {
      const now = await selectGroups(tx.sql, {
        text: `WHERE ${WITH_SEQS} AND (deleted = 0 OR ${IN_TRASH})`,
        params: [JSON.stringify(seqsIn(back.groups))],
      });
      const untouched = now.filter((group) => hasLabel(group, to));
      await setPart(tx, untouched, back.to, reason, onBackProgress);
    });
  });
}
