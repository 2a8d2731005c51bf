import { useLingui } from "@lingui/react/macro";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/button";
import { ChipRow } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import { nextTypeColor, type TypeStyle } from "@/core/labels/type-commands";
import { isBlank } from "@/core/text/characters";
import { useDismiss } from "@/hooks/use-keys";
import { typeNameProblem } from "@/lib/phrases";
import { useTypes } from "@/stores/types-store";
import { ColorChoice } from "./color-choice";

interface NewTypePanelProps {
  /** A name that was left unfinished. */
  initial?: TypeStyle;
  /** The types that will lie beside it, if not just the library's own. */
  neighbours?: readonly TypeStyle[];
  onChange?(style: TypeStyle): void;
  onConfirm(style: TypeStyle): void;
  onClose(): void;
}

/** Asks for a type's name and colour. */
export function NewTypePanel({
  initial,
  neighbours,
  onChange,
  onConfirm,
  onClose,
}: NewTypePanelProps): ReactElement {
  const { t } = useLingui();
  const types = useTypes((state) => state.types);
  const [style, setStyle] = useState(
    () => initial ?? { name: "", color: nextTypeColor(neighbours ?? types) },
  );
  const error = typeNameProblem(style.name);
  useDismiss(onClose);

  function change(next: TypeStyle): void {
    setStyle(next);
    onChange?.(next);
  }

  function confirm(): void {
    if (!error && !isBlank(style.name)) onConfirm(style);
  }

  return (
    <View className="pt-1">
      <View className="flex-row items-start pr-1 pl-4">
        <View className="flex-1">
          <Field
            label={t`Type name`}
            autoFocus
            value={style.name}
            error={error}
            returnKeyType="done"
            submitBehavior="submit"
            blurOnSubmit={false}
            onChangeText={(name) => change({ ...style, name })}
            onSubmitEditing={confirm}
          />
        </View>
        <IconButton
          label={t`Add type`}
          icon={Check}
          tone="accentInk"
          disabled={isBlank(style.name)}
          onPress={confirm}
        />
        <IconButton label={t`Close`} icon={X} tone="faint" onPress={onClose} />
      </View>
      <ChipRow contentContainerClassName="px-0.5">
        <ColorChoice value={style.color} onChange={(color) => change({ ...style, color })} />
      </ChipRow>
    </View>
  );
}
