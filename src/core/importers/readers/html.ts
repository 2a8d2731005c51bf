import { type Handler, Parser } from "htmlparser2";
import type { OnProgress } from "../../library/progress";

const PIECE = 2 ** 16;

/** Whether `text` is a page with an element of each of the classes `names`. */
export function isPageWith(text: string, ...names: string[]): boolean {
  const hasClass = (name: string): boolean =>
    new RegExp(`<(?:div|h\\d)[^<>]{0,200}class=["']?(?:[\\w-]+ )*${name}["' >]`, "i").test(text);
  return /^\s*</.test(text) && names.every(hasClass);
}

export async function parsePage(
  html: string,
  handler: Partial<Handler>,
  onProgress?: OnProgress,
): Promise<void> {
  const parser = new Parser(handler);
  for (let start = 0, end = 0; start < html.length; start = end) {
    // A piece does not end between the two halves of a Windows line end.
    end = start + PIECE + Number(html[start + PIECE] === "\n");
    parser.write(html.slice(start, end).replace(/\r\n?/g, "\n"));
    await onProgress?.(start / html.length);
  }
  parser.end();
}
