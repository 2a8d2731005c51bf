import { useLingui } from "@lingui/react/macro";
import Search from "lucide-react-native/icons/search";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Field } from "@/components/ui/field";
import { type Option, OptionList } from "@/components/ui/option-list";
import { Text } from "@/components/ui/text";
import { type Source, sourcesMatching } from "@/core/labels/sources";
import { sourceTooLong } from "@/lib/phrases";

interface SourceSearchProps<Value> {
  /** Each is listed with its `notes`. */
  sources: Source[];
  /** The rows above the sources, given what is typed. */
  leading?(typed: string): Option<Value>[];
  chosen?: string | Value;
  onPick(value: string | Value): void;
}

/** A search field over a list of sources. */
export function SourceSearch<Value = never>({
  sources,
  leading,
  chosen,
  onPick,
}: SourceSearchProps<Value>): ReactElement {
  const { t } = useLingui();
  const [typed, setTyped] = useState("");
  const error = sourceTooLong(typed);
  const options: Option<string | Value>[] = [
    ...(error ? [] : (leading?.(typed.trim()) ?? [])),
    ...sourcesMatching(sources, typed).map(({ name, notes }) => ({
      value: name,
      label: name,
      count: notes,
    })),
  ];
  return (
    <>
      <View className="gap-3 px-4 pb-2">
        <Field
          label={t`Search sources`}
          icon={Search}
          value={typed}
          error={error}
          onChangeText={setTyped}
        />
        {options.length === 0 && <Text kind="hint">{t`No sources match`}</Text>}
      </View>
      <OptionList
        key={typed}
        options={options}
        rows={sources.length + (leading ? 2 : 0)}
        chosen={chosen}
        onPick={onPick}
      />
    </>
  );
}
