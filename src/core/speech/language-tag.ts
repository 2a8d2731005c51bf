/** Codes that speech engines still use for languages that are known by another. */
const USUAL_CODES: Record<string, string> = { cmn: "zh", in: "id", iw: "he", no: "nb", tl: "fil" };

/** The language and region of a tag such as "zh-Hans-CN", or "en_US" as some engines write it. */
export function splitTag(tag: string): { language: string; region?: string } {
  const [code = "", ...rest] = tag.toLowerCase().split(/[-_]/);
  const region = rest.find((part) => /^([a-z]{2}|\d{3})$/i.test(part));
  return { language: USUAL_CODES[code] ?? code, region: region?.toUpperCase() };
}
