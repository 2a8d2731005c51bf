import { useLingui } from "@lingui/react/macro";
import Copy from "lucide-react-native/icons/copy";
import Share2 from "lucide-react-native/icons/share-2";
import { type ReactElement, useState } from "react";
import { Action } from "@/components/ui/action-bar";
import { IconButton } from "@/components/ui/button";
import { useSendNotes } from "./use-send-notes";

export function ShareNoteButton({ id }: { id: string }): ReactElement {
  const { t } = useLingui();
  const send = useSendNotes();
  return <IconButton label={t`Share`} icon={Share2} onPress={() => send("share", [id])} />;
}

interface SendActionsProps {
  ids: Iterable<string>;
  disabled: boolean;
}

/** Copy and Share, for a selection's action bar. */
export function SendActions({ ids, disabled }: SendActionsProps): ReactElement {
  const { t } = useLingui();
  const send = useSendNotes();
  const [busy, setBusy] = useState(false);

  async function run(way: "copy" | "share"): Promise<void> {
    setBusy(true);
    await send(way, [...ids]);
    setBusy(false);
  }

  const off = disabled || busy;
  return (
    <>
      <Action label={t`Copy`} icon={Copy} disabled={off} onPress={() => run("copy")} />
      <Action label={t`Share`} icon={Share2} disabled={off} onPress={() => run("share")} />
    </>
  );
}
