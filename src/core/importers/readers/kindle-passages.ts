import type { Reading } from "../plain-note";
import type { Clipping } from "./kindle-entry";
import { isNewVersion, Places, sharePlace } from "./kindle-versions";

/** A highlight with the notes on it, or a note that stands alone, through all its changes. */
export interface Passage {
  first: Clipping;
  latest: Clipping;
  comments: Clipping[];
  changes: number;
  absorbedBy?: Passage;
}

export const isNote = (clipping: Clipping): boolean => clipping.kind === "note";
const endsAt = ({ span }: Clipping, note: Clipping): boolean =>
  span.unit === "location" && span.end === note.span.start;

/** Takes entries in the file's order, so a file that has grown gives its old passages again. */
export class Passages {
  readonly all: Passage[] = [];
  private readonly places = new Places<Passage>();

  constructor(private readonly reading: Reading) {}

  addHighlight(highlight: Clipping, previous: Clipping | undefined): void {
    const near = this.near(highlight);
    const [kept, ...covered] = near.filter(
      ({ latest }) => !isNote(latest) && isNewVersion(highlight, latest),
    );
    const passage = this.place(highlight, kept);
    for (const other of covered) {
      if (!highlight.text.includes(other.latest.text)) continue;
      this.reading.leaveOut("replaced");
      this.absorb(passage, other, other.comments);
    }
    for (const other of near) {
      const { latest } = other;
      if (isNote(latest) && (latest === previous || endsAt(highlight, latest))) {
        this.absorb(passage, other, [latest]);
      }
    }
  }

  addNote(note: Clipping, previous: Clipping | undefined, next: Clipping | undefined): void {
    const near = this.near(note);
    // A page holds much, so there only the entry just before can be the note's highlight.
    const highlights = near.filter(
      ({ latest, comments }) =>
        !isNote(latest) &&
        (note.span.unit === "location" || latest === previous || comments.at(-1) === previous),
    );
    const earlierHighlight = highlights.find(({ latest }) => endsAt(latest, note)) ?? highlights[0];
    // A note that is typed as a highlight is made has its date, and may be written first.
    const belongsToNext =
      next?.dateText === note.dateText &&
      earlierHighlight?.latest.dateText !== note.dateText &&
      !isNote(next) &&
      sharePlace(next, note);
    const highlight = belongsToNext ? undefined : earlierHighlight;
    if (highlight) this.comment(highlight, note);
    else {
      const earlier = near.find(({ latest }) => isNote(latest) && isNewVersion(note, latest));
      this.place(note, earlier);
    }
  }

  private near(clipping: Clipping): Passage[] {
    return this.places.at(clipping).filter((passage) => !passage.absorbedBy);
  }

  /** Makes `clipping` the latest version of `earlier`, or a new passage. */
  private place(clipping: Clipping, earlier: Passage | undefined): Passage {
    const passage = earlier ?? { first: clipping, latest: clipping, comments: [], changes: 0 };
    if (earlier) {
      this.reading.leaveOut("replaced");
      earlier.latest = clipping;
      earlier.changes++;
    } else this.all.push(passage);
    this.places.add(passage);
    return passage;
  }

  private comment(passage: Passage, note: Clipping): void {
    const last = passage.comments.at(-1);
    if (last && (note.text.startsWith(last.text) || isNewVersion(note, last))) {
      this.reading.leaveOut("replaced");
      passage.comments.pop();
    }
    passage.comments.push(note);
    passage.changes++;
  }

  private absorb(passage: Passage, other: Passage, comments: readonly Clipping[]): void {
    other.absorbedBy = passage;
    for (const note of comments) this.comment(passage, note);
  }
}
