import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { exportOf, noteSaying, pickToImport, typeNamed } from "./export-files";
import { expect, test } from "./fixtures";
import { button, cards } from "./steps";

async function download(page: Page) {
  const started = page.waitForEvent("download");
  await button(page, "Export").click();
  const file = await started;
  expect(file.suggestedFilename()).toMatch(/^notes-[\d-]+\.echonotes$/);
  return readFile(await file.path(), "utf8");
}

test("check 10: an export brings 3 notes into an empty browser, with types and dates", async ({
  page,
  profile,
}) => {
  const idea = typeNamed("Idea");
  const notes = [
    noteSaying("one", { typeId: idea.id }),
    noteSaying("绿茶 🦊"),
    noteSaying("three"),
  ];
  await page.goto("/settings");
  expect(JSON.parse(await download(page))).toMatchObject({ version: 1, types: [], notes: [] });
  await pickToImport(page, exportOf(notes, [idea]));
  await expect(page.getByText("added 3")).toBeVisible();
  const exported = await download(page);

  const empty = await profile.open("/settings");
  await pickToImport(empty, exported);
  await expect(empty.getByText("added 3, updated 0, skipped 0")).toBeVisible();
  expect(JSON.parse(await download(empty))).toMatchObject({ types: [idea], notes });
  await button(empty, "Back").click();
  await expect(cards(empty)).toHaveCount(3);
});

test("check 11: a plain .txt file is refused, and the notes are unchanged", async ({ page }) => {
  const notes = [noteSaying("kept")];
  await page.goto("/settings");
  await pickToImport(page, exportOf(notes));
  await expect(page.getByText("added 1")).toBeVisible();
  await pickToImport(page, "milk, eggs", "shopping.txt");
  await expect(page.getByRole("alert")).toHaveText("This file is not a valid notes export");
  await expect(page.getByText("It is not JSON")).toBeVisible();
  expect(JSON.parse(await download(page)).notes).toEqual(notes);
});

test("a large import shows its progress", async ({ page }) => {
  const notes = Array.from({ length: 20_000 }, (_, index) => noteSaying(`note ${index}`));
  await page.goto("/settings");
  const underWay = page.waitForFunction(
    () => Number(document.querySelector("[role=progressbar]")?.ariaValueNow) > 25,
  );
  await pickToImport(page, exportOf(notes));
  await underWay;
  await expect(page.getByText("added 20000")).toBeVisible({ timeout: 45_000 });
});
