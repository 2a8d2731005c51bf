import { splitGraphemes } from "unicode-segmenter/grapheme";
import { cutTo } from "./characters";
import { fold } from "./fold";

/** More than four lines of the widest card can show. */
const PREVIEW_CHARACTERS = 400;

/** A match must start within these lines, which leaves the fourth for uneven wrapping. */
const SAFE_LINES = 3;

// Chinese, Japanese, Korean and emoji are about two Latin letters wide.
const WIDE = /[\u1100-\u115f\u2e80-\udfff\uf900-\ufaff\uff00-\uff60]/;

export interface Piece {
  text: string;
  matched: boolean;
}

/** Splits `text` where the folded `terms` occur in it, never inside a letter or an emoji. */
export function highlight(text: string, terms: string[]): Piece[] {
  const clusters = [...splitGraphemes(text)];
  const folds = clusters.map(fold);
  const folded = folds.join("");
  const covered = new Uint8Array(folded.length);
  for (const term of terms) {
    for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + 1)) {
      covered.fill(1, at, at + term.length);
    }
  }
  const pieces: Piece[] = [];
  let offset = 0;
  for (const [index, cluster] of clusters.entries()) {
    const end = offset + (folds[index]?.length ?? 0);
    const matched = covered.subarray(offset, end).includes(1);
    const last = pieces.at(-1);
    if (last?.matched === matched) last.text += cluster;
    else pieces.push({ text: cluster, matched });
    offset = end;
  }
  return pieces;
}

/** Where a card must start for its first match to be seen: 0, or a line or so before the match. */
function excerptStart(body: string, terms: string[], columns: number): number {
  const folded = fold(body);
  const found = terms.map((term) => folded.indexOf(term)).filter((at) => at >= 0);
  let remaining = found.length > 0 ? Math.min(...found) : 0;
  let offset = 0;
  let width = 0;
  let lines = 0;
  let lineStart = 0;
  let previousLineStart = 0;
  let wordStart = 0;
  for (const cluster of splitGraphemes(body)) {
    remaining -= fold(cluster).length;
    if (remaining < 0) break;
    offset += cluster.length;
    width += WIDE.test(cluster) ? 2 : 1;
    if (/\s/.test(cluster)) wordStart = offset;
    const broken = cluster.endsWith("\n");
    if (!broken && width < columns) continue;
    const next = wordStart > lineStart ? wordStart : offset;
    previousLineStart = broken ? next : lineStart;
    lineStart = next;
    width = offset - next;
    lines++;
  }
  return lines < SAFE_LINES ? 0 : previousLineStart;
}

export function previewText(body: string): string {
  return cutTo(body, PREVIEW_CHARACTERS);
}

/** What a card shows of a note, on lines of about `columns` letters. */
export function preview(body: string, terms: string[], columns: number): Piece[] {
  if (terms.length === 0) return [{ text: previewText(body), matched: false }];
  const start = excerptStart(body, terms, columns);
  const pieces = highlight(previewText(body.slice(start)), terms);
  return start > 0 ? [{ text: "…", matched: false }, ...pieces] : pieces;
}
