import { sharedEnds } from "../text/todos";
import { readForm } from "./read-form";
import { asShared, parseShare, type SharedText } from "./shared-text";

/** A share in a known form, both ways. */
export interface Readings {
  passage: string;
  original: string;
}

/** Null if nothing was dropped or moved. */
export function readingsOf(shared: SharedText): Readings | null {
  const [passage, original] = [parseShare(shared).body, asShared(shared)];
  return passage === original ? null : { passage, original };
}

/** `body` with `to` in place of `from`. If the person has changed `from`, their version stays too. */
export function swapReading(body: string, from: string, to: string): string {
  if (body.includes(from)) return body.replace(from, () => to);
  return [body.trim(), to].filter(Boolean).join("\n\n");
}

/** Shorter than any known form, and longer than a word that a keyboard completes. */
const SHORTEST_PASTE = 20;

/** What may have been put into `before`. A letter that both texts have can belong to either. */
function newTexts(before: string, after: string): string[] {
  const [sameStart, sameEnd] = sharedEnds(before, after);
  const hasReplaced = sameStart + sameEnd < before.length;
  if (hasReplaced) return [after.slice(sameStart, after.length - sameEnd), after];
  const added = after.length - before.length;
  const starts = [sameStart, before.length - sameEnd];
  return [...starts.map((start) => after.slice(start, start + added)), after];
}

/** The known form that was pasted between `before` and `after`, if any. Typing is never read. */
export function pastedForm(before: string, after: string): string | null {
  const replacedAll = before.slice(0, 1) !== after.slice(0, 1) && before.at(-1) !== after.at(-1);
  if (!replacedAll && Math.abs(after.length - before.length) < SHORTEST_PASTE) return null;
  const candidates = newTexts(before, after).map((text) => text.trim());
  return candidates.find((text) => text.length >= SHORTEST_PASTE && readForm(text)) ?? null;
}
