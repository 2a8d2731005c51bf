import { writeFileSync } from "node:fs";
import { expect, type Page } from "@playwright/test";

/** Leaves the app for a page of its origin that does not hold SQLite's files. */
export async function leaveApp(page: Page): Promise<void> {
  await page.goto(new URL("/metadata.json", page.url()).href);
  await expect
    .poll(() => page.evaluate(async () => (await navigator.locks.query()).held))
    .toEqual([]);
}

/** Leaves the app, and writes the file at `path` over the start of the library's own. */
export async function overwriteLibrary(page: Page, path: string): Promise<void> {
  await leaveApp(page);
  await page.setContent("<input type=file>");
  await page.locator("input").setInputFiles(path);
  await page.locator("input").evaluate(async ({ files }: HTMLInputElement) => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
    for await (const [, handle] of pool as unknown as AsyncIterable<
      [string, FileSystemFileHandle]
    >) {
      if ((await (await handle.getFile()).slice(0, 10).text()) !== "/notes.db\0") continue;
      const file = await handle.createWritable({ keepExistingData: true });
      await file.write({ type: "write", position: 4096, data: files?.[0] });
      await file.close();
    }
  });
}

/** Zeroes the library's header, by way of a new file at `scratchPath`. */
export function damageLibrary(page: Page, scratchPath: string): Promise<void> {
  writeFileSync(scratchPath, new Uint8Array(512));
  return overwriteLibrary(page, scratchPath);
}
