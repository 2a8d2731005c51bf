import type { Page } from "@playwright/test";
import { axeFaults } from "./axe";
import { expect, test } from "./fixtures";
import { addNote, button } from "./steps";

const WORDS = ["alder", "birch", "cedar", "elm", "fir"];
const LONG_NOTE = "This is one sentence of a long note. ".repeat(600).slice(0, 19_999).concat("!");

const card = (page: Page) => page.getByTestId("review-card");

async function addNotes(page: Page, bodies: string[]) {
  await page.goto("/");
  for (const body of bodies) {
    await addNote(page, body);
    await expect(page.getByTestId("note-card").first()).toContainText(body.slice(0, 20));
  }
}

async function review(page: Page, bodies: string[]) {
  await addNotes(page, bodies);
  await button(page, "Random review").click();
}

/** Drags a finger from the middle of the screen, through the browser's own touch handling. */
async function drag(page: Page, dx: number, dy: number) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: [{ x: 250 + (dx * step) / 10, y: 450 + (dy * step) / 10 }],
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

/** Headless Chromium has no voices, so this stands in for its speech service. */
async function fakeSpeech(page: Page, voices: { voiceURI: string; localService: boolean }[]) {
  await page.addInitScript((listed) => {
    const speech = { queue: [], heard: [] };
    Object.assign(window, { speech, SpeechSynthesisUtterance: class {} });
    Object.assign(speechSynthesis, {
      getVoices: () => listed.map((voice, at) => ({ ...voice, lang: "en-US", default: at === 0 })),
      speak(utterance) {
        speech.queue.push(utterance);
        speech.heard.push({ text: utterance.text, voice: utterance.voice?.voiceURI });
      },
      cancel() {
        for (const utterance of speech.queue.splice(0)) {
          setTimeout(() => utterance.onerror({ error: "interrupted" }));
        }
      },
    });
  }, voices);
  return {
    heard: () => page.evaluate<{ text: string; voice?: string }[]>("speech.heard"),
    sounding: () => page.evaluate<number>("speech.queue.length"),
    finish: () => page.evaluate("speech.queue.shift().onend({})"),
  };
}

const VOICES = [
  { voiceURI: "remote", localService: false },
  { voiceURI: "installed", localService: true },
];

test("check 1: on a fresh install Random review shows its empty state", async ({ page }) => {
  await page.goto("/review");
  await expect(page.getByText(/^No notes yet/).filter({ visible: true })).toHaveCount(1);
  await expect(page.getByRole("heading", { name: "Random review" })).toBeVisible();
});

for (const [how, advance] of Object.entries({
  "taps on Next": (page: Page) => button(page, "Next").tap(),
  "swipes left": (page: Page) => drag(page, -180, 10),
})) {
  test(`check 5: with five notes, four ${how} show five distinct notes`, async ({ page }) => {
    await review(page, WORDS);
    const shown = [await card(page).innerText()];
    while (shown.length < 5) {
      await advance(page);
      await expect(card(page)).not.toHaveText(shown.at(-1));
      shown.push(await card(page).innerText());
    }
    expect(shown.sort()).toEqual(WORDS);
  });
}

test("a long card scrolls under a finger, and can still be swiped", async ({ page }) => {
  await review(page, [LONG_NOTE]);
  const scrolled = () => page.getByTestId("review-scroll").evaluate((view) => view.scrollTop);
  await card(page).waitFor();
  await drag(page, -40, -250);
  await expect.poll(scrolled).toBeGreaterThan(100);
  await expect(page.getByText("Add more notes")).toBeHidden();

  await drag(page, -180, 0);
  await expect(page.getByText("Add more notes")).toBeVisible();
  expect(await scrolled()).toBe(0);
});

test("a long card that is flipped and flipped back is at the same place", async ({ page }) => {
  await review(page, [LONG_NOTE]);
  const scrolled = () => page.getByTestId("review-scroll").evaluate((view) => view.scrollTop);
  await card(page).waitFor();
  await page
    .getByTestId("review-scroll")
    .evaluate((view) => Object.assign(view, { scrollTop: 3000 }).scrollTop);
  await expect.poll(scrolled).toBe(3000);
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await card(page).press("Enter");
  await expect(page.getByTestId("byline")).toBeInViewport();
  await card(page).press("Enter");
  await expect.poll(scrolled).toBe(3000);
});

test("a tap or a key flips the card, and a mouse's drag does not", async ({ page }) => {
  await review(page, ["alder"]);
  await card(page).tap();
  await expect(card(page)).toContainText("No source");
  await card(page).press("Enter");
  await expect(card(page)).toHaveText("alder");

  // Hovering waits for the card to finish turning.
  await card(page).hover({ position: { x: 234, y: 112 } });
  await page.mouse.down();
  await page.mouse.move(200, 200, { steps: 5 });
  await page.mouse.move(245, 200, { steps: 5 });
  await page.mouse.up();
  await expect(card(page)).toHaveAttribute("aria-expanded", "false");
});

test("axe finds nothing on either face of a card", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await review(page, [LONG_NOTE]);
  for (const flipped of ["false", "true"]) {
    await expect(card(page)).toHaveAttribute("aria-expanded", flipped);
    expect(await axeFaults(page)).toEqual([]);
    await card(page).press("Enter");
  }
});

for (const [when, voices, voice] of [
  ["with an on-device voice", VOICES, "installed"],
  ["when the voice list never comes", [], undefined],
] as const) {
  test(`check 6: Listen speaks ${when}, and Stop ends it`, async ({ page }) => {
    const speech = await fakeSpeech(page, [...voices]);
    await addNotes(page, ["alder"]);
    await page.getByTestId("note-card").click();
    await button(page, "Listen").click();
    await expect.poll(speech.heard).toEqual([{ text: "alder", voice }]);

    await button(page, "Stop").click();
    expect(await speech.sounding()).toBe(0);
    await expect(button(page, "Listen")).toBeVisible();
    await expect(page.getByText("Could not read aloud")).toBeHidden();
  });
}

test("a card of 20,000 characters is read to its end", async ({ page }) => {
  const speech = await fakeSpeech(page, VOICES);
  await review(page, [LONG_NOTE]);
  await button(page, "Listen").click();
  await expect.poll(speech.sounding).toBe(1);
  while ((await speech.sounding()) === 1) await speech.finish();
  expect((await speech.heard()).map(({ text }) => text).join("")).toBe(LONG_NOTE);
  await expect(button(page, "Listen")).toBeVisible();
});
