import {
  ADDED,
  clipping,
  highlight,
  kindleNote,
  localTime,
  previewOf,
} from "../../../../test/support/other-apps";

const LATER = "Added on Friday, August 23, 2024 9:00:00 AM";
const TIDES = "Tides keep no diary, and the salt remembers for them.";

test.each([
  [
    "- Your %s on page 12 | Location 130-131",
    "Highlight Note Bookmark",
    "Page 12 · Location 130-131",
  ],
  ["- %s Loc. 130-31 ", "Highlight Note Bookmark", "Loc. 130-31"],
  ["- Your %s on page xvi", "Highlight Note Bookmark", "Page xvi"],
  [
    "- Ihre %s auf Seite 12 | bei Position 130",
    "Markierung Notiz Lesezeichen",
    "Seite 12 · Position 130",
  ],
  ["- Votre %s à lʼemplacement 130", "surlignement note signet", "Emplacement 130"],
  ["- La %s en la posición 130", "subrayado nota marcador", "Posición 130"],
  ["-  La tua %s alla posizione 130", "evidenziazione nota segnalibro", "Posizione 130"],
  ["- Seu %s na página 12 | posição 130", "destaque nota marcador", "Página 12 · Posição 130"],
  ["- Je %s op locatie 130 t/m 131", "highlight notitie bladwijzer", "Locatie 130 t/m 131"],
  ["– Ваша %s в месте 130–131", "отрывок заметка закладка", "Месте 130–131"],
  ["- 12ページ|位置No. 130の%s", "ハイライト メモ ブックマーク", "12ページ · 位置No. 130"],
  ["- 您在第 12 页（位置 #130-131）的%s", "标注 笔记 书签", "第 12 页 · 位置 #130-131"],
])("%s", async (detail, kinds, place) => {
  const file = kinds
    .split(" ")
    .map((kind, at) =>
      clipping(`${detail.replace("%s", kind)} | ${ADDED}`, [TIDES, "Mine", ""][at]),
    );
  const { notes, omitted, kind } = await previewOf(file.join(""));
  expect(kind).toBe("kindle");
  expect(omitted).toEqual({ bookmark: 1 });
  expect(notes).toMatchObject([
    {
      body: `${TIDES}\n\n✎ Mine\n\n${place}`,
      type: "quote",
      source: "Salt Roads, Ann Reed",
      createdAt: localTime("2024-08-22T18:10:53"),
    },
  ]);
});

test.each([
  ["Salt (Book 2) (Reed, Ann;Lin, Bo)", "Salt (Book 2), Ann Reed, Bo Lin"],
  ["盐路（上） ((美)林安)", "盐路（上）, (美)林安"],
  ["- 2 notes on salt", "- 2 notes on salt"],
  ["(Untitled)", "(Untitled)"],
  ["", ""],
])("the book “%s”", async (book, source) => {
  const file = highlight("1", "Before") + clipping(`- Highlight Loc. 9 | ${ADDED}`, TIDES, book);
  expect((await previewOf(file)).notes[1]).toMatchObject({ source, body: `${TIDES}\n\nLoc. 9` });
});

test.each([
  ["longer", "10-11", "the salt remembers", "9-12", TIDES],
  ["shorter", "9-12", TIDES, "9-9", "Tides"],
  [
    "shorter at both ends",
    "9-12",
    "他说：潮水不写日记，盐替它们记着。于是我们挖。",
    "10-11",
    "潮水不写日记，盐替它们记着",
  ],
  ["moved", "9-12", TIDES, "10-13", "and the salt remembers for them. So we dig."],
])(
  "a highlight made %s keeps its id and takes the latest text",
  async (_, at, text, to, latest) => {
    const before = await previewOf(highlight(at, text));
    const after = await previewOf(highlight(at, text) + highlight(to, latest, LATER));
    expect(after.omitted).toEqual({ replaced: 1 });
    const { id, createdAt } = before.notes[0];
    expect(after.notes).toMatchObject([{ id, createdAt, body: `${latest}\n\nLocation ${to}` }]);
  },
);

test.each([
  ["another sentence at the same location", "9-12", "So we dig."],
  ["a word from the next sentence that this one has too", "12-12", "salt"],
  ["the same words elsewhere", "90-93", TIDES],
])("%s is a highlight of its own", async (_, at, text) => {
  expect((await previewOf(highlight("9-12", TIDES) + highlight(at, text))).notes).toHaveLength(2);
});

test("a note finds its highlight before or after it, and else stands alone", async () => {
  const { notes, bodies } = await previewOf(
    [
      highlight("9-12", "One"),
      kindleNote("12", "On two", LATER),
      highlight("12-14", "Two", LATER),
      kindleNote("50", "Alone"),
      kindleNote("14", "On two, and more"),
      kindleNote("10", "On one"),
      kindleNote("10", "Again"),
    ].join(""),
  );
  expect(bodies).toEqual([
    "One\n\n✎ On one\nAgain\n\nLocation 9-12",
    "Two\n\n✎ On two, and more\n\nLocation 12-14",
    "Alone\n\nLocation 50",
  ]);
  expect(notes.map((note) => note.type)).toEqual(["quote", "quote", "idea"]);
});

test("all that is not a highlight is counted, and an unreadable date loses nothing", async () => {
  const { bodies, omitted, adjusted } = await previewOf(
    [
      highlight("1", " <You have reached the clipping limit for this item>"),
      highlight("20", "<您已达到本内容的剪贴上限>"),
      highlight("40", "The start <You have reached the clipping limit for this item>"),
      highlight("60", "<limit>"),
      highlight("80", ""),
      "A stray line\r\n==========\r\n",
      highlight("99", "Kept\r\nin two lines", "Added on some day"),
    ].join(""),
  );
  expect(bodies).toEqual([
    "The start\n\nLocation 40",
    "<limit>\n\nLocation 60",
    "Kept\nin two lines\n\nLocation 99",
  ]);
  expect(omitted).toEqual({ "over-limit": 2, "cut-by-limit": 1, empty: 1, unreadable: 1 });
  expect(adjusted.undated).toBe(1);
});

test("line ends and byte order marks change no id", async () => {
  const file = highlight("1", "One\r\nTwo") + highlight("50", TIDES);
  const plain = file.replaceAll("\r\n", "\n").replaceAll("\ufeff", "");
  expect((await previewOf(plain)).notes).toEqual((await previewOf(file)).notes);
});

test("a detail line is read with its accents as separate characters too", async () => {
  const detail = "- La subrayado en la posición 130 | Ajouté le jeudi 22 août 2024 18:10:53";
  const composed = await previewOf(clipping(detail, TIDES));
  expect((await previewOf(clipping(detail.normalize("NFD"), TIDES))).notes).toEqual(composed.notes);
});

test("a book's own words in angle brackets are no notice of a limit", async () => {
  const { bodies } = await previewOf(highlight("1", "Type <the maximum value>"));
  expect(bodies).toEqual(["Type <the maximum value>\n\nLocation 1"]);
});
