import { expect, type Page } from "@playwright/test";
import { exportOf, noteSaying, pickToImport } from "./export-files";

export const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });
export const cards = (page: Page) => page.getByTestId("note-card");
export const chip = (page: Page, hasText: string) =>
  page.getByTestId("type-filter").filter({ hasText });

export const answer = (page: Page, name: string) =>
  page.getByRole("alertdialog").getByRole("button", { name, exact: true }).click();

export async function addNote(page: Page, body: string, { type = "", source = "" } = {}) {
  await button(page, "New note").click();
  await field(page, "Note").fill(body);
  if (type) {
    await button(page, "New type").click();
    await field(page, "Type name").fill(type);
    await page.keyboard.press("Enter");
  }
  if (source) await field(page, "Source").fill(source);
  await button(page, "Save").click();
  await expect(button(page, "New note")).toBeVisible();
}

/** Imports these records through Settings, and opens the list. */
export async function load(page: Page, notes: object[], types: object[] = []) {
  await page.goto("/settings");
  await pickToImport(page, exportOf(notes, types));
  await expect(page.getByText(`added ${notes.length},`)).toBeVisible({ timeout: 60_000 });
  await button(page, "Back").click();
  await expect(cards(page).first()).toBeVisible();
}

/** "Entry 0" is the newest. Their heights differ, as real cards' do. */
export const entries = (count: number) =>
  Array.from({ length: count }, (_, index) => {
    const createdAt = new Date(Date.UTC(2025, 0, 1) - index * 36_000_000).toISOString();
    return noteSaying(`Entry ${index}.${"\nmore".repeat(index % 4)}`, {
      createdAt,
      updatedAt: createdAt,
    });
  });

/** The cards in view, from the top. FlashList recycles them, so the document's order means nothing. */
export function cardsInView(page: Page) {
  return page.getByTestId("note-list").evaluate((list) => {
    const frame = list.getBoundingClientRect();
    return [...list.querySelectorAll('[data-testid="note-card"]')]
      .map((card) => ({ text: card.firstChild.textContent, box: card.getBoundingClientRect() }))
      .filter(({ box }) => box.bottom > frame.top && box.top < frame.bottom)
      .map(({ text, box }) => ({ text, top: Math.round(box.top) }))
      .sort((a, b) => a.top - b.top);
  });
}

export const expectList = (page: Page, texts: string[]) =>
  expect.poll(async () => (await cardsInView(page)).map(({ text }) => text)).toEqual(texts);
