import type { PickedFile } from "../files/picked-file";
import { type OnProgress, progressBetween } from "../library/progress";
import { isBlank } from "../text/characters";
import { decodeText } from "../text/utf8";
import { Reading } from "./plain-note";
import { looksLikeFlomo, readFlomo } from "./readers/flomo";
import { looksLikeKeepNote, readKeepNote } from "./readers/keep";
import { looksLikeClippings, readKindle } from "./readers/kindle";
import {
  isNotebookTable,
  looksLikeNotebookPage,
  readNotebookPage,
  readNotebookTable,
} from "./readers/kindle-notebook";
import { isReadwise } from "./readers/readwise";
import { checkEntryCount, MAX_TEXT_BYTES, RefusedFileError } from "./refusal";
import { namesTextColumn, readTable, type Table } from "./table/table";
import { listZip, startsLikeZip, unpackEach, type ZipEntry } from "./zip";

/** A table is read only once it is settled which column is which. */
export type OpenedFile =
  | { kind: "kindle" | "notebook" | "keep" | "flomo"; reading: Reading }
  | { kind: "readwise" | "spreadsheet"; table: Table };

/** Enough to tell a file's kind, also past the styles at the top of flomo's page. */
const HEAD_BYTES = 2 ** 18;
const OWN_EXPORT = /"format"\s*:\s*"notes-export"/;
/** Pictures, PDFs and the like, for which no way of saving as text would help. */
const NOT_TEXT = /^(?:%PDF|\{\\rtf)|^[^\0]{0,200}\0\0|^.{0,12}(?:JFIF|Exif|GIF8|WEBP)/s;
/** How an Excel file from before 2007 starts. */
const OLD_WORKBOOK = [0xd0, 0xcf, 0x11, 0xe0];
/** A file inside a workbook of Excel, LibreOffice or Numbers. */
const WORKBOOK_PART = /^(?:xl\/workbook\.|content\.xml$|Index\/Tables\/)/;

type TextKind = "own-export" | "kindle" | "notebook" | "keep" | "flomo" | "table";

/** "table" is any text that is neither JSON nor a page. */
function kindOfText(text: string): TextKind | null {
  const head = text.slice(0, HEAD_BYTES);
  if (looksLikeClippings(head)) return "kindle";
  if (/^\s*(?:\{\s*"|\[\s*[{"])/.test(head)) {
    if (OWN_EXPORT.test(text)) return "own-export";
    return looksLikeKeepNote(head) ? "keep" : null;
  }
  if (looksLikeFlomo(text)) return "flomo";
  if (looksLikeNotebookPage(head)) return "notebook";
  return /^\s*<(?:[!?]|html)/i.test(head) ? null : "table";
}

function decode(bytes: Uint8Array): string {
  try {
    return decodeText(bytes);
  } catch (error) {
    const isBadText = (error as Error).name === "TypeError";
    throw isBadText ? new RefusedFileError({ kind: "not-utf8" }) : error;
  }
}

/** For telling a kind only, so a letter that is cut in two does no harm. */
const roughText = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);

/** macOS adds a hidden file of its own beside each one that it zips. */
function withExtension(entries: readonly ZipEntry[], extension: RegExp): ZipEntry[] {
  return entries.filter(({ name }) => extension.test(name) && !/(?:^|\/)\._/.test(name));
}

const KEEP_FILE = /\.json$/i;
/** Takeout once gave each note as a page alone. */
const KEEP_PAGE = /(?:keep|notizen)\/[^/]+\.html$/i;
const FLOMO_FILE = /\.html?$/i;
const folderOf = ({ name }: ZipEntry): string => name.slice(0, name.lastIndexOf("/") + 1);

async function openKeepZip(
  file: PickedFile,
  entries: readonly ZipEntry[],
  onProgress?: OnProgress,
): Promise<Reading | null> {
  const reading = new Reading();
  const keepFolders = new Set<string>();
  const others: ZipEntry[] = [];
  checkEntryCount(entries.length);
  await unpackEach(file, entries, onProgress, (content, entry) => {
    let json = "";
    try {
      json = decodeText(content);
    } catch {
      // It is counted below, if it lies among the notes.
    }
    if (looksLikeKeepNote(json)) {
      keepFolders.add(folderOf(entry));
      readKeepNote(json, reading);
    } else others.push(entry);
  });
  reading.leaveOut("unreadable", others.filter((entry) => keepFolders.has(folderOf(entry))).length);
  return keepFolders.size > 0 ? reading : null;
}

async function openZip(file: PickedFile, onProgress?: OnProgress): Promise<OpenedFile> {
  const entries = await listZip(file);
  const holds = (name: RegExp): boolean => entries.some((entry) => name.test(entry.name));
  if (holds(WORKBOOK_PART)) throw new RefusedFileError({ kind: "workbook" });
  const keep = await openKeepZip(file, withExtension(entries, KEEP_FILE), onProgress);
  if (keep) return { kind: "keep", reading: keep };
  const pages: string[] = [];
  const unpacking = progressBetween(onProgress, 0, 0.2);
  await unpackEach(file, withExtension(entries, FLOMO_FILE), unpacking, (content) => {
    // An attached page need not be UTF-8, so only flomo's own is held to that.
    if (looksLikeFlomo(roughText(content))) pages.push(decode(content));
  });
  if (pages.length === 0) {
    throw new RefusedFileError({ kind: holds(KEEP_PAGE) ? "old-takeout" : "zip-without-notes" });
  }
  const reading = new Reading();
  await readFlomo(pages.join(""), reading, progressBetween(onProgress, 0.2, 1));
  return { kind: "flomo", reading };
}

/** Reads another app's file, whose kind is told from its content, or throws a `RefusedFileError`. */
export async function openFile(file: PickedFile, onProgress?: OnProgress): Promise<OpenedFile> {
  const head = await file.read(0, HEAD_BYTES);
  if (startsLikeZip(head)) return openZip(file, onProgress);
  if (OLD_WORKBOOK.every((byte, at) => head[at] === byte)) {
    throw new RefusedFileError({ kind: "workbook" });
  }
  if (NOT_TEXT.test(roughText(head.subarray(0, 256))))
    throw new RefusedFileError({ kind: "unknown" });
  if (file.size > MAX_TEXT_BYTES) {
    const isOwn = kindOfText(roughText(head)) === "own-export";
    throw new RefusedFileError({ kind: isOwn ? "own-export" : "too-much-text" });
  }
  const text = decode(await file.read(0, file.size));
  if (isBlank(text)) throw new RefusedFileError({ kind: "empty" });
  const kind = kindOfText(text);
  if (kind === null || kind === "own-export")
    throw new RefusedFileError({ kind: kind ?? "unknown" });
  if (kind === "kindle") return { kind, reading: await readKindle(text, onProgress) };
  if (kind === "notebook") return { kind, reading: await readNotebookPage(text, onProgress) };
  if (kind === "table") {
    const table = await readTable(text, progressBetween(onProgress, 0, 0.8));
    if (isNotebookTable(table)) {
      const reading = await readNotebookTable(table, progressBetween(onProgress, 0.8, 1));
      return { kind: "notebook", reading };
    }
    return { kind: isReadwise(table) ? "readwise" : "spreadsheet", table };
  }
  const reading = new Reading();
  if (kind === "keep") readKeepNote(text, reading);
  else await readFlomo(text, reading, onProgress);
  return { kind, reading };
}

/** Of a zip, one file in each of so many folders is looked at. */
const FOLDERS_TRIED = 50;

async function zipHoldsNotes(file: PickedFile): Promise<boolean> {
  const entries = await listZip(file);
  let found = false;
  for (const extension of [KEEP_FILE, FLOMO_FILE]) {
    const byFolder = new Map(withExtension(entries, extension).map((e) => [folderOf(e), e]));
    await unpackEach(file, [...byFolder.values()].slice(0, FOLDERS_TRIED), undefined, (content) => {
      const kind = kindOfText(roughText(content.subarray(0, HEAD_BYTES)));
      found ||= kind === "keep" || kind === "flomo";
    });
  }
  return found || withExtension(entries, KEEP_PAGE).length > 0;
}

/** Reads only a file's start or a few files of a zip, for Import to say where the file belongs. */
export async function isFromAnotherApp(file: PickedFile): Promise<boolean> {
  const head = await file.read(0, HEAD_BYTES);
  if (startsLikeZip(head)) {
    return zipHoldsNotes(file).catch((error: unknown) => {
      if (error instanceof RefusedFileError) return false;
      throw error;
    });
  }
  const text = roughText(head);
  const kind = kindOfText(text);
  return kind === "table" ? namesTextColumn(text) : kind !== null && kind !== "own-export";
}
