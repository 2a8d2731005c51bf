import { readNotes } from "../library/note-rows";
import type { OnProgress } from "../library/progress";
import { inSteps } from "../library/progress";
import type { Note } from "../library/records";
import type { SortOrder } from "../query/filters";
import { type SqlReader, selectList } from "../storage/sql";
import { escapeHeading, escapeNote } from "./escape-markdown";

export interface TextOptions {
  /** By age, or in the order of the ids. */
  sort: SortOrder | "given";
  /** The heading for notes with no source, which would else seem to be from the source above. */
  noSource: string;
  onProgress?: OnProgress;
}

const headingOf = (source: string): string => `## ${escapeHeading(source)}`;

/** A note by itself has no other to run into, so its text goes as it is. */
export function noteAsText({ body, source }: Note): string {
  return source ? `${headingOf(source)}\n\n${body}` : body;
}

/**
 * Notes as plain text that is also Markdown: a heading names each source above its run of notes,
 * and a rule parts the notes of a run. It comes in pieces, since a whole library is a long string.
 */
export async function selectAsText(
  sql: SqlReader,
  ids: readonly string[],
  { sort, noSource, onProgress }: TextOptions,
): Promise<string[]> {
  const order = sort === "given" ? "chosen.key" : `created_at ${sort}, notes.id ${sort}`;
  const sorted = await selectList<string>(
    sql,
    `notes.id ORDER BY ${order}`,
    "json_each(?) AS chosen CROSS JOIN notes ON notes.id = value WHERE deleted = 0",
    [JSON.stringify(ids)],
  );
  const pieces: string[] = [];
  let sourceAbove = "";
  let written = 0;
  for await (const batch of inSteps(sorted, onProgress)) {
    const byId = new Map((await readNotes(sql, batch)).map((note) => [note.id, note]));
    let piece = "";
    for (const { body, source } of batch.flatMap((id) => byId.get(id) ?? [])) {
      const heading = source !== sourceAbove && headingOf(source || noSource);
      const above = written === 0 ? [heading] : ["", heading || "---"];
      const text = sorted.length > 1 ? escapeNote(body) : body;
      piece += [...above, text].filter((block) => block !== false).join("\n\n");
      sourceAbove = source;
      written++;
    }
    pieces.push(piece);
  }
  return pieces;
}
