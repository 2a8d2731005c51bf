import { axeFaults } from "./axe";
import { expect, test } from "./fixtures";
import { damageLibrary, leaveApp } from "./harness/library-file";
import { addNote, button, cards, entries, expectList, field, load } from "./steps";

test("on a full disk Save says so, and works again once there is room", async ({
  profile,
  baseURL,
}) => {
  const page = await profile.open();
  await addNote(page, "first");
  const browser = await page.context().newCDPSession(page);
  await browser.send("Storage.overrideQuotaForOrigin", { origin: baseURL, quotaSize: 1 });
  // A file that is open keeps the room that it was given.
  await page.goto("/new");
  const body = "黑麦".repeat(9000);
  await field(page, "Note").fill(body);
  await button(page, "Save").click();
  await expect(page.getByText(/^Could not save\. .*out of space/)).toBeVisible();

  await browser.send("Storage.overrideQuotaForOrigin", { origin: baseURL });
  await field(page, "Note").fill("second");
  await expect(page.getByText(/^Could not save/)).toBeHidden();
  await button(page, "Save").click();
  await expectList(page, ["second", "first"]);
  await expectList(await profile.open(), ["second", "first"]);
});

test("a first start that was cut off after one file of the pool still gives a working app", async ({
  page,
}) => {
  await page.goto("/metadata.json");
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle("expo-sqlite", { create: true });
    await pool.getFileHandle("only", { create: true });
  });
  await page.goto("/");
  await addNote(page, "rye");
  await expectList(page, ["rye"]);
});

test("a library whose header is gone is rescued, and its file can be saved", async ({ page }) => {
  await load(page, entries(300));
  await damageLibrary(page, test.info().outputPath("zeros"));
  await page.goto("/");
  await expect(page.getByText("300 notes can be rescued.")).toBeVisible();
  expect(await axeFaults(page)).toEqual([]);
  await button(page, "Rescue notes").click();
  await expect(page.getByText(/^300 notes were rescued/)).toBeVisible();
  await expect(cards(page).first()).toContainText("Entry 0.");
  expect(await axeFaults(page)).toEqual([]);

  await page.goto("/settings");
  const download = page.waitForEvent("download");
  await button(page, "Save the damaged file").click();
  expect((await download).suggestedFilename()).toMatch(/^damaged-notes-\d+\.db$/);
});

test("a start waits for a worker that still holds the library's files", async ({
  page,
  context,
}) => {
  await page.goto("/");
  await addNote(page, "rye");
  await leaveApp(page);
  await page.evaluate(() => {
    const hold = async () => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
      const file = (await pool.values().next()).value;
      while (!self.held) self.held = await file.createSyncAccessHandle().catch(() => null);
      postMessage("held");
    };
    const worker = new Worker(URL.createObjectURL(new Blob([`(${hold})()`])));
    Object.assign(window, { worker });
    return new Promise((resolve) =>
      worker.addEventListener("message", ({ data }) => resolve(data)),
    );
  });
  const next = await context.newPage();
  const started = next.waitForEvent("worker");
  await next.goto("/");
  await started;
  await next.waitForTimeout(1000);
  await page.close();
  await expectList(next, ["rye"]);
});
