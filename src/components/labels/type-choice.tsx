import { useLingui } from "@lingui/react/macro";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/button";
import type { Option } from "@/components/ui/option-list";
import { createType, type TypeStyle } from "@/core/labels/type-commands";
import { attempt } from "@/hooks/attempt";
import { useNoteStore } from "@/providers/library-provider";
import { useTypes } from "@/stores/types-store";
import { NewTypePanel } from "./new-type-panel";
import { TypeSearch } from "./type-search";

/** A sheet's list of the types, with a way to make one more. */
export function TypeChoice({ onPick }: { onPick(typeId: string | null): void }): ReactElement {
  const { t } = useLingui();
  const store = useNoteStore();
  const types = useTypes((state) => state.types);
  const [naming, setNaming] = useState(false);

  async function create(style: TypeStyle): Promise<void> {
    const type = await attempt("create a type", () => createType(store, style));
    if (type) onPick(type.id);
  }

  if (naming) return <NewTypePanel onConfirm={create} onClose={() => setNaming(false)} />;
  const options: Option<string | null>[] = types.map(({ id, name, color }) => ({
    value: id,
    label: name,
    color,
  }));
  return (
    <>
      <TypeSearch options={[...options, { value: null, label: t`No type` }]} onPick={onPick} />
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
