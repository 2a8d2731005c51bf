import { coalesced } from "../coalesced";
import type { NoteStore } from "../library/note-store";
import { countByType, type TypeCounts } from "./counts";
import type { Filters, SortOrder } from "./filters";
import type { Cursor } from "./note-query";
import {
  extendAbove,
  extendBelow,
  type NoteWindow,
  refreshWindow,
  topWindow,
  windowAround,
} from "./note-window";

export interface FeedState {
  window: NoteWindow;
  counts: TypeCounts;
  /** Goes up whenever the list starts again, from its top or from a month. */
  restarts: number;
  /** The index of the note that it last started from. */
  startIndex: number;
}

type Step = "top" | "refresh" | "above" | "below";

/** Keeps a list's window and counts in step with its filters, its scrolling and the library. */
export class NoteFeed {
  private atTop = true;
  private state?: FeedState;
  private view?: { filters: Filters; sort: SortOrder; place?: Cursor };
  private steps = new Set<Step>();
  private readonly work = coalesced(() => this.takeSteps().catch(this.onError));

  constructor(
    private readonly store: NoteStore,
    private readonly onState: (state: FeedState) => void,
    private readonly onError: (error: unknown) => void,
  ) {}

  show(filters: Filters, sort: SortOrder): void {
    this.view = { filters, sort };
    this.request("top");
  }

  /** Starts the list again at the first note past `place`. */
  goTo(place: Cursor): void {
    this.view &&= { ...this.view, place };
    this.request("top");
  }

  request(step: Step): void {
    this.steps.add(step);
    this.work();
  }

  /** A list at its very top shows a note that arrives above; a scrolled one keeps its place. */
  setAtTop(atTop: boolean): void {
    this.atTop = atTop;
  }

  private async takeSteps(): Promise<void> {
    const { store, view, steps, state } = this;
    if (!view) return;
    this.steps = new Set();
    const count = (): Promise<TypeCounts> => store.read((sql) => countByType(sql, view.filters));

    if (!state || steps.has("top")) {
      const { filters, sort, place } = view;
      const [start, counts] = await Promise.all([
        place
          ? windowAround(store, filters, sort, place)
          : topWindow(store, filters, sort).then((window) => ({ window, startIndex: 0 })),
        count(),
      ]);
      return this.publish({ ...start, counts, restarts: (state?.restarts ?? 0) + 1 });
    }
    let { window, counts, restarts, startIndex } = state;
    if (steps.has("refresh")) {
      [window, counts] = await Promise.all([refreshWindow(store, window), count()]);
      if (this.atTop && !window.above && window.notes[0]?.id !== state.window.notes[0]?.id) {
        restarts++;
        startIndex = 0;
      }
    }
    if (steps.has("above")) window = await extendAbove(store, window);
    if (steps.has("below")) window = await extendBelow(store, window);
    if (window !== state.window) this.publish({ window, counts, restarts, startIndex });
  }

  private publish(state: FeedState): void {
    this.state = state;
    this.onState(state);
  }
}
