import { useLingui } from "@lingui/react/macro";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { isBlank } from "@/core/text/characters";

interface LabelFormProps {
  label: string;
  initial: string;
  /** Gives what is wrong with a name, if anything. */
  check(name: string): string | undefined;
  /** The label of the button that calls `onRemove`. */
  removal: string;
  onSave(name: string): void;
  /** Leave out when there is nothing to merge into. */
  onMerge?(): void;
  onRemove(): void;
  children?: ReactNode;
}

/** Renames, merges or removes a type or a source. */
export function LabelForm(props: LabelFormProps): ReactElement {
  const { t } = useLingui();
  const [name, setName] = useState(props.initial);
  const error = props.check(name);

  function save(): void {
    if (!error && !isBlank(name)) props.onSave(name.trim());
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
      {props.children}
      <View className="flex-row flex-wrap items-center pr-4 pl-1">
        <Button look="danger" label={props.removal} onPress={props.onRemove} />
        {props.onMerge && <Button look="text" label={t`Merge into…`} onPress={props.onMerge} />}
        <Button className="ml-auto" label={t`Save`} disabled={isBlank(name)} onPress={save} />
      </View>
    </View>
  );
}
