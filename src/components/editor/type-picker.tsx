import { useLingui } from "@lingui/react/macro";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useWindowDimensions } from "react-native";
import { NewTypePanel } from "@/components/labels/new-type-panel";
import { TypeChips } from "@/components/labels/type-chips";
import { IconButton } from "@/components/ui/button";
import type { DraftFields } from "@/core/capture/drafts";
import { isBlank } from "@/core/text/characters";
import { typeNameProblem } from "@/lib/phrases";
import { useTypes } from "@/stores/types-store";
import { useTypesOnOffer } from "./use-types-on-offer";

type Choice = DraftFields["type"];

/** No type's name is empty. */
const NONE = "";

/** The screen width, in dp, at which "No type" and the three starters are all in view. */
const STARTERS_WIDTH = 375;

interface TypePickerProps {
  /** The note being written. The next one closes the panel for a new type, and keeps that type. */
  noteId: string;
  value: Choice;
  onChange(type: Choice): void;
  /** Called when the picker has no more use for the keyboard's focus. */
  onDone(): void;
}

/** A type that does not exist yet is only named here. Save makes it, so Cancel leaves none. */
export function TypePicker({ noteId, value, onChange, onDone }: TypePickerProps): ReactElement {
  const { t } = useLingui();
  const { types, resolve } = useTypes();
  const { width, fontScale } = useWindowDimensions();
  const unmade = typeof value === "string" ? null : value;
  const unfinished = unmade && typeNameProblem(unmade.name) ? unmade : undefined;
  // While a new type is being named: the choice to go back to.
  const [naming, setNaming] = useState<{ noteId: string; before: Choice } | null>(
    unfinished ? { noteId, before: null } : null,
  );
  const chosenId = typeof value === "string" ? resolve(value) : null;
  const { offered, unmadeOffer } = useTypesOnOffer(unmade);
  const chosen = unmadeOffer ?? types.find(({ id }) => id === chosenId);
  // The row opens on its chosen chip, and should open on the most used types too.
  const [noneFirst] = useState(!chosen);

  function pick(type: Choice): void {
    onChange(type);
    setNaming(null);
    onDone();
  }

  function pickNamed(name: string): void {
    const type = offered.find((candidate) => candidate.name === name);
    pick(type ? (type.id ?? { name, color: type.color }) : null);
  }

  if (naming?.noteId === noteId) {
    return (
      <NewTypePanel
        initial={unfinished}
        // The name goes into the draft as it is typed, so a Save without confirming keeps it.
        onChange={(style) => onChange(isBlank(style.name) ? naming.before : style)}
        onConfirm={pick}
        onClose={() => pick(naming.before)}
      />
    );
  }

  // By name, so that a new type's chip stays the same chip once a Save has made the type.
  const options = offered.map(({ name, color }) => ({ value: name, label: name, color }));
  const none = { value: NONE, label: t`No type` };
  return (
    <TypeChips
      role="radio"
      allFit={types.length === 0 && offered.length === 3 && width / fontScale >= STARTERS_WIDTH}
      options={noneFirst ? [none, ...options] : [...options, none]}
      chosen={[chosen?.name ?? NONE]}
      onPick={pickNamed}
    >
      <IconButton
        label={t`New type`}
        icon={Plus}
        tone="accentInk"
        onPress={() => setNaming({ noteId, before: value })}
      />
    </TypeChips>
  );
}
