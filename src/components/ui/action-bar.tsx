import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./icon";
import { Spinner } from "./spinner";
import { BAR_TEXT_GROWTH, Text } from "./text";
import { Touch, type TouchProps } from "./touch";

/** A screen's main actions, at the bottom where the thumb is. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap border-hairline border-t px-2 py-1">{children}</View>;
}

interface ActionProps extends TouchProps {
  label: string;
  icon: LucideIcon;
  destructive?: boolean;
  /** Its command is under way: see `useWaiting`. */
  waiting?: boolean;
}

export function Action({ label, icon, destructive, waiting, ...props }: ActionProps): ReactElement {
  return (
    <Touch
      className="min-h-15 grow items-center justify-center gap-1 rounded-xl px-1"
      {...props}
      aria-busy={waiting}
      disabled={waiting || props.disabled}
    >
      {waiting ? <Spinner /> : <Icon glyph={icon} tone={destructive ? "danger" : "ink"} />}
      <Text
        kind="label"
        maxFontSizeMultiplier={BAR_TEXT_GROWTH}
        className={destructive ? "text-danger" : undefined}
      >
        {label}
      </Text>
    </Touch>
  );
}
