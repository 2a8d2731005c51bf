import { t } from "@lingui/core/macro";
import { CancelledError } from "@/core/library/progress";
import { selectAsText } from "@/core/notes/notes-as-text";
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

type Way = keyof typeof LONGEST_TEXT;

async function send(way: Way, pieces: string[]): Promise<void> {
  const fits = pieces.reduce((sum, piece) => sum + piece.length, 0) <= LONGEST_TEXT[way];
  if (fits && way === "copy") return copyText(pieces.join(""));
  if (fits && (await shareText(pieces.join("")))) return;
  if (way === "copy") showSnack(t`That is too much to copy, so it is a file.`);
  await shareNewFile("notes.md", async (write) => {
    for (const piece of [...pieces, "\n"]) await write(piece);
  });
}

/** Copies or shares notes with their sources: in the list's order, or in that of the ids. */
export function useSendNotes(order?: "given"): (way: Way, ids: readonly string[]) => Promise<void> {
  const store = useNoteStore();
  return async (way, ids) => {
    const options = { sort: order ?? useSettings.getState().sortOrder, noSource: t`No source` };
    try {
      const pieces = await withProgress(t`Working…`, (onProgress) =>
        store.read(selectAsText, ids, { ...options, onProgress }),
      );
      await send(way, pieces);
    } catch (error) {
      if (error instanceof CancelledError) return;
      const reason = describeCause(recordProblem(`${way} notes`, error));
      showSnack(way === "copy" ? t`Could not copy. ${reason}` : t`Could not share. ${reason}`);
    }
  };
}
