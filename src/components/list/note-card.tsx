import { useLingui } from "@lingui/react/macro";
import { memo, type ReactElement, useMemo, useState } from "react";
import { Touch } from "@/components/ui/touch";
import type { TypeStyle } from "@/core/labels/type-commands";
import type { Note } from "@/core/library/records";
import { type CardBlock, cardContent } from "@/core/text/preview";
import { findTodos } from "@/core/text/todos";
import { handOverNote, tickBox, useExpectedNote } from "@/hooks/queries/notes";
import { filterBy, toggleSelected, useList } from "@/stores/list-store";
import { useType } from "@/stores/types-store";
import { CardFooter, SetType } from "./card-footer";
import { CardWords } from "./card-words";
import { type Highlights, useHighlights } from "./use-highlights";

interface NoteCardProps {
  note: Note;
  age: string;
  highlights: Highlights;
  /** Shows the whole text. */
  expanded: boolean;
  onExpand(note: Note, expanded: boolean): void;
  onOpen(id: string): void;
}

function Card(props: NoteCardProps): ReactElement {
  const { note, age, highlights, expanded, onExpand, onOpen } = props;
  const { t } = useLingui();
  const { id, body, source } = note;
  const { terms, columns } = highlights;
  const type = useType(note.typeId);
  // Undefined outside multi-select.
  const selected = useList(({ selection }) => selection?.has(id));
  const browsing = selected === undefined;

  const content = useMemo(
    () => cardContent(body, source, { terms, columns, expanded }),
    [body, source, terms, columns, expanded],
  );
  const blocks = [...content.passage, ...content.comment];
  // Layout draws a card again only for a block whose overflow was guessed wrong.
  const [misjudged, setMisjudged] = useState<CardBlock[]>();
  const overflows = (block: CardBlock): boolean =>
    misjudged?.includes(block) ? !block.overflows : block.overflows;
  function correct(block: CardBlock, found: boolean): void {
    if (found === overflows(block)) return;
    setMisjudged((before) =>
      blocks.filter((each) => (each === block ? found !== each.overflows : before?.includes(each))),
    );
  }
  const hasMore = expanded || content.omitsWords || blocks.some(overflows);

  const toggle = (): void => toggleSelected(id);
  function open(): void {
    handOverNote(note);
    onOpen(id);
  }
  const press = browsing ? open : toggle;

  // The card takes taps anywhere. Screen readers get its text and labels as separate controls.
  return (
    <Touch
      testID="note-card"
      role="none"
      accessible={false}
      tabIndex={-1}
      android_ripple={null}
      className={
        selected
          ? "mx-4 mb-1.5 overflow-visible rounded-xl border border-accent-ink bg-tonal"
          : "mx-4 mb-1.5 overflow-visible rounded-xl border border-hairline bg-card"
      }
      onPress={press}
      onLongPress={toggle}
    >
      <CardWords
        content={content}
        control={{
          role: browsing ? "button" : "checkbox",
          "aria-checked": selected,
          accessibilityActions: [{ name: "activate" }, { name: "longpress", label: t`Select` }],
          onAccessibilityAction: ({ nativeEvent }) =>
            nativeEvent.actionName === "activate" ? press() : toggle(),
        }}
        onTick={browsing ? (todo) => void tickBox(note, todo) : undefined}
        onLongPress={toggle}
        onOverflow={content.omitsWords ? undefined : correct}
      />
      <CardFooter
        type={type}
        noType={browsing && <SetType noteId={id} onLongPress={toggle} />}
        source={source}
        age={age}
        highlights={highlights}
        selected={selected}
        expanded={expanded}
        onType={browsing && type ? () => filterBy({ typeIds: [type.id] }) : undefined}
        onSource={browsing ? () => filterBy({ sources: [source] }) : undefined}
        onMore={hasMore ? () => onExpand(note, !expanded) : undefined}
        onLongPress={toggle}
      />
    </Touch>
  );
}

/** Shows a tick before the library has it. Other cards are spared the subscription. */
function ChecklistCard(props: NoteCardProps): ReactElement {
  return <Card {...props} note={useExpectedNote(props.note)} />;
}

export const NoteCard = memo(function NoteCard(props: NoteCardProps): ReactElement {
  return findTodos(props.note.body).length > 0 ? <ChecklistCard {...props} /> : <Card {...props} />;
});

interface PlainCardProps {
  body: string;
  source: string;
  type: TypeStyle | null | undefined;
  /** A date or an age. */
  when: string;
  highlights?: Highlights;
}

/** The inside of a card with nothing to tap, for a note that is not in the list. */
export function PlainCard({ body, source, type, when, highlights }: PlainCardProps): ReactElement {
  const none = useHighlights(undefined, false);
  const shown = highlights ?? none;
  return (
    <>
      <CardWords content={cardContent(body, source, shown)} />
      <CardFooter type={type} source={source} age={when} highlights={shown} />
    </>
  );
}
