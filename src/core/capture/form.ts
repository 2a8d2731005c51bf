import type { Note } from "../library/records";
import type { Cause } from "../problems/cause";
import { canSave, type Draft, type DraftFields } from "./drafts";

export interface Saved {
  draft: Draft;
  note: Note;
}

/** All that a form for a new note, an edit or a share knows. */
export interface Form {
  draft: Draft;
  phase: "open" | "saving" | "ended";
  /** Why the last Save failed, until the next keystroke or Save. */
  failure: Cause | null;
  /** How many notes "Save and add another" has saved. */
  savedCount: number;
  lastSaved: Saved | null;
}

export type FormAction =
  | { type: "change"; fields: Partial<DraftFields>; shared?: Draft["shared"] }
  | { type: "save" }
  | { type: "saveAndContinue"; nextId: string }
  | ({ type: "saved" } & Saved)
  | { type: "failed"; draft: Draft; cause: Cause }
  | { type: "discard" };

export function startForm(draft: Draft): Form {
  return { draft, phase: "open", failure: null, savedCount: 0, lastSaved: null };
}

function changed(draft: Draft, changes: Partial<DraftFields>, shared?: Draft["shared"]): Draft {
  const next = { ...draft, ...(shared && { shared }), fields: { ...draft.fields, ...changes } };
  return changes.source === undefined ? next : { ...next, sourceInherited: false };
}

function following({ fields: labels, sourceInherited }: Draft, id: string): Draft {
  const fields = { ...labels, body: "" };
  return { id, kind: "new", initial: fields, fields, sourceInherited, followsAnother: true };
}

function afterSave(form: Form, saved: Saved): Form {
  const next = { ...form, lastSaved: saved };
  if (saved.draft.id !== form.draft.id) return { ...next, savedCount: form.savedCount + 1 };
  if (form.phase === "ended") return next;
  // An input method can hand over its last word after the tap. That word is still to be saved.
  return { ...next, phase: saved.draft === form.draft ? "ended" : "open" };
}

function afterFailure(form: Form, failed: Draft, failure: Cause): Form {
  if (form.phase === "ended") return form;
  if (failed.id === form.draft.id) return { ...form, phase: "open", failure };
  if (form.phase === "saving") return { ...form, failure };
  // The next note was begun already, so its words join those that could not be saved.
  const body = [failed.fields.body, form.draft.fields.body].filter(Boolean).join("\n\n");
  return { ...form, draft: changed(failed, { body }), failure };
}

/** Gives the very same form for an action that it refuses. */
export function reduceForm(form: Form, action: FormAction): Form {
  const maySave = (): boolean => form.phase === "open" && canSave(form.draft.fields);
  switch (action.type) {
    case "change":
      if (form.phase === "ended") return form;
      return { ...form, draft: changed(form.draft, action.fields, action.shared), failure: null };
    case "save":
      return maySave() ? { ...form, phase: "saving", failure: null } : form;
    case "saveAndContinue":
      if (!maySave()) return form;
      return { ...form, draft: following(form.draft, action.nextId), failure: null };
    case "saved":
      return afterSave(form, { draft: action.draft, note: action.note });
    case "failed":
      return afterFailure(form, action.draft, action.cause);
    case "discard":
      return form.phase === "ended" ? form : { ...form, phase: "ended" };
  }
}
