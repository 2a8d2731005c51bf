import { fold } from "../text/fold";

/** Names that score less share no more letters than chance gives. */
const SIMILAR = 0.3;

const lettersOf = (name: string): string => fold(name).replace(/[^\p{L}\p{N}]/gu, "");

/** Every run of three letters, with a space for each end of the name. */
function triplesOf(letters: string): Set<string> {
  const padded = ` ${letters} `;
  return new Set(Array.from({ length: letters.length }, (_, at) => padded.slice(at, at + 3)));
}

/** Up to 1 for the runs of letters in common, and up to 1 more when one name starts the other. */
function likenessTo(name: string): (other: string) => number {
  const letters = lettersOf(name);
  const triples = triplesOf(letters);
  return (other) => {
    const otherLetters = lettersOf(other);
    const shorter = Math.min(letters.length, otherLetters.length);
    if (shorter === 0) return 0;
    const otherTriples = [...triplesOf(otherLetters)];
    const shared = otherTriples.filter((triple) => triples.has(triple)).length;
    let start = 0;
    while (start < shorter && letters[start] === otherLetters[start]) start += 1;
    return shared / Math.sqrt(triples.size * otherTriples.length) + (start / shorter) ** 2;
  };
}

/** The labels that look like `name`, the most alike first, and then the rest as they were. */
function similarFirst<Label extends { name: string }>(
  labels: readonly Label[],
  name: string,
): Label[] {
  const likeness = likenessTo(name);
  return labels
    .map((label) => ({ label, score: Math.max(likeness(label.name), SIMILAR) }))
    .sort((a, b) => b.score - a.score)
    .map(({ label }) => label);
}

/**
 * What `merging` can be merged into. Several are often merged into one of their own, so those come
 * first, after any label whose name starts all of theirs, as "Work" does "Work/Mail" and "Work/Calls".
 */
export function mergeTargets<Label extends { name: string }>(
  labels: readonly Label[],
  merging: readonly Label[],
): Label[] {
  const names = new Set(merging.map(({ name }) => name));
  const others = similarFirst(
    labels.filter(({ name }) => !names.has(name)),
    merging[0]?.name ?? "",
  );
  if (merging.length === 1) return others;
  const theirs = [...names].map(fold);
  const parents = others.filter(({ name }) =>
    theirs.every((their) => their.startsWith(fold(name))),
  );
  return [...new Set([...parents, ...merging, ...others])];
}
