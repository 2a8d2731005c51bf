import { bookSource } from "../labels/book-source";
import { meansNoType } from "../labels/no-type";
import { LIMITS } from "../library/records";
import { cutTo, fitsIn, isBlank, oneLine, tidy } from "../text/characters";
import type { PlainNote, PlainType } from "./plain-note";

/** An entry within the library's limits. */
export interface FittedNote {
  /** More than one if the text is too long for a note. */
  bodies: string[];
  type: PlainType | null;
  source: string;
  hasCutLabel: boolean;
}

/** A label that fits, and the whole of it if it had to be cut. */
interface Label {
  name: string;
  whole?: string;
}

/** Sets the person's own words apart from the author's, in no language. */
const COMMENT_MARK = "✎ ";

function typeLabel(written: string): Label {
  const whole = oneLine(written);
  if (fitsIn(whole, LIMITS.typeName)) return { name: whole };
  return { name: cutTo(whole, LIMITS.typeName).trimEnd(), whole };
}

function typeCalled(name: string): PlainType | null {
  return isBlank(name) || meansNoType(name) ? null : { name };
}

function sourceLabel(written: string, writtenAuthor: string): Label {
  const [title, author] = [oneLine(written), oneLine(writtenAuthor)];
  const name = bookSource(title, author);
  const isWhole = name.startsWith(title) && fitsIn(author, LIMITS.source / 2);
  return isWhole ? { name } : { name, whole: [title, author].filter(Boolean).join(", ") };
}

/** Ends each piece at a paragraph, a line, a sentence or a word, where one is near. */
function splitText(text: string): string[] {
  const pieces: string[] = [];
  let start = 0;
  while (start < text.length) {
    // A code point is at most two units, so this holds more than a note can.
    const ahead = text.slice(start, start + LIMITS.body * 2 + 1);
    let piece = cutTo(ahead, LIMITS.body) || [...ahead].slice(0, LIMITS.body).join("");
    if (start + piece.length < text.length) {
      const ends = ["\n\n", "\n", ". ", "。", " "].map((mark) => piece.lastIndexOf(mark) + 1);
      piece = piece.slice(
        0,
        ends.find((end) => end > piece.length * 0.8),
      );
    }
    start += piece.length;
    if (!isBlank(piece)) pieces.push(piece.trim());
  }
  return pieces;
}

/** Fits entries one by one. A book's source is spelled once, however many highlights it has. */
export function noteFitter(): (note: PlainNote) => FittedNote {
  const sources = new Map<string, Label>();
  return ({ text, comment, tags = [], place, type, source: title, author = "" }) => {
    const key = `${title}\n${author}`;
    const source = sources.get(key) ?? sourceLabel(title, author);
    sources.set(key, source);
    const named = type && typeof type === "object" ? typeLabel(type.name) : undefined;
    const hashTags = [...new Set([named?.whole ?? [], tags].flat())]
      .map((tag) => `#${tag}`)
      .filter((tag) => !`${text} `.includes(`${tag} `) && !text.includes(`${tag}\n`));
    const lastLines = [hashTags.join(" "), source.whole, place].filter(Boolean).join("\n");
    const body = tidy(
      [text.trim(), comment && COMMENT_MARK + comment, lastLines].filter(Boolean).join("\n\n"),
    );
    return {
      bodies: fitsIn(body, LIMITS.body) ? [body] : splitText(body),
      type: named ? typeCalled(named.name) : type,
      source: source.name,
      hasCutLabel: Boolean(named?.whole ?? source.whole),
    };
  };
}
