import type { TypeResolver } from "./repair";

const PLACES = 3;

/** A type that the person chose by hand. The greatest `turn` is the latest choice. */
export interface RecentType {
  id: string;
  turn: number;
}

/** The choices as they stand after merges and deletions, each live type once. */
export function liveChoices(recent: readonly RecentType[], resolve: TypeResolver): RecentType[] {
  const turns = new Map<string, number>();
  for (const choice of recent) {
    const id = resolve(choice.id);
    if (id) turns.set(id, Math.max(choice.turn, turns.get(id) ?? 0));
  }
  return Array.from(turns, ([id, turn]) => ({ id, turn }));
}

/** A new choice takes the place of the oldest, so the other two stay under the thumb that knows them. */
export function withChoice(recent: readonly RecentType[], id: string): RecentType[] {
  const turns = recent.map(({ turn }) => turn);
  const known = recent.findIndex((choice) => choice.id === id);
  const free = recent.length < PLACES ? recent.length : turns.indexOf(Math.min(...turns));
  const next = [...recent];
  next[known >= 0 ? known : free] = { id, turn: Math.max(0, ...turns) + 1 };
  return next;
}
