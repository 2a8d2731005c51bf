import { useLingui } from "@lingui/react/macro";
import Square from "lucide-react-native/icons/square";
import Volume from "lucide-react-native/icons/volume-2";
import type { ReactElement } from "react";
import { Action } from "@/components/ui/action-bar";
import { useReadAloud } from "./use-read-aloud";

export function ListenAction({ text }: { text: string }): ReactElement {
  const { t } = useLingui();
  const { speaking, toggle } = useReadAloud(text);
  return (
    <Action
      label={speaking ? t`Stop` : t`Listen`}
      icon={speaking ? Square : Volume}
      onPress={toggle}
    />
  );
}
