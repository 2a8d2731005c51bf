import { canSave, type Draft, type DraftFields, textToSave } from "../capture/drafts";
import type { TypeResolver } from "../labels/repair";
import type { Note } from "../library/records";
import type { Cause } from "../problems/cause";
import type { DraftStore } from "./draft-store";

export interface Saved {
  draft: Draft;
  note: Note;
}

/** All that a form for a new note, an edit or a share shows. */
export interface FormState {
  draft: Draft;
  /** Why the last Save failed, until the next keystroke or Save. */
  failure: Cause | null;
  /** How many notes "Save and add another" has saved. */
  savedCount: number;
}

export interface Form {
  /** The form as of the last keystroke, which a render may not have seen yet. */
  current(): FormState;
  subscribe(listener: () => void): () => void;
  phase(): "open" | "saving" | "ended";
  lastSaved(): Saved | null;
  change(fields: Partial<DraftFields>, share?: Pick<Draft, "shared" | "originalAdded">): void;
  /** True once the note is saved and the form has ended. */
  save(): Promise<boolean>;
  /** Saves, and carries on at once with an empty body under the same labels. */
  saveAndContinue(): Promise<void>;
  /** Ends the form and drops what is unsaved. */
  discard(): void;
}

function following({ fields: labels, sourceInherited }: Draft, id: string): Draft {
  const fields = { ...labels, body: "" };
  return { id, kind: "new", initial: fields, fields, sourceInherited, followsAnother: true };
}

/** `shownType` gives the type that the form shows for an id, which is none for a deleted one. */
export function openForm(drafts: DraftStore, first: Draft, shownType: TypeResolver): Form {
  let state: FormState = { draft: first, failure: null, savedCount: 0 };
  let phase: ReturnType<Form["phase"]> = "open";
  let lastSaved: Saved | null = null;
  const listeners = new Set<() => void>();

  function show(changes: Partial<FormState>): void {
    state = { ...state, ...changes };
    for (const listener of listeners) listener();
  }

  function showAndKeep(draft: Draft, failure: Cause | null = null): void {
    show({ draft, failure });
    void drafts.keep(draft);
  }

  function withShownType(fields: DraftFields): DraftFields {
    return typeof fields.type === "string" ? { ...fields, type: shownType(fields.type) } : fields;
  }

  /** Gives why it failed, or null. */
  async function write(typed: Draft): Promise<Cause | null> {
    const fields = withShownType({ ...typed.fields, body: textToSave(typed) });
    const draft = { ...typed, initial: withShownType(typed.initial), fields };
    const outcome = await drafts.save(draft);
    if ("cause" in outcome) return outcome.cause;
    lastSaved = { draft, note: outcome.note };
    return null;
  }

  async function save(): Promise<boolean> {
    const { draft } = state;
    if (phase !== "open" || !canSave(draft)) return false;
    phase = "saving";
    const failure = await write(draft);
    phase = failure || state.draft !== draft ? "open" : "ended";
    if (failure) show({ failure });
    if (failure || phase === "ended") return !failure;
    // An input method handed over its last word after the tap. That is an edit of what was just saved.
    showAndKeep({ ...state.draft, initial: { ...draft.fields, body: textToSave(draft).trim() } });
    return save();
  }

  async function saveAndContinue(): Promise<void> {
    const { draft } = state;
    if (phase !== "open" || !canSave(draft)) return;
    show({ draft: following(draft, drafts.newId()), failure: null });
    const failure = await write(draft);
    show(failure ? { failure } : { savedCount: state.savedCount + 1 });
    if (phase !== "open") return;
    const next = state.draft;
    // The next note's labels are stored only now, so that they do not hold up this Save.
    if (!failure) return drafts.keep(next);
    // The next note was begun already, so its words join those that could not be saved.
    const body = [draft.fields.body, next.fields.body].filter(Boolean).join("\n\n");
    showAndKeep({ ...draft, fields: { ...draft.fields, body } }, failure);
    await drafts.discard(next.id);
  }

  return {
    current: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    phase: () => phase,
    lastSaved: () => lastSaved,
    change(changes, share) {
      if (phase === "ended") return;
      const draft = { ...state.draft, ...share, fields: { ...state.draft.fields, ...changes } };
      showAndKeep(changes.source === undefined ? draft : { ...draft, sourceInherited: false });
    },
    save,
    saveAndContinue,
    discard() {
      if (phase !== "ended") void drafts.discard(state.draft.id);
      phase = "ended";
    },
  };
}
