import { z } from "zod";
import type { ReplacedVersion } from "../library/earlier-version-rows";
import { type NoteRow, toNote } from "../library/note-columns";
import {
  bodySchema,
  LIMITS,
  NO_TYPE,
  type Note,
  type NoteType,
  noteSchema,
  noteTypeSchema,
  PARTS,
  sourceSchema,
  toInstant,
} from "../library/records";
import { isErased } from "../library/stamps";
import { type TypeRow, toType } from "../library/type-rows";
import { hashText } from "../library/versions";
import type { Records } from "../merge/changes";
import { cutTo, isBlank } from "../text/characters";
import { fold } from "../text/fold";
import type { Layouts, NamedRow } from "./layouts";
import type { StoredRow } from "./stored-rows";
import { sortRows, type Traces } from "./traces";

export interface Rescuable extends Records {
  versions: ReplacedVersion[];
}

interface Services {
  now(): number;
  newId(): string;
}

/** Damage can put anything into a row, so one that makes no record is passed over. */
function orNull<Result>(make: () => Result): Result | null {
  try {
    return make();
  } catch {
    return null;
  }
}

const DAMAGE = /\0+/g;

/** A copy with nothing missing if there is one, and of those the one that is not folded. */
function bestText(texts: string[]): string {
  const rank = (text: string): number =>
    2 * Number(text.search(DAMAGE) < 0) + Number(fold(text) !== text);
  const [best = ""] = [...texts].sort((a, b) => rank(b) - rank(a));
  return isBlank(best) ? "" : cutTo(best.replace(DAMAGE, "…"), LIMITS.body);
}

function wholeNote(row: NamedRow, texts: string[]): Note | null {
  const body = ["", ...texts].find((text) => hashText(text) === row.body_hash);
  // The first version of the database had one stamp for the whole note, under other names.
  const columns = { stamp_at: row.updated_at, stamp_by: row.device_id, ...row, body } as NoteRow;
  return body === undefined ? null : orNull(() => noteSchema.parse(toNote(columns)));
}

/** It is dated before its own creation, so that a whole copy from a backup or a sync replaces it. */
function piecedNote({ row, texts, indexed }: Traces, { now, newId }: Services): Note | null {
  const body = bestText(texts);
  if (body === "") return null;
  // Only the indexes of live notes have the type.
  const fromIndexes = indexed && { ...indexed, deleted: Number(indexed.type_id === undefined) };
  const candidates: NamedRow[] = [
    { ...row, ...fromIndexes },
    { ...row },
    { id: newId(), created_at: now() },
  ];
  for (const { id, type_id = NO_TYPE, source = "", created_at, deleted } of candidates) {
    const note = orNull(() =>
      noteSchema.parse({
        id,
        body,
        typeId: type_id === NO_TYPE ? null : type_id,
        source,
        createdAt: toInstant(Number(created_at)),
        updatedAt: toInstant(Number(created_at) - 1),
        deleted: deleted === 1,
        deviceId: "rescue",
      }),
    );
    if (note) return note;
  }
  return null;
}

/** Version 0.1.0 kept only the text, and zeros take the end of a row, where the rest is. */
function earlierVersion(row: NamedRow): ReplacedVersion {
  return {
    note: {
      id: String(row.note_id),
      body: bodySchema.parse(bestText([String(row.body)])),
      typeId: z.guid().nullable().catch(null).parse(row.type_id),
      source: sourceSchema.parse(row.source ?? ""),
    },
    parts: z
      .array(z.enum(PARTS))
      .catch(["body"])
      .parse(orNull(() => JSON.parse(String(row.parts)))),
    replacedAt: Number(row.replaced_at),
    lostConflict: row.lost_conflict === 1,
  };
}

function onePerId<Item extends { id: string }>(items: (Item | null)[]): Item[] {
  const byId = new Map<string, Item>();
  for (const item of items) if (item && !byId.has(item.id)) byId.set(item.id, item);
  return [...byId.values()];
}

/** What can be put together from the rows of a damaged library. */
export function findRecords(
  rows: Iterable<StoredRow>,
  layouts: Layouts,
  services: Services,
): Rescuable {
  const sorted = sortRows(rows, layouts);
  const notes = onePerId(
    sorted.notes.map(({ row, texts: stored, indexed }) => {
      // Version 0.1.0 had the text in the note's own row.
      const texts = typeof row?.body === "string" ? [row.body, ...stored] : stored;
      return (row && wholeNote(row, texts)) ?? piecedNote({ row, texts, indexed }, services);
    }),
  );
  const types = sorted.types.map((row): NoteType | null =>
    orNull(() => noteTypeSchema.parse(toType(row as unknown as TypeRow))),
  );
  const withText = new Set(notes.filter((note) => !isErased(note)).map((note) => note.id));
  const versions = sorted.versions
    .filter((row) => withText.has(String(row.note_id)))
    .flatMap((row) => orNull(() => earlierVersion(row)) ?? []);
  return { types: onePerId(types), notes, versions };
}
