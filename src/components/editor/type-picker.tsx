import { useLingui } from "@lingui/react/macro";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useWindowDimensions } from "react-native";
import { NewTypePanel } from "@/components/labels/new-type-panel";
import { TypeChips } from "@/components/labels/type-chips";
import { IconButton } from "@/components/ui/button";
import type { Option } from "@/components/ui/option-list";
import type { DraftFields } from "@/core/capture/drafts";
import { TYPE_COLORS, type TypeStyle, typeNamed } from "@/core/labels/type-commands";
import { isBlank } from "@/core/text/characters";
import { typeNameProblem } from "@/lib/phrases";
import { useType, useTypes } from "@/stores/types-store";

type Choice = DraftFields["type"];

/** No type's name is empty. */
const NONE = "";

/** The screen width, in dp, at which "No type" and the three starters are all in view. */
const STARTERS_WIDTH = 375;

const STARTERS_UNTIL = 5;

/** A type with no id does not exist yet. */
type Listed = TypeStyle & { id?: string };

/**
 * The library's types, then the starters. They stay as they were when the form opened, although
 * every Save in it can change their order, unless one is added, changed or removed.
 */
function useListedTypes(): Listed[] {
  const { t } = useLingui();
  const liveById = useTypes((state) => state.liveById);
  const resolve = useTypes((state) => state.resolve);
  const [atOpening] = useState(useTypes.getState);
  const starters: TypeStyle[] = [
    { name: t`Idea`, color: TYPE_COLORS[0] },
    { name: t`Quote`, color: TYPE_COLORS[1] },
    { name: t`To-do`, color: TYPE_COLORS[2] },
  ];
  const live = [...liveById.values()];
  return [
    ...new Set<Listed>([
      ...atOpening.types.flatMap(({ id }) => liveById.get(resolve(id) ?? "") ?? []),
      ...(atOpening.types.length < STARTERS_UNTIL
        ? starters.map((starter) => typeNamed(live, starter.name) ?? starter)
        : []),
      ...live,
    ]),
  ];
}

interface TypePickerProps {
  /** The note being written. The next one closes the panel for a new type, and keeps that type. */
  noteId: string;
  value: Choice;
  /** The id of the type that a share's source usually has. */
  usual: string | null;
  onChange(type: Choice): void;
  /** Called when the picker has no more use for the keyboard's focus. */
  onDone(): void;
}

/** A type that does not exist yet is only named here. Save makes it, so Cancel leaves none. */
export function TypePicker({
  noteId,
  value,
  usual,
  onChange,
  onDone,
}: TypePickerProps): ReactElement {
  const { t } = useLingui();
  const listed = useListedTypes();
  const stored = useType(typeof value === "string" ? value : null);
  const usualType = useType(usual);
  const { width, fontScale } = useWindowDimensions();
  const unmade = typeof value === "string" ? null : value;
  const unfinished = unmade && typeNameProblem(unmade.name) ? unmade : undefined;
  // While a new type is being named: the choice to go back to.
  const [naming, setNaming] = useState<{ noteId: string; before: Choice } | null>(
    unfinished ? { noteId, before: null } : null,
  );
  const chosen = unmade ? (typeNamed(listed, unmade.name) ?? unmade) : stored;
  const [startedOn] = useState(chosen?.name);
  const offered: Listed[] = chosen && !listed.includes(chosen) ? [...listed, chosen] : listed;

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
        neighbours={listed}
        // The name goes into the draft as it is typed, so a Save without confirming keeps it.
        onChange={(style) => onChange(isBlank(style.name) ? naming.before : style)}
        onConfirm={pick}
        onClose={() => pick(naming.before)}
      />
    );
  }

  // The first three keep their places. The type that the form started on joins them, and the usual
  // one follows it.
  const front = offered.filter(({ name }, index) => index < 3 || name === startedOn);
  if (usualType && !front.includes(usualType)) {
    front.splice(front.findIndex(({ name }) => name === startedOn) + 1, 0, usualType);
  }
  // By name, so that a new type's chip stays the same chip once a Save has made the type.
  const option = ({ name, color }: Listed): Option<string> => ({ value: name, label: name, color });
  const options: Option<string>[] = [
    ...front.map(option),
    { value: NONE, label: t`No type`, standsFor: "none" },
    ...offered.filter((type) => !front.includes(type)).map(option),
  ];
  return (
    <TypeChips
      role="radio"
      allFit={
        offered.length === 3 &&
        offered.every(({ id }) => !id) &&
        width / fontScale >= STARTERS_WIDTH
      }
      inView={front.length + (startedOn === undefined ? 1 : 0)}
      options={options}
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
