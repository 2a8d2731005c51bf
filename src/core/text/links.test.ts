import { asSpoken, atAGlance, shortLink } from "./glance";
import { findWebLinks } from "./links";
import { siteOf } from "./sites";

const linksIn = (text) => findWebLinks(text).map(({ start, end }) => text.slice(start, end));

test("only web links are links", () => {
  const text =
    "See (https://example.org/a_(b)), www.example.com. notes.md javascript://x ftp://y.org awww.so";
  expect(findWebLinks(text).map((link) => link.href)).toEqual([
    "https://example.org/a_(b)",
    "https://www.example.com",
  ]);
});

test.each([
  ["见 https://example.org，然后继续", "https://example.org"],
  ["见https://example.org然后继续", "https://example.org"],
  ["见www.example.org然后继续", "www.example.org"],
  ["この https://example.org/oatsはどう", "https://example.org/oats"],
  ["https://example.org/12ページを見て", "https://example.org/12"],
  ["参见https://example.org/rye。明天再看", "https://example.org/rye"],
  ["好文 http://example.org/Ab12（分享自 @某网）", "http://example.org/Ab12"],
  ["「https://example.org/黑麦」を読む", "https://example.org/黑麦"],
  ["他说“https://example.org/a”很好", "https://example.org/a"],
  ["https://example.org/a……再说", "https://example.org/a"],
  ["https://example.org/a.html这篇不错", "https://example.org/a.html"],
  ["https://example.org/%E9%BB%91这篇不错", "https://example.org/%E9%BB%91"],
  ["见https://example.org/rye,然后继续", "https://example.org/rye"],
  ["https://example.org.然后继续", "https://example.org"],
  ["https://example.org:很好", "https://example.org"],
  ["https://example.org(分享)", "https://example.org"],
  ["https://example.orgครับ", "https://example.org"],
  ["https://example.org/rye👍好", "https://example.org/rye"],
  ["«https://example.org/rye»", "https://example.org/rye"],
  ["‘https://example.org/rye’", "https://example.org/rye"],
  ["https://example.org/rye، ثم", "https://example.org/rye"],
  ["**https://example.org/rye**", "https://example.org/rye"],
])("the link in %j ends where the prose begins", (text, link) => {
  expect(linksIn(text)).toEqual([link]);
});

test("links with only a comma between them are two", () => {
  expect(linksIn("https://a.example/1、https://b.example/2")).toHaveLength(2);
  expect(linksIn("https://a.example/1,https://b.example/2")).toHaveLength(2);
});

test.each([
  "https://zh.wikipedia.org/wiki/黑麦",
  "https://zh.wikipedia.org/wiki/C语言",
  "https://zh.wikipedia.org/wiki/黑麦_(植物)",
  "https://zh.wikipedia.org/wiki/列夫·托尔斯泰",
  "https://ja.wikipedia.org/wiki/ライ麦",
  "https://ja.wikipedia.org/wiki/レオナルド・ダ・ヴィンチ",
  "https://ru.wikipedia.org/wiki/Рожь",
  "https://例子.中国/黑麦?q=面包",
  "https://www.例子.com/a",
  "https://example.org/Ann’s_rye",
  "https://web.archive.org/web/2020/https://example.org/a",
  "https://example.org/a[1]/b",
  "https://example.org/rye#:~:text=Rye%20needs,time.",
])("%s stays whole", (link) => {
  expect(linksIn(`见 ${link} 这里`)).toEqual([link]);
});

test.each([
  ["youtube.com", "https://youtu.be/A https://m.youtube.com/watch?v=A https://WWW.YouTube.com:443"],
  ["en.wikipedia.org", "https://en.m.wikipedia.org/wiki/Rye https://en.wikipedia.org/wiki/Rye"],
  ["x.com", "https://mobile.twitter.com/a https://x.com/a"],
  ["reddit.com", "https://old.reddit.com/r/a https://redd.it/a"],
  ["bilibili.com", "https://b23.tv/a https://m.bilibili.com/video/a"],
  ["bücher.example.org", "https://xn--bcher-kva.example.org/a https://Bücher.example.org"],
  [
    "example.org",
    "example.org/page m.example.org https://me:x@example.org. https://example.org\\@b.c",
  ],
  ["example.org", "https://www.google.com/url?sa=t&url=https%3A%2F%2Fexample.org%2Fa"],
  ["example.org", "https://link.zhihu.com/?target=https%3A//example.org/a"],
  ["example.org", "https://www.google.com/amp/s/amp.example.org/a"],
  ["example.org", "https://duckduckgo.com/l/?uddg=https%3A%2F%2Fexample.org"],
  ["ann.substack.com", "https://open.substack.com/pub/ann/p/rye https://ann.substack.com/p/rye"],
  ["linkedin.com", "https://uk.linkedin.com/in/a https://www.linkedin.com/in/a"],
  ["bbc.com", "https://www.bbc.co.uk/news https://bbc.in/a https://www.bbc.com/news"],
  ["mobile.de", "https://www.mobile.de/a"],
  [
    "xn--80ak6aa92e.com",
    "https://xn--80ak6aa92e.com/ https://аррӏе.com https://www.XN--80AK6AA92E.com",
  ],
  ["xn--pple-43d.com", "https://xn--pple-43d.com https://аpple.com"],
  ["xn--apple-.com", "https://xn--apple-.com"],
  ["пример.рф", "https://xn--e1afmkfd.xn--p1ai"],
  ["例子.中国", "https://例子.中国/黑麦"],
  ["google.example.org", "https://google.example.org/url?q=https://bank.example"],
  ["xn--0.example", "https://xn--0.example"],
  [null, "https://t.co/a https://bit.ly/a https://share.google/a https://rye.page.link/a"],
  [null, "tel:5550100 mailto:ann@example.org file:///a.txt content://a.b/c rye"],
])("%s is the site of %s", (site, urls) => {
  for (const url of urls.split(" ")) expect(siteOf(url)).toBe(site);
});

test.each([
  ["https://www.example.org/", "example.org"],
  ["https://example.org/rye", "example.org/rye"],
  ["https://example.org:8443/x", "example.org:8443/x"],
  ["https://xn--80ak6aa92e.com/", "xn--80ak6aa92e.com"],
  ["https://example.org/essays/the-long-way-round", "example.org/essays…"],
  ["https://example.org/the-long-way-round-to-rye", "example.org/the-long-way-round-…"],
  ["https://youtu.be/Ab12?si=one", "youtu.be/Ab12…"],
  ["https://example.org/rye#:~:text=Rye", "example.org/rye…"],
  ["https://zh.wikipedia.org/wiki/%E9%BB%91%E9%BA%A6", "zh.wikipedia.org/wiki/黑麦"],
  ["https://example.org/%E9%0A", "example.org/%E9%0A"],
  ["https://example.org/a%E2%80%AEb", "example.org/a%E2%80%AEb"],
  ["https://bank.example@example.org/a", "example.org/a"],
])("%s is shown as %s", (href, shown) => {
  expect(shortLink(href)).toBe(shown);
});

test("a glance has short links and drawn boxes, and a voice says at most the site", () => {
  const body = "- [ ] read https://www.example.org/rye#:~:text=Rye,time.\n[x] see https://t.co/Ab";
  expect(atAGlance(body)).toBe("☐ read example.org/rye…\n☑ see t.co/Ab");
  expect(asSpoken(body)).toBe("read example.org\nsee ");
});

// A pattern that backtracks would not finish these before the test's time is up.
test.each(["www.a中", "https://", "a.", "//a", "@", "/", "%41中"])(
  "a long text of %j is read in one pass",
  (piece) => {
    const text = `https://example.org${piece.repeat(60_000 / piece.length)}`;
    expect(atAGlance(text).length).toBeLessThanOrEqual(text.length);
    expect(asSpoken(text).length).toBeLessThanOrEqual(text.length);
  },
);
