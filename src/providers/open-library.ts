import { randomUUID } from "expo-crypto";
import { NoteStore } from "@/core/note-store";
import type { Cause } from "@/core/problems/cause";
import { NewerDatabaseError } from "@/core/storage/database";
import { recordProblem } from "@/platform/problem-log";
import { LIBRARY_FILE, openSqlite } from "@/platform/sqlite";
import { claimStorage } from "@/platform/storage-claim";
import { closeDraftStore, openDraftStore } from "@/stores/drafts-store";
import { withdrawQuestion } from "@/stores/question-store";
import { setRescueNews } from "@/stores/rescue-store";
import { restoreSettings } from "@/stores/settings-store";
import { finishRescue } from "./damaged-library";
import { followLabels } from "./follow-labels";

export type OpenFailure =
  { reason: "elsewhere" | "newer" } | { reason: "damaged" } | { reason: "failed"; cause: Cause };

/** Everything that the first screen needs. A database that will not open is left as it is. */
export async function openLibrary(): Promise<NoteStore | OpenFailure> {
  let store: NoteStore | undefined;
  setRescueNews(null);
  try {
    const [claimed] = await Promise.all([claimStorage(), restoreSettings()]);
    if (!claimed) return { reason: "elsewhere" };
    store = await NoteStore.open(await openSqlite(LIBRARY_FILE), {
      now: Date.now,
      newId: randomUUID,
      onDamage: () => setRescueNews("damaged"),
    });
    setRescueNews(await finishRescue(store));
    await followLabels(store);
    await openDraftStore(store);
    return store;
  } catch (error) {
    await store?.close().catch(() => undefined);
    if (error instanceof NewerDatabaseError) return { reason: "newer" };
    const cause = recordProblem("open the library", error);
    return cause === "damaged" ? { reason: cause } : { reason: "failed", cause };
  }
}

/** Lets queued writes finish, and leaves no question open for the next opening. */
export async function closeLibrary(opened: NoteStore | OpenFailure): Promise<void> {
  withdrawQuestion();
  if (opened instanceof NoteStore) await Promise.allSettled([opened.close(), closeDraftStore()]);
}
