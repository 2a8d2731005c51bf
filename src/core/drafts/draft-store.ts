import { type Draft, EMPTY_FIELDS, isWorthKeeping } from "../capture/drafts";
import { editDraft } from "../capture/starting-drafts";
import type { Note } from "../library/records";
import type { NoteStore } from "../note-store";
import type { Cause } from "../problems/cause";
import { repeatTicks, setTicked, type TodoLine } from "../text/todos";
import { type Entry, isSaved, type SavedEntry } from "./entries";
import { type DraftServices, openDrafts } from "./open-drafts";
import { deliver, noteAfter, selectErased } from "./outbox";
import { StoredEntries } from "./stored-entries";

/** A Save or a tick, from the tap until the library has it. */
export interface Save extends SavedEntry {
  /** "writing" into a free library, or "waiting" in the outbox behind other work or a failure. */
  status: "writing" | "waiting";
  /** Why the library refused it. It is tried again with the next Save. */
  failure?: Cause;
}

export interface DraftsState {
  /** In the order they were begun. */
  unsaved: Draft[];
  /** In the order they were tapped. */
  saves: Save[];
  /** What this run's Saves made of each note, which a screen shows until it has read that itself. */
  delivered: ReadonlyMap<string, Note>;
  /** Why typing is not being stored. */
  storeFailure: Cause | null;
}

export interface DraftListeners {
  onChange(state: DraftsState): void;
  onDelivered(draft: Draft, note: Note): void;
}

export type SaveOutcome = { note: Note } | { cause: Cause };

/** The note `id` as it will be once every Save is in. With none, that is `read` itself. */
export function expectedNote<Read extends Note | null | undefined>(
  { saves, delivered }: DraftsState,
  id: string,
  read: Read,
): Note | Read {
  const written = delivered.get(id);
  let note = written && (!read || read.updatedAt < written.updatedAt) ? written : read;
  for (const save of saves) if (save.draft.id === id) note = noteAfter(save, note ?? null);
  return note;
}

/**
 * Drafts and the outbox, in a database of their own, so that neither waits for the library.
 * It alone knows how far each Save has got.
 */
export class DraftStore {
  private readonly entries: StoredEntries;
  private readonly saves = new Map<string, Save>();
  private readonly delivered = new Map<string, Note>();
  private stopFollowing?: () => void;

  private constructor(
    private readonly library: NoteStore,
    private readonly services: DraftServices & DraftListeners,
  ) {
    const open = () => openDrafts(library, services);
    this.entries = new StoredEntries(open, services.record, () => this.notify());
  }

  /** Never fails: without its database it works from memory, and tries again at each write. */
  static async open(
    library: NoteStore,
    services: DraftServices & DraftListeners,
  ): Promise<DraftStore> {
    const store = new DraftStore(library, services);
    await store.retry();
    await store.followErasure({ byHand: false });
    store.stopFollowing = library.subscribe((change) => {
      if (change.erasedText) void store.followErasure({ byHand: !change.byPurge });
    });
    return store;
  }

  state(): DraftsState {
    return {
      unsaved: this.unsavedEntries().map((entry) => entry.draft),
      saves: [...this.saves.values()],
      delivered: this.delivered,
      storeFailure: this.entries.failure,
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
  save(draft: Draft): Promise<SaveOutcome> {
    return this.send({ key: this.keyFor(draft), draft });
  }

  /** Ticks or clears a box of `note`, as a Save of that one change. An unsaved edit gets it too. */
  tick(note: Note, todo: TodoLine): Promise<SaveOutcome> {
    const ticked = setTicked(note.body, todo, !todo.ticked);
    const withTick = (fields: Draft["fields"]): Draft["fields"] => ({
      ...fields,
      body: repeatTicks(note.body, ticked, fields.body),
    });
    const edit = editDraft(note);
    const draft = { ...edit, fields: { ...edit.fields, body: ticked } };
    const outcome = this.send({ key: this.newId(), draft, isTick: true });
    const unsaved = this.find(note.id);
    if (unsaved) {
      const { initial, fields } = unsaved;
      void this.keep({ ...unsaved, initial: withTick(initial), fields: withTick(fields) });
    }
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

  private notify(): void {
    this.services.onChange(this.state());
  }

  private unsavedEntries(): Entry[] {
    return this.entries.all().filter((entry) => !isSaved(entry) && !this.saves.has(entry.key));
  }

  private unsavedEntry(id: string | undefined): Entry | undefined {
    return this.unsavedEntries().find((entry) => entry.draft.id === id);
  }

  private keyFor(draft: Draft): string {
    return this.unsavedEntry(draft.id)?.key ?? this.newId();
  }

  private async send(unsaved: Entry): Promise<SaveOutcome> {
    const entry = { ...unsaved, savedAt: this.library.services.now() };
    const mustWait = this.library.isBusy;
    void this.deliverLeftOver();
    const delivery = this.deliver({ ...entry, status: mustWait ? "waiting" : "writing" }, false);
    const inOutbox = async (): Promise<SaveOutcome> =>
      (await this.entries.set(entry)) ? { note: noteAfter(entry, null) } : delivery;
    const outcome = await (mustWait ? Promise.race([delivery, inOutbox()]) : delivery);
    if ("cause" in outcome) this.takeBack(entry);
    return outcome;
  }

  private async deliver(save: Save, isLate: boolean): Promise<SaveOutcome> {
    this.saves.set(save.key, save);
    const delivery = deliver(this.library, save, isLate);
    this.notify();
    try {
      const note = await delivery;
      if (!note) {
        // Only the person can say whether these words should bring the deleted note back.
        this.takeBack(save);
        return { cause: "note-gone" };
      }
      this.delivered.set(note.id, note);
      this.saves.delete(save.key);
      this.entries.deleteSoon(save.key);
      this.services.onDelivered(save.draft, note);
      return { note };
    } catch (error) {
      const failure = this.services.record("save a note", error);
      this.saves.set(save.key, { ...save, failure });
      return { cause: failure };
    } finally {
      this.notify();
    }
  }

  /** Makes a Save a draft again, unless it is a tick or later typing in that note has replaced it. */
  private takeBack({ key, draft, isTick }: SavedEntry): void {
    const isSpent = isTick || this.find(draft.id) !== undefined;
    if (!this.saves.delete(key)) return;
    void (isSpent ? this.entries.delete(key) : this.entries.set({ key, draft }));
  }

  /** The outbox's Saves that an earlier run left, or that the library refused. */
  private async deliverLeftOver(): Promise<void> {
    const left = this.entries
      .all()
      .filter(isSaved)
      .filter(({ key }) => !this.saves.has(key) || this.saves.get(key)?.failure)
      .sort((a, b) => a.savedAt - b.savedAt);
    await Promise.all(left.map((entry) => this.deliver({ ...entry, status: "waiting" }, true)));
  }

  /**
   * An edit's draft holds its note's text, so it goes when a person erases the note. Nobody chose
   * the purge, so then the typed text stays, and only the copy of the old text goes.
   */
  private async followErasure({ byHand }: { byHand: boolean }): Promise<void> {
    const edits = this.state().unsaved.filter(
      ({ kind, initial }) => kind === "edit" && initial.body,
    );
    if (edits.length === 0) return;
    try {
      for (const id of await this.library.read(
        selectErased,
        edits.map((edit) => edit.id),
      )) {
        const draft = this.find(id);
        await (draft && !byHand
          ? this.keep({ ...draft, initial: EMPTY_FIELDS })
          : this.discard(id));
      }
    } catch (error) {
      this.services.record("erase a draft", error);
    }
  }
}
