import { useLingui } from "@lingui/react/macro";
import Copy from "lucide-react-native/icons/copy";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactElement } from "react";
import { Action } from "@/components/ui/action-bar";
import { IconButton } from "@/components/ui/button";
import type { Note } from "@/core/library/records";
import { useSendNotes } from "./use-send-notes";

export function ShareNoteButton({ note }: { note: Note }): ReactElement {
  const { t } = useLingui();
  const send = useSendNotes();
  return <IconButton label={t`Share`} icon={Share2} onPress={() => send("share", note)} />;
}

interface SendActionsProps {
  ids: Iterable<string>;
  disabled: boolean;
}

/** Copy and Share, for a selection's action bar. */
export function SendActions({ ids, disabled }: SendActionsProps): ReactElement {
  const { t } = useLingui();
  const send = useSendNotes();
  return (
    <>
      <Action
        label={t`Copy`}
        icon={Copy}
        disabled={disabled}
        onPress={() => send("copy", [...ids])}
      />
      <Action
        label={t`Share`}
        icon={Share2}
        disabled={disabled}
        onPress={() => send("share", [...ids])}
      />
    </>
  );
}
