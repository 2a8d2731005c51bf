import { useLingui } from "@lingui/react/macro";
import BookOpen from "lucide-react-native/icons/book-open";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { IconButton } from "@/components/ui/button";
import { Chip, ChipRow } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import { BAR_TEXT_GROWTH, Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import { suggestSources } from "@/core/capture/source-suggestions";
import { tellApart } from "@/core/text/tell-apart";
import { useSources } from "@/hooks/queries/labels";
import { classes } from "@/lib/class-names";
import { sourceTooLong } from "@/lib/phrases";
import { useSourceShortener } from "@/stores/source-names-store";

interface MatchesProps {
  typed: string;
  offered: string[];
  onPick(source: string): void;
}

/** Whole names, one below the other. They lie above the field, which so stays where it was tapped. */
function Matches({ typed, offered, onPick }: MatchesProps): ReactElement | null {
  const names = suggestSources(useSources() ?? [], typed, offered);
  if (names.length === 0) return null;
  return (
    <ScrollView
      key={typed}
      testID="source-suggestions"
      keyboardShouldPersistTaps="always"
      className="mx-4 mb-1 max-h-64 shrink grow-0 rounded-xl border border-hairline bg-card"
    >
      {names.map((name, index) => (
        <Touch
          key={name}
          aria-label={name}
          className={classes(
            "min-h-11 justify-center border-hairline px-3 py-1.5",
            index > 0 && "border-t",
          )}
          onPress={() => onPick(name)}
        >
          <Text className="text-sm">{name}</Text>
        </Touch>
      ))}
    </ScrollView>
  );
}

interface SourceFieldProps {
  value: string;
  /** The value came from the list's filter, and not from the person. */
  inherited: boolean;
  /** The field had the caret last. */
  typing: boolean;
  /** What the note's link or share suggests. */
  offered: string[];
  /** What is one tap away while the field is not being typed in. */
  chips: string[];
  onChange(source: string): void;
  onFocus(): void;
  onDone(): void;
}

export function SourceField({
  value,
  inherited,
  typing,
  offered,
  chips,
  onChange,
  onFocus,
  onDone,
}: SourceFieldProps): ReactElement {
  const { t } = useLingui();
  const shorten = useSourceShortener();
  const shortNames = [value, ...chips].map(shorten);

  function pick(source: string): void {
    onChange(source);
    onDone();
  }

  return (
    <View className="shrink">
      {typing && <Matches typed={value} offered={offered} onPick={pick} />}
      <View className="px-4">
        <Field
          label={t`Source`}
          icon={BookOpen}
          value={value}
          error={sourceTooLong(value)}
          onChangeText={(source) => {
            onFocus();
            onChange(source);
          }}
          onFocus={onFocus}
          returnKeyType="done"
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={onDone}
          trailing={
            value !== "" && (
              <View className="flex-row items-center">
                {inherited && (
                  <Text
                    maxFontSizeMultiplier={BAR_TEXT_GROWTH}
                    className="rounded-md bg-tonal px-2 py-0.5 text-on-tonal text-xs"
                  >
                    {t`From filter`}
                  </Text>
                )}
                <IconButton label={t`Clear`} icon={X} tone="faint" onPress={() => onChange("")} />
              </View>
            )
          }
        />
      </View>
      {!typing && chips.length > 0 && (
        <ChipRow key={value} testID="source-suggestions">
          {chips.map((source) => (
            <Chip
              key={source}
              label={tellApart(shorten(source), shortNames)}
              aria-label={source}
              onPress={() => pick(source)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
