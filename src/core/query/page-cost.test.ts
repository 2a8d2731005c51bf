import { randomUUID } from "node:crypto";
import BetterSqlite3 from "better-sqlite3";
import { openLibrary } from "../../../test/support/library";
import { tempDatabase } from "../../../test/support/temp-database";
import { watchedDriver } from "../../../test/support/watched-driver";
import { NO_TYPE, toInstant } from "../library/records";
import { NO_FILTERS } from "./filters";
import { PAGE_SIZE } from "./note-query";

const NOTES = 3000;

test("under any types and sources, a page reads a small part of the notes that pass", async () => {
  const driver = watchedDriver(tempDatabase());
  const { store, addType } = await openLibrary({ driver });
  const types = [(await addType("Idea")).id, (await addType("Quote")).id];
  const books = Array.from({ length: 4 }, (_, index) => `Book ${index}`);
  const notes = Array.from({ length: NOTES }, (_, index) => ({
    id: randomUUID(),
    body: `note ${index}`,
    typeId: types[index % 3] ?? null,
    source: books[index % 5] ?? "",
    createdAt: toInstant(index),
    updatedAt: toInstant(index),
    deleted: false,
    deviceId: "other",
  }));
  await store.applyMerge([], notes);

  // The page's statement runs again with a term that counts the notes it looks at.
  const counting = new BetterSqlite3(tempDatabase(), { readonly: true });
  let read = 0;
  counting.function("counted", (_seq) => ++read);
  driver.watcher = (text, params) => {
    counting.prepare(text.replace("deleted = 0", "deleted = 0 AND counted(seq)")).all(params);
  };
  for (const typeIds of [[], [NO_TYPE], types]) {
    for (const sources of [[], [""], books]) {
      for (const sort of ["asc", "desc"]) {
        for (const after of [undefined, notes[NOTES / 2]]) {
          read = 0;
          await store.list({ ...NO_FILTERS, typeIds, sources }, sort, { after });
          expect(read).toBeGreaterThanOrEqual(PAGE_SIZE);
          expect(read).toBeLessThan(4 * PAGE_SIZE);
        }
      }
    }
  }
  driver.watcher = () => {};
  counting.close();
  await store.close();
});
