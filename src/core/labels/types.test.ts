import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { openLibrary } from "../../../test/support/library";
import { noteTypeSchema } from "../library/records";
import { selectLiveTypes } from "../library/type-rows";
import { meansNoType } from "./no-type";
import { restyleType } from "./type-commands";

const LOCALES = join(__dirname, "../../locales");

test.each(readdirSync(LOCALES))("the words for no type in %s are known", (locale) => {
  const catalogue = readFileSync(join(LOCALES, locale, "messages.po"), "utf8");
  expect(meansNoType(/msgid "No type"\nmsgstr "(.+)"/.exec(catalogue)[1])).toBe(true);
});

test.each([" no  TYPE", "No\u200b type", "Ｎｏ ｔｙｐｅ", "无类型"])(
  "a note saved under the new type %j has none",
  async (name) => {
    const { store, add } = await openLibrary();
    expect((await add("x", { type: { name, color: "#2563eb" } })).typeId).toBeNull();
    expect(await store.read(selectLiveTypes)).toEqual([]);
  },
);

test("no type is made or renamed so, but one that arrives so named is kept", async () => {
  const { store, addType } = await openLibrary();
  await expect(addType("No type")).rejects.toThrow("reserved");
  const idea = await addType("Idea");
  await expect(restyleType(store, idea.id, { ...idea, name: "无类型" })).rejects.toThrow(
    "reserved",
  );
  const arrived = noteTypeSchema.parse({ ...idea, id: store.services.newId(), name: "No type" });
  await store.applyMerge([arrived], []);
  expect(await store.read(selectLiveTypes)).toMatchObject([idea, arrived]);
});
