import {
  ADDED,
  clipping,
  highlight,
  kindleNote,
  localTime,
  notebookPage,
  previewOf,
} from "../../../../test/support/other-apps";

const LATER = "Added on Friday, August 23, 2024 9:00:00 AM";
const SOON = "Added on Thursday, August 22, 2024 6:11:02 PM";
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
  ["paper-2021 (final draft)", "paper-2021 (final draft)"],
  ["Report (2)", "Report (2)"],
  ["Salt Roads:\r\nA History (Reed, Ann)", "Salt Roads: A History, Ann Reed"],
  ["(Untitled)", "(Untitled)"],
  ["", ""],
])("the book “%s”", async (book, source) => {
  const file = highlight("1", "Before") + clipping(`- Highlight Loc. 9 | ${ADDED}`, TIDES, book);
  expect((await previewOf(file)).notes[1]).toMatchObject({ source, body: `${TIDES}\n\nLoc. 9` });
});

test.each([
  ["longer", "10-11", "the salt remembers", "9-12", TIDES],
  ["shorter", "9-12", `${TIDES} So we`, "9-11", TIDES],
  ["move", "9-12", TIDES, "10-13", `${TIDES.slice(11)} So we dig.`],
])(
  "a highlight made %s keeps its id and takes the latest text",
  async (_, at, text, to, latest) => {
    const before = await previewOf(highlight(at, text));
    const after = await previewOf(highlight(at, text) + highlight(to, latest, SOON));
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

test.each([
  ["page 8-8", "ebb", "The pebbles were warm.", SOON],
  ["Location 8-8", "ebb", "The pebbles were warm.", SOON],
  ["page 8-8", "working memory", "working memory is small.", LATER],
  ["Location 8-8", "salt", "The salt was warm.", SOON],
  ["Location 8-9", `${TIDES} So we dig.`, TIDES, LATER],
  ["Location 8-9", `${TIDES} So we dig.`, "So we dig.", SOON],
])("on %s, “%s” and then “%s” are two notes", async (place, first, second, added) => {
  const entry = (text, date) => clipping(`- Your Highlight on ${place} | ${date}`, text);
  const { bodies } = await previewOf(entry(first, ADDED) + entry(second, added));
  expect(bodies.map((body) => body.split("\n")[0])).toEqual([first, second]);
});

test.each(["Location 9", "Page 9"])(
  "on %s, words selected for a note do not shorten a highlight",
  async (place) => {
    const entry = (kind, text, date) => clipping(`- Your ${kind} on ${place} | ${date}`, text);
    const pair = [entry("Note", "Mine", SOON), entry("Highlight", "them.", SOON)];
    for (const entries of [pair, [...pair].reverse()]) {
      const { bodies } = await previewOf(entry("Highlight", TIDES, ADDED) + entries.join(""));
      expect(bodies).toEqual([`${TIDES}\n\n✎ Mine\n\n${place}`]);
    }
  },
);

const NOTEBOOK = notebookPage(
  ["Highlight - A Note on Page 3 > Location 1,150", TIDES],
  ["Note - Location 1151", "Mine &amp; yours"],
  ["Bookmark - Location 1200", ""],
  ["笔记 - Location 1300", "Alone"],
);

test.each([
  ["the phone's page", NOTEBOOK],
  [
    "the desktop app's page",
    NOTEBOOK.replace(
      /<div class="noteHeading">(.*?<\/div>.*?)<\/div>/gs,
      "<h3 class='noteHeading'>$1</h3>",
    ),
  ],
  [
    "the e-reader's CSV",
    `Your Kindle Notes For:,,,\nSalt Roads,,,\nby Ann Reed,,,\nFree Kindle instant preview:,,,\nhttps://a.co/0,,,
-----,,,\n,,,\nAnnotation Type,Location,Starred?,Annotation\nHighlight (Yellow),Location 1150,,"${TIDES}"
Note,Location 1151,,Mine & yours\nNote,Location 1300,*,Alone`,
  ],
])("a notebook as %s", async (_, file) => {
  const { kind, notes } = await previewOf(file);
  expect(kind).toBe("notebook");
  expect(notes).toMatchObject([
    { body: `${TIDES}\n\n✎ Mine & yours\n\nLocation 1150`, source: "Salt Roads, Ann Reed" },
    { body: "Alone\n\nLocation 1300", type: "idea" },
  ]);
});
