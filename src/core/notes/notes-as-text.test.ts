import { HtmlRenderer, Parser } from "commonmark";
import fc from "fast-check";
import { openLibrary } from "../../../test/support/library";
import { escapeNote } from "./escape-markdown";
import { deleteNotes } from "./note-commands";
import { selectAsText } from "./notes-as-text";

test("notes come in the list's order, with each source once above its run", async () => {
  const { store, add } = await openLibrary();
  const ids = [];
  for (const [body, source] of [
    ["One", ""],
    ["Two\n\nlines", "Walden"],
    ["Deleted", "Dune"],
    ["Three", "Walden"],
    ["Four", ""],
    ["Five", "Walden"],
  ]) {
    ids.unshift((await add(body, { source })).id);
  }
  await deleteNotes(store, [ids[3]]);
  const text = async (chosen, sort) =>
    (await store.read(selectAsText, chosen, { sort, noSource: "No source" })).join("");

  expect((await text(ids, "asc")).split("\n\n").join("|")).toBe(
    "One|## Walden|Two|lines|---|Three|## No source|Four|## Walden|Five",
  );
  expect(await text([ids[2], ids[0]], "desc")).toBe("## Walden\n\nFive\n\n---\n\nThree");
  expect(await text([ids[2], ids[0], ids[4]], "given")).toMatch(/Three.*Five.*Two/s);
  expect(await text([ids[1]], "desc")).toBe("Four");
});

const render = (markdown) => new HtmlRenderer().render(new Parser().parse(markdown));

/** The kinds of node in the text that only the app itself may write, or nobody. */
function structureOf(markdown) {
  const walker = new Parser().parse(markdown).walker();
  const kinds = [];
  for (let step = walker.next(); step; step = walker.next()) {
    if (step.entering && /heading|thematic|html/.test(step.node.type)) kinds.push(step.node.type);
  }
  return kinds;
}

test.each([
  "## Not a source",
  "---",
  "* * *",
  "Title\n---",
  "Title\n=",
  "```js\nnever closed",
  "~~~",
  "<!-- never closed",
  "<script",
  "a <h2>tag</h2>",
  "[x]: done",
])("%j is rendered as it was typed, and leaves the next note alone", async (body) => {
  const { store, add } = await openLibrary();
  const source = "On <hr> and C #";
  const ids = [(await add(body, { source })).id, (await add("[x] Next", { source })).id];
  const pieces = await store.read(selectAsText, ids, { sort: "given", noSource: "" });
  const shown = (text) => text.replaceAll("<", "&lt;").replaceAll(">", "&gt;");
  expect(render(pieces.join(""))).toBe(
    `<h2>${shown(source)}</h2>\n<p>${shown(body)}</p>\n<hr />\n<p>[x] Next</p>\n`,
  );
});

test.each([
  "Well-known *words* -- and __more__, 2 < 3, a<b = c, <3 ~ #1 in C#.\n\n#tag #other",
  "- one\n-\n- two\n  * three\n\n1. four\n2) five",
  "- [ ] rice\n- [x] oats\n[ ] tea\n1. [ ] soak",
  "> quoted\n>\n> again\n-- Ann Reed",
  "https://example.org/a_b#c <https://example.org> <ann@example.org> [a](https://example.org)",
  "Use `<div>` or ``a ` <b>``",
  "```sh\n# a comment\n---\n<hr>\n```",
  "1. Run\n   ```\n   # a comment\n   ```",
  "Run\n\n    # a comment\n    ---",
])("%j gains no backslash", (body) => {
  expect(escapeNote(body)).toBe(body);
});

test("no mix of signs adds a heading, a rule or HTML, or hides the next note", () => {
  const signs =
    "\n|\n|\n|\n\n|\r| |  |    |\t|#|# |-|- |--|---|=|*|* |_|+ |1. |10) |>|> |`|``|```|~~~|\\|<|<hr>|<div|<!--|-->|<?|</p|[|]|]: |[a]: b|word".split(
      "|",
    );
  const note = fc.array(fc.constantFrom(...signs), { maxLength: 24, size: "max" });
  fc.assert(
    fc.property(note, (parts) => {
      const body = parts.join("").trim();
      const text = `${escapeNote(body)}\n\n---\n\n[a]`;
      expect(structureOf(text)).toEqual(["thematic_break"]);
      expect(render(text)).toMatch(/<hr \/>\n<p>\[a]<\/p>\n$/);
      expect(escapeNote(body).replace(/[\\\r\n]/g, "")).toBe(body.replace(/[\\\r\n]/g, ""));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
