import type { Library } from "../library/library";
import { stampTimeSql } from "../library/next-stamp";
import { IN_TRASH } from "../library/note-parts";
import type { OnProgress } from "../library/progress";
import { type NoteType, noteTypeSchema, toInstant } from "../library/records";
import { actTime, type Transaction } from "../library/transaction";
import { selectLiveTypes, selectTypes, writeTypes } from "../library/type-rows";
import { type Undoable, writeUndoable } from "../library/undo";
import { ObstacleError } from "../problems/cause";
import { labelKey } from "../text/fold";
import { countMoved, makeMoves, undoMoves } from "./moves";
import { givenTypeNameSchema } from "./no-type";
import { planLiveTypes, repairLabels, revived } from "./repair";

export const TYPE_COLORS = [
  "#d97706",
  "#2563eb",
  "#059669",
  "#db2777",
  "#7c3aed",
  "#0891b2",
  "#dc2626",
  "#65a30d",
] as const;

export type TypeStyle = Pick<NoteType, "name" | "color">;

export function typeNamed<Type extends { name: string }>(
  types: readonly Type[],
  name: string,
): Type | undefined {
  const key = labelKey(name);
  return types.find((type) => labelKey(type.name) === key);
}

/** The colour that lies furthest from a new type: `neighbours` are given the nearest first. */
export function nextTypeColor(neighbours: readonly TypeStyle[]): string {
  const colors = neighbours.map(({ color }) => color.toLowerCase());
  const distance = (color: string): number =>
    colors.includes(color) ? colors.indexOf(color) : colors.length;
  return TYPE_COLORS.reduce((best, color) => (distance(color) > distance(best) ? color : best));
}

/** The type of that name, as it is already spelled, or a new one. */
export async function ensureType(tx: Transaction, style: TypeStyle): Promise<NoteType> {
  const name = givenTypeNameSchema.parse(style.name);
  const existing = typeNamed(await selectLiveTypes(tx.sql), name);
  if (existing) return existing;
  const now = toInstant(tx.now);
  const fields = { name, color: style.color, createdAt: now, updatedAt: now, deleted: false };
  const type = noteTypeSchema.parse({ id: tx.newId(), ...fields });
  await writeTypes(tx, [type]);
  return type;
}

export function createType(store: Library, style: TypeStyle): Promise<NoteType> {
  return store.write((tx) => ensureType(tx, style));
}

/** Makes a deleted or merged type live again, unless another has its name now. Gives the live id. */
export async function reviveType(tx: Transaction, typeId: string | null): Promise<string | null> {
  const [type] = await selectTypes(tx.sql, "WHERE id = ?", [typeId]);
  if (!type?.deleted) return type?.id ?? null;
  const sameName = typeNamed(await selectLiveTypes(tx.sql), type.name);
  if (!sameName) await writeTypes(tx, [revived(type, actTime(tx, type))]);
  return (sameName ?? type).id;
}

async function readLiveType(tx: Transaction, id: string): Promise<NoteType> {
  const [type] = await selectTypes(tx.sql, "WHERE deleted = 0 AND id = ?", [id]);
  if (!type) throw new ObstacleError("type-gone");
  return type;
}

/** Refuses another type's name: that is a merge, which a person has to choose. */
export function restyleType(store: Library, id: string, { name, color }: TypeStyle): Promise<void> {
  return store.write(async (tx) => {
    const type = await readLiveType(tx, id);
    if (name !== type.name) givenTypeNameSchema.parse(name);
    const others = (await selectLiveTypes(tx.sql)).filter((other) => other.id !== id);
    if (typeNamed(others, name)) throw new ObstacleError("name-taken");
    const updatedAt = toInstant(actTime(tx, type));
    await writeTypes(tx, [noteTypeSchema.parse({ ...type, name, color, updatedAt })]);
  });
}

/**
 * A deleted type comes back if a note was given it after the deletion. Another device's clock may run
 * ahead, so the deletion is dated no earlier than the last such choice that this device knows of.
 */
async function deletionTime(tx: Transaction, type: NoteType): Promise<number> {
  const lastChosen = (index: string, rows: string): string =>
    `(SELECT coalesce(max(${stampTimeSql("typeId")}), 0) FROM notes INDEXED BY ${index}
      WHERE ${rows} AND type_id = ?)`;
  const [row] = await tx.sql.all<{ at: number }>(
    `SELECT max(${lastChosen("notes_by_type", "deleted = 0")},
                ${lastChosen("notes_in_trash", IN_TRASH)}) AS at`,
    [type.id, type.id],
  );
  return Math.max(actTime(tx, type), row?.at ?? 0);
}

async function markRemoved(tx: Transaction, id: string, mergedInto: string | null): Promise<void> {
  const type = await readLiveType(tx, id);
  const updatedAt = toInstant(await deletionTime(tx, type));
  await writeTypes(tx, [{ ...type, deleted: true, mergedInto, updatedAt }]);
}

async function hasNotes(tx: Transaction, id: string): Promise<boolean> {
  return (await tx.sql.all("SELECT 1 FROM type_tally WHERE type_id = ?", [id])).length > 0;
}

/** A live type's id, or a name and colour. A type of that name is made if there is none. */
export type TypeTarget = string | TypeStyle;

async function idOf(tx: Transaction, target: TypeTarget): Promise<string> {
  return (await (typeof target === "string" ? readLiveType(tx, target) : ensureType(tx, target)))
    .id;
}

/**
 * Moves the notes of one or many types to `into`, or to no type, and deletes those types. `into`
 * may be one of them, and then stays.
 */
export function mergeType(
  store: Library,
  ids: string | readonly string[],
  into: TypeTarget | null,
  onProgress?: OnProgress,
): Promise<Undoable> {
  return writeUndoable(store, async (tx) => {
    const intoId = into === null ? null : await idOf(tx, into);
    // So far, only a type that was made for this merge has been written.
    const [madeId] = tx.change.typeIds;
    const leaving = [ids].flat().filter((id) => id !== intoId);
    if (leaving.length === 0) throw new ObstacleError("type-gone");
    for (const id of leaving) await markRemoved(tx, id, intoId);
    const moves = await planLiveTypes(tx.sql);
    await makeMoves(tx, moves, "carry", onProgress);

    async function undo(later: Transaction, onUndoProgress?: OnProgress): Promise<void> {
      const removed = await selectTypes(
        later.sql,
        "WHERE deleted = 1 AND id IN (SELECT value FROM json_each(?))",
        [JSON.stringify(leaving)],
      );
      await writeTypes(
        later,
        removed.map((type) => revived(type, actTime(later, type))),
      );
      await undoMoves(later, moves, "carry", onUndoProgress);
      if (madeId && !(await hasNotes(later, madeId))) await markRemoved(later, madeId, null);
      await repairLabels(later);
    }
    return { count: countMoved(moves), undo };
  });
}

/** The notes of these types are kept, with no type. */
export function deleteType(
  store: Library,
  ids: string | readonly string[],
  onProgress?: OnProgress,
): Promise<Undoable> {
  return mergeType(store, ids, null, onProgress);
}
