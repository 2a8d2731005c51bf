import { useLingui } from "@lingui/react/macro";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { ChipRow } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import type { TypeStyle } from "@/core/labels/type-commands";
import { isBlank } from "@/core/text/characters";
import { ColorChoice } from "./color-choice";

interface LabelFormProps {
  label: string;
  /** With a colour, the form offers the others too. */
  initial: { name: string; color?: string };
  /** Gives what is wrong with a name, if anything. */
  check(name: string): string | undefined;
  /** The label of the button that calls `onRemove`. */
  removal: string;
  onSave(style: TypeStyle): void;
  /** Leave out when there is nothing to merge into. */
  onMerge?(): void;
  onRemove(): void;
}

/** Renames, merges or removes a type or a source. */
export function LabelForm(props: LabelFormProps): ReactElement {
  const { t } = useLingui();
  const [name, setName] = useState(props.initial.name);
  const [color, setColor] = useState(props.initial.color ?? "");
  const error = props.check(name);

  function save(): void {
    if (!error && !isBlank(name)) props.onSave({ name: name.trim(), color });
  }

  return (
    <View className="gap-2 pt-1">
      <View className="px-4">
        <Field
          label={props.label}
          value={name}
          error={error}
          onChangeText={setName}
          onSubmitEditing={save}
        />
      </View>
      {color !== "" && (
        <ChipRow contentContainerClassName="px-0.5">
          <ColorChoice value={color} onChange={setColor} />
        </ChipRow>
      )}
      <View className="flex-row flex-wrap items-center pr-4 pl-1">
        <Button look="danger" label={props.removal} onPress={props.onRemove} />
        {props.onMerge && <Button look="text" label={t`Merge into…`} onPress={props.onMerge} />}
        <Button className="ml-auto" label={t`Save`} disabled={isBlank(name)} onPress={save} />
      </View>
    </View>
  );
}
