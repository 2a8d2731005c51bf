import { useLingui } from "@lingui/react/macro";
import Gauge from "lucide-react-native/icons/gauge";
import Speech from "lucide-react-native/icons/speech";
import { type ReactElement, useEffect, useState } from "react";
import { ChoiceRow } from "@/components/ui/choice-row";
import { Group } from "@/components/ui/group";
import { SPEECH_RATE } from "@/core/settings/settings";
import { voiceLanguages } from "@/core/speech/voices";
import { speechEngine } from "@/platform/speech";
import { updateSettings, useSettings } from "@/stores/settings-store";
import { languageName } from "./language-name";

const RATES = [SPEECH_RATE.min, 0.75, 1, 1.25, 1.5, 1.75, SPEECH_RATE.max];

/** The languages that this device can read in. Empty until the engine answers, if it ever does. */
function useVoiceLanguages(): string[] {
  const [languages, setLanguages] = useState<string[]>([]);
  useEffect(() => {
    speechEngine.voices().then(
      (voices) => setLanguages(voiceLanguages(voices)),
      () => setLanguages([]),
    );
  }, []);
  return languages;
}

export function SpeechSection(): ReactElement {
  const { t, i18n } = useLingui();
  const { speechRate, voiceLang } = useSettings();
  // The chosen language stays listed after its voice is removed from the device.
  const tags = [...useVoiceLanguages(), voiceLang].filter(Boolean);
  // By name, since engines write one language in several ways.
  const languages = [...new Map(tags.map((tag) => [languageName(tag), tag]))]
    .map(([label, value]) => ({ value, label }))
    .sort((a, b) => a.label.localeCompare(b.label));

  return (
    <Group label={t`Speech`}>
      <ChoiceRow
        icon={Gauge}
        label={t`Speech rate`}
        options={RATES.map((rate) => ({
          value: rate,
          label: `${i18n.number(rate, { minimumFractionDigits: 1 })}×`,
        }))}
        value={speechRate}
        onChange={(next) => updateSettings({ speechRate: next })}
      />
      <ChoiceRow
        icon={Speech}
        label={t`Voice language`}
        options={[{ value: "", label: t`Automatic` }, ...languages]}
        value={voiceLang}
        onChange={(next) => updateSettings({ voiceLang: next })}
      />
    </Group>
  );
}
