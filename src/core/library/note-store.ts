import { repairLabels } from "../labels/repair";
import { type Records, selectChanges } from "../merge/changes";
import { type MergeOptions, type MergeResult, mergeRecords } from "../merge/merge";
import { purge, RETENTION_DAYS } from "../notes/trash";
import type { Filters, SortOrder } from "../query/filters";
import { type Page, selectPage } from "../query/note-query";
import { isRefolding, RefoldingError, refoldSome } from "../query/search/refold";
import { DamageError, isZeroed } from "../storage/damage";
import { Database } from "../storage/database";
import { MIGRATIONS } from "../storage/migrations";
import { oweScrub, retryScrub, scrubNow } from "../storage/owed-scrub";
import type { SqlDriver, SqlReader } from "../storage/sql";
import { readNote, writeNotes } from "./note-rows";
import { type Note, type NoteType, noteSchema } from "./records";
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
export class NoteStore {
  private readonly listeners = new Set<(change: Change) => void>();

  private constructor(
    private readonly database: Database,
    readonly services: StoreServices,
    private currentDeviceId: string,
  ) {}

  static async open(driver: SqlDriver, services: StoreServices): Promise<NoteStore> {
    const database = await Database.open(driver, MIGRATIONS, services.onDamage);
    try {
      const deviceId = await database.read(readDeviceId);
      const store = new NoteStore(database, services, deviceId ?? "");
      if (deviceId === undefined) await store.renewDeviceId();
      return store;
    } catch (error) {
      // A rescue can only read and rename a file that is closed.
      await database.close();
      throw error;
    }
  }

  get deviceId(): string {
    return this.currentDeviceId;
  }

  /** Whether a read or a write that came now would have to wait its turn. */
  get isBusy(): boolean {
    return this.database.isBusy;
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
      if (change.erasedText) await oweScrub(sql);
      return done;
    });
    if (change.notes + change.typeIds.length > 0) {
      // Each on its own, so that a listener's failure cannot pass for a failed save.
      for (const listener of this.listeners) void Promise.resolve(change).then(listener);
    }
    // The write stands if this fails, as on a full disk. The next start tries again, and reports.
    if (change.erasedText) await scrubNow(this.database).catch(() => undefined);
    return result;
  }

  subscribe(listener: (change: Change) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** One page of the live notes that pass, ordered by `createdAt` and then id. */
  list(filters: Filters, sort: SortOrder, page: Page = {}): Promise<Note[]> {
    return this.read(selectPage, filters, sort, page);
  }

  /** A note or its tombstone. */
  get(id: string): Promise<Note | null> {
    return this.read(readNote, id);
  }

  /** Stores a whole record with the stamps that it carries. */
  put(note: Note): Promise<void> {
    return this.write(async (tx) => {
      await writeNotes(tx, [noteSchema.parse(note)]);
      await repairLabels(tx);
    });
  }

  /** Merges records that have passed their schemas: all of them, or none. */
  applyMerge(types: NoteType[], notes: Note[], options?: MergeOptions): Promise<MergeResult> {
    return this.write((tx) => mergeRecords(tx, { types, notes }, options));
  }

  /** What was written on this device after `iso`, or everything for null. */
  changedSince(iso: string | null): Promise<Records> {
    return this.read(selectChanges, { since: iso, peerId: null });
  }

  async purgeTombstones(days: number = RETENTION_DAYS): Promise<void> {
    await retryScrub(this.database);
    await this.write((tx) => purge(tx, days));
  }

  close(): Promise<void> {
    return this.database.close();
  }
}
