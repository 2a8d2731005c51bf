import { LIMITS, NO_TYPE, type Note } from "../library/records";
import type { Filters } from "../query/filters";
import { cutTo } from "../text/characters";
import { type Draft, type DraftFields, EMPTY_FIELDS, fieldsOf } from "./drafts";
import { parseShare, type SharedText } from "./shared-text";

/** A draft is written at each keystroke, so it keeps little more of a share than a note can hold. */
const LONGEST_SHARED_PART = LIMITS.body * 2;

/** A new note starts with the one type and the one source that the list is filtered to. */
function startingFields(filters: Filters, lastType: DraftFields["type"]): DraftFields {
  const filtered = filters.typeIds.length === 1 ? filters.typeIds[0] : undefined;
  const type = filtered === NO_TYPE ? null : (filtered ?? lastType);
  const [source = ""] = filters.sources.length === 1 ? filters.sources : [];
  return { ...EMPTY_FIELDS, source, type };
}

export function newDraft(id: string, filters: Filters, lastType: DraftFields["type"]): Draft {
  const fields = startingFields(filters, lastType);
  return { id, kind: "new", initial: fields, fields, sourceInherited: fields.source !== "" };
}

export function editDraft(note: Note): Draft {
  const fields = fieldsOf(note);
  return { id: note.id, kind: "edit", initial: fields, fields };
}

export function shareDraft(id: string, arrived: SharedText, lastType: DraftFields["type"]): Draft {
  const { body, source } = parseShare(arrived);
  const fields = { ...EMPTY_FIELDS, body, source, type: lastType };
  const kept = (part = ""): string => cutTo(part, LONGEST_SHARED_PART);
  const { text, title, url, sender } = arrived;
  const shared = { text: kept(text), title: kept(title), url: kept(url), sender: kept(sender) };
  return { id, kind: "share", initial: fields, fields, shared };
}
