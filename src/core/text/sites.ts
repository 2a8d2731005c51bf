import { type Address, readAddress, withoutEscapes } from "./address";
import { eachWebLink } from "./links";

const hosts = (list: string): string[] => list.trim().split(/\s+/);

/** Hosts whose links can lead anywhere. Their subdomains count too. */
const REDIRECTORS = new Set(
  hosts(`
    a.co amzn.asia amzn.eu amzn.to app.link apple.co apple.news bit.do bit.ly bitly.com bl.ink
    buff.ly clck.ru cutt.ly dlvr.it dub.sh dwz.cn eepurl.com feedproxy.google.com flip.it g.co
    goo.gl href.li ht.ly ift.tt is.gd j.mp lihi.cc lnk.to lnkd.in mzl.la onelink.me ow.ly page.link
    pocket.co pse.is rb.gy rebrand.ly reurl.cc s.id search.app search.app.goo.gl shar.es
    share.google short.gy shorturl.at suo.im t.cn t.co t.ly tiny.cc tinyurl.com trib.al url.cn v.gd
    vk.cc wp.me x.gd zpr.io`),
);

/** Each site with its other domains and short links. Their subdomains count too. */
const OTHER_DOMAINS: Record<string, string> = {
  "bilibili.com": "bilibili.com b23.tv bili2233.cn",
  "douyin.com": "douyin.com iesdouyin.com",
  "facebook.com": "facebook.com fb.com fb.me fb.watch",
  "instagram.com": "instagram.com instagr.am",
  "maps.google.com": "maps.app.goo.gl",
  "nytimes.com": "nyti.ms",
  "pinterest.com": "pinterest.com pin.it",
  "pocketcasts.com": "pocketcasts.com pca.st",
  "reddit.com": "reddit.com redd.it",
  "spotify.com": "spotify.com spotify.link spoti.fi spotify.app.link",
  "tiktok.com": "tiktok.com",
  "weibo.com": "weibo.com weibo.cn",
  "x.com": "x.com twitter.com",
  "xiaohongshu.com": "xiaohongshu.com xhslink.com xhslink.cn",
  "youtube.com": "youtube.com youtu.be youtube-nocookie.com",
  "zhihu.com": "zhihu.com zhi.hu",
};
const SITE_BY_DOMAIN = new Map(
  Object.entries(OTHER_DOMAINS).flatMap(([site, list]) => hosts(list).map((host) => [host, site])),
);

/** Pages that only pass a reader on, to an address in one of their parameters. */
const EXIT_PAGES =
  /^(?:google\.[a-z.]+\/url|lm?\.(?:facebook|instagram|messenger)\.com\/|link\.(?:zhihu\.com|juejin\.cn|csdn\.net)\/|out\.reddit\.com\/|youtube\.com\/redirect|[\w.]+\.safelinks\.protection\.outlook\.com\/)/;
const DESTINATION = /^(?:q|u|url|target)=(https?[:%].+)/i;

/** Google's copies of other sites' pages, whose paths end in the page's own address. */
const COPIED_PAGE = /^(?:google\.[a-z.]+\/amp|[\w-]+\.cdn\.ampproject\.org\/[cv])\/(?:s\/)?(.+)/;

/** "m." and the like, first or after a language as in "en.m.wikipedia.org". */
const EDITION = /(?<=^|\.)(?:m|mobile|amp|wap)\.(?=[^.]+\.)(?!com?\.[^.]+$)/;

function destinationOf(address: Address): Address | null {
  const page = address.host + address.path;
  const copied = COPIED_PAGE.exec(page)?.[1];
  if (copied) return readAddress(copied);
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
