import { create } from "zustand";
import type { PickedFile } from "@/core/files/picked-file";
import { type AddedSummary, lookAhead, type Outlook } from "@/core/importers/add-notes";
import { type OpenedFile, openFile } from "@/core/importers/open-file";
import { type Preview, previewFile } from "@/core/importers/preview";
import { type Refusal, RefusedFileError } from "@/core/importers/refusal";
import type { Layout } from "@/core/importers/table/table";
import { CancelledError, type OnProgress, progressBetween } from "@/core/library/progress";
import type { NoteStore } from "@/core/note-store";
import type { Cause } from "@/core/problems/cause";
import { paintProgress } from "@/lib/paint-progress";
import { recordProblem } from "@/platform/problem-log";
import { ownTypes } from "./phrases";

export interface PreviewStep {
  step: "preview";
  file: OpenedFile;
  preview: Preview;
  /** The person's choice to add anew the notes that they deleted. */
  addsDeleted: boolean;
  outlook: Outlook;
  /** An answer has changed, and the preview that follows from it is not ready yet. */
  isStale?: boolean;
}

export type BringIn =
  | { step: "none" }
  | { step: "reading"; done: number }
  | { step: "refused"; refusal: Refusal; picked?: PickedFile }
  | { step: "failed"; cause: Cause }
  | PreviewStep
  | { step: "added"; summary: AddedSummary; from: PreviewStep };

/** The file is picked on one screen and shown on another, and is too large for a route's params. */
export const useBringIn = create<BringIn>(() => ({ step: "none" }));

/** Counts the steps taken, so that a reading can tell that it has been overtaken. */
let stepsTaken = 0;

export function goTo(state: BringIn): void {
  stepsTaken++;
  useBringIn.setState(state, true);
}

export function showFailure(error: unknown, picked?: PickedFile): void {
  if (error instanceof RefusedFileError) goTo({ step: "refused", refusal: error.refusal, picked });
  else goTo({ step: "failed", cause: recordProblem("read another app’s file", error) });
}

/** Shows the progress of `read` and then its preview. Any other step cancels it. */
async function showReading(
  read: (onProgress: OnProgress) => Promise<PreviewStep>,
  picked?: PickedFile,
): Promise<void> {
  const step = ++stepsTaken;
  const startedAt = performance.now();
  const paint = paintProgress((done) => {
    // A quick second reading, after an answer, leaves the preview in place.
    const isSlow = performance.now() - startedAt > 300;
    if (isSlow) useBringIn.setState({ step: "reading", done }, true);
  });
  const stopIfOvertaken = (): void => {
    if (step !== stepsTaken) throw new CancelledError();
  };
  try {
    const preview = await read((done) => {
      stopIfOvertaken();
      return paint(done);
    });
    stopIfOvertaken();
    goTo(preview);
  } catch (error) {
    if (step === stepsTaken) showFailure(error, picked);
  }
}

async function compareWithLibrary(
  store: NoteStore,
  { file, preview, addsDeleted }: Pick<PreviewStep, "file" | "preview" | "addsDeleted">,
  onProgress: OnProgress,
): Promise<PreviewStep> {
  const options = { ...ownTypes(), addsDeleted };
  const outlook = await lookAhead(store, preview, options, progressBetween(onProgress, 0.8, 1));
  return { step: "preview", file, preview, addsDeleted, outlook };
}

export function readFile(store: NoteStore, picked: PickedFile): Promise<void> {
  goTo({ step: "reading", done: 0 });
  return showReading(async (onProgress) => {
    const file = await openFile(picked, progressBetween(onProgress, 0, 0.4));
    const preview = await previewFile(file, undefined, progressBetween(onProgress, 0.4, 0.8));
    return compareWithLibrary(store, { file, preview, addsDeleted: false }, onProgress);
  }, picked);
}

/** Shows the preview for other answers, or for a library that has changed. */
export function previewAgain(
  store: NoteStore,
  from: PreviewStep,
  { layout, addsDeleted = from.addsDeleted }: { layout?: Layout; addsDeleted?: boolean } = {},
): Promise<void> {
  const { file } = from;
  goTo({ ...from, addsDeleted, isStale: true });
  return showReading(async (onProgress) => {
    const reading = progressBetween(onProgress, 0, 0.8);
    const preview = layout ? await previewFile(file, layout, reading) : from.preview;
    return compareWithLibrary(store, { file, preview, addsDeleted }, onProgress);
  });
}
