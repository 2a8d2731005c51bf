/** The language and region of a tag such as "zh-Hans-CN", or "en_US" as some engines write it. */
export function splitTag(tag: string): { language: string; region?: string } {
  const [language = "", ...rest] = tag.split(/[-_]/);
  const region = rest.find((part) => /^([a-z]{2}|\d{3})$/i.test(part));
  return { language: language.toLowerCase(), region: region?.toUpperCase() };
}
