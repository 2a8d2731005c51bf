import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import BookOpen from "lucide-react-native/icons/book-open";
import GitCompare from "lucide-react-native/icons/git-compare";
import Tag from "lucide-react-native/icons/tag";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { BringInRow } from "@/components/importers/bring-in-buttons";
import { Group, Row } from "@/components/ui/group";
import { useConflictCount } from "@/hooks/queries/conflicts";

export function LibrarySection(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const conflicts = useConflictCount() ?? 0;
  return (
    <Group label={t`Library`}>
      <Row icon={Tag} label={t`Manage types`} onPress={() => navigation.navigate("Types")} />
      <Row
        icon={BookOpen}
        label={t`Manage sources`}
        onPress={() => navigation.navigate("Sources")}
      />
      <Row
        icon={Trash}
        label={t`Recently deleted`}
        onPress={() => navigation.navigate("Deleted")}
      />
      {conflicts > 0 && (
        <Row
          icon={GitCompare}
          label={t`Conflicts`}
          detail={plural(conflicts, {
            one: "# note has another version to look at",
            other: "# notes have another version to look at",
          })}
          onPress={() => navigation.navigate("Conflicts")}
        />
      )}
      <BringInRow />
    </Group>
  );
}
