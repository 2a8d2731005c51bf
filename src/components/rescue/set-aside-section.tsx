import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Save from "lucide-react-native/icons/save";
import Trash from "lucide-react-native/icons/trash-2";
import { type ReactElement, useEffect, useState } from "react";
import { Group, Row } from "@/components/ui/group";
import { attempt } from "@/hooks/attempt";
import { useRescuedTextCount } from "@/hooks/queries/deleted";
import { reportFailedRead } from "@/lib/failures";
import { showSnack } from "@/lib/snackbar";
import { deleteFileSetAside, saveDatabaseFile } from "@/platform/database-files";
import { listSetAside } from "@/providers/damaged-library";
import { ask } from "@/stores/question-store";

/** The texts and the damaged files that rescues have left, for as long as there are any. */
export function SetAsideSection(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const texts = useRescuedTextCount();
  const [names, setNames] = useState<string[]>([]);
  useEffect(() => void listSetAside().then(setNames, reportFailedRead), []);

  async function remove(name: string): Promise<void> {
    const question = {
      title: t`Delete the damaged file?`,
      detail: t`Anything that the rescue could not read goes with it. This cannot be undone.`,
      action: t`Delete`,
      destructive: true,
    };
    if (!(await ask(question))) return;
    await attempt("delete a damaged file", () =>
      deleteFileSetAside(name).then(listSetAside).then(setNames),
    );
  }

  async function save(name: string): Promise<void> {
    const isSaved = await attempt("save a damaged file", () => saveDatabaseFile(name));
    if (isSaved !== undefined)
      showSnack(isSaved ? t`The file was saved.` : t`The file was not saved.`);
  }

  return (
    <>
      {texts > 0 && (
        <Group>
          <Row
            icon={LifeBuoy}
            label={t`Rescued text`}
            detail={plural(texts, {
              one: "# text is not exported or synced until you keep it",
              other: "# texts are not exported or synced until you keep them",
            })}
            onPress={() => navigation.navigate("Deleted")}
          />
        </Group>
      )}
      {names.map((name) => (
        <Group key={name} label={t`Damaged file`}>
          <Row
            icon={Save}
            label={t`Save the damaged file`}
            detail={name}
            onPress={() => save(name)}
          />
          <Row icon={Trash} label={t`Delete the damaged file`} onPress={() => remove(name)} />
        </Group>
      ))}
    </>
  );
}
