import "@/global.css";
import { PortalHost } from "@rn-primitives/portal";
import type { ReactElement } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { OpenFailureScreen } from "@/components/shell/open-failure";
import { QuestionDialog } from "@/components/shell/question-dialog";
import { Snackbar } from "@/components/shell/snackbar";
import { LanguageProvider } from "@/providers/language-provider";
import { LibraryProvider } from "@/providers/library-provider";
import { ThemeProvider } from "@/providers/theme-provider";
import { Navigator } from "./navigator";

export function App(): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <LanguageProvider>
            <ThemeProvider>
              <View className="flex-1 items-center bg-paper">
                <View className="w-full max-w-column flex-1 border-hairline web:min-[660px]:border-x">
                  <LibraryProvider renderFailure={(failure) => <OpenFailureScreen {...failure} />}>
                    <Navigator />
                    <QuestionDialog />
                    <PortalHost />
                    <Snackbar />
                  </LibraryProvider>
                </View>
              </View>
            </ThemeProvider>
          </LanguageProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
