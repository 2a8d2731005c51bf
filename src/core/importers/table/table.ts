import type { OnProgress } from "../../library/progress";
import { type DateOrder, orderShownBy } from "../dates";
import { RefusedFileError } from "../refusal";
import { type Columns, columnsNamedBy, findTableStart, nameKey } from "./columns";
import { asTableText, DIALECTS, type Dialect, type Row, readRows, sampleRows } from "./rows";

/** How a table is to be read: first as its header suggests, then as the person says. */
export interface Layout {
  hasHeader: boolean;
  columns: Columns;
  dateOrder?: DateOrder;
}

export interface Table {
  rows: string[][];
  /** The row that is the header, if the layout has one. Above it is a title or the like. */
  headerAt: number;
  suggested: Layout;
}

const HEAD_ROWS = 50;

/** How well `dialect` reads the start of `text` as a table, or 0 for not at all. */
function fitOf(text: string, dialect: Dialect): number {
  const sample = sampleRows(text, dialect);
  const { at, named } = findTableStart(sample);
  const rows = sample.slice(at);
  const width = rows[0]?.cells.length ?? 0;
  const even = rows.filter(({ cells }) => cells.length === width).length / rows.length;
  const hasText = columnsNamedBy(rows[0]?.cells ?? []).text !== undefined;
  // Known names count most, then having columns at all, then rows of one width.
  if (named > 0 && (hasText || width > 1)) return 10 * named + Number(width > 1) + even;
  // Prose has commas too, but only with a space after them.
  const separates = new RegExp(`${dialect.delimiter.charAt(0)}[^ \\n]|"[,;] |[,;] +"`).test(
    text.slice(0, 10_000),
  );
  return separates && width > 1 && rows.length > 1 && even >= 0.8 ? even : 0;
}

function dialectOf(text: string): Dialect | undefined {
  const fits = DIALECTS.map((dialect) => fitOf(text, dialect));
  const best = Math.max(...fits);
  return best > 0 || isList(text.slice(0, 10_000)) ? DIALECTS[fits.indexOf(best)] : undefined;
}

/** Whether text that has no columns is one column. A document has paragraphs, or underlines. */
function isList(head: string): boolean {
  const lines = head.trim().split("\n");
  const withWords = lines.filter((line) => /[\p{L}\p{N}]/u.test(line));
  return withWords.length > 1 && withWords.length >= lines.length * 0.75;
}

/** Whether a file that starts with `head` is a table of notes by its own header. */
export function namesTextColumn(head: string): boolean {
  const text = asTableText(head);
  const dialect = dialectOf(text);
  const rows = dialect ? sampleRows(text, dialect) : [];
  const { at, hasHeader } = findTableStart(rows);
  return hasHeader && "text" in columnsNamedBy(rows[at]?.cells ?? []);
}

/** A cell past the last column means that a separator in some text has moved the rest along. */
function checkWidths(rows: readonly Row[]): void {
  const width = rows[0]?.cells.length ?? 0;
  const wide = rows.find(({ cells }) => cells.length > width && cells.slice(width).some(Boolean));
  if (wide) throw new RefusedFileError({ kind: "too-many-cells", row: wide.number });
}

export async function readTable(content: string, onProgress?: OnProgress): Promise<Table> {
  const text = asTableText(content);
  const dialect = dialectOf(text);
  if (!dialect) throw new RefusedFileError({ kind: "unknown" });
  const all = await readRows(text, dialect, onProgress);
  const { at, hasHeader } = findTableStart(all.slice(0, HEAD_ROWS));
  checkWidths(all.slice(at));
  const rows = all.map(({ cells }) => cells);
  const columns = hasHeader ? columnsNamedBy(rows[at] ?? []) : {};
  return { rows, headerAt: at, suggested: { hasHeader, columns } };
}

/** The header's names, without case, spaces or punctuation. */
export function columnNames({ rows, headerAt }: Table): string[] {
  return rows[headerAt]?.map(nameKey) ?? [];
}

/** The rows of data. Files that were joined have the header more than once. */
export function dataRows({ rows, headerAt }: Table, { hasHeader }: Layout): string[][] {
  const header = rows[headerAt] ?? [];
  const isHeader = (cells: string[]): boolean => header.every((name, at) => cells[at] === name);
  return hasHeader ? rows.filter((cells, at) => at > headerAt && !isHeader(cells)) : rows;
}

export function cellIn(cells: readonly string[], column: number | undefined): string {
  return column === undefined || column < 0 ? "" : (cells[column] ?? "");
}

/** The order of day and month that the dates prove, or else a date that could have either. */
export function dateOrderOf(table: Table, layout: Layout): { order?: DateOrder; unclear?: string } {
  const examples = new Map<ReturnType<typeof orderShownBy>, string>();
  for (const cells of dataRows(table, layout)) {
    const date = cellIn(cells, layout.columns.date);
    const order = orderShownBy(date);
    if (!examples.has(order)) examples.set(order, date);
  }
  const [isDayFirst, isMonthFirst] = [examples.has("day-first"), examples.has("month-first")];
  if (isDayFirst !== isMonthFirst) return { order: isDayFirst ? "day-first" : "month-first" };
  return { order: layout.dateOrder, unclear: examples.get("either") };
}

/** The columns that hold something. */
export function filledColumns(table: Table, layout: Layout): number[] {
  const rows = dataRows(table, layout);
  const columns = [...(table.rows[table.headerAt] ?? []).keys()];
  return columns.filter((column) => rows.some((cells) => cells[column]));
}
