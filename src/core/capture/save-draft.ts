import { z } from "zod";
import { meansNoType } from "../labels/no-type";
import { selectTypeResolver } from "../labels/repair";
import { spellingInUse } from "../labels/sources";
import { ensureType } from "../labels/type-commands";
import { keepLosingText } from "../library/earlier-version-rows";
import { addNote, readNote, writeNotes } from "../library/note-rows";
import { bodySchema, type Note, sourceSchema, toInstant } from "../library/records";
import { isErased } from "../library/stamps";
import { edited, type Transaction } from "../library/transaction";
import { type Draft, type DraftFields, fieldsOf } from "./drafts";

const textsSchema = z.compile(z.object({ body: bodySchema, source: sourceSchema }));

async function typeIdFor(tx: Transaction, type: DraftFields["type"]): Promise<string | null> {
  if (type === null) return null;
  if (typeof type !== "string") {
    return meansNoType(type.name) ? null : (await ensureType(tx, type)).id;
  }
  // Only a type that was merged or deleted while the form was open needs the others read.
  const live = await tx.sql.all("SELECT 1 FROM types WHERE id = ? AND deleted = 0", [type]);
  return live.length > 0 ? type : (await selectTypeResolver(tx.sql))(type);
}

/** A field that the person left alone follows the note, which a sync may have changed since. */
export function changesOnto(note: Note, { initial, fields }: Draft): DraftFields {
  const pick = <Key extends keyof DraftFields>(key: Key): DraftFields[Key] =>
    fields[key] === initial[key] && !isErased(note) ? fieldsOf(note)[key] : fields[key];
  return { body: pick("body"), source: pick("source"), type: pick("type") };
}

/** Makes the note that a draft describes, or changes it if it exists. */
export async function applyDraft(tx: Transaction, draft: Draft): Promise<Note> {
  const stored = await readNote(tx.sql, draft.id);
  const fields = stored ? changesOnto(stored, draft) : draft.fields;
  const { body, source: typed } = textsSchema.parse(fields);
  const live = stored && !stored.deleted ? stored : undefined;
  const source =
    typed === live?.source
      ? typed
      : await spellingInUse(tx.sql, typed, live && { source: live.source, notes: 1 });
  const typeId = await typeIdFor(tx, fields.type);

  const content = { body, source, typeId, deleted: false };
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
  const sameLabels = source === stored.source && typeId === stored.typeId;
  if (!stored.deleted && body === stored.body && sameLabels) return stored;
  // Text that arrived while the form was open was never seen by the person replacing it.
  if (draft.kind === "edit" && ![draft.initial.body, body, ""].includes(stored.body)) {
    await keepLosingText(tx, stored);
  }
  const note = edited(tx, stored, content);
  await writeNotes(tx, [note]);
  return note;
}
