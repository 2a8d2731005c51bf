import { noteSaying } from "./export-files";
import { expect, test } from "./fixtures";
import { button, entries, expectList, field, load } from "./steps";

test("the index gives the same notes once the browser has stored and read it", async ({ page }) => {
  await page.clock.install();
  await load(page, entries(600));
  // The index is made shortly after a change.
  await page.clock.runFor(2000);
  await button(page, "Search").click();
  for (const number of [3, 250, 590]) {
    await field(page, "Search notes").fill(`"entry ${number}."`);
    await expectList(page, [`Entry ${number}.${"\nmore".repeat(number % 4)}`]);
  }
});

const FILLERS = [
  "ഇന്നലെ വൈകുന്നേരം ഞങ്ങൾ കടപ്പുറത്ത് പോയി ",
  "நேற்று மாலை நாங்கள் கடற்கரைக்குச் சென்றோம் ",
  "เมื่อวานเราไปทะเลกัน",
  "昨天傍晚我们去了海边，",
  "ذهبنا إلى الشاطئ مساء أمس ",
  "WOMM MAMMOTH WWWWWWWWWWWWWWWW ",
  "достопримечательностями широкомасштабными ",
  "👨‍👩‍👧 😀😀😀 ",
];

test("the match is within its card's four lines, in any script", async ({ page }) => {
  // Tall enough for every card to be drawn.
  await page.setViewportSize({ width: 320, height: 5000 });
  const notes = FILLERS.flatMap((filler) =>
    [1, 2, 4].map((times) => noteSaying(`${filler.repeat(times)}heron ${filler.repeat(4)}`)),
  );
  await load(page, notes);
  await button(page, "Search").click();
  await field(page, "Search notes").fill("heron");
  const matches = page.getByTestId("match");
  await expect(matches).toHaveCount(notes.length);
  const hidden = await matches.evaluateAll((all) =>
    all
      .filter((match) => {
        const lines = match.parentElement.getBoundingClientRect();
        return match.getBoundingClientRect().top + 8 > lines.bottom;
      })
      .map((match) => match.parentElement.textContent),
  );
  expect(hidden).toEqual([]);
});
