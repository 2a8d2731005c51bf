import { type Source, selectSources } from "@/core/notes/sources";
import { useLiveQuery } from "./use-live-query";

/** The most recently used first. */
export function useSources(): Source[] | undefined {
  return useLiveQuery("sources", (store) => store.read(selectSources));
}
