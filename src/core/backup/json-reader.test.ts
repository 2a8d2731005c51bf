import fc from "fast-check";
import { JsonReader } from "./json-reader";

/** Gives at most `pieceSize` bytes at a time, so that every kind of cut is met. */
function inPieces(content, pieceSize = Number.POSITIVE_INFINITY) {
  const bytes = Buffer.from(content);
  const file = {
    size: bytes.length,
    furthest: 0,
    async read(start, end) {
      file.furthest = Math.min(end, start + pieceSize);
      return bytes.subarray(start, file.furthest);
    },
  };
  return file;
}

async function read(file) {
  const reader = new JsonReader(file);
  const fields = [];
  for await (const key of reader.keys()) {
    const entries = [];
    const isList = await reader.isAtList();
    if (isList) for await (const batch of reader.entries()) entries.push(...batch);
    fields.push([key, isList ? entries : await reader.value()]);
  }
  return Object.fromEntries(fields);
}

// Text that looks like the end of an entry, where it is none.
const text = fc.string({ unit: fc.constantFrom("},{", '"', "\\", "]", ":", " ", "茶", "🦊") });
const entry = fc.dictionary(
  text,
  fc.oneof(text, fc.integer(), fc.array(fc.dictionary(text, text, { maxKeys: 1 }))),
  { maxKeys: 3 },
);
const documents = fc
  .tuple(
    fc.dictionary(text, fc.oneof(fc.array(entry), entry, fc.jsonValue()), { maxKeys: 3 }),
    fc.constantFrom("", "\t", "  "),
  )
  .map(([object, indent]) => JSON.stringify(object, null, indent));
const pieceSizes = fc.integer({ min: 1, max: 400 });

test("it reads what JSON.parse reads, however that is laid out and cut into pieces", () =>
  fc.assert(
    fc.asyncProperty(documents, pieceSizes, async (json, size) => {
      expect(JSON.stringify(await read(inPieces(json, size)))).toBe(
        JSON.stringify(JSON.parse(json)),
      );
    }),
    { seed: 1, numRuns: 150 },
  ));

test("a file that ends at any byte is cut short, inside a character too", () =>
  fc.assert(
    fc.asyncProperty(documents, fc.nat(), async (json, at) => {
      const bytes = Buffer.from(json);
      const cut = bytes.subarray(0, 1 + (at % (bytes.length - 1)));
      await expect(read(inPieces(cut))).rejects.toMatchObject({ kind: "cut-short" });
    }),
    { seed: 2, numRuns: 150 },
  ));

test("with any character changed, it accepts only what JSON.parse accepts", () =>
  fc.assert(
    fc.asyncProperty(
      documents,
      pieceSizes,
      fc.nat(),
      fc.constantFrom(...'{}[],:"\\ 0', ""),
      async (json, size, at, character) => {
        const changed = [...json].toSpliced(at % [...json].length, 1, character).join("");
        const outcome = (reading) => reading.then(JSON.stringify, () => "refused");
        expect(await outcome(read(inPieces(changed, size)))).toBe(
          await outcome(Promise.resolve(changed).then(JSON.parse)),
        );
      },
    ),
    { seed: 3, numRuns: 200 },
  ));
