import type { Note } from "./records";
import type { Transaction } from "./transaction";

/** Keeps text that is about to be replaced. A conflict's loser stays until it is dismissed. */
export function keepEarlierVersion(
  tx: Transaction,
  note: Pick<Note, "id" | "body">,
  { lostConflict }: { lostConflict: boolean },
): Promise<void> {
  return tx.sql.run(
    "INSERT INTO earlier_versions (note_id, body, replaced_at, lost_conflict) VALUES (?, ?, ?, ?)",
    [note.id, note.body, tx.now, Number(lostConflict)],
  );
}
