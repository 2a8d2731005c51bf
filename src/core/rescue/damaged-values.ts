import type { SqlValue } from "../storage/sql";

/** Damage can put anything into a row, so one that makes no record is passed over. */
export function orNull<Result>(make: () => Result): Result | null {
  try {
    return make();
  } catch {
    return null;
  }
}

/** Zeros, and bytes that are not text any more, are what damage leaves in a string. */
export function isWholeText(value: SqlValue | undefined): value is string {
  return typeof value === "string" && !/[\0\ufffd]/.test(value);
}
