import { i18n } from "@lingui/core";
import { plural, t } from "@lingui/core/macro";
import type { AddCounts } from "@/core/importers/add-notes";
import type { OwnTypes } from "@/core/importers/incoming-types";
import type { OpenedFile } from "@/core/importers/open-file";
import type { Omission } from "@/core/importers/plain-note";
import { EARLY_DATE, type Preview } from "@/core/importers/preview";
import { FILE_LIMITS, type Refusal } from "@/core/importers/refusal";
import { TYPE_COLORS } from "@/core/labels/type-commands";

export function ownTypes(): OwnTypes {
  return {
    idea: { name: t`Idea`, color: TYPE_COLORS[0] },
    quote: { name: t`Quote`, color: TYPE_COLORS[1] },
  };
}

export function describeKind(kind: OpenedFile["kind"]): string {
  return {
    kindle: t`Kindle clippings`,
    notebook: t`Kindle notebook`,
    readwise: t`Readwise highlights`,
    spreadsheet: t`Spreadsheet (CSV)`,
    keep: t`Google Keep notes`,
    flomo: t`flomo memos`,
  }[kind];
}

const present = (lines: (string | false)[]): string[] => lines.filter((line) => line !== false);

export function describeOutlook({ added, updated }: AddCounts): string {
  if (added > 0) return plural(added, { one: "# new note", other: "# new notes" });
  return updated > 0 ? t`No new notes` : t`Nothing to add`;
}

export function describeOutlookDetails(counts: AddCounts): string[] {
  const { updated, alreadyHere, newTypes, newSources } = counts;
  return present([
    updated > 0 &&
      plural(updated, { one: "# note will be changed", other: "# notes will be changed" }),
    alreadyHere > 0 &&
      plural(alreadyHere, { one: "# note is already here", other: "# notes are already here" }),
    newTypes > 0 && plural(newTypes, { one: "# new type", other: "# new types" }),
    newSources > 0 && plural(newSources, { one: "# new source", other: "# new sources" }),
  ]);
}

export function describeAdded({ added }: AddCounts): string {
  return plural(added, { one: `You added ${added} note`, other: `You added ${added} notes` });
}

export function describeAddedDetails({ updated, alreadyHere }: AddCounts): string[] {
  return present([
    updated > 0 &&
      plural(updated, {
        one: "# note was changed to match the file.",
        other: "# notes were changed to match the file.",
      }),
    alreadyHere > 0 &&
      plural(alreadyHere, { one: "# was already here.", other: "# were already here." }),
  ]);
}

export function describeOmission(reason: Omission, count: number): string {
  return {
    bookmark: plural(count, {
      one: "# bookmark, which has no text",
      other: "# bookmarks, which have no text",
    }),
    replaced: plural(count, {
      one: "# earlier version of a changed highlight or note",
      other: "# earlier versions of changed highlights or notes",
    }),
    "over-limit": plural(count, {
      one: "# highlight past the publisher’s limit, whose text the Kindle withheld",
      other: "# highlights past the publisher’s limit, whose text the Kindle withheld",
    }),
    "cut-by-limit": plural(count, {
      one: "The end of # highlight, cut off at the publisher’s limit",
      other: "The ends of # highlights, cut off at the publisher’s limit",
    }),
    trashed: plural(count, { one: "# note in Keep’s trash", other: "# notes in Keep’s trash" }),
    discarded: plural(count, { one: "# discarded highlight", other: "# discarded highlights" }),
    heading: plural(count, { one: "# chapter heading", other: "# chapter headings" }),
    attachment: plural(count, {
      one: "# picture or recording, since notes here are text",
      other: "# pictures or recordings, since notes here are text",
    }),
    empty: plural(count, { one: "# entry with no text", other: "# entries with no text" }),
    unreadable: plural(count, {
      one: "# entry that could not be read",
      other: "# entries that could not be read",
    }),
    "above-header": plural(count, {
      one: "# row above the table",
      other: "# rows above the table",
    }),
    repeated: plural(count, {
      one: "# exact repeat of another entry",
      other: "# exact repeats of other entries",
    }),
  }[reason];
}

export function describeAdjustments(adjusted: Preview["adjusted"]): string[] {
  const { split, undated, "cut-label": cut } = adjusted;
  const day = i18n.date(new Date(EARLY_DATE), { dateStyle: "long", timeZone: "UTC" });
  return present([
    split > 0 &&
      plural(split, {
        one: "# text is too long for one note, and becomes several",
        other: "# texts are too long for one note, and become several",
      }),
    cut > 0 &&
      plural(cut, {
        one: "# note has a long label, which is cut and kept whole in its text",
        other: "# notes have a long label, which is cut and kept whole in their text",
      }),
    undated > 0 &&
      plural(undated, {
        one: `# note has no date that can be read, and gets the date ${day}`,
        other: `# notes have no date that can be read, and get the date ${day}`,
      }),
  ]);
}

export function describeReadableFiles(): string {
  return t`The app reads a Kindle’s “My Clippings.txt” or exported notebook, Readwise’s CSV, a spreadsheet’s CSV or TSV with a header such as “Text”, Keep’s zip from Google Takeout, and flomo’s zip or HTML.`;
}

export function describeRefusal(refusal: Refusal): string {
  const { textMegabytes, rowMegabytes, zipGigabytes } = FILE_LIMITS;
  const entries = i18n.number(FILE_LIMITS.entries);
  const files = i18n.number(FILE_LIMITS.filesInZip);
  const row = "row" in refusal ? refusal.row : 0;
  const readable = describeReadableFiles();
  return {
    empty: t`It is empty. Export it again.`,
    "own-export": t`It is an export from this app. Import it instead.`,
    unknown: t`The app does not know this kind of file. ${readable}`,
    "not-utf8": t`It is neither a zip nor UTF-8 text. In a spreadsheet, save it as “CSV UTF-8”. In a text editor, save it as UTF-8.`,
    "too-much-text": t`It is larger than ${textMegabytes} MB. Split it into smaller files.`,
    "too-many-entries": t`It has more than ${entries} entries. Split it into smaller files.`,
    "zip-too-large": t`The zip is larger than ${zipGigabytes} GB. Export the notes alone.`,
    "zip-too-many-files": t`The zip holds more than ${files} files. Export the notes alone.`,
    "zip-too-much-text": t`The zip holds more than ${textMegabytes} MB of text. Export the notes alone.`,
    "zip-damaged": t`The zip is damaged or was cut short. Download it again.`,
    "zip-unsupported": t`The zip has a password, or is packed in a way that the app cannot unpack. Use the zip as it was exported.`,
    "zip-without-notes": t`The zip holds no notes from Keep or flomo. If it holds a file from another app, unpack that first.`,
    workbook: t`It is a workbook, such as an Excel file. Save it as CSV first: in Excel, choose Save As and “CSV UTF-8”; in Google Sheets, File, Download and CSV.`,
    "old-takeout": t`It is an old export from Google Keep, with its notes only as web pages. Export them again at takeout.google.com.`,
    "bad-quotes": t`Row ${row} has a quotation mark that is not closed, or has text after it. Correct the row, or save the file again from a spreadsheet.`,
    "row-too-long": t`Row ${row} is longer than ${rowMegabytes} MB. Look in it for a quotation mark that is not closed.`,
    "too-many-cells": t`Row ${row} has more cells than the first. Put quotation marks around text that has a comma or a semicolon in it.`,
  }[refusal.kind];
}
