import { noteSaying, typeNamed } from "./export-files";
import { expect, test } from "./fixtures";
import { answer, button, field, load } from "./steps";

test("six sources of two lines are all in view, and a rename during a search shows its result", async ({
  page,
}) => {
  const names = [1, 2, 3, 4, 5, 6].map(
    (n) => `Volume ${n} of a work whose name is too long for one line of a phone`,
  );
  await load(
    page,
    names.map((source) => noteSaying("rye", { source })),
  );
  await page.goto("/settings/sources");
  for (const name of names) await expect(button(page, `${name} 1`)).toBeInViewport({ ratio: 1 });

  await field(page, "Search sources").fill("Volume 6");
  await button(page, `${names[5]} 1`).click();
  await field(page, "Source name").fill("Atlas");
  await button(page, "Save").click();
  await answer(page, "Rename");
  await expect(page.getByText("Source renamed")).toBeVisible();
  await expect(button(page, "Atlas 1")).toBeVisible();
});

test("among 36 voices the chosen language is in view, and every name is in words", async ({
  page,
}) => {
  const tags =
    "af am ar bg bn ca cs da de el en es et fi fr he hi hr hu id it ja ko lt nl pl pt ro ru sv th tr uk vi yue-HK cmn-CN".split(
      " ",
    );
  await page.addInitScript((languages) => {
    localStorage.setItem("settings", JSON.stringify({ voiceLang: "cmn-CN" }));
    speechSynthesis.getVoices = () =>
      languages.map((lang) => ({ lang, voiceURI: lang, localService: true }));
  }, tags);
  await page.goto("/settings");
  await button(page, "Voice language").click();
  await expect(page.getByRole("radio", { name: "中文 (CN)", checked: true })).toBeInViewport({
    ratio: 1,
  });
  await expect(page.getByText("Other language")).toBeHidden();
});

test("no chip is cut by the row's edge, and the editor shows three long types whole", async ({
  page,
}) => {
  const types = ["Meeting notes", "Book quotes", "Shopping", "Idea", "Poem"].map(typeNamed);
  const recentTypes = types.slice(0, 3).map(({ id }, turn) => ({ id, turn }));
  await page.addInitScript(
    (settings) => localStorage.setItem("settings", settings),
    JSON.stringify({ recentTypes }),
  );
  await load(
    page,
    types.map(({ id }) => noteSaying("rye", { typeId: id })),
    types,
  );

  const edge = (await button(page, "All types").boundingBox()).x;
  for (const chip of await page.getByTestId("type-filter").all()) {
    const { x, width } = await chip.boundingBox();
    expect(x >= edge || x + width <= edge).toBe(true);
  }
  await button(page, "New note").click();
  for (const { name } of types.slice(0, 3)) {
    const text = page.getByRole("radio", { name }).getByText(name);
    await expect(text).toBeInViewport({ ratio: 1 });
    expect(await text.evaluate((node) => node.scrollWidth - node.clientWidth)).toBe(0);
  }
});
