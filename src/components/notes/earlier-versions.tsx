import { useLingui } from "@lingui/react/macro";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Group } from "@/components/ui/group";
import { Waiting } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import type { EarlierVersion } from "@/core/library/earlier-version-rows";
import type { Note } from "@/core/library/records";
import { RETENTION_DAYS } from "@/core/notes/trash";
import { previewText } from "@/core/text/preview";
import { copyText } from "@/hooks/copy-text";
import { fullTime } from "@/lib/times";
import { useType, useTypes } from "@/stores/types-store";
import { useEarlierVersions } from "./use-earlier-versions";

interface VersionProps {
  version: EarlierVersion;
  waitingId: number | null;
  onRestore(): void;
  onDismiss(): void;
}

/** The labels that restoring the version puts back. */
function LostLabels({ version }: { version: EarlierVersion }): ReactElement {
  const { t } = useLingui();
  const { parts, typeId } = version;
  const liveType = useType(typeId);
  // Restoring brings a deleted type back too.
  const ownType = useTypes(({ stored }) => stored.find(({ id }) => id === typeId));
  const type = (liveType ?? ownType)?.name ?? t`No type`;
  const source = version.source || t`No source`;
  return (
    <>
      {parts.includes("typeId") && (
        <Text kind="label" className="px-4 pt-1">{t`Type: ${type}`}</Text>
      )}
      {parts.includes("source") && (
        <Text kind="label" className="px-4 pt-1">{t`Source: ${source}`}</Text>
      )}
    </>
  );
}

function Version({ version, waitingId, onRestore, onDismiss }: VersionProps): ReactElement {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  const when = fullTime(version.replacedAt);
  return (
    <View testID="earlier-version" className="pt-3.5">
      <Text selectable={open} numberOfLines={open ? undefined : 4} className="px-4">
        {open ? version.body : previewText(version.body)}
      </Text>
      <LostLabels version={version} />
      <Text kind="hint" className="px-4 pt-1 text-xs">
        {version.lostConflict
          ? t`Replaced ${when}. Kept until you dismiss it.`
          : t`Replaced ${when}. Kept for ${RETENTION_DAYS} days.`}
      </Text>
      <View className="flex-row flex-wrap px-1">
        <Button
          look="text"
          label={open ? t`Hide` : t`View`}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        />
        <Button
          look="text"
          label={t`Copy`}
          aria-label={t`Copy earlier version`}
          onPress={() => copyText(version.body)}
        />
        <Button look="text" label={t`Restore`} disabled={waitingId !== null} onPress={onRestore} />
        <Button
          look="danger"
          label={t`Dismiss`}
          disabled={waitingId !== null}
          onPress={onDismiss}
        />
        {waitingId === version.id && <Waiting />}
      </View>
    </View>
  );
}

/** The text or labels that a sync or an import replaced. */
export function EarlierVersions({ note }: { note: Note }): ReactElement | null {
  const { t } = useLingui();
  const { versions, waitingId, restore, dismiss } = useEarlierVersions(note.id);
  if (versions.length === 0) return null;
  return (
    <Group label={versions.length === 1 ? t`Earlier version` : t`Earlier versions`}>
      {versions.map((version) => (
        <Version
          key={version.id}
          version={version}
          waitingId={waitingId}
          onRestore={() => restore(version)}
          onDismiss={() => dismiss(version)}
        />
      ))}
    </Group>
  );
}
