// The rule that stamps a changed part, once for one note and once in SQL for many.
// next-stamp.test.ts holds the two to the same results.
import type { Clause } from "../storage/sql";
import { PARTS, type Part, STAMP_COLUMNS, type Stamp } from "./records";
import { ANY_DEVICE } from "./stamps";

/**
 * Why a part changes.
 * - "act": a person chose the value for these notes.
 * - "carry": the notes follow a label that a person renamed, merged or removed, or the Undo of that.
 *   The choice keeps its time, so a later choice on another device still wins.
 * - "repair": the app tidied a label. It is a carry that comes out alike on every device.
 */
export type Reason = "act" | "carry" | "repair";

/** The stamp of an act at the time `at` on the device `by`, which replaces the version `last`. */
export function actStamp(last: Stamp, at: number, by: string): Stamp {
  const seen = last.seen ? { ...last.seen, [last.by]: last.at } : { [ANY_DEVICE]: last.at };
  return { at, by, seen };
}

/** When the part's value was chosen. */
export function stampTimeSql(part: Part): string {
  return `coalesce(${STAMP_COLUMNS[part]}->>'at', stamp_at)`;
}

/** When it was last chosen or carried. */
function lastTimeSql(part: Part): string {
  const column = STAMP_COLUMNS[part];
  return `coalesce(${column}->>'carried', ${column}->>'at', stamp_at)`;
}

/** The part's next stamp, as JSON. It is at least 1 ms after the last, for a clock that is slow. */
export function nextStampSql(part: Part, reason: Reason, now: number, deviceId: string): Clause {
  const column = STAMP_COLUMNS[part];
  const nowOrAfter = (last: string): string => `max(CAST(? AS INTEGER), ${last} + 1)`;
  if (reason === "act") {
    const [lastAt, lastBy] = [stampTimeSql(part), `coalesce(${column}->>'by', stamp_by)`];
    const at = nowOrAfter(`max(${PARTS.map(lastTimeSql)})`);
    const seen = `iif(${column}->'seen' IS NULL, json_object('${ANY_DEVICE}', ${lastAt}),
                      json_patch(${column}->'seen', json_object(${lastBy}, ${lastAt})))`;
    // Written out, since json_object() would parse `seen` again.
    const text = `format('{"at":%d,"by":%s,"seen":%s}', ${at}, json_quote(?), ${seen})`;
    return { text, params: [now, deviceId] };
  }
  const carriedAt = (time: string): string =>
    `json_set(coalesce(${column}, json_object('at', stamp_at, 'by', stamp_by)), '$.carried', ${time})`;
  return reason === "repair"
    ? { text: carriedAt(`${lastTimeSql(part)} + 1`), params: [] }
    : { text: carriedAt(nowOrAfter(lastTimeSql(part))), params: [now] };
}
