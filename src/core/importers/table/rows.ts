import Papa from "papaparse";
import type { OnProgress } from "../../library/progress";
import { checkEntryCount, FILE_LIMITS, RefusedFileError } from "../refusal";

/** A row that has something in it, with its cells trimmed. */
export interface Row {
  /** From 1, with empty rows counted, as a spreadsheet shows it. */
  number: number;
  cells: string[];
}

export interface Dialect {
  delimiter: string;
  quoteChar: string;
}

/** On Hermes, papaparse takes time that grows with the square of what it is given at once. */
const PIECE = 2 ** 14;
const LONGEST_ROW = FILE_LIMITS.rowMegabytes * 2 ** 20;
const SAMPLE_ROWS = 50;
/** A tab-separated file may not quote at all, so that a quotation mark in it is only text. */
const NO_QUOTES = "\0";

/** Where two fit a file equally well, the earlier is taken. */
export const DIALECTS: Dialect[] = [
  { delimiter: "\t", quoteChar: '"' },
  { delimiter: "\t", quoteChar: NO_QUOTES },
  ...[";", "; ", ",", ", "].map((delimiter) => ({ delimiter, quoteChar: '"' })),
];

/** One kind of line end, and no code fence from a chat around the table. */
export function asTableText(text: string): string {
  const lines = text.replace(/\r\n?/g, "\n");
  return lines.startsWith("```") ? lines.trimEnd().replace(/^.*|\n```$/g, "") : lines;
}

/**
 * papaparse takes a quotation mark after a space for text, so `"a", "b"` would keep those of "b".
 * Each quoted cell is matched whole, so that nothing inside one changes.
 */
function withoutSpaceBeforeQuotes(text: string, { delimiter }: Dialect): string {
  if (!/^[,;]$/.test(delimiter) || !new RegExp(`${delimiter} +"[^"${delimiter}\\n]`).test(text))
    return text;
  return text.replace(new RegExp(`(^|[${delimiter}\\n]) *("[^"]*(?:""[^"]*)*")`, "g"), "$1$2");
}

function parse(
  text: string,
  dialect: Dialect,
  isWhole: boolean,
  mostRows = 0,
): Papa.ParseResult<string[]> {
  return new Papa.Parser({ ...dialect, newline: "\n", preview: mostRows }).parse(text, 0, !isWhole);
}

function toRows(data: string[][], before: number): Row[] {
  return data
    .map((cells, index) => ({ number: before + index + 1, cells: cells.map((c) => c.trim()) }))
    .filter(({ cells }) => cells.some(Boolean));
}

/** The first rows as `dialect` reads them, whether or not it is the file's. */
export function sampleRows(text: string, dialect: Dialect): Row[] {
  const start = withoutSpaceBeforeQuotes(text.slice(0, PIECE * 4), dialect);
  return toRows(parse(start, dialect, true, SAMPLE_ROWS).data.slice(0, SAMPLE_ROWS), 0);
}

/** Whether a cell has whole rows in it, as when `"Dig` is closed only by a later `27"`. */
function holdsRows(cell: string): boolean {
  return cell.includes("\n") && /[^\n\t]\t/.test(cell);
}

export async function readRows(
  written: string,
  dialect: Dialect,
  onProgress?: OnProgress,
): Promise<Row[]> {
  const text = withoutSpaceBeforeQuotes(written, dialect);
  const mayNotQuote = dialect.delimiter === "\t" && dialect.quoteChar !== NO_QUOTES;
  const rows: Row[] = [];
  let [start, length, before] = [0, PIECE, 0];
  while (start < text.length) {
    const isLast = start + length >= text.length;
    const { data, errors, meta } = parse(text.slice(start, start + length), dialect, isLast);
    // The row that the piece cuts through is read again with the next piece.
    const broken = errors.find(({ row = 0 }) => row < data.length);
    const isTooLong = data.length === 0 && length >= LONGEST_ROW;
    if (mayNotQuote && (broken || isTooLong || data.some((cells) => cells.some(holdsRows)))) {
      return readRows(text, { ...dialect, quoteChar: NO_QUOTES }, onProgress);
    }
    if (broken || isTooLong) {
      const row = before + (broken?.row ?? 0) + 1;
      throw new RefusedFileError({ kind: broken ? "bad-quotes" : "row-too-long", row });
    }
    for (const row of toRows(data, before)) rows.push(row);
    checkEntryCount(rows.length - 1);
    before += data.length;
    start = isLast ? text.length : start + meta.cursor;
    length = data.length === 0 ? length * 2 : PIECE;
    await onProgress?.(start / text.length);
  }
  return rows;
}
