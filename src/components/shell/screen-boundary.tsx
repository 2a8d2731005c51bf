import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { View } from "react-native";
import { CopyProblemsButton } from "@/components/problems/copy-problems-button";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { recordProblem } from "@/platform/problem-log";

function FailedScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <View className="flex-1 bg-paper">
      <Screen>
        <EmptyState
          isHeading
          icon={TriangleAlert}
          title={t`This screen could not be shown`}
          hint={t`Your notes, and anything you were typing, are kept.`}
        >
          <Button label={t`Try again`} onPress={() => resetErrorBoundary()} />
          {navigation.canGoBack() ? (
            <Button look="text" label={t`Back`} onPress={() => navigation.goBack()} />
          ) : (
            // With the list gone, these are the only ways to capture and to export.
            <>
              <Button look="text" label={t`New note`} onPress={() => navigation.navigate("New")} />
              <Button
                look="text"
                label={t`Settings`}
                onPress={() => navigation.navigate("Settings")}
              />
            </>
          )}
          <CopyProblemsButton />
        </EmptyState>
      </Screen>
    </View>
  );
}

/** Keeps a fault in one screen from taking the rest of the app with it. */
export function ScreenBoundary({
  name,
  children,
}: {
  name: string;
  children: ReactNode;
}): ReactElement {
  return (
    <ErrorBoundary
      FallbackComponent={FailedScreen}
      onError={(error) => recordProblem(`show the screen ${name}`, error)}
    >
      {children}
    </ErrorBoundary>
  );
}
