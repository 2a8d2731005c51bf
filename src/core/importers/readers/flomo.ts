import type { Handler } from "htmlparser2";
import type { OnProgress } from "../../library/progress";
import { isBlank } from "../../text/characters";
import { replaceLinks } from "../../text/links";
import { TAG } from "../../text/tags";
import { readDate } from "../dates";
import { idFor, type Reading, typeOfTag } from "../plain-note";
import { checkEntryCount } from "../refusal";
import { isPageWith, parsePage } from "./html";

const BLOCKS = /^(?:p|div|li|ul|ol|blockquote|pre|h\d|tr)$/;
const ATTACHMENTS = /^(?:img|audio|video)$/;
const NOT_TEXT = /^(?:script|style|audio|video)$/;

export function looksLikeFlomo(html: string): boolean {
  return isPageWith(html, "memo", "time");
}

/** What the text inside an element belongs to. */
interface Open {
  part: "page" | "memo" | "time" | "text" | "hidden";
  startsMemo?: boolean;
  /** Lists that the element is in, the nearest last. */
  lists: { isNumbered: boolean; items: number }[];
  href?: string;
}

function partOf(name: string, classes: string[], { part }: Open): Open["part"] {
  if (part === "page") return classes.includes("memo") ? "memo" : "page";
  if (NOT_TEXT.test(name)) return "hidden";
  if (part !== "memo") return part;
  if (classes.includes("time")) return "time";
  // A voice memo's transcript is with its files.
  return classes.includes("content") || classes.includes("files") ? "text" : "memo";
}

class MemoCollector implements Partial<Handler> {
  private readonly around: Open[] = [];
  private current: Open = { part: "page", lists: [] };
  private time = "";
  private lines: string[] = [];
  private line = "";
  private linkText = "";
  /** A list item's dash or number, which waits for the item's text. */
  private bullet = "";
  private hasAttachment = false;
  private hasParagraph = false;

  constructor(private readonly reading: Reading) {}

  onopentag(name: string, attributes: Record<string, string>): void {
    const outer = this.current;
    const part = partOf(name, attributes.class?.split(" ") ?? [], outer);
    const startsMemo = outer.part === "page" && part === "memo";
    const isList = name === "ul" || name === "ol";
    const lists = isList ? [...outer.lists, { isNumbered: name === "ol", items: 0 }] : outer.lists;
    this.around.push(outer);
    this.current = {
      part,
      startsMemo,
      lists: lists.slice(-8),
      href: name === "a" ? attributes.href : undefined,
    };
    if (outer.part !== "text") return;
    if (name === "a") this.linkText = "";
    if (name === "p") this.hasParagraph = true;
    if (ATTACHMENTS.test(name)) {
      this.hasAttachment = true;
      this.reading.leaveOut("attachment");
    }
    if (name === "br" || BLOCKS.test(name)) this.endLine(name === "br");
    const list = lists.at(-1);
    if (name === "li") {
      const indent = "  ".repeat(Math.max(0, lists.length - 1));
      this.bullet = indent + (list?.isNumbered ? `${++list.items}. ` : "- ");
    }
  }

  ontext(text: string): void {
    if (this.current.part === "time") this.time += text;
    if (this.current.part !== "text") return;
    this.line += text;
    this.linkText += text;
  }

  onclosetag(name: string): void {
    const { part, startsMemo, href, lists } = this.current;
    this.current = this.around.pop() ?? this.current;
    if (part === "text") {
      if (href?.startsWith("http") && !this.linkText.includes(href)) this.line += ` (${href})`;
      // An empty paragraph is how flomo writes a blank line.
      if (BLOCKS.test(name)) this.endLine(name === "p" && lists.length === 0);
    }
    if (startsMemo) this.endMemo();
  }

  private endLine(evenIfEmpty: boolean): void {
    const line = this.line.trim();
    this.line = "";
    if (line !== "") {
      this.lines.push(this.bullet + line);
      this.bullet = "";
    } else if (evenIfEmpty && this.lines.at(-1) !== "") this.lines.push("");
  }

  private endMemo(): void {
    // flomo writes this as the content of a memo that has only a picture or a recording.
    if (this.lines[0] === "null" && (this.hasAttachment || !this.hasParagraph)) this.lines.shift();
    [this.hasAttachment, this.hasParagraph] = [false, false];
    const [text, time] = [this.lines.join("\n").trim(), this.time.trim()];
    [this.lines, this.time, this.bullet] = [[], "", ""];
    if (isBlank(text)) {
      this.reading.leaveOut("empty");
      return;
    }
    const type = typeOfTag(TAG.exec(replaceLinks(text, () => " "))?.[1]);
    const id = idFor(["flomo", time, text]);
    checkEntryCount(this.reading.notes.push({ id, text, type, source: "", date: readDate(time) }));
  }
}

/** Adds the memos of one HTML file to `reading`. */
export function readFlomo(html: string, reading: Reading, onProgress?: OnProgress): Promise<void> {
  return parsePage(html, new MemoCollector(reading), onProgress);
}
