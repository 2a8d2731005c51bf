import pLimit from "p-limit";
import { type Cause, causeOf } from "../problems/cause";
import type { Database } from "../storage/database";
import { deleteDraftRow, writeDraftRow } from "./draft-rows";
import { type Entry, entryText } from "./entries";
import type { DraftServices, OpenedDrafts } from "./open-drafts";

const SOON_MS = 100;

/**
 * The entries in memory, and the database that follows them. A change that cannot be written
 * goes with the next write.
 */
export class StoredEntries {
  /** Why the last write failed. */
  failure: Cause | null = null;

  private readonly entries = new Map<string, Entry>();
  private readonly unwritten = new Set<string>();
  private readonly inTurn = pLimit(1);
  private file: Database | null = null;
  private removedSinceScrub = false;
  private closed = false;

  constructor(
    private readonly open: () => Promise<OpenedDrafts>,
    private readonly record: DraftServices["record"],
    private readonly onChange: () => void,
  ) {}

  /** In the order they were begun. */
  all(): Entry[] {
    return [...this.entries.values()];
  }

  set(entry: Entry): Promise<boolean> {
    this.unwritten.add(entry.key);
    this.entries.set(entry.key, entry);
    this.onChange();
    return this.write();
  }

  delete(key: string): Promise<boolean> {
    this.forget(key);
    return this.write();
  }

  /** For an entry that is in the library now. Its row waits, so that the list is read first. */
  deleteSoon(key: string): void {
    if (!this.entries.has(key)) return;
    this.forget(key);
    setTimeout(() => this.write(), SOON_MS);
  }

  /** True once every change so far is on disk. Keystrokes that wait together share one write. */
  write(): Promise<boolean> {
    return this.inTurn(async () => {
      if (this.closed) return false;
      const before = this.failure;
      try {
        await this.writeTo(this.file ?? (await this.load()));
        this.failure = null;
        // In a turn of its own, so that a Save that waits for this write is answered first.
        if (this.removedSinceScrub) void this.inTurn(() => this.scrub());
      } catch (error) {
        // Once, or a full disk would fill the list of problems with keystrokes.
        if (causeOf(error) !== before) this.failure = this.record("store a draft", error);
        if (this.failure === "damaged") await this.leaveDamagedFile();
      }
      if (this.failure !== before) this.onChange();
      return this.failure === null;
    });
  }

  close(): Promise<void> {
    if (this.unwritten.size > 0) void this.write();
    return this.inTurn(async () => {
      await this.scrub();
      this.closed = true;
      await this.file?.close();
    });
  }

  private forget(key: string): void {
    this.unwritten.add(key);
    this.entries.delete(key);
    this.onChange();
  }

  private async load(): Promise<Database> {
    const { file, entries, spent } = await this.open();
    for (const entry of entries) {
      const known = this.entries.has(entry.key) || this.unwritten.has(entry.key);
      if (!known) this.entries.set(entry.key, entry);
    }
    for (const key of spent) this.unwritten.add(key);
    this.file = file;
    this.onChange();
    // A kill may have come between a removal and its scrub.
    await file.emptyLog();
    return file;
  }

  private async writeTo(file: Database): Promise<void> {
    // Removals come last, so that a kill leaves words that moved between drafts in one of them.
    const changed = [...this.entries.keys()].filter((key) => this.unwritten.has(key));
    const removed = [...this.unwritten].filter((key) => !this.entries.has(key));
    for (const key of [...changed, ...removed]) {
      const entry = this.entries.get(key);
      this.unwritten.delete(key);
      try {
        // A lone statement is a durable transaction, at a third of the trips to SQLite's thread.
        await file.withConnection((sql) =>
          entry ? writeDraftRow(sql, { key, text: entryText(entry) }) : deleteDraftRow(sql, key),
        );
      } catch (error) {
        this.unwritten.add(key);
        throw error;
      }
      this.removedSinceScrub ||= !entry;
    }
  }

  /** Leaves no trace of removed drafts. It can fail on a full disk, and is then done next time. */
  private async scrub(): Promise<void> {
    if (this.closed || !this.removedSinceScrub) return;
    try {
      await this.file?.scrub();
      this.removedSinceScrub = false;
    } catch (error) {
      this.record("erase a draft", error);
    }
  }

  /** The next write opens the file again, which replaces it, and writes every entry. */
  private async leaveDamagedFile(): Promise<void> {
    for (const key of this.entries.keys()) this.unwritten.add(key);
    await this.file?.close().catch(() => undefined);
    this.file = null;
  }
}
