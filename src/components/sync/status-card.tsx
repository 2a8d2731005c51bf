import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Group, Row } from "@/components/ui/group";
import { useAnnouncement } from "@/platform/announce";

interface StatusCardProps {
  icon: LucideIcon;
  label: string;
  detail?: string;
}

/** Where a sync stands. Screen readers say each change. */
export function StatusCard(props: StatusCardProps): ReactElement {
  useAnnouncement([props.label, props.detail].filter(Boolean).join("\n"));
  return (
    <View role="status" aria-live="polite">
      <Group>
        <Row {...props} />
      </Group>
    </View>
  );
}
