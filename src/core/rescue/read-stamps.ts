import { hashText } from "../library/hashes";
import { DAY, PARTS, type Part, STAMP_COLUMNS, type Stamp, stampSchema } from "../library/records";
import { lastTimeOf, type Stamps } from "../library/stamps";
import { HASHED_COLUMNS } from "../merge/checksum";
import { isWholeText, orNull } from "./damaged-values";
import type { NamedRow, NotePieces } from "./sort-rows";

/** Strict, since a key with a wrong letter would else just be left out. */
const storedStampSchema = stampSchema.strict();

function readStamp(row: NamedRow, part: Part): Stamp | null {
  const own = row[STAMP_COLUMNS[part]];
  // Version 0.1.0 had one stamp for the whole note, under other names.
  const shared = { at: row.stamp_at ?? row.updated_at, by: row.stamp_by ?? row.device_id };
  if (!isWholeText(own ?? shared.by)) return null;
  return orNull(() => storedStampSchema.parse(typeof own === "string" ? JSON.parse(own) : shared));
}

/** The hash that `updateChecksum` stores for a row. rescue.test.ts holds the two to the same results. */
function hashOf(row: NamedRow): number {
  function stampText(part: Part): string {
    const stamp = readStamp(row, part);
    return [stamp?.at, stamp?.by, stamp?.carried].join("");
  }
  if (row.deleted) return hashText(row.id + stampText("deleted"));
  const hasOwnStamps = PARTS.some((part) => row[STAMP_COLUMNS[part]] !== null);
  const stamps = hasOwnStamps ? PARTS.map(stampText).join("") : stampText("body");
  return hashText([...HASHED_COLUMNS.map((column) => row[column]), stamps].join(" "));
}

/**
 * The stamps of a note's row that can be trusted. A wrong digit or letter leaves a stamp that looks
 * valid, so a row that a sync has hashed must match that hash. In any other row, a stamp must not be
 * later than the row was written, or it would beat all that other devices have done since.
 */
export function readStamps({ row, hashed }: NotePieces): Stamps {
  if (!row) return {};
  const isHashed = hashed !== undefined && hashed.changed_at === row.changed_at;
  if (isHashed && hashed.hash !== hashOf(row)) return {};
  // Another device's clock may be ahead.
  const latest = Number(row.changed_at) + DAY;
  const stamps: Stamps = {};
  for (const part of PARTS) {
    const stamp = readStamp(row, part);
    if (stamp && (isHashed || lastTimeOf(stamp) <= latest)) stamps[part] = stamp;
  }
  return stamps;
}
