import { type Draft, isWorthKeeping } from "../capture/drafts";
import { followLibrary } from "../library/follow";
import type { Note } from "../library/records";
import type { NoteStore } from "../note-store";
import type { Cause } from "../problems/cause";
import { type Entry, isSaved, type SavedEntry } from "./entries";
import { type DraftServices, openDrafts } from "./open-drafts";
import { deliver, deliverLate, expectedNote, selectErased } from "./outbox";
import { StoredEntries } from "./stored-entries";

export interface DraftsState {
  /** In the order they were begun. */
  unsaved: Draft[];
  /** Saves that have not reached the library yet. */
  outbox: SavedEntry[];
  /** Why typing is not being stored. */
  storeFailure: Cause | null;
  /** Why the outbox is held up. */
  deliveryFailure: Cause | null;
}

export interface DraftListeners {
  onChange(state: DraftsState): void;
  onDelivered(draft: Draft, note: Note): void;
}

export type SaveOutcome = { note: Note } | { cause: Cause };

/** Drafts and the outbox, in a database of their own, so that neither waits for the library. */
export class DraftStore {
  private readonly entries: StoredEntries;
  /** The keys of the entries that are in the library's queue. */
  private readonly underWay = new Set<string>();
  /** The keys of the Saves that go straight to the library, and so are never shown as waiting. */
  private readonly direct = new Set<string>();
  private lastFailure: Cause | null = null;
  private stopFollowing?: () => void;

  private constructor(
    private readonly library: NoteStore,
    private readonly services: DraftServices & DraftListeners,
  ) {
    const open = () => openDrafts(library, services);
    this.entries = new StoredEntries(open, services.record, () => this.announce());
  }

  /** Never fails: without its database it works from memory, and tries again at each write. */
  static async open(
    library: NoteStore,
    services: DraftServices & DraftListeners,
  ): Promise<DraftStore> {
    const store = new DraftStore(library, services);
    await store.retry();
    await store.dropEditsOfErased();
    store.stopFollowing = followLibrary(library, async (changes) => {
      if (changes.length > 0) await store.dropEditsOfErased();
    }).stop;
    return store;
  }

  state(): DraftsState {
    const entries = this.entries.all();
    const outbox = entries.filter(isSaved).filter(({ key }) => !this.direct.has(key));
    return {
      unsaved: entries.filter((entry) => !isSaved(entry)).map((entry) => entry.draft),
      outbox,
      storeFailure: this.entries.failure,
      deliveryFailure: outbox.some(({ key }) => !this.underWay.has(key)) ? this.lastFailure : null,
    };
  }

  newId(): string {
    return this.library.services.newId();
  }

  find(id: string | undefined): Draft | undefined {
    return this.unsavedEntry(id)?.draft;
  }

  /** Stores the draft, or forgets it if there is nothing in it to lose. */
  async keep(draft: Draft): Promise<void> {
    if (!isWorthKeeping(draft)) return this.discard(draft.id);
    await this.entries.set({ key: this.keyFor(draft), draft });
  }

  async discard(id: string): Promise<void> {
    const entry = this.unsavedEntry(id);
    if (entry) await this.entries.delete(entry.key);
  }

  /**
   * Answers once the note is on disk: in the library if that is free, and otherwise in the outbox.
   * After a failure the draft is unsaved, as before.
   */
  async save(draft: Draft): Promise<SaveOutcome> {
    const entry = { key: this.keyFor(draft), draft, savedAt: this.library.services.now() };
    const mustWait = this.library.isBusy;
    void this.deliverLeftOver();
    if (!mustWait) this.direct.add(entry.key);
    this.entries.remember(entry);
    const delivery = this.finishSave(entry, deliver(this.library, entry));
    const inOutbox = async (): Promise<SaveOutcome> =>
      (await this.entries.set(entry)) ? { note: expectedNote(entry, null) } : delivery;
    const outcome = await (mustWait ? Promise.race([delivery, inOutbox()]) : delivery);
    this.direct.delete(entry.key);
    if ("cause" in outcome) this.takeBack(entry);
    return outcome;
  }

  /** Does again whatever has failed. */
  async retry(): Promise<void> {
    await this.entries.write();
    await this.deliverLeftOver();
  }

  close(): Promise<void> {
    this.stopFollowing?.();
    return this.entries.close();
  }

  private announce(): void {
    this.services.onChange(this.state());
  }

  private unsavedEntry(id: string | undefined): Entry | undefined {
    return this.entries.all().find((entry) => entry.draft.id === id && !isSaved(entry));
  }

  private keyFor(draft: Draft): string {
    return this.unsavedEntry(draft.id)?.key ?? this.newId();
  }

  /** Makes a Save a draft again, unless later typing in that note has replaced it. */
  private takeBack({ key, draft }: SavedEntry): void {
    void (this.find(draft.id) ? this.entries.delete(key) : this.entries.set({ key, draft }));
  }

  private async finishSave(
    entry: SavedEntry,
    delivery: Promise<Note | null>,
  ): Promise<SaveOutcome> {
    this.underWay.add(entry.key);
    try {
      const note = await delivery;
      if (!note) {
        // Only the person can say whether these words should bring the deleted note back.
        this.takeBack(entry);
        return { cause: "note-gone" };
      }
      this.entries.deleteSoon(entry.key);
      this.services.onDelivered(entry.draft, note);
      return { note };
    } catch (error) {
      this.lastFailure = this.services.record("save a note", error);
      return { cause: this.lastFailure };
    } finally {
      this.underWay.delete(entry.key);
      this.announce();
    }
  }

  private async deliverLeftOver(): Promise<void> {
    const left = this.state().outbox.filter(({ key }) => !this.underWay.has(key));
    left.sort((a, b) => a.savedAt - b.savedAt);
    await Promise.all(
      left.map((entry) => this.finishSave(entry, deliverLate(this.library, entry))),
    );
  }

  /** An edit holds a copy of its note's text, which must go when the note is erased. */
  private async dropEditsOfErased(): Promise<void> {
    const ids = this.state().unsaved.flatMap(({ id, kind }) => (kind === "edit" ? id : []));
    if (ids.length === 0) return;
    try {
      for (const id of await this.library.read(selectErased, ids)) await this.discard(id);
    } catch (error) {
      this.services.record("erase a draft", error);
    }
  }
}
