import { followLibrary } from "@/core/library/follow";
import type { NoteType } from "@/core/library/records";
import type { Change } from "@/core/library/transaction";
import { selectTypes } from "@/core/library/type-rows";
import type { NoteStore } from "@/core/note-store";
import { countByType } from "@/core/query/counts";
import { NO_FILTERS } from "@/core/query/filters";
import { followSource, followTypes } from "@/core/settings/settings";
import { reportFailedRead } from "@/lib/failures";
import { currentFilters, moveFilters } from "@/stores/list-store";
import { updateSettings, useSettings } from "@/stores/settings-store";
import { setTypes, useTypes } from "@/stores/types-store";

async function orderByUse(store: NoteStore, types: NoteType[]): Promise<void> {
  setTypes(types, (await store.read(countByType, NO_FILTERS)).byType);
}

async function loadTypes(store: NoteStore): Promise<void> {
  await orderByUse(store, await store.read(selectTypes));
  const { lastTypeId, widgetTypeId } = useSettings.getState();
  const { activeFilters, ...chosenTypes } = followTypes(
    { lastTypeId, widgetTypeId, activeFilters: currentFilters() },
    useTypes.getState().resolve,
  );
  moveFilters(activeFilters);
  updateSettings(chosenTypes);
}

async function dropVanishedSource(store: NoteStore): Promise<void> {
  const [source] = currentFilters().sources;
  if (!source) return;
  const { total } = await store.read(countByType, { ...NO_FILTERS, sources: [source] });
  if (total === 0 && currentFilters().sources[0] === source)
    moveFilters({ ...currentFilters(), sources: [] });
}

async function follow(store: NoteStore, changes: Change[]): Promise<void> {
  for (const { movedSource } of changes) {
    if (movedSource) moveFilters(followSource(currentFilters(), movedSource.from, movedSource.to));
  }
  if (changes.some(({ typeIds }) => typeIds.length > 0)) await loadTypes(store);
  else if (changes.length > 0) await orderByUse(store, useTypes.getState().stored);
  await dropVanishedSource(store);
}

/** Loads the types, then keeps them, the filter and the settings true to the library's labels. */
export async function followLabels(store: NoteStore): Promise<void> {
  await loadTypes(store);
  followLibrary(store, (changes) => follow(store, changes).catch(reportFailedRead));
}
