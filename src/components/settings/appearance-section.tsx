import { useLingui } from "@lingui/react/macro";
import Languages from "lucide-react-native/icons/languages";
import Palette from "lucide-react-native/icons/palette";
import type { ReactElement } from "react";
import { ChoiceRow } from "@/components/ui/choice-row";
import { Group, Row } from "@/components/ui/group";
import { Segmented } from "@/components/ui/segmented";
import { updateSettings, useSettings } from "@/stores/settings-store";

export function AppearanceSection(): ReactElement {
  const { t } = useLingui();
  const { theme, language } = useSettings();
  return (
    <Group label={t`Appearance`}>
      <Row icon={Palette} label={t`Theme`}>
        <Segmented
          label={t`Theme`}
          options={[
            { value: "system", label: t`System` },
            { value: "light", label: t`Light` },
            { value: "dark", label: t`Dark` },
          ]}
          value={theme}
          onChange={(next) => updateSettings({ theme: next })}
        />
      </Row>
      <ChoiceRow
        icon={Languages}
        label={t`Language`}
        // Each language is named in itself, so that it can be found from the other.
        options={[
          { value: "system", label: t`Same as the device` },
          { value: "en", label: "English" },
          { value: "zh-Hans", label: "简体中文" },
        ]}
        value={language}
        onChange={(next) => updateSettings({ language: next })}
      />
    </Group>
  );
}
