import { useLingui } from "@lingui/react/macro";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import Shuffle from "lucide-react-native/icons/shuffle";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/button";
import { Input } from "@/components/ui/field";
import { Header } from "@/components/ui/screen";
import { useDismiss } from "@/hooks/use-keys";
import { filterBy, useFilters } from "@/stores/list-store";

function SearchBar({ search }: { search: string }): ReactElement {
  const { t } = useLingui();
  const close = (): void => filterBy({ search: undefined });
  useDismiss(close, useIsFocused());
  return (
    <View className="min-h-13 flex-row items-center gap-1 px-1">
      <IconButton label={t`Close search`} icon={ArrowLeft} onPress={close} />
      <Input
        label={t`Search notes`}
        autoFocus={search === ""}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={search}
        onChangeText={(typed) => filterBy({ search: typed })}
      />
      {search !== "" && (
        <IconButton
          label={t`Clear`}
          icon={X}
          tone="faint"
          onPress={() => filterBy({ search: "" })}
        />
      )}
    </View>
  );
}

export function NotesHeader(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { search } = useFilters();
  if (search !== undefined) return <SearchBar search={search} />;
  return (
    <Header title={t`Notes`} leading={null}>
      <IconButton label={t`Search`} icon={Search} onPress={() => filterBy({ search: "" })} />
      <IconButton
        label={t`Random review`}
        icon={Shuffle}
        onPress={() => navigation.navigate("Review")}
      />
      <IconButton label={t`Sync`} icon={RefreshCw} onPress={() => navigation.navigate("Sync")} />
      <IconButton
        label={t`Settings`}
        icon={Settings}
        onPress={() => navigation.navigate("Settings")}
      />
    </Header>
  );
}
