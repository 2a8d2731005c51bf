import { LIMITS } from "../library/records";
import { countCharacters, cutTo, oneLine } from "../text/characters";

const NAME_SUFFIX = /^(?:[JS]r\.?|I{2,3}|IV|Ph\.?D\.?|M\.?D\.?|Inc\.?|Ltd\.?|LLC)$/;
const SURNAME_WITH_PARTICLE = /^(?:da|de|del|der|di|du|el|la|le|st\.|van|von) /i;
const ENDS_IN_INITIAL = /(?:^|[ .])\p{Lu}\.?$/u;
const STARTS_SMALL = /^\p{Ll}/u;
/** One surname, a comma, and up to three first names or initials. */
const PLAINLY_TURNED = /^\p{Lu}[^\s,;]*,(?: \p{Lu}[^\s,;]*){1,3}$/u;
const NO_AUTHOR = /^(?:unknown(?: author)?|未知(?:作者)?)$/i;

/** Chinese, Japanese and Korean names are written surname first, and with no comma. */
const EAST_ASIAN = /[ぁ-鿿가-힣]/;

const isOneWord = (name: string): boolean => !name.includes(" ");

/** "Reed, Ann" as "Ann Reed". "Ann Reed, Bo Lin" is two people, unless it came in a list. */
function firstNameFirst(name: string, isOnePerson: boolean): string {
  const parts = name.split(",").map((part) => part.trim());
  const [last = "", first = ""] = parts;
  if (parts.length !== 2 || NAME_SUFFIX.test(first) || EAST_ASIAN.test(name)) return name;
  // "Maya Angelou, poet"
  if (STARTS_SMALL.test(first) && last !== last.toLowerCase()) return name;
  const isTurned =
    isOnePerson ||
    isOneWord(last) ||
    isOneWord(first) ||
    SURNAME_WITH_PARTICLE.test(last) ||
    ENDS_IN_INITIAL.test(first);
  return isTurned ? `${first} ${last}`.trim() : name;
}

/** Apps join authors with ";", ",", "and" or "&". "Faber and Faber" is one name. */
function listAuthors(authors: string): string {
  const listed = authors.split(";").map(oneLine).filter(Boolean);
  if (listed.length > 1) return listed.map((name) => firstNameFirst(name, true)).join(", ");
  const joined = (listed[0] ?? "").split(/,? (?:and|&) /);
  const names = joined.some(isOneWord) ? listed : joined;
  return names.map((name) => firstNameFirst(name, false)).join(", ");
}

function withinLimit(title: string, author: string): string {
  const authors = cutTo(author, LIMITS.source / 2).trimEnd();
  const credit = NO_AUTHOR.test(authors) ? "" : authors;
  const room = LIMITS.source - (credit ? countCharacters(`, ${credit}`) : 0);
  return [cutTo(oneLine(title), room).trimEnd(), credit].filter(Boolean).join(", ");
}

/** "Title, Author": one spelling, so that a share and an import of a book give one source. */
export function bookSource(title: string, author: string): string {
  return withinLimit(title, listAuthors(author));
}

/**
 * The same for an author that a person typed, where a comma can also lead to a work or a trade, as
 * in "Seneca, Letters". It stays as written, except for "Reed, Ann" beside a title.
 */
export function typedBookSource(title: string, author: string): string {
  return (title !== "" && PLAINLY_TURNED.test(author) ? bookSource : withinLimit)(title, author);
}
