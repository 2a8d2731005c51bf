import type { Library } from "../library/library";
import { IN_TRASH, stampTimeSql } from "../library/note-parts";
import type { OnProgress } from "../library/progress";
import { type NoteType, noteTypeSchema, toInstant } from "../library/records";
import { actTime, type Transaction } from "../library/transaction";
import { selectLiveTypes, selectTypes, writeTypes } from "../library/type-rows";
import type { Undoable } from "../library/undo";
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

export function typeNamed<Type extends TypeStyle>(
  types: readonly Type[],
  name: string,
): Type | undefined {
  const key = labelKey(name);
  return types.find((type) => labelKey(type.name) === key);
}

/** The palette's first colour that no type has, going round again once all are taken. */
export function nextTypeColor(types: readonly NoteType[]): string {
  const unused = TYPE_COLORS.find((color) => types.every((type) => type.color !== color));
  return unused ?? TYPE_COLORS[types.length % TYPE_COLORS.length] ?? TYPE_COLORS[0];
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
 * A note that was filed under a type after its deletion brings the type back. Another device's clock
 * may run ahead, so the deletion is dated no earlier than the last filing that this device has.
 */
async function deletionTime(tx: Transaction, type: NoteType): Promise<number> {
  const lastFiled = (index: string, rows: string): string =>
    `(SELECT coalesce(max(${stampTimeSql("typeId")}), 0) FROM notes INDEXED BY ${index}
      WHERE ${rows} AND type_id = ?)`;
  const [row] = await tx.sql.all<{ at: number }>(
    `SELECT max(${lastFiled("notes_by_type", "deleted = 0")},
                ${lastFiled("notes_in_trash", IN_TRASH)}) AS at`,
    [type.id, type.id],
  );
  return Math.max(actTime(tx, type), row?.at ?? 0);
}

/** Moves the type's notes to `mergedInto`, or to no type. */
function removeType(
  store: Library,
  id: string,
  mergedInto: string | null,
  onProgress?: OnProgress,
): Promise<Undoable> {
  return store.write(async (tx) => {
    const type = await readLiveType(tx, id);
    if (mergedInto === id) throw new ObstacleError("type-gone");
    if (mergedInto !== null) await readLiveType(tx, mergedInto);
    const updatedAt = toInstant(await deletionTime(tx, type));
    await writeTypes(tx, [{ ...type, deleted: true, mergedInto, updatedAt }]);
    const moves = await planLiveTypes(tx.sql);
    await makeMoves(tx, moves, "housekeeping", onProgress);

    async function undo(later: Transaction, onUndoProgress?: OnProgress): Promise<void> {
      const [removed] = await selectTypes(later.sql, "WHERE deleted = 1 AND id = ?", [id]);
      if (removed) await writeTypes(later, [revived(removed, actTime(later, removed))]);
      await undoMoves(later, moves, "housekeeping", onUndoProgress);
      await repairLabels(later);
    }
    return {
      count: countMoved(moves),
      undo: (onUndoProgress) => store.write((later) => undo(later, onUndoProgress)),
    };
  });
}

export function mergeType(
  store: Library,
  id: string,
  intoId: string,
  onProgress?: OnProgress,
): Promise<Undoable> {
  return removeType(store, id, intoId, onProgress);
}

export function deleteType(store: Library, id: string, onProgress?: OnProgress): Promise<Undoable> {
  return removeType(store, id, null, onProgress);
}
