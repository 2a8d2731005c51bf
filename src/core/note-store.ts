import { repairLabels } from "./labels/repair";
import { Library, type StoreServices } from "./library/library";
import { readNote, writeNotes } from "./library/note-rows";
import { type Note, type NoteType, noteSchema } from "./library/records";
import { type Records, selectChanges } from "./merge/changes";
import { type MergeOptions, type MergeResult, mergeRecords } from "./merge/merge";
import { purge, RETENTION_DAYS } from "./notes/trash";
import type { Filters, SortOrder } from "./query/filters";
import { type Page, selectPage } from "./query/note-query";
import { Database } from "./storage/database";
import { MIGRATIONS } from "./storage/migrations";
import type { SqlDriver } from "./storage/sql";

/** The core's front door: it opens the library, and has the six calls that any client needs. */
export class NoteStore extends Library {
  static async open(driver: SqlDriver, services: StoreServices): Promise<NoteStore> {
    const database = await Database.open(driver, MIGRATIONS, services.onDamage);
    const store = new NoteStore(database, services);
    try {
      await store.loadDeviceId();
      return store;
    } catch (error) {
      // A rescue can only read and rename a file that is closed.
      await store.close();
      throw error;
    }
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

  /** Erases the deleted notes and the earlier versions that have been kept for `days`. */
  async purgeTombstones(days: number = RETENTION_DAYS): Promise<void> {
    // A kill may have come between an erasure and the emptying of the log.
    await this.database.emptyLog();
    await this.write((tx) => purge(tx, days));
  }
}
