import { randomUUID } from "expo-crypto";
import { selectDrafts } from "@/core/capture/drafts";
import { NoteStore } from "@/core/notes/note-store";
import type { Change } from "@/core/notes/transaction";
import { selectTypes } from "@/core/notes/type-rows";
import { followSource, followTypes } from "@/core/settings/settings";
import { NewerDatabaseError } from "@/core/storage/database";
import { reportFailedRead } from "@/lib/snackbar";
import { loadSettings } from "@/platform/settings-storage";
import { openSqlite } from "@/platform/sqlite";
import { claimStorage } from "@/platform/storage-claim";
import { useLeftDrafts } from "@/stores/left-drafts-store";
import { setSearch } from "@/stores/list-store";
import { withdrawQuestion } from "@/stores/question-store";
import { endSelection } from "@/stores/selection-store";
import { updateSettings, useSettings } from "@/stores/settings-store";
import { setTypes, useTypes } from "@/stores/types-store";

export interface OpenFailure {
  reason: "elsewhere" | "newer" | "unreadable";
  detail?: string;
}

async function loadTypes(store: NoteStore): Promise<void> {
  setTypes(await store.read(selectTypes));
  updateSettings(followTypes(useSettings.getState(), useTypes.getState().resolve));
}

function follow(store: NoteStore, { typeIds, movedSource }: Change): void {
  if (typeIds.length > 0) loadTypes(store).catch(reportFailedRead);
  if (movedSource) {
    updateSettings(followSource(useSettings.getState(), movedSource.from, movedSource.to));
  }
}

/** Everything that the first screen needs. Nothing here resets or repairs a database. */
export async function openLibrary(): Promise<NoteStore | OpenFailure> {
  try {
    const [settings, claimed] = await Promise.all([loadSettings(), claimStorage()]);
    useSettings.setState(settings);
    if (!claimed) return { reason: "elsewhere" };
    const store = await NoteStore.open(await openSqlite(), { now: Date.now, newId: randomUUID });
    await loadTypes(store);
    useLeftDrafts.setState({ drafts: await store.read(selectDrafts) });
    store.subscribe((change) => follow(store, change));
    return store;
  } catch (error) {
    if (error instanceof NewerDatabaseError) return { reason: "newer" };
    return { reason: "unreadable", detail: String(error) };
  }
}

/** Lets queued writes finish, and leaves no screen state for the next opening. */
export async function closeLibrary(opened: NoteStore | OpenFailure): Promise<void> {
  withdrawQuestion();
  endSelection();
  setSearch(null);
  if (opened instanceof NoteStore) await opened.close().catch(() => undefined);
}
