import { useLingui } from "@lingui/react/macro";
import Copy from "lucide-react-native/icons/copy";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Trash from "lucide-react-native/icons/trash-2";
import Undo from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Action, ActionBar } from "@/components/ui/action-bar";
import { Icon } from "@/components/ui/icon";
import { Page } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { isRescuedText } from "@/core/library/erase";
import type { Note } from "@/core/library/records";
import { copyText } from "@/hooks/copy-text";
import { useWaitingChange } from "@/hooks/use-note-actions";
import { useOwnScreen } from "@/hooks/use-own-screen";
import { Byline } from "./byline";
import { NoteText } from "./note-text";
import { useTrashActions } from "./use-trash-actions";

/** A note in Recently deleted, which can be read and copied but not changed. */
export function DeletedNote({ note }: { note: Note }): ReactElement {
  const { t } = useLingui();
  const { close } = useOwnScreen();
  const rescued = isRescuedText(note);
  const command = useWaitingChange(note.id);
  const { restore, erase } = useTrashActions(rescued);
  return (
    <>
      <Page>
        <View className="flex-row items-center gap-2 rounded-xl bg-tonal px-3.5 py-2.5">
          <Icon glyph={rescued ? LifeBuoy : Trash} tone="onTonal" size={18} />
          <Text kind="label" className="shrink text-on-tonal">
            {rescued ? t`This text was rescued from a damaged file` : t`This note was deleted`}
          </Text>
        </View>
        <View testID="note-body">
          <NoteText note={note} look="text-lg" />
        </View>
        <Byline note={note} />
      </Page>
      <ActionBar>
        <Action
          label={rescued ? t`Keep` : t`Restore`}
          icon={Undo}
          waiting={command === "restore"}
          disabled={command !== undefined}
          onPress={() => restore([note.id])}
        />
        <Action label={t`Copy`} icon={Copy} onPress={() => copyText(note.body)} />
        <Action
          label={t`Delete forever`}
          icon={Trash}
          destructive
          waiting={command === "erase"}
          disabled={command !== undefined}
          onPress={async () => (await erase([note.id])) && close()}
        />
      </ActionBar>
    </>
  );
}
