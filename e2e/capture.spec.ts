import { expect, test } from "./fixtures";
import { addNote, answer, button, cards, chip, expectList, field } from "./steps";

const countTaps = (page) =>
  page.evaluate(() => {
    window.taps = 0;
    addEventListener("pointerdown", () => window.taps++, true);
  });

test("a labelled note takes two taps and the typing", async ({ page }) => {
  await page.goto("/");
  await addNote(page, "first", { type: "Idea" });
  await countTaps(page);
  await button(page, "New note").tap();
  await expect(field(page, "Note")).toBeFocused();
  await page.keyboard.type("second");
  await button(page, "Save").tap();
  await expect(chip(page, "Idea")).toHaveText("Idea 2");
  expect(await page.evaluate("taps")).toBe(2);
});

test("check 3: the share link opens the sheet, and one tap saves with the last-used type", async ({
  page,
}) => {
  await page.goto("/");
  await addNote(page, "first", { type: "Quote" });
  await page.goto(
    `/share?${new URLSearchParams({ title: "Rye loaves", text: "https://www.example.org/rye" })}`,
  );
  await expect(field(page, "Source")).toHaveValue("example.org");
  await countTaps(page);
  await button(page, "Save").tap();
  await expectList(page, ["Rye loaves", "first"]);
  await expect(cards(page).first()).toContainText("example.org/rye");
  await expect(chip(page, "Quote")).toHaveText("Quote 2");
  expect(await page.evaluate("taps")).toBe(1);

  await page.reload();
  await expect(cards(page)).toHaveCount(2);
  await expect(field(page, "Note")).toBeHidden();
});

test("markup in a shared text stays text, and a broken link opens the list", async ({ page }) => {
  const text = '<img src=x onerror="alert(1)"> 100% & more';
  await page.goto(`/share?${new URLSearchParams({ text })}`);
  await button(page, "Save").click();
  await expectList(page, [text]);
  for (const path of ["/no/such/screen", "/note/%E0%A4%A"]) {
    await page.goto(path);
    await expect(page.getByRole("heading").first()).toBeVisible();
  }
});

test("a page killed in mid-sentence gives the draft back, ready to carry on", async ({
  profile,
}) => {
  const page = await profile.open();
  await button(page, "New note").click();
  await page.getByRole("radio", { name: "To-do" }).click();
  await field(page, "Source").fill("Garden");
  await field(page, "Note").pressSequentially("oil the hin", { delay: 30 });
  // A person takes longer than this to do anything after a key.
  await page.waitForTimeout(300);
  const session = await page.context().newCDPSession(page);
  await Promise.all([page.waitForEvent("crash"), void session.send("Page.crash").catch(() => {})]);

  const next = await profile.open();
  await expect(field(next, "Note")).toBeFocused();
  await next.keyboard.type("ge");
  await expect(field(next, "Note")).toHaveValue("oil the hinge");
  await expect(field(next, "Source")).toHaveValue("Garden");
  await expect(next.getByRole("radio", { name: "To-do" })).toBeChecked();
});

test("reloading the editor's page gives one editor, with the draft", async ({ page }) => {
  await page.goto("/new");
  await field(page, "Note").fill("see https://example.org");
  await expect(button(page, "example.org")).toBeVisible();
  await page.waitForTimeout(300);
  await page.reload();
  await expect(field(page, "Note")).toHaveValue("see https://example.org");
  await button(page, "Save").click();
  await expectList(page, ["see example.org"]);
});

test("reloading an edit or a share gives its one form back, and asks nothing", async ({ page }) => {
  async function typeReloadAndSave(text) {
    await field(page, "Note").fill(text);
    await page.waitForTimeout(300);
    await page.reload();
    await expect(field(page, "Note")).toHaveValue(text);
    await button(page, "Save").click();
    await expectList(page, [text]);
  }
  await page.goto("/share?text=door");
  await typeReloadAndSave("blue door");
  await cards(page).click();
  await button(page, "Edit").click();
  await typeReloadAndSave("green door");
});

test("the browser's Back asks before discarding, each time", async ({ page }) => {
  await page.goto("/");
  await button(page, "New note").click();
  await expect(page).toHaveURL(/new/);
  await field(page, "Note").pressSequentially("seeds");
  await page.goBack();
  await answer(page, "Keep editing");
  await expect(field(page, "Note")).toHaveValue("seeds");
  await expect(page).toHaveURL(/new/);
  await page.goBack();
  await answer(page, "Discard");
  await expect(page.getByText("No notes yet")).toBeVisible();
});

test("Escape cancels and Ctrl+Enter saves", async ({ page }) => {
  await page.goto("/new");
  await field(page, "Note").fill("by");
  await page.keyboard.press("Escape");
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(page.getByRole("alertdialog")).toBeHidden();
  await expect(field(page, "Note")).toBeFocused();
  await page.keyboard.type(" keys");
  await page.keyboard.press("Control+Enter");
  await expectList(page, ["by keys"]);
});

test("a double click on Save makes one note and opens nothing else", async ({ page }) => {
  await page.goto("/new");
  await field(page, "Note").fill("once");
  await button(page, "Save").dblclick({ delay: 100, position: { x: 70, y: 12 } });
  await expectList(page, ["once"]);
  await expect(field(page, "Note")).toBeHidden();

  await button(page, "Filter by source").dblclick({ delay: 100 });
  await expect(page.getByRole("dialog")).toBeVisible();
});

test("saving while an input method composes leaves each note its own text", async ({ page }) => {
  await page.goto("/new");
  await expect(field(page, "Note")).toBeFocused();
  const session = await page.context().newCDPSession(page);
  const compose = (text) =>
    session.send("Input.imeSetComposition", {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  await page.keyboard.insertText("안녕");
  await compose("하");
  await compose("한");
  await button(page, "Save and add another").tap();
  await expect(field(page, "Note")).toBeFocused();
  await compose("cha");
  await page.keyboard.insertText("茶");
  await button(page, "Save").tap();
  await expectList(page, ["茶", "안녕한"]);
});

test("right-to-left text runs from the right, in the editor and on its card", async ({ page }) => {
  await page.goto("/new");
  await field(page, "Note").fill("שלום עולם");
  await expect(field(page, "Note")).toHaveCSS("direction", "rtl");
  await button(page, "Save").click();
  await expect(cards(page).getByText("שלום עולם")).toHaveCSS("direction", "rtl");
});

test("Save stays in view when a keyboard leaves little room", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 300 });
  await page.goto("/new");
  await field(page, "Note").fill("line\n".repeat(60));
  await expect(button(page, "Save")).toBeInViewport({ ratio: 1 });
});

test("the caret follows Enter in a checklist and Comment, and Edit scrolls to it", async ({
  page,
}) => {
  await page.goto("/new");
  const note = field(page, "Note");
  await button(page, "Checklist").tap();
  await expect(button(page, "Save")).toBeDisabled();
  await page.keyboard.type("rye\nsalt\n\nlater");
  await page.keyboard.press("Control+Home");
  await page.keyboard.press("End");
  await page.keyboard.type("\noats");
  await expect(note).toHaveValue("- [ ] rye\n- [ ] oats\n- [ ] salt\nlater");

  const passage = `${"line\n".repeat(80)}end`;
  const hiddenBelow = () =>
    note.evaluate((box) => box.scrollHeight - box.scrollTop - box.clientHeight);
  await note.fill(`${passage}\nhttps://example.org`);
  await button(page, "Comment").tap();
  await page.keyboard.type("why");
  await expect(note).toHaveValue(`${passage}\n\n✎ why\n\nhttps://example.org`);
  await button(page, "Save").tap();
  await cards(page).click({ position: { x: 100, y: 20 } });
  await button(page, "Edit").tap();
  await expect.poll(hiddenBelow).toBeLessThan(30);
});
