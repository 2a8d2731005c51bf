import { draftOf, openDraftStore, startLongWork } from "../../../test/support/drafts";
import { openLibrary } from "../../../test/support/library";
import { watchedDriver } from "../../../test/support/watched-driver";
import { editDraft } from "../capture/starting-drafts";
import { selectEarlierVersions } from "../library/earlier-version-rows";
import { selectLiveTypes } from "../library/type-rows";
import { deleteNotes } from "../notes/note-commands";
import { writeDraftRow } from "./draft-rows";
import { openForm } from "./form";

const idle = () => new Promise((resolve) => setImmediate(resolve));

/**
 * Plays `run` once for each statement that it makes in either database, and stops the app for good
 * at that statement. `check` gets the library after the kill, and a function that starts the drafts.
 */
async function killAtEachStep({ prepare, run, check }) {
  for (let lastStep = 0, killed = true; killed; lastStep++) {
    const files = [watchedDriver(), watchedDriver()];
    const prepared = await prepare(await openLibrary({ driver: files[0] }));
    let steps = 0;
    let stopped = false;
    const dying = files.map((file) => {
      const step = (method) => (statement, params) =>
        stopped || ++steps > lastStep ? new Promise(() => {}) : file[method](statement, params);
      return { exec: step("exec"), run: step("run"), all: step("all"), close: step("close") };
    });
    const told = new Set();
    void (async () => {
      const { store } = await openLibrary({ driver: dying[0], start: Date.UTC(2026, 1, 1) });
      const start = () => openDraftStore(store, { openFile: async () => dying[1] });
      await run({ store, start, prepared, told });
    })();
    // Nothing here waits for a timer, so by now the run has ended or has hung.
    await idle();
    stopped = true;
    killed = steps > lastStep;
    for (const file of files) await file.run("ROLLBACK").catch(() => {});

    const library = await openLibrary({ driver: files[0], start: Date.UTC(2026, 2, 1) });
    const start = () => openDraftStore(library.store, { openFile: async () => files[1] });
    await check({ ...library, start, prepared, told });
    if (!killed) expect(told).toContain("the end");
  }
}

const unsavedBodies = (drafts) => drafts.state().unsaved.map(({ fields }) => fields.body);
const RECIPE = { name: "Recipe", color: "#2563eb" };

test.each(["free", "busy"])(
  "in a %s library, a kill at any step leaves each text in one place, and a told Save in its note",
  async (state) => {
    await killAtEachStep({
      prepare: ({ add }) => add("blue door"),
      async run({ store, start, prepared, told }) {
        const drafts = await start();
        const work = state === "busy" && startLongWork(store);
        const forms = [
          [draftOf({ type: RECIPE }), "rye"],
          [editDraft(prepared), "green door"],
        ];
        for (const [draft, body] of forms) {
          const form = openForm(drafts, draft, (id) => id);
          form.change({ body });
          await drafts.keep(form.current().draft);
          told.add(`typed ${body}`);
          if (await form.save()) told.add(`saved ${body}`);
        }
        if (work) void work.cancel();
        await store.get(prepared.id);
        // In place of the timer that removes the rows of saved drafts.
        await drafts.retry();
        told.add("the end");
      },
      async check({ store, start, bodies, prepared, told }) {
        await start();
        const unsaved = unsavedBodies(await start());
        const notes = await bodies();
        for (const body of ["rye", "green door"]) {
          const places = [...notes, ...unsaved].filter((text) => text === body).length;
          expect(told.has(`typed ${body}`) ? [1] : [0, 1]).toContain(places);
          if (told.has(`saved ${body}`)) expect(notes).toContain(body);
        }
        const { notes: all } = await store.changedSince(null);
        expect(all.filter(({ updatedAt }) => updatedAt >= "2026-03")).toEqual([]);
        expect(await store.read(selectLiveTypes)).toHaveLength(Number(notes.includes("rye")));
        expect(await store.read(selectEarlierVersions, prepared.id)).toEqual([]);
      },
    });
  },
);

test("after a kill at any step, the outbox brings back no note that was deleted since", async () => {
  await killAtEachStep({
    prepare: ({ add }) => add("blue door"),
    async run({ store, start, prepared, told }) {
      const drafts = await start();
      const work = startLongWork(store);
      const form = openForm(drafts, editDraft(prepared), (id) => id);
      form.change({ body: "green door" });
      await form.save();
      void work.finish();
      told.add("the end");
    },
    async check({ store, start, bodies, prepared }) {
      await deleteNotes(store, [prepared.id]);
      await start();
      expect(await bodies()).toEqual([]);
    },
  });
});

test("a kill at any step of the move of 0.1.0's drafts leaves each of them once", async () => {
  await killAtEachStep({
    async prepare({ store }) {
      for (const draft of [draftOf({ body: "first" }), draftOf({ body: "second" }, "share")]) {
        await store.write(({ sql }) =>
          writeDraftRow(sql, { key: draft.id, text: JSON.stringify(draft) }),
        );
      }
    },
    async run({ start, told }) {
      await start();
      told.add("the end");
    },
    async check({ store, start }) {
      const drafts = await start();
      expect(unsavedBodies(drafts)).toEqual(["first", "second"]);
      expect(await store.read((sql) => sql.all("SELECT * FROM drafts"))).toEqual([]);
      await drafts.discard(drafts.state().unsaved[0].id);
      expect(unsavedBodies(await start())).toEqual(["second"]);
    },
  });
});
