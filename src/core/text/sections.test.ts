import fc from "fast-check";
import {
  addCommentLine,
  dropEmptyComment,
  readPlace,
  readSections,
  withoutPencils,
} from "./sections";

const LINK = "https://example.org/tides";
const read = (body, source?) => {
  const { passage, comment, references } = readSections(body, source);
  return [passage, withoutPencils(comment), references.map(({ text }) => text).join("|")];
};

test.each([
  ["Tides.\n\n✎ True.\n\n#sea #a/b\nPage 12", "Tides.", "True.", "#sea #a/b|Page 12"],
  ["Tides.\r\n \r\n✎ True.\r\n\r\nPage 12\r\n", "Tides.", "True.", "Page 12"],
  ["One.\n\nTwo.\n\n✎ So.\n\nAnd so.\n\n✎ Later.", "One.\n\nTwo.", "So.\n\nAnd so.\n\nLater.", ""],
  [`Tides.\nSalt Roads\n${LINK}\n\nwww.a.org`, "Tides.\nSalt Roads", "", `${LINK}|www.a.org`],
  [`Tides.\n${LINK}\n\n#sea`, "Tides.", "", `${LINK}|#sea`],
  [`Tides.\n\nPage 3\n${LINK}`, "Tides.", "", `Page 3|${LINK}`],
  [`Homework\nPage 3\n${LINK}`, "Homework\nPage 3", "", LINK],
  ["Tides.\n\n#deep work #sea\nLocation 7", "Tides.", "", "#deep work #sea|Location 7"],
  ["Read\n\nPage 3\n\nPage 9", "Read\n\nPage 3", "", "Page 9"],
  [`${LINK}\n\n✎ For later.\n\n#sea`, LINK, "For later.", "#sea"],
  ["Tides.\n\n#C# #2024 #读书/潮汐", "Tides.", "", "#C# #2024 #读书/潮汐"],
  ["✎ Only mine.", "", "Only mine.", ""],
])("%j is read in its sections", (body, ...sections) => {
  expect(read(body)).toEqual(sections);
});

test.each([
  "Homework\nPage 12",
  "Homework\n\nPage 12\nPage 14",
  "Homework\n\nPage 12 and the essay",
  "A memo\n#sea",
  "Today\n\n#todo buy rice",
  "Who is best?\n\n#1",
  "The winners\n\n#1 #4.",
  "Start with\n\n#!/bin/sh",
  "潮汐\n\n#读书，今天读完了。",
  "潮汐\n\n#读书#今天读完了",
  "Who rang?\n\nPage did",
  "Intro\n\n# Heading",
  "A pencil ✎ here\n✎ and here",
  `See\n${LINK} for more`,
  `${LINK}\nis good`,
  LINK,
  "Page 12",
  `${LINK}\n${LINK}\n\n#sea\nPage 12`,
  "#sea\n\nPage 3\n\nPage 12",
])("%j is all passage", (body) => {
  expect(read(body)).toEqual([body, "", ""]);
  expect(readPlace(body)).toBeNull();
});

test.each([
  ["Page 12 · Location 130-131", 12, 130],
  ["Seite 12 · Position 130", 12, 130],
  ["第 12 页 · 位置 #130-131", 12, 130],
  ["12ページ · 位置No. 130", 12, 130],
  ["Месте 130–131", undefined, 130],
  ["Página 12", 12, undefined],
])("%s gives the note's place", (line, page, location) => {
  const place = readPlace(`Tides.\n\n${line}`);
  expect([place?.page?.start, place?.location?.start]).toEqual([page, location]);
});

test("the whole of a source that 0.2.0 had to cut is a reference", () => {
  const title = "Salt Roads ".repeat(20);
  const body = `Tides.\n\n${title}, Ann Reed\nPage 3`;
  expect(read(body, `${title.slice(0, 190)}, Ann Reed`)[0]).toBe("Tides.");
  expect(read(body, "Ebb")[0]).toBe(body);
});

test.each([
  ["", "✎ |"],
  ["Tides.\n", "Tides.\n\n✎ |"],
  [`Tides.\n${LINK}`, `Tides.\n\n✎ |\n\n${LINK}`],
  [LINK, `${LINK}\n\n✎ |`],
  ["Tides.\n\n✎ True.\n\nPage 3", "Tides.\n\n✎ True.\n\n✎ |\n\nPage 3"],
])("a comment line is put into %j once, and leaves no trace if empty", (original, shown) => {
  const { body, caret } = addCommentLine(original);
  expect(`${body.slice(0, caret)}|${body.slice(caret)}`).toBe(shown);
  expect(addCommentLine(body)).toEqual({ body, caret });
  expect(dropEmptyComment(body, original)).toBe(original);
});

test.each([
  ["Edited.\n\n✎  \n\nPage 3", "Edited.\n\nPage 3"],
  ["Tides.\n\n✎ \n\n✎ True.", "Tides.\n\n✎ True."],
  ["Tides.\n\n✎ \n\nTyped lower down.", "Tides.\n\n✎ \n\nTyped lower down."],
  ["A pencil: ✎", "A pencil: ✎"],
])("%j is saved as %j", (body, saved) => {
  expect(dropEmptyComment(body)).toBe(saved);
});

test("the sections hold every character in its order, and a typed comment is read as one", () => {
  const line = fc.constantFrom("", " ", "Tides.", "✎ So", "✎", "#a", "#a b", "Page 3", LINK);
  const letters = (text) => text.replace(/\s/g, "");
  const holds = fc.property(fc.array(line, { maxLength: 8 }), (lines) => {
    const text = lines.join("\n").trim();
    const { passage, comment, references } = readSections(text);
    expect(letters(passage + comment + references.map((r) => r.text).join(""))).toBe(letters(text));
    const { body, caret } = addCommentLine(text);
    const after = readSections(`${body.slice(0, caret)}Why${body.slice(caret)}`);
    expect(after).toMatchObject({ passage, references, comment: expect.stringMatching(/✎ Why$/) });
  });
  fc.assert(holds, { seed: 26, numRuns: 500 });
});
