import type { Library } from "../library/library";
import { readNote, writeNotes } from "../library/note-rows";
import { edited } from "../library/transaction";
import { findTodos, setTicked, type TodoLine } from "../text/todos";

/** Ticks or clears the box that was `seen`. A sync may have moved its line since, or removed it. */
export function tickTodo(
  store: Library,
  noteId: string,
  seen: Pick<TodoLine, "start" | "end" | "text" | "ticked">,
  ticked: boolean,
): Promise<void> {
  return store.write(async (tx) => {
    const note = await readNote(tx.sql, noteId);
    if (!note || note.deleted) return;
    const alike = findTodos(note.body).filter(({ text }) => text === seen.text);
    const todo = alike.find(({ start }) => start === seen.start) ?? alike[0];
    if (!todo || todo.ticked === ticked) return;
    await writeNotes(tx, [edited(tx, note, { body: setTicked(note.body, todo, ticked) })]);
  });
}
