import { DamageError, isZeroed } from "../storage/damage";
import type { SqlReader, SqlValue } from "../storage/sql";
import { typeVersionHash } from "./hashes";
import { type NoteType, toInstant } from "./records";
import type { Transaction } from "./transaction";

export interface TypeRow {
  id: string;
  name: string;
  color: string;
  created_at: number;
  updated_at: number;
  deleted: number;
  merged_into: string | null;
}

/** Types in the order they were made, tombstones too unless `clause` leaves them out. */
export async function selectTypes(
  sql: SqlReader,
  clause = "",
  params: SqlValue[] = [],
): Promise<NoteType[]> {
  const rows = await sql.all<TypeRow>(
    `SELECT id, name, color, created_at, updated_at, deleted, merged_into
     FROM types ${clause} ORDER BY created_at, name, id`,
    params,
  );
  return rows.map(toType);
}

export function toType(row: TypeRow): NoteType {
  if (isZeroed(row.color)) throw new DamageError();
  return {
    id: row.id,
    name: row.name,
    color: row.color,
    createdAt: toInstant(row.created_at),
    updatedAt: toInstant(row.updated_at),
    deleted: row.deleted === 1,
    ...(row.merged_into === null ? {} : { mergedInto: row.merged_into }),
  };
}

export function selectLiveTypes(sql: SqlReader): Promise<NoteType[]> {
  // A zeroed row has NULL in `deleted`, and has to be read for the damage to be noticed.
  return selectTypes(sql, "WHERE deleted IS NOT 1");
}

export async function writeTypes(
  tx: Transaction,
  types: readonly NoteType[],
  origin: string | null = null,
): Promise<void> {
  for (const type of types) {
    await tx.sql.run("INSERT OR REPLACE INTO types VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)", [
      type.id,
      type.name,
      type.color,
      Date.parse(type.createdAt),
      Date.parse(type.updatedAt),
      Number(type.deleted),
      type.mergedInto ?? null,
      tx.changedAt,
      origin,
      typeVersionHash(type),
    ]);
    tx.change.typeIds.push(type.id);
  }
}
