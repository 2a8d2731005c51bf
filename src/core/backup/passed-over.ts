import type { NoteType } from "../library/records";
import { NO_TYPE } from "../library/records";
import type { Transaction } from "../library/transaction";
import { selectTypes } from "../library/type-rows";
import type { PassedOver } from "../merge/merge-notes";
import { rowInserter } from "../storage/bulk";
import type { SqlDriver, SqlReader } from "../storage/sql";
import { labelKey } from "../text/fold";

/** What the last import's file had, and the merge did not take. The summary offers it back. */
export interface Offers {
  /** Notes of the file that were deleted here since. */
  deletedHere: number;
  /** Live notes whose type or source here is not the file's. */
  otherLabels: number;
}

/** A temporary table, since a large file's notes would not fit on the JavaScript heap. */
export async function forgetPassedOver(sql: SqlDriver): Promise<void> {
  await sql.run(
    `CREATE TEMP TABLE IF NOT EXISTS passed_over (
       id TEXT PRIMARY KEY, type_id TEXT, source TEXT, created_at TEXT, body TEXT
     )`,
  );
  await sql.run("DELETE FROM passed_over");
}

const insertFiled = rowInserter("passed_over", ["id", "type_id", "source", "created_at", "body"]);

/** The file's text is kept only for a deleted note that does not have it. */
export async function keepPassedOver({ sql }: Transaction, notes: PassedOver[]): Promise<void> {
  const rows = notes.map(({ arrived, kept }) => [
    arrived.id,
    arrived.typeId ?? NO_TYPE,
    arrived.source,
    arrived.createdAt,
    kept.deleted && kept.body !== arrived.body ? arrived.body : null,
  ]);
  await insertFiled(sql, rows);
}

/** `filed` is a note as the file has it, and `notes` as it is here. */
export const FILED_AND_STORED = "passed_over AS filed CROSS JOIN notes USING (id)";

/** Two types of one name became one, which changes nothing that a person sees. */
function namesById(types: readonly NoteType[]): Map<string, string> {
  return new Map(types.map((type) => [type.id, labelKey(type.name)]));
}

export async function selectOffers(sql: SqlReader): Promise<Offers> {
  const names = namesById(await selectTypes(sql));
  const groups = await sql.all<
    Record<"filedType" | "storedType" | "filedSource" | "storedSource", string> &
      Record<"deleted" | "notes", number>
  >(
    `SELECT deleted, filed.type_id AS filedType, notes.type_id AS storedType,
            filed.source AS filedSource, notes.source AS storedSource, count(*) AS notes
     FROM ${FILED_AND_STORED} GROUP BY 1, 2, 3, 4, 5`,
  );
  const offers = { deletedHere: 0, otherLabels: 0 };
  for (const group of groups) {
    const sameLabels =
      names.get(group.filedType) === names.get(group.storedType) &&
      labelKey(group.filedSource) === labelKey(group.storedSource);
    if (group.deleted) offers.deletedHere += group.notes;
    else if (!sameLabels) offers.otherLabels += group.notes;
  }
  return offers;
}
