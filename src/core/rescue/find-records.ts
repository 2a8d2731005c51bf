import { z } from "zod";
import type { ReplacedVersion } from "../library/earlier-version-rows";
import { typeVersionHash } from "../library/hashes";
import type { StoreServices } from "../library/library";
import { inSteps, type OnProgress, progressBetween } from "../library/progress";
import {
  bodySchema,
  CONTENT,
  CONTENT_FIELDS,
  type Content,
  EMPTY_CONTENT,
  type Note,
  type NoteType,
  noteTypeSchema,
  PARTS,
} from "../library/records";
import { isErased } from "../library/stamps";
import { type TypeRow, toType } from "../library/type-rows";
import type { Records } from "../merge/changes";
import { orNull } from "./damaged-values";
import { type DatabaseBytes, pagesOf } from "./pages";
import { bestText, readBody, rebuildNote } from "./rebuild-note";
import { type Layouts, type NamedRow, sortRows } from "./sort-rows";

export interface Rescuable extends Records {
  versions: ReplacedVersion[];
  /** Words whose note is lost. */
  texts: string[];
}

/** Only the text is required: 0.1.0 stored no labels or parts, and damage may have taken them. */
function earlierVersion(row: NamedRow): ReplacedVersion {
  const fields = CONTENT_FIELDS.map((field) => {
    const { schema, column } = CONTENT[field];
    return [field, schema.safeParse(row[column]).data ?? EMPTY_CONTENT[field]];
  });
  return {
    note: {
      ...(Object.fromEntries(fields) as Content),
      id: z.guid().parse(row.note_id),
      body: bodySchema.parse(bestText([String(row.body)]).value),
    },
    parts: z
      .array(z.enum(PARTS))
      .catch(["body"])
      .parse(orNull(() => JSON.parse(String(row.parts)))),
    replacedAt: Number(row.replaced_at),
    lostConflict: row.lost_conflict === 1,
  };
}

/**
 * Null for a type that does not match its hash. Types of one name become one, so with a wrong id or
 * name it would take a whole type's notes on every device, however old it was made to seem.
 */
function wholeType(row: NamedRow): NoteType | null {
  const type = noteTypeSchema.parse(toType(row as unknown as TypeRow));
  return typeVersionHash(type) === row.version_hash ? type : null;
}

function onePerId<Item extends { id: string }>(items: Item[]): Item[] {
  const byId = new Map<string, Item>();
  for (const item of items) if (!byId.has(item.id)) byId.set(item.id, item);
  return [...byId.values()];
}

/** What can be put together from the bytes of a damaged library. */
export async function findRecords(
  bytes: DatabaseBytes,
  layouts: Layouts,
  { now }: StoreServices,
  onProgress?: OnProgress,
): Promise<Rescuable> {
  const sorted = await sortRows(pagesOf(bytes), layouts, progressBetween(onProgress, 0, 0.6));
  const rescuedAt = now();
  const notes: Note[] = [];
  const texts = new Set<string>();
  for await (const batch of inSteps(sorted.notes, progressBetween(onProgress, 0.6, 1))) {
    for (const pieces of batch) {
      const note = rebuildNote(pieces, rescuedAt);
      if (note) notes.push(note);
      else texts.add(readBody(pieces).value);
    }
  }

  const notesById = new Map(notes.map((note) => [note.id, note]));
  const versions: ReplacedVersion[] = [];
  for (const version of sorted.versions.flatMap((row) => orNull(() => earlierVersion(row)) ?? [])) {
    const note = notesById.get(version.note.id);
    if (!note) texts.add(version.note.body);
    else if (!isErased(note)) versions.push(version);
  }
  texts.delete("");
  const types = sorted.types.flatMap((row) => orNull(() => wholeType(row)) ?? []);
  return { types: onePerId(types), notes: onePerId(notes), versions, texts: [...texts] };
}
