import { useLingui } from "@lingui/react/macro";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { Text as Span, View } from "react-native";
import { TypeTag } from "@/components/labels/type-tag";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import type { Note } from "@/core/library/records";
import { preview } from "@/core/text/preview";
import { classes } from "@/lib/class-names";
import { filterBy, toggleSelected, useList } from "@/stores/list-store";
import { useType } from "@/stores/types-store";

interface NoteCardProps {
  note: Note;
  age: string;
  /** The folded words to highlight. */
  terms: string[];
  /** About how many letters fit on a line. */
  columns: number;
  onOpen(id: string): void;
}

export function NoteCard({ note, age, terms, columns, onOpen }: NoteCardProps): ReactElement {
  const { t } = useLingui();
  const type = useType(note.typeId);
  // Undefined outside multi-select.
  const selected = useList(({ selection }) => selection?.has(note.id));
  const selecting = selected !== undefined;
  const toggle = (): void => toggleSelected(note.id);
  const gestures = (tap: () => void) => ({
    onPress: selecting ? toggle : tap,
    onLongPress: toggle,
  });
  const open = gestures(() => onOpen(note.id));
  const { source } = note;
  const typeName = type?.name;

  // The card takes taps anywhere. Screen readers get its text and labels as separate controls.
  return (
    <Touch
      testID="note-card"
      role="none"
      accessible={false}
      tabIndex={-1}
      className={classes(
        "mx-4 mb-2.5 rounded-2xl border",
        selected ? "border-accent-ink bg-tonal" : "border-hairline bg-card",
      )}
      {...open}
    >
      <Touch
        role={selecting ? "checkbox" : "button"}
        aria-checked={selected}
        accessibilityActions={[{ name: "longpress", label: t`Select` }]}
        onAccessibilityAction={toggle}
        className="min-h-12 flex-row gap-3 px-4 pt-3.5"
        {...open}
      >
        <Text numberOfLines={4} className="flex-1">
          {preview(note.body, terms, columns).map(({ text, matched }, index) =>
            matched ? (
              // biome-ignore lint/suspicious/noArrayIndexKey: pieces have no identity but their place
              <Span key={index} testID="match" className="bg-accent text-on-accent">
                {text}
              </Span>
            ) : (
              text
            ),
          )}
        </Text>
        {selecting && (
          <Icon
            glyph={selected ? CircleCheck : Circle}
            tone={selected ? "accentInk" : "outline"}
            size={22}
          />
        )}
      </Touch>
      <View className="min-h-9 flex-row items-center pr-4 pl-3">
        {type && (
          <Touch
            accessibilityHint={t`Shows only notes of the type ${typeName}`}
            className="min-h-12 min-w-12 max-w-[45%] flex-row items-center px-1"
            {...gestures(() => filterBy({ typeIds: [type.id] }))}
          >
            <TypeTag name={type.name} color={type.color} />
          </Touch>
        )}
        {source !== "" && (
          <Touch
            accessibilityHint={t`Shows only notes from ${source}`}
            className="min-h-12 min-w-12 shrink justify-center px-1"
            {...gestures(() => filterBy({ source }))}
          >
            <Text kind="hint" numberOfLines={1}>
              {source}
            </Text>
          </Touch>
        )}
        <Text kind="hint" className="ml-auto shrink-0 pl-2 text-xs">
          {age}
        </Text>
      </View>
    </Touch>
  );
}
