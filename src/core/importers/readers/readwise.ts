import type { OnProgress } from "../../library/progress";
import { isBlank } from "../../text/characters";
import { readDate } from "../dates";
import { Reading, visitEach } from "../plain-note";
import { nameKey } from "../table/columns";
import { cellIn, dataRows, type Layout, type Table } from "../table/table";
import { revisionOfRow, splitTags } from "./spreadsheet";

/** Other kinds of location, such as an offset in a web page, mean nothing to a person. */
const PLACES = new Map([
  ["page", "Page"],
  ["location", "Location"],
]);
/** A note's first line, when it is only commands such as ".h2 .favorite", which add tags. */
const TAG_COMMANDS = /^(?:\.[^\s.]\S*(?: +|$|(?=\n)))+(?:\n|$)/;
const HEADING = /^h[1-6]$/i;

const headerOf = (table: Table): string[] => table.rows[0]?.map(nameKey) ?? [];

export function isReadwise(table: Table): boolean {
  const header = headerOf(table);
  return ["highlight", "booktitle", "highlightedat"].every((name) => header.includes(name));
}

export async function readReadwise(
  table: Table,
  layout: Layout,
  onProgress?: OnProgress,
): Promise<Reading> {
  const reading = new Reading();
  reading.leaveOut("above-header", table.rowsAbove);
  const header = headerOf(table);
  await visitEach(dataRows(table, layout), onProgress, (cells) => {
    const cell = (name: string): string => cellIn(cells, header.indexOf(name));
    const commands = TAG_COMMANDS.exec(cell("note"))?.[0] ?? "";
    const comment = cell("note").slice(commands.length).trim();
    const tags = splitTags(`${cell("tags")},${commands.replace(/(?:^| )\./g, ",")}`);
    if (tags.includes("discard")) return reading.leaveOut("discarded");
    const isHeading = tags.some((tag) => HEADING.test(tag));
    const hasQuote = !isHeading && !isBlank(cell("highlight"));
    if (isHeading) reading.leaveOut("heading");
    else if (!hasQuote && isBlank(comment)) reading.leaveOut("empty");
    if (!hasQuote && isBlank(comment)) return;
    const placeName = PLACES.get(cell("locationtype"));
    const fields = ["highlight", "booktitle", "bookauthor", "location", "highlightedat"].map(cell);
    reading.notes.push({
      identity: ["readwise", ...fields],
      ...(hasQuote ? { text: cell("highlight"), comment } : { text: comment }),
      tags: [...tags.filter((tag) => !HEADING.test(tag)), ...splitTags(cell("documenttags"))],
      place: placeName && cell("location") && `${placeName} ${cell("location")}`,
      type: hasQuote ? "quote" : "idea",
      source: cell("booktitle"),
      author: cell("bookauthor"),
      date: readDate(cell("highlightedat"), layout.dateOrder),
      revision: revisionOfRow(comment, tags),
    });
  });
  return reading;
}
