import { searchTerms } from "./fold";
import { cardPreview, wholeText } from "./preview";

const marked = (pieces) => pieces.map((p) => (p.matched ? `[${p.text}]` : p.text)).join("");
const show = (body, search = "", columns = 30) =>
  marked(cardPreview(body, searchTerms(search), columns).pieces);

test("blank lines are closed up, links are short and boxes are drawn", () => {
  const body = "one\r\n \r\n\n  - [x] two\n\nhttps://example.org/essays/a-very-long-title?from=x";
  expect(cardPreview(body, [], 30)).toEqual({
    pieces: [{ text: "one\n  ☑ two\nexample.org/essays…", matched: false }],
    cut: false,
  });
});

test.each([
  ["1\n\n2\n\n3\n\n4", "", false],
  ["1\n2\n3\n4\n5", "", true],
  ["word ".repeat(100), "", true],
  ["the heron", "heron", false],
  ["1\n2\n3\nthe heron", "heron", true],
])("%j, searched for %j, says that it is cut: %s", (body, search, cut) => {
  expect(cardPreview(body, searchTerms(search), 30).cut).toBe(cut);
});

test("a match in the first lines is shown where it is", () => {
  expect(show("one\ntwo\na heron", "heron")).toBe("one\ntwo\na [heron]");
});

test("a match further down is brought into the card, with words around it", () => {
  expect(show("1\n2\n3\n4\n5\nthe heron waits", "heron")).toBe("…4\n5\nthe [heron] waits");
  expect(show("1\n2\n3\n4\nwe saw a\nheron", "heron")).toBe("…4\nwe saw a\n[heron]");
  for (const filler of ["word ", "字", "x", "W", "😀"]) {
    const body = `${filler.repeat(2000)}heron${" waits".repeat(30)}`;
    expect(show(body, "heron")).toMatch(/^….{4,30}\[heron\] waits/u);
  }
});

test("a match at the very end has the lines before it", () => {
  const body = `${"Nothing moved. ".repeat(9)}We are all in the gutter.\n\t\t-- Oscar Wilde`;
  expect(show(body, "wilde")).toBe(
    "…Nothing moved. We are all in the gutter.\n\t\t-- Oscar [Wilde]",
  );
});

test("a script with wide letters has its match within three lines, at any text size", () => {
  const body =
    "ഇന്നലെ വൈകുന്നേരം ഞങ്ങൾ കടപ്പുറത്ത് പോയി കുട്ടികൾ മണലിൽ കളിച്ചു മുതിർന്നവർ സംസാരിച്ചിരുന്നു ദൂരെ ഒരു വലിയ കപ്പൽ കണ്ടു പിന്നെ ഞങ്ങൾ ചായ കുടിച്ചു";
  expect(show(body, "ചായ", 32)).toBe("…ദൂരെ ഒരു വലിയ കപ്പൽ കണ്ടു പിന്നെ ഞങ്ങൾ [ചായ] കുടിച്ചു");
  expect(show(body, "ചായ", 12)).toBe("…ഞങ്ങൾ [ചായ] കുടിച്ചു");
});

test("words that lie far apart are each shown", () => {
  const body = `A grey heron stood there. ${"Nothing moved. ".repeat(50)}Then the tide came in.`;
  expect(show(body, "tide heron")).toBe(
    "A grey [heron] stood there. Nothing moved. … Nothing moved. Then the [tide] came in.",
  );
  expect(show(body, "tide heron", 6)).toMatch(/^….{0,3}\[heron\]/);
});

test("a match inside a link or a box keeps that whole", () => {
  const body =
    "https://example.org/essays/a-very-long-title?from=x https://example.org/b?page=heron";
  expect(show(body, "heron", 60)).toBe("example.org/essays… https://example.org/b?page=[heron]");
  expect(show("- [x] flour", "[x]")).toBe("- [[x]] flour");
});

test("a letter under thousands of marks leaves a card that can be read", () => {
  const body = `Z${"\u0301\u0323".repeat(9900)}ebra crossing`;
  expect(show(body)).toMatch(/^Z\p{M}{8}ebra crossing$/u);
  expect(show(body, "crossing")).toMatch(/^Z\p{M}{8}ebra \[crossing\]$/u);
});

test("an opened card has all of the note, with every match", () => {
  const lines = "and so on\n".repeat(100);
  expect(marked(wholeText(`rye\n\n${lines}rye`, ["rye"]))).toBe(`[rye]\n${lines}[rye]`);
});
