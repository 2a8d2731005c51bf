import { holdsWhole } from "../../text/characters";
import type { Reading } from "../plain-note";
import type { Clipping } from "./kindle-entry";
import { corrects, covers, PlaceIndex, sharePlace, shareWords } from "./kindle-versions";

/** A highlight with the notes on it, or a note that stands alone, through all its changes. */
export interface Passage {
  first: Clipping;
  latest: Clipping;
  comments: Clipping[];
  /** How many other entries bear on it. A file that has grown never gives a lower number. */
  changes: number;
  absorbedBy?: Passage;
}

/** The entries before and after one in the file. */
interface Neighbours {
  previous: Clipping | undefined;
  next: Clipping | undefined;
}

export const isNote = (clipping: Clipping): boolean => clipping.kind === "note";
const endsAt = ({ span }: Clipping, note: Clipping): boolean =>
  span.unit === "location" && span.end === note.span.start;

/** Typing a note on selected words makes a highlight too, with the same date, in either order. */
function madeTogether(clipping: Clipping, other: Clipping | undefined): boolean {
  return (
    other?.dateText === clipping.dateText &&
    isNote(other) !== isNote(clipping) &&
    sharePlace(other, clipping)
  );
}

/** A Kindle also saves a note that is half typed. One that was shortened or reworded is kept. */
function continues(note: Clipping, earlier: Clipping): boolean {
  return note.text.startsWith(earlier.text) || covers(note, earlier);
}

/** Takes entries in the file's order, so a file that has grown gives its old passages again. */
export class Passages {
  readonly all: Passage[] = [];
  private readonly places = new PlaceIndex<Passage>((passage) => passage.latest);

  constructor(private readonly reading: Reading) {}

  addHighlight(highlight: Clipping, neighbours: Neighbours): void {
    const near = this.near(highlight);
    const highlights = near.filter(({ latest }) => !isNote(latest));
    const passage = this.passageFor(highlight, highlights, neighbours);
    for (const other of near) {
      const { latest } = other;
      if (other === passage) continue;
      if (isNote(latest)) {
        if (latest === neighbours.previous || endsAt(highlight, latest)) {
          this.absorb(passage, other, [latest]);
        }
      } else if (covers(highlight, latest)) {
        this.reading.leaveOut("replaced");
        this.absorb(passage, other, other.comments);
      } else if (shareWords(highlight, latest)) {
        // 0.2.0 replaced `other` with this highlight. Counting a change lets the right text win over that.
        other.changes++;
      }
    }
  }

  addNote(note: Clipping, { previous, next }: Neighbours): void {
    const near = this.near(note);
    // A page holds much, so there only the entry just before can be the note's highlight.
    const highlights = near.filter(
      ({ latest, comments }) =>
        !isNote(latest) &&
        (note.span.unit === "location" ||
          (previous && (comments.at(-1) === previous || latest.text.includes(previous.text)))),
    );
    const earlierHighlight =
      highlights.find(({ latest }) => latest === previous && madeTogether(note, latest)) ??
      highlights.find(({ latest }) => endsAt(latest, note)) ??
      highlights[0];
    const belongsToNext = madeTogether(note, next) && !madeTogether(note, earlierHighlight?.latest);
    if (earlierHighlight && !belongsToNext) this.comment(earlierHighlight, note);
    else {
      const earlier = near.find(({ latest }) => isNote(latest) && continues(note, latest));
      this.place(note, earlier);
    }
  }

  private passageFor(
    highlight: Clipping,
    near: Passage[],
    { previous, next }: Neighbours,
  ): Passage {
    // Words that were selected inside a highlight, only to hang a note on, do not shorten it.
    const around =
      (madeTogether(highlight, previous) || madeTogether(highlight, next)) &&
      near.find(({ latest }) => holdsWhole(latest.text, highlight.text));
    if (around) {
      this.reading.leaveOut("replaced");
      around.changes++;
      return around;
    }
    const earlier = near.find(
      ({ latest }) =>
        covers(highlight, latest) || (latest === previous && corrects(highlight, latest)),
    );
    return this.place(highlight, earlier);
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
    if (last && continues(note, last)) {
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
