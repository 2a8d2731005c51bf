// An entry's id follows from its raw fields, which change when a sheet is saved again, and differ
// between apps. These find the library's note for such an entry by its words.
import { WITH_SEQS } from "../library/note-parts";
import { selectNotes } from "../library/note-rows";
import type { OnProgress } from "../library/progress";
import { type Note, PARTS } from "../library/records";
import { stampOf } from "../library/stamps";
import { inBatches, type SqlReader } from "../storage/sql";
import { labelKey } from "../text/fold";
import { readSections, withoutPencils } from "../text/sections";
import { widthOf } from "../text/width";
import type { BookNames } from "./book-names";
import { wasBroughtIn } from "./file-stamps";
import { visitEach } from "./plain-note";
import { addToGroup, EARLY_DATE, type IncomingNote, type Preview } from "./preview";
import { type Excerpt, spanOf } from "./readers/kindle-entry";
import { covers, PlaceIndex } from "./readers/kindle-versions";

const MINUTE = 60_000;
/** A passage this wide is the same passage under any source. A shorter one can be in two books. */
const TELLING_WIDTH = 16;

/** Apps differ in these: a share adds quotation marks, and a notebook spaces between Chinese words. */
const QUOTES = `"'“”„‘’«»「」`;
const IGNORED = new RegExp(`[\\s${QUOTES}]+`, "g");

export const bareWords = (text: string): string => text.replace(IGNORED, "");

/** The first of `bareWords` in a text's first line, for SQLite to narrow the library down by. */
function openingSql(column: string): string {
  const bare = [...`${QUOTES} \u00a0\u3000`].reduce(
    (text, sign) => `replace(${text}, char(${sign.charCodeAt(0)}), '')`,
    `substr(${column}, 1, instr(substr(${column}, 1, 40) || char(10), char(10)) - 1)`,
  );
  return `substr(${bare}, 1, 12)`;
}

export function commentOf({ body, source }: Pick<Note, "body" | "source">): string {
  return bareWords(withoutPencils(readSections(body, source).comment));
}

/** Gives `use` the notes whose seqs `query` selects, a batch at a time. It takes one JSON array. */
async function visitNotes(
  sql: SqlReader,
  query: string,
  values: Iterable<string>,
  onProgress: OnProgress,
  use: (note: Note) => void,
): Promise<void> {
  const [row] = await sql.all<{ seqs: string }>(`SELECT json_group_array(seq) AS seqs ${query}`, [
    JSON.stringify([...values]),
  ]);
  for (const seqs of inBatches<number>(JSON.parse(row?.seqs ?? "[]"))) {
    (await selectNotes(sql, `WHERE ${WITH_SEQS}`, [JSON.stringify(seqs)])).forEach(use);
    await onProgress(0);
  }
}

const wordsOf = (source: string): string[] => labelKey(source).match(/[\p{L}\p{N}]+/gu) ?? [];

/** "Reed, Ann" and "ANN REED" are one source. */
function isSameSource(a: string, b: string): boolean {
  return a === b || `${wordsOf(a).sort()}` === `${wordsOf(b).sort()}`;
}

/** Null if either has no date. Saving a sheet again can drop the seconds, or the whole time. */
function datesAgree(entry: IncomingNote, stored: Note): boolean | null {
  const hasDate = PARTS.every((part) => stampOf(stored, part).at !== EARLY_DATE);
  if (entry.stamp === EARLY_DATE || !hasDate) return null;
  const times = [entry.createdAt, Date.parse(stored.createdAt)];
  const [earlier, later] = [Math.min(...times), Math.max(...times)];
  const sinceMidnight = earlier - new Date(later).setHours(0, 0, 0, 0);
  return later - earlier < MINUTE || (sinceMidnight >= 0 && sinceMidnight < MINUTE);
}

function isSameEntry(entry: IncomingNote, stored: Note, books: BookNames): boolean {
  const agree = datesAgree(entry, stored);
  if (agree === false) return false;
  if ([books.sourceFor(entry.source), entry.source].some((s) => isSameSource(s, stored.source))) {
    return true;
  }
  const { carried, seen } = stampOf(stored, "source");
  return agree === true && wasBroughtIn(stored) && (carried ?? seen) !== undefined;
}

/** The library's note with the same passage for each of `entries` that has one, apart from `taken`. */
export async function findByPassage(
  sql: SqlReader,
  { kind }: Preview,
  entries: readonly IncomingNote[],
  { taken, books }: { taken: ReadonlySet<string>; books: BookNames },
  onProgress: OnProgress,
): Promise<Map<IncomingNote, Note>> {
  const found = new Map<IncomingNote, Note>();
  if (entries.length === 0) return found;
  const byPassage = new Map<string, Note[]>();
  const query = `FROM note_texts WHERE ${openingSql("body")} IN (SELECT ${openingSql("value")} FROM json_each(?))`;
  const openings = entries.map(({ body }) => body.slice(0, 80));
  await visitNotes(sql, query, openings, onProgress, (note) => {
    if (taken.has(note.id)) return;
    const { passage } = readSections(note.body, note.source);
    // A share can have the book's title or a credit below the passage.
    const shared = kind === "notebook" && !wasBroughtIn(note) ? passage.split("\n", 1) : [];
    for (const words of new Set([passage, ...shared]))
      addToGroup(byPassage, bareWords(words), note);
  });
  if (byPassage.size === 0) return found;

  const used = new Set<Note>();
  const elsewhere = new Map<string, Note[]>();
  await visitEach(entries, onProgress, (entry) => {
    const passage = bareWords(readSections(entry.body, entry.source).passage);
    const isTelling = kind === "notebook" && widthOf(passage.slice(0, 40)) >= TELLING_WIDTH;
    const same = (byPassage.get(passage) ?? []).filter(
      (note) =>
        !used.has(note) &&
        (isTelling || (kind === "notebook" && !note.source) || isSameEntry(entry, note, books)),
    );
    const live = same.filter((note) => !note.deleted);
    const stored = live.find((note) => commentOf(note) === commentOf(entry)) ?? live[0] ?? same[0];
    if (!stored) return;
    used.add(stored);
    found.set(entry, stored);
    if (!wasBroughtIn(stored) || !stored.source) return;
    if (wordsOf(stored.source)[0] === wordsOf(entry.source)[0]) books.count(entry.source, stored);
    else addToGroup(elsewhere, entry.source, stored);
  });
  // One passage under another title can be a quotation. Several are the book, renamed.
  for (const [source, notes] of elsewhere) {
    if (notes.length > 1 || kind !== "notebook")
      for (const note of notes) books.count(source, note);
  }
  return found;
}

/** Gives a test of whether a file has every line of a note's passage and comment, in any version. */
export function historyTest({ history }: Preview): (note: Note) => boolean {
  let lines: Set<string> | undefined;
  return ({ body, source }) => {
    if (history.length === 0) return false;
    lines ??= new Set(history.flatMap((text) => text.split("\n"))).add("");
    const { passage, comment } = readSections(body, source);
    return `${passage}\n${withoutPencils(comment)}`.split("\n").every((line) => lines?.has(line));
  };
}

type Clipped = Excerpt & { comment: string };

function asClipped(note: Pick<Note, "body" | "source">): Clipped {
  const { passage, place } = readSections(note.body, note.source);
  const span = spanOf(place ?? { words: "" });
  return { book: note.source, span, text: passage, comment: commentOf(note) };
}

/** Those of a Kindle's `entries` whose words are part of a note that a newer file gave. */
export async function findSuperseded(
  sql: SqlReader,
  entries: readonly IncomingNote[],
  { books, isInFile }: { books: BookNames; isInFile(note: Note): boolean },
  onProgress: OnProgress,
): Promise<Set<IncomingNote>> {
  const newer = new PlaceIndex<Clipped>((clipped) => clipped);
  const withNewer = new Set<string>();
  const query = "FROM notes WHERE deleted = 0 AND source IN (SELECT value FROM json_each(?))";
  const sources = new Set(entries.map((entry) => books.sourceFor(entry.source)));
  sources.delete("");
  await visitNotes(sql, query, sources, onProgress, (note) => {
    if (!wasBroughtIn(note) || isInFile(note)) return;
    newer.add(asClipped(note));
    withNewer.add(note.source);
  });
  const superseded = entries.filter(({ body, source: fileSource, type }) => {
    const source = books.sourceFor(fileSource);
    if (!withNewer.has(source)) return false;
    const entry = asClipped({ body, source });
    return newer
      .at(entry)
      .some((note) =>
        type === "idea"
          ? note.comment.includes(bareWords(entry.text))
          : covers(note, entry) && note.comment.includes(entry.comment),
      );
  });
  return new Set(superseded);
}
