import { readDate } from "../dates";
import type { Row } from "./rows";

/** Names that a column goes by, the most telling first, without case, spaces or punctuation. */
const NAMES = {
  text: `highlight highlights highlighttext quote quotes quotetext quotation excerpt passage text
    body content notetext zitat inhalt citation texte cita texto citazione testo citaat tekst цитата
    текст 内容 正文 文本 摘录 本文`,
  comment: `note notes mynote memo comment comments annotation thought thoughts notiz nota notas
    notitie заметка 笔记 想法 备注 メモ`,
  type: "type notetype category kind typ kategorie catégorie tipo categoría categoria тип 类型 分类",
  tags: "tag tags label labels etiquetas теги 标签 タグ",
  source: `source book booktitle bookname title quelle buch titel livre titre fuente libro título fonte livro
    titolo bron boek источник книга 来源 出处 书名 标题 出典`,
  author: "author bookauthor authorname authors autor auteur autore автор 作者 著者",
  place: "page location seite página pagina страница 页码 位置 ページ",
  date: `createdat created datecreated createddate creationdate createdon createdtime highlightedat
    dateadded addedon added date datetime timestamp time datum fecha data дата 创建时间 日期 时间
    作成日 日付`,
};

export type Role = keyof typeof NAMES;

/** The column of each role, from 0. */
export type Columns = Partial<Record<Role, number>>;

const ROLES = Object.entries(NAMES).map(([role, names]) => ({
  role: role as Role,
  names: names.split(/\s+/),
}));
const LONGEST_NAME = 40;

export function nameKey(cell: string): string {
  if (cell.length > LONGEST_NAME) return "";
  return cell
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s_:*-]/g, "");
}

/** What a header says. With no other text column, a column of notes is the text. */
export function columnsNamedBy(header: readonly string[]): Columns {
  const keys = header.map(nameKey);
  const columns: Columns = {};
  for (const { role, names } of ROLES) {
    const name = names.find((candidate) => keys.includes(candidate));
    if (name) columns[role] = keys.indexOf(name);
  }
  const { comment, ...others } = columns;
  return columns.text === undefined && comment !== undefined
    ? { ...others, text: comment }
    : columns;
}

const countNames = (cells: readonly string[]): number => Object.keys(columnsNamedBy(cells)).length;
const filled = ({ cells }: Row): number => cells.filter(Boolean).length;

/** A sentence marks a row as a note. A question does not, since a survey's header has those. */
const SENTENCE = /\S{4}[.!]$|[。！]$|^(?:\S+ ){5,}\S*[^?)]$/;

/** Names are short, are not dates, and do not come again as values such as "Quote" do. */
function couldBeHeader({ cells }: Row, others: readonly Row[]): boolean {
  if (cells.some((cell) => cell.length > LONGEST_NAME * 2 || readDate(cell))) return false;
  const named = countNames(cells);
  if (named < 3 && cells.some((cell) => SENTENCE.test(cell))) return false;
  const recurring = cells.filter(
    (cell, at) => cell && others.some((row) => row.cells[at] === cell),
  );
  return recurring.length === 0 || named > recurring.length + 1;
}

export interface TableStart {
  /** The index of the header, or of the first row of data. What is above is a title or the like. */
  at: number;
  hasHeader: boolean;
  /** How many columns have a known name. */
  named: number;
}

/**
 * Whether a row with `named` known names is a header although it has rows above it. A note can end
 * in "Quote" and "Book" too, but it is no wider than the notes above.
 */
function standsOut(row: Row, named: number, above: readonly Row[]): boolean {
  const isAfterGap = row.number > (above.at(-1)?.number ?? 0) + 1;
  if (named < 2) return named === row.cells.length && isAfterGap && above.length < 3;
  const widest = Math.max(0, ...above.map(filled));
  return named === filled(row) || filled(row) > widest + Number(named === 2 && !isAfterGap);
}

/** A note's own type and source, as in "Tides turn,Quote,Book", straight below other notes. */
function endsInLabels({ cells, number }: Row, above: readonly Row[]): boolean {
  const [first = "", ...others] = cells;
  const followsNotes = above.length > 1 && above.at(-1)?.number === number - 1;
  return followsNotes && others.length === 2 && first.includes(" ") && countNames([first]) === 0;
}

export function findTableStart(rows: readonly Row[]): TableStart {
  const widths = rows.map(filled).sort((a, b) => a - b);
  const usualWidth = widths[Math.floor(widths.length / 2)] ?? 0;
  const firstFull = rows.findIndex((row) => filled(row) >= Math.min(usualWidth, 2));
  const isHeader = (row: Row): boolean => {
    const others = rows.filter(({ cells }) => cells.some((cell, at) => cell !== row.cells[at]));
    return couldBeHeader(row, others) && !endsInLabels(row, rows.slice(0, rows.indexOf(row)));
  };
  let best: TableStart = { at: Math.max(0, firstFull), hasHeader: false, named: 0 };
  for (const [at, row] of rows.entries()) {
    const named = countNames(row.cells);
    const isLikely = at === firstFull || standsOut(row, named, rows.slice(0, at));
    if (named > best.named && isLikely && isHeader(row)) best = { at, hasHeader: true, named };
  }
  const first = rows[best.at];
  if (best.hasHeader || !first) return best;
  const isShort = first.cells.every(
    (cell) => cell.split(" ", 4).length <= 3 && !cell.includes(","),
  );
  return { ...best, hasHeader: usualWidth > 1 && isShort && isHeader(first) };
}

/** Gives `role` another column, or none. A column has one role, so it loses any other. */
export function withColumn(columns: Columns, role: Role, column: number | undefined): Columns {
  const others = Object.entries(columns).filter(([other, at]) => other !== role && at !== column);
  return Object.fromEntries(column === undefined ? others : [...others, [role, column]]);
}
