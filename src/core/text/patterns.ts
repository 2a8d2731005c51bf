/** One pattern that matches what any of `patterns` does. Their flags are not kept. */
export function anyOf(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map((pattern) => pattern.source).join("|"));
}
