import { useLingui } from "@lingui/react/macro";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/button";
import type { Option } from "@/components/ui/option-list";
import type { TypeStyle } from "@/core/labels/type-commands";
import { NewTypePanel } from "./new-type-panel";
import { TypeSearch } from "./type-search";

/** "No type" follows the three types in reach, since after hundreds it would never be seen. */
const PLACE_OF_NONE = 3;

interface TypeChoiceProps<Type> {
  types: readonly Type[];
  onPick(type: Type): void;
  /** Leave out to leave out "No type". */
  onNone?(): void;
  /** A type was named that the caller has yet to make. */
  onNew(style: TypeStyle): void;
}

/** A sheet's list of types, with a way to name one more. */
export function TypeChoice<Type extends { name: string; color?: string }>(
  props: TypeChoiceProps<Type>,
): ReactElement {
  const { types, onPick, onNone, onNew } = props;
  const { t } = useLingui();
  const [naming, setNaming] = useState(false);
  if (naming) return <NewTypePanel onConfirm={onNew} onClose={() => setNaming(false)} />;

  const options: Option<Type | null>[] = types.map((type) => ({
    value: type,
    label: type.name,
    color: type.color,
  }));
  if (onNone) options.splice(PLACE_OF_NONE, 0, { value: null, label: t`No type` });
  return (
    <>
      <TypeSearch options={options} onPick={(type) => (type ? onPick(type) : onNone?.())} />
      <Button
        look="text"
        icon={Plus}
        label={t`New type`}
        className="self-start"
        onPress={() => setNaming(true)}
      />
    </>
  );
}
