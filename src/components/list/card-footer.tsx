import { useLingui } from "@lingui/react/macro";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement, ReactNode } from "react";
import { PixelRatio, View } from "react-native";
import { TypeTag } from "@/components/labels/type-tag";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touch, type TouchProps } from "@/components/ui/touch";
import type { Note } from "@/core/library/records";
import { classes } from "@/lib/class-names";
import { filterBy } from "@/stores/list-store";
import { useType } from "@/stores/types-store";
import { CardSource } from "./card-source";

/** In dp at the usual text size. With less room than this for the labels, the age goes below them. */
const LABELS_WIDTH = 112;

/** A target of 44 dp on a low line of text. It reaches downwards, away from the note's words. */
export function FooterButton({ className, ...props }: TouchProps): ReactElement {
  return (
    <Touch
      android_ripple={null}
      className={classes("min-h-11 min-w-11 pt-0.5 pb-6", className)}
      {...props}
    />
  );
}

interface CardFooterProps {
  note: Note;
  age: string;
  /** The folded words to highlight in the source. */
  terms: string[];
  /** Undefined outside multi-select. The mark is here, so that the note's words keep their width. */
  selected: boolean | undefined;
  /** Gives a label's handlers, so that a long press on it selects as on the rest of the card. */
  gestures(tap: () => void): TouchProps;
  /** A button before the age. */
  children?: ReactNode;
}

/** A card's type and source, each of which filters the list, and its age. */
export function CardFooter(props: CardFooterProps): ReactElement {
  const { note, age, terms, selected, gestures, children } = props;
  const { t } = useLingui();
  const type = useType(note.typeId);
  const typeName = type?.name;
  const { source } = note;
  return (
    <View className="-mt-2 -mb-3.5 flex-row flex-wrap items-start justify-end px-3.5">
      <View
        className="shrink grow flex-row items-start"
        style={{ flexBasis: LABELS_WIDTH * PixelRatio.getFontScale() }}
      >
        {type && (
          <FooterButton
            aria-label={type.name}
            accessibilityHint={t`Shows only notes of the type ${typeName}`}
            className="max-w-[55%] flex-row items-start"
            {...gestures(() => filterBy({ typeIds: [type.id] }))}
          >
            <TypeTag name={type.name} color={type.color} />
            {source !== "" && (
              <Text aria-hidden kind="hint" className="grow px-1.5 text-center text-xs">
                ·
              </Text>
            )}
          </FooterButton>
        )}
        {source !== "" && (
          <FooterButton
            accessibilityHint={t`Shows only notes from ${source}`}
            className="shrink"
            {...gestures(() => filterBy({ sources: [source] }))}
          >
            <CardSource source={source} terms={terms} />
          </FooterButton>
        )}
      </View>
      <View className="max-w-full flex-row items-start">
        {children}
        <Text kind="hint" className="min-h-11 shrink pt-0.5 pb-6 pl-3 text-xs">
          {age}
        </Text>
        {selected !== undefined && (
          <View className="pl-2">
            <Icon
              glyph={selected ? CircleCheck : Circle}
              tone={selected ? "accentInk" : "outline"}
            />
          </View>
        )}
      </View>
    </View>
  );
}
