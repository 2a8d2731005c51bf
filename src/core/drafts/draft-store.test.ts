import { existsSync, readFileSync } from "node:fs";
import { openNodeSqlite } from "@/platform/node/sqlite";
import { draftOf, openDraftStore, startLongWork } from "../../../test/support/drafts";
import { DAY, openLibrary, purgeTwice } from "../../../test/support/library";
import { tempDatabase } from "../../../test/support/temp-database";
import { watchedDriver } from "../../../test/support/watched-driver";
import { editDraft } from "../capture/starting-drafts";
import { selectEarlierVersions } from "../library/earlier-version-rows";
import { selectLiveTypes } from "../library/type-rows";
import { deleteForever, deleteNotes } from "../notes/note-commands";
import { findTodos } from "../text/todos";
import { expectedNote } from "./draft-store";

const idle = () => new Promise((resolve) => setTimeout(resolve));
const typed = (draft, fields) => ({ ...draft, fields: { ...draft.fields, ...fields } });
const refuseWrites = (statement) => {
  if (/^\s*(INSERT|DELETE)/.test(statement)) throw new Error("database or disk is full");
};

/** Each `start` is a new run of the app, on the same two databases. */
async function openBoth() {
  const [libraryFile, draftsFile] = [watchedDriver(), watchedDriver()];
  const library = await openLibrary({ driver: libraryFile });
  const start = (services = {}) =>
    openDraftStore(library.store, { openFile: async () => draftsFile, ...services });
  return { ...library, libraryFile, draftsFile, start, drafts: await start() };
}

test("the last keystroke is stored, and a form that is empty again is forgotten", async () => {
  const { drafts, start } = await openBoth();
  const draft = draftOf({});
  await Promise.all(["s", "se", "see\0\ud83d"].map((body) => drafts.keep(typed(draft, { body }))));
  expect((await start()).state().unsaved).toEqual([typed(draft, { body: "see\0\ud83d" })]);
  await drafts.keep(draft);
  expect((await start()).state().unsaved).toEqual([]);
});

test("Save in a free library needs nothing of the drafts' database", async () => {
  const { drafts, draftsFile, bodies, start } = await openBoth();
  const draft = draftOf({ body: "once" });
  await drafts.keep(draft);
  draftsFile.watcher = refuseWrites;
  expect(await drafts.save(draft)).toMatchObject({ note: { body: "once" } });
  expect((await start()).state()).toMatchObject({ unsaved: [], saves: [] });
  expect(await bodies()).toEqual(["once"]);
});

test.each(["finish", "cancel"])(
  "notes, edits and a new type saved during long work enter at its %s, with their own times",
  async (end) => {
    const { store, drafts, add, bodies, clock } = await openBoth();
    const door = await add("blue door");
    const work = startLongWork(store);
    await idle();
    const savedAt = new Date(clock.time).toISOString();
    const recipe = draftOf({ body: "rye", type: { name: "Recipe", color: "#2563eb" } });
    await drafts.save(recipe);
    await drafts.save(typed(editDraft(door), { body: "green door" }));
    await drafts.save(typed(editDraft({ ...door, body: "green door" }), { body: "red door" }));
    expect(drafts.state().saves).toHaveLength(3);

    clock.time += 60_000;
    await work[end]();
    expect(await bodies()).toEqual(["rye", "red door"]);
    const [type] = await store.read(selectLiveTypes);
    expect(await store.get(recipe.id)).toMatchObject({ createdAt: savedAt, typeId: type.id });
    expect(await store.read(selectEarlierVersions, door.id)).toEqual([]);
    expect(drafts.state().saves).toEqual([]);
  },
);

test("Save does not answer before one of the two databases has the note", async () => {
  const { store, drafts, draftsFile } = await openBoth();
  const work = startLongWork(store);
  draftsFile.watcher = refuseWrites;
  const answered = jest.fn();
  void drafts.save(draftOf({ body: "true" })).then(answered);
  await idle();
  expect(answered).not.toHaveBeenCalled();
  await work.finish();
  expect(answered).toHaveBeenCalledWith({ note: expect.objectContaining({ body: "true" }) });
});

describe("an edit that the library could not take from the outbox", () => {
  async function leaveInOutbox() {
    const both = await openBoth();
    const door = await both.add("blue door");
    const work = startLongWork(both.store);
    await both.drafts.save(typed(editDraft(door), { body: "green door" }));
    both.libraryFile.watcher = refuseWrites;
    await work.cancel();
    both.libraryFile.watcher = () => {};
    expect(both.drafts.state()).toMatchObject({ saves: [{ failure: "disk-full" }] });
    return { ...both, door };
  }

  test("goes in with the next Save", async () => {
    const { drafts, bodies } = await leaveInOutbox();
    await drafts.save(draftOf({ body: "next" }));
    expect(await bodies()).toEqual(["next", "green door"]);
    expect(drafts.state()).toMatchObject({ saves: [] });
  });

  test("does not bring back a note deleted since, and is a draft again", async () => {
    const { store, door, start, bodies } = await leaveInOutbox();
    await deleteNotes(store, [door.id]);
    expect((await start()).state()).toMatchObject({
      saves: [],
      unsaved: [{ fields: { body: "green door" } }],
    });
    expect(await bodies()).toEqual([]);
  });

  test("gives way to a later edit, and is kept as an earlier version", async () => {
    const { store, door, edit, start, bodies } = await leaveInOutbox();
    await edit(door, { body: "red door" });
    await start();
    expect(await bodies()).toEqual(["red door"]);
    expect(await store.read(selectEarlierVersions, door.id)).toMatchObject([
      { body: "green door", lostConflict: false },
    ]);
  });
});

describe("a tick", () => {
  async function openList() {
    const both = await openBoth();
    const note = await both.add("[ ] rye\n[ ] rye\n[ ] salt");
    const shown = () => expectedNote(both.drafts.state(), note.id, note);
    const tick = (line) => both.drafts.tick(shown(), findTodos(shown().body)[line]);
    const versions = () => both.store.read(selectEarlierVersions, note.id);
    return { ...both, note, shown, tick, versions };
  }

  test("shows at once in a busy library, and outlasts the next edit", async () => {
    const { store, drafts, shown, tick, bodies, versions } = await openList();
    const work = startLongWork(store);
    for (const line of [1, 2, 2]) void tick(line);
    expect(shown().body).toBe("[ ] rye\n[x] rye\n[ ] salt");
    await drafts.save(typed(editDraft(shown()), { body: `${shown().body}\n[ ] oats` }));
    await tick(3);
    await work.finish();
    const all = "[ ] rye\n[x] rye\n[ ] salt\n[x] oats";
    expect([await bodies(), shown().body, await versions()]).toEqual([[all], all, []]);
  });

  test("that waited at a kill goes in at the next start, wherever its line is by then", async () => {
    const { store, note, tick, libraryFile, edit, start, bodies, versions } = await openList();
    const work = startLongWork(store);
    await tick(2);
    libraryFile.watcher = refuseWrites;
    await work.cancel();
    libraryFile.watcher = () => {};
    await edit(note, { body: "[ ] salt\n[ ] oats" });
    await start();
    expect([await bodies(), await versions()]).toEqual([["[x] salt\n[ ] oats"], []]);
  });

  test("made while an edit's draft waits is in that draft, and in an older copy's Save", async () => {
    const { drafts, note, tick, bodies, versions } = await openList();
    const draft = typed(editDraft(note), { body: "[x] rye\n[ ] sea salt" });
    await drafts.keep(draft);
    await tick(2);
    expect(drafts.find(note.id).fields.body).toBe("[x] rye\n[x] sea salt");
    await drafts.save(draft);
    expect([await bodies(), await versions()]).toEqual([["[x] rye\n[x] sea salt"], []]);
  });

  test("does not bring back a note whose deletion was waiting", async () => {
    const { store, drafts, note, tick, bodies } = await openList();
    const work = startLongWork(store);
    void deleteNotes(store, [note.id]);
    await tick(0);
    await work.finish();
    expect(await bodies()).toEqual([]);
    expect(drafts.state()).toMatchObject({ unsaved: [], saves: [] });
  });

  test("that cannot be stored is not shown", async () => {
    const { note, shown, tick, libraryFile } = await openList();
    libraryFile.watcher = refuseWrites;
    expect(await tick(0)).toEqual({ cause: "disk-full" });
    expect(shown()).toBe(note);
  });
});

test("the draft of a note that is deleted elsewhere and purged here stays", async () => {
  const both = await openBoth();
  const { store, drafts, add, clock, start, bodies } = both;
  const [note, other] = [await add("blue door"), await add("other")];
  await drafts.keep(typed(editDraft(note), { body: "green door" }));
  const updatedAt = new Date(clock.time + 1000).toISOString();
  await store.applyMerge([], [{ ...note, body: "", deleted: true, updatedAt, deviceId: "B" }]);
  clock.time += 91 * DAY;
  await purgeTwice(both);
  await idle();
  expect((await store.get(note.id)).body).toBe("");
  await deleteNotes(store, [other.id]);
  await deleteForever(store, [other.id]);
  await idle();

  const next = await start();
  expect(JSON.stringify(next.state().unsaved)).not.toContain("blue");
  await next.save(next.find(note.id));
  expect(await bodies()).toEqual(["green door"]);
});

test("a Save that waits behind a sync that deletes its type brings the type back", async () => {
  const { store, drafts, addType, clock } = await openBoth();
  const type = await addType("Idea");
  const work = startLongWork(store);
  const updatedAt = new Date(clock.time).toISOString();
  void store.applyMerge([{ ...type, deleted: true, updatedAt }], []);
  const draft = draftOf({ body: "rye", type: type.id });
  await drafts.save(draft);
  await work.finish();
  expect(await store.read(selectLiveTypes)).toMatchObject([{ id: type.id }]);
  expect(await store.get(draft.id)).toMatchObject({ typeId: type.id });
});

test("text that an edit replaces unseen is a conflict only if another device wrote it", async () => {
  const { store, add, edit, clock } = await openBoth();
  const [here, there] = [await add("door"), await add("gate")];
  await edit(here, { body: "blue door" });
  const updatedAt = new Date(clock.time).toISOString();
  await store.applyMerge([], [{ ...there, body: "blue gate", updatedAt, deviceId: "B" }]);
  for (const note of [here, there]) {
    await edit(note, { body: "green" });
    const [replaced] = await store.read(selectEarlierVersions, note.id);
    expect(replaced).toMatchObject({ body: `blue ${note.body}`, lostConflict: note === there });
  }
});

test("a full disk is reported once, and what it kept out is written when there is room", async () => {
  const { start, draftsFile } = await openBoth();
  const record = jest.fn(() => "disk-full");
  const drafts = await start({ record });
  const [first, second] = [draftOf({ body: "first" }), draftOf({ body: "second" })];
  draftsFile.watcher = refuseWrites;
  await drafts.keep(first);
  await drafts.keep(second);
  expect(drafts.state().storeFailure).toBe("disk-full");
  expect(record).toHaveBeenCalledTimes(1);
  draftsFile.watcher = () => {};
  await drafts.keep(second);
  expect(drafts.state().storeFailure).toBeNull();
  expect((await start()).state().unsaved).toEqual([first, second]);
});

test("whichever statement of either database fails, the next Save works and makes one note", async () => {
  for (let failing = 1, failed = true; failed; failing++) {
    const { drafts, libraryFile, draftsFile, bodies, start } = await openBoth();
    let steps = 0;
    libraryFile.watcher = draftsFile.watcher = () => {
      if (++steps === failing) throw new Error("disk I/O error");
    };
    const draft = draftOf({ body: "precious", type: { name: "Idea", color: "#2563eb" } });
    await drafts.keep(draft);
    if ("cause" in (await drafts.save(draft))) await drafts.save(drafts.find(draft.id));
    await drafts.retry();
    await idle();
    failed = steps >= failing;
    steps = failing;
    expect(await drafts.save(draftOf({ body: "next" }))).toHaveProperty("note");
    expect((await start()).state()).toMatchObject({ unsaved: [], saves: [] });
    expect(await bodies()).toEqual(["next", "precious"]);
  }
});

test("a drafts' database that will not open stops no Save, and gives its drafts later", async () => {
  const { drafts, draftsFile, start, bodies } = await openBoth();
  await drafts.keep(draftOf({ body: "left" }));
  const openFile = jest.fn().mockRejectedValue(new Error("unable to open database file"));
  const next = await start({ openFile });
  await next.save(draftOf({ body: "saved" }));
  expect(await bodies()).toEqual(["saved"]);
  openFile.mockResolvedValue(draftsFile);
  await next.retry();
  expect(next.state()).toMatchObject({ unsaved: [{ fields: { body: "left" } }] });
});

test("receipts do not pile up, and that of a draft still stored is kept", async () => {
  const { store, drafts, draftsFile, start } = await openBoth();
  for (let count = 0; count < 100; count++) await drafts.save(draftOf({ body: "many" }));
  const draft = draftOf({ body: "left behind" });
  await drafts.keep(draft);
  draftsFile.watcher = refuseWrites;
  await drafts.save(draft);
  await start();
  expect(await store.read((sql) => sql.all("SELECT * FROM saved_drafts"))).toHaveLength(1);
  expect((await start()).state().unsaved).toEqual([]);
});

test("discarded, saved and erased text is in neither the file nor its log", async () => {
  const { store, add } = await openLibrary();
  const path = tempDatabase("drafts");
  const drafts = await openDraftStore(store, { openFile: async () => openNodeSqlite(path) });
  const held = () =>
    [path, `${path}-wal`]
      .filter(existsSync)
      .flatMap(
        (file) => readFileSync(file, "latin1").match(/stays|discarded|sealed|erased/g) ?? [],
      );
  const note = await add("erased ".repeat(900));
  const all = [
    draftOf({ body: "stays" }),
    draftOf({ body: "discarded" }),
    draftOf({ body: "sealed ".repeat(200) }),
    typed(editDraft(note), { body: "erased, and more" }),
  ];
  // Drafts that grow make SQLite move rows from page to page.
  for (const times of [1, 3, 9, 2]) {
    for (const draft of all) {
      await drafts.keep(typed(draft, { body: draft.fields.body.repeat(times) }));
    }
  }
  expect(new Set(held()).size).toBe(4);

  await drafts.discard(all[1].id);
  await deleteNotes(store, [note.id]);
  await idle();
  expect(drafts.find(note.id)).toBeDefined();
  await deleteForever(store, [note.id]);
  await idle();
  expect(new Set(held())).toEqual(new Set(["stays", "sealed"]));
  await drafts.save(all[2]);
  await new Promise((resolve) => setTimeout(resolve, 150));
  expect(new Set(held())).toEqual(new Set(["stays"]));
  await drafts.close();
});
