// Pages and locations, in the words of a Kindle in each of its languages. Notes from other apps
// end in these words, so the readers of those files and the reading of a note share this list.

const UP_TO = " ?(?:[-–]|t/m) ?";
const NUMBERS = String.raw`(\d+)(?:${UP_TO}(\d+))?`;
/** Up to 399, so that "did" and "mix" stay words. */
const ROMAN = "(?=[ivxlc])c{0,3}(?:x[cl]|l?x{0,3})(?:i[xv]|v?i{0,3})(?!\\w)";
const PAGE_NUMBERS = String.raw`(\d+|${ROMAN})(?:${UP_TO}(\d+|${ROMAN}))?`;

const LOCATION_FORM = String.raw`(?:loc(?:\.|ation|atie)|pos(?:\.|ition|ición|izione|ição)|emplacement|мест[ое]|позици[яи]|位置):? ?(?:No\. ?|#)?${NUMBERS}`;
const PAGE_FORMS = [
  String.raw`(?:page|seite|p[áa]gina|(?:на )?страниц[аеы]|页码|ページ):? (?:pp?\. ?)?${PAGE_NUMBERS}`,
  `第 ?${PAGE_NUMBERS} ?[页頁]`,
  `${PAGE_NUMBERS} ?ページ`,
];

const LOCATION = new RegExp(LOCATION_FORM, "i");
const PAGES = PAGE_FORMS.map((form) => new RegExp(form, "i"));
const PAGE_FORM = `(?:${PAGE_FORMS.join("|")})`;
/** 0.2.0 read a Kindle's notebook as a sheet, and put its column's name "Location" before each place. */
const PLACE_LINE = new RegExp(
  `^(?:Location )?(?:${PAGE_FORM}(?: · ${LOCATION_FORM})?|${LOCATION_FORM})$`,
  "i",
);
const LONGEST_PLACE_LINE = 80;

/** From one page or location up to and including another. */
export interface Span {
  start: number;
  end: number;
}

/** Where a passage stands in its book. Roman pages, which come before page 1, are all page 0. */
export interface Place {
  page?: Span;
  location?: Span;
  /** As a note has it: "Page 12 · Location 130-131". Empty if there is neither. */
  words: string;
}

function spanOf([, first = "", last = first]: string[]): Span {
  // Old devices write 15620-21 for 15620-15621.
  const start = Number(first) || 0;
  const end = Number(first.slice(0, Math.max(0, first.length - last.length)) + last) || 0;
  return { start, end: Math.max(start, end) };
}

const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Finds a page and a location among the other words of a short line. */
export function findPlace(line: string): Place {
  const location = LOCATION.exec(line);
  const page = PAGES.map((pattern) => pattern.exec(line)).find(Boolean);
  return {
    page: page ? spanOf(page) : undefined,
    location: location ? spanOf(location) : undefined,
    words: [page, location].flatMap((found) => (found ? capitalised(found[0]) : [])).join(" · "),
  };
}

/** Whether `line` is a page, a location or both, and nothing else. */
export function isPlaceLine(line: string): boolean {
  return line.length <= LONGEST_PLACE_LINE && PLACE_LINE.test(line);
}

/** "1,445", "1 445" and "1445.0", as apps and sheets format a page or a location, are all "1445". */
export function withPlainNumbers(text: string): string {
  return text.normalize("NFKC").replace(/(\d)(?:[,. ](?=\d{3}\b)|\.0$)/g, "$1");
}
