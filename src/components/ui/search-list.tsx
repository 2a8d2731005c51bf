import { useLingui } from "@lingui/react/macro";
import CheckCheck from "lucide-react-native/icons/check-check";
import Search from "lucide-react-native/icons/search";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { isBlank } from "@/core/text/characters";
import { Field } from "./field";
import { Icon } from "./icon";
import { type Option, OptionList, type OptionListProps } from "./option-list";
import { Text } from "./text";
import { Touch } from "./touch";

/** What a caller decides about a list of labels. */
export interface PickingProps<Value> extends Omit<OptionListProps<Value>, "options"> {
  /** Makes a search offer "All N matching". `afterBoxes` says that a box was tapped before it. */
  onPickAll?(values: Value[], afterBoxes: boolean): void;
  /** Offers it as "Select all" while nothing is typed. */
  withSelectAll?: boolean;
  /** Starts with the caret in the search field. */
  autoFocus?: boolean;
}

interface SearchListProps<Value> extends PickingProps<Value> {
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

function AllMatching({ matches, onPress }: { matches?: number; onPress(): void }): ReactElement {
  const { t, i18n } = useLingui();
  const count = matches && i18n.number(matches);
  return (
    <Touch
      className="min-h-13 flex-row items-center gap-3 border-hairline border-b px-4"
      onPress={onPress}
    >
      <Text className="flex-1 font-medium text-accent-ink">
        {count ? t`All ${count} matching` : t`Select all`}
      </Text>
      <Icon glyph={CheckCheck} tone="accentInk" />
    </Touch>
  );
}

/** A search field over rows to pick from. */
export function SearchList<Value>(props: SearchListProps<Value>): ReactElement {
  const {
    label,
    noMatch,
    optionsFor,
    check,
    order,
    onToggle,
    onPickAll,
    withSelectAll,
    autoFocus,
    children,
    ...list
  } = props;
  const [typed, setTyped] = useState("");
  const options = optionsFor(typed);
  const matches =
    isBlank(typed) && !withSelectAll ? [] : options.filter(({ standsFor }) => !standsFor);
  // When the last match is renamed or removed, "no match" would read as a failure.
  const [lastMatched, setLastMatched] = useState("");
  if (options.length > 0 && lastMatched !== typed) setLastMatched(typed);
  if (options.length === 0 && lastMatched === typed && typed !== "") setTyped("");
  const [afterBoxes, setAfterBoxes] = useState(false);

  function toggle(value: Value): void {
    setAfterBoxes(true);
    onToggle?.(value);
  }

  return (
    <>
      <View className="gap-2 px-4 pb-2">
        <Field
          label={label}
          icon={Search}
          autoFocus={autoFocus}
          value={typed}
          error={check?.(typed)}
          onChangeText={setTyped}
        />
        {children}
        {options.length === 0 && <Text kind="hint">{noMatch}</Text>}
      </View>
      {onPickAll && matches.length > 1 && (
        <AllMatching
          matches={isBlank(typed) ? undefined : matches.length}
          onPress={() =>
            onPickAll(
              matches.map(({ value }) => value),
              afterBoxes,
            )
          }
        />
      )}
      <OptionList
        key={`${order} ${typed}`}
        options={options}
        onToggle={onToggle && toggle}
        {...list}
      />
    </>
  );
}
