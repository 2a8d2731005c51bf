import Search from "lucide-react-native/icons/search";
import { type ReactElement, type ReactNode, useState } from "react";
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
  /** Names the order of the rows. Another one starts them from the top. */
  order?: string;
  /** A control under the field. */
  children?: ReactNode;
}

/** A search field over rows to pick from. */
export function SearchList<Value>(props: SearchListProps<Value>): ReactElement {
  const { label, noMatch, optionsFor, check, order, children, ...list } = props;
  const [typed, setTyped] = useState("");
  const options = optionsFor(typed);
  // When the last match is renamed or removed, "no match" would read as a failure.
  const [lastMatched, setLastMatched] = useState("");
  if (options.length > 0 && lastMatched !== typed) setLastMatched(typed);
  if (options.length === 0 && lastMatched === typed && typed !== "") setTyped("");
  return (
    <>
      <View className="gap-2 px-4 pb-2">
        <Field
          label={label}
          icon={Search}
          value={typed}
          error={check?.(typed)}
          onChangeText={setTyped}
        />
        {children}
        {options.length === 0 && <Text kind="hint">{noMatch}</Text>}
      </View>
      <OptionList key={`${order} ${typed}`} options={options} {...list} />
    </>
  );
}
