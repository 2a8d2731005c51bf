import { useLingui } from "@lingui/react/macro";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { RelabelSheet } from "@/components/labels/relabel-sheet";
import { Icon } from "@/components/ui/icon";
import { usePress } from "@/components/ui/use-press";
import type { TypeStyle } from "@/core/labels/type-commands";
import { highlight } from "@/core/text/highlight";
import { useWaitingChange } from "@/hooks/use-note-actions";
import { useShortSource } from "@/stores/source-names-store";
import { useTypes } from "@/stores/types-store";
import { CardText, type CardTextProps } from "./card-text";
import { hasMatch, highlighted } from "./highlighted";
import type { Highlights } from "./use-highlights";

/** With fewer letters than this on a line, as with large text, the footer takes two lines. */
const LEAST_COLUMNS = 21;

/**
 * A low line of text in a target of 44 dp, which reaches downwards, away from the note's words. It
 * is one view, where a `Touch` around a text would be two. With no `onPress`, the card takes the tap.
 */
function CardButton({ className, ...props }: CardTextProps): ReactElement {
  const [pressed, setPressed] = useState(false);
  const { onPress } = usePress({ onPress: props.onPress });
  return (
    <CardText
      {...props}
      suppressHighlighting
      role={onPress ? "button" : undefined}
      className={`min-w-11 pt-0.5 pb-6.5 text-xs web:active:opacity-70 ${className} ${pressed ? "opacity-70" : ""}`}
      onPress={onPress ?? undefined}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
    />
  );
}

interface SetTypeProps {
  noteId: string;
  onLongPress(): void;
}

/** For an untyped note, once the library has types to choose from. */
export function SetType({ noteId, onLongPress }: SetTypeProps): ReactNode {
  const { t } = useLingui();
  const hasTypes = useTypes(({ types }) => types.length > 0);
  const isWaiting = useWaitingChange(noteId) !== undefined;
  // The note is kept, since the list can give this card to another while the sheet is open.
  const [choosingFor, setChoosingFor] = useState<string>();
  return (
    hasTypes && (
      <>
        <CardButton
          className="pr-3 font-medium text-faint"
          onPress={isWaiting ? undefined : () => setChoosingFor(noteId)}
          onLongPress={onLongPress}
        >
          {isWaiting ? t`Waiting…` : t`Set type`}
        </CardButton>
        {choosingFor && (
          <RelabelSheet
            missing
            label="type"
            ids={[choosingFor]}
            onClose={() => setChoosingFor(undefined)}
          />
        )}
      </>
    )
  );
}

interface CardFooterProps {
  type: TypeStyle | null | undefined;
  /** Shown in the place of a missing type. */
  noType?: ReactNode;
  source: string;
  age: string;
  highlights: Highlights;
  /** Undefined outside multi-select. The tick is here, so that the note's words keep their width. */
  selected?: boolean;
  expanded?: boolean;
  onType?(): void;
  onSource?(): void;
  /** Given when words are hidden, or were until the card was expanded. */
  onMore?(): void;
  onLongPress?(): void;
}

/** A card's type, source and age, on one quiet line. */
export function CardFooter(props: CardFooterProps): ReactElement {
  const { type, noType, source, age, highlights, selected, expanded } = props;
  const { onType, onSource, onMore, onLongPress } = props;
  const { t } = useLingui();
  const shortSource = useShortSource(source);
  const sourcePieces = highlight(source, highlights.sourceTerms);
  // The short name may lack what a search found.
  const isSourceWhole = hasMatch(sourcePieces);
  const labels = (
    <>
      {type && (
        <View className="mt-1.5 -mr-2 size-2 rounded-md" style={{ backgroundColor: type.color }} />
      )}
      {type ? (
        <CardButton
          accessibilityHint={onType && t`Shows only notes of this type`}
          numberOfLines={1}
          className={`pr-2.5 pl-3 font-medium text-faint ${source ? "max-w-[45%] shrink-0" : "shrink"}`}
          onPress={onType}
          onLongPress={onType && onLongPress}
        >
          {type.name}
        </CardButton>
      ) : (
        noType
      )}
      {source !== "" && (
        <CardButton
          accessibilityHint={onSource && t`Shows only notes from this source`}
          numberOfLines={isSourceWhole ? undefined : 1}
          className="shrink text-faint"
          onPress={onSource}
          onLongPress={onSource && onLongPress}
        >
          {isSourceWhole ? highlighted(sourcePieces) : shortSource}
        </CardButton>
      )}
    </>
  );
  const isNarrow = highlights.columns < LEAST_COLUMNS && source !== "";
  return (
    <>
      {isNarrow && <View className="mt-0.5 -mb-5 flex-row items-start px-3.5">{labels}</View>}
      <View
        pointerEvents={isNarrow ? "box-none" : undefined}
        className="mt-0.5 -mb-4 flex-row items-start px-3.5"
      >
        {!isNarrow && labels}
        {onMore && (
          <CardButton
            aria-expanded={expanded}
            className="ml-auto shrink-0 pl-2 text-right font-semibold text-accent-ink"
            onPress={onMore}
            onLongPress={onLongPress}
          >
            {expanded ? t`Less` : t`More`}
          </CardButton>
        )}
        <CardText
          className={`max-w-[50%] shrink-0 pt-0.5 pb-6.5 pl-2 text-faint text-xs ${onMore ? "" : "ml-auto"}`}
        >
          {age}
        </CardText>
        {selected !== undefined && (
          <View className="pl-2">
            <Icon
              glyph={selected ? CircleCheck : Circle}
              tone={selected ? "accentInk" : "outline"}
            />
          </View>
        )}
      </View>
    </>
  );
}
