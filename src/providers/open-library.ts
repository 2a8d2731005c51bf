import { randomUUID } from "expo-crypto";
import { NoteStore } from "@/core/note-store";
import type { Cause } from "@/core/problems/cause";
import { NewerDatabaseError } from "@/core/storage/database";
import { hasOnlyItsLog } from "@/platform/database-files";
import { recordProblem } from "@/platform/problem-log";
import { LIBRARY_FILE, openSqlite } from "@/platform/sqlite";
import { claimStorage } from "@/platform/storage-claim";
import { closeDraftStore, openDraftStore } from "@/stores/drafts-store";
import { withdrawQuestion } from "@/stores/question-store";
import { setRescueNews } from "@/stores/rescue-store";
import { restoreSettings } from "@/stores/settings-store";
import { fileToAskAbout } from "./damaged-library";
import { followLabels } from "./follow-labels";

export type OpenFailure =
  | { reason: "elsewhere" | "newer" }
  /** `file` is the library's own, or one that was set aside and that an empty library may need. */
  | { reason: "damaged"; file: string }
  | { reason: "failed"; cause: Cause };

export const DAMAGED: OpenFailure = { reason: "damaged", file: LIBRARY_FILE };

/** Everything that the first screen needs. A database that will not open is left as it is. */
export async function openLibrary(): Promise<NoteStore | OpenFailure> {
  let store: NoteStore | undefined;
  try {
    const [claimed] = await Promise.all([claimStorage(), restoreSettings()]);
    if (!claimed) return { reason: "elsewhere" };
    if (await hasOnlyItsLog(LIBRARY_FILE)) return DAMAGED;
    store = await NoteStore.open(await openSqlite(LIBRARY_FILE), {
      now: Date.now,
      newId: randomUUID,
      onDamage: () => setRescueNews("damaged"),
    });
    const file = await fileToAskAbout(store);
    if (file) return await store.close().then(() => ({ reason: "damaged", file }));
    await followLabels(store);
    await openDraftStore(store);
    return store;
  } catch (error) {
    await store?.close().catch(() => undefined);
    if (error instanceof NewerDatabaseError) return { reason: "newer" };
    const cause = recordProblem("open the library", error);
    return cause === "damaged" ? DAMAGED : { reason: "failed", cause };
  }
}

/** Lets queued writes finish, and leaves no question open for the next opening. */
export async function closeLibrary(opened: NoteStore | OpenFailure): Promise<void> {
  withdrawQuestion();
  if (opened instanceof NoteStore) await Promise.allSettled([opened.close(), closeDraftStore()]);
}
