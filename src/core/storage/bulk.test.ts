import fc from "fast-check";
import { openNodeSqlite } from "@/platform/node/sqlite";
import { rowInserter } from "./bulk";

test("rows arrive as given, however many they are and whichever values they share", async () => {
  const sql = openNodeSqlite(":memory:");
  await sql.exec("CREATE TABLE things (count INTEGER, name TEXT, other TEXT)");
  const insert = rowInserter("things", ["count", "name", "other"]);
  const text = fc.constantFrom(null, "", "12", "[1]", `"茶'\n🍞`);
  const row = fc.tuple(fc.constantFrom(null, 0, -1, Date.UTC(2026, 0)), text, text);
  const property = fc.asyncProperty(fc.array(row, { maxLength: 3 }), async (rows) => {
    await sql.run("DELETE FROM things");
    await insert(sql, rows);
    expect((await sql.all("SELECT * FROM things")).map(Object.values)).toEqual(rows);
  });
  await fc.assert(property, { seed: 4, numRuns: 300 });
  await sql.close();
});
