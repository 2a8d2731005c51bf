import { find } from "linkifyjs";
import { anyOf } from "./patterns";

export interface WebLink {
  href: string;
  start: number;
  end: number;
}

const LINK_START = /https?:\/\/|(?<![a-z\d.@-])www\./gi;

/** Chinese and Japanese put no space after a link, so their prose has to be recognised. */
const LINK_END = new RegExp(
  anyOf(
    // White space, and their punctuation. The dot inside a katakana name is part of the name.
    /[\s—‘“”…、-〄〈-〠！-／：-＠［-｀｛-･]|・(?![ァ-ヺ])/,
    // Other scripts' quotes and stops, and Markdown's marks. Linkify knows only English ones.
    /[«»‹›„،؛؟۔।\u200b`]|’(?![a-z])|\*\*/,
    // An arrow, a symbol or an emoji straight after an ASCII letter or digit.
    /[\u2190-\u2bff\ud83c-\ud83e](?<=[a-z\d].)/,
    // ASCII punctuation between such a letter and their prose, or another link.
    /[,;!?](?=[ぁ-鿿가-힣])(?<=[a-z\d].)|[,;](?=https?:\/\/)/,
    /[.:(](?=[ぁ-鿿가-힣])(?<=(?:\/\/|www\.)[\w.-]+\.(?:com|org|net|[a-z]{2}).)/,
    // Kana straight after an ASCII letter or digit.
    /[ぁ-ヿ](?<=[a-z\d].)/,
    // Hanzi, Hangul or Thai straight after a host, a page's ending or an escape. Elsewhere in a
    // path they are often its own, as in /wiki/C语言.
    /[㐀-鿿가-힣ก-๛](?<=(?:(?:\/\/|www\.)[\w.:-]*[a-z\d]|\.s?html?|%[\da-f]{2}).)/,
  ),
  "gi",
);

const WEB_LINK = /^(?:https?:\/\/|www\.)/i;

/** Marks a browser's link to a selection, which ends in the selected words and their full stop. */
const TEXT_FRAGMENT = ":~:text=";

function indexOf(pattern: RegExp, text: string, from: number): number {
  pattern.lastIndex = from;
  return pattern.exec(text)?.index ?? text.length;
}

/** Linkify leaves out a sentence's full stop, and a bracket that the link did not open. */
function linksInWord(word: string, offset: number): WebLink[] {
  // It would also stop at the dot in a katakana name.
  return find(word.replaceAll("・", "_"), "url")
    .filter(({ value }) => WEB_LINK.test(value))
    .map(({ value, start, end }) => {
      const ownsFullStop = value.includes(TEXT_FRAGMENT) && /^\.+$/.test(word.slice(end));
      const link = word.slice(start, ownsFullStop ? word.length : end);
      const href = link.replace(/^(?=www\.)/i, "https://");
      return { href, start: offset + start, end: offset + start + link.length };
    });
}

/** Links that start with http(s):// or www. A bare "notes.md" is more often a name. */
export function* eachWebLink(text: string): Generator<WebLink> {
  for (let from = indexOf(LINK_START, text, 0); from < text.length; ) {
    const to = indexOf(LINK_END, text, from);
    yield* linksInWord(text.slice(from, to), from);
    from = indexOf(LINK_START, text, to);
  }
}

export function findWebLinks(text: string): WebLink[] {
  return [...eachWebLink(text)];
}

/** `text` with each link replaced by what `rewrite` makes of its address. */
export function replaceLinks(text: string, rewrite: (href: string) => string): string {
  let result = "";
  let done = 0;
  for (const { href, start, end } of findWebLinks(text)) {
    result += text.slice(done, start) + rewrite(href);
    done = end;
  }
  return result + text.slice(done);
}
