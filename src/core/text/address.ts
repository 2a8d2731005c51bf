import { toASCII, toUnicode } from "punycode/";
import { anyOf } from "./patterns";

export interface Address {
  /** In lower case, without "www.", and in its own script unless that could pass for another host. */
  host: string;
  /** With its colon, or "". */
  port: string;
  path: string;
  /** Each `name=value` as it was written. */
  parameters: string[];
  fragment: string;
}

// Browsers read a backslash as a slash, so "a.org\@b.org" is on a.org.
const PARTS =
  /^(?:https?:\/\/(?:[^/\\?#]*@)?|(?=[^/:]+\.))(\[[\da-f:]+\]|[^\s/\\?#:@]+)(?:(:\d+)|:)?([/\\][^?#]*)?(?:\?([^#]*))?(?:#(.*))?$/is;

const LONGEST_HOST = 253;

/** The names that nobody would take for one in plain Latin letters. Each is in a single script. */
const UNMISTAKABLE = anyOf(
  // Latin with accents that show. Left out are the dotless i, dots below, and small capitals.
  /^[a-z\dß-öø-ÿāăąćčďđēėęěğīłńňōőœřśşšťūůűźżžșț-]+$/,
  // Cyrillic or Greek, with a letter that Latin has nothing like.
  /^(?=.*[бджзийлфцчшщыэюя])[а-яёєіїґ\d-]+$/,
  /^(?=.*[δζθλξπσςφψ])[ά-ώ\d-]+$/,
  // Chinese, Japanese or Korean, but no stroke beside Latin that reads as a slash or a hyphen.
  /^(?!.*(?:[a-z\d][ノソゾンー一丨丶丿乀乁]|[ノ一丨丶丿乀乁][a-z\d]))[a-z\dぁ-ゖァ-ヺー々一-鿿가-힣-]+$/,
  // Hebrew, Arabic, Devanagari or Thai.
  /^(?:[א-ת\d-]+|[ء-يپچژکگی\d-]+|[\u0900-\u0963\d-]+|[\u0e01-\u0e4e\d-]+)$/,
);

/** One name between a host's dots: in its own script if that is safe, and otherwise as "xn--…". */
function safeName(name: string): string {
  try {
    const own = toUnicode(name);
    // "xn--apple-" decodes to "apple", which is another name.
    const isGenuine = own === name || toASCII(own) === name;
    return isGenuine && UNMISTAKABLE.test(own) ? own : toASCII(name);
  } catch {
    // Not valid Punycode, so it is shown as it was written.
    return name;
  }
}

function safeHost(host: string): string {
  if (!/xn--|[^ -~]/i.test(host)) return host.toLowerCase();
  return host.normalize("NFKC").toLowerCase().split(/[.。]/).map(safeName).join(".");
}

/** The parts of a web address, with or without its "https://". Null for anything else. */
export function readAddress(url: string): Address | null {
  const [, host, port = "", path = "", query, fragment = ""] = PARTS.exec(url) ?? [];
  if (!host || host.length > LONGEST_HOST) return null;
  return {
    host: safeHost(host).replace(/^www\d?\.(?=.+\.)|\.$/g, ""),
    port,
    path,
    parameters: query ? query.split("&") : [],
    fragment,
  };
}

/** "%E9%BB%91" as "黑". Escapes that are broken, or that hide a control character, stay. */
export function withoutEscapes(part: string): string {
  try {
    const readable = decodeURIComponent(part);
    return /[\p{Cc}\p{Bidi_Control}]/u.test(readable) ? part : readable;
  } catch {
    return part;
  }
}
