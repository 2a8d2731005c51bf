import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { Dot } from "./chip";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touch } from "./touch";

/** A rounded card of rows with dividers between them, under a small capital label. */
export function Group({ label, children }: { label?: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      {label && (
        <Text kind="caps" role="heading" aria-level={2} className="px-1">
          {label}
        </Text>
      )}
      <View className="overflow-hidden rounded-xl border border-hairline bg-card">
        {Children.map(
          children,
          // The first row's divider slips under the card's edge.
          (row) => row && <View className="-mt-px border-hairline border-t">{row}</View>,
        )}
      </View>
    </View>
  );
}

interface RowProps {
  icon?: LucideIcon;
  /** A type's colour, in place of an icon. */
  color?: string;
  label: string;
  /** A second line: a description, or the current value. */
  detail?: string;
  /** Makes the row a button, named by its label. */
  onPress?(): void;
  disabled?: boolean;
  /** A control under the label. */
  children?: ReactNode;
}

export function Row({
  icon,
  color,
  label,
  detail,
  onPress,
  disabled,
  children,
}: RowProps): ReactElement {
  const line = (
    <View className="min-h-14 flex-row items-center gap-3 px-3.5 py-2">
      {(icon || color) && (
        <View className="size-9 items-center justify-center rounded-lg bg-tile">
          {icon && <Icon glyph={icon} tone="faint" size={18} />}
          {color && <Dot color={color} />}
        </View>
      )}
      <View className="flex-1">
        <Text>{label}</Text>
        {detail && <Text kind="hint">{detail}</Text>}
      </View>
      {onPress && <Icon glyph={ChevronRight} tone="faint" size={18} />}
    </View>
  );
  return (
    <View>
      {onPress ? (
        <Touch aria-label={label} accessibilityHint={detail} disabled={disabled} onPress={onPress}>
          {line}
        </Touch>
      ) : (
        line
      )}
      {children && <View className="px-3.5 pb-3.5">{children}</View>}
    </View>
  );
}
