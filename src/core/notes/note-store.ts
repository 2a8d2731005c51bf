import { Database } from "../storage/database";
import type { SqlDriver } from "../storage/sql";
import { type Records, selectChanges } from "./changes";
import type { Filters, SortOrder } from "./filters";
import { type MergeOptions, type MergeResult, mergeRecords } from "./merge";
import { type Page, selectPage } from "./note-query";
import { readNotes, writeNotes } from "./note-rows";
import { type Note, type NoteType, noteSchema } from "./records";
import { repairTypes } from "./repair";
import { type Change, lastChangedAt, type Transaction } from "./transaction";
import { purge, RETENTION_DAYS } from "./trash";

export interface StoreServices {
  now(): number;
  newId(): string;
}

async function readDeviceId(sql: SqlDriver): Promise<string | undefined> {
  return (await sql.all<{ id: string }>("SELECT id FROM device"))[0]?.id;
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
    const database = await Database.open(driver);
    const deviceId = await database.read(readDeviceId);
    const store = new NoteStore(database, services, deviceId ?? "");
    if (deviceId === undefined) await store.renewDeviceId();
    return store;
  }

  get deviceId(): string {
    return this.currentDeviceId;
  }

  /** For a first start, and for a device that finds its id in use by a copy of itself. */
  async renewDeviceId(): Promise<void> {
    const id = this.services.newId();
    await this.database.transaction((sql) =>
      sql.run("INSERT OR REPLACE INTO device (rowid, id) VALUES (1, ?)", [id]),
    );
    this.currentDeviceId = id;
  }

  read<Result>(query: (sql: SqlDriver) => Promise<Result>): Promise<Result> {
    return this.database.read(query);
  }

  /** Runs `command` as one durable transaction, then announces what it touched. */
  async write<Result>(command: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const change: Change = { noteIds: [], typeIds: [] };
    const result = await this.database.transaction(async (sql) => {
      const now = this.services.now();
      const changedAt = Math.max(now, (await lastChangedAt(sql)) + 1);
      const { newId } = this.services;
      return command({ sql, now, changedAt, deviceId: this.deviceId, newId, change });
    });
    if (change.noteIds.length + change.typeIds.length > 0) {
      // Each on its own, so that a listener's failure cannot pass for a failed save.
      for (const listener of this.listeners) void Promise.resolve(change).then(listener);
    }
    return result;
  }

  subscribe(listener: (change: Change) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** One page of the live notes that pass, ordered by `createdAt` and then id. */
  list(filters: Filters, sort: SortOrder, page: Page = {}): Promise<Note[]> {
    return this.read((sql) => selectPage(sql, filters, sort, page));
  }

  /** A note or its tombstone. */
  async get(id: string): Promise<Note | null> {
    return (await this.read((sql) => readNotes(sql, [id])))[0] ?? null;
  }

  /** Stores a whole record with the stamps that it carries. */
  put(note: Note): Promise<void> {
    return this.write(async (tx) => {
      await writeNotes(tx, [noteSchema.parse(note)]);
      await repairTypes(tx);
    });
  }

  /** Merges records that have passed their schemas: all of them, or none. */
  applyMerge(types: NoteType[], notes: Note[], options?: MergeOptions): Promise<MergeResult> {
    return this.write((tx) => mergeRecords(tx, { types, notes }, options));
  }

  /** What was written on this device after `iso`, or everything for null. */
  changedSince(iso: string | null): Promise<Records> {
    return this.read((sql) => selectChanges(sql, { since: iso, peerId: null }));
  }

  purgeTombstones(days: number = RETENTION_DAYS): Promise<void> {
    return this.write((tx) => purge(tx, days));
  }

  close(): Promise<void> {
    return this.database.close();
  }
}
