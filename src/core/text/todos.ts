/** "- [ ] " or "[x] " at the start of a line. "[x](…)" is a Markdown link. */
const BOX = /^([ \t]*)(?:[-*+•][ \t]{0,4})?\[([ xX])\](?!\() ?/gm;
const EMPTY_BOX = "- [ ] ";
const LIST_ITEM_START = /^([ \t]*)(?:[-*+•] )?/;

export interface TodoLine {
  /** Where the line starts and ends in the note, without its line break. */
  start: number;
  end: number;
  /** The words after the box. */
  text: string;
  ticked: boolean;
}

const TODO_LINE = new RegExp(`${BOX.source}(.*)`, "gm");

export function findTodos(body: string): TodoLine[] {
  return Array.from(body.matchAll(TODO_LINE), ({ index, 0: line, 2: mark, 3: text = "" }) => ({
    start: index,
    end: index + line.length,
    text,
    ticked: mark !== " ",
  }));
}

/** `body` with the box of `todo` ticked or cleared. No other character changes or moves. */
export function setTicked(body: string, todo: TodoLine, ticked: boolean): string {
  const mark = body.indexOf("[", todo.start) + 1;
  return body.slice(0, mark) + (ticked ? "x" : " ") + body.slice(mark + 1);
}

export function drawBoxes(text: string): string {
  return text.replace(BOX, (_, indent, mark) => `${indent}${mark === " " ? "☐" : "☑"} `);
}

export function withoutBoxes(text: string): string {
  return text.replace(BOX, "$1");
}

const isPlainLine = (line: string): boolean => line.trim() !== "" && line.search(BOX) < 0;

/** Gives every line a box, or takes them all away if every line has one. */
export function toggleTodoList(body: string): string {
  if (body.trim() === "") return EMPTY_BOX;
  const lines = body.split("\n");
  if (!lines.some(isPlainLine)) return withoutBoxes(body);
  return lines
    .map((line) => (isPlainLine(line) ? line.replace(LIST_ITEM_START, `$1${EMPTY_BOX}`) : line))
    .join("\n");
}
