import { useLingui } from "@lingui/react/macro";
import BookOpen from "lucide-react-native/icons/book-open";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/button";
import { Chip, ChipRow } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import { Text } from "@/components/ui/text";
import { suggestSources } from "@/core/capture/source-suggestions";
import { useSources } from "@/hooks/queries/labels";
import { sourceTooLong } from "@/lib/phrases";

interface SourceFieldProps {
  value: string;
  /** A link in it is offered as the source. */
  body: string;
  onChange(source: string): void;
  onDone(): void;
}

export function SourceField({ value, body, onChange, onDone }: SourceFieldProps): ReactElement {
  const { t } = useLingui();
  const suggestions = suggestSources(useSources() ?? [], value, body);
  const error = sourceTooLong(value);

  function pick(source: string): void {
    onChange(source);
    onDone();
  }

  return (
    <View className="gap-1">
      {/* One line for both, which leaves the body its room above a keyboard. */}
      <View className="flex-row items-center pl-4">
        <View className={suggestions.length > 0 ? "w-[44%]" : "flex-1 pr-4"}>
          <Field
            label={t`Source`}
            icon={BookOpen}
            value={value}
            onChangeText={onChange}
            returnKeyType="done"
            submitBehavior="submit"
            blurOnSubmit={false}
            onSubmitEditing={onDone}
            trailing={
              value !== "" &&
              suggestions.length === 0 && (
                <IconButton label={t`Clear`} icon={X} tone="faint" onPress={() => onChange("")} />
              )
            }
          />
        </View>
        {suggestions.length > 0 && (
          <ChipRow
            className="ml-2 flex-1 web:[scrollbar-width:none]"
            contentContainerClassName="items-center gap-2 pr-4"
            key={value}
          >
            {suggestions.map((source) => (
              <Chip key={source} label={source} onPress={() => pick(source)} />
            ))}
          </ChipRow>
        )}
      </View>
      {error && (
        <Text kind="error" className="px-4">
          {error}
        </Text>
      )}
    </View>
  );
}
