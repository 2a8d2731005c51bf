import { randomUUID } from "expo-crypto";
import { NoteStore } from "@/core/library/note-store";
import type { Cause } from "@/core/problems/cause";
import { NewerDatabaseError } from "@/core/storage/database";
import { recordProblem } from "@/platform/problem-log";
import { openSqlite } from "@/platform/sqlite";
import { claimStorage } from "@/platform/storage-claim";
import { closeDraftStore, openDraftStore } from "@/stores/drafts-store";
import { withdrawQuestion } from "@/stores/question-store";
import { restoreSettings } from "@/stores/settings-store";
import { followLabels } from "./follow-labels";

export type OpenFailure = { reason: "elsewhere" | "newer" } | { reason: "failed"; cause: Cause };

/** Everything that the first screen needs. Nothing here resets or repairs a database. */
export async function openLibrary(): Promise<NoteStore | OpenFailure> {
  try {
    const [claimed] = await Promise.all([claimStorage(), restoreSettings()]);
    if (!claimed) return { reason: "elsewhere" };
    const store = await NoteStore.open(await openSqlite("notes.db"), {
      now: Date.now,
      newId: randomUUID,
    });
    await followLabels(store);
    await openDraftStore(store);
    return store;
  } catch (error) {
    if (error instanceof NewerDatabaseError) return { reason: "newer" };
    return { reason: "failed", cause: recordProblem("open the library", error) };
  }
}

/** Lets queued writes finish, and leaves no question open for the next opening. */
export async function closeLibrary(opened: NoteStore | OpenFailure): Promise<void> {
  withdrawQuestion();
  if (opened instanceof NoteStore) await Promise.allSettled([opened.close(), closeDraftStore()]);
}
