import type { DraftFiles } from "@/core/drafts/open-drafts";
import {
  deleteFileSetAside,
  listDatabaseFiles,
  readDatabaseFile,
  setDatabaseAside,
} from "./database-files";
import { LIBRARY_FILE, openSqlite, PAGE_BYTES } from "./sqlite";

const DRAFTS_FILE = "drafts.db";
const SET_ASIDE = /^damaged-drafts-\d+\.db$/;

export const draftFiles: DraftFiles = {
  pageBytes: PAGE_BYTES,
  open: () => openSqlite(DRAFTS_FILE),
  setAside: () => setDatabaseAside(DRAFTS_FILE, `damaged-drafts-${Date.now()}.db`),
  listSetAside: async () => (await listDatabaseFiles()).filter((name) => SET_ASIDE.test(name)),
  readSetAside: readDatabaseFile,
  deleteSetAside: deleteFileSetAside,
  readLibrary: () => readDatabaseFile(LIBRARY_FILE),
};
