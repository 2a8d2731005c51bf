import { JSON_ROWS } from "../storage/bulk";
import type { SqlDriver } from "../storage/sql";
import { labelKey } from "../text/fold";

/** A source and a type, as the columns hold them. */
export interface LabelPair {
  source: string;
  type_id: string;
}

interface Entry extends LabelPair {
  notes: number;
  usedAt: number;
}

/** Adds up what a write does to the counts of live notes, to store once for each pair of labels. */
export class TallyChanges {
  private readonly entries = new Map<string, Entry>();

  add({ source, type_id }: LabelPair, notes: number, usedAt = 0): void {
    const key = `${type_id} ${source}`;
    const entry = this.entries.get(key);
    if (!entry) return void this.entries.set(key, { source, type_id, notes, usedAt });
    entry.notes += notes;
    entry.usedAt = Math.max(entry.usedAt, usedAt);
  }

  async store(sql: SqlDriver): Promise<void> {
    if (this.entries.size === 0) return;
    const rows = Array.from(this.entries.values(), ({ source, type_id, notes, usedAt }) => {
      return [source, type_id, notes, usedAt, labelKey(source)];
    });
    this.entries.clear();
    await sql.run(
      `INSERT INTO tally (source, type_id, notes, used_at, source_key)
       SELECT value->>0, value->>1, value->>2, value->>3, value->>4
       FROM ${JSON_ROWS} WHERE true
       ON CONFLICT DO UPDATE SET notes = notes + excluded.notes,
                                 used_at = max(used_at, excluded.used_at)`,
      [JSON.stringify(rows)],
    );
  }
}
