import { coalesced } from "../coalesced";
import { isRefolding } from "../library/refold";
import type { NoteStore } from "../note-store";
import { countForList, countMoreInSources, type ListCounts } from "../query/counts";
import { type Filters, isSearching, type SortOrder } from "../query/filters";
import type { Cursor } from "../query/note-query";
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
  counts: ListCounts;
  /** A search's counts follow its notes. Until then `counts` are the ones from before. */
  counting: boolean;
  /** How many more notes the search would find in sources. It follows the counts. */
  moreInSources: number;
  /** Goes up whenever the list starts again, from its top or from a month. */
  restarts: number;
  /** The index of the note that it last started from. */
  startIndex: number;
}

type Position = Omit<FeedState, "counts" | "counting" | "moreInSources">;

interface View {
  filters: Filters;
  sort: SortOrder;
  place?: Cursor;
}

type Step = "top" | "refresh" | "above" | "below";

/** Keeps a list's window and counts in step with its filters, its scrolling and the library. */
export class NoteFeed {
  private atTop = true;
  private state?: FeedState;
  private view?: View;
  /** Goes up when the filters or the library change, which outdates a count that is under way. */
  private changes = 0;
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
    if (step === "top" || step === "refresh") this.changes++;
    this.steps.add(step);
    this.work();
  }

  /** A list at its very top shows a note that arrives above; a scrolled one keeps its place. */
  setAtTop(atTop: boolean): void {
    this.atTop = atTop;
  }

  private async takeSteps(): Promise<void> {
    const { store, view, steps, changes } = this;
    if (!view) return;
    this.steps = new Set();
    const searching = isSearching(view.filters);
    if (searching && (await store.read(isRefolding))) {
      // Not awaited, so that closing the search brings the list back at once.
      const askAgain = (): void => {
        if (view === this.view) this.request("top");
      };
      return void store.refold().then(askAgain, this.onError);
    }
    const position = await this.move(view, steps);
    const { state } = this;
    const isWanted = (): boolean => changes === this.changes;
    if (state && !steps.has("top") && !steps.has("refresh")) {
      if (position.window !== state.window) this.publish({ ...state, ...position });
    } else if (state && searching) {
      this.publish({ ...state, ...position, counting: true });
      void this.countLater(view.filters, isWanted).catch(this.onError);
    } else {
      const counts = await countForList(store, view.filters);
      this.publish({ ...position, counts, counting: false, moreInSources: 0 });
      if (searching) void this.countSources(view.filters, isWanted).catch(this.onError);
    }
  }

  private async move({ filters, sort, place }: View, steps: Set<Step>): Promise<Position> {
    const { store, state } = this;
    if (!state || steps.has("top")) {
      const start = place
        ? await windowAround(store, filters, sort, place)
        : { window: await topWindow(store, filters, sort), startIndex: 0 };
      return { ...start, restarts: (state?.restarts ?? 0) + 1 };
    }
    let { window, restarts, startIndex } = state;
    if (steps.has("refresh")) {
      window = await refreshWindow(store, window);
      if (this.atTop && !window.above && window.notes[0]?.id !== state.window.notes[0]?.id) {
        restarts++;
        startIndex = 0;
      }
    }
    if (steps.has("above")) window = await extendAbove(store, window);
    if (steps.has("below")) window = await extendBelow(store, window);
    return { window, restarts, startIndex };
  }

  private async countLater(filters: Filters, isWanted: () => boolean): Promise<void> {
    if (!isWanted()) return;
    const counts = await countForList(this.store, filters, isWanted);
    if (!isWanted() || !this.state) return;
    this.publish({ ...this.state, counts, counting: false });
    await this.countSources(filters, isWanted);
  }

  private async countSources(filters: Filters, isWanted: () => boolean): Promise<void> {
    const moreInSources = await countMoreInSources(this.store, filters, isWanted);
    if (isWanted() && this.state && moreInSources !== this.state.moreInSources) {
      this.publish({ ...this.state, moreInSources });
    }
  }

  private publish(state: FeedState): void {
    this.state = state;
    this.onState(state);
  }
}
