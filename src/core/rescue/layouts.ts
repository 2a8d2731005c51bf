import { MIGRATIONS } from "../storage/migrations";
import { type SqlDriver, type SqlValue, toRow } from "../storage/sql";

export type NamedRow = Record<string, SqlValue>;

/** The column names of a table, as each version of the database has had them. */
export type Layouts = Record<"notes" | "types" | "earlier_versions", string[][]>;

/** A damaged file may have lost its schema, so every version is built again in `scratch`. */
export async function readLayouts(scratch: SqlDriver): Promise<Layouts> {
  const layouts: Layouts = { notes: [], types: [], earlier_versions: [] };
  for (const migration of MIGRATIONS) {
    await scratch.exec(migration);
    for (const [table, versions] of Object.entries(layouts)) {
      const columns = await scratch.all<{ name: string }>("SELECT name FROM pragma_table_info(?)", [
        table,
      ]);
      versions.push(columns.map(({ name }) => name));
    }
  }
  await scratch.close();
  return layouts;
}

export function nameValues(versions: string[][], values: SqlValue[]): NamedRow | undefined {
  const columns = versions.find((names) => names.length === values.length);
  return columns && toRow(columns, values);
}
