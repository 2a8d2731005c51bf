import { rowInserter } from "../storage/bulk";
import type { SqlDriver, SqlValue } from "../storage/sql";
import { labelKey } from "../text/fold";

/** A source and a type, as the columns hold them. */
export interface LabelPair {
  source: string;
  type_id: string;
}

const addToTally = rowInserter(
  "tally",
  ["source", "type_id", "notes", "used_at", "source_key"],
  "ON CONFLICT DO UPDATE SET notes = notes + excluded.notes, used_at = max(used_at, excluded.used_at)",
);

/** Adds up what a write does to the counts of live notes, to store once for each pair of labels. */
export class TallyChanges {
  private readonly bySource = new Map<string, Map<string, { notes: number; usedAt: number }>>();

  add({ source, type_id }: LabelPair, notes: number, usedAt = 0): void {
    let byType = this.bySource.get(source);
    if (!byType) {
      byType = new Map();
      this.bySource.set(source, byType);
    }
    const entry = byType.get(type_id);
    if (!entry) return void byType.set(type_id, { notes, usedAt });
    entry.notes += notes;
    entry.usedAt = Math.max(entry.usedAt, usedAt);
  }

  store(sql: SqlDriver): Promise<void> {
    const rows: SqlValue[][] = [];
    this.bySource.forEach((byType, source) => {
      const key = labelKey(source);
      byType.forEach(({ notes, usedAt }, typeId) => {
        rows.push([source, typeId, notes, usedAt, key]);
      });
    });
    this.bySource.clear();
    return addToTally(sql, rows);
  }
}
