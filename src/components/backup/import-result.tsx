import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { ImportSummary } from "@/core/backup/import-notes";
import type { Offers } from "@/core/backup/passed-over";
import { restoreFromFile, takeFileLabels } from "@/core/backup/take-offers";
import { attempt, offerUndo } from "@/hooks/attempt";
import { useImportOffers } from "@/hooks/queries/import-offers";
import { changedCount } from "@/lib/phrases";
import { useNoteStore } from "@/providers/library-provider";

interface OfferProps {
  reason: string;
  action: string;
  onPress(): void;
}

function Offer({ reason, action, onPress }: OfferProps): ReactElement {
  return (
    <>
      <Text kind="hint">{reason}</Text>
      <Button look="tonal" label={action} className="self-start" onPress={onPress} />
    </>
  );
}

/** What the file had and the merge did not take, for as long as that is so. */
function FileOffers({ first }: { first: Offers }): ReactElement {
  const { t } = useLingui();
  const store = useNoteStore();
  const { deletedHere: deleted, otherLabels } = useImportOffers() ?? first;
  const [restored, setRestored] = useState(0);

  async function restore(): Promise<void> {
    const count = await attempt("restore from a file", (onProgress) =>
      restoreFromFile(store, onProgress),
    );
    if (count) setRestored(count);
  }

  async function takeLabels(): Promise<void> {
    const done = await attempt("take a file's labels", (onProgress) =>
      takeFileLabels(store, onProgress),
    );
    if (done?.count) offerUndo(changedCount(done.count), done.undo);
  }

  return (
    <>
      {deleted > 0 && (
        <Offer
          reason={plural(deleted, {
            one: "# note in this file was deleted here.",
            other: "# notes in this file were deleted here.",
          })}
          action={t`Restore`}
          onPress={restore}
        />
      )}
      {restored > 0 && (
        <Text kind="hint">
          {plural(restored, { one: "# deleted note is back.", other: "# deleted notes are back." })}
        </Text>
      )}
      {otherLabels > 0 && (
        <Offer
          reason={plural(otherLabels, {
            one: "# note has another type or source in this file.",
            other: "# notes have another type or source in this file.",
          })}
          action={t`Use the file’s labels`}
          onPress={takeLabels}
        />
      )}
    </>
  );
}

export function ImportResult({ summary }: { summary: ImportSummary }): ReactElement {
  const { t } = useLingui();
  const { added, updated, skipped } = summary;
  return (
    <View role="status" aria-live="polite" className="gap-2">
      <Text kind="label">{t`Import done: added ${added}, updated ${updated}, skipped ${skipped}`}</Text>
      {summary.deletedHere + summary.otherLabels > 0 && <FileOffers first={summary} />}
    </View>
  );
}
