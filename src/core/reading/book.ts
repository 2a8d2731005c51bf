import type { Library } from "../library/library";
import { readNotes } from "../library/note-rows";
import type { Note } from "../library/records";
import type { Filters } from "../query/filters";
import { inBatches } from "../storage/sql";
import { selectBookOrder } from "./book-order";

export interface BookStart {
  notes: Note[];
  /** How many notes each source that has been reached has in all. */
  totals: Map<string, number>;
  isWhole: boolean;
}

/**
 * The notes that pass `filters` as one text: source after source, each in its book's order. A source
 * is put in order, and a note is read, only when the reader gets near it.
 */
export class Book {
  private orders = new Map<string, string[]>();
  private notes: Note[] = [];
  private idsRead = 0;

  constructor(
    private readonly library: Library,
    private readonly filters: Filters,
  ) {}

  /** Call this after a change to the library. */
  forget(): void {
    this.orders = new Map();
    this.notes = [];
    this.idsRead = 0;
  }

  /** The ids of its first `count` notes, or of all. */
  async ids(count = Number.POSITIVE_INFINITY): Promise<string[]> {
    const { orders, library, filters } = this;
    const reached: string[][] = [];
    let length = 0;
    for (const source of filters.sources) {
      if (length >= count) break;
      const order = orders.get(source) ?? (await library.read(selectBookOrder, filters, source));
      orders.set(source, order);
      reached.push(order.slice(0, count - length));
      length += order.length;
    }
    return reached.flat();
  }

  /** Its first `count` notes. One call must end before the next, or `forget`, begins. */
  async readUpTo(count: number): Promise<BookStart> {
    const ids = await this.ids(count);
    for (const batch of inBatches(ids.slice(this.idsRead))) {
      const read = await this.library.read(readNotes, batch);
      const byId = new Map(read.map((note) => [note.id, note]));
      this.notes = this.notes.concat(batch.flatMap((id) => byId.get(id) ?? []));
      this.idsRead += batch.length;
    }
    const totals = new Map([...this.orders].map(([source, order]) => [source, order.length]));
    return { notes: this.notes, totals, isWhole: ids.length < count };
  }
}
