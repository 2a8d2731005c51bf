import { findWebLinks } from "./links";

/** A "#" inside a word starts no tag, and the punctuation after a tag is not part of it. */
export const TAG =
  /(?<![\w/#&?=.-])#([^\s#,.;:!?，。；：！？、)）]+(?:\.[^\s#,.;:!?，。；：！？、)）]+)*)/;

const EVERY_TAG = new RegExp(TAG.source, "g");

/** A part of a text that can be tapped. */
export interface Target {
  kind: "link" | "tag";
  /** The link's address, or the tag with its "#". */
  value: string;
  start: number;
  end: number;
}

/** "#1" is a number, and a quotation's closing mark is no part of its last tag. */
function tagsIn(text: string, from: number, to: number): Target[] {
  return [...text.slice(from, to).matchAll(EVERY_TAG)].flatMap(({ 0: found, index }) => {
    const value = found.replace(/["”」』\]].*/, "");
    const start = from + index;
    return /\p{L}/u.test(value) ? [{ kind: "tag", value, start, end: start + value.length }] : [];
  });
}

/** The links and #tags in running text, in their order. */
export function findTargets(text: string): Target[] {
  const links = findWebLinks(text);
  return [
    ...links.flatMap(({ href, start, end }, index): Target[] => [
      ...tagsIn(text, links[index - 1]?.end ?? 0, start),
      { kind: "link", value: href, start, end },
    ]),
    ...tagsIn(text, links.at(-1)?.end ?? 0, text.length),
  ];
}

/** The tags of a line that has nothing else. They may hold spaces. */
export function splitTagLine(line: string): string[] {
  return line.split(/\s+(?=#)/);
}
