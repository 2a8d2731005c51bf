import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { View } from "react-native";
import { TodoBox, todoIndent } from "@/components/notes/todo-box";
import { Touch } from "@/components/ui/touch";
import type { CardBlock, CardContent } from "@/core/text/preview";
import type { TodoLine } from "@/core/text/todos";
import { CardText, type CardTextProps } from "./card-text";
import { highlighted } from "./highlighted";

interface CardWordsProps {
  content: CardContent;
  /** For the first text, which stands for the card to a screen reader or a keyboard. */
  control?: Partial<CardTextProps>;
  /** Without it the boxes are only drawn. */
  onTick?(todo: TodoLine): void;
  onLongPress?(): void;
  /** Told what layout found, for each block whose overflow was a guess. */
  onOverflow?(block: CardBlock, overflows: boolean): void;
}

interface TodoRowProps extends Pick<CardWordsProps, "onTick" | "onLongPress"> {
  todo: TodoLine;
  words: string;
  text: CardTextProps;
}

/** The box ticks, and the words open the note like the rest of the card. */
function TodoRow({ todo, words, text, onTick, onLongPress }: TodoRowProps): ReactElement {
  const { t } = useLingui();
  const name = words || t`Empty item`;
  const box = <TodoBox todo={todo} />;
  return (
    <View className="flex-row items-start pr-3.5" style={{ paddingLeft: todoIndent(todo) }}>
      {onTick ? (
        <Touch
          role="checkbox"
          aria-label={name}
          aria-checked={todo.ticked}
          className="rounded-xl"
          onPress={() => onTick(todo)}
          onLongPress={onLongPress}
        >
          {box}
        </Touch>
      ) : (
        box
      )}
      <View className="min-h-11 flex-1 justify-center py-1">
        <CardText {...text} aria-label={words ? undefined : name} />
      </View>
    </View>
  );
}

const LOOKS = {
  passage: {
    prose: "px-3.5 pt-2.5 text-base text-ink",
    todo: "text-base text-ink",
    done: "text-base text-faint line-through",
  },
  comment: {
    prose: "pl-2.5 text-sm text-on-tonal opacity-85",
    todo: "text-sm text-on-tonal opacity-85",
    done: "text-sm text-faint line-through",
  },
};

/** A card's passage, then the start of its comment, then its link. */
export function CardWords(props: CardWordsProps): ReactElement {
  const { content, control, onTick, onLongPress, onOverflow } = props;
  const { passage, comment, references } = content;

  function draw(block: CardBlock, index: number, look: typeof LOOKS.passage): ReactElement {
    const { pieces, todo } = block;
    const text: CardTextProps = {
      testID: "card-text",
      className: todo ? (todo.ticked ? look.done : look.todo) : look.prose,
      numberOfLines: block.lines,
      onOverflow: onOverflow && block.isGuess ? (is) => onOverflow(block, is) : undefined,
      children: highlighted(pieces),
      ...(block === (passage[0] ?? comment[0]) && control),
    };
    if (!todo) return <CardText key={index} {...text} />;
    const words = pieces.map((piece) => piece.text).join("");
    return <TodoRow key={index} {...{ todo, words, text, onTick, onLongPress }} />;
  }

  return (
    <>
      {passage.map((block, index) => draw(block, index, LOOKS.passage))}
      {comment.length > 0 && (
        <View testID="card-comment" className="mx-3.5 mt-2 mb-1 border-accent border-l-2">
          {comment.map((block, index) => draw(block, index, LOOKS.comment))}
        </View>
      )}
      {references.length > 0 && (
        <CardText className="px-3.5 pt-1 pb-0.5 text-faint text-xs">
          {highlighted(references)}
        </CardText>
      )}
    </>
  );
}
