import { readNotes } from "../library/note-rows";
import type { NoteStore } from "../note-store";
import { countByType } from "../query/counts";
import type { Filters } from "../query/filters";
import { keepPassing } from "../query/note-query";
import type { SqlReader } from "../storage/sql";
import { type Draw, NO_REPEAT_WINDOW, pickNote } from "./pick-note";

export interface ReviewState extends Draw {
  filters: Filters;
  /** Goes up with each pick, also when the only note is picked again. */
  turn: number;
  /** Another note was asked for, and there is no other. */
  repeated: boolean;
}

/** One visit to random review. Each step is one job in the store's queue, so none overlap. */
export class ReviewSession {
  /** Latest first, so the note on show leads. */
  private recentIds: string[] = [];
  private turn = 0;

  constructor(
    private readonly store: NoteStore,
    private readonly random: () => number = Math.random,
  ) {}

  next(filters: Filters): Promise<ReviewState> {
    return this.store.read((sql) => this.advance(sql, filters));
  }

  /** The note on show as it is now, or another if it is gone or no longer passes. */
  current(filters: Filters): Promise<ReviewState> {
    return this.store.read(async (sql) => {
      const [note] = await readNotes(
        sql,
        await keepPassing(sql, this.recentIds.slice(0, 1), filters),
      );
      if (!note) return this.advance(sql, filters);
      const { total } = await countByType(sql, filters);
      return { filters, note, total, turn: this.turn, repeated: false };
    });
  }

  private async advance(sql: SqlReader, filters: Filters): Promise<ReviewState> {
    const { note, total } = await pickNote(sql, filters, this.recentIds, this.random);
    const repeated = note !== null && note.id === this.recentIds[0];
    if (note) {
      this.recentIds = [...new Set([note.id, ...this.recentIds])].slice(0, NO_REPEAT_WINDOW);
      this.turn++;
    }
    return { filters, note, total, turn: this.turn, repeated };
  }
}
