import { randomUUID } from "node:crypto";
import { applyDraft } from "@/core/capture/save-draft";
import { createType } from "@/core/labels/type-commands";
import { NoteStore } from "@/core/note-store";
import { NO_FILTERS } from "@/core/query/filters";
import { openNodeSqlite } from "@/platform/node/sqlite";

export const DAY = 86_400_000;

/** Saves a draft that is stored nowhere. A form saves through `DraftStore`. */
export const saveDraft = (store, draft) => store.write((tx) => applyDraft(tx, draft));

/** A real store with a clock that the test moves. Each reading of it takes a millisecond. */
export async function openLibrary({
  path = ":memory:",
  start = Date.UTC(2026, 0, 1),
  driver = openNodeSqlite(path),
  newId = randomUUID,
} = {}) {
  const clock = { time: start };
  const store = await NoteStore.open(driver, { now: () => clock.time++, newId });
  return {
    store,
    clock,
    addType: (name) => createType(store, { name, color: "#2563eb" }),
    add: (body, { type = null, source = "" } = {}) =>
      saveDraft(store, {
        id: newId(),
        kind: "new",
        initial: { body: "", source: "", type: null },
        fields: { body, source, type },
      }),
    edit(note, changes) {
      const initial = { body: note.body, source: note.source, type: note.typeId };
      return saveDraft(store, {
        id: note.id,
        kind: "edit",
        initial,
        fields: { ...initial, ...changes },
      });
    },
    bodies: async (filters = {}, sort = "desc") =>
      (await store.list({ ...NO_FILTERS, ...filters }, sort, { limit: 1000 })).map((n) => n.body),
  };
}

/** Two starts a day apart, which is what it takes to erase anything that is due. */
export async function purgeTwice({ store, clock }) {
  await store.purgeTombstones();
  clock.time += DAY;
  await store.purgeTombstones();
}
