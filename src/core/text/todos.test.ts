import { drawBoxes, findTodos, setTicked, toggleTodoList } from "./todos";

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

test.each([
  ["", "- [ ] "],
  ["- [ ] ", ""],
  ["rye\n\n  salt", "- [ ] rye\n\n  - [ ] salt"],
  ["- [ ] rye\n\n  [x] salt", "rye\n\n  salt"],
  ["+ [ ] rye\n-[x] salt\n-   [ ] oats", "rye\nsalt\noats"],
  ["- rye\n[x] salt", "- [ ] rye\n[x] salt"],
])("the list button turns %j into %j", (before, after) => {
  expect(toggleTodoList(before)).toBe(after);
});
