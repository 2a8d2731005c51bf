import { noteSaying, typeNamed } from "./export-files";
import { expect, test } from "./fixtures";
import { button, cards, cardsInView, chip, entries, load } from "./steps";

const firstInView = async (page) => (await cardsInView(page))[0]?.text;

async function goTo(page, month) {
  await button(page, "Go to month").click();
  await page.getByRole("button", { name: new RegExp(`^${month}`) }).click();
  await expect(button(page, "Go to month")).toHaveText(month);
}

test.use({ timezoneId: "UTC" });

test("the list goes to a month, scrolls on both ways, and returns by its title", async ({
  page,
}) => {
  const notes = entries(400);
  const firstOf = (month) => notes.find(({ createdAt }) => createdAt.startsWith(month)).body;
  const scrollBy = (distance) =>
    page.getByTestId("note-list").evaluate((list, top) => list.scrollBy({ top }), distance);
  await load(page, notes);

  await goTo(page, "September 2024");
  await expect.poll(() => firstInView(page)).toBe(firstOf("2024-09"));
  for (const [distance, month] of [
    [-600, "November 2024"],
    [600, "October 2024"],
  ]) {
    await expect(async () => {
      await scrollBy(distance);
      await expect(button(page, "Go to month")).toHaveText(month, { timeout: 100 });
    }).toPass({ intervals: [0] });
  }

  await goTo(page, "July 2024");
  await expect.poll(() => firstInView(page)).toBe(firstOf("2024-07"));
  await button(page, "Notes").click();
  await expect.poll(() => firstInView(page)).toBe("Entry 0.");
  await expect(button(page, "Go to month")).toHaveText("January 2025");
});

test("eight one-line notes fit, and a filter does not move the first", async ({ page }) => {
  const type = typeNamed("Quote");
  const source = "Walden; or, Life in the Woods, Henry David Thoreau";
  const notes = entries(12).map((note) => ({ ...note, body: "One line", typeId: type.id, source }));
  await load(page, notes, [type]);
  await expect.poll(async () => (await cardsInView(page)).length).toBeGreaterThan(8);
  const [{ top }] = await cardsInView(page);

  await chip(page, "Quote").click();
  await page
    .getByRole("button", { name: /^Walden/ })
    .first()
    .click();
  await expect(button(page, "Clear source filter")).toBeVisible();
  expect((await cardsInView(page))[0].top).toBe(top);
  // The labels' targets leave the middle of even the lowest card to the note.
  await cards(page).first().click();
  await expect(page.getByTestId("note-body")).toBeVisible();
});

test("only a card that is cut has More, which opens it in place", async ({ page }) => {
  const long = `${"Words that wrap. ".repeat(15)}The end.`;
  await load(page, [noteSaying("1\n2\n3\n4"), noteSaying(long)]);
  const card = cards(page).filter({ hasText: "The end." });
  const { height } = await card.boundingBox();
  await button(page, "More").click();
  await expect.poll(async () => (await card.boundingBox()).height).toBeGreaterThan(height);
  await button(page, "Less").click();
  await expect.poll(async () => (await card.boundingBox()).height).toBe(height);
});
