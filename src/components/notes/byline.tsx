import { useLingui } from "@lingui/react/macro";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { RelabelSheet } from "@/components/labels/relabel-sheet";
import { Dot } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { Touch, type TouchProps } from "@/components/ui/touch";
import type { Note } from "@/core/library/records";
import { textChangedAt } from "@/core/library/stamps";
import type { Filters } from "@/core/query/filters";
import { shortLink } from "@/core/text/glance";
import { findWebLinks } from "@/core/text/links";
import { type Reference, readSections } from "@/core/text/sections";
import { splitTagLine } from "@/core/text/tags";
import { useWaitingChange } from "@/hooks/use-note-actions";
import { fullTime } from "@/lib/times";
import { useType } from "@/stores/types-store";
import { linkGestures } from "./linked-text";

const ITEM = "min-h-11 min-w-11 shrink flex-row items-center gap-1.5 rounded-md py-3";

interface ItemProps extends TouchProps {
  text: string;
  look?: string;
  before?: ReactNode;
  after?: ReactNode;
}

/** A few quiet words, which are a target if they have an `onPress`. */
function Item({ text, look = "", before, after, ...touch }: ItemProps): ReactElement {
  const content = (
    <>
      {before}
      <Text kind="hint" className={`shrink ${look}`}>
        {text}
      </Text>
      {after}
    </>
  );
  return touch.onPress ? (
    <Touch className={ITEM} {...touch}>
      {content}
    </Touch>
  ) : (
    <View className={ITEM}>{content}</View>
  );
}

interface ReferencesProps {
  note: Note;
  onTag(tag: string): void;
}

/** A note's links, #tags and place, in their stored order. */
export function References({ note, onTag }: ReferencesProps): ReactNode {
  function itemsOf({ kind, text }: Reference): ItemProps[] {
    const link = { role: "link", look: "text-accent-ink text-xs" } as const;
    if (kind === "tags") {
      return splitTagLine(text).map((tag) => ({ ...link, text: tag, onPress: () => onTag(tag) }));
    }
    const href = kind === "link" && findWebLinks(text)[0]?.href;
    return [
      href ? { ...link, text: shortLink(href), ...linkGestures(href) } : { text, look: "text-xs" },
    ];
  }
  const items = readSections(note.body, note.source).references.flatMap(itemsOf);
  return (
    items.length > 0 && (
      <View testID="note-references" className="flex-row flex-wrap gap-x-3">
        {items.map((item, index) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: a reference can repeat
          <Item key={index} {...item} />
        ))}
      </View>
    )
  );
}

interface BylineProps {
  note: Note;
  /** Makes the type and the source lead to their notes, and a missing one open its picker. */
  onFilter?(label: Partial<Filters>): void;
  /** Set between the labels and the dates. */
  children?: ReactNode;
}

/** A note's type, source and dates, small and quiet. */
export function Byline({ note, onFilter, children }: BylineProps): ReactElement {
  const { t } = useLingui();
  const type = useType(note.typeId);
  const waiting = useWaitingChange(note.id);
  const [choosing, setChoosing] = useState<"type" | "source">();
  const created = fullTime(note.createdAt);
  const updated = fullTime(textChangedAt(note));

  const picker = (label: "type" | "source"): Partial<ItemProps> | undefined =>
    onFilter && {
      after: waiting === label ? <Spinner /> : <Icon glyph={ChevronDown} tone="faint" size={16} />,
      accessibilityHint: label === "type" ? t`Set type` : t`Set source`,
      disabled: waiting === label || waiting === "delete",
      onPress: () => setChoosing(label),
    };

  return (
    <View testID="byline">
      <View className="flex-row flex-wrap items-start gap-x-4">
        {type ? (
          <Item
            text={type.name}
            look="font-medium"
            before={<Dot color={type.color} />}
            accessibilityHint={t`Shows only notes of this type`}
            onPress={onFilter && (() => onFilter({ typeIds: [type.id] }))}
          />
        ) : (
          <Item text={t`No type`} {...picker("type")} />
        )}
        <View className="shrink grow basis-52 flex-row">
          {note.source ? (
            <Item
              text={note.source}
              accessibilityHint={t`Shows only notes from this source`}
              onPress={onFilter && (() => onFilter({ sources: [note.source] }))}
            />
          ) : (
            <Item text={t`No source`} {...picker("source")} />
          )}
        </View>
      </View>
      {children}
      <View className="flex-row flex-wrap gap-x-4 gap-y-1 pt-2.5">
        <Text kind="hint" className="text-xs">{t`Created ${created}`}</Text>
        <Text kind="hint" className="text-xs">{t`Updated ${updated}`}</Text>
      </View>
      {choosing && (
        <RelabelSheet
          missing
          label={choosing}
          ids={[note.id]}
          onClose={() => setChoosing(undefined)}
        />
      )}
    </View>
  );
}
