/** By code unit, so that every device gives the same order whatever its language. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}
