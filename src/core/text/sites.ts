import { type Address, readAddress, withoutEscapes } from "./address";
import { eachWebLink } from "./links";
import { anyOf } from "./patterns";

const hosts = (list: string): string[] => list.trim().split(/\s+/);

/** Hosts whose links can lead anywhere. Their subdomains count too. */
const REDIRECTORS = new Set(
  hosts(`
    a.co aka.ms amzn.asia amzn.eu amzn.in amzn.to app.link apple.co apple.news bit.do bit.ly
    bitly.com bl.ink buff.ly clck.ru cutt.ly dlvr.it dub.sh dwz.cn eepurl.com feedproxy.google.com
    flip.it g.co goo.gl href.li ht.ly hubs.la hubs.ly ift.tt is.gd j.mp lihi.cc list-manage.com
    lnk.to lnkd.in mzl.la news.google.com onelink.me ow.ly page.link pocket.co pse.is rb.gy
    rebrand.ly reurl.cc s.id search.app shar.es share.google short.gy shorturl.at suo.im t.cn t.co
    t.ly tiny.cc tinyurl.com trib.al url.cn urlz.fr v.gd vk.cc w.wiki wp.me x.gd zpr.io`),
);

/** Each site with its other domains and short links. Their subdomains count too. */
const OTHER_DOMAINS: Record<string, string> = {
  "163.com": "3g.163.com",
  "bbc.com": "bbc.com bbc.co.uk bbc.in",
  "bilibili.com": "bilibili.com b23.tv bili2233.cn",
  "cnn.com": "cnn.com cnn.it",
  "douban.com": "douban.com douc.cc",
  "douyin.com": "douyin.com iesdouyin.com",
  "economist.com": "econ.st",
  "facebook.com": "facebook.com fb.com fb.me fb.watch",
  "flickr.com": "flic.kr",
  "ft.com": "on.ft.com",
  "instagram.com": "instagram.com instagr.am",
  "linkedin.com": "linkedin.com",
  "maps.google.com": "maps.app.goo.gl",
  "medium.com": "link.medium.com",
  "naver.com": "naver.me",
  "nytimes.com": "nyti.ms",
  "pinterest.com": "pinterest.com pin.it",
  "pocketcasts.com": "pocketcasts.com pca.st",
  "reddit.com": "reddit.com redd.it",
  "reuters.com": "reut.rs",
  "soundcloud.com": "soundcloud.com",
  "spotify.com": "spotify.com spotify.link spoti.fi spotify.app.link",
  "theguardian.com": "gu.com",
  "threads.com": "threads.com threads.net",
  "tiktok.com": "tiktok.com",
  "washingtonpost.com": "wapo.st",
  "weibo.com": "weibo.com weibo.cn",
  "wsj.com": "on.wsj.com",
  "x.com": "x.com twitter.com",
  "xiaohongshu.com": "xiaohongshu.com xhslink.com xhslink.cn",
  "youtube.com": "youtube.com youtu.be youtube-nocookie.com",
  "zhihu.com": "zhihu.com zhi.hu",
};
const SITE_BY_DOMAIN = new Map(
  Object.entries(OTHER_DOMAINS).flatMap(([site, list]) => hosts(list).map((host) => [host, site])),
);

/** Pages that only pass a reader on, to an address in one of their parameters. */
const EXIT_PAGES = anyOf(
  /^(?:google\.(?:com?\.)?[a-z]{2,3}\/url|duckduckgo\.com\/l\/|(?:m\.)?youtube\.com\/redirect)/,
  /^lm?\.(?:facebook|instagram|messenger|threads)\.(?:com|net)\//,
  /^link\.(?:zhihu\.com|juejin\.cn|csdn\.net)\//,
  /^(?:out\.reddit|t\.umblr|away\.vk|[\w.]+\.safelinks\.protection\.outlook)\.com\//,
);
const DESTINATION = /^(?:q|u|uddg|url|target|to|z)=(https?[:%].+)/i;

/** Google's copies of other sites' pages, whose paths end in the page's own address. */
const COPIED_PAGE =
  /^(?:google\.(?:com?\.)?[a-z]{2,3}\/amp|[\w-]+\.cdn\.ampproject\.org\/[cv])\/(?:s\/)?(.+)/;

/** Substack's app shares a newsletter's pages under one host for all newsletters. */
const NEWSLETTER = /^open\.substack\.com\/pub\/([\w-]+)/;

/** "m." and the like, first or after a language as in "en.m.wikipedia.org". */
const EDITION = /(?<=^|\.)(?:m|mobile|amp|wap|touch)\.(?=[^.]+\.)(?!com?\.[^.]+$)/;

function destinationOf(address: Address): Address | null {
  const page = address.host + address.path;
  const copied = COPIED_PAGE.exec(page)?.[1];
  if (copied) return readAddress(copied);
  const newsletter = NEWSLETTER.exec(page)?.[1];
  if (newsletter) return readAddress(`${newsletter}.substack.com`);
  if (!EXIT_PAGES.test(page)) return address;
  const target = address.parameters.map((pair) => DESTINATION.exec(pair)?.[1]).find(Boolean);
  return target ? readAddress(withoutEscapes(target)) : null;
}

/** The one name of the site that `url` is on, such as "youtube.com". Null for a redirector. */
export function siteOf(url: string): string | null {
  const address = readAddress(url);
  const host = address && destinationOf(address)?.host;
  if (!host) return null;
  const labels = host.split(".");
  for (const index of labels.keys()) {
    const domain = labels.slice(index).join(".");
    const site = SITE_BY_DOMAIN.get(domain);
    if (site) return site;
    if (REDIRECTORS.has(domain)) return null;
  }
  return host.replace(EDITION, "");
}

/** The site of the first link in `text` that has one. */
export function firstSite(text: string): string | null {
  for (const { href } of eachWebLink(text)) {
    const site = siteOf(href);
    if (site) return site;
  }
  return null;
}
