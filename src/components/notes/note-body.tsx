import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Touch } from "@/components/ui/touch";
import type { Note } from "@/core/library/records";
import { tickTodo } from "@/core/notes/tick-todo";
import { shortenLinks } from "@/core/text/glance";
import { findTodos, type TodoLine } from "@/core/text/todos";
import { attempt } from "@/hooks/attempt";
import { classes } from "@/lib/class-names";
import { useNoteStore } from "@/providers/library-provider";
import { LinkedText } from "./linked-text";

/** The props are plain values, so that a tick draws only its own line again. */
function Todo({ noteId, start, end, text, ticked }: TodoLine & { noteId: string }): ReactElement {
  const store = useNoteStore();
  const name = shortenLinks(text);
  const hasLink = name !== text;
  const words = (
    <LinkedText
      text={text}
      selectable={hasLink}
      className={classes("flex-1 py-2.5", ticked && "text-faint line-through")}
    />
  );
  return (
    <View className="-ml-3 flex-row items-start">
      <Touch
        role="checkbox"
        aria-label={name}
        aria-checked={ticked}
        className={classes("flex-row rounded-xl", !hasLink && "flex-1")}
        onPress={() =>
          attempt("tick a box", () =>
            tickTodo(store, noteId, { start, end, text, ticked }, !ticked),
          )
        }
      >
        <View className="size-12 items-center justify-center">
          <Icon
            glyph={ticked ? SquareCheck : Square}
            tone={ticked ? "accentInk" : "faint"}
            size={22}
          />
        </View>
        {!hasLink && words}
      </Touch>
      {/* A link inside the box's own target could not be reached by a screen reader. */}
      {hasLink && words}
    </View>
  );
}

function Prose({ text }: { text: string }): ReactElement | null {
  const lines = text.replace(/^\r?\n/, "").replace(/\r?\n$/, "");
  return lines === "" ? null : <LinkedText text={lines} className="py-1" />;
}

/** A note's whole text, with a box to tick on each to-do line. */
export function NoteBody({ note: { id, body } }: { note: Note }): ReactElement {
  const todos = findTodos(body);
  if (todos.length === 0) return <LinkedText testID="note-body" text={body} />;
  return (
    <View testID="note-body">
      {todos.flatMap((todo, index) => [
        <Prose key={`before ${todo.start}`} text={body.slice(todos[index - 1]?.end, todo.start)} />,
        <Todo key={todo.start} noteId={id} {...todo} />,
      ])}
      <Prose text={body.slice(todos.at(-1)?.end)} />
    </View>
  );
}
