import { type Filters, NO_TYPE } from "../query/filters";
import type { DraftFields } from "./drafts";

/** A new note starts with the one type and the source that the list is filtered to. */
export function startingFields(filters: Filters, lastType: DraftFields["type"]): DraftFields {
  const filtered = filters.typeIds.length === 1 ? filters.typeIds[0] : undefined;
  const type = filtered === NO_TYPE ? null : (filtered ?? lastType);
  return { body: "", source: filters.source ?? "", type };
}
