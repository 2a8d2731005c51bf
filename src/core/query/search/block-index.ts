import type { SqlDriver, SqlReader } from "../../storage/sql";
import { writeCount } from "../../storage/write-count";
import { ALL_SET, FILTERS_PER_BYTE, hashesOf, makeBits, textsWith } from "./letter-bits";

/** A note is in the block `seq / BLOCK_SIZE`. A search reads only the blocks that may have its words. */
export const BLOCK_SIZE = 16;

/** The blocks that share a row of `search_index`. The triggers on `note_search` have this number too. */
export const SECTION_SIZE = BLOCK_SIZE * FILTERS_PER_BYTE;

/** How much one step loads or indexes, so that what waits behind it waits a few milliseconds. */
const SECTIONS_PER_LOAD = 100;
const BYTES_PER_STEP = 50_000;

/** A section with more text than this is always read, since its bits would take too long to make. */
const MOST_SECTION_BYTES = 500_000;

/**
 * A copy in memory of the table `search_index`, as far as `version`. It follows a transaction only
 * once that has ended, so a transaction must not search.
 */
export class BlockIndex {
  private static readonly copies = new WeakMap<SqlReader, BlockIndex>();
  private version = 0;
  private lastSeq = 0;
  /** The connection's count of writes when the copy was last found to be whole. */
  private wholeAt = -1;
  private readonly bits: (Uint8Array | null)[] = [];

  static of(sql: SqlReader): BlockIndex {
    const copy = BlockIndex.copies.get(sql) ?? new BlockIndex(sql);
    BlockIndex.copies.set(sql, copy);
    return copy;
  }

  private constructor(private readonly sql: SqlReader) {}

  /** Reads some of the rows that changed since the last call. False when none is left. */
  async loadSome(): Promise<boolean> {
    if (this.wholeAt === writeCount(this.sql)) return false;
    const rows = await this.sql.all<{ version: number; section: number; bits: Uint8Array | null }>(
      `SELECT version, section, bits FROM search_index WHERE version > ?
       ORDER BY version LIMIT ${SECTIONS_PER_LOAD}`,
      [this.version],
    );
    for (const { version, section, bits } of rows) {
      this.bits[section] = bits;
      this.version = version;
    }
    if (rows.length === SECTIONS_PER_LOAD) return true;
    this.lastSeq = await selectLastSeq(this.sql);
    this.wholeAt = writeCount(this.sql);
    return false;
  }

  /** The blocks in which a note may hold every term. Blocks without bits are always among them. */
  async blocksWith(terms: string[]): Promise<number[]> {
    // The newest notes nearly always have a single letter, so that search need not wait for the bits.
    if (terms.join("").length > 1 || this.version > 0) while (await this.loadSome());
    else this.lastSeq = await selectLastSeq(this.sql);
    // Where a term has hyphens, a note has either gaps or nothing.
    const formsOf = (term: string): string[] =>
      term.includes("-") ? [term.replaceAll("-", " "), term.replaceAll("-", "")] : [term];
    return this.blocksWithAll(
      terms.map((term) => formsOf(term).map((form) => hashesOf(form).reverse())),
    );
  }

  /** Each term comes as the hashes of its forms, of which a block needs one. */
  private blocksWithAll(terms: number[][][]): number[] {
    const { bits, lastSeq } = this;
    const blocks: number[] = [];
    for (let section = 0; section * SECTION_SIZE <= lastSeq; section++) {
      let found = 0xff;
      for (const forms of terms) {
        let withTerm = 0;
        for (const hashes of forms) withTerm |= textsWith(bits[section] ?? ALL_SET, hashes);
        found &= withTerm;
        if (found === 0) break;
      }
      for (let block = section * FILTERS_PER_BYTE; found !== 0; block++, found >>= 1) {
        if (found & 1 && block * BLOCK_SIZE <= lastSeq) blocks.push(block);
      }
    }
    return blocks;
  }

  /** The sections that need bits. The last gets none, so that saving a new note changes no bits. */
  async sectionsWithoutBits(): Promise<number[]> {
    while (await this.loadSome());
    const length = Math.floor(this.lastSeq / SECTION_SIZE);
    return Array.from({ length }, (_, section) => section).filter((section) => !this.bits[section]);
  }
}

async function selectLastSeq(sql: SqlReader): Promise<number> {
  const [row] = await sql.all<{ seq: number | null }>("SELECT max(seq) AS seq FROM note_search");
  return row?.seq ?? 0;
}

async function bitsOf(sql: SqlReader, section: number): Promise<[Uint8Array, bytesRead: number]> {
  const inSection = "FROM note_search WHERE seq >= ? AND seq < ?";
  const range = [section * SECTION_SIZE, (section + 1) * SECTION_SIZE];
  const [size] = await sql.all<{ bytes: number }>(
    `SELECT total(octet_length(folded)) AS bytes ${inSection}`,
    range,
  );
  const bytes = size?.bytes ?? 0;
  if (bytes > MOST_SECTION_BYTES) return [ALL_SET, 0];
  const rows = await sql.all<{ place: number; text: string }>(
    `SELECT seq % ${SECTION_SIZE} / ${BLOCK_SIZE} AS place, group_concat(folded, ' ') AS text
     ${inSection} GROUP BY place`,
    range,
  );
  const texts = Array<string>(FILTERS_PER_BYTE).fill("");
  for (const { place, text } of rows) texts[place] = text;
  return [makeBits(texts, bytes), bytes];
}

/** Makes the bits of some of `sections`, and gives the rest. */
export async function indexSome(sql: SqlDriver, sections: number[]): Promise<number[]> {
  let bytesRead = 0;
  for (const [done, section] of sections.entries()) {
    if (bytesRead >= BYTES_PER_STEP) return sections.slice(done);
    const [bits, bytes] = await bitsOf(sql, section);
    await sql.run("INSERT OR REPLACE INTO search_index (section, bits) VALUES (?, ?)", [
      section,
      bits,
    ]);
    // The statements of an empty section take time too.
    bytesRead += Math.max(bytes, 5000);
  }
  return [];
}
