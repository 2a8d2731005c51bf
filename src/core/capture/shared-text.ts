import { LIMITS } from "../library/records";
import { countCharacters, cutTo, fitsIn, tidy } from "../text/characters";
import { firstSite } from "../text/sites";

/** What another app, or the `share` link, hands over. Any part may be missing. */
export interface SharedText {
  text?: string;
  title?: string;
  url?: string;
  /** The name of the sending app. */
  sender?: string;
}

export interface ParsedShare {
  body: string;
  source: string;
  wasCut: boolean;
}

/** A longer link gets no room kept for it, since it would crowd out the words. */
const LONGEST_LINK = 4000;
const LAST_LINK = /(?:^|\s)(https?:\/\/\S+)$/i;
const BROWSER_QUOTES = /^"(.+)"$/s;

/** How e-readers credit a quote. Each gives the title and then the author. */
const BOOK_CREDITS = [
  // Kindle: "…" (from "Title" by Author), or "…" - "Title" by Author
  /["”]\s{1,4}(?:\(from|[-–—―]) ["“]([^"”\n]{1,200})["”] by ([^\n)]{1,200})/,
  // Apple Books: Excerpt From, then the title and the author on a line each
  /\nExcerpt From\n([^\n]{1,200})\n([^\n]{1,200})/,
];

/** Senders put the page's link last, so it is told apart from any link among the words. */
function splitLastLink(text: string): { words: string; link: string } {
  const link = LAST_LINK.exec(text.slice(-LONGEST_LINK - 1))?.[1] ?? "";
  return { words: text.slice(0, text.length - link.length), link };
}

function creditedBook(body: string): string | undefined {
  const credit = BOOK_CREDITS.map((pattern) => pattern.exec(body)).find(Boolean);
  return credit ? `${credit[1]}, ${credit[2]}` : undefined;
}

/** The share as one text. A part that another part already holds is not repeated. */
function compose(text: string, title: string, url: string): string {
  const { words, link } = splitLastLink(text);
  const isNew = (part: string, within: string): boolean =>
    !fitsIn(part, LONGEST_LINK) || !within.includes(part);
  const heading = isNew(title, words) && title !== link && title !== url ? title : "";
  // A selection comes first, so that a card starts with the words that were chosen.
  const lines = link.includes(":~:text=")
    ? [words.trim().replace(BROWSER_QUOTES, "$1"), heading, link]
    : [heading, text];
  return [...lines, isNew(url, text) ? url : ""].filter(Boolean).join("\n");
}

function cutBeforeLastLink(text: string): string {
  const { words, link } = splitLastLink(text);
  const ending = link && `\n${link}`;
  return (cutTo(words, LIMITS.body - countCharacters(ending)).trimEnd() + ending).trimStart();
}

/** The source is the credited book, or else the page's domain, or else the sending app. */
export function parseShare({
  text = "",
  title = "",
  url = "",
  sender = "",
}: SharedText): ParsedShare {
  const whole = compose(tidy(text), tidy(title), tidy(url));
  const wasCut = !fitsIn(whole, LIMITS.body);
  const body = wasCut ? cutBeforeLastLink(whole) : whole;
  const source =
    creditedBook(body) ??
    firstSite(url.slice(0, LONGEST_LINK)) ??
    firstSite(splitLastLink(body).link) ??
    firstSite(body) ??
    sender;
  return { body, source: cutTo(tidy(source), LIMITS.source).trimEnd(), wasCut };
}
