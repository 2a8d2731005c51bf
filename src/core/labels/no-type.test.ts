import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { openLibrary } from "../../../test/support/library";
import { selectLiveTypes } from "../library/type-rows";
import { meansNoType } from "./no-type";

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
