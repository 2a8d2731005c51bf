import { type Source, sourcesMatching } from "../labels/sources";
import { labelKey } from "../text/fold";
import { asSource, parseShare, type SharedText } from "./shared-text";

const SHOWN = 8;
const SITE_NAME = /^[^\s/]+\.\p{Ll}{2,}$/u;
const WEB_ADDRESS = /^https?:\/\//i;

function distinct(names: string[]): string[] {
  const keys = names.map(labelKey);
  return names.filter((name, index) => name !== "" && keys.indexOf(labelKey(name)) === index);
}

/** The sources that a note's link or share suggests, led by what the person called its site before. */
export function sourcesOfOrigin(
  givenToSite: string[],
  site: string | null,
  shared: SharedText = {},
): string[] {
  const { title = "", sender = "" } = shared;
  const read = parseShare(shared).source;
  const names = [...givenToSite, read, site ?? "", WEB_ADDRESS.test(title) ? "" : title, sender];
  return distinct(names.map(asSource));
}

/** A site that was shared once is unlikely to be typed next, however recent it is. */
function likeliestFirst(sources: readonly Source[]): string[] {
  const isOneOff = ({ name, notes }: Source): boolean => notes === 1 && SITE_NAME.test(name);
  return [...sources.filter((source) => !isOneOff(source)), ...sources.filter(isOneOff)]
    .slice(0, SHOWN)
    .map((source) => source.name);
}

/** `offered` and the recently used `sources`. Those that match lead while a name is being typed. */
export function suggestSources(
  sources: readonly Source[],
  typed: string,
  offered: string[],
): string[] {
  const value = typed.trim();
  const isOffered = value === "" || offered.includes(value);
  const known = likeliestFirst(isOffered ? sources : sourcesMatching(sources, value));
  const names = isOffered ? [...offered, ...known] : [...known, ...offered];
  return distinct(names.filter((name) => name !== value));
}
