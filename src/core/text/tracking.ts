import { readAddress } from "./address";
import { replaceLinks } from "./links";

/** Parameters that say who passed a link on, and not which page it is. */
const TRACKING =
  /^(?:(?:utm|at|mc|pk|mtm|hsa|xsec|vero|oly|share|sharer)_\w+|\w*clid|[gw]braid|_ga|_gl|_hs\w+|igsh(?:id)?|mibextid|mkt_tok|ncid|ocid|cmp(?:id)?|ref_\w*|si|smid|spm(?:_id_from)?|srsltid|vd_source)(?:=|$)/i;

/** Names that track on these hosts, and may name the page on another. */
const TRACKING_BY_HOST: [host: RegExp, parameter: RegExp][] = [
  [/(?:^|\.)(?:x|twitter)\.com$/, /^[st]=/],
  [/(?:^|\.)(?:youtube\.com|youtu\.be)$/, /^(?:feature|pp|is)=/],
  [/(?:^|\.)amazon\.[a-z.]+$/, /^(?:id|ref|tag|reshare\w+)=/],
  [/(?:^|\.)spotify\.com$/, /^(?:context|nd|dlsi)=/],
  [/(?:^|\.)substack\.com$/, /^(?:r|triedRedirect)=/],
  [/(?:^|\.)reddit\.com$/, /^(?:rdt|ref)=/],
  [/(?:^|\.)linkedin\.com$/, /^(?:rcm|trk|trackingId)=/],
  [/(?:^|\.)threads\.(?:com|net)$/, /^(?:xmt|slof)=/],
  [/(?:^|\.)nytimes\.com$/, /^(?:unlocked_article_code|referringSource|sgrp)=/],
  [/(?:^|\.)tiktok\.com$/, /^(?!q=)/],
  [/(?:^|\.)medium\.com$/, /^source=/],
  [/(?:^|\.)(?:bilibili\.com|b23\.tv)$/, /^(?![pt]=|keyword=|bvid=|aid=)/],
  [/(?:^|\.)xiaohongshu\.com$/, /^(?!keyword=)/],
  [/(?:^|\.)douban\.com$/, /^(?:dt_\w+|_dtcc|_i|_spm_id|from|source)=/],
  [
    /(?:^|\.)weibo\.c(?:om|n)$/,
    /^(?:\w*from|pagetype|sourcetype|wm|wvr|mod|luicode|lfid|refer_flag|s_\w+)=/i,
  ],
  [/^mp\.weixin\.qq\.com$/, /^(?:chksm|scene|srcid|mpshare)=/],
];

/** The parameters of `href` that tell one page from another. */
export function pageParameters(href: string): string[] {
  const { host = "", parameters = [] } = readAddress(href) ?? {};
  const ofHost = TRACKING_BY_HOST.find(([hosts]) => hosts.test(host))?.[1];
  return parameters.filter((pair) => pair !== "" && !TRACKING.test(pair) && !ofHost?.test(pair));
}

/** Equal for two texts that differ only in their links' tracking parameters. */
export function withoutTracking(text: string): string {
  return replaceLinks(text, (href) =>
    href.replace(/^([^?#]*)\??[^#]*/, (_, page) => `${page}?${pageParameters(href).join("&")}`),
  );
}
