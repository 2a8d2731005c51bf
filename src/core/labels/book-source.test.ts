import { LIMITS } from "../library/records";
import { bookSource } from "./book-source";

test.each([
  ["Ann Reed", "Ann Reed"],
  ["Reed, Ann", "Ann Reed"],
  ["Thoreau, Henry David", "Henry David Thoreau"],
  ["García Márquez, Gabriel", "Gabriel García Márquez"],
  ["Le Guin, Ursula K.", "Ursula K. Le Guin"],
  ["Ann Reed, Jr.", "Ann Reed, Jr."],
  ["Ann Reed, Bo Lin", "Ann Reed, Bo Lin"],
  ["Reed, Ann;Lin, Bo", "Ann Reed, Bo Lin"],
  ["Ann Reed and Bo Lin", "Ann Reed, Bo Lin"],
  ["Ann Reed, Bo Lin, and Cy Moss", "Ann Reed, Bo Lin, Cy Moss"],
  ["Faber and Faber", "Faber and Faber"],
  ["林安, 王明", "林安, 王明"],
])("the author %j is spelled %j", (author, spelled) => {
  expect(bookSource("Salt Roads", author)).toBe(`Salt Roads, ${spelled}`);
  expect(bookSource("Salt Roads", spelled)).toBe(`Salt Roads, ${spelled}`);
});

test("a missing part leaves no comma, and stray spacing goes", () => {
  expect(bookSource("\ufeffSalt  Roads ", "")).toBe("Salt Roads");
  expect(bookSource("Salt Roads", "Unknown")).toBe("Salt Roads");
  expect(bookSource("", "Reed, Ann")).toBe("Ann Reed");
});

test("a long title gives way to its author", () => {
  const source = bookSource("Salt".repeat(100), "Ann Reed");
  expect(source).toHaveLength(LIMITS.source);
  expect(source.endsWith(", Ann Reed")).toBe(true);
});
