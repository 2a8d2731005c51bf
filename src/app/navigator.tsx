import { useLingui } from "@lingui/react/macro";
import { DefaultTheme, NavigationContainer, StackActions } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useEffect, useState } from "react";
import { Platform } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { reopenLatest } from "@/components/editor/draft-routes";
import { receiveShare } from "@/components/editor/receive-share";
import { Notices } from "@/components/shell/notices";
import { ScreenBoundary } from "@/components/shell/screen-boundary";
import { ScreenGate } from "@/components/shell/screen-gate";
import { useBackgroundWork } from "@/components/shell/use-background-work";
import type { Routes } from "@/lib/routes";
import { showSnack } from "@/lib/snackbar";
import { onShare } from "@/platform/share";
import { usePalette } from "@/providers/theme-provider";
import { useDrafts } from "@/stores/drafts-store";
import { withdrawQuestion } from "@/stores/question-store";
import { BringInScreen } from "./bring-in";
import { ConflictsScreen } from "./conflicts";
import { DeletedScreen } from "./deleted";
import { EditScreen } from "./edit";
import { links, navigation } from "./links";
import { NewScreen } from "./new";
import { NoteScreen } from "./note";
import { NotesScreen } from "./notes";
import { ProblemsScreen } from "./problems";
import { ReadScreen } from "./read";
import { ReviewScreen } from "./review";
import { SettingsScreen } from "./settings";
import { ShareScreen } from "./share";
import { SourcesScreen } from "./sources";
import { SyncScreen } from "./sync";
import { TypesScreen } from "./types";

const Stack = createNativeStackNavigator<Routes>();

// A browser's stack takes the screens below a card out of the layout, and the list loses its place.
const presentation = Platform.OS === "web" ? "transparentModal" : "card";
// iOS draws every card below every modal, so a note opened from the sheet would be behind it.
const sharePresentation = Platform.OS === "ios" ? "card" : "transparentModal";

/** Nothing may lie over their fields. */
const FORMS: (keyof Routes)[] = ["New", "Edit", "Share"];

export function Navigator(): ReactElement {
  const { t } = useLingui();
  const { paper } = usePalette();
  const [ready, setReady] = useState(false);
  // Before any screen has added one.
  const [leftDrafts] = useState(() => useDrafts.getState().unsaved);
  const animation = useReducedMotion() ? "none" : "default";
  useBackgroundWork();

  useEffect(() => {
    if (!ready) return;
    return onShare(async (share) => {
      if (share.kind === "other") return showSnack(t`Only text can be saved`);
      const { kind: _, isOwn, ...shared } = share;
      const { id } = await receiveShare(shared);
      navigation.dispatch(StackActions.push("Share", { draftId: id, fromApp: !isOwn }));
    });
  }, [ready, t]);

  return (
    <NavigationContainer
      ref={navigation}
      linking={links}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: paper } }}
      documentTitle={{ formatter: () => "Note Capture Review" }}
      onReady={() => {
        navigation.dispatch(reopenLatest(leftDrafts));
        setReady(true);
      }}
    >
      <Stack.Navigator
        // A question is about the screen that asked it, which a share or a link can cover.
        screenListeners={{ focus: withdrawQuestion }}
        screenLayout={({ children, route }) => (
          <ScreenGate>
            <ScreenBoundary name={route.name}>{children}</ScreenBoundary>
            {!FORMS.includes(route.name) && <Notices />}
          </ScreenGate>
        )}
        screenOptions={{
          headerShown: false,
          animation,
          presentation,
          contentStyle: { backgroundColor: paper },
        }}
      >
        <Stack.Screen name="Notes" getComponent={() => NotesScreen} />
        <Stack.Screen name="New" getComponent={() => NewScreen} />
        <Stack.Screen name="Edit" getComponent={() => EditScreen} />
        <Stack.Screen
          name="Share"
          getComponent={() => ShareScreen}
          options={{
            presentation: sharePresentation,
            animation: "none",
            contentStyle: null,
          }}
        />
        <Stack.Screen name="Note" getComponent={() => NoteScreen} />
        <Stack.Screen name="Read" getComponent={() => ReadScreen} />
        <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
        <Stack.Screen name="Sync" getComponent={() => SyncScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="Types" getComponent={() => TypesScreen} />
        <Stack.Screen name="Sources" getComponent={() => SourcesScreen} />
        <Stack.Screen name="Deleted" getComponent={() => DeletedScreen} />
        <Stack.Screen name="Conflicts" getComponent={() => ConflictsScreen} />
        <Stack.Screen name="BringIn" getComponent={() => BringInScreen} />
        <Stack.Screen name="Problems" getComponent={() => ProblemsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
