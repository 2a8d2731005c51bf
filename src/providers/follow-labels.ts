import { followLibrary } from "@/core/library/follow";
import type { NoteStore } from "@/core/library/note-store";
import type { Change } from "@/core/library/transaction";
import { selectTypes } from "@/core/library/type-rows";
import { followSource, followTypes } from "@/core/settings/settings";
import { reportFailedRead } from "@/lib/failures";
import { currentFilters, setFilters } from "@/stores/list-store";
import { updateSettings, useSettings } from "@/stores/settings-store";
import { setTypes, useTypes } from "@/stores/types-store";

async function loadTypes(store: NoteStore): Promise<void> {
  setTypes(await store.read(selectTypes));
  const { lastTypeId, widgetTypeId } = useSettings.getState();
  const { activeFilters, ...chosenTypes } = followTypes(
    { lastTypeId, widgetTypeId, activeFilters: currentFilters() },
    useTypes.getState().resolve,
  );
  setFilters(activeFilters);
  updateSettings(chosenTypes);
}

async function follow(store: NoteStore, changes: Change[]): Promise<void> {
  for (const { movedSource } of changes) {
    if (movedSource) setFilters(followSource(currentFilters(), movedSource.from, movedSource.to));
  }
  if (changes.some(({ typeIds }) => typeIds.length > 0)) await loadTypes(store);
}

/** Loads the types, then keeps them, the filter and the settings true to the library's labels. */
export async function followLabels(store: NoteStore): Promise<void> {
  await loadTypes(store);
  followLibrary(store, (changes) => follow(store, changes).catch(reportFailedRead));
}
