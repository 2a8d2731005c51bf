import { draftOf } from "../../../test/support/drafts";
import { NO_FILTERS } from "../query/filters";
import { isWorthKeeping } from "./drafts";
import { reduceForm, startForm } from "./form";
import { newDraft, shareDraft } from "./starting-drafts";

const note = { id: "saved" };
const after = (form, ...actions) => actions.reduce(reduceForm, form);
const typing = (body) => ({ type: "change", fields: { body } });
const SAVE = { type: "save" };
const NEXT = { type: "saveAndContinue", nextId: "next" };
const quote = () => startForm(draftOf({ body: "one", source: "Walden", type: "quote" }));

test("Save ends the form, and neither a second Save nor later typing changes it", () => {
  const saving = after(quote(), SAVE);
  expect(after(saving, SAVE, NEXT)).toBe(saving);
  const ended = after(saving, { type: "saved", draft: saving.draft, note });
  expect(ended).toMatchObject({ phase: "ended", lastSaved: { note } });
  expect(after(ended, typing("late"), SAVE, NEXT, { type: "discard" })).toBe(ended);
});

test.each([
  { body: " \u200b" },
  { body: "x".repeat(20_001) },
  { body: "fine", source: "s".repeat(201) },
  { body: "fine", type: { name: "t".repeat(41), color: "#000" } },
])("fields that no note can hold are not saved (%#)", (fields) => {
  const form = startForm(draftOf(fields));
  expect(after(form, SAVE, NEXT)).toBe(form);
});

test("a word that comes during a Save keeps the form open", () => {
  const form = quote();
  expect(
    after(form, SAVE, typing("one more"), { type: "saved", draft: form.draft, note }),
  ).toMatchObject({ phase: "open", draft: { fields: { body: "one more" } } });
});

test("a failed Save keeps the text, and its warning goes with the next keystroke", () => {
  const form = quote();
  const failed = after(form, SAVE, { type: "failed", draft: form.draft, cause: "disk-full" });
  expect(failed).toEqual({ ...form, failure: "disk-full" });
  expect(after(failed, typing("one!")).failure).toBeNull();
});

test("Save and add another begins the next note at once, and counts the last once it is saved", () => {
  const form = quote();
  const next = after(form, NEXT);
  expect(next.draft).toMatchObject({
    id: "next",
    fields: { body: "", source: "Walden", type: "quote" },
  });
  expect(isWorthKeeping(next.draft)).toBe(true);
  expect(next.savedCount).toBe(0);
  expect(after(next, { type: "saved", draft: form.draft, note })).toMatchObject({
    phase: "open",
    savedCount: 1,
  });
});

test("when it fails, the words of both notes are in the form", () => {
  const form = quote();
  const failed = { type: "failed", draft: form.draft, cause: "storage" };
  expect(after(form, NEXT, typing("two"), failed).draft).toMatchObject({
    id: form.draft.id,
    fields: { body: "one\n\ntwo" },
  });
});

test("a filter's source counts as inherited until the field is touched", () => {
  expect(newDraft("id", NO_FILTERS, null).sourceInherited).toBe(false);
  const form = startForm(newDraft("id", { typeIds: [], sources: ["Walden"] }, null));
  expect(isWorthKeeping(form.draft)).toBe(false);
  expect(after(form, typing("one"), NEXT).draft.sourceInherited).toBe(true);
  const retyped = after(form, { type: "change", fields: { source: "Walden" } });
  expect(retyped.draft.sourceInherited).toBe(false);
});

test("a share keeps what arrived, whatever is typed over it, but not without bound", () => {
  const arrived = { text: "low tide", title: "Tides", url: "https://example.org", sender: "Web" };
  const form = startForm(shareDraft("id", arrived, null));
  expect(after(form, typing("mine")).draft.shared).toEqual(arrived);
  expect(shareDraft("id", { text: "x".repeat(100_000) }, null).shared.text).toHaveLength(40_000);
});
