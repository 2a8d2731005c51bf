import { DamageError, isZeroed } from "../storage/damage";
import { type SqlReader, type SqlValue, toRow } from "../storage/sql";
import { NO_TYPE, type Note, type Part, type Stamp, toInstant } from "./records";
import { addsNothing, stampOf, withStamps } from "./stamps";
import { hashText } from "./versions";

export const STAMP_COLUMNS = {
  body: "body_stamp",
  typeId: "type_stamp",
  source: "source_stamp",
  deleted: "deleted_stamp",
} as const satisfies Record<Part, string>;

/** `shared` is the stamp in `stamp_at` and `stamp_by`, which most notes have on every part. */
type Column = (note: Note, shared: Stamp) => SqlValue;

function ownStamp(part: Part): (note: Note, shared: Stamp) => string | null {
  return (note, shared) => {
    if (!note.stamps) return null;
    const stamp = stampOf(note, part);
    return addsNothing(stamp, shared) ? null : JSON.stringify(stamp);
  };
}

/** Each column that holds a field of a note, and its value. The statements are made from this. */
const FIELD_COLUMNS = {
  id: (note) => note.id,
  type_id: (note) => note.typeId ?? NO_TYPE,
  source: (note) => note.source,
  created_at: (note) => Date.parse(note.createdAt),
  deleted: (note) => Number(note.deleted),
  stamp_at: (_, shared) => shared.at,
  stamp_by: (_, shared) => shared.by,
  [STAMP_COLUMNS.body]: ownStamp("body"),
  [STAMP_COLUMNS.typeId]: ownStamp("typeId"),
  [STAMP_COLUMNS.source]: ownStamp("source"),
  [STAMP_COLUMNS.deleted]: ownStamp("deleted"),
} satisfies Record<string, Column>;

/** Written to find notes by, and never read back. */
const LOOKUP_COLUMNS = {
  body_hash: (note) => hashText(note.body),
} satisfies Record<string, Column>;

const COLUMNS: Record<string, Column> = { ...FIELD_COLUMNS, ...LOOKUP_COLUMNS };
const COLUMN_VALUES = Object.values(COLUMNS);

export const WRITTEN_COLUMNS: readonly string[] = Object.keys(COLUMNS);

/** In the order of `WRITTEN_COLUMNS`. */
export function toValues(note: Note): SqlValue[] {
  const shared = stampOf(note, "typeId");
  return COLUMN_VALUES.map((column) => column(note, shared));
}

export type NoteRow = { body: string } & {
  [Name in keyof typeof FIELD_COLUMNS]: ReturnType<(typeof FIELD_COLUMNS)[Name]>;
};

/**
 * Only damage puts zero bytes in a text. SQLite looks for them, since on iOS the text would arrive
 * cut at the first.
 */
const BODY = `coalesce((SELECT body FROM note_texts
                        WHERE note_texts.seq = notes.seq AND NOT instr(body, char(0))), '')`;

/**
 * Gives a function that reads notes' rows, with `more` columns. Its `from` is what follows FROM.
 * All but the text crosses from SQLite as one value, since a phone and a browser pay for each.
 */
export function noteRowReader<More extends object = object>(
  more: (keyof More & string)[] = [],
  body: string = BODY,
): (sql: SqlReader, from: string, params: SqlValue[]) => Promise<(NoteRow & More)[]> {
  const columns = [...Object.keys(FIELD_COLUMNS), ...more];
  const select = `SELECT json_array(${columns}) AS packed, ${body} AS body FROM`;
  function unpack({ packed, body }: { packed: string; body: string }): NoteRow & More {
    const row = toRow(columns, parseStored<SqlValue[]>(packed));
    row.body = body;
    return row as NoteRow & More;
  }
  return async (sql, from, params) =>
    (await sql.all<{ packed: string; body: string }>(`${select} ${from}`, params)).map(unpack);
}

function parseStored<Value>(json: string): Value {
  try {
    return JSON.parse(json);
  } catch {
    throw new DamageError();
  }
}

/** Refuses a damaged row, which an export or a sync would else pass on as the person's own words. */
export function toNote(row: NoteRow): Note {
  if (isZeroed(row.stamp_by) || (row.deleted === 0 && row.body === "")) throw new DamageError();
  const createdAt = toInstant(row.created_at);
  const note = {
    id: row.id,
    body: row.body,
    typeId: row.type_id === NO_TYPE ? null : row.type_id,
    source: row.source,
    createdAt,
    updatedAt: row.stamp_at === row.created_at ? createdAt : toInstant(row.stamp_at),
    deleted: row.deleted === 1,
    deviceId: row.stamp_by,
  };
  if (!(row.body_stamp ?? row.type_stamp ?? row.source_stamp ?? row.deleted_stamp)) return note;
  return withStamps(note, (part) => {
    const own = row[STAMP_COLUMNS[part]];
    return own === null ? { at: row.stamp_at, by: row.stamp_by } : parseStored<Stamp>(own);
  });
}
