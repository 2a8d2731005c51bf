import { readAddress, withoutEscapes } from "./address";
import { cutTo } from "./characters";
import { replaceLinks } from "./links";
import { siteOf } from "./sites";
import { drawBoxes, withoutBoxes } from "./todos";

const PATH_CHARACTERS = 20;

/** A link as it is shown, "example.org/essays…": its real host, and the start of its path. */
export function shortLink(href: string): string {
  const address = readAddress(href);
  if (!address) return href;
  const path = withoutEscapes(address.path).replace(/\/$/, "");
  const start = cutTo(path, PATH_CHARACTERS);
  const shown = start === path ? path : start.replace(/(?<=.)\/[^/]*$/, "");
  const isWhole = shown === path && address.parameters.length === 0 && address.fragment === "";
  return address.host + address.port + shown + (isWhole ? "" : "…");
}

export function shortenLinks(text: string): string {
  return replaceLinks(text, shortLink);
}

/** A note's text where nothing in it can be tapped: its links short, and its boxes drawn. */
export function atAGlance(text: string): string {
  return drawBoxes(shortenLinks(text));
}

/** A note's text for a voice, which would otherwise spell out every link and bracket. */
export function asSpoken(text: string): string {
  return withoutBoxes(replaceLinks(text, (href) => siteOf(href) ?? ""));
}
