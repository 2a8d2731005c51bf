import { NO_TYPE, type Note } from "../library/records";
import type { Transaction } from "../library/transaction";
import { selectTypes } from "../library/type-rows";
import type { PassedOver } from "../merge/merge-notes";
import { rowInserter } from "../storage/bulk";
import type { SqlDriver, SqlReader } from "../storage/sql";
import { labelKey } from "../text/fold";

// An import passes over whatever the library has changed since the export. Those notes of the file
// are kept until the next import, since the person may have imported it to get them back.

/** How the library differs from the last imported file. */
export interface Differences {
  /** Notes of the file that were deleted here since. */
  deletedHere: number;
  /** Live notes whose type or source here is not the file's. */
  otherLabels: number;
}

/** The table is temporary, and in SQLite since a large file would not fit on the JavaScript heap. */
export async function forgetPassedOver(sql: SqlDriver): Promise<void> {
  await sql.run(
    `CREATE TEMP TABLE IF NOT EXISTS passed_over (
       id TEXT PRIMARY KEY, type_id TEXT, source TEXT, record TEXT
     )`,
  );
  await sql.run("DELETE FROM passed_over");
}

const insertPassedOver = rowInserter("passed_over", ["id", "type_id", "source", "record"]);

/** Only a note that is deleted here needs the file's whole record. The others need its labels. */
export async function keepPassedOver({ sql }: Transaction, notes: PassedOver[]): Promise<void> {
  const rows = notes.map(({ arrived, kept }) => [
    arrived.id,
    arrived.typeId ?? NO_TYPE,
    arrived.source,
    kept.deleted ? JSON.stringify(arrived) : null,
  ]);
  await insertPassedOver(sql, rows);
}

/** The file's records of the notes that were deleted here when it was imported. */
export async function readPassedOver(sql: SqlReader, ids: string[]): Promise<Map<string, Note>> {
  const rows = await sql.all<{ id: string; record: string }>(
    "SELECT id, record FROM passed_over WHERE id IN (SELECT value FROM json_each(?)) AND record NOT NULL",
    [JSON.stringify(ids)],
  );
  return new Map(rows.map(({ id, record }) => [id, JSON.parse(record)]));
}

/** `file` is a note as the file has it, and `notes` as it is here. */
export const IN_FILE_AND_HERE = "passed_over AS file CROSS JOIN notes USING (id)";

/** A deleted note whose text is still in Recently deleted, or was kept from the file. */
export const CAN_BE_RESTORED = "(deleted = 1 AND (deleted_at NOT NULL OR record NOT NULL))";

export async function selectDifferences(sql: SqlReader): Promise<Differences> {
  // Types are compared by name: when two of one name became one, a person sees no change.
  const names = new Map((await selectTypes(sql)).map((type) => [type.id, labelKey(type.name)]));
  const groups = await sql.all<
    Record<"typeInFile" | "typeHere" | "sourceInFile" | "sourceHere", string> &
      Record<"deleted" | "notes", number>
  >(
    `SELECT deleted, file.type_id AS typeInFile, notes.type_id AS typeHere,
            file.source AS sourceInFile, notes.source AS sourceHere, count(*) AS notes
     FROM ${IN_FILE_AND_HERE} WHERE deleted = 0 OR ${CAN_BE_RESTORED} GROUP BY 1, 2, 3, 4, 5`,
  );
  const differences = { deletedHere: 0, otherLabels: 0 };
  for (const group of groups) {
    const sameLabels =
      names.get(group.typeInFile) === names.get(group.typeHere) &&
      labelKey(group.sourceInFile) === labelKey(group.sourceHere);
    if (group.deleted) differences.deletedHere += group.notes;
    else if (!sameLabels) differences.otherLabels += group.notes;
  }
  return differences;
}
