import {
  copyFileSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { dirname, join } from "node:path";
import { openNodeSqlite } from "@/platform/node/sqlite";
import { draftOf, openDraftStore } from "../../../test/support/drafts";
import { openLibrary } from "../../../test/support/library";
import { tempDatabase } from "../../../test/support/temp-database";
import { watchedDriver } from "../../../test/support/watched-driver";
import { editDraft } from "../capture/starting-drafts";
import { writeDraftRow } from "./draft-rows";

const PAGE = 4096;
const bodiesIn = (drafts) => drafts.state().unsaved.map(({ fields }) => fields.body);
const words = (letter, count) =>
  Array.from({ length: count }, (_, n) => `${letter}${n}.`).join(" ");

/** Without waiting for the disk, since no power is lost here. */
function openQuickly(path) {
  const driver = openNodeSqlite(path);
  return { ...driver, exec: (script) => driver.exec(script.replace("= FULL", "= OFF")) };
}

function filesOnDisk() {
  const folder = dirname(tempDatabase());
  return {
    pageBytes: PAGE,
    open: async () => openQuickly(tempDatabase("drafts")),
    setAside: async () => renameSync(tempDatabase("drafts"), tempDatabase("aside")),
    listSetAside: async () => readdirSync(folder).filter((name) => name === "aside.db"),
    readSetAside: async (name) => readFileSync(join(folder, name)),
    deleteSetAside: async (name) => rmSync(join(folder, name)),
    readLibrary: async () => readFileSync(tempDatabase()),
  };
}

const start = (store, files = {}) =>
  openDraftStore(store, { files: { ...filesOnDisk(), ...files } });

function zero(path, offset, bytes = readFileSync(path)) {
  writeFileSync(path, Buffer.from(bytes).fill(0, offset, offset + 512));
}

test.each([
  ['{"id":"x","fields":{"body":"cut \\"off\\"\\nhalf', 'cut "off"\nhalf'],
  ['{"kind":"unknown","fields":{"body":"\\u8336","source":"Book"}}', "茶"],
  ["not JSON at all", "not JSON at all"],
])("the words of the unparsable draft %s come back as a new note", async (text, body) => {
  const { store, bodies } = await openLibrary();
  await store.write(({ sql }) => writeDraftRow(sql, { key: "x", text }));
  const drafts = await openDraftStore(store);
  await drafts.save(drafts.state().unsaved[0]);
  expect(await bodies()).toEqual([body]);
});

test("what is left of a damaged edit does not replace its note", async () => {
  const { store, add, bodies } = await openLibrary();
  const draft = editDraft(await add("whole text"));
  const fields = { ...draft.fields, body: "whole, and better" };
  const text = JSON.stringify({ ...draft, fields }).replace(", and bet", "\0\0\0");
  await store.write(({ sql }) => writeDraftRow(sql, { key: draft.id, text }));
  const drafts = await openDraftStore(store);
  await drafts.save(drafts.state().unsaved[0]);
  expect(await bodies()).toEqual(["whole…\nter", "whole text"]);
});

test("wherever 512 bytes of the file are zeroed, the other words come back and typing is stored", async () => {
  const { store } = await openLibrary();
  const typed = [words("a", 300), words("b", 200), words("c", 20)];
  const first = await start(store);
  for (const body of typed) await first.keep(draftOf({ body }));
  await first.close();
  const whole = readFileSync(tempDatabase("drafts"));

  for (let offset = 0; offset < whole.length; offset += 512) {
    zero(tempDatabase("drafts"), offset, whole);
    const readable = readFileSync(tempDatabase("drafts"), "latin1").match(/\b[abc]\d+\./g);
    const drafts = await start(store);
    const salvaged = new Set(
      bodiesIn(drafts)
        .join(" ")
        .match(/\b[abc]\d+\./g),
    );
    expect({ offset, lost: readable.filter((word) => !salvaged.has(word)) }).toEqual({
      offset,
      lost: [],
    });
    for (const { id } of drafts.state().unsaved) await drafts.discard(id);
    await drafts.keep(draftOf({ body: "next" }));
    await drafts.close();
    const next = await start(store);
    expect(bodiesIn(next)).toEqual(["next"]);
    await next.close();
  }
});

test("drafts that a kill left in the log outlive a damaged header, and a second kill", async () => {
  const { store } = await openLibrary();
  const live = await start(store, { open: async () => openQuickly(tempDatabase("live")) });
  await live.keep(draftOf({ body: "in the log" }));
  for (const end of ["", "-wal"])
    copyFileSync(tempDatabase("live") + end, tempDatabase("drafts") + end);
  await live.close();
  zero(tempDatabase("drafts"), 0);

  await (await start(store, { readSetAside: () => Promise.reject(new Error("killed")) })).close();
  const drafts = await start(store);
  expect(bodiesIn(drafts)).toEqual(["in the log"]);
  expect(await filesOnDisk().listSetAside()).toEqual([]);
  await drafts.close();
});

test("damage that shows while typing is mended by the next keystroke", async () => {
  const { store } = await openLibrary();
  const damaged = watchedDriver(tempDatabase("drafts"));
  const open = jest.fn(filesOnDisk().open).mockResolvedValueOnce(damaged);
  const drafts = await start(store, { open });
  const draft = draftOf({ body: "one" });
  damaged.watcher = () => {
    throw new Error("database disk image is malformed");
  };
  await drafts.keep(draft);
  expect(drafts.state().storeFailure).toBe("damaged");
  await drafts.keep(draft);
  expect(drafts.state().storeFailure).toBeNull();
  await drafts.close();
  const next = await start(store);
  expect(bodiesIn(next)).toEqual(["one"]);
  await next.close();
});

test("a damaged page of 0.1.0's drafts leaves the library open, and gives its draft once", async () => {
  const first = await openLibrary({ driver: openQuickly(tempDatabase()) });
  const draft = draftOf({ body: "oil the hin" });
  await first.add("whole");
  await first.store.write(({ sql }) =>
    writeDraftRow(sql, { key: draft.id, text: JSON.stringify(draft) }),
  );
  await first.store.close();
  const at = readFileSync(tempDatabase()).indexOf("oil the hin");
  zero(tempDatabase(), at - (at % PAGE));

  const { store, bodies } = await openLibrary({ driver: openQuickly(tempDatabase()) });
  const drafts = await start(store);
  expect(drafts.state().unsaved).toEqual([draft]);
  await drafts.discard(draft.id);
  await drafts.close();
  const next = await start(store);
  expect(bodiesIn(next)).toEqual([]);
  expect(await bodies()).toEqual(["whole"]);
  await Promise.all([next.close(), store.close()]);
});
