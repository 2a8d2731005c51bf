import { exportOf, pickToImport } from "./export-files";
import { expect, test } from "./fixtures";
import { button, entries, expectList, field } from "./steps";

test("notes saved during an import, and a draft, are there after a kill", async ({ profile }) => {
  const page = await profile.open("/share?text=shared%20words");
  await expect(page).toHaveURL(/draftId/);
  await page.goto("/settings");
  // Holds the import in its transaction, as a long one would be.
  await page.evaluate(() => {
    const post = Worker.prototype.postMessage;
    let held = false;
    Worker.prototype.postMessage = function (message, ...rest) {
      if (held || !JSON.stringify(message).includes("Entry 0.")) post.call(this, message, ...rest);
      else held = window.importHeld = true;
    };
  });
  await pickToImport(page, exportOf(entries(3)));
  await page.waitForFunction("window.importHeld");
  await button(page, "Back").click();
  await field(page, "Note").fill("shared and saved");
  await button(page, "Save").click();
  await expect(page.getByText("1 saved note is waiting")).toBeVisible();
  await page.waitForTimeout(400);
  await button(page, "New note").click();
  await field(page, "Note").fill("saved too");
  await button(page, "Save and add another").click();
  await expect(page.getByText("1 saved", { exact: true })).toBeVisible();
  await field(page, "Note").fill("half a thou");
  // A person takes longer than this to do anything after a key.
  await page.waitForTimeout(500);
  const session = await page.context().newCDPSession(page);
  await Promise.all([page.waitForEvent("crash"), void session.send("Page.crash").catch(() => {})]);

  const next = await profile.open();
  await expect(field(next, "Note")).toHaveValue("half a thou");
  await button(next, "Save").click();
  await expectList(next, ["half a thou", "saved too", "shared and saved"]);
});
