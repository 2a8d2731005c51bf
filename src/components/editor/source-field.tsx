import { useLingui } from "@lingui/react/macro";
import BookOpen from "lucide-react-native/icons/book-open";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/button";
import { Chip, ChipRow } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import { BAR_TEXT_GROWTH, Text } from "@/components/ui/text";
import { tellApart } from "@/core/text/tell-apart";
import { sourceTooLong } from "@/lib/phrases";

interface SourceFieldProps {
  value: string;
  /** The value came from the list's filter, and not from the person. */
  inherited: boolean;
  suggestions: string[];
  onChange(source: string): void;
  onFocus(): void;
  onDone(): void;
}

export function SourceField({
  value,
  inherited,
  suggestions,
  onChange,
  onFocus,
  onDone,
}: SourceFieldProps): ReactElement {
  const { t } = useLingui();

  function pick(source: string): void {
    onChange(source);
    onDone();
  }

  return (
    <View>
      <View className="px-4">
        <Field
          label={t`Source`}
          icon={BookOpen}
          value={value}
          error={sourceTooLong(value)}
          onChangeText={onChange}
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
      {suggestions.length > 0 && (
        <ChipRow key={value} testID="source-suggestions">
          {suggestions.map((source) => (
            <Chip
              key={source}
              label={tellApart(source, [value, ...suggestions])}
              aria-label={source}
              onPress={() => pick(source)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
