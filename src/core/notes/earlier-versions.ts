import { selectTypeResolver } from "../labels/repair";
import { spellingInUse } from "../labels/sources";
import { reviveType } from "../labels/type-commands";
import {
  type EarlierVersion,
  keepEarlierVersions,
  VERSION_CONTENT,
  WOULD_CHANGE,
} from "../library/earlier-version-rows";
import type { Library } from "../library/library";
import { readNote, selectNotes, writeNotes } from "../library/note-rows";
import type { Note } from "../library/records";
import { isErased } from "../library/stamps";
import { edited, type Transaction } from "../library/transaction";
import { ObstacleError } from "../problems/cause";
import type { SqlReader } from "../storage/sql";

const LOSING_VERSIONS = `earlier_versions AS version INDEXED BY earlier_versions_lost
  CROSS JOIN notes ON notes.id = note_id WHERE lost_conflict = 1 AND ${WOULD_CHANGE}`;

/** The notes, live or deleted, that keep the losing side of a conflict, the latest conflict first. */
export function selectConflicts(sql: SqlReader, limit: number): Promise<Note[]> {
  return selectNotes(
    sql,
    `JOIN (SELECT seq, max(version.id) AS latest FROM ${LOSING_VERSIONS}
           GROUP BY note_id ORDER BY latest DESC LIMIT ?) USING (seq)
     ORDER BY latest DESC`,
    [limit],
  );
}

export async function countConflicts(sql: SqlReader): Promise<number> {
  const [row] = await sql.all<{ notes: number }>(
    `SELECT count(DISTINCT note_id) AS notes FROM ${LOSING_VERSIONS}`,
  );
  return row?.notes ?? 0;
}

export async function selectLastVersionId(sql: SqlReader): Promise<number> {
  const [row] = await sql.all<{ id: number | null }>("SELECT max(id) AS id FROM earlier_versions");
  return row?.id ?? 0;
}

/** The version is shown once however often it was kept, so every copy goes. */
function forget(tx: Transaction, { id, noteId }: EarlierVersion): Promise<void> {
  tx.change.notes++;
  return tx.sql.run(
    `DELETE FROM earlier_versions AS version WHERE note_id = ? AND ${VERSION_CONTENT} =
       (SELECT ${VERSION_CONTENT} FROM earlier_versions AS version WHERE id = ?)`,
    [noteId, id],
  );
}

export function dismissEarlierVersion(store: Library, version: EarlierVersion): Promise<void> {
  return store.write((tx) => {
    tx.change.erasedText = true;
    return forget(tx, version);
  });
}

/** Dismisses the conflicts that were listed. A sync that it waits behind may add others, which stay. */
export function dismissConflicts(store: Library, lastVersionId: number): Promise<void> {
  return store.write(async (tx) => {
    tx.change.erasedText = true;
    tx.change.notes += await countConflicts(tx.sql);
    await tx.sql.run("DELETE FROM earlier_versions WHERE lost_conflict = 1 AND id <= ?", [
      lastVersionId,
    ]);
  });
}

/**
 * Puts back the parts that the version lost, and a deleted note with them. What they replace
 * becomes an earlier version, so that restoring can itself be taken back.
 */
export function restoreEarlierVersion(store: Library, version: EarlierVersion): Promise<void> {
  return store.write(async (tx) => {
    const note = await readNote(tx.sql, version.noteId);
    if (!note || isErased(note)) throw new ObstacleError("note-gone");
    const lost = Object.fromEntries(
      version.parts.map((part) => [part, part === "deleted" ? false : version[part]]),
    );
    const wanted = { ...note, ...lost, deleted: false };
    const next = edited(tx, note, {
      ...wanted,
      typeId:
        (await selectTypeResolver(tx.sql))(wanted.typeId) ?? (await reviveType(tx, wanted.typeId)),
      source: await spellingInUse(tx.sql, wanted.source),
    });
    await forget(tx, version);
    const parts = version.parts.filter((part) => part !== "deleted" && next[part] !== note[part]);
    if (parts.length > 0) await keepEarlierVersions(tx, [{ note, parts, lostConflict: false }]);
    await writeNotes(tx, [next]);
  });
}
