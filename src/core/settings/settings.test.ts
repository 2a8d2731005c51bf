import { NO_TYPE } from "../library/records";
import { DEFAULT_SETTINGS, followSources, followTypes, parseSettings } from "./settings";

test("a damaged field falls back alone", () => {
  const stored = {
    theme: "neon",
    sortOrder: "asc",
    speechRate: 9,
    activeFilters: { typeIds: 4, source: "Book" },
  };
  expect(parseSettings(JSON.stringify(stored))).toEqual({
    ...DEFAULT_SETTINGS,
    sortOrder: "asc",
    activeFilters: { typeIds: [], sources: ["Book"] },
  });
});

test.each([null, "", "{", "[]", "null"])("the record %p gives the defaults", (stored) => {
  expect(parseSettings(stored)).toEqual(DEFAULT_SETTINGS);
});

test("filters, the last type and the widget's type follow a merge and drop a deleted type", () => {
  const resolve = (id) => ({ merged: "kept", kept: "kept" })[id] ?? null;
  const settings = {
    ...DEFAULT_SETTINGS,
    lastTypeId: "merged",
    widgetTypeId: "deleted",
    activeFilters: { typeIds: ["merged", "kept", "deleted", NO_TYPE], sources: ["Book"] },
  };
  expect(followTypes(settings, resolve)).toMatchObject({
    lastTypeId: "kept",
    widgetTypeId: null,
    activeFilters: { typeIds: ["kept", NO_TYPE], sources: ["Book"] },
  });
  const sourceAfter = (from, to) =>
    followSources(settings.activeFilters, [from], to).sources[0] ?? null;
  expect([sourceAfter("Book", "Novel"), sourceAfter("Book", ""), sourceAfter("Film", "")]).toEqual([
    "Novel",
    null,
    "Book",
  ]);
});
