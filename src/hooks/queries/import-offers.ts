import { type Offers, selectOffers } from "@/core/backup/passed-over";
import { useLiveQuery } from "./use-live-query";

/** What the last import's file can still give back. */
export function useImportOffers(): Offers | undefined {
  return useLiveQuery(selectOffers);
}
