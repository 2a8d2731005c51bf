import { bookSource } from "../labels/book-source";
import { AMAZON, DROPPED_SLOTS, KEPT_SLOTS, SHARE_FORMS, type ShareForm } from "./share-forms";

/** What is left of a known form without the sender's fixed sentences. Any part may be "". */
export interface FormParts {
  words: string;
  /** Who wrote a post, or where in a book the words are. */
  byline: string;
  /** The book, podcast or newspaper, spelled as a source. */
  work: string;
  link: string;
}

/** Only this much of each end of a text is matched, so a longer text takes no longer. */
const END_LENGTH = 5000;

const SHAPES: Record<string, string> = {
  " ": "\\s{0,8}",
  "\n": "[ \\t\\r]{0,4}\\n\\s{0,8}",
  '"': '["“”„«»「」]',
  "'": "['’]",
  "-": "[-–—―]",
  ":": "[:：]",
  "(": "[(（]",
  ")": "[)）]",
};

function slotPattern(name: string): string {
  const kept = KEPT_SLOTS[name];
  return kept ? `(?<${name}>${kept.source})` : `(?:${DROPPED_SLOTS[name]?.source})`;
}

function toPattern(text: string): string {
  return text.replace(/\{(\w+)(\??)\}|[\s"':().[\]|/-]/g, (sign, slot, optional) =>
    slot ? slotPattern(slot) + optional : (SHAPES[sign] ?? `\\${sign}`),
  );
}

interface Matcher extends ShareForm {
  /** What comes before the words, or all of a form that has none. */
  head: RegExp;
  /** What comes after the words. It starts as late as it can, so that no word is taken for it. */
  tail: RegExp | null;
  /** The part that names the work, to be found among other text. */
  credit: RegExp | null;
}

const AUTHOR_SLOT = /\{(?:author|names|cited)\}/;
const LAST_LINK_SLOT = /\{link\??\}$/;
const LINE_END = "(?=\\s{0,8}(?:\\n|$))";

/** A title proves a form only beside an author, or beside a link of the form's own kind. */
function creditPattern({ text, link }: ShareForm): string | null {
  const [head = "", ending = head] = text.split("{words}");
  if (!AUTHOR_SLOT.test(ending)) {
    if (AUTHOR_SLOT.test(head)) return toPattern(head);
    if (!link || !ending.includes("{title}")) return null;
  }
  if (!LAST_LINK_SLOT.test(ending)) return toPattern(ending) + LINE_END;
  // A person may have written on after the link, or have removed it.
  return `${toPattern(ending.replace(LAST_LINK_SLOT, ""))}(?:${slotPattern("link")}|${LINE_END})`;
}

function toMatcher(form: ShareForm): Matcher {
  const [head = "", tail] = form.text.split("{words}").map(toPattern);
  const credit = creditPattern(form);
  return {
    ...form,
    head: new RegExp(tail === undefined ? `^${head}$` : `^${head}`),
    tail: tail === undefined ? null : new RegExp(`^[^]*(?<tail>${tail})$`),
    credit: credit ? new RegExp(credit) : null,
  };
}

let matchers: Matcher[] | undefined;

/** Made at the first share, which keeps the work out of the app's start. */
function allMatchers(): Matcher[] {
  matchers ??= SHARE_FORMS.map(toMatcher);
  return matchers;
}

type Slots = Partial<Record<string, string>>;

const NAME_PARTICLE =
  /^(?:and|al|bin|d[aeiou]|d[ao]s|de[lnr]|e[lt]|ibn|l[ae]|te[nr]|v[ao]n|y|zu)\.?$/;
const ROLE_OR_RANK =
  / \((?:author|editor|foreword|illustrator|introduction|translator)\)|\bProf\. /gi;
/** Punctuation, an emoji, a link, or more Chinese or Japanese after a name than a name has. */
const REMARK = /[!?:;()"“”！？，。\p{So}]|\p{Ll}{3}\. |https?\b|[^,、] [ぁ-ゖ一-鿿]{5}/u;

/** True of "Ann Reed, Bo de Wit", and false of "Ann Reed, which I read last summer". */
function looksLikeNames(credit: string): boolean {
  const text = credit.replace(ROLE_OR_RANK, "");
  const words = text.split(/\s+/).filter((word) => !NAME_PARTICLE.test(word));
  const lowerCase = words.filter((word) => /^\p{Ll}/u.test(word)).length;
  const isLowerCaseName = lowerCase === words.length && lowerCase <= 2;
  return (lowerCase === 0 || isLowerCaseName) && !REMARK.test(text);
}

function workOf({ title = "", author, cited, names }: Slots): string | null {
  if (names !== undefined && !looksLikeNames(names)) return null;
  return bookSource(title, author ?? cited ?? names?.replace(/(?<=\p{Ll}{3})\.$/u, "") ?? "");
}

function match({ head, tail, link, keepsText }: Matcher, text: string): FormParts | null {
  const start = head.exec(tail ? text.slice(0, END_LENGTH) : text);
  if (!start) return null;
  const rest = text.slice(start[0].length);
  const end = tail ? tail.exec(rest.slice(-END_LENGTH))?.groups : { tail: "" };
  if (!end) return null;
  const slots: Slots = { ...start.groups, ...end };
  const work = workOf(slots);
  if (work === null || (link && slots.link && !link.test(slots.link))) return null;
  if (keepsText) return { words: text, byline: "", work, link: "" };
  const words = rest.slice(0, rest.length - (end.tail?.length ?? 0)).trim();
  return { words, byline: slots.byline ?? slots.page ?? "", work, link: slots.link ?? "" };
}

/** The parts of `text` if the whole of it is in a form that some app sends. */
export function readForm(text: string): FormParts | null {
  for (const matcher of allMatchers()) {
    const parts = match(matcher, text);
    if (parts) return parts;
  }
  return null;
}

/** The work that a sender credited in `text`, to which a person has added their own words. */
export function creditedWork(text: string): string | null {
  const lastEnd = text.slice(Math.max(END_LENGTH, text.length - END_LENGTH));
  const ends = `\n${text.slice(0, END_LENGTH)}${lastEnd}`;
  for (const { credit, link, text: form } of allMatchers()) {
    const slots = credit?.exec(ends)?.groups;
    if (!slots || !(AUTHOR_SLOT.test(form) || link?.test(slots.link ?? ""))) continue;
    const work = workOf(slots);
    if (work) return work;
  }
  return null;
}

/** "— Title by Author" at the end of a text, but for a link. A title may have its own "by". */
const LAST_CREDIT = new RegExp(
  [
    // A dash that starts a line or follows a sentence, and that is no checklist's.
    String.raw`(?:^|\n|(?<=["”».!?…] ))[ \t]{0,8}(?:--?|[–—―~]{1,2}) ?(?!\[)`,
    String.raw`(?:from )?["“«*_]?(?<title>\S.{0,300})(?<!["”»*_,])["”»*_]?,?`,
    " [Bb]y (?<names>.{1,200}?)",
    // The link may have a few words before it, such as "Read it here:".
    String.raw`(?:(?:\s{0,4}\n[^\n]{0,60}?)?\s{1,8}(?<link>https?://\S+))?$`,
  ].join(""),
);

function lastCreditSlots(text: string): Slots {
  const end = text.trimEnd().slice(-END_LENGTH).replaceAll("\u00a0", " ");
  return LAST_CREDIT.exec(end)?.groups ?? {};
}

/** The work that the last line of `text` may credit, whoever sent it. */
export function lastCredit(text: string): string {
  const slots = lastCreditSlots(text);
  return slots.title ? (workOf(slots) ?? bookSource(slots.title, slots.names ?? "")) : "";
}

/** The work in that last line, if a link to Amazon shows that Kindle wrote the line. */
export function kindleCredit(text: string): string | null {
  const slots = lastCreditSlots(text);
  return AMAZON.test(slots.link ?? "") ? workOf(slots) : null;
}
