// Puts a backslash wherever CommonMark would read a note's words as a heading, a rule, HTML or a
// link definition, or would run them into the next note. Everything else is left as it is.

/** The signs of the quotes and list items that a line is in. */
const CONTAINERS = /^(?:[ \t>]|(?:[-+*]|\d{1,9}[.)])(?![^ \t]))*/;
const HEADING = /^#{1,6}(?![^ \t])/;
/** Makes a heading of the line above. */
const UNDERLINE = /^([ \t>]*)(?:=+|-+)[ \t]*$/;
const FENCE = /^(?:`{3,}(?=[^`]*$)|~{3,})/;
/** "[1]: …" is not shown at all. Its label may go on in the next line. */
const DEFINITION = /^\[(?:[^[\]\\]|\\.)*(?:\]:|\\?$)/;
/** An escaped character, a run of backticks, or the start of a tag, a comment or the like. */
const INLINE_SIGN = /\\.|`+|<(?=\/?[a-z][a-z\d-]*(?:[\s/>]|$)|![-[a-z]|\?)/gi;
/** Most notes have nothing to escape, and this spares them the work. */
const MAY_NEED_ESCAPING = /[#<`~=*_-]|\]:/;

/** Where a rule such as "---" or "* * *" starts, if the line ends in one. */
function findRule(line: string): number | undefined {
  const sign = line.trimEnd().at(-1);
  if (sign !== "-" && sign !== "*" && sign !== "_") return undefined;
  let [start, count] = [line.length, 0];
  for (let at = line.length - 1; at >= 0; at--) {
    if (line[at] === sign) [start, count] = [at, count + 1];
    else if (line[at] !== " " && line[at] !== "\t") break;
  }
  return count >= 3 ? start : undefined;
}

/** The line that closes the fence which `lines[first]` opens, if it is sure to be read that way. */
function findFenceEnd(
  lines: string[],
  first: number,
  indent: string,
  fence: string,
): number | undefined {
  if (!/^ {0,3}$/.test(indent)) return undefined;
  const closing = new RegExp(`^([ \\t]*)${fence}+[ \\t]*$`);
  for (let index = first + 1; index < lines.length; index++) {
    const line = lines[index] ?? "";
    const closingIndent = closing.exec(line)?.[1];
    if (closingIndent !== undefined) return closingIndent === indent ? index : undefined;
    // A line further left would end the list item that the fence is in, and the fence with it.
    if (!line.startsWith(indent) && /[^ ]/.test(line)) break;
  }
  return undefined;
}

/** Where the sign is that makes a line a rule or an underline. `start` is past its containers. */
function findRuleOrUnderline(line: string, start: number, above: string): number | undefined {
  const rule = findRule(line);
  if (rule !== undefined && rule <= start) return rule;
  const isEmptyItem = /^[ \t>]*-[ \t]*$/.test(line) && `${above} `.startsWith(`${line.trimEnd()} `);
  return /[^ \t]/.test(above) && !isEmptyItem ? UNDERLINE.exec(line)?.[1]?.length : undefined;
}

/** Gives the function that escapes the HTML in each line of `text` in turn, outside `code spans`. */
function htmlEscaper(text: string): (words: string) => string {
  const canCloseTag = text.includes(">");
  // A backtick that is left over may pair with one in a later line, and undo the spans there.
  let trustsSpans = true;
  return (words) => {
    const tags: number[] = [];
    let spanEnd = 0;
    for (const { 0: sign, index } of words.matchAll(INLINE_SIGN)) {
      if (index < spanEnd) continue;
      // At the start of a line a tag needs no ">".
      if (sign === "<" && (canCloseTag || index === 0)) tags.push(index);
      if (sign[0] !== "`" || !trustsSpans) continue;
      const closing = new RegExp(`[^\`]${sign}(?!\`)`, "g");
      closing.lastIndex = index + sign.length;
      trustsSpans = closing.test(words);
      spanEnd = closing.lastIndex;
    }
    return [0, ...tags].map((from, index) => words.slice(from, tags[index])).join("\\");
  };
}

export function escapeNote(body: string): string {
  if (!MAY_NEED_ESCAPING.test(body)) return body;
  const lines = body.split(/\r\n?|\n/);
  const escapeHtml = htmlEscaper(body);
  const mayDefine = body.includes("]:");
  let hasList = false;
  // After a fence with no end, later ones are escaped too, so that the search is not repeated.
  let trustsFences = true;
  /** The last line of the latest code block, in which a backslash would show. */
  let codeEnd = -1;
  for (const [index, line] of lines.entries()) {
    const above = lines[index - 1] ?? "";
    const followsBlock = index === codeEnd + 1 || !/[^ \t]/.test(above);
    if (index <= codeEnd) continue;
    if (!hasList && followsBlock && /^(?: {4}|\t)/.test(line)) {
      codeEnd = index;
      continue;
    }
    const containers = CONTAINERS.exec(line)?.[0] ?? "";
    const words = line.slice(containers.length);
    hasList ||= /[^ \t>]/.test(containers);
    const fence = FENCE.exec(words)?.[0] ?? "";
    if (fence && trustsFences) {
      codeEnd = findFenceEnd(lines, index, containers, fence) ?? -1;
      trustsFences = codeEnd > index;
      if (trustsFences) continue;
    }
    const rule = findRuleOrUnderline(line, containers.length, above);
    if (rule !== undefined) {
      lines[index] = `${line.slice(0, rule)}\\${line.slice(rule)}`;
      continue;
    }
    const lead = HEADING.test(words) || (mayDefine && DEFINITION.test(words)) ? "\\" : "";
    const rest = escapeHtml(words.slice(fence.length));
    lines[index] = containers + lead + fence.replace(/./g, "\\$&") + rest;
  }
  return lines.join("\n");
}

/** A heading is one line, and would lose the "#" signs that it ends in. */
export function escapeHeading(name: string): string {
  return htmlEscaper(name)(name.replace(/\s+/g, " ")).replace(/(^| )(#+ ?)$/, "$1\\$2");
}
