export const SOURCE_ORDERS = ["recent", "count", "name"] as const;

export type SourceOrder = (typeof SOURCE_ORDERS)[number];

/**
 * A name as a catalogue orders it: word by word, without punctuation. The collator's own
 * `ignorePunctuation` would drop the spaces too, and on iOS it scrambles Chinese and Cyrillic.
 */
function wordsOf(name: string): string {
  return name
    .replace(/['’]/g, "")
    .replace(/[\p{P}\s]+/gu, " ")
    .trim();
}

/**
 * Orders sources that are given by recent use, which also breaks ties. Those with no notes under
 * the filters go last.
 */
export function orderSources<Source extends { name: string; notes: number }>(
  sources: Source[],
  order: SourceOrder,
  locale: string,
): Source[] {
  let ordered = [...sources];
  if (order === "count") ordered.sort((a, b) => b.notes - a.notes);
  if (order === "name") {
    const { compare } = new Intl.Collator(locale, { numeric: true });
    ordered = ordered
      .map((source) => ({ source, words: wordsOf(source.name) }))
      .sort((a, b) => compare(a.words, b.words))
      .map(({ source }) => source);
  }
  return ordered.sort((a, b) => Number(a.notes === 0) - Number(b.notes === 0));
}
