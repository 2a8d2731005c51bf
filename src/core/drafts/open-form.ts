import type { Draft, DraftFields } from "../capture/drafts";
import { type Form, type FormAction, reduceForm, startForm } from "../capture/form";
import type { DraftStore } from "./draft-store";

export interface OpenForm {
  /** The form as of the last keystroke, which a render may not have seen yet. */
  current(): Form;
  subscribe(listener: () => void): () => void;
  /** `shared` is the pasted text that the new fields were read from. */
  change(fields: Partial<DraftFields>, shared?: Draft["shared"]): void;
  /** True once the note is saved and the form has ended. */
  save(): Promise<boolean>;
  /** Saves, and carries on at once with an empty body under the same labels. */
  saveAndContinue(): Promise<void>;
  /** Ends the form and drops what is unsaved. */
  discard(): void;
}

/** Runs the form's reducer, and does the storing and saving that its states call for. */
export function openForm(drafts: DraftStore, first: Draft): OpenForm {
  let form = startForm(first);
  const listeners = new Set<() => void>();

  /** False if the form refused the action. */
  function dispatch(action: FormAction): boolean {
    const before = form;
    form = reduceForm(form, action);
    if (form === before) return false;
    for (const listener of listeners) listener();
    return true;
  }

  function keep(): void {
    void drafts.keep(form.draft);
  }

  async function write(draft: Draft): Promise<boolean> {
    const outcome = await drafts.save(draft);
    if ("note" in outcome) return dispatch({ type: "saved", draft, note: outcome.note });
    const shownId = form.draft.id;
    dispatch({ type: "failed", draft, cause: outcome.cause });
    if (form.draft.id !== shownId) {
      keep();
      void drafts.discard(shownId);
    }
    return false;
  }

  async function save(): Promise<boolean> {
    if (!dispatch({ type: "save" }) || !(await write(form.draft))) return false;
    return form.phase === "ended" || save();
  }

  return {
    current: () => form,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    change(fields, shared) {
      if (dispatch({ type: "change", fields, shared })) keep();
    },
    save,
    async saveAndContinue() {
      const { draft } = form;
      if (!dispatch({ type: "saveAndContinue", nextId: drafts.newId() })) return;
      // The next note's labels are stored afterwards, so that they do not hold up this Save.
      if ((await write(draft)) && form.phase === "open") keep();
    },
    discard() {
      if (dispatch({ type: "discard" })) void drafts.discard(form.draft.id);
    },
  };
}
