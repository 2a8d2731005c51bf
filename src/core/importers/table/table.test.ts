import { localTime, previewOf } from "../../../../test/support/other-apps";
import { openQuestion } from "../preview";

const ROWS = [
  ["Text", "Type", "Source", "Date"],
  ["Salt, then bread", "Idea", "Kitchen", "2024-03-14"],
  ['He said "dig"\nand dug', "Quote", "Salt Roads", "2024-04-05"],
];
const quoted = (cell) => `"${cell.replaceAll('"', '""')}"`;
const csv = (rows, separator = ",") => rows.map((r) => r.map(quoted).join(separator)).join("\n");
const withDates = (...dates) => csv(ROWS.map((row, at) => row.with(3, ["Date", ...dates][at])));

test.each([
  ["commas", csv(ROWS)],
  ["semicolons", csv(ROWS, ";")],
  ["tabs", csv(ROWS, "\t")],
  ["a space after each comma", csv(ROWS, ", ")],
  ["a byte order mark and Windows line ends", `\ufeff${csv(ROWS).replaceAll("\n", "\r\n")}`],
  ["a title and empty rows", `Notes,,,\n\n${csv(ROWS)}\n,,,\n  \n`],
  ["Excel's separator line", `sep=;\n${csv(ROWS, ";")}`],
  ["a code fence", `\`\`\`csv\n${csv(ROWS)}\n\`\`\`\n`],
  ["columns in another order", csv(ROWS.map((row) => [...row].reverse()))],
  ["other names", csv([[" NOTE ", "tags", "Book_Title", "Created at"], ...ROWS.slice(1)])],
  ["Chinese names", csv([["内容", "标签", "来源", "日期"], ...ROWS.slice(1)])],
  ["the header twice", csv([ROWS[0], ROWS[1], ROWS[0], ROWS[2]])],
  ["dates that prove their order", withDates("14/03/2024", "05/04/2024")],
  ["dates that prove the other order", withDates("3/14/24", "4/5/24")],
])("a table with %s", async (_, file) => {
  const preview = await previewOf(file);
  expect(openQuestion(preview)).toBeNull();
  expect(preview.notes).toMatchObject(
    ROWS.slice(1).map(([body, name, source, date]) => ({
      body,
      type: { name },
      source,
      createdAt: localTime(`${date}T00:00`),
    })),
  );
});

test("dates that could be read both ways are asked about", async () => {
  const file = withDates("04/03/2024", "05/04/2024");
  const asked = await previewOf(file);
  expect([openQuestion(asked), asked.table.unclearDate]).toEqual(["date-order", "04/03/2024"]);
  const answered = await previewOf(file, (layout) => ({ ...layout, dateOrder: "month-first" }));
  expect(openQuestion(answered)).toBeNull();
  expect(answered.notes[0]).toMatchObject({
    id: asked.notes[0].id,
    createdAt: localTime("2024-04-03T00:00"),
  });
});

test.each([
  ["unknown names", "Spruch,Art\nSalt first,Idea\nDig deep,Quote"],
  ["no header, and a value that looks like a name", "Salt first,Quote\nDig deep,Quote"],
])("with %s, the text column is asked for", async (_, file) => {
  expect(openQuestion(await previewOf(file))).toBe("text-column");
  const answered = await previewOf(file, (layout) => ({ ...layout, columns: { text: 0 } }));
  expect(answered.bodies).toEqual(["Salt first", "Dig deep"]);
  expect(answered.table.unusedColumns).toEqual([1]);
});

test("other columns go into the body, and what has no place is counted", async () => {
  const { notes, omitted, table } = await previewOf(
    [
      "Quote,Note,Tags,Title,Author,Page,Stars",
      'Dig,Mine,"salt, sea; work",Salt Roads,"Reed, Ann",12,5',
      'Dig,Mine,"salt, sea; work",Salt Roads,"Reed, Ann",12,5',
      'Dig,Other,,Salt Roads,"Reed, Ann",,',
      ",,salt,,,,",
    ].join("\n"),
  );
  expect(notes).toMatchObject([
    {
      body: "Dig\n\n✎ Mine\n\n#sea #work\nPage 12",
      type: { name: "salt" },
      source: "Salt Roads, Ann Reed",
    },
    { body: "Dig\n\n✎ Other", type: null },
  ]);
  expect(omitted).toEqual({ repeated: 1, empty: 1 });
  expect(table.unusedColumns).toEqual([6]);
});

test("in one column, and between tabs, commas and quotation marks are text", async () => {
  expect((await previewOf("Text\nSalt, then bread\nDig")).bodies).toEqual([
    "Salt, then bread",
    "Dig",
  ]);
  const tabs = 'Text\tType\n"Dig," he said\tQuote\n"Salt" first\tIdea';
  expect((await previewOf(tabs)).bodies).toEqual(['"Dig," he said', '"Salt" first']);
});

test("rows are whole across the pieces in which a long file is read", async () => {
  const texts = Array.from({ length: 900 }, (_, n) => `Row ${n}, "quoted"\n${"x".repeat(n % 97)}.`);
  texts.splice(400, 0, "long, ".repeat(3300).trim());
  const file = csv([["Text", "Source"], ...texts.map((text) => [text, "Log"])]);
  expect((await previewOf(file)).bodies).toEqual(texts);
});

test.each([
  ['Text,Type\nOne,Idea\n\n"Two,Idea\nThree,Idea', { kind: "bad-quotes", row: 4 }],
  ['Text,Type\n"Dig" he said,Idea\n"Two",Idea', { kind: "bad-quotes", row: 2 }],
  ["Text,Type\nOne,Idea\nSalt, then bread,Idea", { kind: "too-many-cells", row: 3 }],
])("a row that would be misread is named: %j", async (file, refusal) => {
  await expect(previewOf(file)).rejects.toMatchObject({ refusal });
});

test("a row too long to read without a pause is refused", async () => {
  const refusal = { kind: "row-too-long", row: 3 };
  await expect(previewOf(`Text,Type\nOne,Idea\n"${"a".repeat(5e6)}`)).rejects.toMatchObject({
    refusal,
  });
});

test("the first note with labels is no header, although they are called Quote and Book", async () => {
  const file = "Reeds bend,,\nEels travel,,\nMud keeps,Quote,Book\nDig,Idea,Walk";
  const { bodies } = await previewOf(file, (layout) => ({ ...layout, columns: { text: 0 } }));
  expect(bodies).toEqual(["Reeds bend", "Eels travel", "Mud keeps", "Dig"]);
});

test("Readwise's CSV", async () => {
  const book = "Salt Roads,Ann Reed,B000";
  const { kind, notes, omitted } = await previewOf(
    [
      "Highlight,Book Title,Book Author,Amazon Book ID,Note,Color,Tags,Location Type,Location,Highlighted at,Document tags",
      `"Tides\nkeep no diary.",${book},".sea\nMine",blue,"salt,sea",location,130,2024-03-04 07:30:00.123456+00:00,trip`,
      `Dig,${book},.NET digs too,,,offset,2792,,`,
      `Chapter 1,${book},.h2,,,page,1,,`,
      `Chapter 2,${book},,,h1,page,9,,`,
      `Chapter 3,${book},".h2\nSummed up",,h2,page,20,,`,
      `Slip,${book},Still mine,,discard,page,21,,`,
      `Oops,${book},,,discard,page,9,,`,
    ].join("\n"),
  );
  expect(kind).toBe("readwise");
  expect(omitted).toEqual({ heading: 2, discarded: 1 });
  expect(notes).toMatchObject([
    {
      body: "Tides\nkeep no diary.\n\n✎ Mine\n\n#salt #sea #trip\nLocation 130",
      type: "quote",
      source: "Salt Roads, Ann Reed",
      createdAt: Date.parse("2024-03-04T07:30:00.123Z"),
    },
    { body: "Dig\n\n✎ .NET digs too" },
    { body: "Chapter 3\n\n✎ Summed up\n\nPage 20" },
    { body: "Slip\n\n✎ Still mine\n\n#discard\nPage 21" },
  ]);
});

test("Readwise's early CSV has no dates, and its rows keep the book's order", async () => {
  const rows = [
    "C,Salt,favorite,location,900",
    "X,Rye,,,",
    "A,Salt,,location,80",
    "D,Salt,,location,900",
  ];
  const { kind, notes } = await previewOf(
    ["Highlight,Book Title,Tags,Location Type,Location", ...rows].join("\n"),
  );
  expect([kind, notes[0].type]).toEqual(["readwise", "quote"]);
  expect(new Set(notes.map((note) => note.createdAt)).size).toBe(4);
  notes.sort((a, b) => a.createdAt - b.createdAt);
  expect(notes.map((note) => note.body[0]).join("")).toBe("AXCD");
});

test("a space before a quoted cell is no text, and an author stays as written", async () => {
  const authors = ["Marcus Aurelius, Meditations", "Maya Angelou, poet", "Seneca, Letters"];
  const rows = authors.map((author) => `"Dig, ""deep""", "${author}"`);
  const { notes } = await previewOf(["Quote,Author", ...rows].join("\n"));
  expect(notes).toMatchObject(authors.map((source) => ({ body: 'Dig, "deep"', source })));
});

test("between tabs, a quotation mark that a later row seems to close swallows nothing", async () => {
  const { bodies } = await previewOf('Text\tType\n"Dig\tIdea\nSalt\tIdea\nA screen of 27"\tIdea');
  expect(bodies).toEqual(['"Dig', "Salt", 'A screen of 27"']);
});

test.each([
  "One\nTwo\nThree\nFour",
  "One,Idea,Desk\nTwo,Idea,Walk\nThree,Quote,Book\nFour,Idea,Desk",
  "One,,\nTwo,Idea,\nThree,Quote,Book\nFour,Idea,Desk",
  '"One", "Reed, Ann"\n"Two", "Lin, Bo"\n"Three", "Lin, Bo"\n"Four", "Lin, Bo"',
])("with no header, every row comes in after a question: %j", async (file) => {
  expect(openQuestion(await previewOf(file))).toBe("text-column");
  const { bodies } = await previewOf(file, (layout) => ({ ...layout, columns: { text: 0 } }));
  expect(bodies).toEqual(["One", "Two", "Three", "Four"]);
});
