import { t } from "@lingui/core/macro";
import type { Saved } from "@/core/drafts/form";
import { meansNoType } from "@/core/labels/no-type";
import type { NoteStore } from "@/core/note-store";
import { passes } from "@/core/query/note-query";
import { tidy } from "@/core/text/characters";
import { reportFailedRead } from "@/lib/failures";
import { showSnack } from "@/lib/snackbar";
import { currentFilters, requestListTop } from "@/stores/list-store";
import { useSettings } from "@/stores/settings-store";
import { shortSource } from "@/stores/source-names-store";
import { useTypes } from "@/stores/types-store";

function labelsOf({ draft, note }: Saved): string {
  const { type } = draft.fields;
  const known = useTypes.getState().liveById.get(note.typeId ?? "");
  // A type that this Save makes may not be among the types yet.
  const made = typeof type === "object" && type && !meansNoType(type.name) ? tidy(type.name) : "";
  return [known?.name ?? made, shortSource(note.source)].filter(Boolean).join(" · ");
}

/** Says under which labels a note was saved, and brings a new one into view or offers to open it. */
export function showSaved(store: NoteStore, saved: Saved, openNote: (id: string) => void): void {
  const { draft, note } = saved;
  const labels = labelsOf(saved);
  const message = labels ? t`Note saved: ${labels}` : t`Note saved`;
  // An edit returns to the note itself.
  if (draft.kind === "edit") {
    showSnack(message);
    return;
  }
  showSnack(message, { label: t`Show`, run: () => openNote(note.id) });
  if (useSettings.getState().sortOrder === "asc") return;
  // This read follows the Save in the library's queue, so the note is there by then.
  store
    .read(passes, note.id, currentFilters())
    .then((isShown) => isShown && requestListTop())
    .catch(reportFailedRead);
}
