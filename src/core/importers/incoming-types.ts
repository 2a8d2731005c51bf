import { revived, typeResolver } from "../labels/repair";
import { TYPE_COLORS, type TypeStyle } from "../labels/type-commands";
import { type NoteType, toInstant } from "../library/records";
import { labelKey } from "../text/fold";
import { idFor, type PlainType } from "./plain-note";
import { EARLY_DATE } from "./preview";

/** What Quote and Idea are called in the app's language, and how they look. */
export type OwnTypes = Record<"quote" | "idea", TypeStyle>;

/** The same on every device. */
function colorFor(id: string): string {
  return TYPE_COLORS[Number.parseInt(id.slice(0, 2), 16) % TYPE_COLORS.length] ?? TYPE_COLORS[0];
}

/** Finds the library's type for each type in a file, and makes those that it lacks. */
export class IncomingTypes {
  readonly made: NoteType[] = [];
  /** The types that the library had, by id. */
  readonly stored: Map<string, NoteType>;
  private readonly liveByName: Map<string, NoteType>;
  private readonly resolve: (id: string) => string | null;
  private readonly found = new Map<string, NoteType>();

  constructor(
    stored: readonly NoteType[],
    private readonly ownTypes: OwnTypes,
  ) {
    this.stored = new Map(stored.map((type) => [type.id, type]));
    const live = stored.filter((type) => !type.deleted);
    this.liveByName = new Map(live.map((type) => [labelKey(type.name), type]));
    this.resolve = typeResolver(stored);
  }

  /** Quote and Idea go by their English names, so that their ids are the same in every language. */
  typeFor(plain: PlainType): NoteType {
    const name = typeof plain === "string" ? plain : plain.name;
    const type = this.found.get(name) ?? this.find(labelKey(name), plain);
    this.found.set(name, type);
    return type;
  }

  private find(key: string, plain: PlainType): NoteType {
    const id = idFor(["type", key]);
    const style =
      typeof plain === "string" ? this.ownTypes[plain] : { ...plain, color: colorFor(id) };
    // One that a file made before is followed through a rename or a merge.
    const known =
      this.liveByName.get(labelKey(style.name)) ??
      this.liveByName.get(key) ??
      this.stored.get(this.resolve(id) ?? "");
    if (known) return known;
    const deleted = this.stored.get(id);
    const early = toInstant(EARLY_DATE);
    const type = deleted
      ? { ...revived(deleted, Date.parse(deleted.updatedAt) + 1), ...style }
      : { id, ...style, createdAt: early, updatedAt: early, deleted: false };
    this.made.push(type);
    this.liveByName.set(labelKey(type.name), type);
    return type;
  }
}
