import pLimit from "p-limit";
import { type Cause, causeOf } from "../problems/cause";
import type { Database } from "../storage/database";
import { deleteDraftRow, writeDraftRow } from "./draft-rows";
import { type Entry, entryText } from "./entries";
import type { DraftServices, OpenedDrafts } from "./open-drafts";

const SOON_MS = 100;

/**
 * The entries in memory, and the database that follows them. A change that cannot be written stays
 * owed, and goes with the next write.
 */
export class StoredEntries {
  /** Why the last write failed. */
  failure: Cause | null = null;

  private readonly entries = new Map<string, Entry>();
  private readonly unwritten = new Set<string>();
  private readonly inTurn = pLimit(1);
  private file: Database | null = null;
  // A kill may have come between a removal and the emptying of the log.
  private logHoldsRemovedText = true;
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

  /** Changes memory alone. */
  remember(entry: Entry): void {
    this.entries.set(entry.key, entry);
    this.onChange();
  }

  set(entry: Entry): Promise<boolean> {
    this.unwritten.add(entry.key);
    this.remember(entry);
    return this.write();
  }

  delete(key: string): Promise<boolean> {
    this.forget(key);
    return this.write();
  }

  /** For an entry that is in the library now. Its row waits, so that the list is read first. */
  deleteSoon(key: string): void {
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
      } catch (error) {
        // Once, or a full disk would fill the list of problems with keystrokes.
        if (causeOf(error) !== before) this.failure = this.record("store a draft", error);
      }
      if (this.failure !== before) this.onChange();
      return this.failure === null;
    });
  }

  close(): Promise<void> {
    if (this.unwritten.size > 0) void this.write();
    return this.inTurn(async () => {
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
    return file;
  }

  private async writeTo(file: Database): Promise<void> {
    // Removals come last, so that a kill leaves words that moved between drafts in one of them.
    const changed = [...this.entries.keys()].filter((key) => this.unwritten.has(key));
    const removed = [...this.unwritten].filter((key) => !this.entries.has(key));
    for (const key of [...changed, ...removed]) {
      const entry = this.entries.get(key);
      this.unwritten.delete(key);
      this.logHoldsRemovedText ||= !entry;
      try {
        // A lone statement is a durable transaction, at a third of the trips to SQLite's thread.
        await file.read((sql) =>
          entry ? writeDraftRow(sql, { key, text: entryText(entry) }) : deleteDraftRow(sql, key),
        );
      } catch (error) {
        this.unwritten.add(key);
        throw error;
      }
    }
    if (this.logHoldsRemovedText) await file.emptyLog();
    this.logHoldsRemovedText = false;
  }
}
