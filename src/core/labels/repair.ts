import { stampTimeSql } from "../library/next-stamp";
import { selectGroups } from "../library/note-parts";
import { NO_TYPE, type NoteType, toInstant } from "../library/records";
import type { Transaction } from "../library/transaction";
import { selectLiveTypes, selectTypes, writeTypes } from "../library/type-rows";
import type { SqlReader } from "../storage/sql";
import { compareText } from "../text/compare";
import { labelKey } from "../text/fold";
import { type Move, makeMoves, planMoves } from "./moves";
import { planOneSpelling } from "./spellings";

const lowestIdFirst = (a: NoteType, b: NoteType): number => compareText(a.id, b.id);

/**
 * Gives a function that follows merges to a type that is live or was deleted. In a loop, that is its
 * lowest id. It remembers where each path led, since a file can hold a chain of thousands.
 */
function mergeFollower(
  types: readonly NoteType[],
): (typeId: string | null) => NoteType | undefined {
  const byId = new Map(types.map((type) => [type.id, type]));
  const ends = new Map<NoteType | undefined, NoteType | undefined>();
  return (typeId) => {
    let type = byId.get(typeId ?? "");
    if (!type?.deleted) return type;
    const path = new Set<NoteType>();
    while (type?.deleted && type.mergedInto && !ends.has(type) && !path.has(type)) {
      path.add(type);
      type = byId.get(type.mergedInto);
    }
    const steps = [...path];
    if (type && path.has(type)) [type] = steps.slice(steps.indexOf(type)).sort(lowestIdFirst);
    const end = ends.has(type) ? ends.get(type) : type;
    for (const step of steps) ends.set(step, end);
    return end;
  };
}

/** Gives the type that an id stands for now: null for a deleted or missing one. */
export type TypeResolver = (typeId: string | null) => string | null;

export function typeResolver(types: readonly NoteType[]): TypeResolver {
  const afterMerges = mergeFollower(types);
  return (typeId) => {
    const type = afterMerges(typeId);
    // A path ends on a merged type only in a loop. The next repair makes that type live again.
    return type && (!type.deleted || type.mergedInto) ? type.id : null;
  };
}

export async function selectTypeResolver(sql: SqlReader): Promise<TypeResolver> {
  return typeResolver(await selectTypes(sql));
}

/** A repair adds just 1 ms, so that every device makes the same version, and a person's beats it. */
const repairedAt = (type: NoteType): number => Date.parse(type.updatedAt) + 1;

export function revived({ mergedInto: _, ...type }: NoteType, at: number): NoteType {
  return { ...type, deleted: false, updatedAt: toInstant(at) };
}

/** The types that live notes have, but that are not live themselves. */
async function selectDeadTypesInUse(sql: SqlReader): Promise<string[]> {
  const rows = await sql.all<{ type_id: string }>(
    `SELECT type_id FROM type_tally
     WHERE type_id <> '${NO_TYPE}' AND type_id NOT IN (SELECT id FROM types WHERE deleted = 0)`,
  );
  return rows.map((row) => row.type_id);
}

async function wasChosenSince(sql: SqlReader, typeId: string, since: string): Promise<boolean> {
  const rows = await sql.all(
    `SELECT 1 FROM notes INDEXED BY notes_by_type
     WHERE deleted = 0 AND type_id = ? AND ${stampTimeSql("typeId")} > ? LIMIT 1`,
    [typeId, Date.parse(since)],
  );
  return rows.length > 0;
}

/** Brings back the head of each loop of merges, and a deleted type that was chosen for a note since. */
async function reviveTypes(tx: Transaction): Promise<void> {
  const types = await selectTypes(tx.sql);
  const afterMerges = mergeFollower(types);
  const wanted = new Set(
    types.filter((type) => type.deleted && type.mergedInto && afterMerges(type.id) === type),
  );
  for (const typeId of await selectDeadTypesInUse(tx.sql)) {
    const type = afterMerges(typeId);
    if (type?.deleted && (await wasChosenSince(tx.sql, typeId, type.updatedAt))) wanted.add(type);
  }
  await writeTypes(
    tx,
    [...wanted].map((type) => revived(type, repairedAt(type))),
  );
}

async function mergeTypesOfOneName(tx: Transaction): Promise<void> {
  const keepers = new Map<string, string>();
  for (const type of (await selectLiveTypes(tx.sql)).sort(lowestIdFirst)) {
    const mergedInto = keepers.get(labelKey(type.name));
    if (mergedInto === undefined) keepers.set(labelKey(type.name), type.id);
    else {
      const updatedAt = toInstant(repairedAt(type));
      await writeTypes(tx, [{ ...type, deleted: true, mergedInto, updatedAt }]);
    }
  }
}

/** The moves that put every live note on a live type, or on none. */
export async function planLiveTypes(sql: SqlReader): Promise<Move[]> {
  const deadTypes = await selectDeadTypesInUse(sql);
  if (deadTypes.length === 0) return [];
  const resolve = await selectTypeResolver(sql);
  const groups = await selectGroups(sql, {
    text: `INDEXED BY notes_by_type
           WHERE deleted = 0 AND type_id IN (SELECT value FROM json_each(?))`,
    params: [JSON.stringify(deadTypes)],
  });
  return planMoves(groups, (group) => ({ typeId: resolve(group.type_id) }));
}

interface RepairOptions {
  /** The spellings to keep, where a source has several. */
  spellings?: ReadonlySet<string> | undefined;
}

/** Leaves one live type per name, every live note on such a type or none, and one spelling per source. */
export async function repairLabels(
  tx: Transaction,
  { spellings }: RepairOptions = {},
): Promise<void> {
  await reviveTypes(tx);
  await mergeTypesOfOneName(tx);
  await makeMoves(tx, await planLiveTypes(tx.sql), "repair");
  await makeMoves(tx, await planOneSpelling(tx.sql, spellings), "repair");
}
