import { toUnicode } from "punycode/";

export interface Address {
  /** In lower case and in its own script, without "www.". */
  host: string;
  path: string;
  /** Each `name=value` as it was written. */
  parameters: string[];
  fragment: string;
}

// Browsers read a backslash as a slash, so "a.org\@b.org" is on a.org.
const PARTS =
  /^(?:https?:\/\/(?:[^/\\?#]*@)?|(?=[^/:]+\.))(\[[\da-f:]+\]|[^\s/\\?#:@]+)(?::\d*)?([/\\][^?#]*)?(?:\?([^#]*))?(?:#(.*))?$/is;

const LONGEST_HOST = 253;

function inOwnScript(host: string): string {
  try {
    return toUnicode(host);
  } catch {
    // Not valid Punycode, so it is shown as it was written.
    return host;
  }
}

/** The parts of a web address, with or without its "https://". Null for anything else. */
export function readAddress(url: string): Address | null {
  const [, host, path = "", query, fragment = ""] = PARTS.exec(url) ?? [];
  if (!host || host.length > LONGEST_HOST) return null;
  return {
    host: inOwnScript(host.toLowerCase()).replace(/^www\d?\.(?=.+\.)|\.$/g, ""),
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
