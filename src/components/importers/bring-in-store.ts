import { create } from "zustand";
import type { PickedFile } from "@/core/files/picked-file";
import type { AddedSummary } from "@/core/importers/add-notes";
import { type OpenedFile, openFile } from "@/core/importers/open-file";
import { type Preview, previewFile } from "@/core/importers/preview";
import { type Refusal, RefusedFileError } from "@/core/importers/refusal";
import type { Layout } from "@/core/importers/table/table";
import { CancelledError, type OnProgress, progressBetween } from "@/core/library/progress";
import type { Cause } from "@/core/problems/cause";
import { paintProgress } from "@/lib/paint-progress";
import { recordProblem } from "@/platform/problem-log";

export interface PreviewStep {
  step: "preview";
  file: OpenedFile;
  preview: Preview;
}

export type BringIn =
  | { step: "none" }
  | { step: "reading"; done: number }
  | { step: "refused"; refusal: Refusal }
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

export function showFailure(error: unknown): void {
  if (error instanceof RefusedFileError) goTo({ step: "refused", refusal: error.refusal });
  else goTo({ step: "failed", cause: recordProblem("read another app’s file", error) });
}

/** Shows the progress of `read` and then its preview. Any other step cancels it. */
async function showReading(read: (onProgress: OnProgress) => Promise<PreviewStep>): Promise<void> {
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
    if (step === stepsTaken) showFailure(error);
  }
}

export function readFile(picked: PickedFile): Promise<void> {
  goTo({ step: "reading", done: 0 });
  return showReading(async (onProgress) => {
    const file = await openFile(picked, progressBetween(onProgress, 0, 0.5));
    const preview = await previewFile(file, undefined, progressBetween(onProgress, 0.5, 1));
    return { step: "preview", file, preview };
  });
}

export function readAgain(file: OpenedFile, layout: Layout): Promise<void> {
  return showReading(async (onProgress) => {
    return { step: "preview", file, preview: await previewFile(file, layout, onProgress) };
  });
}
