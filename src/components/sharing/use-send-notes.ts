import { t } from "@lingui/core/macro";
import { useRef } from "react";
import { CancelledError } from "@/core/library/progress";
import type { Note } from "@/core/library/records";
import { noteAsText, selectAsText } from "@/core/notes/notes-as-text";
import { copyText } from "@/hooks/copy-text";
import { describeCause } from "@/lib/failures";
import { showSnack } from "@/lib/snackbar";
import { shareNewFile } from "@/platform/files";
import { recordProblem } from "@/platform/problem-log";
import { shareText } from "@/platform/share-out";
import { useNoteStore } from "@/providers/library-provider";
import { useSettings } from "@/stores/settings-store";
import { withProgress } from "@/stores/work-store";

/**
 * In UTF-16 units, of two bytes each. Android passes a clipboard or a share through a buffer of
 * about 1 MB that the whole app shares, and a share carries its text more than once.
 */
const LONGEST_TEXT = { copy: 100_000, share: 50_000 };

/** Android says that a share is done this long before its sheet covers the button. */
const SHEET_OPENING_MS = 700;

type Way = keyof typeof LONGEST_TEXT;

async function send(way: Way, pieces: string[]): Promise<void> {
  const fits = pieces.reduce((sum, piece) => sum + piece.length, 0) <= LONGEST_TEXT[way];
  if (fits && way === "copy") return copyText(pieces.join(""));
  if (fits && (await shareText(pieces.join("")))) return;
  if (way === "copy") showSnack(t`That is too much to copy, so here it is as a file.`);
  await shareNewFile("notes.md", async (write) => {
    for (const piece of [...pieces, "\n"]) await write(piece);
  });
}

/**
 * Copies or shares notes with their sources: in the list's order, or in that of the ids. A note that
 * is given itself does not wait for a busy library. A double tap sends once.
 */
export function useSendNotes(
  order?: "given",
): (way: Way, notes: readonly string[] | Note) => Promise<void> {
  const store = useNoteStore();
  const readyAt = useRef({ copy: 0, share: 0 });

  async function textOf(notes: readonly string[] | Note): Promise<string[]> {
    if ("body" in notes) return [noteAsText(notes)];
    const options = { sort: order ?? useSettings.getState().sortOrder, noSource: t`No source` };
    return withProgress(t`Working…`, (onProgress) =>
      store.read(selectAsText, notes, { ...options, onProgress }),
    );
  }

  return async (way, notes) => {
    if (performance.now() < readyAt.current[way]) return;
    readyAt.current[way] = Number.POSITIVE_INFINITY;
    try {
      await send(way, await textOf(notes));
      readyAt.current[way] = performance.now() + (way === "share" ? SHEET_OPENING_MS : 0);
    } catch (error) {
      readyAt.current[way] = 0;
      if (error instanceof CancelledError) return;
      const reason = describeCause(recordProblem(`${way} notes`, error));
      showSnack(way === "copy" ? t`Could not copy. ${reason}` : t`Could not share. ${reason}`);
    }
  };
}
