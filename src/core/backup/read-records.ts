import type { z } from "zod";
import type { PickedFile } from "../files/picked-file";
import { type OnProgress, progressBetween } from "../library/progress";
import { type Note, type NoteType, noteSchema, noteTypeSchema } from "../library/records";
import { JsonError, JsonReader } from "./json-reader";

/** Says where a record breaks its schema, and never what it holds. */
export class InvalidRecordError extends Error {
  constructor(
    readonly record: "note" | "type",
    /** Counted from 1. */
    readonly position: number,
    /** Null when the entry is not an object at all. */
    readonly field: string | null,
  ) {
    super(`Invalid ${field ?? "entry"} in ${record} ${position}.`);
  }
}

/** Checks entries of one list, of which the first is at `firstPosition`, counted from 1. */
type Check<Item> = (entries: readonly unknown[], firstPosition: number) => Item[];

function checkWith<Item>(
  record: InvalidRecordError["record"],
  schema: z.ZodType<Item>,
): Check<Item> {
  return (entries, firstPosition) =>
    entries.map((entry, index) => {
      const parsed = schema.safeParse(entry);
      if (parsed.success) return parsed.data;
      const field = parsed.error.issues[0]?.path[0]?.toString() ?? null;
      throw new InvalidRecordError(record, firstPosition + index, field);
    });
}

export const checkTypes: Check<NoteType> = checkWith("type", noteTypeSchema);
export const checkNotes: Check<Note> = checkWith("note", noteSchema);

/** A field beside the records, or one of their two lists, is missing, repeated or not valid. */
export class InvalidFieldError extends Error {
  constructor(readonly field: string) {
    super(`Invalid ${field}.`);
  }
}

/** Tells what is wrong with the text itself from a failure to read or store it. */
export function isUnreadable(
  error: unknown,
): error is JsonError | InvalidFieldError | InvalidRecordError {
  return [JsonError, InvalidFieldError, InvalidRecordError].some((kind) => error instanceof kind);
}

/** The notes are read and checked as they are asked for, once, so asking can throw. */
export interface ArrivingRecords {
  types: NoteType[];
  notes: AsyncIterable<Note[]>;
}

type Fields = Record<string, unknown>;

interface ReadOptions {
  onProgress?: OnProgress | undefined;
  /** Sees the fields read so far, and may throw to refuse the file at once. */
  onField?(fields: Fields): void;
}

/** The share of the progress that a first reading takes, when one is needed. */
const FIRST_READING = 0.2;

/** Fills `fields` while it gives the notes. An empty batch says that the notes begin. */
async function* readThrough(
  reader: JsonReader,
  names: readonly string[],
  fields: Fields,
  onField: ReadOptions["onField"],
): AsyncGenerator<Note[]> {
  for await (const key of reader.keys()) {
    if (!names.includes(key)) {
      await reader.value();
      continue;
    }
    const isList = key === "types" || key === "notes";
    if (key in fields || (isList && !(await reader.isAtList()))) throw new InvalidFieldError(key);
    if (key === "notes") {
      fields.notes = true;
      yield [];
      let count = 0;
      for await (const entries of reader.entries()) {
        yield checkNotes(entries, count + 1);
        count += entries.length;
      }
    } else if (key === "types") {
      const types: NoteType[] = [];
      for await (const entries of reader.entries()) {
        for (const type of checkTypes(entries, types.length + 1)) types.push(type);
      }
      fields.types = types;
    } else {
      fields[key] = await reader.value();
      onField?.(fields);
    }
  }
}

/**
 * Opens an export or a sync message: the fields of `schema`, `types` and `notes`. The app writes the
 * notes last. When a field may still follow them, the whole is read twice to spare the memory.
 */
export async function readRecords<Schema extends z.ZodObject>(
  file: PickedFile,
  schema: Schema,
  { onProgress, onField }: ReadOptions = {},
): Promise<z.output<Schema> & ArrivingRecords> {
  const names = [...Object.keys(schema.shape), "types", "notes"];
  const fields: Fields = {};
  let report = progressBetween(onProgress, 0, 0);
  const reader = new JsonReader(file, (done) => report(done));
  let notes = readThrough(reader, names, fields, onField);
  await notes.next();

  if (names.every((name) => name in fields)) report = progressBetween(onProgress, 0, 1);
  else {
    report = progressBetween(onProgress, 0, FIRST_READING);
    while (!(await notes.next()).done);
    const again = new JsonReader(file, progressBetween(onProgress, FIRST_READING, 1));
    notes = readThrough(again, names, {}, undefined);
    await notes.next();
  }

  const head = schema.safeParse(fields);
  if (!head.success) throw new InvalidFieldError(String(head.error.issues[0]?.path[0]));
  const missing = ["types", "notes"].find((list) => !(list in fields));
  if (missing) throw new InvalidFieldError(missing);
  return { ...head.data, types: fields.types as NoteType[], notes };
}
