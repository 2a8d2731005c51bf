import { useLingui } from "@lingui/react/macro";
import { memo, type ReactElement, useMemo, useState } from "react";
import { Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import type { Note } from "@/core/library/records";
import { cardPreview, wholeText } from "@/core/text/preview";
import { handOverNote } from "@/hooks/queries/notes";
import { classes } from "@/lib/class-names";
import { toggleSelected, useList } from "@/stores/list-store";
import { CardFooter, FooterButton } from "./card-footer";
import { FourLines } from "./four-lines";
import { Highlighted } from "./highlighted";
import type { Highlights } from "./use-highlights";

interface NoteCardProps {
  note: Note;
  age: string;
  highlights: Highlights;
  /** Shows the whole text. */
  expanded: boolean;
  onExpand(note: Note, expanded: boolean): void;
  onOpen(id: string): void;
}

export const NoteCard = memo(function NoteCard(props: NoteCardProps): ReactElement {
  const { note, age, highlights, expanded, onExpand, onOpen } = props;
  const { t } = useLingui();
  const { terms, sourceTerms, columns } = highlights;
  const { pieces, cut } = useMemo(
    () =>
      expanded
        ? { pieces: wholeText(note.body, terms), cut: true }
        : cardPreview(note.body, terms, columns),
    [note.body, terms, columns, expanded],
  );
  const [overflows, setOverflows] = useState(false);
  // Undefined outside multi-select.
  const selected = useList(({ selection }) => selection?.has(note.id));
  const selecting = selected !== undefined;
  const toggle = (): void => toggleSelected(note.id);
  const gestures = (tap: () => void) => ({
    onPress: selecting ? toggle : tap,
    onLongPress: toggle,
  });
  const open = gestures(() => {
    handOverNote(note);
    onOpen(note.id);
  });
  const text = <Highlighted pieces={pieces} />;

  // The card takes taps anywhere. Screen readers get its text and labels as separate controls.
  return (
    <Touch
      testID="note-card"
      role="none"
      accessible={false}
      tabIndex={-1}
      android_ripple={null}
      className={classes(
        "mx-4 mb-1.5 overflow-visible rounded-xl border",
        selected ? "border-accent-ink bg-tonal" : "border-hairline bg-card",
      )}
      {...open}
    >
      <Touch
        role={selecting ? "checkbox" : "button"}
        aria-checked={selected}
        accessibilityActions={[{ name: "longpress", label: t`Select` }]}
        onAccessibilityAction={toggle}
        android_ripple={null}
        className="min-h-11 px-3.5 py-2.5"
        {...open}
      >
        {expanded ? <Text>{text}</Text> : <FourLines onOverflow={setOverflows}>{text}</FourLines>}
      </Touch>
      <CardFooter note={note} age={age} terms={sourceTerms} selected={selected} gestures={gestures}>
        {(cut || overflows) && (
          <FooterButton
            aria-expanded={expanded}
            className="items-end pl-3"
            onPress={() => onExpand(note, !expanded)}
          >
            <Text kind="label" className="font-semibold text-accent-ink text-xs">
              {expanded ? t`Less` : t`More`}
            </Text>
          </FooterButton>
        )}
      </CardFooter>
    </Touch>
  );
});
