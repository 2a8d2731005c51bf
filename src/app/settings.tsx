import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { BackupOutcome } from "@/components/backup/backup-outcome";
import { BackupSection } from "@/components/backup/backup-section";
import { SetAsideSection } from "@/components/rescue/set-aside-section";
import { AboutSection } from "@/components/settings/about-section";
import { AppearanceSection } from "@/components/settings/appearance-section";
import { LibrarySection } from "@/components/settings/library-section";
import { SpeechSection } from "@/components/speech/speech-section";
import { Header, Page, Screen } from "@/components/ui/screen";
import { WidgetSection } from "@/components/widget/widget-section";

export function SettingsScreen(): ReactElement {
  const { t } = useLingui();
  return (
    <Screen>
      <Header title={t`Settings`} />
      <Page>
        <LibrarySection />
        <BackupSection />
        <SetAsideSection />
        <AppearanceSection />
        <SpeechSection />
        <WidgetSection />
        <AboutSection />
      </Page>
      <BackupOutcome />
    </Screen>
  );
}
