import { randomUUID } from "node:crypto";
import { openLibrary } from "../../../test/support/library";
import { tempDatabase } from "../../../test/support/temp-database";
import { watchedDriver } from "../../../test/support/watched-driver";
import { openNodeSqlite } from "../../platform/node/sqlite";
import { NoteFeed } from "../feed/note-feed";
import { countByType } from "../query/counts";
import { NO_FILTERS } from "../query/filters";
import { MIGRATIONS } from "../storage/migrations";
import { FIRST_SCHEMA } from "../storage/migrations/release-0-1";
import { isRefolding } from "./refold";

const NOTES = 1600;
const SCHEMA_OF_0_2_0 = 8;
const SEARCH = { ...NO_FILTERS, search: "don't" };

async function insertNotes(sql, body, folded) {
  await sql.run(
    `INSERT INTO notes SELECT key + 1, value, 'none', '', '', key, key, 0, 'old', key, NULL, 0, 0, ?
     FROM json_each(?)`,
    [body, JSON.stringify(Array.from({ length: NOTES }, () => randomUUID()))],
  );
  await sql.run("INSERT INTO note_search SELECT seq, ? FROM notes", [folded]);
}

/** A database of the first release, which kept a curly apostrophe as it was. */
beforeEach(async () => {
  const sql = openNodeSqlite(tempDatabase());
  await sql.exec(`${FIRST_SCHEMA}; PRAGMA user_version = 1`);
  await insertNotes(sql, "I don’t knead", "i don’t knead");
  await sql.close();
});

test("the first search after an upgrade is right, and a save does not wait for it", async () => {
  const { store, add } = await openLibrary({ path: tempDatabase() });
  const counted = store.read(countByType, SEARCH);
  await store.list(NO_FILTERS, "desc");
  await add("Don’t wait");
  expect(await store.read(isRefolding)).toBe(true);
  expect((await counted).total).toBe(NOTES + 1);
  await store.close();
});

test("a library that 0.2.0 folded and indexed finds words by their edges", async () => {
  const path = tempDatabase("second-release");
  const sql = openNodeSqlite(path);
  await sql.exec(FIRST_SCHEMA);
  await insertNotes(sql, "A well-known love—not money", "a wellknown lovenot money");
  for (const migration of MIGRATIONS.slice(1, SCHEMA_OF_0_2_0)) await sql.exec(migration);
  // These bits rule out every search, so none may be left.
  await sql.exec(`DELETE FROM refolding; INSERT INTO search_index VALUES (1, 0, x'00');
                  PRAGMA user_version = ${SCHEMA_OF_0_2_0}`);
  await sql.close();

  const { store } = await openLibrary({ path });
  const found = async (search) => (await store.read(countByType, { ...NO_FILTERS, search })).total;
  for (const search of ['"love not"', '"known"', "wellknown"])
    expect(await found(search)).toBe(NOTES);
  expect(await found("venot")).toBe(0);
  await store.close();
});

test("folding that is cut short goes on from there after a restart", async () => {
  const driver = watchedDriver(tempDatabase());
  const first = await openLibrary({ driver });
  let steps = 0;
  driver.watcher = (statement) => {
    if (statement.startsWith("UPDATE refolding") && ++steps === 2) throw new Error("killed");
  };
  await expect(first.store.refold()).rejects.toThrow("killed");
  await first.store.close();

  const { store } = await openLibrary({ path: tempDatabase() });
  expect(await store.read((sql) => sql.all("SELECT * FROM refolding"))).toEqual([
    { last_seq: NOTES - 500 },
  ]);
  expect((await store.read(countByType, SEARCH)).total).toBe(NOTES);
  await store.close();
});

test("a list whose search is closed meanwhile shows its notes without waiting", async () => {
  const { store } = await openLibrary({ path: tempDatabase() });
  const state = await new Promise((resolve, reject) => {
    const feed = new NoteFeed(store, resolve, reject);
    feed.show(SEARCH, "desc");
    feed.show(NO_FILTERS, "desc");
  });
  expect(state.window.filters).toEqual(NO_FILTERS);
  expect(await store.read(isRefolding)).toBe(true);
  await store.refold();
  await store.close();
});
