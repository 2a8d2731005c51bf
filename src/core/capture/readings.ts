import { isBlank } from "../text/characters";
import { sharedEnds } from "../text/todos";
import { readForm } from "./read-form";
import { asShared, parseShare, type SharedText } from "./shared-text";

/** A share in a known form: without the sender's own sentences, and as it was sent. */
export interface Readings {
  passage: string;
  original: string;
}

/** Null if nothing was dropped or moved. */
export function readingsOf(shared: SharedText): Readings | null {
  const [passage, original] = [parseShare(shared).body, asShared(shared)];
  return passage === original ? null : { passage, original };
}

/**
 * Switches `body` between a share's two readings. A passage that the person has changed is never
 * replaced: the original is added below it, and the way back takes only that away.
 */
export function switchReading(
  body: string,
  { passage, original }: Readings,
  originalAdded = false,
): { body: string; originalAdded: boolean } {
  const swapped = (from: string, to: string) => ({
    body: body.replace(from, () => to),
    originalAdded: false,
  });
  const added = `\n\n${original}`;
  if (originalAdded && body.includes(added)) return swapped(added, "");
  if (body.includes(original)) return swapped(original, passage);
  if (body.includes(passage)) return swapped(passage, original);
  return isBlank(body) ? swapped(body, original) : { body: body + added, originalAdded: true };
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
