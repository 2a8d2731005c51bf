import { followLibrary } from "@/core/library/follow";
import type { NoteType } from "@/core/library/records";
import type { Change } from "@/core/library/transaction";
import { selectTypes } from "@/core/library/type-rows";
import type { NoteStore } from "@/core/note-store";
import { countBySource, countByType } from "@/core/query/counts";
import { NO_FILTERS } from "@/core/query/filters";
import { followSources, followTypes } from "@/core/settings/settings";
import { reportFailedRead } from "@/lib/failures";
import { currentFilters, moveFilters, useList } from "@/stores/list-store";
import { updateSettings, useSettings } from "@/stores/settings-store";
import { setSourceNames } from "@/stores/source-names-store";
import { setTypes, useTypes } from "@/stores/types-store";

async function orderByUse(store: NoteStore, types: NoteType[]): Promise<void> {
  const { byType, total } = await store.read(countByType, NO_FILTERS);
  setTypes(types, byType);
  useList.setState({ libraryIsEmpty: total === 0 });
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

/** A source leaves the filter with its last note. "No source" stays, as a type with no notes does. */
async function loadSources(store: NoteStore): Promise<void> {
  // One that joins the filter during the read may be newer than the answer.
  const chosen = new Set(currentFilters().sources);
  const counts = await store.read(countBySource, NO_FILTERS);
  setSourceNames([...counts.keys()].filter(Boolean));
  const isGone = (source: string): boolean =>
    source !== "" && chosen.has(source) && !counts.has(source);
  const filters = currentFilters();
  moveFilters({ ...filters, sources: filters.sources.filter((source) => !isGone(source)) });
}

async function follow(store: NoteStore, changes: Change[]): Promise<void> {
  if (changes.length === 0) return;
  if (changes.some(({ typeIds }) => typeIds.length > 0)) await loadTypes(store);
  else await orderByUse(store, useTypes.getState().stored);
  await loadSources(store);
}

/** Loads the labels, then keeps them, the filter and the settings true to the library. */
export async function followLabels(store: NoteStore): Promise<void> {
  // At once, so that no read can find the old name gone before the filter has the new one.
  store.subscribe(({ movedSources: moved }) => {
    if (moved) moveFilters(followSources(currentFilters(), moved.from, moved.to));
  });
  followLibrary(store, (changes) => follow(store, changes).catch(reportFailedRead));
  await loadTypes(store);
  await loadSources(store);
}
