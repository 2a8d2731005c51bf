import { useLingui } from "@lingui/react/macro";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Message } from "@/components/ui/message";
import { pastedForm, readingsOf, switchReading } from "@/core/capture/readings";
import { parseShare, type SharedText } from "@/core/capture/shared-text";
import type { Form } from "@/core/drafts/form";

interface ReadingSwitchProps {
  shared: SharedText;
  body: string;
  form: Form;
}

/** Puts back what the sender wrote around a passage, or drops it again. */
export function ReadingSwitch({ shared, body, form }: ReadingSwitchProps): ReactElement | null {
  const { t } = useLingui();
  const readings = readingsOf(shared);
  if (!readings) return null;
  const isOriginal = body.includes(readings.original);
  const toggle = (): void => {
    const { draft } = form.current();
    const next = switchReading(draft.fields.body, readings, draft.originalAdded);
    form.change({ body: next.body }, { originalAdded: next.originalAdded });
  };
  return (
    <Button
      look="text"
      className="mr-auto shrink"
      label={isOriginal ? t`Show the passage` : t`Show as shared`}
      onPress={toggle}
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
  onAccept: Form["change"];
}

/** Offers to read pasted text as a share of it would be read. */
export function PasteOffer({ body, shared, onAccept }: PasteOfferProps): ReactElement | null {
  const { t } = useLingui();
  const text = usePastedForm(body);
  if (text === null || (shared && readingsOf(shared)?.original.includes(text))) return null;
  const { body: passage, source } = parseShare({ text });
  const accept = (): void =>
    onAccept(
      { body: body.replace(text, () => passage), ...(source && { source }) },
      { shared: { text } },
    );
  return (
    <View className="flex-row items-center pr-1 pl-4">
      <Message kind="hint" numberOfLines={2} className="flex-1">
        {source ? t`Pasted from ${source}` : t`Pasted from another app`}
      </Message>
      <Button look="text" className="shrink" label={t`Keep the passage`} onPress={accept} />
    </View>
  );
}
