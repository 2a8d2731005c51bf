import { useLingui } from "@lingui/react/macro";
import Save from "lucide-react-native/icons/save";
import Trash from "lucide-react-native/icons/trash-2";
import { type ReactElement, useEffect, useState } from "react";
import { Group, Row } from "@/components/ui/group";
import { attempt } from "@/hooks/attempt";
import { reportFailedRead } from "@/lib/failures";
import { deleteFileSetAside, saveDatabaseFile } from "@/platform/database-files";
import { listSetAside } from "@/providers/damaged-library";
import { ask } from "@/stores/question-store";

/** The damaged files that rescues have left, for as long as there are any. */
export function SetAsideSection(): ReactElement[] {
  const { t } = useLingui();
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

  return names.map((name) => (
    <Group key={name} label={t`Damaged file`}>
      <Row
        icon={Save}
        label={t`Save the damaged file`}
        detail={name}
        onPress={() => attempt("save a damaged file", () => saveDatabaseFile(name))}
      />
      <Row icon={Trash} label={t`Delete the damaged file`} onPress={() => remove(name)} />
    </Group>
  ));
}
