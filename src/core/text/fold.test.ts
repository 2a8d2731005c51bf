import fc from "fast-check";
import { splitGraphemes } from "unicode-segmenter/grapheme";
import { fold, holdsAll, searchTerms } from "./fold";
import { highlight } from "./highlight";

const finds = (query, text) => holdsAll(fold(text), searchTerms(query));
const marked = (pieces) => pieces.map((p) => (p.matched ? `[${p.text}]` : p.text)).join("");

// The note is the second column without its brackets.
test.each([
  ["茶", "明天买绿[茶]"],
  ["creme", "[Crème] brûlée"],
  ["creme", "[Crème] brûlée".normalize("NFD")],
  ["маяк", "Старый [МАЯК]"],
  ["strasse", "Die [Straße] entlang"],
  ["abc", "[ＡＢＣ] wide"],
  ["ガス", "[ｶﾞｽ]代"],
  ["οδος", "[ΟΔΟΣ]"],
  ["istanbul", "[İstanbul]"],
  ["שלום", "[שָׁלוֹם] עולם"],
  ["한국", "[한국]어".normalize("NFD")],
  ["loaf RYE", "[rye] 😀 [loaf]"],
  ["don't", "I [don’t] knead"],
  ["it’s", "[it's] proofing"],
  ["don't hawai'i", "[don´t] go to [Hawaiʻi]"],
  ['5"', "a [5″] tin"],
  ["10-12", "pages [10–12]"],
  ["10—12 -5", "pages [10-12] at [−5]"],
  ["e-mail", "an [e\u2011mail]"],
  ["email", "an [e-mail]"],
  ["e-mail", "an [email]"],
  ["bose-einstein", "[Bose–Einstein]"],
  ["fermentation", "slow [fermen-\ntation]"],
  ["fermentation", "slow [fermen-  \r\n  tation]"],
  ["fermentation", "slow [fermen\u00adtation]"],
  ["fermentation", "slow [fermen\u00ad\ntation]"],
  ["well-known", "[well-\nknown]"],
  ["well-", "[well]-known"],
  ["known", "well-\n[known]"],
  ["переход", "[пере-\nход]"],
  ["长江", "[\u2ed3江]"],
  ["西风 一", "[\u2ec4\u2edb]，[\u2f00]"],
  ["\u06a9تاب", "[\u0643تاب]"],
  ["عل\u064a مدرسه", "[عل\u06cc] [مدرسة]"],
  ["میخواهم", "[می\u200cخواهم]"],
  ["123", "صفحه [۱۲۳]"],
  ["٤٥ 90", "[४५] [๙๐]"],
  ["7", "[\u{1e957}]"],
  ["りんご", "[リンゴ]を買う"],
  ["ラーメン", "[らーめん]"],
  ["ㅋㅋ", "너무 웃겨 [ㅋㅋ]ㅠㅠ"],
  ["ㅠㅠ", "너무 웃겨 ㅋㅋ[ㅠㅠ]"],
  ["അവൻ", "[അവന്\u200d]"],
  ...[
    '"blue door"',
    "“blue door”",
    "„blue door“",
    "« blue door »",
    "»blue door«",
    "「blue door」",
  ].map((query) => [query, "the [blue door] sticks"]),
  ['"blue  door" the', "[the] [blue \n\u00a0door] sticks"],
  ['"blue', "a “[blue]” door"],
  ['"blue do', "the [blue do]or"],
  ['"well-', "[well]ness"],
  ['"AI"', "[AI] safety has constraints"],
  ['"AI"', "the [AI]’s, [AI]-made, 用[AI]写, [AI]를"],
  ['"绿茶"', "买[绿茶]吧"],
  ['"мир"', "[Мир], всемирный"],
  ['"कल"', "[कल]। कलम कला"],
  ['"#focus"', "#focused [#focus]"],
  ['"c++"', "abc++ [C++]"],
  ['"love not"', "[love—not] money, [love — not], [love -- not]"],
  ["love-not", "[love—not] money"],
  ["love—not", "[love-not], [love–not]"],
  ['"well known"', "a [well-known] fact"],
  ['"well-known fact"', "a [well known fact], a [wellknown fact]"],
  ["wellknown", "a [well-known] fact"],
  ['"slow fermentation"', "[slow fermen-\ntation]"],
  ["state-of-the-art", "[state of the art]"],
  ["state-of-the-a", "[state of the a]rt"],
  ["--help", "run [--help]"],
  ["他说“好”", "[他说]「[好]」"],
  ["用“AI”写", "[用AI写] said"],
  ['12" vinyl old', 'an [old] [12"] [vinyl]'],
])("%j is found and highlighted in %j", (query, expected) => {
  const text = expected.replace(/[[\]]/g, "");
  expect(finds(query, text)).toBe(true);
  expect(marked(highlight(text, searchTerms(query)))).toBe(expected);
});

test.each([
  ["か", "が"],
  ["かき", "カギ"],
  ["कुल", "कल"],
  ["하", "한"],
  ["큐", "ㅋㅠ"],
  ['"blue door"', "a door of blue"],
  ['"lue', "the blue door"],
  ['"blue ', "bluebell"],
  ['"blue do"', "the blue door"],
  ['"AI"', "constraints"],
  ["用“AI”", "用 constraints"],
  ['"한국"', "한국어"],
  ['"love not"', "love, not money"],
  ["venot", "love—not money"],
  ["venot", "love–not money"],
  ["e-mail", "the mail"],
  ["1012", "pages 10–12"],
  ["-v", "ls v"],
  ["dont", "don’t"],
  ["teaand", "tea - and"],
])("%j does not find %j", (query, text) => {
  expect(finds(query, text)).toBe(false);
});

test.each(['"', '""', '" "', "“"])("%j is no search yet", (query) => {
  expect(searchTerms(query)).toEqual([]);
});

// Characters that change, vanish or join with their neighbours when they are folded.
const AWKWARD = [
  ..."aAéßİΣςŉǅ ｶﾞかカヷ\u3099゛한ㅋㅠㄱㅏ\uffa1\uffc2\u1100\u1161\u11a8㉠长\u2ed3كيـَأ۱ﷺकुि्ொൊൻำกʼʺ",
  ...'-–\u00ad\n\t"“\u200d\u200b\u0301\u0323\ufe0f%…',
  "👨‍👩‍👧",
];
const texts = fc.oneof(
  fc.string({ unit: fc.constantFrom(...AWKWARD), maxLength: 20, size: "max" }),
  fc.string({ unit: "grapheme" }),
);

test("any run of letters copied from a note finds it, and is highlighted", () => {
  fc.assert(
    fc.property(texts, fc.nat(), fc.integer({ min: 1, max: 6 }), (text, at, length) => {
      const letters = [...splitGraphemes(text)];
      const copied = letters.slice(at % letters.length).slice(0, length);
      const end = copied.findIndex((letter) => !/^\p{L}/u.test(letter));
      const query = copied.slice(0, end < 0 ? length : end).join("");
      const terms = searchTerms(query);
      const pieces = highlight(text, terms);
      expect(finds(query, text)).toBe(true);
      expect(pieces.map((piece) => piece.text).join("")).toBe(text);
      const matched = pieces.map((piece) => (piece.matched ? piece.text : " ")).join("");
      expect(finds(query, matched)).toBe(true);
    }),
    { seed: 7, numRuns: 2000 },
  );
});

test("a whole note, copied, finds itself", () => {
  fc.assert(
    fc.property(texts, (text) => finds(text, text)),
    { seed: 7, numRuns: 1000 },
  );
});

test("highlighting folds each distinct letter once", () => {
  const normalize = jest.spyOn(String.prototype, "normalize");
  highlight("鼎鼐鼒".repeat(200), ["鼎"]);
  // Twice for each of the three letters, and for each of two passes over the whole text.
  expect(normalize.mock.calls.length).toBeLessThanOrEqual(10);
  normalize.mockRestore();
});

test("of a text that is mostly plain letters, only the rest is normalized, and once", () => {
  const normalize = jest.spyOn(String.prototype, "normalize");
  expect(fold("Ŝi ŜATAS Чай 绿茶 ".repeat(50))).toBe("si satas чаи 绿茶 ".repeat(50));
  expect(normalize.mock.contexts.join("").length).toBeLessThan(20);
  normalize.mockRestore();
});

test.each(["\u0301\u0323", "\u0e48\u0e38", "\u0301\uff9e", "\u20d0\u200d"])(
  "thousands of marks on a letter are never normalized: %j",
  (marks) => {
    const normalize = jest.spyOn(String.prototype, "normalize");
    expect(finds("rye bread", `rye${marks.repeat(9900)} bread`)).toBe(true);
    expect(Math.max(...normalize.mock.contexts.map((text) => text.length))).toBeLessThan(20);
    normalize.mockRestore();
  },
);

test("the digits of every script fold to their values", () => {
  for (const numberingSystem of Intl.supportedValuesOf("numberingSystem")) {
    const digits = new Intl.NumberFormat("en", { numberingSystem, useGrouping: false });
    const written = digits.format(1234567890);
    if (/^\p{Nd}+$/u.test(written)) expect(fold(written)).toBe("1234567890");
  }
});
