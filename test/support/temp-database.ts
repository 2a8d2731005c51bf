import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

let folder: string;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), "note-capture-review-test-"));
});
afterEach(() => rmSync(folder, { recursive: true, force: true }));

/** Where to keep a database file until the test ends. */
export const tempDatabase = (name = "notes") => join(folder, `${name}.db`);
