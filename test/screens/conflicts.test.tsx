import { act, screen } from "@testing-library/react-native";
import { deleteType } from "@/core/labels/type-commands";
import { deleteNotes } from "@/core/notes/note-commands";
import { chooseFile } from "../native/files";
import { startLongWork } from "../support/drafts";
import { openLibrary } from "../support/library";
import { answer, appStore, renderApp, tap, type, withLibrary } from "../support/render-app";
import { exportText, syncDirectly } from "../support/sync";

/** This device set one note's source and edited another; the other device did better, later. */
function loseTwoConflicts() {
  return withLibrary(async (here) => {
    const other = await openLibrary({ start: Date.now() });
    const [door, gate] = [await here.add("door"), await here.add("gate")];
    await here.add("untouched");
    await syncDirectly(other, here);
    await here.edit(door, { source: "Atlas" });
    await here.edit(gate, { body: "my gate" });
    await other.edit(door, { source: "Radio" });
    await deleteNotes(other.store, [gate.id]);
    await syncDirectly(other, here);
  });
}

test("conflicts are listed after their sync, say so, and give a lost source back", async () => {
  await loseTwoConflicts();
  await renderApp("notecapture://settings");
  const store = await appStore();
  expect(await screen.findByText("2 notes have another version to look at")).toBeOnTheScreen();
  await tap("Conflicts");
  await tap("door");
  expect(await screen.findByTestId("conflict-notice")).toHaveTextContent(/changed in two places/);
  expect(screen.getByText("Source: Atlas")).toBeOnTheScreen();

  const work = startLongWork(store);
  await tap("Restore");
  expect(await screen.findByText("Waiting…")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Dismiss" })).toBeDisabled();
  await act(work.finish);
  expect(await screen.findByText("Version restored")).toBeOnTheScreen();
  expect(screen.getByTestId("byline")).toHaveTextContent(/Atlas/);
  expect(screen.queryByTestId("conflict-notice")).not.toBeOnTheScreen();

  await tap("Back");
  expect(screen.getByTestId("conflict-card")).toHaveTextContent("my gateRecently deleted");
  await tap("Dismiss all");
  await answer("Dismiss all");
  expect(await screen.findByText("No conflicts")).toBeOnTheScreen();
});

async function startWithLabels(link) {
  await withLibrary(async ({ add, addType }) => {
    await add("one", { type: (await addType("Idea")).id, source: "Bok" });
    await add("two", { type: (await addType("Quote")).id, source: "Radio" });
  });
  await renderApp(link);
}

test("renaming a source can be undone", async () => {
  await startWithLabels("notecapture://settings/sources");
  await tap(/^Bok/);
  await type("Source name", "Atlas");
  await tap("Save");
  await answer("Rename");
  expect(await screen.findByText("Source renamed")).toBeOnTheScreen();
  await tap("Undo");
  expect(await screen.findByRole("button", { name: /^Bok/ })).toBeOnTheScreen();
});

test("the Undo of deleting a type waits while a sheet is open, and still works after it", async () => {
  await startWithLabels("notecapture://settings/types");
  await tap(/^Idea/);
  await tap("Delete");
  await answer("Delete");
  await screen.findByText("Type deleted");
  await tap(/^Quote/);
  await act(() => new Promise((resolve) => setTimeout(resolve, 5100)));
  expect(screen.getByText("Undo", { includeHiddenElements: true })).toBeTruthy();
  await tap("Close");
  await tap("Undo");
  expect(await screen.findByRole("button", { name: /^Idea/ })).toBeOnTheScreen();
  const [idea] = await withLibrary(({ store }) =>
    store.list({ typeIds: [], sources: ["Bok"] }, "asc"),
  );
  expect(idea.typeId).not.toBeNull();
});

test("Import offers the labels of its file back, with Undo", async () => {
  await withLibrary(async (library) => {
    const { id } = await library.addType("Idea");
    await library.add("one", { type: id });
    chooseFile(await exportText(library));
    await deleteType(library.store, id);
  });
  const offer = "1 note has another type or source in this file.";
  await renderApp("notecapture://settings");
  await tap("Import");
  await screen.findByText(offer);
  await tap("Use the file’s labels");
  expect(await screen.findByText("1 note changed")).toBeOnTheScreen();
  expect(screen.queryByText(offer)).not.toBeOnTheScreen();
  await tap("Undo");
  expect(await screen.findByText(offer)).toBeOnTheScreen();
});
