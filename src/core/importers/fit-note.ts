import { meansNoType } from "../labels/no-type";
import { LIMITS } from "../library/records";
import { cutTo, fitsIn, isBlank, oneLine, tidy } from "../text/characters";
import { PENCIL } from "../text/sections";
import type { PlainNote, PlainType } from "./plain-note";

/** An entry with its labels within the library's limits. */
export interface FittedNote {
  /** The passage, and what follows it. Together they can be too long for one note. */
  start: string;
  rest: string;
  type: PlainType | null;
  source: string;
  hasCutLabel: boolean;
}

/** A label that fits, and the whole of it if it had to be cut. */
interface Label {
  name: string;
  whole?: string;
}

type SpellSource = (title: string, author: string) => string;

function typeLabel(written: string): Label {
  const whole = oneLine(written);
  if (fitsIn(whole, LIMITS.typeName)) return { name: whole };
  return { name: cutTo(whole, LIMITS.typeName).trimEnd(), whole };
}

function typeCalled(name: string): PlainType | null {
  return isBlank(name) || meansNoType(name) ? null : { name };
}

function sourceLabel(written: string, writtenAuthor: string, spell: SpellSource): Label {
  const [title, author] = [oneLine(written), oneLine(writtenAuthor)];
  const name = spell(title, author);
  const isWhole = name.startsWith(title) && fitsIn(author, LIMITS.source / 2);
  return isWhole ? { name } : { name, whole: [title, author].filter(Boolean).join(", ") };
}

/** Ends each piece at a paragraph, a line, a sentence or a word, where one is near. */
export async function splitText(text: string, pause: () => unknown): Promise<string[]> {
  const pieces: string[] = [];
  let start = 0;
  while (start < text.length) {
    // A code point is at most two units, so this holds more than a note can.
    const ahead = text.slice(start, start + LIMITS.body * 2 + 1);
    let piece = cutTo(ahead, LIMITS.body) || [...ahead].slice(0, LIMITS.body).join("");
    if (start + piece.length < text.length) {
      const ends = ["\n\n", "\n", ". ", "。", " "].map((gap) => piece.lastIndexOf(gap) + 1);
      piece = piece.slice(
        0,
        ends.find((end) => end > piece.length * 0.8),
      );
    }
    start += piece.length;
    if (!isBlank(piece)) pieces.push(piece.trim());
    await pause();
  }
  return pieces;
}

/** Those of `tags` that `text` does not have already, as "#a #b". */
function tagLine(tags: readonly string[], text: string): string {
  if (tags.length === 0) return "";
  const words = text.includes("#") ? `${text.slice(0, LIMITS.body).replaceAll("\n", " ")} ` : "";
  const hashTags = [...new Set(tags)].map((tag) => `#${tag}`);
  return hashTags.filter((tag) => !words.includes(`${tag} `)).join(" ");
}

/** Fits entries one by one. A book's source is spelled once, however many highlights it has. */
export function noteFitter(spell: SpellSource): (note: PlainNote) => FittedNote {
  const sources = new Map<string, Label>();
  return ({ text, comment, tags = [], place, type, source: title, author = "" }) => {
    const key = `${title}\n${author}`;
    const source = sources.get(key) ?? sourceLabel(title, author, spell);
    sources.set(key, source);
    const named = type && typeof type === "object" ? typeLabel(type.name) : undefined;
    const allTags = named?.whole ? [named.whole, ...tags] : tags;
    const references = [tagLine(allTags, text), source.whole, place].filter(Boolean).join("\n");
    const rest = tidy([comment && `${PENCIL} ${comment}`, references].filter(Boolean).join("\n\n"));
    return {
      start: tidy(text),
      rest: rest && `\n\n${rest}`,
      type: named ? typeCalled(named.name) : type,
      source: source.name,
      hasCutLabel: Boolean(named?.whole ?? source.whole),
    };
  };
}
