import { findTargets } from "./tags";

test.each([
  ["A memo #sea, and #读书/潮汐。", ["#sea", "#读书/潮汐"]],
  ["#a https://example.org/x#part “#b”", ["#a", "https://example.org/x#part", "#b"]],
  ["C# is #1, not # 2 or &#x27;", []],
])("in %j the targets are %j", (text, values) => {
  expect(findTargets(text).map(({ start, end }) => text.slice(start, end))).toEqual(values);
});
