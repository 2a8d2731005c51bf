import { expect, test } from "./fixtures";

// CI also runs this file against the command installed from the tarball.
test("the served app saves a note, and still has it after a reload", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("button", { name: "New note", exact: true }).first().click();
  await page.getByRole("textbox", { name: "Note", exact: true }).fill("Water the fig tree");
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByTestId("note-card")).toContainText("Water the fig tree");

  await page.reload();
  await expect(page.getByTestId("note-card")).toContainText("Water the fig tree");
});
