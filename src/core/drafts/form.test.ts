import { draftOf, openDraftStore, startLongWork } from "../../../test/support/drafts";
import { openLibrary } from "../../../test/support/library";
import { watchedDriver } from "../../../test/support/watched-driver";
import { editDraft, newDraft, shareDraft } from "../capture/starting-drafts";
import { deleteType } from "../labels/type-commands";
import { selectEarlierVersions } from "../library/earlier-version-rows";
import { selectLiveTypes } from "../library/type-rows";
import { NO_FILTERS } from "../query/filters";
import { addCommentLine } from "../text/sections";
import { openForm } from "./form";

async function start() {
  const file = watchedDriver();
  const library = await openLibrary({ driver: file });
  const drafts = await openDraftStore(library.store);
  const fillDisk = () => {
    file.watcher = (statement) => {
      if (/^\s*INSERT/.test(statement)) throw new Error("database or disk is full");
    };
  };
  const open = (draft, shownType = (id) => id) => openForm(drafts, draft, shownType);
  return { ...library, drafts, fillDisk, open };
}

test("Save ends the form, and neither a second Save nor later typing changes anything", async () => {
  const { open, bodies, drafts } = await start();
  const form = open(draftOf({ body: "one" }));
  expect(await Promise.all([form.save(), form.save()])).toEqual([true, false]);
  form.change({ body: "late" });
  await form.saveAndContinue();
  expect([await bodies(), drafts.state().unsaved]).toEqual([["one"], []]);
});

test.each([
  { body: " \u200b" },
  { body: "- [ ] " },
  { body: "✎ " },
  { body: "1. [ ]\n\n✎ " },
  { body: "x".repeat(20_001) },
  { body: "fine", source: "s".repeat(201) },
  { body: "fine", type: { name: "t".repeat(41), color: "#000" } },
])("fields that make no note are not saved (%#)", async (fields) => {
  const { open, bodies } = await start();
  const form = open(draftOf(fields));
  await form.saveAndContinue();
  expect([await form.save(), form.current().failure, await bodies()]).toEqual([false, null, []]);
});

test.each([
  ["rye\n\n✎ \n\nhttps://a.example", "rye\n\nhttps://a.example"],
  ["rye\n\n✎ why\n\n✎ ", "rye\n\n✎ why"],
  ["- [x] rye\n- [ ] ", "- [x] rye"],
  ["- [ ] rye\n- [ ]\n\n✎ why", "- [ ] rye\n\n✎ why"],
  ["- [ ] \n- [ ] rye", "- [ ] \n- [ ] rye"],
])("%j is saved as %j", async (body, saved) => {
  const { open, bodies } = await start();
  await open(draftOf({ body })).save();
  expect(await bodies()).toEqual([saved]);
});

test("a comment that is left empty is no draft and no edit", async () => {
  const { open, add, store, drafts } = await start();
  const note = await add("rye\nhttps://a.example");
  const form = open(editDraft(note));
  form.change({ body: addCommentLine(note.body).body });
  expect(drafts.state().unsaved).toEqual([]);
  await form.save();
  expect(await store.get(note.id)).toEqual(note);
});

test.each(["free", "busy"])(
  "an input method's last word after Save joins the edit with no conflict, in a %s library",
  async (library) => {
    const { open, add, store, bodies } = await start();
    const note = await add("买");
    const form = open(editDraft(note));
    const work = library === "busy" ? startLongWork(store) : null;
    form.change({ body: "买lv " });
    const saved = form.save();
    form.change({ body: "买绿茶" });
    expect(await saved).toBe(true);
    await work?.finish();
    expect(await bodies()).toEqual(["买绿茶"]);
    expect(await store.read(selectEarlierVersions, note.id)).toEqual([]);
  },
);

test("a deleted type that the form shows as No type stays deleted", async () => {
  const { open, addType, store } = await start();
  const { id } = await addType("Idea");
  await deleteType(store, id);
  await open(draftOf({ body: "rye", type: id }), () => null).save();
  expect(await store.read(selectLiveTypes)).toEqual([]);
});

test("a failed Save keeps the text, and its warning goes with the next keystroke", async () => {
  const { open, fillDisk } = await start();
  const form = open(draftOf({ body: "one" }));
  fillDisk();
  await form.save();
  expect(form.current()).toMatchObject({
    failure: "disk-full",
    draft: { fields: { body: "one" } },
  });
  form.change({ body: "one!" });
  expect(form.current().failure).toBeNull();
});

test("Save and add another begins the next note at once, and a failure joins their words", async () => {
  const { open, fillDisk, drafts } = await start();
  const form = open(draftOf({ body: "one", source: "Walden" }));
  const saving = form.saveAndContinue();
  expect(form.current()).toMatchObject({ savedCount: 0, draft: { fields: { body: "" } } });
  await saving;
  expect(drafts.state().unsaved).toMatchObject([{ fields: { body: "", source: "Walden" } }]);

  fillDisk();
  form.change({ body: "two" });
  const failing = form.saveAndContinue();
  form.change({ body: "three" });
  await failing;
  expect(form.current()).toMatchObject({
    savedCount: 1,
    draft: { fields: { body: "two\n\nthree" } },
  });
  expect(drafts.state().unsaved).toEqual([form.current().draft]);
});

test("a filter's source counts as inherited until the field is touched", async () => {
  const { open, drafts } = await start();
  const form = open(newDraft(drafts.newId(), { ...NO_FILTERS, sources: ["Walden"] }, null));
  form.change({ body: "one" });
  await form.saveAndContinue();
  expect(form.current().draft.sourceInherited).toBe(true);
  form.change({ source: "Walden" });
  expect(form.current().draft.sourceInherited).toBe(false);
});

test("a share keeps what arrived, but not without bound", () => {
  const arrived = { text: "low tide", title: "Tides", url: "https://example.org", sender: "Web" };
  expect(shareDraft("id", arrived, null).shared).toEqual(arrived);
  expect(shareDraft("id", { text: "x".repeat(100_000) }, null).shared.text).toHaveLength(40_000);
});
