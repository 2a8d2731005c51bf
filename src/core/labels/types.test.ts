import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { openDevices, shown, syncEqual, typeNamesOn } from "../../../test/support/devices";
import { openLibrary } from "../../../test/support/library";
import { noteTypeSchema } from "../library/records";
import { selectLiveTypes } from "../library/type-rows";
import { meansAllTypes, meansNoType } from "./no-type";
import { liveChoices, withChoice } from "./recent-types";
import { deleteType, mergeType, nextTypeColor, restyleType, TYPE_COLORS } from "./type-commands";

const LOCALES = join(__dirname, "../../locales");

test.each(readdirSync(LOCALES))(
  "the words for no type and for all types in %s are known",
  (locale) => {
    const catalogue = readFileSync(join(LOCALES, locale, "messages.po"), "utf8");
    expect(meansNoType(/msgid "No type"\nmsgstr "(.+)"/.exec(catalogue)[1])).toBe(true);
    expect(meansAllTypes(/msgid "All"\nmsgstr "(.+)"/.exec(catalogue)[1])).toBe(true);
  },
);

test.each([" no  TYPE", "No\u200b type", "Ｎｏ ｔｙｐｅ", "无类型", "ALL", "全部"])(
  "a note saved under the new type %j has none",
  async (name) => {
    const { store, add } = await openLibrary();
    expect((await add("x", { type: { name, color: "#2563eb" } })).typeId).toBeNull();
    expect(await store.read(selectLiveTypes)).toEqual([]);
  },
);

test.each(["No type", "All"])(
  "no type is made or renamed %s, but one that arrives so is kept",
  async (name) => {
    const { store, addType } = await openLibrary();
    await expect(addType(name)).rejects.toThrow("reserved");
    const idea = await addType("Idea");
    await expect(restyleType(store, idea.id, { ...idea, name })).rejects.toThrow("reserved");
    const arrived = noteTypeSchema.parse({ ...idea, id: store.services.newId(), name });
    await store.applyMerge([arrived], []);
    await restyleType(store, arrived.id, { name, color: "#059669" });
    expect(await store.read(selectLiveTypes)).toContainEqual(
      expect.objectContaining({ name, color: "#059669" }),
    );
  },
);

test.each([
  ["ab", "ab"],
  ["abcba", "abc"],
  ["abcd", "dbc"],
  ["abcad", "adc"],
  ["abcade", "ade"],
])("choosing the types %s leaves %s in reach, in those places", (choices, places) => {
  const recent = [...choices].reduce(withChoice, []);
  expect(recent.map(({ id }) => id).join("")).toBe(places);
});

test("a merged choice stands for its target, and a deleted one frees its place", () => {
  const recent = [..."abc"].reduce(withChoice, []);
  expect(liveChoices(recent, (id) => ({ a: "c", b: null, c: "c" })[id])).toEqual([
    { id: "c", turn: 3 },
  ]);
});

test("a new type's colour is none of its seven nearest neighbours'", () => {
  const types = Array.from({ length: 40 }, (_, n) => ({
    name: `${n}`,
    color: String(TYPE_COLORS[(n * n + (n >> 1)) % 8]),
  }));
  for (let made = 0; made < 20; made++) {
    const color = nextTypeColor(types);
    expect(types.slice(0, 7).map((type) => type.color)).not.toContain(color);
    types.unshift({ name: "new", color });
  }
});

test.each([
  ["merged into one of them", (store, ids) => mergeType(store, ids, ids[0]), "Mail"],
  [
    "merged into a new one",
    (store, ids) => mergeType(store, ids, { name: "Work", color: "#059669" }),
    "Work",
  ],
  ["deleted", deleteType, null],
])("many types are %s with one Undo, and both reach another device", async (_, change, name) => {
  const [a, b] = await openDevices();
  const names = ["Idea", "Mail", "Calls", "Trips"];
  const notes = [];
  for (const each of names) notes.push(await a.add(each, { type: (await a.addType(each)).id }));
  const typesOnB = async () => {
    await syncEqual(a, b);
    return Promise.all(notes.map(async (note) => Object(await shown(b, note)).type));
  };

  const done = await change(
    a.store,
    notes.slice(1).map((note) => note.typeId),
  );
  expect(await typesOnB()).toEqual(["Idea", name, name, name]);
  expect(await typeNamesOn(b)).toEqual(name ? ["Idea", name] : ["Idea"]);
  await done.undo();
  expect(await typesOnB()).toEqual(names);
  expect(await typeNamesOn(b)).toEqual(names);
});
