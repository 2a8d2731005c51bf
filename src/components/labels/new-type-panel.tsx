import { useLingui } from "@lingui/react/macro";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/button";
import { Chip, ChipRow } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import { nextTypeColor, type TypeLook } from "@/core/notes/type-commands";
import { isBlank } from "@/core/text/characters";
import { useDismiss } from "@/hooks/use-keys";
import { typeNameTooLong } from "@/lib/phrases";
import { useTypes } from "@/stores/types-store";
import { ColorChoice } from "./color-choice";

interface NewTypePanelProps {
  /** A name that was left unfinished. */
  initial?: TypeLook;
  /** Offered until a name is typed. */
  suggestions?: TypeLook[];
  onChange?(look: TypeLook): void;
  onConfirm(look: TypeLook): void;
  onClose(): void;
}

/** Asks for a type's name and colour. */
export function NewTypePanel({
  initial,
  suggestions = [],
  onChange,
  onConfirm,
  onClose,
}: NewTypePanelProps): ReactElement {
  const { t } = useLingui();
  const types = useTypes((state) => state.types);
  const [look, setLook] = useState(initial ?? { name: "", color: nextTypeColor(types) });
  const error = typeNameTooLong(look.name);
  useDismiss(onClose);

  function change(next: TypeLook): void {
    setLook(next);
    onChange?.(next);
  }

  function confirm(): void {
    if (!error && !isBlank(look.name)) onConfirm(look);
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
            onSubmitEditing={confirm}
          />
        </View>
        <IconButton
          label={t`Add type`}
          icon={Check}
          tone="accentInk"
          disabled={isBlank(look.name)}
          onPress={confirm}
        />
        <IconButton label={t`Close`} icon={X} tone="faint" onPress={onClose} />
      </View>
      <ChipRow>
        {look.name === "" &&
          suggestions.map((suggestion) => (
            <Chip
              key={suggestion.name}
              label={suggestion.name}
              color={suggestion.color}
              onPress={() => onConfirm(suggestion)}
            />
          ))}
        <ColorChoice value={look.color} onChange={(color) => change({ ...look, color })} />
      </ChipRow>
    </View>
  );
}
