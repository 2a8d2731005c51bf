import { useLingui } from "@lingui/react/macro";
import Search from "lucide-react-native/icons/search";
import { type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";
import { Field } from "@/components/ui/field";
import { type Option, OptionList } from "@/components/ui/option-list";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { orderSources } from "@/core/labels/source-order";
import { type Source, sourcesMatching } from "@/core/labels/sources";
import { sourceTooLong } from "@/lib/phrases";
import { updateSettings, useSettings } from "@/stores/settings-store";

interface SourceSearchProps<Value> {
  /** The most recently used first. Each is listed with its `notes`. */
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
  const { t, i18n } = useLingui();
  const order = useSettings((settings) => settings.sourceOrder);
  const ordered = useMemo(
    () => orderSources(sources, order, i18n.locale),
    [sources, order, i18n.locale],
  );
  const [typed, setTyped] = useState("");
  const error = sourceTooLong(typed);
  const options: Option<string | Value>[] = [
    ...(error ? [] : (leading?.(typed.trim()) ?? [])),
    ...sourcesMatching(ordered, typed).map(({ name, notes }) => ({
      value: name,
      label: name,
      count: notes,
    })),
  ];
  return (
    <>
      <View className="gap-2 px-4 pb-2">
        <Field
          label={t`Search sources`}
          icon={Search}
          value={typed}
          error={error}
          onChangeText={setTyped}
        />
        {sources.length > 1 && (
          <Segmented
            label={t`Order of the sources`}
            options={[
              { value: "recent", label: t`Recent` },
              { value: "count", label: t`Count` },
              { value: "name", label: t`Name` },
            ]}
            value={order}
            onChange={(sourceOrder) => updateSettings({ sourceOrder })}
          />
        )}
        {options.length === 0 && <Text kind="hint">{t`No sources match`}</Text>}
      </View>
      <OptionList
        key={`${order} ${typed}`}
        options={options}
        rows={sources.length + (leading ? 2 : 0)}
        chosen={chosen}
        onPick={onPick}
      />
    </>
  );
}
