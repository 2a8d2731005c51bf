import type { NoteStore } from "../library/note-store";
import { type NoteType, noteTypeSchema, toInstant, typeNameSchema } from "../library/records";
import { actStamp, type Transaction } from "../library/transaction";
import { selectLiveTypes, writeTypes } from "../library/type-rows";
import { ObstacleError } from "../problems/cause";
import { labelKey } from "../text/fold";
import { repairTypes } from "./repair";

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

export function typeNamed(types: readonly NoteType[], name: string): NoteType | undefined {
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
  const name = typeNameSchema.parse(style.name);
  const existing = typeNamed(await selectLiveTypes(tx.sql), name);
  if (existing) return existing;
  const now = toInstant(tx.now);
  const fields = { name, color: style.color, createdAt: now, updatedAt: now, deleted: false };
  const type = noteTypeSchema.parse({ id: tx.newId(), ...fields });
  await writeTypes(tx, [type]);
  return type;
}

export function createType(store: NoteStore, style: TypeStyle): Promise<NoteType> {
  return store.write((tx) => ensureType(tx, style));
}

function reviseType(store: NoteStore, id: string, fields: Partial<NoteType>): Promise<void> {
  return store.write(async (tx) => {
    const types = await selectLiveTypes(tx.sql);
    const type = types.find((candidate) => candidate.id === id);
    if (!type) throw new ObstacleError("type-gone");
    const others = types.filter((other) => other !== type);
    if (fields.name !== undefined && typeNamed(others, fields.name)) {
      throw new ObstacleError("name-taken");
    }
    if (fields.mergedInto && !others.some((other) => other.id === fields.mergedInto)) {
      throw new ObstacleError("type-gone");
    }
    const next = noteTypeSchema.parse({ ...type, ...fields, updatedAt: actStamp(tx, type) });
    await writeTypes(tx, [next]);
    await repairTypes(tx);
  });
}

/** Refuses another type's name: that is a merge, which a person has to choose. */
export function restyleType(store: NoteStore, id: string, style: TypeStyle): Promise<void> {
  return reviseType(store, id, { name: style.name, color: style.color });
}

export function mergeType(store: NoteStore, id: string, intoId: string): Promise<void> {
  return reviseType(store, id, { deleted: true, mergedInto: intoId });
}

export function deleteType(store: NoteStore, id: string): Promise<void> {
  return reviseType(store, id, { deleted: true });
}
