import fc from "fast-check";
import { bodySchema, LIMITS, problemWith, sourceSchema } from "../library/records";
import { countCharacters } from "../text/characters";
import { parseShare } from "./shared-text";

const RYE = "https://www.example.org/rye";
const FRAGMENT = `${RYE}#:~:text=Rye%20needs,time.`;
const FAMILY = "👩‍👩‍👧";

test.each([
  ["plain text", { text: " low tide\n", sender: "Signal" }, "low tide", "Signal"],
  ["text from an unknown sender", { text: "low tide" }, "low tide", ""],
  ["quoted plain text", { text: '"low tide"' }, '"low tide"', ""],
  ["a bare link", { text: RYE, sender: "Firefox" }, RYE, "example.org"],
  ["a link as the url", { url: RYE }, RYE, "example.org"],
  ["a title and a link", { title: "Rye loaves", text: RYE }, `Rye loaves\n${RYE}`, "example.org"],
  ["a title that the link spells", { title: "rye", text: RYE }, `rye\n${RYE}`, "example.org"],
  ["a title that starts a word", { title: "Day 1", text: "Day 12" }, "Day 12\nDay 1", ""],
  [
    "a selection, title and url",
    { text: "Rye rises.", title: "Loaves", url: RYE },
    `Rye rises.\nLoaves\n${RYE}`,
    "example.org",
  ],
  [
    "a selection that ends in its link",
    { text: `Rye rises.\n\n${RYE}`, title: "Loaves" },
    `Rye rises.\nLoaves\n${RYE}`,
    "example.org",
  ],
  [
    "a sender's prompt",
    { text: "Rye rises.", title: "Share via", sender: "Firefox" },
    "Rye rises.",
    "Firefox",
  ],
  ["a longer prompt", { text: "rye", title: "Share this link via…" }, "rye", ""],
  ["a title that starts like one", { text: "rye", title: "Share prices" }, "rye\nShare prices", ""],
  ["a Chinese prompt", { text: "黑麦", title: "分享到…" }, "黑麦", ""],
  ["a title that is the link", { title: RYE, text: RYE, url: RYE }, RYE, "example.org"],
  [
    "a title that the text repeats",
    { title: "Rye loaves", text: `Rye loaves ${RYE}`, url: RYE },
    `Rye loaves ${RYE}`,
    "example.org",
  ],
  [
    "a title, text and url",
    { title: "Rye loaves", text: "See https://other.example/a too", url: RYE },
    `See https://other.example/a too\nRye loaves\n${RYE}`,
    "example.org",
  ],
  [
    "a link among the words",
    { text: `Read ${RYE} tonight`, sender: "Signal" },
    `Read ${RYE} tonight`,
    "example.org",
  ],
  [
    "a browser's selection",
    { text: `"Rye needs\n"sour" time."\n ${FRAGMENT}`, title: "Rye loaves", sender: "Chrome" },
    `Rye needs\n"sour" time.\nRye loaves\n${FRAGMENT}`,
    "example.org",
  ],
  [
    "a selection that holds another link",
    { text: `"See https://other.example/a now"\n${FRAGMENT}` },
    `See https://other.example/a now\n${FRAGMENT}`,
    "example.org",
  ],
  [
    "a url that starts a link in the text",
    { text: "See https://example.org/post/12", url: "https://example.org/post/1" },
    "See https://example.org/post/12\nhttps://example.org/post/1",
    "example.org",
  ],
  ["a url with no scheme", { url: "example.org/page" }, "example.org/page", "example.org"],
  [
    "a host in Punycode",
    { text: "https://xn--bcher-kva.example.org/a" },
    "https://xn--bcher-kva.example.org/a",
    "bücher.example.org",
  ],
  [
    "a redirector",
    { text: "Rye is back https://share.google/Ab12", sender: "Google" },
    "Rye is back https://share.google/Ab12",
    "Google",
  ],
  ["a redirector from an unknown sender", { url: "https://t.co/Ab12" }, "https://t.co/Ab12", ""],
  [
    "a link that runs into Chinese",
    { text: "见 https://example.org，然后继续" },
    "见 https://example.org，然后继续",
    "example.org",
  ],
  ["a url that is no web page", { url: "tel:5550100", sender: "Phone" }, "tel:5550100", "Phone"],
])("%s", (_, shared, body, source) => {
  expect(parseShare(shared)).toEqual({ body, source, wasCut: false });
});

test("text of exactly the limit is not cut, however many units it takes", () => {
  const text = "🌊".repeat(LIMITS.body);
  expect(parseShare({ text })).toMatchObject({ body: text, wasCut: false });
});

test("an emoji across a limit is absent, never half", () => {
  const start = "a".repeat(LIMITS.body - 2);
  const sender = "b".repeat(LIMITS.source - 2);
  expect(parseShare({ text: start + FAMILY, sender: sender + FAMILY })).toEqual({
    body: start,
    source: sender,
    wasCut: true,
  });
});

test("a cut leaves room for the page's link", () => {
  const { body, source, wasCut } = parseShare({ text: `"${"rye ".repeat(9000)}"\n${FRAGMENT}` });
  expect(body.startsWith("rye rye")).toBe(true);
  expect(body.endsWith(`\n${FRAGMENT}`)).toBe(true);
  expect(countCharacters(body)).toBeLessThanOrEqual(LIMITS.body);
  expect({ source, wasCut }).toEqual({ source: "example.org", wasCut: true });
});

test("a share of only spaces and zero-width characters cannot be saved", () => {
  expect(problemWith(bodySchema, parseShare({ text: " \n\u200b\u200d " }).body)).toBe("blank");
});

// A pattern that backtracks would not finish these before the test's time is up.
test.each(["a", " x", '" ', "https://", " http://a", "www.", "a.", "\nExcerpt From\n"])(
  "megabytes of %j are cut to the limit",
  (piece) => {
    const huge = piece.repeat(2_000_000 / piece.length);
    const { body, wasCut } = parseShare({ text: huge, title: `${huge}b`, url: huge, sender: huge });
    expect(wasCut).toBe(true);
    expect(countCharacters(body)).toBeLessThanOrEqual(LIMITS.body);
  },
);

test.each([
  '" - "a" by ',
  "(https://a",
  '"\nExcerpt From: a "',
  "\na. a (p. 1). ",
  " \n",
  "a: ",
  "\n- a by a",
  '" - a by ',
])("a text made of the pieces of a form, %j, is read in one pass", (piece) => {
  const text = `"${piece.repeat(19_000 / piece.length)}!`;
  expect(parseShare({ text }).body).toBe(text);
});

test("every shared word is kept, and the source is always valid", () => {
  const piece = fc.oneof(
    fc.string({ unit: "grapheme" }),
    fc.constantFrom('"', " ", "\n", RYE, ` ${FRAGMENT}`, ' - "Walden" by ', "x".repeat(300)),
  );
  const part = fc.array(piece, { maxLength: 6 }).map((pieces) => pieces.join(""));
  fc.assert(
    fc.property(fc.record({ text: part, title: part, url: part, sender: part }), (shared) => {
      const { body, source } = parseShare(shared);
      const words = [shared.text, shared.title, shared.url].join(" ").split(/[\s"]+/);
      expect(words.filter((word) => !body.includes(word))).toEqual([]);
      expect(sourceSchema.parse(source)).toBe(source);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
