import { asShared, parseShare } from "./shared-text";

const WORDS = "Tides keep no diary.";
const BOOK = "Salt Roads, Ann Reed";
const KINDLE = "https://read.amazon.com/kp/kshare?asin=B000000000";
const SHORT = "https://a.co/0abc";
const KINDLE_QUOTE = `I thought of you when I read this quote from "Salt Roads" by Ann Reed -\n\n"${WORDS}"\n\nStart reading this book for free: ${KINDLE}`;
const APPLE_QUOTE = `“${WORDS}”\n\nExcerpt From\nSalt Roads\nReed, Ann\nThis material may be protected by copyright.`;
const RIGHTS = "来源：知乎\n著作权归作者所有。商业转载请联系作者获得授权，非商业转载请注明出处。";
const ANSWER = "https://www.zhihu.com/question/1/answer/2";
const DOUYIN = "https://v.douyin.com/Ab12Cd/";
const MOON = "Salt Roads - Ann Reed (Highlight: 1; Note: 0)\n\n───────────────\n\n";
const RED = "http://xhslink.com/o/Ab12";

// biome-ignore format: one share a row
test.each([
  [KINDLE_QUOTE, `${WORDS}\n${KINDLE}`, BOOK],
  [KINDLE_QUOTE.replaceAll("\n", "\r\n"), `${WORDS}\n${KINDLE}`, BOOK],
  [`I think you might like this book – "Salt Roads" by Ann Reed.\nStart reading it for free: ${SHORT}`, `${BOOK}\n${SHORT}`, BOOK],
  [`I think you might like this book – "Stand by Me (Book 1)" by A. J. Reed, Bo Lin.\n\nStart reading it for free: ${SHORT}`, `Stand by Me (Book 1), A. J. Reed, Bo Lin\n${SHORT}`, "Stand by Me (Book 1), A. J. Reed, Bo Lin"],
  [`この本を1%読みました。あなたも気に入るかもしれません - "塩の道" (山田花子 著)\n\nこちらから無料で読み始められます: ${SHORT}`, `塩の道, 山田花子\n${SHORT}`, "塩の道, 山田花子"],
  [`あなたもこの本が気に入るかもしれません。"塩の道"（山田花子; 林安 著）\nこちらから無料で読み始められます: ${SHORT}`, `塩の道, 山田花子, 林安\n${SHORT}`, "塩の道, 山田花子, 林安"],
  [`"${WORDS}" - "Salt Roads" by Ann Reed ${SHORT}`, `${WORDS}\n${SHORT}`, BOOK],
  [`"${WORDS}" - "Salt Roads" by Ann Reed, Bo Lin (translator) ${SHORT}`, `${WORDS}\n${SHORT}`, `${BOOK}, Bo Lin (translator)`],
  [`"Say "no" - "never" twice." - "Salt Roads" by Ann Reed ${SHORT}`, `Say "no" - "never" twice.\n${SHORT}`, BOOK],
  [`"${WORDS}" (from "Salt Roads" by Ann Reed)\n\nStart reading it for free: ${SHORT}`, `${WORDS}\n${SHORT}`, BOOK],
  [`${WORDS}\n\nReed, Ann. Salt Roads (pp. 3-4). Low Tide Press. Kindle Edition. `, `${WORDS}\npp. 3-4`, BOOK],
  ["潮水不写日记。\n\n林安. 盐路 (Kindle 位置 27-28). 海风出版社. Kindle 版本.", "潮水不写日记。\nKindle 位置 27-28", "盐路, 林安"],
  ["潮の話。\n\n山田花子. 塩の道 (Kindle の位置No.99-100). 海風社. Kindle 版. ", "潮の話。\nKindle の位置No.99-100", "塩の道, 山田花子"],
  [`${WORDS}\n\nReed, Ann. Salt Roads (S.60-61). Kindle-Version.`, `${WORDS}\nS.60-61`, BOOK],
  [`${WORDS}\n\nReed, Ann. Salt Roads . W. W. Tide Inc.. Édition du Kindle.`, WORDS, BOOK],
  [`Hi, I'm reading this book, and wanted to share this quote with you.\n\n"${WORDS}" (from "Salt Roads" by Ann Reed)`, WORDS, BOOK],
  [KINDLE_QUOTE.replaceAll("\n\n", " "), `${WORDS}\n${KINDLE}`, BOOK],
  [KINDLE_QUOTE.replace(/"(.*?)"/g, "«$1»"), `${WORDS}\n${KINDLE}`, BOOK],
  [KINDLE_QUOTE.replace("Ann", 'Ann "Red"'), `${WORDS}\n${KINDLE}`, 'Salt Roads, Ann "Red" Reed'],
  [`"${WORDS}" - "Salt Roads" by Prof. Ann ter Horst ${SHORT}`, `${WORDS}\n${SHORT}`, "Salt Roads, Prof. Ann ter Horst"],
  [APPLE_QUOTE, WORDS, BOOK],
  ["“潮水。”\n\n摘录来自\n\n盐路\n林安\n\n此内容可能受版权保护。", "潮水。", "盐路, 林安"],
  ["「潮水。」\n\n摘錄來自\n鹽路\n林安\n此內容可能受版權保護。", "潮水。", "鹽路, 林安"],
  ["“潮の話。”\n\n抜粋:\n塩の道\n山田花子\nこの素材は著作権で保護されている可能性があります。", "潮の話。", "塩の道, 山田花子"],
  [`„${WORDS}“\n\nAuszug aus\nSalt Roads\nAnn Reed\nDieses Material ist möglicherweise urheberrechtlich geschützt.`, WORDS, BOOK],
  [`“${WORDS}”\n\nFragmento de\nSalt Roads\nAnn Reed\nEs posible que este material esté protegido por copyright.`, WORDS, BOOK],
  [`“${WORDS}”\n\nExcerpt From\nSalt Roads\nThis material may be protected by copyright.`, WORDS, "Salt Roads"],
  ["“潮水不写日记。”\n\n摘录来自\n盐路\n林安\n此材料受版权保护。", "潮水不写日记。", "盐路, 林安"],
  ["“潮水。\n\n日记。”\n\n摘录来自\n盐路\n林安\nhttps://books.apple.com/cn/book/id1\n此材料可能受版权保护。", "潮水。\n\n日记。\nhttps://books.apple.com/cn/book/id1", "盐路, 林安"],
  [`“${WORDS}”\n\nExcerpt From: Ann Reed. “Salt Roads.” Apple Books. `, WORDS, BOOK],
  ["“潮水不写日记。”\n\n摘录来自: 林安. “盐路”。 iBooks.", "潮水不写日记。", "盐路, 林安"],
  ["“潮の話。”\n\n抜粋:: 山田花子  “塩の道”。 Apple Books  ", "潮の話。", "塩の道, 山田花子"],
  ["《盐路》\n\n林安\n1个笔记\n\n第一章\n\n◆ 潮水不写日记。\n\n-- 来自微信读书", "潮水不写日记。\n第一章", "盐路, 林安"],
  ["《盐路》\n\n林安\n2个笔记\n\n第一章\n\n◆ 潮水。\n\n◆ 日记。\n\n-- 来自微信读书", "第一章\n\n◆ 潮水。\n\n◆ 日记。", "盐路, 林安"],
  ["https://example.org/a\n\nSent from Firefox 🦊 Try the mobile browser: https://mzl.la/Ab12", "https://example.org/a", "example.org"],
  ["Rye is back\nSource: Daily Loaf https://search.app/Ab12C", "Rye is back\nhttps://search.app/Ab12C", "Daily Loaf"],
  ["Rye is back\nSource: Daily Loaf\n https://share.google/Ab12\n\nShared via the Google App", "Rye is back\nhttps://share.google/Ab12", "Daily Loaf"],
  ["Rye is back https://search.app/Ab12C\n\nShared via the Google app", "Rye is back\nhttps://search.app/Ab12C", "Reader"],
  ['Watch "Rye in an hour" on YouTube https://youtu.be/Ab12', "Rye in an hour\nhttps://youtu.be/Ab12", "youtube.com"],
  ["Check out @ann’s Tweet: https://twitter.com/ann/status/1?s=09", "@ann\nhttps://twitter.com/ann/status/1?s=09", "x.com"],
  ['Ann Reed on X: "Rye is back" / X https://x.com/ann/status/1', "Rye is back\nAnn Reed\nhttps://x.com/ann/status/1", "x.com"],
  ["From the Breadit community on Reddit: My first rye https://www.reddit.com/r/Breadit/s/A", "My first rye\nBreadit\nhttps://www.reddit.com/r/Breadit/s/A", "reddit.com"],
  ["Here’s a song for you… Low Tide by Ann Reed\nhttps://open.spotify.com/track/A", "Low Tide by Ann Reed\nhttps://open.spotify.com/track/A", "spotify.com"],
  ["[Crumb Talk] Rye: a life\nhttps://podcastaddict.com/crumb/episode/1 via @PodcastAddict", "Rye: a life\nhttps://podcastaddict.com/crumb/episode/1", "Crumb Talk"],
  ["【【烘焙】黑麦面包-哔哩哔哩】 https://b23.tv/Ab12", "【烘焙】黑麦面包\nhttps://b23.tv/Ab12", "bilibili.com"],
  [`37 小林发布了一篇小红书笔记，快来看吧！ 😆 7Cn4GT 😆 ${RED}，复制本条信息，打开【小红书】App查看精彩内容！`, `小林\n${RED}`, "xiaohongshu.com"],
  [`12 【黑麦面包 - 小林 | 小红书 - 你的生活指南】 😆 7Cn4GT 😆 ${RED}`, `黑麦面包 - 小林\n${RED}`, "xiaohongshu.com"],
  [`黑麦面包 ${RED} 复制后打开【小红书】查看笔记！`, `黑麦面包\n${RED}`, "xiaohongshu.com"],
  [`黑麦面包 ${RED}\n戳【小红书】围观这篇内容！`, `黑麦面包\n${RED}`, "xiaohongshu.com"],
  [`黑麦好吃吗？ - 林安的回答 - 知乎\n${ANSWER}`, `黑麦好吃吗？ - 林安的回答\n${ANSWER}`, "zhihu.com"],
  [`黑麦好吃吗？ ${ANSWER} （分享自知乎网）`, `黑麦好吃吗？\n${ANSWER}`, "zhihu.com"],
  [`好吃。\n\n作者：林安\n链接：${ANSWER}\n${RIGHTS}`, `好吃。\n\n作者：林安\n${ANSWER}`, "zhihu.com"],
  [`作者：林安\n链接：${ANSWER}\n${RIGHTS}\n\n好吃。`, `好吃。\n林安\n${ANSWER}`, "zhihu.com"],
  [`${MOON}◆ One\n\n▪ ${WORDS}`, `${WORDS}\nOne`, BOOK],
  [`${MOON}▪ ${WORDS}`, WORDS, BOOK],
  [`${MOON.replace("1", "2")}◆ One\n\n▪ Ebb.\n\n▪ Flow.`, "▪ Ebb.\n\n▪ Flow.\nOne", BOOK],
  [`${MOON.replace("1", "2")}◆ One\n\n▪ Ebb.\n\n◆ Two\n\n▪ Flow.`, "◆ One\n\n▪ Ebb.\n\n◆ Two\n\n▪ Flow.", BOOK],
  [`${MOON.replace("Salt", "Well-Worn - Salt")}▪ ${WORDS}`, WORDS, `Well-Worn - ${BOOK}`],
  [`${MOON.replace(" - Ann Reed", "")}▪ ${WORDS}`, WORDS, "Salt Roads"],
  [`${MOON.replace("Highlight: 1; Note", "高亮: 1; 备注")}▪ ${WORDS}`, WORDS, BOOK],
  [`黑麦面包 ${DOUYIN} 复制此链接，打开【抖音短视频】，直接观看视频！`, `黑麦面包\n${DOUYIN}`, "douyin.com"],
  [`3.21 abc:/ 三步做好黑麦面包 ${DOUYIN} 复制此链接，打开Dou音搜索，直接观看视频！`, `三步做好黑麦面包\n${DOUYIN}`, "douyin.com"],
  [`8.02 :3pm Qrs:/ b@D.fg 02/11 3 步做面包 # 烘焙 ${DOUYIN} 复制此链接，打开抖音搜索，直接观看视频！`, `3 步做面包 # 烘焙\n${DOUYIN}`, "douyin.com"],
  [`1.50 复制打开抖音，看看【小林的作品】黑麦面包 ${DOUYIN} b@D.fg Qrs:/ 02/11 `, `黑麦面包\n小林\n${DOUYIN}`, "douyin.com"],
])("a known form gives its passage, then its link: %j", (text, body, source) => {
  expect(parseShare({ text, sender: "Reader" })).toEqual({ body, source, wasCut: false });
  expect(asShared({ text })).toBe(text.trim());
});

// biome-ignore format: one share a row
test.each([
  [`For the talk:\n${KINDLE_QUOTE}`, BOOK],
  [`${KINDLE_QUOTE}\nUse this in the talk`, BOOK],
  [`${APPLE_QUOTE}\nI doubt it.`, BOOK],
  [`"${WORDS}" (from "Salt Roads" by Ann Reed)\n\nRead it: https://a.example/1`, BOOK],
  [`"${WORDS}" - "Salt Roads" by Ann Reed\nhttps://a.example/1`, BOOK],
  [`"Be kind" - "Salt Roads" by Ann Reed, which I read last summer. ${SHORT}`, "Reader"],
  [`"Be kind" - "Salt Roads" by Ann Reed. Loved It! https://blog.example.org/p`, "blog.example.org"],
  [`"${WORDS}" - "Salt Roads" by Ann Reed ${SHORT} so good`, BOOK],
  [`"${WORDS}" - "Salt Roads" by Ann Reed\nRead again\n${SHORT}`, BOOK],
  [`"${WORDS}" - "Salt Roads" by Ann Reed`, BOOK],
  [`"${WORDS}" - "Salt Roads" by Ann Reed 😍 ${SHORT}`, "Reader"],
  [`"潮水。" - "盐路" by 林安 我很喜欢这本书 ${SHORT}`, "Reader"],
  [`${WORDS}\n\nReed, Ann. Salt Roads (p. 3). I loved this one. Low Tide. Kindle Edition.`, "Reader"],
  ["Rye is back\nSource: Daily Loaf https://search.app/Ab12C\nTry it", "Daily Loaf"],
  ["Source: Daily Loaf  https://search.app/Ab12C", "Daily Loaf"],
  ["Crumb Talk: Rye\n\nEpisode webpage: https://a.example/1\n\nMedia file: https://b.example/1.mp3", "Crumb Talk"],
  ["Rye is back\nSource: my aunt https://example.org/rye", "example.org"],
  ['"Rye is back" https://example.org/rye', "example.org"],
  [`黑麦面包 ${RED} 我在【小红书】看到的`, "xiaohongshu.com"],
  [`黑麦面包 ${RED} 复制后打开【小红书】查看笔记！周末做`, "xiaohongshu.com"],
  ["【黑麦面包-哔哩哔哩】 https://b23.tv/Ab12 周末做", "bilibili.com"],
  [`“${WORDS}”\n\n— Salt Roads by Ann Reed\n${SHORT}`, BOOK],
  [`“${WORDS}”\n\n― Stand by Me by Ann Reed ${SHORT}`, "Stand by Me, Ann Reed"],
  [`“${WORDS}”\n\n— Salt Roads by Ann Reed\nhttps://example.org/p`, "example.org"],
  [`3.21 周末做 ${DOUYIN}`, "douyin.com"],
])("where words could be a person's own, nothing is dropped or moved: %j", (text, source) => {
  expect(parseShare({ text, sender: "Reader" })).toEqual({ body: text, source, wasCut: false });
});

test("a page that mentions a book is the source", () => {
  const text = '"Be kind" - "Salt Roads" by Ann Reed, which I read last summer.';
  const url = "https://blog.example.org/p";
  expect(parseShare({ text, url })).toMatchObject({
    body: `${text}\n${url}`,
    source: "blog.example.org",
  });
});

test("a form is read across the title, the text and the url", () => {
  const video = "https://youtu.be/Ab12";
  expect(parseShare({ title: 'Watch "Rye" on YouTube', text: video }).body).toBe(`Rye\n${video}`);
  expect(parseShare({ text: `"${WORDS}" - "Salt Roads" by Ann Reed`, url: SHORT })).toMatchObject({
    body: `${WORDS}\n${SHORT}`,
    source: BOOK,
  });
});

test("a title goes only if it names the app or the book again", () => {
  const bodyWith = (title) => parseShare({ title, text: KINDLE_QUOTE }).body;
  expect(bodyWith("Kindle")).toBe(`${WORDS}\n${KINDLE}`);
  expect(bodyWith("A quote from Salt Roads")).toBe(`${WORDS}\n${KINDLE}`);
  expect(bodyWith("Salt Roads for the talk")).toContain("Salt Roads for the talk");
  expect(bodyWith("For the talk")).toBe(`${WORDS}\nFor the talk\n${KINDLE}`);
});

test("a url that a form keeps is not repeated", () => {
  const [text, url] = ["Crumb Talk: Rye\nEpisode webpage:", "https://a.example/1"];
  expect(parseShare({ text, url }).body).toBe(`${text}\n${url}`);
});
