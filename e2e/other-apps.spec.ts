import { readFile } from "node:fs/promises";
import { strToU8, zipSync } from "fflate";
import { axeFaults } from "./axe";
import { expect, test } from "./fixtures";
import { button, cards } from "./steps";

test("a zip comes in, and a browser that cannot share downloads the note", async ({ page }) => {
  const note = { textContent: "Tides 🌊 https://example.org/tides", labels: [{ name: "Sea" }] };
  const files = {
    "Keep/a.png": new Uint8Array(2 ** 20),
    "Keep/a.json": strToU8(JSON.stringify(note)),
  };
  await page.addInitScript(() => Object.assign(navigator, { share: undefined }));
  await page.goto("/");
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Bring in notes").click();
  const buffer = Buffer.from(zipSync(files, { level: 0 }));
  await (await chooser).setFiles({ name: "takeout.zip", mimeType: "application/zip", buffer });
  await expect(page.getByText("1 new note")).toBeVisible();
  expect(await axeFaults(page)).toEqual([]);
  await button(page, "Add notes").click();
  await expect(page.getByText("added 1 ")).toBeVisible();
  await button(page, "Show notes").click();

  await cards(page).getByText("Tides").click();
  const download = page.waitForEvent("download");
  await button(page, "Share").click();
  const file = await download;
  expect(file.suggestedFilename()).toBe("notes.md");
  expect(await readFile(await file.path(), "utf8")).toBe(`## example.org\n\n${note.textContent}\n`);
});
