import { openLibrary } from "../../../test/support/library";
import { deleteNotes } from "./note-commands";
import { selectAsText } from "./notes-as-text";

test("notes come in the list's order, with each source once above its run", async () => {
  const { store, add } = await openLibrary();
  const ids = [];
  for (const [body, source] of [
    ["One", ""],
    ["Two\n\nlines", "Walden"],
    ["Deleted", "Dune"],
    ["Three", "Walden"],
    ["Four", ""],
    ["Five", "Walden"],
  ]) {
    ids.unshift((await add(body, { source })).id);
  }
  await deleteNotes(store, [ids[3]]);
  const text = async (chosen, sort) =>
    (await store.read(selectAsText, chosen, { sort, noSource: "No source" })).join("");

  expect((await text(ids, "asc")).split("\n\n").join("|")).toBe(
    "One|## Walden|Two|lines|---|Three|## No source|Four|## Walden|Five",
  );
  expect(await text([ids[2], ids[0]], "desc")).toBe("## Walden\n\nFive\n\n---\n\nThree");
  expect(await text([ids[1]], "desc")).toBe("Four");
});
