import { useLingui } from "@lingui/react/macro";
import { useIsFocused } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/button";
import { Input } from "@/components/ui/field";
import { BAR_TEXT_GROWTH, Text } from "@/components/ui/text";
import { useDismiss } from "@/hooks/use-keys";

interface SearchBarProps {
  label: string;
  search: string;
  /** Is given undefined when the search is closed. */
  onChange(search: string | undefined): void;
}

/** Takes a header's place while its list is searched. */
export function SearchBar({ label, search, onChange }: SearchBarProps): ReactElement {
  const { t } = useLingui();
  const close = (): void => onChange(undefined);
  useDismiss(close, useIsFocused());
  return (
    <>
      <View className="min-h-13 flex-row items-center gap-1 px-1">
        <IconButton label={t`Close search`} icon={ArrowLeft} onPress={close} />
        <Input
          label={label}
          autoFocus={search === ""}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={search}
          onChangeText={onChange}
        />
        {search !== "" && (
          <IconButton label={t`Clear`} icon={X} tone="faint" onPress={() => onChange("")} />
        )}
      </View>
      {/* It lies in the room under the field, so that opening a search moves no card. */}
      {search === "" && (
        <Text
          kind="hint"
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          className="pointer-events-none -mt-3.5 -mb-0.5 pl-14 text-xs"
        >
          {t`Use “quotes” for a whole word or a phrase.`}
        </Text>
      )}
    </>
  );
}
