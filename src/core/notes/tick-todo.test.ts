import { openLibrary } from "../../../test/support/library";
import { findTodos } from "../text/todos";
import { tickTodo } from "./tick-todo";

test("a tick is an edit of the one line that was seen, wherever it is by then", async () => {
  const { store, add, edit } = await openLibrary();
  const note = await add("- [ ] rye\n- [ ] rye\n- [ ] salt");
  const [, rye, salt] = findTodos(note.body);
  await tickTodo(store, note.id, rye, true);
  const ticked = await store.get(note.id);
  expect(ticked.body).toBe("- [ ] rye\n- [x] rye\n- [ ] salt");
  expect(ticked.updatedAt > note.updatedAt).toBe(true);

  await edit(ticked, { body: "- [ ] oats\n- [ ] salt" });
  await Promise.all([tickTodo(store, note.id, rye, true), tickTodo(store, note.id, salt, true)]);
  expect((await store.get(note.id)).body).toBe("- [ ] oats\n- [x] salt");
});
