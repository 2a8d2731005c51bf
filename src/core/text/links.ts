import { find } from "linkifyjs";

export interface WebLink {
  href: string;
  start: number;
  end: number;
}

/** Links that start with http(s):// or www. A bare "notes.md" is more often a name. */
export function findWebLinks(text: string): WebLink[] {
  if (!/:\/\/|www\./i.test(text)) return [];
  return find(text, "url", { defaultProtocol: "https" })
    .filter((link) => /^(https?:\/\/|www\.)/i.test(link.value))
    .map(({ href, start, end }) => ({ href, start, end }));
}

/** The site of the first link in `text`, as people say it: "example.org". */
export function firstDomain(text: string): string | null {
  const host = findWebLinks(text)[0]?.href.match(/^https?:\/\/(?:[^/?#]*@)?([^/?#:]+)/i)?.[1];
  return host?.toLowerCase().replace(/^www\./, "") ?? null;
}
