import { useLingui } from "@lingui/react/macro";
import Clock from "lucide-react-native/icons/clock";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Tag from "lucide-react-native/icons/tag";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { ChoiceRow } from "@/components/ui/choice-row";
import { Group, Row } from "@/components/ui/group";
import { NO_TYPE } from "@/core/library/records";
import { type Settings, WIDGET_REFRESH_MINUTES } from "@/core/settings/settings";
import { updateSettings, useSettings } from "@/stores/settings-store";
import { useTypes } from "@/stores/types-store";

export function WidgetSection(): ReactElement {
  const { t } = useLingui();
  const { widgetMode, widgetTypeId, widgetRefreshMin } = useSettings();
  const types = useTypes((state) => state.types);

  if (Platform.OS !== "android") {
    return (
      <Group label={t`Widget`}>
        <Row icon={LayoutGrid} label={t`The home-screen widget is only on Android.`} />
      </Group>
    );
  }
  return (
    <Group label={t`Widget`}>
      <ChoiceRow<Settings["widgetMode"]>
        icon={LayoutGrid}
        label={t`Widget shows`}
        options={[
          { value: "random", label: t`Random note` },
          { value: "latest", label: t`Latest note` },
        ]}
        value={widgetMode}
        onChange={(mode) => updateSettings({ widgetMode: mode })}
      />
      <ChoiceRow
        icon={Tag}
        label={t`Only this type`}
        options={[
          { value: null, label: t`All types` },
          ...types.map(({ id, name, color }) => ({ value: id, label: name, color })),
          { value: NO_TYPE, label: t`No type` },
        ]}
        value={widgetTypeId}
        onChange={(typeId) => updateSettings({ widgetTypeId: typeId })}
      />
      <ChoiceRow
        icon={Clock}
        label={t`Refresh every`}
        options={WIDGET_REFRESH_MINUTES.map((minutes) => ({
          value: minutes,
          label: t`${minutes} minutes`,
        }))}
        value={widgetRefreshMin}
        onChange={(minutes) => updateSettings({ widgetRefreshMin: minutes })}
      />
    </Group>
  );
}
