import type { OnProgress } from "../../library/progress";
import { isBlank } from "../../text/characters";
import { findPlace, isPlaceLine, withPlainNumbers } from "../../text/places";
import { readDate } from "../dates";
import { idFor, Reading, typeOfTag, visitEach } from "../plain-note";
import type { Role } from "../table/columns";
import { cellIn, dataRows, type Layout, type Table } from "../table/table";

/** "a, b", "a; b" and "#a #b" are all two tags. */
export function splitTags(cell: string): string[] {
  if (cell === "") return [];
  return cell
    .split(/[,;，；、\n]|(?:^|\s)#/)
    .map((tag) => tag.trim())
    .filter(Boolean);
}

/** A table does not date a change, but notes and tags are added far more often than removed. */
export function revisionOfRow(comment: string, tags: string[]): number {
  return (comment.length + tags.length) * 10;
}

export function rowId(text: string, source = "", author = "", date = ""): string {
  return idFor(["table", text, source, author, date]);
}

export async function readSpreadsheet(
  table: Table,
  layout: Layout,
  onProgress?: OnProgress,
): Promise<Reading> {
  const reading = new Reading();
  const header = (layout.hasHeader && table.rows[table.headerAt]) || [];
  const placeName = cellIn(header, layout.columns.place) || "Page";
  await visitEach(dataRows(table, layout), onProgress, (cells) => {
    const cell = (role: Role): string => cellIn(cells, layout.columns[role]);
    const [text, comment] = isBlank(cell("text"))
      ? [cell("comment"), ""]
      : [cell("text"), cell("comment")];
    if (isBlank(text)) return reading.leaveOut("empty");
    const tags = splitTags(cell("tags"));
    const type = cell("type") ? { name: cell("type") } : typeOfTag(tags[0]);
    if (!cell("type") && type?.name === tags[0]) tags.shift();
    const written = withPlainNumbers(cell("place"));
    const place = written && (isPlaceLine(written) ? written : `${placeName} ${written}`);
    const found = place ? findPlace(place.slice(0, 80)) : undefined;
    reading.notes.push({
      id: rowId(text, cell("source"), cell("author"), cell("date")),
      text,
      comment,
      tags,
      place,
      position: (found?.location ?? found?.page)?.start,
      type,
      source: cell("source"),
      author: cell("author"),
      date: readDate(cell("date"), layout.dateOrder),
      revision: revisionOfRow(comment, tags),
    });
  });
  return reading;
}
