import { tellAllApart } from "../text/tell-apart";

/** A name up to this many Latin letters wide fits on a card, and stays as it is. */
const FITS = 32;
const WIDE_LETTER = /[\u2e80-\ud7a3\uff00-\uff60]/g;

/** A pair of brackets, with at most one more pair inside it. Those in an address are part of it. */
const BRACKETS =
  /\s?(?<![_/])[([（【](?:[^()[\]（）【】]|[([（【][^()[\]（）【】]*[)\]）】])*[)\]）】]/g;
/** The colon of "John 3:16" or of an address has no space after it. */
const COLON = /: |：/;
/** A dash starts a subtitle only if an author follows it. In "Title - Ann Reed" it starts the author. */
const COLON_OR_DASH = /: |：| [-–—] |——/;

const NAME_WORD = "\\p{Lu}[\\p{L}\\p{M}.'’-]*";
const PARTICLE = "(?:al|bin|da|de|del|den|der|di|du|el|ibn|la|le|van|von|y)";
const FULL_NAME = `(?!(?:A|An|And|Or|The|How|Why|What) )${NAME_WORD}(?: (?:${PARTICLE} )*${NAME_WORD}){1,3}`;
const NAMES = `${FULL_NAME}(?:(?:,? and | & |[,;] )${FULL_NAME})*`;
const EAST_ASIAN_NAME = "[ぁ-鿿가-힣]{2,4}|[^\\s，]+[·•・][^\\s，]+";
const NAME_SUFFIX = "(?:[JS]r|I{2,3}|IV|Ph\\.?D|M\\.?D)\\.?";
const CO_AUTHOR = new RegExp(`^(?:${FULL_NAME}|${EAST_ASIAN_NAME}|${NAME_SUFFIX})$`, "u");
/** "…, and Luck" ends a subtitle's list, and a colon shows that the comma was in the title. */
const NO_AUTHOR = /^(?:and|or|&) |: |：/i;
/** Authors as people type them: "by Ann Reed", "- Ann Reed", "(Reed, Ann)", "，林波" or "》林波". */
const TYPED_CREDIT = new RegExp(
  `(?: (?:by|[-–—|]) (?:${NAMES}|${NAME_WORD})| \\((?:${NAMES}|${NAME_WORD}, [^()]+)\\)|，(?:${EAST_ASIAN_NAME})|》[^：]*)$`,
  "u",
);

const fits = (name: string): boolean =>
  name.length + (name.match(WIDE_LETTER)?.length ?? 0) <= FITS;
const withoutBrackets = (text: string): string => text.replace(BRACKETS, "").trim();

/** Where the authors start in "Title: Subtitle, Ann Reed, Bo Lin". A subtitle can have commas too. */
function listedAuthorsAt(outsideBrackets: string): number {
  const parts = outsideBrackets.split(", ");
  const partAt = (index: number): string => parts[index]?.trim() ?? "";
  let first = parts.length - 1;
  if (first === 0 || NO_AUTHOR.test(partAt(first))) return outsideBrackets.length;
  while (first > 1 && CO_AUTHOR.test(partAt(first - 1))) first -= 1;
  return parts.slice(0, first).join(", ").length;
}

/** Ways to write a source, the shortest first: title and author; with its brackets; with its subtitle. */
function shortForms(name: string): string[] {
  if (fits(name)) return [];
  // A comma or a colon inside brackets divides nothing.
  const outsideBrackets = name.replace(BRACKETS, (found) => " ".repeat(found.length));
  const typedAt = TYPED_CREDIT.exec(name)?.index ?? name.length;
  const creditAt = Math.min(typedAt, listedAuthorsAt(outsideBrackets));
  const [work, credit] = [name.slice(0, creditAt), name.slice(creditAt)];
  const subtitleAt = outsideBrackets.slice(0, creditAt).search(credit ? COLON_OR_DASH : COLON);
  const title = withoutBrackets(subtitleAt < 0 ? work : work.slice(0, subtitleAt));
  if (title === "") return [];
  const brackets = work.match(BRACKETS)?.join("") ?? "";
  return [title, title + brackets, withoutBrackets(work)].map((form) => form + credit);
}

interface Written {
  name: string;
  forms: string[];
}

const written = (name: string): Written => ({ name, forms: shortForms(name) });
const shortest = ({ name, forms }: Written): string => forms[0] ?? name;

/** For sources of one title and author: the shortest way to write them all in which no two are alike. */
function distinctForms(alike: Written[]): string[] {
  for (const length of [1, 2]) {
    const forms = alike.map((source) => source.forms[length] ?? source.name);
    if (new Set(forms.map((form) => form.toLowerCase())).size === forms.length) return forms;
  }
  return alike.map(({ name }) => name);
}

/** A card cuts off a name's end, so a late difference is also brought forward. */
function namesApart(alike: Written[]): string[] {
  const forms = distinctForms(alike);
  return forms.every(fits) ? forms : tellAllApart(forms);
}

/**
 * Gives the function that shortens a long source by its subtitle and brackets, and never by its
 * author. Those of `sources` that would then look alike keep as much as tells them apart.
 */
export function sourceShortener(sources: Iterable<string>): (source: string) => string {
  const groups = new Map<string, Written[]>();
  for (const source of Array.from(sources, written)) {
    const key = shortest(source).toLowerCase();
    const group = groups.get(key) ?? [];
    group.push(source);
    groups.set(key, group);
  }
  const shortNames = new Map<string, string | undefined>();
  for (const group of groups.values()) {
    const names = group.length === 1 ? group.map(shortest) : namesApart(group);
    for (const [index, { name }] of group.entries()) shortNames.set(name, names[index]);
  }

  /** For a source that is not among `sources`, as that of a deleted note. */
  function shortenOther(name: string): string {
    const short = shortest(written(name));
    return groups.has(short.toLowerCase()) ? name : short;
  }
  return (source) => shortNames.get(source) ?? shortenOther(source);
}
