import { useLingui } from "@lingui/react/macro";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { DraftFields } from "@/core/capture/drafts";
import { pastedForm, readingsOf, swapReading } from "@/core/capture/readings";
import { parseShare, type SharedText } from "@/core/capture/shared-text";

interface ReadingSwitchProps {
  shared: SharedText;
  body: string;
  onChange(fields: Partial<DraftFields>): void;
}

/** Puts back what the sender wrote around a passage, or drops it again. */
export function ReadingSwitch({ shared, body, onChange }: ReadingSwitchProps): ReactElement | null {
  const { t } = useLingui();
  const readings = readingsOf(shared);
  if (!readings) return null;
  const { passage, original } = readings;
  const isOriginal = body.includes(original);
  const [from, to] = isOriginal ? [original, passage] : [passage, original];
  return (
    <Button
      look="text"
      className="max-w-[45%]"
      label={isOriginal ? t`Show the passage` : t`Show as shared`}
      onPress={() => onChange({ body: swapReading(body, from, to) })}
    />
  );
}

/** The known form that was last pasted into `body`, while it is still there. */
function usePastedForm(body: string): string | null {
  const [seen, setSeen] = useState(() => ({ body, form: pastedForm("", body) }));
  if (seen.body !== body) setSeen({ body, form: pastedForm(seen.body, body) ?? seen.form });
  return seen.form !== null && body.includes(seen.form) ? seen.form : null;
}

interface PasteOfferProps {
  body: string;
  /** The text that was read already, for which `ReadingSwitch` does the same. */
  shared?: SharedText;
  onAccept(fields: Partial<DraftFields>, shared: SharedText): void;
}

/** Offers to read pasted text as a share of it would be read. */
export function PasteOffer({ body, shared, onAccept }: PasteOfferProps): ReactElement | null {
  const { t } = useLingui();
  const text = usePastedForm(body);
  if (text === null || (shared && readingsOf(shared)?.original.includes(text))) return null;
  const { body: passage, source } = parseShare({ text });
  const accept = (): void =>
    onAccept({ body: swapReading(body, text, passage), ...(source && { source }) }, { text });
  return (
    <View className="flex-row items-center pr-1 pl-4">
      <Text kind="hint" numberOfLines={2} aria-live="polite" className="flex-1">
        {source ? t`Pasted from ${source}` : t`Pasted from another app`}
      </Text>
      <Button look="text" className="shrink" label={t`Keep the passage`} onPress={accept} />
    </View>
  );
}
