import { z } from "zod";
import { isBlank, oneLine } from "../../text/characters";
import { firstSite, siteOf } from "../../text/sites";
import { readNumberAsDate } from "../dates";
import { idFor, type Reading } from "../plain-note";

const microseconds = z.union([z.number(), z.string()]).transform(String).nullish();

const keepNoteSchema = z.compile(
  z.object({
    title: z.string().nullish(),
    textContent: z.string().nullish(),
    listContent: z
      .array(z.object({ text: z.string().nullish(), isChecked: z.boolean().nullish() }))
      .nullish(),
    labels: z.array(z.object({ name: z.string() })).nullish(),
    annotations: z
      .array(z.object({ url: z.string().nullish(), title: z.string().nullish() }))
      .nullish(),
    attachments: z.array(z.unknown()).nullish(),
    isTrashed: z.boolean().nullish(),
    createdTimestampUsec: microseconds,
    userEditedTimestampUsec: microseconds,
  }),
);

type KeepNote = z.output<typeof keepNoteSchema>;

/** Takeout holds other products' JSON too, and none of it has these fields. */
const KEEP_FIELD = /"(?:userEditedTimestampUsec|createdTimestampUsec|textContent|listContent)"\s*:/;

export function looksLikeKeepNote(text: string): boolean {
  return /^\s*\{/.test(text) && KEEP_FIELD.test(text);
}

function parse(json: string): KeepNote | null {
  try {
    const note = keepNoteSchema.parse(JSON.parse(json));
    return Object.keys(note).length > 0 ? note : null;
  } catch {
    return null;
  }
}

/** What shows that a link goes on: ".../12" is not ".../1". */
const MORE_OF_LINK = /^[/.?]?[\w%=&-]/;

/** Keep adds "https://" and a last "/" to a link that was typed without them. */
const asTyped = (link: string): string => link.replace(/^https?:\/\/|\/$/g, "");

function hasLink(text: string, link: string): boolean {
  const [, ...textsAfter] = text.split(asTyped(link));
  return textsAfter.some((after) => !MORE_OF_LINK.test(after));
}

function textOf({ title, textContent, listContent }: KeepNote, links: string[]): string {
  const items = (listContent ?? [])
    .filter((item) => item.text)
    .map((item) => `- [${item.isChecked ? "x" : " "}] ${item.text}`);
  const text = [title?.trim(), textContent?.trimEnd(), ...items].filter(Boolean).join("\n");
  return [text, ...links.filter((link) => !hasLink(text, link))].join("\n");
}

/** Keep shows a link as its page's title, so a link on a line of its own gets that above it. */
function withPageTitles(text: string, { annotations }: KeepNote): string {
  const titles = new Map<string, string>();
  for (const { url, title } of annotations ?? []) {
    const name = oneLine(title ?? "");
    if (url && !text.includes(name)) titles.set(asTyped(url), `${name}\n`);
  }
  if (titles.size === 0) return text;
  return text.replace(/^ *(\S+) *$/gm, (line, link) => (titles.get(asTyped(link)) ?? "") + line);
}

/** Adds one of Takeout's `NAME.json` files to `reading`. */
export function readKeepNote(json: string, reading: Reading): void {
  const note = parse(json);
  if (!note || note.isTrashed) {
    reading.leaveOut(note ? "trashed" : "unreadable");
    return;
  }
  reading.leaveOut("attachment", note.attachments?.length ?? 0);
  const links = [...new Set(note.annotations?.flatMap(({ url }) => url || []))];
  const text = textOf(note, links);
  if (isBlank(text)) {
    reading.leaveOut("empty");
    return;
  }
  const [label, ...tags] = note.labels?.map(({ name }) => name) ?? [];
  const { createdTimestampUsec: createdText, userEditedTimestampUsec: editedText } = note;
  const created = readNumberAsDate(createdText ?? "");
  const edited = readNumberAsDate(editedText ?? "");
  const titled = withPageTitles(text, note);
  // The seconds until the last edit, so that a later export has the higher number.
  const age = created && edited ? Math.max(0, Math.ceil((edited.clock - created.clock) / 1000)) : 0;
  reading.notes.push({
    // There is no id. Without a creation time, an edit in Keep makes another note.
    id: idFor([
      "keep",
      note.title ?? "",
      ...(created ? [`${createdText}`] : [`${editedText}`, text]),
    ]),
    text: titled,
    tags,
    type: label === undefined ? null : { name: label },
    source: links.map(siteOf).find(Boolean) ?? firstSite(text) ?? "",
    date: created ?? edited,
    // One more with titles, to win over the bare link that 0.2.0 stored.
    revision: age + Number(titled !== text),
  });
}
