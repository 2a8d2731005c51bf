import { axeFaults } from "./axe";
import { exportOf, noteSaying, pickToImport, typeNamed } from "./export-files";
import { expect, test } from "./fixtures";
import { answer, button, cards, chip, field, load } from "./steps";

/** Opens every screen, sheet and dialog, and calls `check` on each. */
async function tour(page, check) {
  const open = async (name, title = name) => {
    await button(page, name).click();
    await check(title);
  };
  await page.goto("/");
  await expect(button(page, "New note")).toBeVisible();
  await check("empty list");
  const types = [
    typeNamed("Idea"),
    { ...typeNamed("A type with a name of forty characters!!"), color: "#000" },
  ];
  const notes = types.map(({ id }, index) =>
    noteSaying(`Note ${index}, with https://example.org/${"long".repeat(30)}`, {
      typeId: id,
      source: index ? "A very long source ".repeat(10).trim() : "Book",
    }),
  );
  await load(page, notes, types);
  await check("list");
  await open("Filter by source");
  await page.getByRole("dialog").getByRole("button", { name: /^Book/ }).click();
  await open("Read");
  await button(page, "Back").click();
  await button(page, "Clear source filter").click();
  await chip(page, "Idea").click();
  await check("filtered list");
  await chip(page, "Idea").click();
  await open("All types");
  await button(page, "Close").click();
  await open("Go to month");
  await button(page, "Close").click();
  await button(page, "Search").click();
  await field(page, "Search notes").fill("note");
  await check("search");
  await button(page, "Close search").click();
  await button(page, "Select").click();
  await open("Select all");
  await open("Change type");
  await button(page, "Close").click();
  await button(page, "End selection").click();

  await button(page, "New note").click();
  await field(page, "Note").fill(notes[0].body);
  await check("editor");
  await open("New type");
  await open("Cancel", "question");
  await answer(page, "Discard");
  await cards(page).first().getByRole("button").first().click();
  await check("note");
  await button(page, "Delete").click();
  await answer(page, "Delete");
  await check("snackbar");
  for (const screen of ["Random review", "Sync"]) {
    await open(screen);
    await button(page, "Back").click();
  }
  await open("Settings");
  await open("Manage types");
  await open("Idea", "type sheet");
  await button(page, "Close").click();
  await button(page, "Back").click();
  for (const screen of ["Manage sources", "Recently deleted", "Recent problems"]) {
    await open(screen);
    await button(page, "Back").click();
  }
  await page.goto("/share?text=shared");
  await expect(field(page, "Note")).toBeVisible();
  await check("share");
}

test.use({ contextOptions: { reducedMotion: "reduce" } });
test.slow();

for (const colorScheme of ["light", "dark"] as const) {
  test(`axe finds nothing on any screen, ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await tour(page, async (screen) => {
      await page.waitForTimeout(150);
      // The dark theme differs only in its colours.
      const faults = await axeFaults(page, colorScheme === "dark" ? "color-contrast" : undefined);
      expect.soft(faults, screen).toEqual([]);
    });
  });
}

test("axe finds nothing on the bar that shows long work", async ({ page }) => {
  await page.goto("/settings");
  await expect(button(page, "Manage types")).toBeVisible();
  // A file that never arrives keeps the bar in view.
  await page.evaluate(() => {
    Blob.prototype.arrayBuffer = () => new Promise(() => {});
  });
  await pickToImport(page, exportOf([noteSaying("Slow")]));
  await expect(page.getByRole("progressbar")).toBeVisible();
  expect(await axeFaults(page)).toEqual([]);
});

test("at 320 px every control is 44 px or more, and nothing pushes the page sideways", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await tour(page, async (screen) => {
    const faults = await page.evaluate(() => {
      const controls = document.querySelectorAll(
        'button, input, [role="radio"], [role="checkbox"]',
      );
      const small = [...controls].filter((control) => {
        const { width, height } = control.getBoundingClientRect();
        return (
          control.checkVisibility() && !control.closest("[inert]") && Math.min(width, height) < 44
        );
      });
      const wide = document.documentElement.scrollWidth > 320 ? ["the page"] : [];
      return [...wide, ...small.map((control) => control.ariaLabel ?? control.textContent)];
    });
    expect.soft(faults, screen).toEqual([]);
  });
});

test("with less motion asked for, a sheet is in place from its first frame", async ({ page }) => {
  await load(page, [noteSaying("One")]);
  const places = page.evaluate(async () => {
    const seen = new Set<number>();
    for (let frames = 0; frames < 30; await new Promise(requestAnimationFrame)) {
      const top = document.querySelector('[role="dialog"] input')?.getBoundingClientRect().top;
      if (top === undefined || top >= innerHeight) continue;
      seen.add(top);
      frames++;
    }
    return seen.size;
  });
  await button(page, "Filter by source").click();
  expect(await places).toBe(1);
});

test("the space bar works a chip, and focus comes back from a sheet", async ({ page }) => {
  await load(page, [noteSaying("One")]);
  await chip(page, "No type").press("Space");
  await expect(chip(page, "No type")).toBeChecked();
  await button(page, "Filter by source").press("Enter");
  await page.getByRole("button", { name: /^No source/ }).press("Space");
  await expect(button(page, "Filter by source")).toHaveText("No source");
  await expect(button(page, "Filter by source")).toBeFocused();
});
