import { useLingui } from "@lingui/react/macro";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { TypeTag } from "@/components/labels/type-tag";
import { Group } from "@/components/ui/group";
import { Text } from "@/components/ui/text";
import type { Note } from "@/core/library/records";
import { fullTime } from "@/lib/times";
import { useType } from "@/stores/types-store";

function Fact({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-6 px-3.5 py-2">
      <Text kind="hint">{label}</Text>
      {typeof children === "string" ? (
        <Text selectable className="shrink text-sm">
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

export function NoteFacts({ note }: { note: Note }): ReactElement {
  const { t } = useLingui();
  const type = useType(note.typeId);
  return (
    <Group>
      <Fact label={t`Type`}>
        {type ? <TypeTag name={type.name} color={type.color} /> : t`No type`}
      </Fact>
      <Fact label={t`Source`}>{note.source || t`No source`}</Fact>
      <Fact label={t`Created`}>{fullTime(note.createdAt)}</Fact>
      <Fact label={t`Updated`}>{fullTime(note.updatedAt)}</Fact>
    </Group>
  );
}
