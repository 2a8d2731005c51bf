// What a file would change in the library. The preview shows this plan, and Add notes makes it
// again inside its transaction and carries it out, so the two cannot differ.
import { selectSpellings } from "../labels/spellings";
import { lastSeq, readNotes } from "../library/note-rows";
import type { OnProgress } from "../library/progress";
import { type Note, PARTS } from "../library/records";
import { stampOf } from "../library/stamps";
import { selectTypes } from "../library/type-rows";
import { inBatches, type SqlReader } from "../storage/sql";
import { readSections } from "../text/sections";
import { BookNames } from "./book-names";
import { isFromFile, stampedAsFile, wasBroughtIn } from "./file-stamps";
import { IncomingTypes, type OwnTypes } from "./incoming-types";
import { idFor } from "./plain-note";
import { bodyOf, EARLY_DATE, type IncomingNote, type Preview } from "./preview";
import { commentOf, findByPassage, findSuperseded, historyTest } from "./same-words";

export interface AddOptions extends OwnTypes {
  /** Whether notes that a person deleted come in again, as new notes. */
  addsDeleted?: boolean;
}

export interface Plan {
  added: IncomingNote[];
  /** Notes that get the file's text, or that go because their words are now in another note. */
  changed: { before: Note; after: Note }[];
  alreadyHere: number;
  /** Entries whose notes a person deleted. With `addsDeleted`, they are among `added` too. */
  deletedHere: number;
  types: IncomingTypes;
  books: BookNames;
  newSources: number;
}

/** Each search by passage goes through the library once, and holds what it finds in memory. */
const ENTRIES_PER_SCAN = 10_000;

/** A date in the future would stand above every deletion made until then. */
export function stampTimeOf({ stamp }: IncomingNote, now: number): number {
  return stamp > now ? EARLY_DATE : stamp;
}

/** 0.2.0 kept the quotation marks of some sheets' cells, and said a notebook's "Location" twice. */
function wasMisread(stored: string, body: string): boolean {
  const mended = (text: string): string => text.replace(/"|^Location (?=Location |Page )/gm, "");
  return stored.length > body.length && mended(stored) === mended(body);
}

class Planner {
  readonly changed: Plan["changed"] = [];
  alreadyHere = 0;
  /** Entries whose note a person deleted, each with an id that is free for adding it anew. */
  readonly deleted = new Map<IncomingNote, string>();
  /** The ids of the notes that entries were found at. */
  readonly taken = new Set<string>();
  /** The ids of the entries that bring a note new words. */
  readonly withNewWords = new Set<string>();
  readonly isInFile: (note: Note) => boolean;

  constructor(
    private readonly sql: SqlReader,
    private readonly preview: Preview,
    readonly books: BookNames,
    private readonly now: number,
  ) {
    this.isInFile = historyTest(preview);
  }

  /** Settles the entries that have a note in the library, and gives the others. */
  async settle(onProgress?: OnProgress): Promise<IncomingNote[]> {
    const { sql, preview } = this;
    const withNewIds: IncomingNote[] = [];
    let compared = 0;
    for (const batch of inBatches(preview.notes)) {
      withNewIds.push(...(await this.settleByIds(batch)));
      compared += batch.length;
      await onProgress?.(compared / preview.notes.length / 2);
    }
    const missing: IncomingNote[] = [];
    for (let start = 0; start < withNewIds.length; start += ENTRIES_PER_SCAN) {
      const entries = withNewIds.slice(start, start + ENTRIES_PER_SCAN);
      const done = 0.5 + start / withNewIds.length / 2;
      const found = await findByPassage(sql, preview, entries, this, () => onProgress?.(done));
      for (const entry of entries) {
        const stored = found.get(entry);
        if (!stored || !this.settleSamePassage(entry, stored)) missing.push(entry);
      }
    }
    if (preview.kind !== "kindle") return missing;
    const superseded = await findSuperseded(sql, missing, this, () => onProgress?.(1));
    this.alreadyHere += superseded.size;
    return missing.filter((entry) => !superseded.has(entry));
  }

  private async settleByIds(batch: IncomingNote[]): Promise<IncomingNote[]> {
    const idOf = (entry: IncomingNote): string => this.deleted.get(entry) ?? entry.id;
    const settled = new Set<IncomingNote>();
    for (let entries = batch; entries.length > 0; ) {
      const notes = await readNotes(this.sql, entries.map(idOf));
      const byId = new Map(notes.map((note) => [note.id, note]));
      entries = entries.filter((entry) => {
        const stored = byId.get(idOf(entry));
        if (stored?.deleted && !isFromFile(stored, "deleted")) {
          // If the entry was added anew after this deletion, it has this id, on every device.
          this.deleted.set(entry, idFor([stored.id, "anew", stampOf(stored, "deleted").at]));
          return true;
        }
        if (stored) this.settleOwnNote(entry, stored, settled);
        return false;
      });
    }
    return batch.filter((entry) => !settled.has(entry));
  }

  private settleOwnNote(entry: IncomingNote, stored: Note, settled: Set<IncomingNote>): void {
    settled.add(entry);
    this.taken.add(stored.id);
    this.books.count(entry.source, stored);
    const mayChange =
      !stored.deleted && stored.body !== bodyOf(entry) && isFromFile(stored, "body");
    const isOlder = (): boolean =>
      this.textTimeOf(entry) < stampOf(stored, "body").at && !this.isInFile(stored);
    if (mayChange && !isOlder()) this.replaceText(stored, entry);
    else this.alreadyHere++;
  }

  /** Settles an entry with the note that has its passage. False if it still needs a note. */
  private settleSamePassage(entry: IncomingNote, stored: Note): boolean {
    if (stored.deleted) {
      if (!this.deleted.has(entry)) this.deleted.set(entry, entry.id);
      return false;
    }
    const [comment, storedComment] = [commentOf(bodyOf(entry)), commentOf(stored.body)];
    const hasNewComment = !storedComment.includes(comment);
    const isEdited = !isFromFile(stored, "body");
    const losesNothing = (): boolean =>
      comment.includes(storedComment) &&
      readSections(stored.body, stored.source).references.every(
        ({ kind, text }) => kind === "place" || bodyOf(entry).includes(text),
      );
    if (!isEdited && (hasNewComment ? losesNothing() : wasMisread(stored.body, bodyOf(entry)))) {
      this.replaceText(stored, entry);
      return true;
    }
    // If a person edited a sheet's note here, the sheet's comment is the old wording, and not new.
    const isReworded = isEdited && wasBroughtIn(stored) && this.preview.kind === "spreadsheet";
    if (hasNewComment && !isReworded) return false;
    this.alreadyHere++;
    return true;
  }

  private textTimeOf(entry: IncomingNote): number {
    return stampTimeOf(entry, this.now) + entry.revision;
  }

  private replaceText(before: Note, entry: IncomingNote): void {
    const at = Math.max(this.textTimeOf(entry), stampOf(before, "body").at + 1);
    const after = stampedAsFile({ ...before, body: bodyOf(entry) }, "body", { at });
    this.changed.push({ before, after });
    this.withNewWords.add(entry.id);
  }

  /** Deletes the notes that no person has touched, and whose words now arrive in another note. */
  async deleteAbsorbed(added: readonly IncomingNote[]): Promise<void> {
    for (const entry of added) this.withNewWords.add(entry.id);
    const absorbed = this.preview.absorbed.filter(({ intoId }) => this.withNewWords.has(intoId));
    const changedIds = new Set(this.changed.map(({ before }) => before.id));
    const ids = absorbed.map(({ id }) => id).filter((id) => !changedIds.has(id));
    for (const before of await readNotes(this.sql, ids)) {
      if (before.deleted || !PARTS.every((part) => isFromFile(before, part))) continue;
      // Like any automatic repair it adds 1 ms, so devices agree and a person's later act wins.
      const at = stampOf(before, "deleted").at + 1;
      const after = stampedAsFile({ ...before, deleted: true }, "deleted", { at });
      this.changed.push({ before, after });
    }
  }
}

export async function selectPlan(
  sql: SqlReader,
  preview: Preview,
  { addsDeleted, now, ...ownTypes }: AddOptions & { now: number },
  onProgress?: OnProgress,
): Promise<Plan> {
  const books = new BookNames(await selectSpellings(sql));
  const planner = new Planner(sql, preview, books, now);
  const { deleted } = planner;
  const isEmpty = (await lastSeq(sql)) === 0;
  const missing = isEmpty ? preview.notes : await planner.settle(onProgress);

  const fresh = missing.filter((entry) => !deleted.has(entry));
  const arriving = addsDeleted ? missing : fresh;
  await planner.deleteAbsorbed(arriving);
  const added = arriving.map((entry, index) => {
    const id = deleted.get(entry) ?? entry.id;
    // A notebook has no dates, so its notes are as of now, in the book's order.
    if (preview.kind === "notebook")
      return { ...entry, id, createdAt: now - arriving.length + index };
    return id === entry.id ? entry : { ...entry, id };
  });

  const types = new IncomingTypes(await selectTypes(sql), ownTypes);
  for (const { type } of added) if (type) types.typeFor(type);
  const newSources = books.countNew(added.map((entry) => entry.source));
  const { changed, alreadyHere } = planner;
  const deletedHere = missing.length - fresh.length;
  return { added, changed, alreadyHere, deletedHere, types, books, newSources };
}
