import { typeResolver } from "../labels/repair";
import { CONTENT_FIELDS, type ContentField, type Note, type NoteType } from "../library/records";
import type { SqlReader } from "../storage/sql";
import { labelKey } from "../text/fold";

/** Gives the name that a type id shows as, in a form that ignores case. */
export type TypeNames = (typeId: string | null) => string | undefined;

export function typeNames(types: readonly NoteType[]): TypeNames {
  const resolve = typeResolver(types);
  const names = new Map(types.map((type) => [type.id, labelKey(type.name)]));
  return (typeId) => names.get(resolve(typeId) ?? "");
}

/** Counts only what a person would see: a note that came or went, its text, source or type name. */
export interface Counts {
  added: number;
  updated: number;
  /** Notes that did not arrive themselves, but whose type was renamed, merged or deleted. */
  relabelled: number;
}

type TypeId = string | null;

function addTo<Key>(counts: Map<Key, number>, key: Key, count: number): void {
  counts.set(key, (counts.get(key) ?? 0) + count);
}

/** Counts a merge's changes. Type names are final only after the repair, so `finish` compares them. */
export class MergeCounter {
  added = 0;
  private updated = 0;
  /** Arrivals that show no change unless their type does, by their type before and after. */
  private readonly undecided = new Map<TypeId, Map<TypeId, number>>();

  private constructor(
    private readonly nameBefore: TypeNames,
    /** The live notes that have not arrived, by type. */
    private readonly absent: Map<TypeId, number>,
  ) {}

  static async start(sql: SqlReader, types: readonly NoteType[]): Promise<MergeCounter> {
    const rows = await sql.all<{ type_id: string; notes: number }>("SELECT * FROM type_tally");
    return new MergeCounter(typeNames(types), new Map(rows.map((row) => [row.type_id, row.notes])));
  }

  count(before: Note, after: Note): void {
    if (before.deleted) {
      if (!after.deleted) this.added++;
      return;
    }
    addTo(this.absent, before.typeId, -1);
    const differs = (field: ContentField): boolean =>
      field !== "typeId" && after[field] !== before[field];
    if (after.deleted || CONTENT_FIELDS.some(differs)) {
      this.updated++;
      return;
    }
    const byTypeAfter = this.undecided.get(before.typeId) ?? new Map();
    addTo(byTypeAfter, after.typeId, 1);
    this.undecided.set(before.typeId, byTypeAfter);
  }

  finish(types: readonly NoteType[]): Counts {
    const nameAfter = typeNames(types);
    const counts = { added: this.added, updated: this.updated, relabelled: 0 };
    for (const [before, byTypeAfter] of this.undecided) {
      for (const [after, notes] of byTypeAfter) {
        if (this.nameBefore(before) !== nameAfter(after)) counts.updated += notes;
      }
    }
    for (const [typeId, notes] of this.absent) {
      if (this.nameBefore(typeId) !== nameAfter(typeId)) counts.relabelled += notes;
    }
    return counts;
  }
}
