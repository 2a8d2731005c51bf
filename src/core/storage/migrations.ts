import { DROP_UNDONE_NOTES } from "./migrations/drop-undone-notes";
import { FIRST_SCHEMA } from "./migrations/first-schema";
import { LAST_COPY } from "./migrations/last-copy";
import { LINK_INDEX } from "./migrations/link-index";
import { NOTE_PARTS } from "./migrations/note-parts";
import { OWED_SCRUB } from "./migrations/owed-scrub";
import { SAFETY_NETS } from "./migrations/safety-nets";
import { SAVED_DRAFTS } from "./migrations/saved-drafts";
import { SEARCH_INDEX } from "./migrations/search-index";
import { SYNC_PROTOCOL_3 } from "./migrations/sync-protocol-3";
import { UNDONE_NOTES } from "./migrations/undone-notes";
import { WORD_EDGES } from "./migrations/word-edges";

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
];
