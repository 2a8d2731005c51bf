import { FIRST_SCHEMA } from "./migrations/release-0-1";
import {
  LAST_COPY,
  LINK_INDEX,
  NOTE_PARTS,
  OWED_SCRUB,
  SAVED_DRAFTS,
  SEARCH_INDEX,
  UNDONE_NOTES,
} from "./migrations/release-0-2";
import {
  DROP_UNDONE_NOTES,
  RESCUED_TEXTS,
  SAFETY_NETS,
  SYNC_PROTOCOL_3,
  WORD_EDGES,
} from "./migrations/release-0-3";

/** Entry N takes the database from version N to N + 1. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [
  FIRST_SCHEMA,
  SAVED_DRAFTS,
  NOTE_PARTS,
  UNDONE_NOTES,
  SEARCH_INDEX,
  LINK_INDEX,
  LAST_COPY,
  OWED_SCRUB,
  DROP_UNDONE_NOTES,
  SYNC_PROTOCOL_3,
  WORD_EDGES,
  SAFETY_NETS,
  RESCUED_TEXTS,
];
