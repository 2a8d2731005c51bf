import { z } from "zod";
import { meansNoType } from "../labels/no-type";
import { selectTypeResolver } from "../labels/repair";
import { spellingInUse } from "../labels/sources";
import { ensureType, reviveType } from "../labels/type-commands";
import { keepEarlierVersions } from "../library/earlier-version-rows";
import { addNote, readNote, writeNotes } from "../library/note-rows";
import {
  bodySchema,
  CONTENT_FIELDS,
  contentSchema,
  type Note,
  toInstant,
} from "../library/records";
import { FILE_DEVICE_ID, isErased, isGuess, stampOf } from "../library/stamps";
import { edited, type Transaction } from "../library/transaction";
import { isSameButForTicks, repeatTicks } from "../text/todos";
import { type Draft, type DraftFields, fieldsOf } from "./drafts";

const typedSchema = z.compile(contentSchema.omit({ typeId: true }).extend({ body: bodySchema }));

async function typeIdFor(tx: Transaction, type: DraftFields["type"]): Promise<string | null> {
  if (type === null) return null;
  if (typeof type !== "string") {
    return meansNoType(type.name) ? null : (await ensureType(tx, type)).id;
  }
  // Only a type that was merged or deleted while the Save waited needs the others read.
  const live = await tx.sql.all("SELECT 1 FROM types WHERE id = ? AND deleted = 0", [type]);
  if (live.length > 0) return type;
  return (await selectTypeResolver(tx.sql))(type) ?? reviveType(tx, type);
}

/** Ticks never compete with typing: the text has one side's words, and the ticks of both. */
function textOnto(stored: string, initial: string, typed: string): string {
  return isSameButForTicks(initial, typed) && stored !== initial
    ? repeatTicks(initial, typed, stored)
    : repeatTicks(initial, stored, typed);
}

/** A field that the person left alone follows the note, which may have changed since. */
export function changesOnto(note: Note, { initial, fields }: Draft): DraftFields {
  if (isErased(note)) return fields;
  const touched = Object.entries(fields).filter(
    ([name, value]) => value !== initial[name as keyof DraftFields],
  );
  return {
    ...fieldsOf(note),
    ...Object.fromEntries(touched),
    body: textOnto(note.body, initial.body, fields.body),
  };
}

/** Whether the note and its draft were each given other words, so that one must give way. */
export function bothReworded(note: Note, { initial, fields }: Draft): boolean {
  return !(
    isErased(note) ||
    isSameButForTicks(note.body, initial.body) ||
    isSameButForTicks(fields.body, initial.body) ||
    isSameButForTicks(fields.body, note.body)
  );
}

/** Keeps the text that gives way. It is a conflict only if `stored` was written on another device. */
export function keepReplacedText(tx: Transaction, stored: Note, body: string): Promise<void> {
  const stamp = stampOf(stored, "body");
  const lostConflict = ![tx.deviceId, FILE_DEVICE_ID].includes(stamp.by) && !isGuess(stamp);
  return keepEarlierVersions(tx, [{ note: { ...stored, body }, parts: ["body"], lostConflict }]);
}

/** Makes the note that a draft describes, or changes it if it exists. */
export async function applyDraft(tx: Transaction, draft: Draft): Promise<Note> {
  const stored = await readNote(tx.sql, draft.id);
  const fields = stored ? changesOnto(stored, draft) : draft.fields;
  const typed = typedSchema.parse(fields);
  const live = stored && !stored.deleted ? stored : undefined;
  const source =
    typed.source === live?.source
      ? typed.source
      : await spellingInUse(tx.sql, typed.source, live && { source: live.source, notes: 1 });
  const typeId = await typeIdFor(tx, fields.type);

  const content = { ...typed, source, typeId, deleted: false };
  if (!stored) {
    const now = toInstant(tx.now);
    const note = {
      id: draft.id,
      ...content,
      createdAt: now,
      updatedAt: now,
      deviceId: tx.deviceId,
    };
    await addNote(tx, note);
    return note;
  }
  if (live && CONTENT_FIELDS.every((field) => content[field] === live[field])) return live;
  // Text that arrived while the form was open was never seen by the person replacing it.
  if (bothReworded(stored, draft)) await keepReplacedText(tx, stored, stored.body);
  const note = edited(tx, stored, content);
  await writeNotes(tx, [note]);
  return note;
}
