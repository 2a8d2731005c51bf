import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Icon } from "./icon";
import { Text } from "./text";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint?: string;
  /** For a screen that has no header of its own. */
  isHeading?: boolean;
  /** One button. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  hint,
  isHeading,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-3 px-8 pt-6 pb-24"
    >
      <View className="mb-1 size-18 items-center justify-center rounded-[36px] bg-tonal">
        <Icon glyph={icon} tone="onTonal" size={30} />
      </View>
      <Text
        {...(isHeading && { role: "heading", "aria-level": 1 })}
        className="max-w-72 text-center font-medium"
      >
        {title}
      </Text>
      {hint && (
        <Text kind="hint" className="max-w-80 text-center">
          {hint}
        </Text>
      )}
      {children}
    </ScrollView>
  );
}
