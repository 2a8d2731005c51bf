import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import BookOpen from "lucide-react-native/icons/book-open";
import Tag from "lucide-react-native/icons/tag";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { BringInRow } from "@/components/importers/bring-in-buttons";
import { Group, Row } from "@/components/ui/group";

export function LibrarySection(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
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
      <BringInRow />
    </Group>
  );
}
