import { randomUUID } from "node:crypto";
import { openLibrary } from "../../../test/support/library";
import { exportText, fileOf } from "../../../test/support/sync";
import { watchedDriver } from "../../../test/support/watched-driver";
import { importNotes } from "../backup/import-notes";
import { restoreFromFile, takeFileLabels } from "../backup/take-from-file";
import { moveSource } from "../labels/sources";
import { deleteType, mergeType } from "../labels/type-commands";
import { CancelledError } from "../library/progress";
import { deleteForever, deleteNotes, relabelNotes, restoreNotes } from "./note-commands";

/** Just past one batch. */
const NOTES = 1001;

async function filled() {
  const driver = watchedDriver();
  const library = await openLibrary({ driver });
  const [idea, quote] = [await library.addType("Idea"), await library.addType("Quote")];
  const note = await library.add("first", { type: idea.id, source: "Book" });
  const copies = Array.from({ length: NOTES - 1 }, () => ({ ...note, id: randomUUID() }));
  await library.store.applyMerge([], copies);
  const ids = [note, ...copies].map(({ id }) => id);
  return { ...library, driver, idea, quote, ids };
}

/** The notes, their counts, the types and the indexes, as one text. */
async function stateOf({ driver }) {
  const [row] = await driver.real.all(
    `SELECT (SELECT group_concat(json_array(type_id, source, deleted, type_stamp, source_stamp,
                                            deleted_stamp, changed_at)) FROM notes) AS notes,
            (SELECT count(*) FROM note_texts) AS texts,
            (SELECT group_concat(json_array(source, type_id, notes)) FROM tally) AS tally,
            (SELECT group_concat(json_array(id, deleted, updated_at)) FROM types) AS types`,
  );
  return { ...row, indexes: await indexesOf({ driver }) };
}

const indexesOf = ({ driver }) =>
  driver.real.all("SELECT sql FROM sqlite_schema WHERE type = 'index' ORDER BY name");

/** Cancels `command` at its last report, expects no trace of it, and then lets it finish. */
async function cancelThenFinish(library, command) {
  const before = await stateOf(library);
  const cancel = (done) => {
    if (done === 1) throw new CancelledError();
  };
  await expect(command(cancel)).rejects.toThrow(CancelledError);
  expect(await stateOf(library)).toEqual(before);

  const reports = [];
  const result = await command((done) => void reports.push(done));
  expect(reports.length).toBeGreaterThan(1);
  expect(reports).toEqual([...reports].sort((a, b) => a - b));
  const after = await stateOf(library);
  expect(after.notes).not.toBe(before.notes);
  expect(after.indexes).toEqual(before.indexes);
  return result;
}

const deleteAll = ({ store, ids }) => deleteNotes(store, ids);

async function importAfter(library, change) {
  const file = fileOf(await exportText(library));
  await change(library);
  await importNotes(library.store, file);
}

test.each(
  [
    ["deleting", ({ store, ids }, report) => deleteNotes(store, ids, report)],
    ["restoring", ({ store, ids }, report) => restoreNotes(store, ids, report), deleteAll],
    ["a new type", ({ store, ids }, report) => relabelNotes(store, ids, { typeId: null }, report)],
    ["a new source", ({ store, ids }, report) => relabelNotes(store, ids, { source: "X" }, report)],
    [
      "merging a type",
      ({ store, idea, quote }, report) => mergeType(store, idea.id, quote.id, report),
    ],
    ["deleting a type", ({ store, idea }, report) => deleteType(store, idea.id, report)],
    ["renaming a source", ({ store }, report) => moveSource(store, "Book", "Atlas", report)],
    [
      "taking a file's labels",
      ({ store }, report) => takeFileLabels(store, report),
      (library) => importAfter(library, ({ store }) => moveSource(store, "Book", "")),
    ],
  ].map(([name, command, prepare = () => {}]) => [name, command, prepare]),
)(
  "%s, and its Undo, show progress, cancel cleanly and touch no text",
  async (_, command, prepare) => {
    const library = await filled();
    await prepare(library);
    const statements = [];
    library.driver.watcher = (text) => statements.push(text);
    const { count, undo } = await cancelThenFinish(library, (report) => command(library, report));
    await cancelThenFinish(library, undo);
    expect(count).toBe(NOTES);
    // A conflict's losing version is compared with its note, but there is none here.
    const onNotes = statements.filter((text) => !text.includes("earlier_versions"));
    expect(onNotes.filter((text) => /note_texts|note_search/.test(text))).toEqual([]);
  },
);

test("erasing, and restoring from a file, show progress and cancel cleanly", async () => {
  const library = await filled();
  const { store, ids } = library;
  await importAfter(library, async () => {
    await deleteAll(library);
    await cancelThenFinish(library, (report) => deleteForever(store, ids, report));
  });
  expect(await cancelThenFinish(library, (report) => restoreFromFile(store, report))).toBe(NOTES);
});
