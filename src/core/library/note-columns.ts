import { DamageError, isZeroed } from "../storage/damage";
import { type SqlReader, type SqlValue, toRow } from "../storage/sql";
import { hashText } from "./hashes";
import {
  CONTENT,
  CONTENT_FIELDS,
  type Note,
  PARTS,
  type Part,
  STAMP_COLUMNS,
  type Stamp,
  toInstant,
} from "./records";
import { addsNothing, stampOf, withStamps } from "./stamps";

/** The content that a row of `notes` holds itself: all but the body. */
const ROW_CONTENT = CONTENT_FIELDS.flatMap((field) =>
  field === "body" ? [] : { field, ...CONTENT[field] },
);
const OWN_STAMP_COLUMNS = Object.values(STAMP_COLUMNS);

/** A row of `notes`, with its text. A part has no stamp of its own if it has the shared one. */
export interface NoteRow
  extends Record<(typeof ROW_CONTENT)[number]["column"], string>,
    Record<(typeof STAMP_COLUMNS)[Part], string | null> {
  id: string;
  body: string;
  created_at: number;
  deleted: number;
  /** The shared stamp, which most notes have on every part. */
  stamp_at: number;
  stamp_by: string;
}

type Column = [name: string, valueIn: (note: Note, shared: Stamp) => SqlValue];

function ownStamp(note: Note, part: Part, shared: Stamp): string | null {
  const stamp = stampOf(note, part);
  return addsNothing(stamp, shared) ? null : JSON.stringify(stamp);
}

const READ_COLUMNS: Column[] = [
  ["id", (note) => note.id],
  ...ROW_CONTENT.map(
    ({ field, column, storedEmpty }): Column => [column, (note) => note[field] || storedEmpty],
  ),
  ["created_at", (note) => Date.parse(note.createdAt)],
  ["deleted", (note) => Number(note.deleted)],
  ["stamp_at", (_, shared) => shared.at],
  ["stamp_by", (_, shared) => shared.by],
  ...PARTS.map(
    (part): Column => [
      STAMP_COLUMNS[part],
      (note, shared) => (note.stamps ? ownStamp(note, part, shared) : null),
    ],
  ),
];
const COLUMNS: Column[] = [...READ_COLUMNS, ["body_hash", (note) => hashText(note.body)]];
const COLUMN_VALUES = COLUMNS.map(([, valueIn]) => valueIn);

export const WRITTEN_COLUMNS: readonly string[] = COLUMNS.map(([name]) => name);

/** In the order of `WRITTEN_COLUMNS`. */
export function toValues(note: Note): SqlValue[] {
  const shared = stampOf(note, "typeId");
  return COLUMN_VALUES.map((valueIn) => valueIn(note, shared));
}

/** The assignments that empty a row of `notes` when its note is erased. */
export const SET_ERASED: string = [
  ...ROW_CONTENT.map(({ column, storedEmpty }) => `${column} = '${storedEmpty}'`),
  `body_hash = ${hashText("")}`,
].join();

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
  const columns = [...READ_COLUMNS.map(([name]) => name), ...more];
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
  // Field by field, in the order that an export has them.
  const note = { id: row.id, body: row.body } as Note;
  for (const { field, column, empty, storedEmpty } of ROW_CONTENT) {
    (note[field] as string | null) = row[column] === storedEmpty ? empty : row[column];
  }
  note.createdAt = toInstant(row.created_at);
  note.updatedAt = row.stamp_at === row.created_at ? note.createdAt : toInstant(row.stamp_at);
  note.deleted = row.deleted === 1;
  note.deviceId = row.stamp_by;
  if (!OWN_STAMP_COLUMNS.some((column) => row[column])) return note;
  return withStamps(note, (part) => {
    const own = row[STAMP_COLUMNS[part]];
    return own === null ? { at: row.stamp_at, by: row.stamp_by } : parseStored<Stamp>(own);
  });
}
