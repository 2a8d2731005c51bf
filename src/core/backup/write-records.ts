import { WITH_SEQS } from "../library/note-parts";
import { selectNotes } from "../library/note-rows";
import type { OnProgress } from "../library/progress";
import type { Note } from "../library/records";
import { withoutDeletedText } from "../merge/changes";
import { DamageError } from "../storage/damage";
import type { Clause, SqlReader } from "../storage/sql";
import { selectList } from "../storage/sql";

/** Takes the next piece of the text. */
export type WriteText = (text: string) => void | Promise<void>;

/** Few enough that a piece of the longest notes fits in a phone's memory several times. */
const NOTES_PER_PIECE = 250;

/**
 * Writes an export or a sync message a piece at a time: the fields of `head`, then the notes that
 * meet `condition`. Gives their number.
 */
export async function writeRecords(
  sql: SqlReader,
  { head, condition }: { head: object; condition: Clause },
  write: WriteText,
  onProgress?: OnProgress,
): Promise<number> {
  const { text, params } = condition;
  const seqs = await selectList<number>(sql, "seq", `notes WHERE ${text}`, params);
  seqs.sort((a, b) => a - b);

  async function readPiece(start: number): Promise<Note[]> {
    const piece = seqs.slice(start, start + NOTES_PER_PIECE);
    if (piece.length === 0) return [];
    const notes = await selectNotes(sql, `WHERE ${WITH_SEQS}`, [JSON.stringify(piece)]);
    // An index can still list a row that damage has taken.
    if (notes.length !== piece.length) throw new DamageError();
    return notes;
  }

  async function writePiece(start: number, notes: Note[]): Promise<void> {
    const list = JSON.stringify(notes.map(withoutDeletedText)).slice(1, -1);
    // One note per line, so that an editor can open the file. Text has its quotes escaped.
    await write(`${start === 0 ? "" : ","}\n${list.replaceAll('},{"id":', '},\n{"id":')}`);
    await onProgress?.((start + notes.length) / seqs.length);
  }

  await write(`${JSON.stringify(head).slice(0, -1)},"notes":[`);
  let notes = await readPiece(0);
  for (let start = 0; start < seqs.length; start += NOTES_PER_PIECE) {
    // SQLite reads on a thread of its own meanwhile. If one fails, the other must not outlast the job.
    const both = [readPiece(start + NOTES_PER_PIECE), writePiece(start, notes)] as const;
    await Promise.allSettled(both);
    [notes] = await Promise.all(both);
  }
  await write("\n]}\n");
  return seqs.length;
}
