import { useLingui } from "@lingui/react/macro";
import Square from "lucide-react-native/icons/square";
import Volume from "lucide-react-native/icons/volume-2";
import type { ReactElement } from "react";
import { Action } from "@/components/ui/action-bar";
import type { Note } from "@/core/library/records";
import { withoutPencils, withoutReferences } from "@/core/text/sections";
import { useReadAloud } from "./use-read-aloud";

export function ListenAction({ note }: { note: Note }): ReactElement {
  const { t } = useLingui();
  const { speaking, toggle } = useReadAloud(
    withoutPencils(withoutReferences(note.body, note.source)),
  );
  return (
    <Action
      label={speaking ? t`Stop` : t`Listen`}
      icon={speaking ? Square : Volume}
      onPress={toggle}
    />
  );
}
