import type { OnProgress } from "../../library/progress";
import { isBlank } from "../../text/characters";
import { withPlainNumbers } from "../../text/places";
import { readDate } from "../dates";
import { idFor, Reading, visitEach } from "../plain-note";
import { cellIn, columnNames, dataRows, type Layout, type Table } from "../table/table";
import { revisionOfRow, rowId, splitTags } from "./spreadsheet";

/** Other kinds of location, such as an offset in a web page, mean nothing to a person. */
const PLACES = new Map([
  ["page", "Page"],
  ["location", "Location"],
]);
/** A note's first line, when it is only commands such as ".h2 .favorite", which add tags. */
const TAG_COMMANDS = /^(?:\.[^\s.]\S*(?: +|$|(?=\n)))+(?:\n|$)/;
const HEADING = /^h[1-6]$/i;

const ID_COLUMNS = ["highlight", "booktitle", "bookauthor", "location", "highlightedat"] as const;
const COLUMNS = [...ID_COLUMNS, "note", "tags", "documenttags", "locationtype"] as const;

export function isReadwise(table: Table): boolean {
  const has = (name: string): boolean => columnNames(table).includes(name);
  // Early exports have no dates.
  return has("highlight") && has("booktitle") && (has("highlightedat") || has("locationtype"));
}

/** The columns that are read, from 0. */
export function readwiseColumns(table: Table): number[] {
  return COLUMNS.map((name) => columnNames(table).indexOf(name));
}

export async function readReadwise(
  table: Table,
  layout: Layout,
  onProgress?: OnProgress,
): Promise<Reading> {
  const reading = new Reading();
  const header = columnNames(table);
  const hasDates = header.includes("highlightedat");
  await visitEach(dataRows(table, layout), onProgress, (cells) => {
    const cell = (name: (typeof COLUMNS)[number]): string => cellIn(cells, header.indexOf(name));
    const commands = TAG_COMMANDS.exec(cell("note"))?.[0] ?? "";
    const comment = cell("note").slice(commands.length).trim();
    const tags = splitTags(cell("tags") + commands.replace(/(?:^| )\./g, ","));
    const isHeading = tags.some((tag) => HEADING.test(tag));
    const hasQuote = !isBlank(cell("highlight"));
    // A row that the reader wrote on always comes in.
    if (isBlank(comment)) {
      if (tags.includes("discard")) return reading.leaveOut("discarded");
      if (isHeading || !hasQuote) return reading.leaveOut(isHeading ? "heading" : "empty");
    }
    const text = hasQuote ? cell("highlight") : comment;
    const [source, author] = [cell("booktitle"), cell("bookauthor")];
    const location = withPlainNumbers(cell("location"));
    const placeName = PLACES.get(cell("locationtype"));
    reading.notes.push({
      // 0.2.0 read an export with no dates as a sheet, and its rows keep those ids.
      id: hasDates ? idFor(["readwise"].concat(ID_COLUMNS.map(cell))) : rowId(text, source, author),
      text,
      comment: hasQuote ? comment : "",
      tags: tags.filter((tag) => !HEADING.test(tag)).concat(splitTags(cell("documenttags"))),
      place: placeName && location && `${placeName} ${location}`,
      position: /^\d/.test(location) ? Number.parseInt(location, 10) : undefined,
      type: hasQuote ? "quote" : "idea",
      source,
      author,
      date: readDate(cell("highlightedat"), layout.dateOrder),
      // One more for a heading, to win over 0.2.0's text, which left it out.
      revision: revisionOfRow(comment, tags) + Number(isHeading),
    });
  });
  return reading;
}
