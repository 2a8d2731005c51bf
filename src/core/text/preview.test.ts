import fc from "fast-check";
import { fold, holdsAll, searchTerms } from "./fold";
import { cardContent } from "./preview";

const marked = (pieces) => pieces.map((p) => (p.matched ? `[${p.text}]` : p.text)).join("");
const card = (body, search = "", columns = 30, expanded = false) =>
  cardContent(body, "", { terms: searchTerms(search), columns, expanded });

/** A card as text: a comment's lines after "|", and its references after "~". */
function show(...args: Parameters<typeof card>) {
  const { passage, comment, references } = card(...args);
  const line = ({ pieces, todo }) => (todo ? (todo.ticked ? "☑ " : "☐ ") : "") + marked(pieces);
  const last = references.length > 0 ? [`~ ${marked(references)}`] : [];
  return [...passage.map(line), ...comment.map((block) => `| ${line(block)}`), ...last].join("\n");
}

const LINK = "https://example.org/essays/a-very-long-title?from=x";
const QUOTE = `One.\n\nTwo.\n\n✎ So true.\n\n${LINK}\n#sea\nLocation 794`;

test("a card closes up blank lines and keeps only the link of the references, until it is expanded", () => {
  expect(show(QUOTE)).toBe("One.\nTwo.\n| So true.\n~ example.org/essays…");
  expect(show(QUOTE, "o", 30, true)).toBe(
    "[O]ne.\n\nTw[o].\n| S[o] true.\n~ example.[o]rg/essays… · #sea · L[o]cati[o]n 794",
  );
});

test("a long passage keeps its four lines, and its comment is still seen", () => {
  const { passage, comment } = card(`${"Words that wrap. ".repeat(200)}\n\n✎ So true.`);
  expect([passage[0].lines, marked(comment[0].pieces)]).toEqual([4, "So true."]);
});

test.each([
  ["1\n\n2\n\n3\n\n4\n\n✎ So.\n\n#sea\nLocation 6504", "", "no"],
  ["1\n2\n3\n4\n5", "", "yes"],
  ["Short.\n\n✎ 1\n2\n3", "", "yes"],
  ["- [ ] a\n- [x] b\n\n- [ ] c\n- [ ] d", "", "no"],
  ["List\n- [ ] a\n- [x] b\n- [ ] c\n- [ ] d", "", "yes"],
  ["word ".repeat(20), "", "no"],
  ["word ".repeat(30), "", "layout decides"],
  ["word ".repeat(50), "", "yes"],
  ["潮".repeat(100), "", "yes"],
  ["ചായ ".repeat(20), "", "layout decides"],
  ["the heron", "heron", "no"],
  ["1\n2\n3\nthe heron", "heron", "yes"],
])("whether the card of %j, searched for %j, hides words: %s", (body, search, hides) => {
  const { passage, comment, omitsWords } = card(body, search);
  const blocks = [...passage, ...comment];
  const sure = omitsWords || blocks.some((block) => block.overflows) ? "yes" : "no";
  expect(blocks.some((block) => block.isGuess) ? "layout decides" : sure).toBe(hides);
});

test.each([
  [QUOTE, "true 794", "One.\nTwo.\n| So [true].\n~ example.org/essays… · Location [794]"],
  [`Tides.\n${LINK}`, "from", `Tides.\n~ ${LINK.replace("from", "[from]")}`],
  ["Tides\n\nPage 3", '"tides page"', "[Tides\nPage] 3"],
  ["Tides.\n\n✎ So.", "✎", "Tides.\n[✎] So."],
  [[..."abcdefgh"].map((n) => `- [ ] ${n}`).join("\n"), "g", "☐ f\n☐ [g]\n☐ h"],
  [[..."abcdefgh"].map((n) => `- [ ] ${n}`).join("\n"), "b h", "☐ a\n☐ [b]\n☐ c\n☐ [h]"],
])("in %j, what %j finds is shown", (body, search, shown) => {
  expect(show(body, search)).toBe(shown);
});

test("whatever a search finds in a note is highlighted on its card", () => {
  const lines = [
    "",
    "Tides keep no diary. ".repeat(9),
    "- [x] rye",
    "✎ So",
    "#sea",
    "Page 3",
    LINK,
  ];
  const text = fc.array(fc.constantFrom(...lines), { minLength: 1 }).map((all) => all.join("\n"));
  const isSeen = fc.property(text, fc.nat(), fc.boolean(), (body, at, expanded) => {
    const search = `"${body.slice(at % (body.length + 1)).slice(0, 9)}`;
    const terms = searchTerms(search);
    fc.pre(terms.length > 0 && holdsAll(fold(body), terms));
    const { passage, comment, references } = card(body, search, 30, expanded);
    const pieces = [...passage, ...comment].flatMap((block) => block.pieces).concat(references);
    expect(pieces.some(({ matched }) => matched)).toBe(true);
  });
  fc.assert(isSeen, { seed: 26, numRuns: 200 });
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
