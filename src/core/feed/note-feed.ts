import { coalesced } from "../coalesced";
import type { Note } from "../library/records";
import { isRefolding } from "../library/refold";
import type { NoteStore } from "../note-store";
import { countForList, countMoreInSources, type ListCounts } from "../query/counts";
import { type Filters, isSearching, NO_FILTERS, type SortOrder } from "../query/filters";
import type { Cursor } from "../query/note-query";
import { searchTerms } from "../text/fold";
import {
  extendAbove,
  extendBelow,
  type NoteWindow,
  refreshWindow,
  topWindow,
  type View,
  windowAround,
} from "./note-window";

/** Where the list last began. Each new one of these moves it there. */
interface Start {
  /** The index of the note to put at the top. */
  index: number;
  /** How many starts took the list away from its place, which is all but those from top to top. */
  jumps: number;
}

export interface FeedState {
  window: NoteWindow;
  start: Start;
  counts: ListCounts;
  /** A search's counts follow its notes. Until then `counts` are the ones from before. */
  counting: boolean;
  /** How many more notes the search would find in sources. It follows the counts. */
  moreInSources: number;
  /** The view could not be read. The window is then empty, and the counts mean nothing. */
  failed: boolean;
}

interface Request {
  view: View;
  /** The list starts at the first note past this place, or else at its top. */
  place?: Cursor;
}

type Step = "refresh" | "above" | "below";

const NOTHING_READ: Omit<FeedState, "window"> = {
  start: { index: 0, jumps: 0 },
  counts: { total: 0, byType: new Map(), inSources: false },
  counting: false,
  moreInSources: 0,
  failed: false,
};

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/** An empty search, or a space after a word, changes nothing. */
function haveSameNotes(a: View, b: View): boolean {
  const meaning = ({ filters, sort }: View): unknown[] => {
    const { typeIds, sources, search = "", searchSources } = filters;
    return [typeIds, sources, searchTerms(search), searchSources, sort];
  };
  return a.only === b.only && isSame(meaning(a), meaning(b));
}

/** `next`, with the notes and counts of `last` where they are equal, so those are not drawn again. */
function reusing(last: FeedState, next: FeedState): FeedState {
  const known = new Map(last.window.notes.map((note) => [note.id, note]));
  const reused = (note: Note): Note => {
    const old = known.get(note.id);
    return old && (old === note || isSame(old, note)) ? old : note;
  };
  const { window, counts } = next;
  const { byType } = last.counts;
  return {
    ...next,
    window: window === last.window ? window : { ...window, notes: window.notes.map(reused) },
    counts: isSame([...byType], [...counts.byType]) ? { ...counts, byType } : counts,
  };
}

/** Keeps a list's window and counts in step with its filters, its scrolling and the library. */
export class NoteFeed {
  private state?: FeedState;
  private wanted?: Request;
  /** The request that `state` answers. */
  private shown?: Request;
  /** The note above the highest one in view; absent while the list is at its first note. */
  private place?: Cursor;
  /** Where the list was before a search or a look at the selection. It returns there afterwards. */
  private beforeDetour?: Request;
  /** Goes up when the view or the library changes, which outdates a count that is under way. */
  private changes = 0;
  private steps = new Set<Step>();
  private readonly work = coalesced(() => this.takeSteps());

  constructor(
    private readonly store: NoteStore,
    private readonly onState: (state: FeedState) => void,
    private readonly onError: (error: unknown) => void,
  ) {}

  show(filters: Filters, sort: SortOrder, only?: string[]): void {
    const view = { filters: only ? NO_FILTERS : filters, sort, only };
    const { wanted, beforeDetour } = this;
    if (wanted && haveSameNotes(wanted.view, view)) return;
    const isDetour = (some: View): boolean => some.only !== undefined || isSearching(some.filters);
    if (!isDetour(view)) this.beforeDetour = undefined;
    else if (wanted && !isDetour(wanted.view)) {
      this.beforeDetour = wanted === this.shown ? { ...wanted, place: this.place } : wanted;
    }
    const returns = beforeDetour && haveSameNotes(beforeDetour.view, view);
    this.wanted = { view, place: returns ? beforeDetour.place : undefined };
    this.request("refresh");
  }

  /** Starts the list again at the first note past `place`, or at its top. */
  goTo(place?: Cursor): void {
    const { wanted } = this;
    const isThere = wanted === this.shown && !place && !this.place;
    if (!wanted || isThere) return;
    this.wanted = { ...wanted, place };
    this.request("refresh");
  }

  request(step: Step): void {
    if (step === "refresh") this.changes++;
    this.steps.add(step);
    this.work();
  }

  /** Is told the highest note in view, as the list scrolls. */
  setTopNote(note: Note): void {
    const window = this.state?.window;
    const index = window?.notes.indexOf(note) ?? -1;
    if (window && index >= 0) this.place = window.notes[index - 1] ?? window.above;
  }

  private async takeSteps(): Promise<void> {
    const { store, wanted, steps, changes } = this;
    if (!wanted) return;
    this.steps = new Set();
    const { filters } = wanted.view;
    const searching = isSearching(filters);
    const isWanted = (): boolean => changes === this.changes;
    const fail = (error: unknown): void => this.fail(wanted, error);
    try {
      if (searching && (await store.read(isRefolding))) {
        // Not awaited, so that closing the search brings the list back at once.
        return void store.refold().then(() => this.request("refresh"), fail);
      }
      const moved = await this.move(wanted, steps);
      const last = this.state ?? NOTHING_READ;
      if (wanted === this.shown && !steps.has("refresh")) {
        if (moved.window !== this.state?.window) this.publish({ ...last, ...moved });
        return;
      }
      const counting = searching && this.shown !== undefined;
      const counts = counting ? last.counts : await countForList(store, filters);
      const moreInSources = counting ? last.moreInSources : 0;
      if (wanted !== this.shown) this.place = wanted.place;
      this.shown = wanted;
      this.publish({ ...moved, counts, counting, moreInSources, failed: false });
      if (searching) void this.countSearch(filters, isWanted).catch(fail);
    } catch (error) {
      fail(error);
    }
  }

  private async move(
    request: Request,
    steps: Set<Step>,
  ): Promise<Pick<FeedState, "window" | "start">> {
    const { store, state } = this;
    const { view, place } = request;
    if (!state || request !== this.shown) {
      const { window, startIndex } = place
        ? await windowAround(store, view, place)
        : { window: await topWindow(store, view), startIndex: 0 };
      const jumps = (state?.start.jumps ?? 0) + (place || this.place ? 1 : 0);
      return { window, start: { index: startIndex, jumps } };
    }
    let { window } = state;
    if (steps.has("refresh")) window = await refreshWindow(store, window);
    if (steps.has("above")) window = await extendAbove(store, window);
    if (steps.has("below")) window = await extendBelow(store, window);
    return { window, start: state.start };
  }

  private async countSearch(filters: Filters, isWanted: () => boolean): Promise<void> {
    const update = (changes: Partial<FeedState>): void => {
      if (isWanted() && this.state) this.publish({ ...this.state, ...changes });
    };
    if (isWanted() && this.state?.counting) {
      update({ counts: await countForList(this.store, filters, isWanted), counting: false });
    }
    if (!isWanted()) return;
    const moreInSources = await countMoreInSources(this.store, filters, isWanted);
    if (moreInSources !== this.state?.moreInSources) update({ moreInSources });
  }

  /** Takes the cards away, since they may be another view's. The next request reads all again. */
  private fail(request: Request, error: unknown): void {
    this.onError(error);
    if (request !== this.wanted) return;
    if (request === this.shown) this.wanted = { ...request, place: this.place };
    this.shown = undefined;
    const window = { ...request.view, notes: [], hasMoreBelow: false };
    this.publish({ ...NOTHING_READ, window, failed: true });
  }

  private publish(state: FeedState): void {
    this.state = this.state ? reusing(this.state, state) : state;
    this.onState(this.state);
  }
}
