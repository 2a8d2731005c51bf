import type { SqlReader } from "../storage/sql";
import { storedFold } from "../text/fold";
import type { Transaction } from "./transaction";

/** How much one transaction folds, so that a save never waits long behind it. */
const NOTES_PER_STEP = 500;
const BYTES_PER_STEP = 200_000;

/** A search was asked while some stored text is folded by an earlier version's rules. */
export class RefoldingError extends Error {
  constructor() {
    super("The notes are still being prepared for search.");
  }
}

export async function isRefolding(sql: SqlReader): Promise<boolean> {
  return (await sql.all("SELECT 1 FROM refolding")).length > 0;
}

/** `Library.read` catches the error, finishes the folding and asks again. */
export async function requireRefolded(sql: SqlReader): Promise<void> {
  if (await isRefolding(sql)) throw new RefoldingError();
}

/** Folds the latest of the texts that wait, and records how far it came. */
export async function refoldSome({ sql }: Transaction): Promise<void> {
  const texts = await sql.all<{ seq: number; body: string }>(
    `SELECT seq, body FROM note_texts WHERE seq IN (
       SELECT seq FROM (
         SELECT seq, sum(bytes) OVER (ORDER BY seq DESC) - bytes AS bytes_before FROM (
           SELECT seq, octet_length(body) AS bytes FROM note_texts
           WHERE seq <= (SELECT last_seq FROM refolding) ORDER BY seq DESC LIMIT ${NOTES_PER_STEP}
         )
       ) WHERE bytes_before < ${BYTES_PER_STEP}
     ) ORDER BY seq`,
  );
  const [first] = texts;
  if (!first) return sql.run("DELETE FROM refolding");
  await sql.run(
    `UPDATE note_search SET folded = fresh.value->>1 FROM json_each(?) AS fresh
     WHERE seq = fresh.value->>0 AND folded <> fresh.value->>1`,
    [JSON.stringify(texts.map(({ seq, body }) => [seq, storedFold(body)]))],
  );
  await sql.run("UPDATE refolding SET last_seq = ?", [first.seq - 1]);
}
