import { useLingui } from "@lingui/react/macro";
import { memo, type ReactElement, useCallback, useEffect, useRef } from "react";
import { View } from "react-native";
import { Touch } from "@/components/ui/touch";
import type { Note } from "@/core/library/records";
import { type Block, commentBlocks, passageBlocks } from "@/core/text/blocks";
import { shortenLinks } from "@/core/text/glance";
import { readSections } from "@/core/text/sections";
import { findTargets } from "@/core/text/tags";
import type { TodoLine } from "@/core/text/todos";
import { tickBox } from "@/hooks/queries/notes";
import { classes } from "@/lib/class-names";
import { LinkedText } from "./linked-text";
import { COMMENT_FRAME, COMMENT_TEXT } from "./note-text";
import { TodoBox, todoIndent } from "./todo-box";

interface TodoProps extends TodoLine {
  look: string;
  disabled: boolean;
  onTick(todo: TodoLine): void;
  onTag(tag: string): void;
}

/** The to-do comes as plain values, so that a tick draws only its own line again. */
const Todo = memo(function Todo(props: TodoProps): ReactElement {
  const { look, disabled, onTick, onTag, ...todo } = props;
  const { t } = useLingui();
  const hasLink = findTargets(todo.text).length > 0;
  const words = (
    <LinkedText
      text={todo.text}
      selectable={hasLink}
      className={classes(look, "flex-1 py-2", todo.ticked && "text-faint line-through")}
      onTag={onTag}
    />
  );
  return (
    <View className="-ml-3 flex-row items-start" style={{ paddingLeft: todoIndent(todo) }}>
      <Touch
        role="checkbox"
        aria-label={shortenLinks(todo.text) || t`Empty item`}
        aria-checked={todo.ticked}
        disabled={disabled}
        className={classes("flex-row items-start rounded-xl", !hasLink && "flex-1")}
        onPress={() => onTick(todo)}
      >
        <TodoBox todo={todo} />
        {!hasLink && words}
      </Touch>
      {/* A link inside the box's own target could not be reached by a screen reader. */}
      {hasLink && words}
    </View>
  );
});

interface NoteBodyProps {
  note: Note;
  /** The boxes cannot be ticked. */
  disabled: boolean;
  onTag(tag: string): void;
}

/** A note's passage and comment, with a box to tick on each to-do line. */
export function NoteBody({ note, disabled, onTag }: NoteBodyProps): ReactElement {
  const sections = readSections(note.body, note.source);
  const comment = commentBlocks(sections);
  const shown = useRef(note);
  useEffect(() => {
    shown.current = note;
  }, [note]);
  const onTick = useCallback((todo: TodoLine) => void tickBox(shown.current, todo), []);

  const draw = (blocks: Block[], look: string): ReactElement[] =>
    blocks.map(({ text, todo }, index) =>
      todo ? (
        <Todo key={`box ${todo.start}`} {...todo} {...{ look, disabled, onTick, onTag }} />
      ) : (
        // biome-ignore lint/suspicious/noArrayIndexKey: prose has no identity but its place
        <LinkedText key={index} text={text} className={look} onTag={onTag} />
      ),
    );

  return (
    <>
      <View testID="note-body">{draw(passageBlocks(sections), "text-lg")}</View>
      {comment.length > 0 && (
        <View testID="note-comment" className={COMMENT_FRAME}>
          {draw(comment, COMMENT_TEXT)}
        </View>
      )}
    </>
  );
}
