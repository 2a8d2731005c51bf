// What Enter and the Checklist button do to the text that is being typed.

import { readSections } from "../text/sections";
import { findTodos, sharedEnds, type TodoLine, withoutBoxes } from "../text/todos";

export interface Edited {
  body: string;
  caret: number;
}

const EMPTY_BOX = "- [ ] ";
const LIST_ITEM_START = /^([ \t]*)(?:[-*+•] |(\d{1,9}[.)] ))?/;

function lineAround(body: string, at: number): { start: number; end: number } {
  const end = body.indexOf("\n", at);
  return { start: body.slice(0, at).lastIndexOf("\n") + 1, end: end < 0 ? body.length : end };
}

const countLines = (text: string): number => text.split("\n").length;

/**
 * Where the line starts that Enter has just made, if that is what happened. An input method may have
 * finished its word with the same key. Beside another line break, only the caret tells which is new.
 */
function newLineAt(before: string, after: string, caret?: number): number | undefined {
  const [, sameEnd] = sharedEnds(before, after);
  const changedUntil = after.length - sameEnd;
  const at = [caret ?? 0, after.startsWith(before) ? after.length : changedUntil].find(
    (place) => place >= changedUntil && after[place - 1] === "\n",
  );
  return at && countLines(after) === countLines(before) + 1 ? at : undefined;
}

/** What Enter in a checklist makes of `after`: another box, or the list's end. Null for other typing. */
export function continueChecklist(before: string, after: string, caret?: number): Edited | null {
  const at = newLineAt(before, after, caret);
  if (at === undefined) return null;
  const { start } = lineAround(after, at - 1);
  const [todo] = findTodos(after.slice(start, at - 1), start);
  if (!todo) return null;
  const box = after.slice(start, todo.end - todo.text.length);
  const newLine = after.slice(at, lineAround(after, at).end);
  const wasPasted = !before.startsWith(box, start) || findTodos(newLine).length > 0;
  if (wasPasted) return null;

  const withLines = (lines: string): Edited => ({
    body: after.slice(0, start) + lines + after.slice(at),
    caret: start + lines.length,
  });
  const cleared = (text: string): string => text.replace(/x/i, " ");
  const next = box.replace(/\d+/, (number) => String(Number(number) + 1)).replace(/\]$/, "] ");
  if (todo.text.trim() !== "") return withLines(`${box}${todo.text}\n${cleared(next)}`);
  // Enter before a line's first word moves the words down, and their tick with them.
  return withLines(newLine.trim() === "" ? "" : `${cleared(box)}\n${next}`);
}

function withBox(line: string): string {
  return line.replace(LIST_ITEM_START, (_, indent, number) =>
    number ? `${indent}${number}[ ] ` : indent + EMPTY_BOX,
  );
}

/** A ticked box is never taken away, so that no tap can lose a tick. */
function withoutBox(line: string, todo?: TodoLine): string {
  return todo?.ticked ? line : withoutBoxes(line);
}

/**
 * Gives every line of the passage a box, or takes the boxes away if every line has one. With the
 * caret on a line with no words, in a list or an empty form, it changes that line alone.
 */
export function toggleChecklist(body: string, caret = body.length): Edited {
  const lines = body.split("\n");
  const todos = lines.map((line) => findTodos(line)[0]);
  const passageLines = countLines(readSections(body).passage);
  const hasWords = (index: number): boolean => (todos[index]?.text ?? lines[index])?.trim() !== "";
  const isPlain = (index: number): boolean =>
    index < passageLines && !todos[index] && hasWords(index);
  const here = countLines(body.slice(0, caret)) - 1;
  const adds = lines.some((_, index) => isPlain(index));
  const onlyHere = !hasWords(here) && (!adds || todos.some(Boolean));

  const toggled = lines.map((line, index) => {
    if (onlyHere && index !== here) return line;
    if (onlyHere) return todos[index] ? withoutBox(line, todos[index]) : withBox(line);
    if (adds) return isPlain(index) ? withBox(line) : line;
    return withoutBox(line, todos[index]);
  });
  const toLineEnd = Math.min(lineAround(body, caret).end - caret, toggled[here]?.length ?? 0);
  const lineEnd = toggled.slice(0, here + 1).join("\n").length;
  return { body: toggled.join("\n"), caret: lineEnd - Math.max(0, toLineEnd) };
}
