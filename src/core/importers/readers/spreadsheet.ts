import type { OnProgress } from "../../library/progress";
import { isBlank } from "../../text/characters";
import { readDate } from "../dates";
import { Reading, visitEach } from "../plain-note";
import type { Role } from "../table/columns";
import { cellIn, dataRows, type Layout, type Table } from "../table/table";

/** "a, b", "a; b" and "#a #b" are all two tags. */
export function splitTags(cell: string): string[] {
  return cell
    .split(/[,;，；、\n]|(?:^|\s)#/)
    .map((tag) => tag.trim())
    .filter(Boolean);
}

/** A table does not date a change, but notes and tags are added far more often than removed. */
export function revisionOfRow(comment: string, tags: string[]): number {
  return (comment.length + tags.length) * 10;
}

export async function readSpreadsheet(
  table: Table,
  layout: Layout,
  onProgress?: OnProgress,
): Promise<Reading> {
  const reading = new Reading();
  reading.leaveOut("above-header", table.rowsAbove);
  const placeName = cellIn(table.rows[0] ?? [], layout.columns.place);
  await visitEach(dataRows(table, layout), onProgress, (cells) => {
    const cell = (role: Role): string => cellIn(cells, layout.columns[role]);
    const [text, comment] = isBlank(cell("text"))
      ? [cell("comment"), ""]
      : [cell("text"), cell("comment")];
    if (isBlank(text)) return reading.leaveOut("empty");
    const tags = splitTags(cell("tags"));
    const name = cell("type") || tags.shift();
    reading.notes.push({
      identity: ["table", text, cell("source"), cell("author"), cell("date")],
      text,
      comment,
      tags,
      place: cell("place") && `${placeName} ${cell("place")}`,
      type: name ? { name } : null,
      source: cell("source"),
      author: cell("author"),
      date: readDate(cell("date"), layout.dateOrder),
      revision: revisionOfRow(comment, tags),
    });
  });
  return reading;
}
