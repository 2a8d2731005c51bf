import { type NoteRow, toNote } from "../library/note-columns";
import {
  LIMITS,
  type Note,
  type NoteType,
  noteSchema,
  noteTypeSchema,
  toInstant,
} from "../library/records";
import { type TypeRow, toType } from "../library/type-rows";
import type { Records } from "../merge/changes";
import { hashText } from "../merge/versions";
import { NO_TYPE } from "../query/filters";
import type { SqlValue } from "../storage/sql";
import { cutTo, isBlank } from "../text/characters";
import { fold } from "../text/fold";
import { type Layouts, type NamedRow, nameValues } from "./layouts";
import type { StoredRow } from "./stored-rows";

/** All that the file still says about the note with one `seq`. */
interface Traces {
  row?: NamedRow;
  /** Its text and the folded copy that search uses, which look alike here. */
  texts: string[];
  /** Its entry in the index `notes_by_labels`. */
  labels?: SqlValue[];
}

interface Services {
  now(): number;
  newId(): string;
}

function gather(
  rows: Iterable<StoredRow>,
  layouts: Layouts,
): { traces: Traces[]; typeRows: NamedRow[] } {
  const bySeq = new Map<SqlValue | undefined, Traces>();
  const typeRows: NamedRow[] = [];
  function tracesOf(seq: SqlValue | undefined): Traces {
    const traces = bySeq.get(seq) ?? { texts: [] };
    bySeq.set(seq, traces);
    return traces;
  }
  for (const { rowid, values } of rows) {
    const shape = values.map((value) => (value === null ? "null" : typeof value)).join();
    const row = nameValues(rowid === null ? layouts.types : layouts.notes, values);
    if (rowid === null && row) typeRows.push(row);
    else if (row) tracesOf(rowid).row ??= row;
    else if (rowid !== null && shape === "null,string")
      tracesOf(rowid).texts.push(String(values[1]));
    else if (shape === "string,string,number,string,number") tracesOf(values[4]).labels ??= values;
  }
  return { traces: [...bySeq.values()], typeRows };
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
  return cutTo(best.replace(DAMAGE, "…"), LIMITS.body);
}

function wholeNote(row: NamedRow, texts: string[]): Note | null {
  const body = ["", ...texts].find((text) => hashText(text) === row.body_hash);
  // The first version of the database had one stamp for the whole note, under other names.
  const columns = { stamp_at: row.updated_at, stamp_by: row.device_id, ...row, body } as NoteRow;
  return body === undefined ? null : orNull(() => noteSchema.parse(toNote(columns)));
}

/** It is dated before its own creation, so that a whole copy from a backup or a sync replaces it. */
function piecedNote({ row, texts, labels = [] }: Traces, { now, newId }: Services): Note | null {
  const body = bestText(texts);
  const fromIndex = { source: labels[0], type_id: labels[1], created_at: labels[2], id: labels[3] };
  const unlabelled = { source: "", type_id: NO_TYPE, created_at: now(), id: newId() };
  for (const facts of isBlank(body) ? [] : [fromIndex, row, unlabelled]) {
    const note = orNull(() =>
      noteSchema.parse({
        id: facts?.id,
        body,
        typeId: facts?.type_id === NO_TYPE ? null : facts?.type_id,
        source: facts?.source,
        createdAt: toInstant(Number(facts?.created_at)),
        updatedAt: toInstant(Number(facts?.created_at) - 1),
        deleted: facts === row && row?.deleted === 1,
        deviceId: "rescue",
      }),
    );
    if (note) return note;
  }
  return null;
}

function onePerId<Item extends { id: string }>(items: (Item | null)[]): Item[] {
  const byId = new Map<string, Item>();
  for (const item of items) if (item && !byId.has(item.id)) byId.set(item.id, item);
  return [...byId.values()];
}

/** The notes and types that can be put together from the rows of a damaged library. */
export function findRecords(
  rows: Iterable<StoredRow>,
  layouts: Layouts,
  services: Services,
): Records {
  const { traces, typeRows } = gather(rows, layouts);
  const notes = traces.map(({ row, texts, labels }) => {
    const allTexts = typeof row?.body === "string" ? [row.body, ...texts] : texts;
    return (
      (row && wholeNote(row, allTexts)) ?? piecedNote({ row, texts: allTexts, labels }, services)
    );
  });
  const types = typeRows.map((row): NoteType | null =>
    orNull(() => noteTypeSchema.parse(toType(row as unknown as TypeRow))),
  );
  return { types: onePerId(types), notes: onePerId(notes) };
}
