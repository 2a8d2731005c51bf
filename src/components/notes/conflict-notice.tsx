import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import type { Note } from "@/core/library/records";
import { useEarlierVersionsOf } from "@/hooks/queries/notes";

/** Says at the top of a note that it keeps the losing side of a conflict. */
export function ConflictNotice({ note }: { note: Note }): ReactElement | null {
  const { t } = useLingui();
  const versions = useEarlierVersionsOf(note.id);
  if (!versions?.some((version) => version.lostConflict)) return null;
  return (
    <View testID="conflict-notice" className="mx-4 mb-2 rounded-xl bg-tonal px-3.5 py-2.5">
      <Text className="text-on-tonal text-sm">
        {note.deleted
          ? t`This note was in a conflict, so it stays here until you restore it or delete it forever.`
          : t`This note was changed in two places. The version that lost is kept below.`}
      </Text>
    </View>
  );
}
