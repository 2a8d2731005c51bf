// A note is one plain text. This file alone says which of it is the passage, which the person's
// comment, and which the references that tell where it came from.

import { findWebLinks } from "./links";
import { findPlace, isPlaceLine, type Place } from "./places";

/** Sets the person's own words apart from the author's, in no language. */
export const PENCIL = "✎";

/** A pencil at the start of a paragraph. */
const COMMENT_START = /✎(?<=(?:^|\n[^\S\n]*\n)✎)\ufe0f?[^\S\n]*/g;
const EMPTY_COMMENT = new RegExp(`${COMMENT_START.source}(?:\\n\\s*(?=✎)|$)`, "g");

const LINK_START = /^(?:https?:\/\/|www\.)\S+$/i;
/** Chinese has no spaces, so its punctuation, or a second "#", shows that a sentence follows a tag. */
const ONE_WORD_TAG = "#[^\\s#!][^\\s#，。；！？]*#?";
/** "#1" is a number, and "# Title" a heading. */
const ONE_WORD_TAGS = new RegExp(`^(?![#\\d\\s.,]+$)${ONE_WORD_TAG}(?:\\s+${ONE_WORD_TAG})*$`);
/** Other apps allow spaces in a tag: "#deep work #focus". */
const SPACED_TAGS = /^(?:(?:^| )#[^\s#]\S*(?: [^\s#]\S*){0,3})+$/;

/** A source this long may have been cut, and 0.2.0 then wrote all of it among the references. */
const CUT_SOURCE_LENGTH = 100;

export interface Reference {
  kind: "link" | "tags" | "place" | "source";
  /** One line, trimmed. */
  text: string;
}

export interface Sections {
  /** The start of the note, so a position in it is the same position in the note. */
  passage: string;
  /** As stored, with its pencils. Empty if there is none. */
  comment: string;
  /** Where the comment starts in the note. With no comment, where the passage ends. */
  commentAt: number;
  /** In their stored order. */
  references: Reference[];
  place: Place | null;
}

function kindOf(line: string, isAbovePlace: boolean, source: string): Reference["kind"] | null {
  // "#todo buy rice" is a person's words. Only a place below it shows that an app wrote it.
  if (ONE_WORD_TAGS.test(line) || (isAbovePlace && SPACED_TAGS.test(line))) return "tags";
  if (isPlaceLine(line)) return isAbovePlace ? null : "place";
  if (LINK_START.test(line) && findWebLinks(line)[0]?.end === line.length) return "link";
  const mayBeCut = source.length >= CUT_SOURCE_LENGTH && line.length > source.length;
  return mayBeCut && line.startsWith(source.slice(0, CUT_SOURCE_LENGTH / 2)) ? "source" : null;
}

/** Reads lines from the last one up. Gives the references, and where the words before them end. */
function readReferences(body: string, source: string): { references: Reference[]; end: number } {
  const lines: Reference[] = [];
  // A link counts at once. Other lines count when a blank line turns up above their paragraph.
  let counted = 0;
  let end = body.length;
  let isAbovePlace = false;
  // Tags and places are one paragraph. Above it, only links are references.
  let onlyLinks = false;
  for (let lineEnd = body.length; lineEnd > 0; ) {
    const lineStart = body.lastIndexOf("\n", lineEnd - 1) + 1;
    const text = body.slice(lineStart, lineEnd).trim();
    const kind = text === "" ? "blank" : kindOf(text, isAbovePlace && !onlyLinks, source);
    if (kind === null) return { references: lines.slice(0, counted).reverse(), end };
    const isWaiting = counted < lines.length;
    if (kind !== "blank") lines.push({ kind, text });
    if (isWaiting ? kind === "blank" && !onlyLinks : kind === "link") {
      counted = lines.length;
      end = lineStart;
      onlyLinks ||= isWaiting;
    }
    if (kind === "place") isAbovePlace = true;
    lineEnd = lineStart - 1;
  }
  // There are no other words, so these are what the person wanted to keep.
  return { references: [], end: body.length };
}

function placeAmong(references: Reference[]): Place | null {
  const line = references.find(({ kind }) => kind === "place");
  return line ? findPlace(line.text) : null;
}

/** A note's text as its passage, comment and references. `source` is the note's own. */
export function readSections(body: string, source = ""): Sections {
  const { references, end } = readReferences(body, source);
  const words = body.slice(0, end).trimEnd();
  const pencilAt = words.search(COMMENT_START);
  const commentAt = pencilAt < 0 ? words.length : pencilAt;
  return {
    passage: words.slice(0, commentAt).trimEnd(),
    comment: words.slice(commentAt),
    commentAt,
    references,
    place: placeAmong(references),
  };
}

/** The page or location among a note's references. */
export function readPlace(body: string, source = ""): Place | null {
  return placeAmong(readReferences(body, source).references);
}

/** A comment's own words. */
export function withoutPencils(comment: string): string {
  return comment.replace(COMMENT_START, "").trim();
}

/** The passage and the comment, as they are stored. */
export function withoutReferences(body: string, source = ""): string {
  return body.slice(0, readReferences(body, source).end).trimEnd();
}

const asParagraphs = (...texts: string[]): string => texts.filter(Boolean).join("\n\n");

/** A note's words, without comment lines that are empty, and the text of its references. */
function splitAtReferences(body: string, { comment, commentAt }: Sections): [string, string] {
  const words = body.slice(0, commentAt) + comment.replace(EMPTY_COMMENT, "");
  return [words.trimEnd(), body.slice(commentAt + comment.length).trimStart()];
}

/** `body` with an empty comment line after its words, and where the caret goes on that line. */
export function addCommentLine(body: string, source = ""): { body: string; caret: number } {
  const [words, references] = splitAtReferences(body, readSections(body, source));
  const start = asParagraphs(words, `${PENCIL} `);
  return { body: asParagraphs(start, references), caret: start.length };
}

/**
 * `body` without comment lines that were left empty. If such a line is all that was added to
 * `original`, the result is `original`, down to its line breaks.
 */
export function dropEmptyComment(body: string, original = "", source = ""): string {
  const sections = readSections(body, source);
  if (sections.comment.search(EMPTY_COMMENT) < 0) return body;
  if (body.trim() === addCommentLine(original, source).body.trim()) return original;
  return asParagraphs(...splitAtReferences(body, sections));
}
