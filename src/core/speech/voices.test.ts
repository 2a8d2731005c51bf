import { chooseVoice } from "./voices";

const voices = [
  { id: "en-us-x-sfg-local", language: "en-US", runs: "on device" },
  { id: "en-GB-language", language: "en-GB", runs: "unknown" },
  { id: "en-au-x-aua-network", language: "en-AU", runs: "on a server" },
  { id: "cmn-cn-x-ssa-local", language: "cmn-CN", runs: "on device" },
  { id: "ja-jp-x-htm-local", language: "ja-JP", runs: "on device" },
  { id: "ru-ru-x-dfc-local", language: "ru-RU", runs: "on device" },
  { id: "uk-ua-x-hfd-local", language: "uk-UA", runs: "on device" },
].map((voice) => ({ ...voice, isDefault: false }));

test.each([
  ["en-GB", "en-US", "Rye", "en-GB", true],
  ["en-AU", "ru-RU", "Rye", "en-US", false],
  ["zh-CN", "en-US", "Rye", "cmn-CN", true],
  ["en-US", "en-US", "潮水不写日记", "en-US", true],
  ["", "en-US", "潮水不写日记。", "cmn-CN", true],
  ["", "en-US", "我在用 React Native 写应用", "cmn-CN", true],
  ["", "en-US", "The word 茶 travelled by land and by sea", "en-US", true],
  ["", "en-US", "潮は日記をつけない", "ja-JP", true],
  ["", "ja-JP", "東京駅", "ja-JP", true],
  ["", "en-US", "Хлеб и соль", "ru-RU", true],
  ["", "uk-UA", "Хліб і сіль", "uk-UA", true],
  ["", "zh-Hans-CN", "Tides keep no diary", "en-US", true],
  ["", "zh-Hans-CN", "12:30", "cmn-CN", true],
  ["", "en-US", "바다는 일기를 쓰지 않는다", "en-US", false],
])(
  "with %j chosen on a %s phone, %j is read in %s",
  (language, deviceLanguage, text, spoken, isWanted) => {
    expect(chooseVoice(voices, { text, language, deviceLanguage })).toMatchObject({
      voice: { language: spoken },
      isWanted,
    });
  },
);
