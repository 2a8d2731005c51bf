import { useLingui } from "@lingui/react/macro";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { ColorChoice } from "@/components/labels/color-choice";
import { IconButton } from "@/components/ui/button";
import { Chip, ChipRow } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import type { DraftFields } from "@/core/capture/drafts";
import { createType, nextTypeColor, type TypeLook } from "@/core/notes/type-commands";
import { isBlank } from "@/core/text/characters";
import { useDismiss } from "@/hooks/use-keys";
import { typeNameTooLong } from "@/lib/phrases";
import { attempt } from "@/lib/snackbar";
import { useNoteStore } from "@/providers/library-provider";
import { useTypes } from "@/stores/types-store";

type Choice = DraftFields["type"];

interface NewTypePanelProps {
  value: Choice;
  starters: TypeLook[];
  onChange(type: Choice): void;
  onFinish(type: Choice): void;
}

/** The name goes into the draft as it is typed, so saving the note without confirming keeps it. */
export function NewTypePanel({
  value,
  starters,
  onChange,
  onFinish,
}: NewTypePanelProps): ReactElement {
  const { t } = useLingui();
  const store = useNoteStore();
  const types = useTypes((state) => state.types);
  const unfinished =
    typeof value === "object" && value && typeNameTooLong(value.name) ? value : null;
  const [before] = useState(unfinished ? null : value);
  const [look, setLook] = useState(unfinished ?? { name: "", color: nextTypeColor(types) });
  const error = typeNameTooLong(look.name);
  const close = (): void => onFinish(before);
  useDismiss(close);

  function change(next: TypeLook): void {
    setLook(next);
    onChange(isBlank(next.name) ? before : next);
  }

  async function create(chosen: TypeLook): Promise<void> {
    if (isBlank(chosen.name) || typeNameTooLong(chosen.name)) return;
    // The panel closes at once; the draft's pending type finds the new one by its name.
    onFinish(chosen);
    await attempt(() => createType(store, chosen));
  }

  return (
    <View className="pt-1">
      <View className="flex-row items-start pr-1 pl-4">
        <View className="flex-1">
          <Field
            label={t`Type name`}
            autoFocus
            value={look.name}
            error={error}
            returnKeyType="done"
            submitBehavior="submit"
            blurOnSubmit={false}
            onChangeText={(name) => change({ ...look, name })}
            onSubmitEditing={() => create(look)}
          />
        </View>
        <IconButton
          label={t`Add type`}
          icon={Check}
          tone="accentInk"
          disabled={isBlank(look.name)}
          onPress={() => create(look)}
        />
        <IconButton label={t`Close`} icon={X} tone="faint" onPress={close} />
      </View>
      <ChipRow>
        {types.length > 0 &&
          look.name === "" &&
          starters.map((starter) => (
            <Chip
              key={starter.name}
              label={starter.name}
              color={starter.color}
              onPress={() => create(starter)}
            />
          ))}
        <ColorChoice value={look.color} onChange={(color) => change({ ...look, color })} />
      </ChipRow>
    </View>
  );
}
