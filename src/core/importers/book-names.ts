import type { Note } from "../library/records";
import { lastTimeOf, stampOf } from "../library/stamps";
import { labelKey } from "../text/fold";

interface BookName {
  source: string;
  /** When the library's notes got that source. */
  since: number;
  notes: number;
}

/**
 * What each of a file's sources is called in the library by now, after any rename or merge: the
 * source that most of its earlier entries have.
 */
export class BookNames {
  private readonly byFileSource = new Map<string, Map<string, BookName>>();
  private readonly commonest = new Map<string, BookName>();

  private readonly spelled = new Map<string, string>();
  private readonly inLibrary: Map<string, string>;

  constructor(librarySources: Iterable<string>) {
    this.inLibrary = new Map(Array.from(librarySources, (source) => [labelKey(source), source]));
  }

  /** Counts `stored` as an earlier entry of the book that the file calls `fileSource`. */
  count(fileSource: string, stored: Note): void {
    // Entries with no source are not one book.
    if (fileSource === "" || stored.deleted) return;
    const { source } = stored;
    const names = this.byFileSource.get(fileSource) ?? new Map<string, BookName>();
    const name = names.get(source) ?? {
      source,
      since: lastTimeOf(stampOf(stored, "source")),
      notes: 0,
    };
    name.notes++;
    this.byFileSource.set(fileSource, names.set(source, name));
    const lead = name.notes - (this.commonest.get(fileSource)?.notes ?? 0);
    if (lead > 0 || (lead === 0 && source === fileSource)) this.commonest.set(fileSource, name);
  }

  nameOf(fileSource: string): BookName | undefined {
    return this.commonest.get(fileSource);
  }

  sourceFor(fileSource: string): string {
    if (!this.spelled.has(fileSource)) {
      this.spelled.set(fileSource, this.inLibrary.get(labelKey(fileSource)) ?? fileSource);
    }
    return this.nameOf(fileSource)?.source ?? this.spelled.get(fileSource) ?? fileSource;
  }

  /** How many sources the library would gain by notes with `fileSources`. */
  countNew(fileSources: Iterable<string>): number {
    const keys = Array.from(new Set(fileSources), (source) => labelKey(this.sourceFor(source)));
    return new Set(keys.filter((key) => key !== "" && !this.inLibrary.has(key))).size;
  }
}
