import { randomUUID } from "node:crypto";
import { DraftStore } from "@/core/drafts/draft-store";
import { CancelledError } from "@/core/library/progress";
import { causeOf } from "@/core/problems/cause";
import { openNodeSqlite } from "@/platform/node/sqlite";

export const EMPTY_FIELDS = { body: "", source: "", type: null };

export const draftOf = (fields, kind = "new") => ({
  id: randomUUID(),
  kind,
  initial: EMPTY_FIELDS,
  fields: { ...EMPTY_FIELDS, ...fields },
});

/** A real draft store for a library, on a database in memory unless `openFile` gives another. */
export function openDraftStore(
  store,
  { openFile = async () => openNodeSqlite(":memory:"), ...services } = {},
) {
  return DraftStore.open(store, {
    files: { open: openFile, listSetAside: async () => [] },
    record: (_place, error) => causeOf(error),
    onChange() {},
    onDelivered() {},
    ...services,
  });
}

/** Holds the library in a write, as an import does, until `finish` or `cancel`. */
export function startLongWork(store) {
  const ends = {};
  const ended = new Promise((resolve, reject) => Object.assign(ends, { resolve, reject }));
  // It can be cancelled before its turn has come.
  ended.catch(() => {});
  const job = store.write(() => ended).catch(() => {});
  async function end(how) {
    ends[how](new CancelledError());
    await job;
    await new Promise((resolve) => setTimeout(resolve));
  }
  return { finish: () => end("resolve"), cancel: () => end("reject") };
}
