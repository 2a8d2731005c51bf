import { noteSaying } from "./export-files";
import { expect, test } from "./fixtures";
import {
  addNote,
  answer,
  button,
  cards,
  cardsInView,
  entries,
  expectList,
  field,
  load,
} from "./steps";

const numberOf = ({ text }) => Number(/\d+/.exec(text)[0]);
const firstInView = async (page) => (await cardsInView(page))[0];

/** FlashList fills the view over several frames. Only a card still to come leaves over 100 px. */
const isFilled = (page) =>
  page.getByTestId("note-list").evaluate((list) => {
    const frame = list.getBoundingClientRect();
    const boxes = [...list.querySelectorAll('[data-testid="note-card"]')]
      .map((card) => card.getBoundingClientRect())
      .sort((a, b) => a.top - b.top);
    let reached = frame.top;
    for (const { top, bottom } of boxes) {
      if (top - reached <= 100) reached = Math.max(reached, bottom);
    }
    return frame.bottom - reached <= 100;
  });

/** Scrolls, and waits until the cards are all drawn and have stopped moving. */
async function scrollBy(page, distance) {
  await page.getByTestId("note-list").evaluate((list, by) => {
    list.scrollTop += by;
  }, distance);
  let last = "";
  await expect
    .poll(
      async () => {
        const before = last;
        last = JSON.stringify(await cardsInView(page));
        return last === before && (await isFilled(page));
      },
      { intervals: [60] },
    )
    .toBe(true);
}

async function scrollTo(page, entry) {
  while (numberOf(await firstInView(page)) < entry) await scrollBy(page, 1200);
}

test("editing or deleting the 60th note keeps the order and the scroll offset", async ({
  page,
}) => {
  await load(page, entries(200));
  await scrollTo(page, 58);
  const before = await cardsInView(page);
  const target = cards(page).filter({ hasText: before[2].text.split("\n")[0] });
  await target.click();
  await button(page, "Edit").click();
  await field(page, "Note").fill(before[2].text.replace(".", ". Edited"));
  await button(page, "Save").click();
  await button(page, "Back").click();
  await expect(target).toContainText("Edited");
  const places = (shown) => shown.map((card) => [numberOf(card), card.top]);
  await expect.poll(async () => places(await cardsInView(page))).toEqual(places(before));

  await target.click();
  await button(page, "Delete").click();
  await answer(page, "Delete");
  await expect(target).toHaveCount(0);
  await expect.poll(async () => (await cardsInView(page)).slice(0, 2)).toEqual(before.slice(0, 2));
});

test("a scrolled list keeps its place through a search, and leaves it for a new note or order", async ({
  page,
}) => {
  await load(page, entries(200));
  await scrollTo(page, 70);
  const [, second] = await cardsInView(page);
  await button(page, "Search").click();
  await field(page, "Search notes").fill("199");
  await expect(cards(page)).toHaveCount(1);
  await button(page, "Close search").click();
  await expect
    .poll(async () => (await cardsInView(page)).slice(0, 2).map(numberOf))
    .toContain(numberOf(second));

  await addNote(page, "Fresh 999");
  await expect.poll(async () => (await firstInView(page))?.text).toBe("Fresh 999");
  await scrollBy(page, 3000);
  await button(page, "Newest first").click();
  await expect.poll(async () => (await firstInView(page))?.text).toMatch(/^Entry 199/);
});

test("scrolling past the window and back skips no note and repeats none", async ({ page }) => {
  test.slow();
  await load(page, entries(480));
  for (const [distance, last] of [
    [1000, 479],
    [-1000, 0],
  ]) {
    let shown = (await cardsInView(page)).map(numberOf);
    while (!shown.includes(last)) {
      const from = shown[0];
      await scrollBy(page, distance);
      shown = (await cardsInView(page)).map(numberOf);
      expect(shown).toEqual(shown.map((_, index) => shown[0] + index));
      // 1,000 px is about eight cards; a jump by a page would be fifty.
      expect((shown[0] - from) * Math.sign(distance)).toBeGreaterThanOrEqual(0);
      expect(Math.abs(shown[0] - from)).toBeLessThan(16);
    }
  }
});

test("a word typed quickly over 10,000 notes drops no key, and its own results show last", async ({
  page,
}) => {
  test.slow();
  await load(page, [...entries(9999), noteSaying("1\n2\n3\n4\n5\n6\nmoreover, a heron")]);
  await button(page, "Search").click();
  await page.keyboard.type("moreover");
  await expect(field(page, "Search notes")).toHaveValue("moreover");
  await expectList(page, ["…5\n6\nmoreover, a heron"]);
  await expect(page.getByTestId("note-count")).toHaveText("1 note");
  await expect(page.getByTestId("match")).toBeInViewport();
});

test("a long press selects", async ({ page }) => {
  await load(page, entries(3));
  await cards(page).first().click({ delay: 700 });
  await expect(page.getByText("1 selected")).toBeVisible();
  await cards(page).last().click();
  await expect(page.getByText("2 selected")).toBeVisible();
});

test.describe("in Auckland", () => {
  test.use({ timezoneId: "Pacific/Auckland" });

  test("headings follow the device's time zone", async ({ page }) => {
    await load(page, [noteSaying("New year", { createdAt: "2023-12-31T12:30:00Z" })]);
    await expect(page.getByRole("heading", { name: "January 2024" })).toBeVisible();
  });
});
