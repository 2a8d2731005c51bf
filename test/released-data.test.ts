import { cpSync, readdirSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { importNotes } from "@/core/backup/import-notes";
import { selectEarlierVersions } from "@/core/library/earlier-version-rows";
import { selectLiveTypes } from "@/core/library/type-rows";
import { selectDeleted } from "@/core/notes/deleted-pages";
import { countByType } from "@/core/query/counts";
import { NO_FILTERS } from "@/core/query/filters";
import { parseSettings } from "@/core/settings/settings";
import { selectLastExchange } from "@/core/sync/peers";
import { openNodeSqlite } from "@/platform/node/sqlite";
import { openDraftStore } from "./support/drafts";
import { openLibrary } from "./support/library";
import { fileOf, stopServers, sync } from "./support/sync";
import { tempDatabase } from "./support/temp-database";

const FIXTURES = join(__dirname, "fixtures");

afterEach(stopServers);

describe.each(readdirSync(FIXTURES))("what version %s stored", (version) => {
  const read = (name) => readFileSync(join(FIXTURES, version, name), "utf8");
  const exported = JSON.parse(read("export.echonotes"));

  function openCopy() {
    cpSync(join(FIXTURES, version), dirname(tempDatabase()), { recursive: true });
    return openLibrary({ path: tempDatabase() });
  }

  async function expectWhole({ store, bodies }) {
    for (const note of exported.notes) expect(await store.get(note.id)).toMatchObject(note);
    expect(await store.read(selectLiveTypes)).toMatchObject(exported.types);
    expect((await store.read((sql) => countByType(sql, NO_FILTERS))).total).toBe(3);
    expect(await bodies({ search: "creme" })).toEqual(["Crème brûlée wants a hot torch 👨‍👩‍👧"]);
    expect(await bodies({ sources: ["Book"], search: "茶" })).toEqual(["明天买绿茶\nשלום עולם"]);
  }

  test("the database opens whole, with its draft, deleted note, earlier version and peer", async () => {
    const library = await openCopy();
    const { store } = library;
    await expectWhole(library);
    const door = exported.notes.find(({ body }) => body === "green door");
    expect(store.deviceId).toBe(exported.deviceId);
    const openFile = async () => openNodeSqlite(tempDatabase("drafts"));
    expect((await openDraftStore(store, { openFile })).state().unsaved).toMatchObject([
      { fields: { body: "oil the hin", source: "Garden", type: { name: "To-do" } } },
    ]);
    expect(await store.read((sql) => selectDeleted(sql, 10))).toMatchObject([
      { body: "deleted, and still here" },
    ]);
    expect(await store.read((sql) => selectEarlierVersions(sql, door.id))).toMatchObject([
      { body: "blue door", lostConflict: true },
    ]);
    expect(await store.read((sql) => selectLastExchange(sql, door.deviceId))).toBeDefined();
  });

  test("its stored hashes still agree with a new device's in a sync", async () => {
    const fresh = await openLibrary();
    expect(await sync(await openCopy(), fresh)).toMatchObject({ received: 3, sent: 0 });
    await expectWhole(fresh);
  });

  test("the export imports whole", async () => {
    const library = await openLibrary();
    expect(await importNotes(library.store, fileOf(read("export.echonotes")))).toMatchObject({
      added: 3,
    });
    await expectWhole(library);
  });

  test("every setting keeps its value", () => {
    const { activeFilters, ...stored } = JSON.parse(read("settings.json"));
    // Before 0.3.0 a filter had one source.
    const { typeIds, source, sources = [source] } = activeFilters;
    expect(parseSettings(read("settings.json"))).toMatchObject({
      ...stored,
      activeFilters: { typeIds, sources },
    });
  });
});
