import { z } from "zod";
import { hashText } from "../library/hashes";
import {
  CONTENT,
  CONTENT_FIELDS,
  EMPTY_CONTENT,
  LIMITS,
  type Note,
  noteSchema,
  type Part,
  type Stamp,
  toInstant,
} from "../library/records";
import { damagedGuess, isErased, wholeGuess, withStamps } from "../library/stamps";
import type { SqlValue } from "../storage/sql";
import { cutTo, isBlank, tidy } from "../text/characters";
import { fold, withoutExtraWords } from "../text/fold";
import { isWholeText, orNull } from "./damaged-values";
import { readStamps } from "./read-stamps";
import type { NamedRow, NotePieces } from "./sort-rows";

/**
 * A part's value, and how far it can be trusted. "exact" is what the note's row was stamped with.
 * "whole" has nothing missing, but may be a folded copy or be outdated. "damaged" has gaps, or is lost.
 */
interface Reading<Value = unknown> {
  value: Value;
  state: "exact" | "whole" | "damaged";
}

const idSchema = z.guid();

/** A copy with nothing missing if there is one, and of those the one that is not folded. */
export function bestText(texts: string[]): Reading<string> {
  const rank = (text: string): number =>
    2 * Number(isWholeText(text)) + Number(fold(text) !== text);
  const [best = ""] = texts.map(withoutExtraWords).sort((a, b) => rank(b) - rank(a));
  return {
    value: isBlank(best) ? "" : tidy(cutTo(best.replace(/\0+/g, "…"), LIMITS.body)),
    state: isWholeText(best) ? "whole" : "damaged",
  };
}

export function readBody({ row, texts }: NotePieces): Reading<string> {
  // Leftovers of an erased text can lie in the file until it is next written anew.
  if (row?.deleted === 1 && row.deleted_at === null) return { value: "", state: "exact" };
  const exact = ["", ...texts].find((text) => hashText(text) === row?.body_hash);
  // The hash of no text is 0, which is also what a zeroed hash reads as.
  const isTrue = exact || (exact === "" && row?.body === "");
  return isTrue ? { value: exact, state: "exact" } : bestText(texts);
}

/**
 * The valid value that the row and the indexes most agree on. A tie goes to one that the file lists
 * elsewhere, and then to the row's.
 */
function readColumn(
  { row, entries, listed }: NotePieces,
  column: string,
  isValid: (value: SqlValue | undefined, holder: NamedRow) => boolean,
): Reading<SqlValue | undefined> {
  const values = (row ? [row, ...entries] : entries)
    .filter((holder) => isValid(holder[column], holder))
    .map((holder) => holder[column]);
  const votes = (value: unknown): number => values.filter((other) => other === value).length;
  const [value] = [...values].sort(
    (a, b) => votes(b) - votes(a) || Number(listed.has(b)) - Number(listed.has(a)),
  );
  if (value === undefined) return { value, state: "damaged" };
  const isExact = value === row?.[column] && votes(value) === values.length;
  return { value, state: isExact ? "exact" : "whole" };
}

function readContent(pieces: NotePieces, field: keyof typeof CONTENT): Reading {
  if (field === "body") return readBody(pieces);
  const { column, schema, empty, storedEmpty } = CONTENT[field];
  const { value = storedEmpty, state } = readColumn(
    pieces,
    column,
    (text) => text === storedEmpty || (isWholeText(text) && schema.safeParse(text).data === text),
  );
  if (value === storedEmpty) return { value: empty, state };
  // No index repeats the labels of a deleted note, so nothing would show a wrong letter in them.
  const isUnchecked = state === "exact" && pieces.row?.deleted !== 0;
  return { value, state: isUnchecked ? "whole" : state };
}

/**
 * The note, or null if its id is lost, or it is live and has no text. A part keeps its stamp only if
 * its value is exact. Any other part is stamped as a guess, which loses to every whole copy.
 */
export function rebuildNote(found: NotePieces, rescuedAt: number): Note | null {
  const id = readColumn(found, "id", (value) => idSchema.safeParse(value).success).value;
  // A row with another id may be that of another note, whose `seq` is damaged.
  const { row, ...withoutRow } = found;
  const pieces: NotePieces = row?.id === id ? found : withoutRow;
  // A date that is partly zeroed still reads as a number, so it counts only if a later column is whole.
  const created = readColumn(pieces, "created_at", (_, holder) =>
    holder === pieces.row ? Boolean(holder.changed_at) : isWholeText(holder.id),
  );
  const createdAt = Number(created.value ?? rescuedAt);
  // A note that no index of live notes lists is taken for deleted.
  const deleted = readColumn(pieces, "deleted", (value) => value === 0 || value === 1);
  const parts = new Map<Part, Reading>([
    ...CONTENT_FIELDS.map((field): [Part, Reading] => [field, readContent(pieces, field)]),
    ["deleted", { ...deleted, value: deleted.value !== 0 }],
  ]);

  // A date has no stamp. It loses to a whole copy's only if the note has a guess.
  const stamps = created.state === "exact" ? readStamps(pieces) : {};
  function stampFor(part: Part): Stamp {
    const state = parts.get(part)?.state;
    if (state === "damaged") return damagedGuess(createdAt);
    const stored = state === "exact" && stamps[part];
    return stored || wholeGuess(createdAt, toInstant(rescuedAt));
  }

  const values = Object.fromEntries([...parts].map(([part, { value }]) => [part, value]));
  return orNull(() => {
    const note = { id, ...values, createdAt: toInstant(createdAt) } as Note;
    // A deleted note that lost its text is still a tombstone, which has no labels.
    return noteSchema.parse(
      withStamps(isErased(note) ? { ...note, ...EMPTY_CONTENT } : note, stampFor),
    );
  });
}
