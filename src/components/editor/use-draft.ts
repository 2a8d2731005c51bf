import { useEffect, useEffectEvent, useRef, useState } from "react";
import { type Draft, type DraftFields, discardDraft, draftKeeper } from "@/core/capture/drafts";
import { saveDraft } from "@/core/capture/save-draft";
import type { Note } from "@/core/library/records";
import type { Cause } from "@/core/problems/cause";
import { recordProblem } from "@/platform/problem-log";
import { useNoteStore } from "@/providers/library-provider";
import { forgetLeftDraft } from "@/stores/left-drafts-store";
import { updateSettings } from "@/stores/settings-store";

export interface DraftForm {
  draft: Draft;
  /** Why a write failed, until one succeeds. */
  failure: Cause | null;
  /** The draft as of the last keystroke, which a render may not have seen yet. */
  latest(): Draft;
  change(fields: Partial<DraftFields>): void;
  /** Saves and ends the form. Null if that failed, or if a save is under way already. */
  save(): Promise<Note | null>;
  /** Saves, and carries on at once with an empty body under the same labels. */
  saveAndContinue(): Promise<Note | null>;
  /** Ends the form and drops what is unsaved. */
  discard(): void;
}

/** A form's fields, written to the database as they are typed. */
export function useDraft(first: Draft): DraftForm {
  const store = useNoteStore();
  const [keep] = useState(() => draftKeeper(store));
  const [draft, setDraft] = useState(first);
  const [failure, setFailure] = useState<Cause | null>(null);
  const latest = useRef(draft);
  const phase = useRef<"open" | "saving" | "ended">("open");

  function replace(next: Draft): void {
    latest.current = next;
    setDraft(next);
    keep(next).catch((error: unknown) => setFailure(recordProblem("store a draft", error)));
  }

  // A share is stored before it is touched.
  const keepFirst = useEffectEvent(() => replace(latest.current));
  useEffect(() => keepFirst(), []);

  async function write(saved: Draft): Promise<Note | null> {
    const note = await saveDraft(store, saved).catch((error: unknown) => {
      setFailure(recordProblem("save a note", error));
      return null;
    });
    if (note) setFailure(null);
    if (note) forgetLeftDraft(saved.id);
    if (note && saved.kind !== "edit") updateSettings({ lastTypeId: note.typeId });
    return note;
  }

  async function save(): Promise<Note | null> {
    if (phase.current !== "open") return null;
    phase.current = "saving";
    const saved = latest.current;
    const note = await write(saved);
    const typedSince = latest.current !== saved;
    phase.current = note && !typedSince ? "ended" : "open";
    // An input method can hand over its last word after the tap.
    return note && typedSince ? save() : note;
  }

  async function saveAndContinue(): Promise<Note | null> {
    if (phase.current !== "open") return null;
    const saved = latest.current;
    const fields = { ...saved.fields, body: "" };
    const writing = write(saved);
    replace({ id: store.services.newId(), kind: "new", initial: fields, fields });
    const note = await writing;
    if (note) return note;
    const next = latest.current;
    const body = [saved.fields.body, next.fields.body].filter(Boolean).join("\n\n");
    replace({ ...saved, fields: { ...saved.fields, body } });
    drop(next.id);
    return null;
  }

  function drop(id: string): void {
    forgetLeftDraft(id);
    // If this fails, the draft is offered once more at the next start, which loses nothing.
    discardDraft(store, id).catch(() => undefined);
  }

  return {
    draft,
    failure,
    latest: () => latest.current,
    change(fields) {
      if (phase.current === "ended") return;
      replace({ ...latest.current, fields: { ...latest.current.fields, ...fields } });
    },
    save,
    saveAndContinue,
    discard() {
      phase.current = "ended";
      drop(latest.current.id);
    },
  };
}
