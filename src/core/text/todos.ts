/** "- [ ] ", "1. [ ] " or "[x] " at the start of a line. "[x](…)" is a Markdown link. */
const BOX = /^([ \t]*)(?:(?:[-*+•]|(\d{1,9}[.)]))[ \t]{0,4})?\[([ xX])\](?!\() ?/gm;
const TODO_LINE = new RegExp(`${BOX.source}(.*)`, "gm");
const EMPTY_BOX_LINES = new RegExp(`(?:${BOX.source}[ \\t]*(?:\\n|$))+`, "gm");

export interface TodoLine {
  /** Where the line starts and ends in the note, without its line break. */
  start: number;
  end: number;
  /** How many lists it is nested in, whatever the width of one indent. */
  depth: number;
  /** "1." or "1)" in a numbered list, and otherwise "". */
  number: string;
  /** The words after the box. */
  text: string;
  ticked: boolean;
}

/** The to-dos in a note, or in some of its whole lines that start at `offset`. */
export function findTodos(lines: string, offset = 0): TodoLine[] {
  const indents: number[] = [];
  return Array.from(lines.matchAll(TODO_LINE), (match) => {
    const [line, indent = "", number = "", sign, text = ""] = match;
    const width = indent.replaceAll("\t", "    ").length;
    while ((indents.at(-1) ?? -1) >= width) indents.pop();
    if (width > 0) indents.push(width);
    const start = offset + match.index;
    const depth = indents.length;
    return { start, end: start + line.length, depth, number, text, ticked: sign !== " " };
  });
}

/** `body` with the box of `todo` ticked or cleared. No other character changes or moves. */
export function setTicked(body: string, todo: TodoLine, ticked: boolean): string {
  const inside = body.indexOf("[", todo.start) + 1;
  return body.slice(0, inside) + (ticked ? "x" : " ") + body.slice(inside + 1);
}

const withoutTicks = (body: string): string => body.replace(BOX, (box) => box.replace(/x/i, " "));

export function isSameButForTicks(a: string, b: string): boolean {
  return a === b || (a.length === b.length && withoutTicks(a) === withoutTicks(b));
}

/** Each to-do under its words and, as words can repeat, how many like it come before. */
function todosByWords(body: string): Map<string, TodoLine> {
  const counts = new Map<string, number>();
  return new Map(
    findTodos(body).map((todo) => {
      const words = todo.text.trim();
      counts.set(words, (counts.get(words) ?? 0) + 1);
      return [`${counts.get(words)} ${words}`, todo];
    }),
  );
}

/** How many characters two texts share at their starts, and how many at their ends. */
export function sharedEnds(a: string, b: string): [start: number, end: number] {
  const shorter = Math.min(a.length, b.length);
  let [start, end] = [0, 0];
  while (start < shorter && a[start] === b[start]) start++;
  while (end < shorter && a[a.length - 1 - end] === b[b.length - 1 - end]) end++;
  return [start, end];
}

/** True of "rye" and "2 kg rye flour", and of a mended slip. False of "buy rye" and "buy oats". */
function isReworded(a: string, b: string): boolean {
  if (a === "" || b === "") return false;
  const [start, end] = sharedEnds(a, b);
  return a.includes(b) || b.includes(a) || start + end >= Math.min(a.length, b.length) * 0.7;
}

/** Repeats in `target` the ticking and clearing that was done between `before` and `after`. */
export function repeatTicks(before: string, after: string, target: string): string {
  if (before === after) return target;
  const [was, now, targets] = [todosByWords(before), todosByWords(after), todosByWords(target)];
  const newLines = [...targets].flatMap(([key, todo]) => (was.has(key) ? [] : todo));
  let result = target;
  for (const [key, { text, ticked }] of now) {
    if (was.get(key)?.ticked !== !ticked) continue;
    const line = targets.get(key) ?? newLines.find((todo) => isReworded(text, todo.text));
    if (line) result = setTicked(result, line, ticked);
  }
  return result;
}

function replaceBoxes(text: string, replacement: (ticked: boolean) => string): string {
  return text.replace(
    BOX,
    (_, indent, number, sign) => indent + (number ? `${number} ` : "") + replacement(sign !== " "),
  );
}

export function drawBoxes(text: string): string {
  return replaceBoxes(text, (ticked) => (ticked ? "☑ " : "☐ "));
}

export function withoutBoxes(text: string): string {
  return replaceBoxes(text, () => "");
}

/** `body` without the boxes with no words that Enter leaves at the end of a list. */
export function dropEmptyBoxes(body: string): string {
  let result = body;
  for (const { index, 0: lines } of [...body.matchAll(EMPTY_BOX_LINES)].reverse()) {
    const end = index + lines.length;
    const endsList = end === body.length || body[end] === "\n";
    if (endsList && !/x/i.test(lines)) result = result.slice(0, index) + result.slice(end);
  }
  return result;
}
