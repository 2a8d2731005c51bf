import type { NoteStore } from "../note-store";
import { type Filters, NO_FILTERS } from "../query/filters";
import { keepPassing, selectPage } from "../query/note-query";
import type { Settings } from "../settings/settings";
import type { SqlReader } from "../storage/sql";
import { cutTo } from "../text/characters";
import { atAGlance } from "../text/glance";
import { withoutReferences } from "../text/sections";
import { sampleIds } from "./sample";
import type { Snapshot, WidgetNote } from "./snapshot";

// Together these keep a snapshot under 400 kB, and AsyncStorage holds about 2 MB a value.
export const SAMPLE_SIZE = 100;
const TEXT_LENGTH = 500;
/** Links are shortened, so more is read than is kept. */
const READ_LENGTH = 4 * TEXT_LENGTH;

type WidgetSettings = Pick<Settings, "widgetMode" | "widgetTypeId" | "widgetRefreshMin">;

interface Row {
  id: string;
  body: string;
  source: string;
  name: string | null;
  color: string;
}

/** Those of `ids` that are live and pass, in the order given. */
async function readWidgetNotes(
  sql: SqlReader,
  ids: string[],
  filters: Filters,
): Promise<WidgetNote[]> {
  const rows = await sql.all<Row>(
    `SELECT notes.id, body, source, name, color
     FROM json_each(?) AS wanted CROSS JOIN notes ON notes.id = wanted.value
     CROSS JOIN note_texts USING (seq)
     LEFT JOIN types ON types.id = type_id AND types.deleted = 0
     ORDER BY wanted.key`,
    [JSON.stringify(await keepPassing(sql, ids, filters))],
  );
  return rows.map(({ id, body, source, name, color }) => {
    const words = withoutReferences(body, source);
    const start = cutTo(words, READ_LENGTH);
    const shown = atAGlance(start);
    const kept = cutTo(shown, TEXT_LENGTH);
    const text = kept === shown && start === words ? kept : `${kept}…`;
    return { id, text, type: name === null ? null : { name, color } };
  });
}

async function selectLatestId(sql: SqlReader, filters: Filters): Promise<string | null> {
  return (await selectPage(sql, filters, "desc", { limit: 1 }))[0]?.id ?? null;
}

/** A fresh sample. The note on show stays while it exists and passes, or until there is a later one. */
export function takeSnapshot(
  store: NoteStore,
  { widgetMode, widgetTypeId, widgetRefreshMin }: WidgetSettings,
  previous: Snapshot,
): Promise<Snapshot> {
  const filters = { ...NO_FILTERS, typeIds: widgetTypeId === null ? [] : [widgetTypeId] };
  return store.read(async (sql) => {
    const newestId = await selectLatestId(sql, filters);
    const latestId = widgetMode === "latest" ? newestId : null;
    const shownId = previous.notes[0]?.id;
    const first = latestId !== null && latestId !== previous.latestId ? latestId : shownId;
    // The newest is always among them, so the widget is never empty while a note passes.
    const ids = [first, latestId, ...(await sampleIds(sql, filters, SAMPLE_SIZE)), newestId];
    const notes = await readWidgetNotes(sql, [...new Set(ids.flatMap((id) => id ?? []))], filters);
    return {
      notes,
      latestId,
      hasOtherTypes: newestId === null && (await selectLatestId(sql, NO_FILTERS)) !== null,
      refreshMinutes: widgetRefreshMin,
      shownAt: notes[0]?.id === shownId ? previous.shownAt : store.services.now(),
    };
  });
}
