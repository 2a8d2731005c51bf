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
import { addToGroup, bodyOf, EARLY_DATE, type IncomingNote, type Preview } from "./preview";
import { type Excerpt, spanOf } from "./readers/kindle-entry";
import { covers, PlaceIndex } from "./readers/kindle-versions";

/** Lets the screen paint, and the person cancel. */
type Pause = () => ReturnType<OnProgress>;

const MINUTE = 60_000;
/** Keeps the work for one entry bounded, whatever the library holds. */
const MOST_CANDIDATES = 100;
/** A passage this wide is the same passage under any source. A shorter one can be in two books. */
const TELLING_WIDTH = 16;

/** Apps differ in these: a share adds quotation marks, and a notebook spaces between Chinese words. */
const QUOTES = `"'“”„‘’«»「」`;
const IGNORED = new RegExp(`[\\s${QUOTES}]+`, "g");

const bareWords = (text: string): string => text.replace(IGNORED, "");

/** The first of `bareWords` in a text's first line, for SQLite to narrow the library down by. */
function openingSql(column: string): string {
  const bare = [...`${QUOTES} \u00a0\u3000`].reduce(
    (text, sign) => `replace(${text}, char(${sign.charCodeAt(0)}), '')`,
    `substr(${column}, 1, instr(substr(${column}, 1, 72) || char(10), char(10)) - 1)`,
  );
  return `substr(${bare}, 1, 24)`;
}

export function commentOf(body: string): string {
  return bareWords(withoutPencils(readSections(body).comment));
}

/** Gives `use` the notes whose seqs `query` selects, a batch at a time. It takes one JSON array. */
async function visitNotes(
  sql: SqlReader,
  query: string,
  values: Iterable<string>,
  pause: Pause,
  use: (note: Note) => void,
): Promise<void> {
  const [row] = await sql.all<{ seqs: string }>(`SELECT json_group_array(seq) AS seqs ${query}`, [
    JSON.stringify([...values]),
  ]);
  for (const seqs of inBatches<number>(JSON.parse(row?.seqs ?? "[]"))) {
    (await selectNotes(sql, `WHERE ${WITH_SEQS}`, [JSON.stringify(seqs)])).forEach(use);
    await pause();
  }
}

const wordsOf = (source: string): string[] => labelKey(source).match(/[\p{L}\p{N}]+/gu) ?? [];

/** The first word that is longer than an article. */
const titleWordOf = (source: string): string =>
  wordsOf(source).find((word) => widthOf(word) > 3) ?? source;

/** "Reed, Ann" and "ANN REED" are one source. */
function isSameSource(a: string, b: string): boolean {
  return a === b || `${wordsOf(a).sort()}` === `${wordsOf(b).sort()}`;
}

const hasDate = (note: Note): boolean =>
  PARTS.every((part) => stampOf(note, part).at !== EARLY_DATE);

/**
 * Null if the entry or the note has no date.
 * Saving a sheet again can drop the seconds, or the whole time.
 */
function datesAgree(entry: IncomingNote, stored: Note): boolean | null {
  if (entry.stamp === EARLY_DATE || !hasDate(stored)) return null;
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

const dayOf = (time: number | string): number => new Date(time).setHours(0, 0, 0, 0);

/** Notes by their passage, and by their day too, since a log can have one line thousands of times. */
class PassageIndex {
  private readonly lists = new Map<string, Map<number | string, Note[]>>();

  /** `taken` has the ids of the notes that belong to other entries. */
  constructor(private readonly taken: ReadonlySet<string>) {}

  get isEmpty(): boolean {
    return this.lists.size === 0;
  }

  add(passage: string, note: Note): void {
    const byDay = this.lists.get(passage) ?? new Map();
    this.lists.set(passage, byDay);
    for (const day of ["any", hasDate(note) ? dayOf(note.createdAt) : "none"]) {
      addToGroup(byDay, day, note);
    }
  }

  candidatesFor(passage: string, entry: IncomingNote): Note[] {
    const days = entry.stamp === EARLY_DATE ? ["any"] : [dayOf(entry.createdAt), "none"];
    return days.flatMap((day) => {
      const list = this.lists.get(passage)?.get(day) ?? [];
      while (list[0] && this.taken.has(list[0].id)) list.shift();
      return list.slice(0, MOST_CANDIDATES).filter((note) => !this.taken.has(note.id));
    });
  }
}

/** The library's note with the same passage for each of `entries`. Each note is then `taken`. */
export async function findByPassage(
  sql: SqlReader,
  { kind }: Preview,
  entries: readonly IncomingNote[],
  { taken, books }: { taken: Set<string>; books: BookNames },
  pause: Pause,
): Promise<Map<IncomingNote, Note>> {
  const index = new PassageIndex(taken);
  const query = `FROM note_texts
    WHERE ${openingSql("body")} IN (SELECT ${openingSql("value")} FROM json_each(?))`;
  const openings = entries.map(({ start }) => start.slice(0, 80));
  await visitNotes(sql, query, openings, pause, (note) => {
    if (taken.has(note.id)) return;
    const { passage } = readSections(note.body, note.source);
    // A share can have the book's title or a credit below the passage.
    const shared = kind === "notebook" && !wasBroughtIn(note) ? passage.split("\n", 1) : [];
    for (const words of new Set([passage, ...shared])) index.add(bareWords(words), note);
  });
  const found = new Map<IncomingNote, Note>();
  if (index.isEmpty) return found;

  const underOtherTitles = new Map<string, Note[]>();
  await visitEach(entries, pause, (entry) => {
    const passage = bareWords(readSections(bodyOf(entry), entry.source).passage);
    const isTelling = widthOf(passage.slice(0, 40)) >= TELLING_WIDTH;
    const same = index
      .candidatesFor(passage, entry)
      .filter(
        (note) =>
          (kind === "notebook" && (isTelling || !note.source)) || isSameEntry(entry, note, books),
      );
    const live = same.filter((note) => !note.deleted);
    const alike =
      live.length > 1 && live.find(({ body }) => commentOf(body) === commentOf(bodyOf(entry)));
    const stored = alike || live[0] || same[0];
    if (!stored) return;
    taken.add(stored.id);
    found.set(entry, stored);
    if (!wasBroughtIn(stored) || !stored.source) return;
    const isThisBook =
      kind !== "notebook" || titleWordOf(stored.source) === titleWordOf(entry.source);
    if (isThisBook) books.count(entry.source, stored);
    else addToGroup(underOtherTitles, JSON.stringify([entry.source, stored.source]), stored);
  });
  // One passage under another title can be a quotation. Several are the book, renamed.
  for (const [sources, notes] of underOtherTitles) {
    if (notes.length > 1) for (const note of notes) books.count(JSON.parse(sources)[0], note);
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
  return { book: note.source, span, text: passage, comment: commentOf(note.body) };
}

/** Those of a Kindle's `entries` whose words are part of a note that a newer file gave. */
export async function findSuperseded(
  sql: SqlReader,
  entries: readonly IncomingNote[],
  { books, isInFile }: { books: BookNames; isInFile(note: Note): boolean },
  pause: Pause,
): Promise<Set<IncomingNote>> {
  const newer = new PlaceIndex<Clipped>((clipped) => clipped);
  const withNewer = new Set<string>();
  const query = "FROM notes WHERE deleted = 0 AND source IN (SELECT value FROM json_each(?))";
  const sources = new Set(entries.map((entry) => books.sourceFor(entry.source)));
  sources.delete("");
  await visitNotes(sql, query, sources, pause, (note) => {
    if (!wasBroughtIn(note) || isInFile(note)) return;
    newer.add(asClipped(note));
    withNewer.add(note.source);
  });
  const superseded = entries.filter((incoming) => {
    const source = books.sourceFor(incoming.source);
    if (!withNewer.has(source)) return false;
    const entry = asClipped({ body: bodyOf(incoming), source });
    return newer
      .at(entry)
      .some((note) =>
        incoming.type === "idea"
          ? note.comment.includes(bareWords(entry.text))
          : covers(note, entry) && note.comment.includes(entry.comment),
      );
  });
  return new Set(superseded);
}
