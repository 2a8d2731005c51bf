import { drawBoxes, findTodos, repeatTicks, setTicked } from "./todos";

const LIST =
  "Shop\n- [ ] rye\r\n[x] salt\n  - [X] fine\n[ ]买茶\nnot [ ] this\n[x](https://a.example)";

test("a line that starts with a box is a to-do", () => {
  expect(findTodos(LIST).map(({ text, ticked }) => [text, ticked])).toEqual([
    ["rye", false],
    ["salt", true],
    ["fine", true],
    ["买茶", false],
  ]);
  expect(drawBoxes("- [ ] rye\n  [x] salt\nnot [ ] this")).toBe("☐ rye\n  ☑ salt\nnot [ ] this");
});

test("ticking changes one character", () => {
  const [rye, salt] = findTodos(LIST);
  expect(setTicked(LIST, rye, true)).toBe(LIST.replace("[ ] rye", "[x] rye"));
  expect(setTicked(LIST, salt, false)).toBe(LIST.replace("[x] salt", "[ ] salt"));
});

test("boxes can be numbered, and nested by any indent", () => {
  const todos = findTodos("1. [ ] soak\n   * [x] oats\n\t\t* [ ] fine\n   2) [ ] rye\n[ ] boil");
  expect(todos.map(({ number, depth }) => number + depth)).toEqual(["1.0", "1", "2", "2)1", "0"]);
  expect(drawBoxes("1. [ ] soak")).toBe("1. ☐ soak");
});

test.each([
  ["[ ] salt\n[ ] buy rye", "[ ] salt\n[x] buy rye"],
  ["[ ] buy rye flour", "[x] buy rye flour"],
  ["[ ] buy oats", "[ ] buy oats"],
  ["[ ] buy rye flour\n[ ] buy rye", "[ ] buy rye flour\n[x] buy rye"],
])("a tick finds its line in %j", (target, result) => {
  expect(repeatTicks("[ ] buy rye\n[ ] salt", "[x] buy rye\n[ ] salt", target)).toBe(result);
});
