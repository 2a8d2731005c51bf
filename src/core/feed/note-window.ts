import type { Note } from "../library/records";
import type { NoteStore } from "../note-store";
import type { Filters, SortOrder } from "../query/filters";
import { type Cursor, PAGE_SIZE, type Page, selectPageAmong } from "../query/note-query";

/** However far a list is scrolled, it holds no more notes than this. */
export const WINDOW_LIMIT = PAGE_SIZE * 6;

/** FlashList only finds its place again when the length changes, so a cut goes below the limit. */
function keptOf(length: number): number {
  return length > WINDOW_LIMIT ? WINDOW_LIMIT - 2 * PAGE_SIZE : length;
}

/** Which notes a list has, and in which order. */
export interface View {
  filters: Filters;
  sort: SortOrder;
  /** Just these notes, whatever the filters say. */
  only?: string[];
}

/** Consecutive notes of a view. */
export interface NoteWindow extends View {
  notes: Note[];
  /** The note just above the window; absent at the top of the list. */
  above?: Cursor;
  hasMoreBelow: boolean;
}

function readPage(store: NoteStore, { filters, sort, only }: View, page: Page): Promise<Note[]> {
  return only ? store.read(selectPageAmong, only, sort, page) : store.list(filters, sort, page);
}

export function topWindow(store: NoteStore, view: View): Promise<NoteWindow> {
  return refreshWindow(store, { ...view, notes: [], hasMoreBelow: true });
}

/** The notes on both sides of a place in the list, and the index of the first one past it. */
export async function windowAround(
  store: NoteStore,
  view: View,
  place: Cursor,
): Promise<{ window: NoteWindow; startIndex: number }> {
  const below = await readPage(store, view, { after: place, limit: PAGE_SIZE + 1 });
  const notes = below.slice(0, PAGE_SIZE);
  const hasMoreBelow = below.length > PAGE_SIZE;
  const window = await extendAbove(store, { ...view, notes, above: place, hasMoreBelow });
  return { window, startIndex: window.notes.length - notes.length };
}

/** The same part of the list, as it is after a change. */
export async function refreshWindow(store: NoteStore, window: NoteWindow): Promise<NoteWindow> {
  const size = Math.max(window.notes.length, PAGE_SIZE);
  const page = { after: window.above, limit: size + 1 };
  const notes = await readPage(store, window, page);
  const next = { ...window, notes: notes.slice(0, size), hasMoreBelow: notes.length > size };
  // If the notes in view were all deleted, those above them are shown instead.
  return notes.length < PAGE_SIZE ? extendAbove(store, next) : next;
}

export async function extendBelow(store: NoteStore, window: NoteWindow): Promise<NoteWindow> {
  if (!window.hasMoreBelow) return window;
  const page = { after: window.notes.at(-1), limit: PAGE_SIZE + 1 };
  const more = await readPage(store, window, page);
  const notes = [...window.notes, ...more.slice(0, PAGE_SIZE)];
  const dropped = notes.length - keptOf(notes.length);
  return {
    ...window,
    notes: notes.slice(dropped),
    above: notes[dropped - 1] ?? window.above,
    hasMoreBelow: more.length > PAGE_SIZE,
  };
}

export async function extendAbove(store: NoteStore, window: NoteWindow): Promise<NoteWindow> {
  if (!window.above) return window;
  const backwards = window.sort === "asc" ? "desc" : "asc";
  const page = { after: window.notes[0], limit: PAGE_SIZE + 1 };
  const more = await readPage(store, { ...window, sort: backwards }, page);
  const notes = [...more.slice(0, PAGE_SIZE).reverse(), ...window.notes];
  return {
    ...window,
    notes: notes.slice(0, keptOf(notes.length)),
    above: more[PAGE_SIZE],
    hasMoreBelow: window.hasMoreBelow || notes.length > WINDOW_LIMIT,
  };
}
