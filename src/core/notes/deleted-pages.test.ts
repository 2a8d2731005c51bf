import { openLibrary } from "../../../test/support/library";
import { readDeletedPages, selectDeletedIdsFound } from "./deleted-pages";
import { deleteNotes, restoreNotes } from "./note-commands";

/** Deletes 40 notes at a time, so that many share a time of deletion. */
async function trashOf(size) {
  const { store, add } = await openLibrary();
  const ids = [];
  for (let index = 0; index < size; index++) {
    ids.push((await add(`Crème ${index}.`, { source: index % 2 ? "Walden" : "" })).id);
  }
  for (let start = 0; start < size; start += 40) {
    await deleteNotes(store, ids.slice(start, start + 40));
  }
  await add("Crème, not deleted", { source: "Walden" });
  let pages: Awaited<ReturnType<typeof readDeletedPages>> | undefined;
  async function read(request = {}) {
    pages = await readDeletedPages(store, pages, {
      search: "",
      changed: false,
      more: false,
      ...request,
    });
    return pages.notes.map(({ id }) => id);
  }
  return { store, ids, read };
}

test("pages skip no note and repeat none, and keep their length after a change", async () => {
  const { store, ids, read } = await trashOf(120);
  expect(await read()).toHaveLength(50);
  const [restored, ...others] = await read({ more: true });
  await restoreNotes(store, [restored]);
  const refreshed = await read({ changed: true });
  expect(refreshed.slice(0, -1)).toEqual(others);

  const all = await read({ more: true });
  expect(all.sort()).toEqual(ids.filter((id) => id !== restored).sort());
  expect(await read({ more: true })).toHaveLength(119);
});

test("a search starts again from the top, and looks in the text and the source", async () => {
  const { store, ids, read } = await trashOf(120);
  await read();
  expect(await read({ search: '"creme 7."' })).toEqual([ids[7]]);
  expect(await read({ search: "walden creme" })).toHaveLength(50);
  const found = await read({ search: "walden creme", more: true });
  expect(found.sort()).toEqual(ids.filter((_, index) => index % 2).sort());
  expect((await store.read(selectDeletedIdsFound, "walden creme")).sort()).toEqual(found);
});

test("notes that were deleted together lie newest first", async () => {
  const { ids, read } = await trashOf(70);
  await read();
  expect(await read({ more: true })).toEqual(ids.reverse());
});
