import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/button";
import { Group, Row } from "@/components/ui/group";
import { Text } from "@/components/ui/text";
import type { HostResult } from "@/core/sync/host";
import { cutTo } from "@/core/text/characters";
import { useNotes } from "@/hooks/queries/notes";

const PAGE_SIZE = 20;
const TITLE_LENGTH = 60;

function titleOf(body: string): string {
  const title = cutTo(body, TITLE_LENGTH);
  return title.replace(/\s+/g, " ") + (title === body ? "" : "…");
}

/** Leads to the notes whose version on this device lost a conflict. */
export function ConflictLinks({ conflicts, lostHere }: HostResult): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const [shown, setShown] = useState(PAGE_SIZE);
  const ids = lostHere.slice(0, shown);
  const notes = useNotes(ids);
  return (
    <>
      {notes?.length ? (
        <Group label={t`Replaced on this device`}>
          {notes.map((note) => (
            <Row
              key={note.id}
              label={titleOf(note.body) || t`This note was deleted`}
              detail={
                note.deleted
                  ? t`Deleted on the other device. Your version is in Recently deleted.`
                  : undefined
              }
              onPress={() => navigation.navigate("Note", { id: note.id })}
            />
          ))}
        </Group>
      ) : null}
      {shown < lostHere.length && (
        <Button look="text" label={t`Show more`} onPress={() => setShown(shown + PAGE_SIZE)} />
      )}
      {conflicts > lostHere.length && (
        <Text kind="hint">{t`Some changes on the other device were replaced. It keeps them under Settings › Conflicts.`}</Text>
      )}
    </>
  );
}
