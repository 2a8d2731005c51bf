import { z } from "zod";
import { fitsIn, isBlank, tidy } from "../text/characters";

export const LIMITS = { body: 20_000, source: 200, typeName: 40 } as const;

/** Stands for "No type" among a filter's type ids, and in the database. */
export const NO_TYPE = "none";

/** The messages of the text rules below. Screens translate them. */
export type TextProblem = "blank" | "too long";

function textUpTo(limit: number): z.ZodString {
  return z
    .string()
    .overwrite(tidy)
    .refine((text) => fitsIn(text, limit), "too long");
}

const hasText = (text: string): boolean => !isBlank(text);

export const bodySchema = textUpTo(LIMITS.body).refine(hasText, "blank");
/** A source of only invisible characters is none. */
export const sourceSchema = textUpTo(LIMITS.source).overwrite((text) =>
  hasText(text) ? text : "",
);
export const typeNameSchema = textUpTo(LIMITS.typeName).refine(hasText, "blank");

export function problemWith(schema: z.ZodString, text: string): TextProblem | null {
  return (schema.safeParse(text).error?.issues[0]?.message as TextProblem | undefined) ?? null;
}

export const DAY = 86_400_000;

export const toInstant = (milliseconds: number): string => new Date(milliseconds).toISOString();

// An offset, or an edit's added millisecond, can carry a stamp just past four-digit years.
const overflowedInstant = z
  .string()
  .regex(/^(\+010000|-000001)-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/)
  .refine((text) => !Number.isNaN(Date.parse(text)));

/** Whether a valid instant has the app's own form already. No other has this length and ends in Z. */
const isAsWritten = (text: string): boolean => text.length === 24 && text.endsWith("Z");

/** Accepts any offset and gives UTC, so that equal instants are equal strings. */
export const instantSchema = z
  .string()
  // Databases and scripts write a space for the T, or an offset with no colon.
  .overwrite((text) => text.replace(" ", "T").replace(/([+-]\d\d)(\d\d)$/, "$1:$2"))
  .pipe(z.iso.datetime({ offset: true }).or(overflowedInstant))
  .transform((text) => (isAsWritten(text) ? text : toInstant(Date.parse(text))));

export const deviceIdSchema = z.string().overwrite(tidy).min(1).max(100);

/**
 * What a person puts into a note. The schema, the columns, the stamps, the checksum, earlier
 * versions, erasing and the empty draft all follow from this table.
 *
 * `column` names the field in `notes` and in `earlier_versions`, and `storedEmpty` is how `notes`
 * holds the empty value. The body alone is kept apart from its row, in `note_texts`.
 */
export const CONTENT = {
  body: {
    schema: textUpTo(LIMITS.body),
    empty: "",
    column: "body",
    storedEmpty: "",
    stampColumn: "body_stamp",
  },
  typeId: {
    schema: z.guid().nullable(),
    empty: null,
    column: "type_id",
    storedEmpty: NO_TYPE,
    stampColumn: "type_stamp",
  },
  source: {
    schema: sourceSchema,
    empty: "",
    column: "source",
    storedEmpty: "",
    stampColumn: "source_stamp",
  },
} as const;

export type ContentField = keyof typeof CONTENT;
export const CONTENT_FIELDS = Object.keys(CONTENT) as readonly ContentField[];

type FieldFact = keyof (typeof CONTENT)[ContentField];
type ByField<Fact extends FieldFact> = { [Field in ContentField]: (typeof CONTENT)[Field][Fact] };

function byField<Fact extends FieldFact>(fact: Fact): ByField<Fact> {
  const entries = CONTENT_FIELDS.map((field) => [field, CONTENT[field][fact]]);
  return Object.fromEntries(entries);
}

export const contentSchema = z.object(byField("schema"));
export type Content = z.output<typeof contentSchema>;
export const EMPTY_CONTENT: Content = byField("empty");

export function contentOf(note: Content): Content {
  return Object.fromEntries(CONTENT_FIELDS.map((field) => [field, note[field]])) as Content;
}

/** What is set, stamped and merged apart from the rest of a note. */
export type Part = ContentField | "deleted";
export const PARTS: readonly Part[] = [...CONTENT_FIELDS, "deleted"];
export const STAMP_COLUMNS = { ...byField("stampColumn"), deleted: "deleted_stamp" } as const;

/** Milliseconds since 1970. */
const timeSchema = z.int().min(Date.UTC(-1, 0)).max(Date.UTC(10_001, 0));

export const stampSchema = z.object({
  /** When the value was chosen. */
  at: timeSchema,
  by: deviceIdSchema,
  /** For each device, the time of its latest version among those that this one replaced. */
  seen: z.record(z.string(), z.int()).optional(),
  /** When a rename, a merge or a removal of the label, or the Undo of one, last changed the value. */
  carried: timeSchema.optional(),
});
export type Stamp = z.output<typeof stampSchema>;

const noteFields = z
  .object({
    id: z.guid(),
    ...contentSchema.shape,
    createdAt: instantSchema,
    updatedAt: instantSchema,
    deleted: z.boolean(),
    deviceId: deviceIdSchema,
    /** Left out when every part is as of `updatedAt` and `deviceId`. */
    stamps: z.partialRecord(z.enum(PARTS), stampSchema).optional().catch(undefined),
  })
  // Only a tombstone may be without text.
  .refine((note) => note.deleted || hasText(note.body), { path: ["body"], error: "blank" });

/** Compiled, since an import checks every note and a phone's engine does not optimize. */
export const noteSchema = z.compile(noteFields);

export const noteTypeSchema = z.object({
  id: z.guid(),
  name: typeNameSchema,
  color: z.string().regex(/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$/i),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deleted: z.boolean(),
  /** On the tombstone of a merged type: the type that took its notes. */
  mergedInto: z.guid().nullish(),
});

export type Note = z.output<typeof noteSchema>;
export type NoteType = z.output<typeof noteTypeSchema>;
