import { rewriteNotes } from "../library/note-rows";
import type { NoteType } from "../library/records";
import { housekeepingStamp, type Transaction } from "../library/transaction";
import { selectLiveTypes, selectTypes, writeTypes } from "../library/type-rows";
import { compareText } from "../merge/versions";
import { NO_TYPE } from "../query/filters";
import { selectIds } from "../query/note-query";
import type { SqlDriver } from "../storage/sql";
import { labelKey } from "../text/fold";

/** Gives the live type that an id stands for now: null for a deleted or missing type, or a loop. */
export type TypeResolver = (typeId: string | null) => string | null;

export function typeResolver(types: readonly NoteType[]): TypeResolver {
  const byId = new Map(types.map((type) => [type.id, type]));
  return (typeId) => {
    let type = byId.get(typeId ?? "");
    for (let steps = 0; type?.deleted && steps < byId.size; steps++) {
      type = byId.get(type.mergedInto ?? "");
    }
    return type && !type.deleted ? type.id : null;
  };
}

export async function selectTypeResolver(sql: SqlDriver): Promise<TypeResolver> {
  return typeResolver(await selectTypes(sql));
}

async function mergeTypesOfOneName(tx: Transaction): Promise<void> {
  const lowestIdFirst = (await selectLiveTypes(tx.sql)).sort((a, b) => compareText(a.id, b.id));
  const keepers = new Map<string, string>();
  for (const type of lowestIdFirst) {
    const mergedInto = keepers.get(labelKey(type.name));
    if (mergedInto === undefined) keepers.set(labelKey(type.name), type.id);
    else {
      const updatedAt = housekeepingStamp(type);
      await writeTypes(tx, [{ ...type, deleted: true, mergedInto, updatedAt }]);
    }
  }
}

/** Leaves one live type per name, and every live note on a live type or on none. */
export async function repairTypes(tx: Transaction): Promise<void> {
  await mergeTypesOfOneName(tx);
  const strays = await tx.sql.all<{ type_id: string }>(
    `SELECT type_id FROM type_tally
     WHERE type_id <> '${NO_TYPE}' AND type_id NOT IN (SELECT id FROM types WHERE deleted = 0)`,
  );
  if (strays.length === 0) return;
  const resolve = await selectTypeResolver(tx.sql);
  const ids = await selectIds(tx.sql, { typeIds: strays.map((row) => row.type_id), source: null });
  await rewriteNotes(tx, ids, (note) => ({
    ...note,
    typeId: resolve(note.typeId),
    updatedAt: housekeepingStamp(note),
  }));
}
