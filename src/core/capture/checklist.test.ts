import fc from "fast-check";
import { findTodos } from "../text/todos";
import { continueChecklist, toggleChecklist } from "./checklist";

// "|" is the caret.
const read = (text) => ({ body: text.replace("|", ""), caret: text.indexOf("|") });
const show = ({ body, caret }) => `${body.slice(0, caret)}|${body.slice(caret)}`;
const toggle = ({ body, caret }) => toggleChecklist(body, caret);

function type({ body, caret }, keys) {
  const typed = read(show({ body, caret }).replace("|", `${keys}|`));
  return continueChecklist(body, typed.body, typed.caret) ?? typed;
}

test.each([
  ["- [ ] rice|", "- [ ] rice\n- [ ] |"],
  ["- [ ] rice\n- [ ] |", "- [ ] rice\n|"],
  ["- [ ] rice\n|", "- [ ] rice\n\n|"],
  ["- [ ] rice|\n", "- [ ] rice\n- [ ] |\n"],
  ["- [ ] rice\n|\nlater", "- [ ] rice\n\n|\nlater"],
  ["    * [x] rice|\n- [ ] oats", "    * [x] rice\n    * [ ] |\n- [ ] oats"],
  ["9. [X] soak|", "9. [X] soak\n10. [ ] |"],
  ["[ ]买茶|", "[ ]买茶\n[ ] |"],
  ["- [ ] rice|oats", "- [ ] rice\n- [ ] |oats"],
  ["- [x] |rice", "- [ ] \n- [x] |rice"],
  ["|- [x] rice", "\n|- [x] rice"],
  ["rice|", "rice\n|"],
])("Enter turns %j into %j", (before, after) => {
  expect(show(type(read(before), "\n"))).toBe(after);
});

test("Enter may finish an input method's word, and no other typing or pasting is touched", () => {
  expect(show(continueChecklist("- [ ] 买lv", "- [ ] 买绿茶\n"))).toBe("- [ ] 买绿茶\n- [ ] |");
  expect(continueChecklist("- [ ] 买lv", "- [ ] 买绿茶")).toBeNull();
  expect(continueChecklist("- [ ] rice\n-", "- [ ] rice\n")).toBeNull();
  expect(continueChecklist("", "- [ ] rice\n")).toBeNull();
});

test.each([
  ["|", "- [ ] |"],
  ["- [ ] |", "|"],
  ["r|ye\n\n  salt", "- [ ] r|ye\n\n  - [ ] salt"],
  ["+ [ ] rye|\n-   [ ] oats", "rye|\noats"],
  ["- rye\n[x] salt|", "- [ ] rye\n[x] salt|"],
  ["- [ ] rye\n[x] salt|", "rye\n[x] salt|"],
  ["1. soak\n2) boil|", "1. [ ] soak\n2) [ ] boil|"],
  ["1. [ ] soak|", "1. soak|"],
  ["- [x] rye\n- [ ] oats\n|", "- [x] rye\n- [ ] oats\n- [ ] |"],
  ["- [x] rye\n- [ ] oats\n- [ ] |", "- [x] rye\n- [ ] oats\n|"],
  ["rye|\n\n✎ why\n\n#food", "- [ ] rye|\n\n✎ why\n\n#food"],
])("Checklist turns %j into %j", (before, after) => {
  expect(show(toggle(read(before)))).toBe(after);
});

test("no order of Checklist, Enter, words and moves of the caret loses a tick", () => {
  const ticks = ({ body }) => findTodos(body).filter(({ ticked }) => ticked).length;
  const steps = fc.array(fc.oneof(fc.constantFrom("tap", "tap", "\n", " word"), fc.nat(8)));
  fc.assert(
    fc.property(steps, (chosen) => {
      let state = read("Shop\n- [x] rye\n  1. [X] salt\n- [ ] oats|");
      for (const step of chosen) {
        if (typeof step === "string") state = step === "tap" ? toggle(state) : type(state, step);
        else state.caret = state.body.split("\n", step + 1).join("\n").length;
        expect(ticks(state)).toBe(2);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
