import { languagesFor } from "./scripts";

export interface Voice {
  /** Absent where naming the language is enough, and the system then uses the one preferred. */
  id?: string;
  /** A BCP 47 tag. */
  language: string;
  /** Where the text is turned into sound. */
  runs: "on device" | "on a server" | "unknown";
  isDefault: boolean;
}

/** Codes that speech engines still use for languages that are known by another. */
const USUAL_CODES: Record<string, string> = { cmn: "zh", in: "id", iw: "he", no: "nb", tl: "fil" };

/** The language and region of a tag such as "zh-Hans-CN", or "en_US" as some engines write it. */
export function splitTag(tag: string): { language: string; region?: string } {
  const [code = "", ...rest] = tag.toLowerCase().split(/[-_]/);
  const region = rest.find((part) => /^([a-z]{2}|\d{3})$/i.test(part));
  return { language: USUAL_CODES[code] ?? code, region: region?.toUpperCase() };
}

/** A voice that runs on a server would be sent the note. */
function privateVoices(voices: Voice[]): Voice[] {
  return voices.filter((voice) => voice.runs !== "on a server");
}

/** The languages that notes can be read in. */
export function voiceLanguages(voices: Voice[]): string[] {
  return [...new Set(privateVoices(voices).map((voice) => voice.language))];
}

function best(voices: Voice[], region?: string): Voice | undefined {
  const rank = (voice: Voice): number =>
    4 * Number(voice.runs === "on device") +
    2 * Number(splitTag(voice.language).region === region) +
    Number(voice.isDefault);
  return privateVoices(voices).sort((a, b) => rank(b) - rank(a))[0];
}

/** A voice for the language of `tag`: one known to be on the device first, then by region. */
export function voiceFor(voices: Voice[], tag: string): Voice | undefined {
  const { language, region } = splitTag(tag);
  const speakers = voices.filter((voice) => splitTag(voice.language).language === language);
  return best(speakers, region);
}

function voiceOfRegion(voices: Voice[], tag: string): Voice | undefined {
  const { region } = splitTag(tag);
  return voiceFor(
    voices.filter((voice) => !region || splitTag(voice.language).region === region),
    tag,
  );
}

/** With no language chosen, the note's script decides. */
function voiceForText(voices: Voice[], text: string, deviceLanguage: string): Voice | undefined {
  const { language, region = "" } = splitTag(deviceLanguage);
  return languagesFor(text, language)
    .map((candidate) => voiceFor(voices, `${candidate}-${region}`))
    .find(Boolean);
}

export interface VoiceRequest {
  text: string;
  /** A BCP 47 tag, or "" when none is chosen. */
  language: string;
  deviceLanguage: string;
}

/** Always names a voice if one is private, because the system's own default may run on a server. */
export function chooseVoice(
  voices: Voice[],
  { text, language, deviceLanguage }: VoiceRequest,
): { voice: Voice | undefined; isWanted: boolean } {
  const wanted = language
    ? voiceOfRegion(voices, language)
    : voiceForText(voices, text, deviceLanguage);
  const voice =
    wanted ?? voiceFor(voices, language) ?? voiceFor(voices, deviceLanguage) ?? best(voices);
  return { voice, isWanted: wanted !== undefined };
}
