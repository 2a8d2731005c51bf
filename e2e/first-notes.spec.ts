import { expect, test } from "./fixtures";
import { addNote, answer, button, cards, chip, expectList } from "./steps";

test("check 1: a fresh install shows the empty message in the list", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByText("No notes yet. Tap + or share text from any app.")).toBeVisible();
});

test("check 2: a note with a new type and a source is at the top, and the type is in Settings", async ({
  page,
}) => {
  await page.goto("/");
  await addNote(page, "An older note");
  await addNote(page, "Spaced repetition works", { type: "Idea", source: "Book" });
  await expectList(page, ["Spaced repetition works", "An older note"]);
  await expect(cards(page).filter({ hasText: "Spaced" })).toContainText(/Idea.*Book/);
  await button(page, "Settings").click();
  await button(page, "Manage types").click();
  await expect(button(page, "Idea")).toContainText("1 note");
});

test("check 4: filter and sort, and both are still there after the browser restarts", async ({
  profile,
}) => {
  let page = await profile.open();
  await addNote(page, "first", { type: "Idea" });
  await addNote(page, "second", { type: "Quote" });
  await addNote(page, "third", { type: "idea" });
  await chip(page, "Idea").click();
  await expectList(page, ["third", "first"]);
  await button(page, "Newest first").click();
  await expectList(page, ["first", "third"]);

  page = await profile.open();
  await expectList(page, ["first", "third"]);
  await expect(page.getByTestId("note-count")).toHaveText("2 notes");
});

test("Undo is offered for five seconds", async ({ page }) => {
  await page.clock.install();
  await page.goto("/");
  await addNote(page, "doomed");
  await cards(page).click();
  await button(page, "Delete").click();
  await page.clock.pauseAt(Date.now() + 60_000);
  await answer(page, "Delete");
  await expect(button(page, "Undo")).toBeVisible();
  await page.clock.runFor(4900);
  await expect(button(page, "Undo")).toBeVisible();
  await page.clock.runFor(200);
  await expect(button(page, "Undo")).toBeHidden();
});

test("a second tab says that the app is open elsewhere, and Retry takes over", async ({
  page,
  context,
}) => {
  await page.goto("/");
  await addNote(page, "in the first tab");
  const second = await context.newPage();
  await second.goto("/");
  await expect(second.getByText("The app is open elsewhere")).toBeVisible();
  await page.close();
  await button(second, "Retry").click();
  await expectList(second, ["in the first tab"]);
});

test("the browser build asks for persistent storage", async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => Boolean(Object.assign(window, { asked: true }));
  });
  await page.goto("/");
  await expect.poll(() => page.evaluate("window.asked")).toBe(true);
});

test("at desktop width the app is a centred column", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto("/");
  const { x, width } = await page.getByRole("main").boundingBox();
  expect([x + width / 2, width <= 640]).toEqual([640, true]);
});
