import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Dot } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import type { Note } from "@/core/library/records";
import { NO_TYPE } from "@/core/library/records";
import { textChangedAt } from "@/core/library/stamps";
import type { Filters } from "@/core/query/filters";
import { classes } from "@/lib/class-names";
import { fullTime } from "@/lib/times";
import { useType } from "@/stores/types-store";

interface LabelProps {
  name: string;
  color?: string;
  /** For "No type" and "No source". */
  missing: boolean;
  hint: string;
  onPress?(): void;
}

function Label({ name, color, missing, hint, onPress }: LabelProps): ReactElement {
  const shape = "min-h-11 min-w-11 shrink flex-row items-center gap-2 rounded-md py-2.5";
  const tone = missing ? "text-faint" : onPress && "text-accent-ink";
  const content = (
    <>
      {color && <Dot color={color} />}
      <Text className={classes("shrink font-medium", tone)}>{name}</Text>
    </>
  );
  return onPress ? (
    <Touch accessibilityHint={hint} className={shape} onPress={onPress}>
      {content}
    </Touch>
  ) : (
    <View className={shape}>{content}</View>
  );
}

interface BylineProps {
  note: Note;
  /** Makes the type and the source links to their filters. */
  onFilter?(label: Partial<Filters>): void;
}

/** A note's type, source and dates, set as the byline of a text. */
export function Byline({ note, onFilter }: BylineProps): ReactElement {
  const { t } = useLingui();
  const type = useType(note.typeId);
  const typeName = type?.name ?? t`No type`;
  const source = note.source || t`No source`;
  const created = fullTime(note.createdAt);
  const updated = fullTime(textChangedAt(note));
  return (
    <View testID="byline">
      <View className="flex-row items-start gap-x-2">
        <View className="max-w-[45%] flex-row">
          <Label
            name={typeName}
            color={type?.color}
            missing={!type}
            hint={t`Shows only notes of the type ${typeName}`}
            onPress={onFilter && (() => onFilter({ typeIds: [type?.id ?? NO_TYPE] }))}
          />
        </View>
        <Text aria-hidden className="py-2.5 text-faint">
          ·
        </Text>
        <Label
          name={source}
          missing={note.source === ""}
          hint={t`Shows only notes from ${source}`}
          onPress={onFilter && (() => onFilter({ sources: [note.source] }))}
        />
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-0.5">
        <Text kind="hint">{t`Created ${created}`}</Text>
        <Text kind="hint">{t`Updated ${updated}`}</Text>
      </View>
    </View>
  );
}
