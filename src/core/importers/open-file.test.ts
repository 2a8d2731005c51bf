import {
  flomoPage,
  highlight,
  keepNote,
  localTime,
  previewOf,
  zipOf,
} from "../../../test/support/other-apps";
import { fileOf } from "../../../test/support/sync";
import { CancelledError } from "../library/progress";
import { bodySchema, sourceSchema } from "../library/records";
import { isFromAnotherApp, openFile } from "./open-file";
import { previewFile } from "./preview";
import { FILE_LIMITS, MAX_TEXT_BYTES } from "./refusal";

const TAKEOUT = {
  "Takeout/Notizen/List.json": keepNote({
    title: "Market",
    listContent: [
      { text: "Salt", isChecked: true },
      { text: "Bread", isChecked: false },
    ],
    labels: [{ name: "Home" }, { name: "Saturday" }],
    isArchived: true,
  }),
  "Takeout/Notizen/List.html": "<html>Market</html>",
  "Takeout/Notizen/Old.json": keepNote({
    textContent: "See example.org/a",
    annotations: [{ url: "https://www.youtube.com/watch?v=1" }, { url: "http://example.org/a" }],
    createdTimestampUsec: undefined,
  }),
  "Takeout/Notizen/Gone.json": keepNote({ textContent: "Gone", isTrashed: true }),
  "Takeout/Notizen/Photo.json": keepNote({ textContent: "", attachments: [{ filePath: "a.png" }] }),
  "Takeout/Notizen/Cut.json": keepNote({ textContent: "Cut" }).slice(0, -9),
  "__MACOSX/Takeout/Notizen/._List.json": "\0\x05",
  "Takeout/Fotos/a.jpg.json": '{"title": "a.jpg"}',
};

test("Keep's Takeout, whatever its folder is called", async () => {
  const { kind, notes, omitted } = await previewOf(zipOf(TAKEOUT));
  expect(kind).toBe("keep");
  expect(omitted).toEqual({ trashed: 1, attachment: 1, empty: 1, unreadable: 1 });
  expect(notes).toMatchObject([
    {
      body: "Market\n- [x] Salt\n- [ ] Bread\n\n#Saturday",
      type: { name: "Home" },
      source: "",
      createdAt: Date.UTC(2023, 6, 27, 2, 51),
    },
    {
      body: "See example.org/a\nhttps://www.youtube.com/watch?v=1",
      type: null,
      source: "youtube.com",
      createdAt: Date.UTC(2023, 7, 1),
    },
  ]);
});

test("a Keep note's link is kept although a longer one in the text starts with it", async () => {
  const annotations = ["/1", "/", "/12"].map((path) => ({ url: `https://example.org${path}` }));
  const { bodies } = await previewOf(keepNote({ textContent: "See example.org/12.", annotations }));
  expect(bodies).toEqual(["See example.org/12.\nhttps://example.org/1\nhttps://example.org/"]);
});

test("a Keep note that is only a link gets its page's title", async () => {
  const annotations = [{ url: "https://example.org/tides", title: "On tides" }];
  const { bodies } = await previewOf(keepNote({ textContent: annotations[0].url, annotations }));
  expect(bodies).toEqual(["On tides\nhttps://example.org/tides"]);
});

test("in flomo's zip, an attached page is passed over, and a link's # starts no tag", async () => {
  const page = flomoPage(["2024-10-22 13:13:53", "<p>https://example.org/盐#潮水 #海</p>"]);
  const { notes } = await previewOf(zipOf({ "a.html": page, "file/b.html": Uint8Array.of(0xff) }));
  expect(notes).toMatchObject([{ type: { name: "海" } }]);
});

test("a zip's pictures are not read, also past 4 GB", async () => {
  // Zip64 puts its own end record and a pointer to it before the usual one.
  const zip = zipOf({ "a.json": keepNote({ textContent: "Far in" }) });
  const listAt = zip.readUInt32LE(zip.length - 6);
  const [entry, listed] = [zip.subarray(0, listAt), Buffer.from(zip.subarray(listAt, -22))];
  const pictures = 5 * 2 ** 30;
  const wide = (...numbers) => Buffer.from(BigUint64Array.from(numbers.map(BigInt)).buffer);
  listed.writeUInt16LE(12, 30);
  listed.writeUInt32LE(0xffffffff, 42);
  const list = Buffer.concat([listed, Buffer.from([1, 0, 8, 0]), wide(pictures)]);
  const end = wide(0x06064b50, 0, 0, 1, 1, list.length, pictures + listAt);
  const pointer = Buffer.concat([
    wide(0x07064b50, pictures + listAt + list.length),
    Buffer.alloc(4),
  ]);
  const tail = Buffer.concat([entry, list, end, pointer, zip.subarray(-22)]);
  let bytesRead = 0;
  const size = pictures + tail.length;
  async function read(start, stop) {
    const bytes = Buffer.alloc(Math.min(stop, size) - start);
    bytesRead += bytes.length;
    if (start === 0) entry.copy(bytes, 0, 0, 4);
    else tail.copy(bytes, Math.max(0, pictures - start), Math.max(0, start - pictures));
    return bytes;
  }
  expect(await openFile({ size, read })).toMatchObject({
    reading: { notes: [{ text: "Far in" }] },
  });
  expect(bytesRead).toBeLessThan(2 ** 20);
});

const FLOMO = flomoPage(
  [
    "2024-10-22 13:13:53",
    `<p>#读书/盐 <mark>潮水</mark>不写日记 #sea</p><p></p>
     <ol><li><p>One</p><ul><li><p>Inner</p></li></ul></li><li>Two</li></ol>`,
    '<img src="file/a.png" />',
  ],
  [
    "2024-10-22 13:13:53",
    '<p>C# &lt;b&gt;&amp;<br><a href="https://example.org/#top">a page</a></p><script>x()</script>',
  ],
  ["2024-10-23 08:00:00", "null", '<audio src="file/a.m4a">No player</audio>'],
);

test.each([
  ["page", FLOMO],
  ["zip", zipOf({ "flomo/index.html": FLOMO, "flomo/file/a.png": new Uint8Array(99) }, 0)],
])("flomo's %s", async (_, file) => {
  const { kind, notes, omitted } = await previewOf(file);
  expect(kind).toBe("flomo");
  expect(omitted).toEqual({ attachment: 2, empty: 1 });
  expect(notes).toMatchObject([
    {
      body: "#读书/盐 潮水不写日记 #sea\n\n1. One\n  - Inner\n2. Two",
      type: { name: "读书" },
      source: "",
      createdAt: localTime("2024-10-22T13:13:53"),
    },
    { body: "C# <b>&\na page (https://example.org/#top)", type: null },
  ]);
});

test.each([
  ["words", "Salt and bread. ".repeat(3000).trim(), " "],
  ["emoji", "👩‍🔬".repeat(15_000), ""],
])("a long text of %s becomes several notes, in order", async (_, text, between) => {
  const { notes, bodies, adjusted } = await previewOf(keepNote({ textContent: text }));
  expect(bodies.map((body) => bodySchema.parse(body)).join(between)).toBe(text);
  expect(notes.map((note) => note.createdAt - notes[0].createdAt)).toEqual([0, 1, 2]);
  expect(new Set(notes.map((note) => note.id)).size).toBe(3);
  expect(adjusted.split).toBe(1);
});

test("a long label is cut, and kept whole in the body", async () => {
  const [type, title] = ["t".repeat(41), "s".repeat(195)];
  const { notes, adjusted } = await previewOf(
    `Text,Type,Title,Author\nDig,${type},${title},Ann Reed`,
  );
  expect(notes[0].body).toBe(`Dig\n\n#${type}\n${title}, Ann Reed`);
  expect(notes[0].type).toEqual({ name: "t".repeat(40) });
  expect(sourceSchema.parse(notes[0].source)).toMatch(/^s+, Ann Reed$/);
  expect(adjusted["cut-label"]).toBe(1);
});

/** A zip of one note, with a field of its list's entry overwritten. */
function zipClaiming(offset, value) {
  const zip = zipOf({ "a.json": keepNote({ textContent: "x".repeat(999) }) });
  zip.writeUInt32LE(value, zip.readUInt32LE(zip.length - 6) + offset);
  return zip;
}

function withOneByteChanged() {
  const zip = zipOf({ "a.json": keepNote({ textContent: "100 euros" }) }, 0);
  zip.write("9", zip.indexOf("100 euros"));
  return zip;
}

const OWN_EXPORT = '{"notes": [], "format": "notes-export"}';
const PROSE = "Dear Ann, how are you?\n\nWell, I hope.\n";

test.each([
  ["empty", " \n"],
  ["unknown", PROSE],
  ["unknown", "Title\n==========\nSome words"],
  ["unknown", '{"name": "other", "size": 1}'],
  ["unknown", "<!doctype html><p>a,b</p>\n<p>c,d</p>"],
  ["own-export", OWN_EXPORT],
  ["not-utf8", Buffer.from("Text\ncafé", "latin1")],
  ["not-utf8", Buffer.from("\ufeffText\nDig", "utf16le")],
  ["unknown", "%PDF-1.7\n1 0 obj"],
  ["workbook", zipOf({ "xl/workbook.xml": "<workbook/>" })],
  ["old-takeout", zipOf({ "Takeout/Keep/Market.html": "<html>Salt</html>" })],
  ["zip-without-notes", zipOf({ "book/one.html": "<html>Salt</html>" })],
  ["zip-damaged", withOneByteChanged()],
  ["zip-damaged", zipOf(TAKEOUT).subarray(0, -30)],
  ["zip-damaged", zipClaiming(24, 10)],
  ["zip-too-much-text", zipClaiming(24, MAX_TEXT_BYTES + 1)],
  ["zip-unsupported", zipClaiming(8, 0x80001)],
  ["too-many-entries", highlight("1", "Dig") + "x\n==========\n".repeat(FILE_LIMITS.entries)],
])("refused as %s (%#)", async (kind, content) => {
  await expect(openFile(fileOf(content))).rejects.toMatchObject({ refusal: { kind } });
});

test.each([
  ["too-much-text", "Text\nDig", MAX_TEXT_BYTES + 1],
  ["own-export", OWN_EXPORT, MAX_TEXT_BYTES + 1],
  ["zip-too-large", zipOf(TAKEOUT), 2 ** 40],
])("refused as %s from its size and its start alone", async (kind, content, size) => {
  const read = jest.fn(fileOf(content).read);
  await expect(openFile({ size, read })).rejects.toMatchObject({ refusal: { kind } });
  expect(read).toHaveBeenCalledTimes(1);
});

const OTHER_APPS = [highlight("1", "Dig"), "Text\nDig", zipOf(TAKEOUT), FLOMO];

test("every reader can be cancelled", async () => {
  const cancel = () => Promise.reject(new CancelledError());
  for (const content of OTHER_APPS) {
    await expect(openFile(fileOf(content), cancel)).rejects.toThrow(CancelledError);
  }
});

test("a long cell can be cancelled while it is being split into notes", async () => {
  const file = await openFile(fileOf(`Text\n${"dig ".repeat(50_000)}`));
  let pauses = 0;
  const cancelLate = async () => {
    if (++pauses === 5) throw new CancelledError();
  };
  await expect(previewFile(file, undefined, cancelLate)).rejects.toThrow(CancelledError);
});

test("another app's file is told from any other", async () => {
  const told = (contents) => Promise.all(contents.map((c) => isFromAnotherApp(fileOf(c))));
  expect(await told(OTHER_APPS)).toEqual([true, true, true, true]);
  expect(await told([OWN_EXPORT, PROSE, zipOf({ "a.html": "<p>" })])).toEqual([
    false,
    false,
    false,
  ]);
});
