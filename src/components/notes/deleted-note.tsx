import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import Copy from "lucide-react-native/icons/copy";
import Trash from "lucide-react-native/icons/trash-2";
import Undo from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Action, ActionBar } from "@/components/ui/action-bar";
import { Icon } from "@/components/ui/icon";
import { Page } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import type { Note } from "@/core/library/records";
import { copyText } from "@/hooks/copy-text";
import { Byline } from "./byline";
import { useTrashActions } from "./use-trash-actions";

/** A note in Recently deleted, which can be read and copied but not changed. */
export function DeletedNote({ note }: { note: Note }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { restore, erase } = useTrashActions();
  return (
    <>
      <Page>
        <View className="flex-row items-center gap-2 rounded-xl bg-tonal px-3.5 py-2.5">
          <Icon glyph={Trash} tone="onTonal" size={18} />
          <Text kind="label" className="shrink text-on-tonal">
            {t`This note was deleted`}
          </Text>
        </View>
        <Text selectable testID="note-body" className="text-lg">
          {note.body}
        </Text>
        <Byline note={note} />
      </Page>
      <ActionBar>
        <Action label={t`Restore`} icon={Undo} onPress={() => restore([note.id])} />
        <Action label={t`Copy`} icon={Copy} onPress={() => copyText(note.body)} />
        <Action
          label={t`Delete forever`}
          icon={Trash}
          destructive
          onPress={async () => (await erase([note.id])) && navigation.goBack()}
        />
      </ActionBar>
    </>
  );
}
