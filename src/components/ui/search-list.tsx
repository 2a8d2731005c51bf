import Search from "lucide-react-native/icons/search";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Field } from "./field";
import { type Option, OptionList, type OptionListProps } from "./option-list";
import { Text } from "./text";

interface SearchListProps<Value> extends Omit<OptionListProps<Value>, "options"> {
  /** The name of the field. */
  label: string;
  noMatch: string;
  optionsFor(typed: string): Option<Value>[];
  /** Gives what is wrong with the typed text, if anything. */
  check?(typed: string): string | undefined;
}

/** A search field over rows to pick from. */
export function SearchList<Value>(props: SearchListProps<Value>): ReactElement {
  const { label, noMatch, optionsFor, check, ...list } = props;
  const [typed, setTyped] = useState("");
  const options = optionsFor(typed);
  return (
    <>
      <View className="gap-3 px-4 pb-2">
        <Field
          label={label}
          icon={Search}
          value={typed}
          error={check?.(typed)}
          onChangeText={setTyped}
        />
        {options.length === 0 && <Text kind="hint">{noMatch}</Text>}
      </View>
      <OptionList key={typed} options={options} {...list} />
    </>
  );
}
