import { LIMITS } from "../library/records";
import { countCharacters, cutTo, fitsIn, holdsWhole, isBlank, tidy } from "../text/characters";
import { findWebLinks } from "../text/links";
import { anyOf } from "../text/patterns";
import { firstSite, siteOf } from "../text/sites";
import { creditedWork, type FormParts, kindleCredit, readForm } from "./read-form";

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

type Parts = Required<SharedText>;

/** A longer link gets no room kept for it, since it would crowd out the words. */
const LONGEST_LINK = 4000;
const LAST_LINK = /(?:^|\s)(https?:\/\/\S+)$/i;
/** What follows a book's name in a subject line: the end of its title, or its author. */
const AFTER_BOOK = /^(?:$|["”》,.]| by )/;

/** What a sender calls its own share menu, which some pass on as the title. */
const PROMPT_WORDS = anyOf(
  /(?:share|sharing|send)(?: this)?(?: (?:article|highlight|link|note|page|post|quote|selection|text|url))?(?: (?:via|with|to|using))?/,
  /(?:choose|select) (?:an )?app(?:lication)?|open with|complete action using/,
  /(?:分享|共享)(?:链接|連結|文本|文字)?(?:到|至|给|給|方式)?|[发發傳]送[到至给給]|通过.{0,4}分享|选择(?:应用|分享方式)/,
  /共有(?:先|方法)?|공유(?:하기)?|поделиться(?: через)?|paylaş|udostępnij(?: przez)?/,
  /(?:teilen|delen)(?: (?:über|m[ei]t|via))?|partager(?: (?:via|avec|par))?/,
  /(?:compart(?:ir|ilhar)|condividi)(?: (?:v[ií]a|co[nm]|por|mediante|tramite))?/,
);
const PROMPT = new RegExp(`^(?:${PROMPT_WORDS.source})[\\s.…:：]{0,4}$`, "i");

/** The title of what was shared, or "" if the sender gave none. */
export function titleOf({ title = "" }: SharedText): string {
  return PROMPT.test(title.trim()) ? "" : tidy(title);
}

function tidyParts(shared: SharedText): Parts {
  const { text = "", url = "", sender = "" } = shared;
  return { text: tidy(text), title: titleOf(shared), url: tidy(url), sender: tidy(sender) };
}

const joinLines = (...lines: string[]): string => lines.filter(Boolean).join("\n");

/** Senders put the page's link last, so it is told apart from any link among the words. */
function splitLastLink(text: string): { words: string; link: string } {
  const link = LAST_LINK.exec(text.slice(-LONGEST_LINK - 1))?.[1] ?? "";
  return { words: text.slice(0, text.length - link.length), link };
}

/** The title, unless the text or the link says it already. */
function newTitle({ text, title, url }: Parts): string {
  const { words, link } = splitLastLink(text);
  const isRepeated = fitsIn(title, LONGEST_LINK) && holdsWhole(words, title);
  return isRepeated || title === link || title === url ? "" : title;
}

/** The url, unless the text has that very link. ".../12" is not ".../1". */
function newUrl({ text, url }: Parts): string {
  if (url === "" || text === url) return "";
  const links = findWebLinks(text.slice(-LIMITS.body)).map((link) => link.href);
  links.push(splitLastLink(text).link);
  return links.some((link) => link === url || link.startsWith(`${url}#`)) ? "" : url;
}

function cutBeforeLastLink(text: string): string {
  if (fitsIn(text, LIMITS.body)) return text;
  const { words, link } = splitLastLink(text);
  const ending = link && `\n${link}`;
  return (cutTo(words, LIMITS.body - countCharacters(ending)).trimEnd() + ending).trimStart();
}

/** The words that the person chose, then their page's title, then its link. */
function inOrder(parts: Parts): string {
  const [title, url] = [newTitle(parts), newUrl(parts)];
  if (title === "" || url !== "") return joinLines(parts.text, title, url);
  const { words, link } = splitLastLink(parts.text);
  return joinLines(words.trimEnd(), title, link);
}

/** The words first and the link last. With no words, the work is all that there is to keep. */
function passageOf({ words, byline, work, link }: FormParts, title = ""): string {
  return joinLines(words || work, byline, title, link);
}

/** An e-reader's title only names the app, or the book again. */
function isSubjectLine(title: string, { work }: FormParts, sender: string): boolean {
  if (title === sender || title === "Kindle") return true;
  const [book = ""] = work.split(", ");
  const at = book === "" ? -1 : title.indexOf(book);
  return at >= 0 && AFTER_BOOK.test(title.slice(at + book.length));
}

/** A form can end in the url, or start in the title, so the parts are also read together. */
function readKnownForm(parts: Parts): { whole: string; work: string } | null {
  const [title, url] = [newTitle(parts), newUrl(parts)];
  const withUrl = url ? readForm(joinLines(parts.text, url)) : null;
  const form = withUrl ?? readForm(parts.text);
  if (form) {
    const passage = passageOf(form, isSubjectLine(title, form, parts.sender) ? "" : title);
    return { whole: joinLines(passage, withUrl ? "" : url), work: form.work };
  }
  const titled = title ? readForm(joinLines(title, parts.text, url)) : null;
  return titled && { whole: passageOf(titled), work: titled.work };
}

/** The site that a share is from: that of its url, its last link, or else its first. */
export function siteOfShare(body: string, url = ""): string | null {
  const lastLink = findWebLinks(splitLastLink(body).link)[0]?.href ?? "";
  return siteOf(url.slice(0, LONGEST_LINK)) ?? siteOf(lastLink) ?? firstSite(body);
}

export function asSource(name: string): string {
  return isBlank(name) ? "" : cutTo(name, LIMITS.source).replace(/\s+/g, " ").trim();
}

/** The source is the work that the share names, or else its site, or else the sending app. */
export function parseShare(shared: SharedText): ParsedShare {
  const parts = tidyParts(shared);
  const known = readKnownForm(parts);
  const whole = known?.whole ?? inOrder(parts);
  const body = cutBeforeLastLink(whole);
  // A page that quotes a book is still the source of what was taken from it.
  const work = known ? known.work : kindleCredit(body) || (parts.url ? "" : creditedWork(body));
  const source = work || (siteOfShare(body, parts.url) ?? parts.sender);
  return { body, source: asSource(source), wasCut: body !== whole };
}

/** The share with nothing dropped or moved. */
export function asShared(shared: SharedText): string {
  return cutBeforeLastLink(inOrder(tidyParts(shared)));
}
