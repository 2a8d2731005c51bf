import { sourceShortener } from "./short-sources";

const shortNames = (sources: string[]) => sources.map(sourceShortener(sources));

test.each([
  [
    "The Blank Slate: The Modern Denial of Human Nature, Steven Pinker",
    "The Blank Slate, Steven Pinker",
  ],
  ["Salt Roads (Harbour Classics, Book 2) [Illustrated], Ann Reed", "Salt Roads, Ann Reed"],
  ["Salt Roads (Tides: The Series (2nd ed.)), Ann Reed", "Salt Roads, Ann Reed"],
  ["Salt, Tar, and Rope: How Ports Grew Rich, Ann Reed", "Salt, Tar, and Rope, Ann Reed"],
  [
    "Drift: On Wind, Water, and Luck, Ann H. Reed, Bo van der Lin",
    "Drift, Ann H. Reed, Bo van der Lin",
  ],
  ["Drift: Letters from a Small Boat, Amos Lee Reed, Jr.", "Drift, Amos Lee Reed, Jr."],
  ["Drift: A Long Essay on Wind, Water, and Luck", "Drift"],
  ["Drift: Letters from a Very Small Boat, bell hooks", "Drift, bell hooks"],
  ["Drift — Letters from a Small Boat, Ann Reed", "Drift, Ann Reed"],
  ["Drift: Letters from a Small Boat by Ann Reed", "Drift by Ann Reed"],
  ["Drift: Letters from a Small Boat by Ann Reed, Bo Lin", "Drift by Ann Reed, Bo Lin"],
  ["Drift: Letters from a Small Boat - Ann Reed", "Drift - Ann Reed"],
  ["Drift: Letters from a Small Boat (Reed, Ann)", "Drift (Reed, Ann)"],
  ["Drift: How to Learn to Sail Step by Step, Ann Reed", "Drift, Ann Reed"],
  ["盐路：一部海上贸易的历史（全三册）【精装】, [英] 安·里德", "盐路, [英] 安·里德"],
  ["盐路：一部海上贸易的历史（全三册）, 林波, 李安", "盐路, 林波, 李安"],
  ["盐路：一部海上贸易与港口城市的历史，林波", "盐路，林波"],
  ["《盐路：一部海上贸易与港口城市的历史》林波", "《盐路》林波"],
  ["Соляной путь: история морской торговли, Анна Рид", "Соляной путь, Анна Рид"],
])("%s is shortened to %s", (source, short) => {
  expect(shortNames([source])).toEqual([short]);
});

test.each([
  "",
  "Podcast: Deep Water",
  "A sermon on John 3:16 that I heard at 10:30 on Sunday",
  "https://example.org:8443/wiki/Salt_(chemistry)/history",
  "The Long Way Round the Northern Cape - Ann Reed",
  "(A name that is nothing but its brackets), Ann Reed",
])("“%s” stays whole", (source) => {
  expect(shortNames([source])).toEqual([source]);
});

test.each([
  [
    [
      "Salt Roads: A History of Trade (Vol. 1), Ann Reed",
      "Salt Roads: A History of Trade (Vol. 2), Ann Reed",
    ],
    ["Salt Roads (Vol. 1), Ann Reed", "Salt Roads (Vol. 2), Ann Reed"],
  ],
  [
    [
      "Salt Roads: The North (Harbour Classics), Ann Reed",
      "Salt Roads: The South (Harbour Classics), Ann Reed",
    ],
    ["Salt Roads: The North, Ann Reed", "Salt Roads: The South, Ann Reed"],
  ],
  [
    ["salt roads, Ann Reed", "Salt Roads: A History of Trade, Ann Reed"],
    ["salt roads, Ann Reed", "Salt Roads: A History of Trade, Ann Reed"],
  ],
  [
    [
      "The Lord of the Tides: The Two Harbours, Ann Reed",
      "The Lord of the Tides: The Last Ship, Ann Reed",
    ],
    ["The Lord…The Two Harbours, Ann Reed", "The Lord…The Last Ship, Ann Reed"],
  ],
])("sources that would look alike stay apart: %j", (sources, short) => {
  expect(shortNames(sources)).toEqual(short);
});

test("a deleted note's source is shortened too, unless it would pass for a live one", () => {
  const shorten = sourceShortener(["Salt Roads: A History of Trade, Ann Reed"]);
  expect(shorten("Drift: Letters from a Small Boat, Ann Reed")).toBe("Drift, Ann Reed");
  expect(shorten("Salt Roads: The Second Voyage, Ann Reed")).toBe(
    "Salt Roads: The Second Voyage, Ann Reed",
  );
});

test("no two episodes of a series get the same name", () => {
  const episodes = ["First", "Second"].flatMap((season) =>
    [1, 2].map(
      (n) => `Deep Water: The ${season} Season of the Show, Episode ${n} (Live), Ann Reed`,
    ),
  );
  expect(new Set(shortNames(episodes)).size).toBe(4);
});
