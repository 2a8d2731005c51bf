import fc from "fast-check";
import { splitGraphemes } from "unicode-segmenter/grapheme";
import { CHUNK_CHARACTERS, speechChunks } from "./chunks";
import { Reader } from "./reader";
import { voiceFor } from "./voices";

describe("chunks", () => {
  test.each([
    ["sentences", "He said “it is 3.5 m.” ", /m\.” $/],
    ["Chinese sentences", "明天去买一些绿茶。", /。$/],
    ["lines", "oil the old hinge\n", /hinge\n$/],
    ["words", "unpunctuated ", /d $/],
  ])("are cut between %s", (_kind, unit, ending) => {
    const chunks = [...speechChunks(unit.repeat(500))];
    expect(chunks.length).toBeGreaterThan(1);
    for (const chunk of chunks) expect(chunk).toMatch(ending);
  });

  test("lose nothing, split no emoji or accent, and fit Android's limit", () => {
    const unit = fc.array(fc.constantFrom("a", "e\u0301", "茶", "😀", "👩‍👩‍👧", "🇳🇴", "b. c"), {
      minLength: 1,
    });
    fc.assert(
      fc.property(unit, fc.integer({ min: 1, max: 2500 }), (parts, times) => {
        const text = parts.join("").repeat(times);
        const chunks = [...speechChunks(text)];
        const letters = (piece) => [...splitGraphemes(piece)];
        expect(chunks.flatMap(letters).join("|")).toBe(letters(text).join("|"));
        expect(Math.max(...chunks.map((chunk) => chunk.length))).toBeLessThan(4000);
      }),
      { numRuns: 40 },
    );
  });

  test("split a single letter that is longer than a chunk", () => {
    const text = `e${"\u0301".repeat(CHUNK_CHARACTERS * 2)}`;
    const chunks = [...speechChunks(text)];
    expect(chunks).toHaveLength(3);
    expect(chunks.join("")).toBe(text);
  });

  test("leave out a stretch with nothing to say", () => {
    const chunks = [...speechChunks(`start${"\n".repeat(5000)}end`)];
    expect(chunks.map((chunk) => chunk.trim())).toEqual(["start", "end"]);
  });
});

test.each([
  ["zh-Hant-TW", "zh_TW"],
  ["zh-Hans-CN", "zh-CN"],
  ["en-AU", "en-GB"],
  ["fr-FR", undefined],
])("the voice for %s speaks %s", (tag, language) => {
  const voices = [
    { language: "en-AU", runs: "on a server", isDefault: true },
    { language: "en-GB", runs: "on device", isDefault: false },
    { language: "zh-CN", runs: "on device", isDefault: false },
    { language: "zh_TW", runs: "on device", isDefault: false },
  ] as const;
  expect(voiceFor([...voices], tag)?.language).toBe(language);
});

describe("a reader whose voice list never comes", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function setUp() {
    const log = [];
    const reader = new Reader({
      voices: () => new Promise(() => {}),
      voicesDeadlineMs: 600,
      say: ({ text }) => new Promise(() => log.push(`say ${text}`)),
      stop: () => log.push("stop"),
    });
    const read = (text, language = "") =>
      reader.start({
        text,
        language,
        rate: 1,
        deviceLanguage: "en-US",
        onNotice: (notice) => log.push(notice),
        onEnd: () => log.push(`end ${text}`),
      });
    return { log, read };
  }

  test("speaks at the deadline, with the notice if a language was chosen", async () => {
    const { log, read } = setUp();
    read("one", "de-DE");
    await jest.advanceTimersByTimeAsync(600);
    expect(log).toEqual(["default voice", "say one"]);
  });

  test("stops one reading for the next, which the first one's stop then leaves alone", async () => {
    const { log, read } = setUp();
    const stopFirst = read("one");
    await jest.runAllTimersAsync();
    read("two");
    await jest.runAllTimersAsync();
    stopFirst();
    expect(log).toEqual(["say one", "stop", "end one", "say two"]);
  });
});
