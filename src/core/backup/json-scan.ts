// Finds where JSON values end, in text that may stop anywhere. It checks nothing.

const VISIBLE = /[^ \t\r\n]/g;
const PUNCTUATION = /["[\]{},:]/g;
const QUOTE_OR_ESCAPE = /"|\\./gs;
const BETWEEN_OBJECTS = /\}\s*,\s*\{\s*"/y;

function findFrom(pattern: RegExp, text: string, start: number): RegExpExecArray | null {
  pattern.lastIndex = start;
  return pattern.exec(text);
}

export function skipSpace(text: string, start: number): number {
  return findFrom(VISIBLE, text, start)?.index ?? text.length;
}

/** Where the string that opens at `start` ends, or the end of `text` if it goes on. */
function endOfString(text: string, start: number): number {
  let found = findFrom(QUOTE_OR_ESCAPE, text, start + 1);
  while (found && found[0] !== '"') found = QUOTE_OR_ESCAPE.exec(text);
  return found ? found.index + 1 : text.length;
}

/** Finds the punctuation that follows the value at `start`, and counts what is inside the value. */
export function measureValue(
  text: string,
  start: number,
  maxPunctuation: number,
): { end: number | null; punctuation: number } {
  let depth = 0;
  let position = start;
  for (let punctuation = 1; ; punctuation++) {
    const found = findFrom(PUNCTUATION, text, position);
    if (!found || punctuation > maxPunctuation) return { end: null, punctuation };
    const mark = found[0];
    position = mark === '"' ? endOfString(text, found.index) : found.index + 1;
    if (mark === "[" || mark === "{") depth++;
    else if (mark !== '"' && depth === 0) return { end: found.index, punctuation };
    else if (mark === "]" || mark === "}") depth--;
  }
}

/** The last place after `start` that looks like the end of one object in a list of them. */
export function guessLastBoundary(text: string, start: number): number | null {
  for (let at = text.lastIndexOf("}"); at > start; at = text.lastIndexOf("}", at - 1)) {
    if (findFrom(BETWEEN_OBJECTS, text, at)) return at + 1;
  }
  return null;
}
