import { DamageError, isZeroed } from "../storage/damage";
import type { Database } from "../storage/database";
import { oweScrub, scrubNow, selectDueScrub } from "../storage/owed-scrub";
import type { SqlReader } from "../storage/sql";
import { isRefolding, RefoldingError, refoldSome } from "./refold";
import { type Change, lastChangedAt, type Transaction } from "./transaction";

export interface StoreServices {
  now(): number;
  newId(): string;
  /** Called whenever a read or a write finds the file damaged. */
  onDamage?(): void;
}

export type Query<Args extends unknown[], Result> = (
  sql: SqlReader,
  ...args: Args
) => Promise<Result>;

async function readDeviceId(sql: SqlReader): Promise<string | undefined> {
  const [row] = await sql.all<{ id: string }>("SELECT id FROM device");
  if (row && isZeroed(row.id)) throw new DamageError();
  return row?.id;
}

/**
 * The library of notes and types. Commands elsewhere in the core go through `write`, and queries
 * through `read`.
 */
export class Library {
  private readonly listeners = new Set<(change: Change) => void>();
  private currentDeviceId = "";
  private unsent = new AbortController();

  protected constructor(
    protected readonly database: Database,
    readonly services: StoreServices,
  ) {}

  /** Reads this device's id, or makes one at the first start. */
  protected async loadDeviceId(): Promise<void> {
    const id = await this.database.read(readDeviceId);
    if (id === undefined) await this.renewDeviceId();
    else this.currentDeviceId = id;
  }

  get deviceId(): string {
    return this.currentDeviceId;
  }

  /** Whether a read or a write that came now would have to wait its turn. */
  get isBusy(): boolean {
    return this.database.isBusy;
  }

  /** Rises with every read and write. */
  get jobCount(): number {
    return this.database.jobCount;
  }

  /** Aborts once a sync, even one that then fails, starts to send the changes made so far. */
  get untilSent(): AbortSignal {
    return this.unsent.signal;
  }

  /** A sync calls this in the job that reads what it sends. */
  startSending(): void {
    this.unsent.abort();
    this.unsent = new AbortController();
  }

  /** For a first start, and for a device that finds its id in use by a copy of itself. */
  async renewDeviceId(): Promise<void> {
    const id = this.services.newId();
    await this.database.transaction((sql) =>
      sql.run("INSERT OR REPLACE INTO device (rowid, id) VALUES (1, ?)", [id]),
    );
    this.currentDeviceId = id;
  }

  async read<Args extends unknown[], Result>(
    query: Query<Args, Result>,
    ...args: Args
  ): Promise<Result> {
    try {
      return await this.database.read((sql) => query(sql, ...args));
    } catch (error) {
      if (!(error instanceof RefoldingError)) throw error;
      // Only a search waits for this, and outside the queue, so notes are saved meanwhile.
      await this.refold();
      return this.read(query, ...args);
    }
  }

  /** Finishes the migration that folds stored text again, a short transaction at a time. */
  async refold(): Promise<void> {
    while (await this.read(isRefolding)) await this.write(refoldSome);
  }

  /**
   * Runs `command` as one durable transaction, then announces what it touched. One that takes in a
   * whole file is a "largeTransaction".
   */
  async write<Result>(
    command: (tx: Transaction) => Promise<Result>,
    kind: "transaction" | "largeTransaction" = "transaction",
  ): Promise<Result> {
    const change: Change = { notes: 0, typeIds: [] };
    const result = await this.database[kind](async (sql) => {
      const now = this.services.now();
      const changedAt = Math.max(now, (await lastChangedAt(sql)) + 1);
      const { newId } = this.services;
      const done = await command({ sql, now, changedAt, deviceId: this.deviceId, newId, change });
      if (change.erasedText) await oweScrub(sql, change.byPurge ? now : null);
      return done;
    });
    if (change.notes + change.typeIds.length > 0) {
      // Each on its own, so that a listener's failure cannot pass for a failed save.
      for (const listener of this.listeners) void Promise.resolve(change).then(listener);
    }
    // The write stands if this fails, as on a full disk. The next start tries again, and reports.
    if (change.erasedText) await this.database.emptyLog().catch(() => undefined);
    return result;
  }

  /** Writes the file anew if erased text calls for that by now. All other work waits meanwhile. */
  async scrubIfDue(): Promise<void> {
    if (await this.read(selectDueScrub, this.services.now())) await scrubNow(this.database);
  }

  subscribe(listener: (change: Change) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.database.close();
  }
}
