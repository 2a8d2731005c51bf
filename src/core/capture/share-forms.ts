import { anyOf } from "../text/patterns";

/**
 * What apps send, word for word. The first form that fits a whole text is used.
 *
 * A space stands for any white space or none, and "\n" for one or more line breaks. Quotes, dashes,
 * colons and brackets stand for all their shapes. `{name?}` is a slot that may be empty.
 */
export interface ShareForm {
  text: string;
  /** What the link must hold, where the wording alone could be a person's own. */
  link?: RegExp;
  /** The form only names the work, since a person's own words could stand in its title's place. */
  keepsText?: boolean;
}

export const AMAZON = /^https?:\/\/(?:a\.co|amzn\.\w+|\w+\.amazon\.[a-z.]+)\//;
const DOUYIN = /^https?:\/\/\w+\.(?:ies)?douyin\.com\//;
const GOOGLE_APP = /^https:\/\/(?:search\.app|share\.google)\b/;
const RED_NOTE = /^https?:\/\/(?:xhslink\.\w+|www\.xiaohongshu\.com)\//;
const ZHIHU = /^https?:\/\/(?:\w+\.zhihu\.com|zhi\.hu)\//;

// biome-ignore format: one form a line
export const SHARE_FORMS: ShareForm[] = [
  // Kindle
  { text: `I thought of you when I read this quote from "{title}" by {author} - "{words}" {advert} {link}` },
  { text: `I think you might like this book - "{title}" by {author}. {advert} {link}` },
  { text: `この本を{number}%読みました。あなたも気に入るかもしれません - "{title}" ({author} 著) {advert} {link}` },
  { text: `あなたもこの本が気に入るかもしれません。"{title}" ({author} 著) {advert} {link}` },
  { text: `"{words}" - "{title}" by {names} {advert?} {link}`, link: AMAZON },
  { text: `"{words}" (from "{title}" by {author}) {advert?} {link?}`, link: AMAZON },
  { text: `{greeting}\n"{words}" (from "{title}" by {author}) {advert?} {link?}`, link: AMAZON },
  { text: "{words}\n{cited}. {title} ({page}). {publisher?} {edition}." },
  { text: "{words}\n{cited}. {title}{noPage} {publisher?} {edition}." },

  // Apple Books
  { text: `"{words}"\n{excerpt}\n{title}\n{link?} {copyright}` },
  { text: `"{words}"\n{excerpt}\n{title}\n{author}\n{link?} {copyright}` },
  { text: `"{words}"\n{excerpt}\n{title}\n{names}` },
  { text: `"{words}"\n{excerpt}: {author}{stop?} "{title}{stop?}"{stop?} {books}{stop?} {link?}` },

  // Moon+ Reader
  { text: "{title}{beforeAuthor}{author?} {highlightCounts}\n{rule}\n{onlyChapter} {byline}\n{onlyHighlight?} {words}" },
  { text: "{title}{beforeAuthor}{author?} {highlightCounts}\n{rule}\n{onlyHighlight?} {words}" },

  // WeChat Read
  { text: "《{title}》\n{author}\n1个笔记\n{byline}\n◆ {words}\n-- 来自微信读书" },
  { text: "《{title}》\n{author}\n{number}个笔记\n{words}\n-- 来自微信读书" },

  // Chrome's selection, Firefox and the Google app
  { text: `"{words}" {link}`, link: /:~:text=/ },
  { text: "{link} Sent from Firefox 🦊 Try the mobile browser: {code}" },
  { text: "{words}\nSource: {title} {link} {viaGoogle?}", link: GOOGLE_APP },
  { text: "{words} {link} {viaGoogle}", link: GOOGLE_APP },

  // YouTube, X and Reddit
  { text: `Watch "{words}" on YouTube {link}` },
  { text: "Check out {byline}'s Tweet: {link}", link: /\/status\// },
  { text: `{byline} on X: "{words}" / X {link}` },
  { text: "From the {byline} community on Reddit: {words} {link}" },

  // Spotify, Podcast Addict and AntennaPod
  { text: "Here's a song for you… {words} {link}", link: /spotify/ },
  { text: "[{title}] {words} {link} via @PodcastAddict" },
  { text: "{title}: {words}\nMedia file: {link}", keepsText: true },
  { text: "{title}: {words}\nEpisode webpage: {link}", keepsText: true },

  // Bilibili
  { text: "【{words}-哔哩哔哩】 {link}" },

  // Douyin
  { text: "{douyinNumber?} {douyinCode?} 复制打开抖音，看看【{byline}的{douyinPost}】{words} {link} {douyinCode?} {openDouyin?}", link: DOUYIN },
  { text: "{douyinNumber?} {douyinCode} {words} {link} {openDouyin?}", link: DOUYIN },
  { text: "{words} {link} {openDouyin}", link: DOUYIN },

  // Xiaohongshu
  { text: "{number} {byline}发布了一篇小红书笔记，快来看吧！ 😆 {code} 😆 {link}{openRedNote}" },
  { text: "{number?} 【{words} | 小红书 - 你的生活指南】 😆 {code} 😆 {link}{openRedNote?}" },
  { text: "{words} {link}{openRedNote}", link: RED_NOTE },

  // Zhihu
  { text: "{words} - 知乎 {link}", link: ZHIHU },
  { text: "{words} {link} (分享自知乎网)", link: ZHIHU },
  { text: "{words} 链接: {link} 来源: 知乎 {rights}" },
  { text: "作者: {byline} 链接: {link} 来源: 知乎 {rights} {words}" },
];

/** What the slots that are kept can hold, besides `{words}`, which holds anything. */
export const KEPT_SLOTS: Record<string, RegExp> = {
  title: /\S.{0,300}?/,
  author: /(?!https?:)\S(?:[^\n"“”]| ["“]\w{1,20}["”] ){0,200}?/,
  /** An author with nothing fixed after it, so that a person's remark could pass for one. */
  names: /[^\s"“”][^\n"“”]{0,200}?/,
  /**
   * An author that ends at a full stop, other than an initial's. Asking for "Kindle" first spares
   * trying every full stop of every other line.
   */
  cited: /(?=.{0,700}Kindle)\S.{0,200}?(?<!\b[A-Z])/,
  byline: /\S.{0,100}?/,
  page: /(?:pp?\.|pág\.|S\.|Kindle[ -]?(?:Locations?|Positionen|位置|の位置No\.)) ?[\divxlc-]{1,20}/,
  link: /(?<![\w/=])https?:\/\/[^\s，。（]{1,4000}(?![^\s，。（])/,
};

/** The sender's own wording, where it varies. */
export const DROPPED_SLOTS: Record<string, RegExp> = {
  number: /\d{1,5}/,
  code: /[!-~]{1,60}/,
  stop: /[.。]/,
  /** One sentence, so that a person's remark before it is not taken for a part of it. */
  publisher: /(?:.(?<![a-z]{3}\. )){1,80}\./,
  /** The full stop after a title that has no page, which Kindle sets off by a space. */
  noPage: / \.|(?<=\))\./,
  greeting:
    /Hi, I['’]m reading this book, and wanted to share this quote with you\.|嗨，我正在读这本书，想跟您分享一句名言。/,
  advert: /Start reading (?:it|this book) for free:|こちらから無料で読み始められます:/,
  edition: /Kindle (?:Edition|版本?)|Kindle-Version|(?:Edição do|Edición de|Édition du) Kindle/,
  excerpt: /Excerpt [Ff]rom|摘录来自|摘錄來自|抜粋:|Auszug aus|Fragmento de/,
  copyright: anyOf(
    /This material may be protected by copyright\.?/,
    /此(?:材料|内容)(?:可能)?受版权保护。?/,
    /此內容可能受版權保護。?/,
    /この素材は著作権で保護されている可能性があります。?/,
    /Dieses Material ist möglicherweise urheberrechtlich geschützt\.?/,
    /Es posible que este material esté protegido por copyright\.?/,
  ),
  books: /Apple\sBooks|iBooks/,
  /** The last dash of the line, since a title can have its own. A book may have no author. */
  beforeAuthor: / - (?!.{0,300} - )|(?= \([^()\n]{1,70}\)\s{0,8}─)/,
  /** "(Highlight: 1; Note: 0)", in any language. */
  highlightCounts: /\([^\d()\n]{1,24}[:：] ?\d{1,5}[;；][^\d()\n]{1,24}[:：] ?\d{1,5}\)/,
  rule: /─{5,60}/,
  onlyChapter: /◆(?![\s\S]*◆)/,
  onlyHighlight: /▪\ufe0f?(?![\s\S]*▪)/,
  douyinNumber: /\d{1,2}\.\d{1,2}/,
  /** A few scraps in any order, such as "06/30 a@B.cd efg:/ :9pm". One always ends in ":/". */
  douyinCode:
    /(?=[ -~]{0,24}:\/(?!\/))(?:(?:\d\d\/\d\d|\w@\w\.\w\w|\w{2,3}:\/|:\d{1,2}[ap]m)(?: +|$)){1,4}/,
  douyinPost: /(?:图文)?作品/,
  openDouyin:
    /[复復複][制製]此[链鏈]接[，,] ?打[开開]【?(?:Dou音|抖音)(?:搜索|短视频)?】?[，,] ?直接[观觀]看[视視][频頻][！!]?/,
  viaGoogle: /Shared via the Google [Aa]pp/,
  rights: /著作权归作者所有。商业转载请联系作者获得授权，非商业转载请注明出处。/,
  /** Xiaohongshu words this anew each time, always around its name and what to do with the text. */
  openRedNote:
    /[\s，]{1,4}(?=\S{0,20}(?:复制|口令|前往|跳转|戳|存好|候着))[^\s。！]{0,16}【小红书】[^\s。！~]{0,12}[。！~]?/,
};
