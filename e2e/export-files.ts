import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";

const STAMP = "2025-05-01T12:00:00.000Z";

export const typeNamed = (name: string) => ({
  id: randomUUID(),
  name,
  color: "#2563eb",
  createdAt: STAMP,
  updatedAt: STAMP,
  deleted: false,
});

export const noteSaying = (body: string, fields = {}) => ({
  id: randomUUID(),
  body,
  typeId: null,
  source: "",
  createdAt: STAMP,
  updatedAt: STAMP,
  deleted: false,
  deviceId: "elsewhere",
  ...fields,
});

export const exportOf = (notes: object[], types: object[] = []) =>
  JSON.stringify({
    format: "notes-export",
    version: 1,
    exportedAt: STAMP,
    deviceId: "elsewhere",
    types,
    notes,
  });

/** Taps Import in Settings and picks a file with this content. */
export async function pickToImport(page: Page, content: string | Buffer, name = "a.echonotes") {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Import" }).click();
  await (await chooser).setFiles({ name, mimeType: "", buffer: Buffer.from(content) });
}
