import { hashText } from "../library/hashes";
import { storedRows } from "../rescue/stored-rows";
import { isBlank } from "../text/characters";
import { encodeText } from "../text/utf8";
import type { DraftRow } from "./draft-rows";

/** What stands before and after the typed text in a stored draft. */
const BEFORE_BODY = '"fields":{"body":"';
const AFTER_BODY = '","source":"';

/** JSON allows no bare line break in a string, so a draft with a gap never passes for a whole one. */
function withGapsMarked(text: string): string {
  return text.replace(/\0+/g, "…\n");
}

/** The first string called `name` in broken JSON. It may lack its end. */
function stringCalled(name: string, text: string): string {
  const [, escaped = ""] = new RegExp(`"${name}":"((?:[^"\\\\]|\\\\.)*)`, "s").exec(text) ?? [];
  return escaped.replace(/\\(["\\/bfnrt]|u[0-9a-f]{4})/g, (code) => JSON.parse(`"${code}"`));
}

/** The words of a draft that cannot be parsed: all of its text, if they cannot be told apart. */
export function salvageWords(broken: string): { body: string; source: string } | null {
  if (isBlank(broken)) return null;
  const text = withGapsMarked(broken);
  const start = text.indexOf(BEFORE_BODY);
  if (start < 0) return { body: text, source: "" };
  const body = stringCalled("body", text.slice(start));
  const source = stringCalled("source", text.slice(start));
  return isBlank(body + source) ? null : { body, source };
}

/** The pages in which some draft's text ends. A library has thousands of others. */
function pagesWithDrafts(file: Uint8Array, pageBytes: number): Uint8Array[] {
  const ending = encodeText(AFTER_BODY);
  const starts = new Set<number>();
  const quote = ending[0] ?? 0;
  for (let at = file.indexOf(quote); at >= 0; at = file.indexOf(quote, at + 1)) {
    if (ending.every((byte, index) => file[at + index] === byte)) starts.add(at - (at % pageBytes));
  }
  return Array.from(starts, (start) => file.subarray(start, start + pageBytes));
}

/** JSON has no control characters, so SQLite's own bytes, and zeroed ones, divide it. */
// biome-ignore lint/suspicious/noControlCharactersInRegex: they are what is looked for
const NOT_JSON = /[\0-\x1f]+/;

/** Enough of a text to know it again. */
const ENDING_LENGTH = 40;

/** The ends of drafts whose rows have lost their beginnings. */
function looseEnds(pages: Uint8Array[], found: DraftRow[]): DraftRow[] {
  const pieces = pages.flatMap((page) => new TextDecoder().decode(page).split(NOT_JSON));
  return pieces.flatMap((piece) => {
    const end = piece.lastIndexOf(AFTER_BODY);
    const ending = piece.slice(Math.max(0, end - ENDING_LENGTH), end);
    const isDraft = end > 0 && piece.includes('","type":', end);
    if (!isDraft || found.some(({ text }) => text.includes(ending))) return [];
    const text = piece.includes(BEFORE_BODY) ? piece : `${BEFORE_BODY}…${piece}`;
    return { key: String(hashText(text)), text };
  });
}

/** The drafts in the bytes of a database that SQLite cannot read: the drafts' own, or a library. */
export function salvageRows(file: Uint8Array, pageBytes: number): DraftRow[] {
  const rows: DraftRow[] = [];
  for (const { values } of storedRows(file, pageBytes)) {
    const [seq, key, text] = values;
    const isDraft = values.length === 3 && seq === null && String(text).includes('"fields":');
    if (isDraft) rows.push({ key: String(key), text: withGapsMarked(String(text)) });
  }
  return [...rows, ...looseEnds(pagesWithDrafts(file, pageBytes), rows)];
}
