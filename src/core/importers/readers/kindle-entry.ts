export interface Span {
  start: number;
  end: number;
  /** A PDF has pages only. */
  unit: "location" | "page";
}

/** One entry of a Kindle's clippings. */
export interface Clipping {
  kind: "highlight" | "note" | "bookmark";
  /** The first line, whole. */
  book: string;
  detail: string;
  dateText: string;
  place: string;
  span: Span;
  text: string;
}

const DETAIL_LINE = /^[-–—]\s*\S.*\d/;
const BOOKMARK =
  /bookmark|lesezeichen|signet|marcador|segnalibro|bladwijzer|закладк|ブックマーク|书签|書籤/i;
const NOTE = /\b(?:note|notiz|nota|notitie)\b|заметк|メモ|笔记|筆記/i;

const NUMBERS = String.raw`(\d+)(?: ?(?:[-–]|t/m) ?(\d+))?`;
const PAGES = String.raw`(\d+|[ivxlcdm]+\b)(?: ?(?:[-–]|t/m) ?(\d+|[ivxlcdm]+\b))?`;
const LOCATION = new RegExp(
  String.raw`(?:loc(?:\.|ation|atie)|pos(?:\.|ition|ición|izione|ição)|emplacement|мест[ое]|позици[яи]|位置) ?(?:No\. ?|#)?${NUMBERS}`,
  "i",
);
const PAGE_PATTERNS = [
  `(?:page|seite|p[áa]gina|(?:на )?страниц[аеы]) ${PAGES}`,
  `第 ?${PAGES} ?[页頁]`,
  `${PAGES} ?ページ`,
].map((pattern) => new RegExp(pattern, "i"));

export function isDetailLine(line: string): boolean {
  return line.length < 300 && DETAIL_LINE.test(line);
}

function spanOf([, first = "", last = first]: string[], unit: Span["unit"]): Span {
  // Old devices write 15620-21 for 15620-15621. Roman pages all count as page 0.
  const start = Number(first) || 0;
  const end = Number(first.slice(0, Math.max(0, first.length - last.length)) + last) || 0;
  return { start, end: Math.max(start, end), unit };
}

const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** The lines between two separators, or null if they are not an entry. */
export function readClipping(lines: readonly string[]): Clipping | null {
  // A document can have no title, and a title can look like a detail line.
  const detailAt = [1, 0].find((index) => isDetailLine(lines[index] ?? ""));
  if (detailAt === undefined) return null;
  const detail = (lines[detailAt] ?? "").normalize().replace(/\s+/g, " ").trim();
  const dateAt = detail.lastIndexOf("|");
  const where = dateAt < 0 ? detail : detail.slice(0, dateAt);
  const location = LOCATION.exec(where);
  const page = PAGE_PATTERNS.map((pattern) => pattern.exec(where)).find(Boolean);
  const kind = BOOKMARK.test(where) ? "bookmark" : NOTE.test(where) ? "note" : "highlight";
  return {
    kind,
    book: detailAt === 0 ? "" : (lines[0] ?? "").trim(),
    detail,
    dateText: detail.slice(dateAt + 1),
    place: [page, location].flatMap((found) => (found ? capitalised(found[0]) : [])).join(" · "),
    span: location ? spanOf(location, "location") : spanOf(page ?? [], "page"),
    text: lines
      .slice(detailAt + 1)
      .join("\n")
      .trim(),
  };
}

/** The author is in the last pair of brackets, which can hold more brackets. */
export function splitBook(book: string): { source: string; author: string } {
  let depth = 0;
  for (let at = book.length - 1; at > 0 && book.endsWith(")"); at--) {
    depth += Number(book[at] === ")") - Number(book[at] === "(");
    if (depth === 0) return { source: book.slice(0, at).trim(), author: book.slice(at + 1, -1) };
  }
  return { source: book, author: "" };
}
