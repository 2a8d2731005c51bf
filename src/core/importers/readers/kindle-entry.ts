import { findPlace, type Place, type Span } from "../../text/places";

/** Some words, and where they stand in which book. */
export interface Excerpt {
  book: string;
  /** A PDF has pages only. */
  span: Span & { unit: "location" | "page" };
  text: string;
}

/** One entry of a Kindle's clippings. Its `book` is the title and the author, as written. */
export interface Clipping extends Excerpt {
  kind: "highlight" | "note" | "bookmark";
  /** The line under the title, with the kind, the place and the date. */
  detail: string;
  dateText: string;
  place: string;
}

const DETAIL_LINE = /^[-–—]\s*\S.*\d/;
/** Where the detail line can be, the likeliest first. A title can have no line, or several. */
const DETAIL_LINE_NUMBERS = [1, 0, 2, 3, 4];
const BOOKMARK =
  /bookmark|lesezeichen|signet|marcador|segnalibro|bladwijzer|закладк|ブックマーク|书签|書籤/i;
const NOTE = /\b(?:note|notiz|nota|notitie)\b|заметк|メモ|笔记|筆記|备注|備註/i;
/** The sentence that stands for text past the publisher's limit, in the device's language. */
const LIMIT_NOTICE =
  /<(?=[^<>]*(?:l[ií]mi|grenze|maxim|höchst|лимит|предел|огранич|максим|上限|限制))(?=(?:[^<> ]+ ){4}|[^<>]*[\u0400-\uffff])[^<>="]{8,200}>$/i;
/** What a personal document's own name has in brackets, as in "paper (final draft)". */
const NOT_A_NAME = /^[^\p{Lu}\p{Lo}]+$|^[^,\d]*\d[^,]*$/u;
const VERSION_WORD = /\b(?:copy|draft|edition|final|revised|version)\b/i;

export function kindNamedIn(words: string): Clipping["kind"] {
  return BOOKMARK.test(words) ? "bookmark" : NOTE.test(words) ? "note" : "highlight";
}

export function spanOf({ location, page }: Place): Excerpt["span"] {
  const { start = 0, end = 0 } = location ?? page ?? {};
  return { start, end, unit: location ? "location" : "page" };
}

export function withoutLimitNotice(text: string): string {
  const notice = text.endsWith(">") && LIMIT_NOTICE.exec(text.slice(-210));
  return notice ? text.slice(0, -notice[0].length).trim() : text;
}

function findDetailLine(lines: readonly string[]): number | undefined {
  const isDetail = (line = ""): boolean => line.length < 300 && DETAIL_LINE.test(line);
  return (
    DETAIL_LINE_NUMBERS.find((at) => lines[at]?.includes("|") && isDetail(lines[at])) ??
    [1, 0].find((at) => isDetail(lines[at]))
  );
}

function afterLines(text: string, count: number): string {
  if (count === 0) return text;
  return afterLines(text.slice(/^[^\r\n]*\r?\n?/.exec(text)?.[0].length), count - 1);
}

/** Reads the text between two separators, or gives null if it is not an entry. */
export function readClipping(block: string): Clipping | null {
  // Trimming takes the usual byte order mark, so that the text is seldom copied.
  const entry = block.trim().replaceAll("\ufeff", "");
  const lines = entry.split(/\r\n?|\n/, DETAIL_LINE_NUMBERS.length);
  const detailAt = findDetailLine(lines);
  if (detailAt === undefined) return null;
  const detail = (lines[detailAt] ?? "")
    .normalize()
    .replace(/\s{2,}|[^\S ]/g, " ")
    .trim();
  const dateAt = detail.lastIndexOf("|");
  const where = dateAt < 0 ? detail : detail.slice(0, dateAt);
  const place = findPlace(where);
  return {
    kind: kindNamedIn(where),
    book: lines
      .slice(0, detailAt)
      .map((line) => line.trim())
      .join(" "),
    detail,
    dateText: detail.slice(dateAt + 1),
    place: place.words,
    span: spanOf(place),
    text: afterLines(entry, detailAt + 1)
      .trim()
      .replace(/\r\n?/g, "\n"),
  };
}

export interface Book {
  source: string;
  author: string;
}

/** The author is in the last pair of brackets, which can hold more brackets. */
export function splitBook(book: string): Book {
  let depth = 0;
  for (let at = book.length - 1; at > 0 && book.endsWith(")"); at--) {
    depth += Number(book[at] === ")") - Number(book[at] === "(");
    if (depth > 0) continue;
    const author = book.slice(at + 1, -1);
    if (NOT_A_NAME.test(author) || VERSION_WORD.test(author)) break;
    return { source: book.slice(0, at).trim(), author };
  }
  return { source: book, author: "" };
}
