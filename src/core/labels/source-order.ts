export const SOURCE_ORDERS = ["recent", "count", "name"] as const;

export type SourceOrder = (typeof SOURCE_ORDERS)[number];

/**
 * Orders sources that are given by recent use, which also breaks ties. Those with no notes under
 * the filters go last.
 */
export function orderSources<Source extends { name: string; notes: number }>(
  sources: Source[],
  order: SourceOrder,
  locale: string,
): Source[] {
  const ordered = [...sources];
  if (order === "count") ordered.sort((a, b) => b.notes - a.notes);
  if (order === "name") {
    const { compare } = new Intl.Collator(locale, { numeric: true, ignorePunctuation: true });
    ordered.sort((a, b) => compare(a.name, b.name));
  }
  return ordered.sort((a, b) => Number(a.notes === 0) - Number(b.notes === 0));
}
