import { useLingui } from "@lingui/react/macro";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/button";
import type { Option } from "@/components/ui/option-list";
import { createType, type TypeStyle } from "@/core/labels/type-commands";
import type { NoteType } from "@/core/library/records";
import { attempt } from "@/hooks/attempt";
import { useNoteStore } from "@/providers/library-provider";
import { useTypes } from "@/stores/types-store";
import { NewTypePanel } from "./new-type-panel";
import { TypeSearch } from "./type-search";

interface TypeChoiceProps {
  types?: NoteType[];
  /** Leaves out "No type". */
  withoutNone?: boolean;
  onPick(typeId: string | null): void;
}

/** A sheet's list of the types, with a way to make one more. */
export function TypeChoice({ types: given, withoutNone, onPick }: TypeChoiceProps): ReactElement {
  const { t } = useLingui();
  const store = useNoteStore();
  const types = useTypes((state) => given ?? state.types);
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
      <TypeSearch
        options={
          withoutNone
            ? options
            : [...options.slice(0, 3), { value: null, label: t`No type` }, ...options.slice(3)]
        }
        onPick={onPick}
      />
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
