import { type Cell, type Pages, readCell, readUnsigned } from "./cells";
import { pagesOf } from "./pages";

export type StoredRow = Pick<Cell, "rowid" | "values">;

/** By a page's first byte: where its list of cells starts, and what comes before each row. */
const PAGE_KINDS: Record<number, { listAt: number; skip: number; hasRowid: boolean }> = {
  2: { listAt: 12, skip: 4, hasRowid: false },
  10: { listAt: 8, skip: 0, hasRowid: false },
  13: { listAt: 8, skip: 0, hasRowid: true },
};

/** A page that only points to others. */
const TABLE_INTERIOR = 5;

/** The cells that a page lists, with a null for each that cannot be read. */
function listedCells(pages: Pages, page: Uint8Array): (Cell | null)[] {
  const kind = PAGE_KINDS[page[0] ?? 0];
  if (!kind) return page[0] === TABLE_INTERIOR ? [] : [null];
  return Array.from({ length: readUnsigned(page, 3, 2) }, (_, index) => {
    const offset = readUnsigned(page, kind.listAt + 2 * index, 2);
    return readCell(pages, page, offset + kind.skip, kind.hasRowid);
  });
}

/** For a page whose list is gone: tries every offset. */
function* unlistedCells(pages: Pages, page: Uint8Array): Generator<Cell> {
  for (let offset = 0; offset < page.length; offset++) {
    const cell =
      page[offset] && (readCell(pages, page, offset, true) ?? readCell(pages, page, offset, false));
    if (!cell) continue;
    yield cell;
    // Stray bytes can pass for a short row, which must not hide a real one that starts inside it.
    if (cell.end - offset > 40) offset = cell.end - 1;
  }
}

/**
 * Every row that can be read, with no help from the file's header or schema, so which table a row is
 * from shows only in its shape. Rows that may be outdated copies come last. `done` runs from 0 to 1.
 */
export function* rowsByPage(pages: Pages): Generator<{ rows: StoredRow[]; done: number }> {
  // The first page holds only the header and the schema.
  const numbers = pages.numbers.filter((number) => number > 1);
  const doubtful: number[] = [];
  const overflow = new Set<number>();
  let finished = 0;
  for (const number of numbers) {
    const cells = listedCells(pages, pages.at(number));
    const rows = cells.filter((cell) => cell !== null);
    if (rows.length < cells.length) doubtful.push(number);
    else finished++;
    for (const page of rows.flatMap((cell) => cell.overflowPages)) overflow.add(page);
    yield { rows, done: finished / numbers.length };
  }
  for (const number of doubtful) {
    const rows = overflow.has(number) ? [] : [...unlistedCells(pages, pages.at(number))];
    yield { rows, done: ++finished / numbers.length };
  }
}

export function* storedRows(file: Uint8Array, pageSize: number): Generator<StoredRow> {
  for (const { rows } of rowsByPage(pagesOf({ file, pageSize }))) yield* rows;
}
