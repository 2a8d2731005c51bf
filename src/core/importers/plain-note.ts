import { parse, v5 } from "uuid";
import type { OnProgress } from "../library/progress";
import { inBatches } from "../storage/sql";
import { encodeText } from "../text/utf8";
import type { WrittenDate } from "./dates";

/** With another value, every file that was brought in would come in a second time. */
const ID_NAMESPACE = parse("5d0c7a52-8f4b-4e0e-9a51-6b1f3c2e7d94");

/** The id that follows from raw fields which are the same in every copy of a file. */
export function idFor(fields: readonly (string | number)[]): string {
  return v5(encodeText(JSON.stringify(fields)), ID_NAMESPACE);
}

/** A type that a reader picks itself, or one that the file names. */
export type PlainType = "quote" | "idea" | { name: string };

/** Of a nested tag such as "books/sea", only the root is a type, so that there are few. */
export function typeOfTag(tag: string | undefined): { name: string } | null {
  return tag === undefined ? null : { name: /[^/]+/.exec(tag)?.[0] ?? tag };
}

/** What a reader makes of one entry. It knows nothing of the library or of its limits. */
export interface PlainNote {
  id: string;
  text: string;
  /** The person's own note on a highlight. */
  comment?: string;
  tags?: string[];
  /** The page or location, in the file's own words. */
  place?: string;
  /** How far into its book it is, in any unit. It orders entries that have one time. */
  position?: number;
  type: PlainType | null;
  source: string;
  author?: string;
  date: WrittenDate | null;
  /** Higher in a later file if the entry has changed. It is added to the text's stamp, in ms. */
  revision?: number;
}

export type Omission =
  | "bookmark"
  | "replaced"
  | "over-limit"
  | "cut-by-limit"
  | "trashed"
  | "discarded"
  | "heading"
  | "attachment"
  | "empty"
  | "unreadable"
  | "above-header"
  | "repeated";

/** What a reader gives: its notes, and a count of all that it passed over. */
export class Reading {
  readonly notes: PlainNote[] = [];
  /** Notes that an earlier copy of the file gave, and that have since become part of another. */
  readonly absorbed: { id: string; intoId: string }[] = [];
  /** For a file that keeps the earlier versions of its entries: the text of every version. */
  history: readonly string[] = [];
  readonly leftOut = new Map<Omission, number>();

  leaveOut(reason: Omission, count = 1): void {
    if (count > 0) this.leftOut.set(reason, (this.leftOut.get(reason) ?? 0) + count);
  }
}

/** A loop that lets the screen paint, and the person cancel, between batches. */
export async function visitEach<Item>(
  items: readonly Item[],
  onProgress: OnProgress | undefined,
  visit: (item: Item, index: number) => void,
): Promise<void> {
  let visited = 0;
  for (const batch of inBatches(items)) {
    for (const item of batch) visit(item, visited++);
    await onProgress?.(visited / items.length);
  }
}
