// Files as other apps write them. The words are our own.
import { strToU8, zipSync } from "fflate";
import { addNotes } from "@/core/importers/add-notes";
import { openFile } from "@/core/importers/open-file";
import { bodyOf, previewFile } from "@/core/importers/preview";
import { fileOf } from "./sync";

export const BOOK = "Salt Roads (Reed, Ann)";
export const ADDED = "Added on Thursday, August 22, 2024 6:10:53 PM";

export function clipping(detail: string, text: string, book = BOOK) {
  return `\ufeff${book}\r\n${detail}\r\n\r\n${text}\r\n==========\r\n`;
}

export function highlight(location: string, text: string, added = ADDED) {
  return clipping(`- Your Highlight on Location ${location} | ${added}`, text);
}

export function kindleNote(location: string, text: string, added = ADDED) {
  return clipping(`- Your Note on Location ${location} | ${added}`, text);
}

/** The phone app's export. A heading that starts with "Highlight" gets its colour. */
export function notebookPage(...annotations: [heading: string, text: string][]) {
  const html = annotations.map(
    ([heading, text]) => `<div class="noteHeading">
      ${heading.replace(/^Highlight/, '$& (<span class="highlight_yellow">yellow</span>)')}
    </div><div class="noteText">
      ${text}
    </div>`,
  );
  return `<?xml version="1.0"?><html><body><div class="notebookFor">Notebook for</div>
    <div class="bookTitle">Salt Roads</div><div class="authors">Reed, Ann</div>
    <div class="citation">Citation: Reed, A.</div><div class="sectionHeading">One</div>
    ${html.join("")}</body></html>`;
}

export function keepNote(fields: object) {
  return JSON.stringify({
    color: "DEFAULT",
    isTrashed: false,
    title: "",
    createdTimestampUsec: Date.UTC(2023, 6, 27, 2, 51) * 1000,
    userEditedTimestampUsec: Date.UTC(2023, 7, 1) * 1000,
    ...fields,
  });
}

export function flomoPage(...memos: [time: string, content: string, files?: string][]) {
  const html = memos.map(
    ([time, content, files = ""]) => `
    <div class="memo">
      <div class="time">${time}</div>
      <div class="content">${content}</div>
      <div class="files">${files}</div>
    </div>`,
  );
  return `<html><head><style>.memo { color: red }</style></head><body>
    <header><div class="name">@ann</div></header><div class="memos">${html.join("")}</div>
    <script>render()</script></body></html>`;
}

export function zipOf(files: Record<string, string | Uint8Array>, level: 0 | 6 = 6) {
  const entries = Object.entries(files).map(([name, content]) => [
    name,
    typeof content === "string" ? strToU8(content) : content,
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level }));
}

/** `answer` changes the layout that a table's header suggests. */
export async function previewOf(content: string | Buffer, answer = (layout) => layout) {
  const file = await openFile(fileOf(content));
  const layout = "table" in file ? answer(file.table.suggested) : undefined;
  const preview = await previewFile(file, layout);
  return {
    ...preview,
    notes: preview.notes.map((note) => ({ ...note, body: bodyOf(note) })),
    bodies: preview.notes.map(bodyOf),
    omitted: Object.fromEntries(preview.leftOut),
  };
}

export const OWN_TYPES = {
  quote: { name: "Quote", color: "#2563eb" },
  idea: { name: "Idea", color: "#d97706" },
};

export async function bringIn(store, content: string | Buffer, options = {}) {
  return addNotes(store, await previewOf(content), { ...OWN_TYPES, ...options });
}

export function localTime(text: string) {
  return new Date(text).getTime();
}
