import { type Source, sourcesMatching } from "../labels/sources";
import { labelKey } from "../text/fold";
import { firstSite } from "../text/sites";

const SHOWN = 8;

/** The domain of a link in the body, then the sources that match, the most recently used first. */
export function suggestSources(sources: readonly Source[], typed: string, body: string): string[] {
  const known = sourcesMatching(sources, typed)
    .slice(0, SHOWN)
    .map((source) => source.name);
  const domain = firstSite(body);
  // A domain is also offered over a source that was carried from the last note.
  const offered = domain ? [domain, ...known.filter((name) => labelKey(name) !== domain)] : known;
  return offered.filter((name) => name !== typed.trim());
}
