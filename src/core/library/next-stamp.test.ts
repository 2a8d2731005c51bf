import fc from "fast-check";
import { openLibrary } from "../../../test/support/library";
import { selectGroups, setPart } from "./note-parts";
import { readNote, writeNotes } from "./note-rows";
import { FILE_DEVICE_ID, withStamps } from "./stamps";
import { edited } from "./transaction";

const time = fc.integer({ min: 1000, max: 1005 });
const by = fc.constantFrom("a", 'say "b"', "7", FILE_DEVICE_ID);
const seen = fc.record({ "": time, a: time }, { requiredKeys: [""] });
const carried = fc.integer({ min: 1006, max: 1010 });
const stamp = fc.record({ at: time, by, seen, carried }, { requiredKeys: ["at", "by"] });

test("a bulk change in SQL stamps a note just as an edit does", async () => {
  const { store, add } = await openLibrary();
  const first = await add("text");
  const changes = [{ source: "Atlas" }, { typeId: first.id }, { deleted: true }];
  await fc.assert(
    fc.asyncProperty(
      fc.func(stamp),
      fc.constantFrom(...changes),
      fc.integer({ min: 995, max: 1015 }),
      (stampFor, change, now) =>
        store.write(async (tx) => {
          tx.now = now;
          const note = withStamps(first, stampFor);
          await writeNotes(tx, [note]);
          await setPart(tx, await selectGroups(tx.sql, { text: "", params: [] }), change, "act");
          expect(await readNote(tx.sql, note.id)).toEqual(edited(tx, note, change));
        }),
    ),
    { seed: 3 },
  );
});
