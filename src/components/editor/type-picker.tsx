import { useLingui } from "@lingui/react/macro";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useRef, useState } from "react";
import { type LayoutChangeEvent, type ScrollView, View } from "react-native";
import { NewTypePanel } from "@/components/labels/new-type-panel";
import { Chip, ChipRow } from "@/components/ui/chip";
import type { DraftFields } from "@/core/capture/drafts";
import { createType, TYPE_COLORS, type TypeStyle, typeNamed } from "@/core/labels/type-commands";
import { isBlank } from "@/core/text/characters";
import { attempt } from "@/hooks/attempt";
import { typeNameTooLong } from "@/lib/phrases";
import { useNoteStore } from "@/providers/library-provider";
import { useTypes } from "@/stores/types-store";

type Choice = DraftFields["type"];

interface TypePickerProps {
  value: Choice;
  onChange(type: Choice): void;
  /** Called when the picker has no more use for the keyboard's focus. */
  onDone(): void;
}

export function TypePicker({ value, onChange, onDone }: TypePickerProps): ReactElement {
  const { t } = useLingui();
  const { types, resolve } = useTypes();
  const row = useRef<ScrollView>(null);
  const unmade = typeof value === "string" ? null : value;
  const store = useNoteStore();
  const unfinished = unmade && typeNameTooLong(unmade.name) ? unmade : undefined;
  // While a new type is being named: the choice to go back to.
  const [naming, setNaming] = useState<{ before: Choice } | null>(
    unfinished ? { before: null } : null,
  );
  const starters: TypeStyle[] = [
    { name: t`Idea`, color: TYPE_COLORS[0] },
    { name: t`Quote`, color: TYPE_COLORS[1] },
    { name: t`To-do`, color: TYPE_COLORS[2] },
  ];

  function pick(type: Choice): void {
    onChange(type);
    setNaming(null);
    onDone();
  }

  function create(style: TypeStyle): void {
    // The panel closes at once; the draft finds the new type by its name.
    pick(style);
    void attempt("create a type", () => createType(store, style));
  }

  if (naming) {
    return (
      <NewTypePanel
        initial={unfinished}
        suggestions={types.length > 0 ? starters.filter(({ name }) => !typeNamed(types, name)) : []}
        // The name goes into the draft as it is typed, so a Save without confirming keeps it.
        onChange={(style) => onChange(isBlank(style.name) ? naming.before : style)}
        onConfirm={create}
        onClose={() => pick(naming.before)}
      />
    );
  }

  const chosenId =
    typeof value === "string" ? resolve(value) : value && typeNamed(types, value.name)?.id;
  const offered = types.length === 0 ? starters : [];
  const newTypes =
    unmade && !chosenId && !offered.some(({ name }) => name === unmade.name)
      ? [...offered, unmade]
      : offered;

  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // Far enough in to show the chips before it too.
    row.current?.scrollTo({ x: Math.max(0, layout.x - 130), animated: false });
  }

  return (
    <ChipRow ref={row}>
      <View role="radiogroup" aria-label={t`Type`} className="flex-row gap-2">
        {types.map(({ id, name, color }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            color={color}
            chosen={id === chosenId}
            onLayout={(event) => id === chosenId && reveal(event)}
            onPress={() => pick(id)}
          />
        ))}
        {newTypes.map((style) => (
          <Chip
            key={style.name}
            role="radio"
            label={style.name}
            color={style.color}
            chosen={style.name === unmade?.name}
            onPress={() => pick(style)}
          />
        ))}
        <Chip
          role="radio"
          label={t`No type`}
          chosen={!chosenId && !unmade}
          onPress={() => pick(null)}
        />
      </View>
      <Chip label={t`New type`} icon={Plus} onPress={() => setNaming({ before: value })} />
    </ChipRow>
  );
}
