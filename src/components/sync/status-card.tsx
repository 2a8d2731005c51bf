import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Group, Row } from "@/components/ui/group";

interface StatusCardProps {
  icon: LucideIcon;
  label: string;
  detail?: string;
}

/** Where a sync stands. Screen readers say each change. */
export function StatusCard(props: StatusCardProps): ReactElement {
  return (
    <View role="status" aria-live="polite">
      <Group>
        <Row {...props} />
      </Group>
    </View>
  );
}
