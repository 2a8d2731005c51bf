import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "./text";

/** `done` runs from 0 to 1. */
export function ProgressBar({ label, done }: { label: string; done: number }): ReactElement {
  const percent = Math.round(done * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      className="gap-2"
    >
      <Text kind="hint">{label}</Text>
      <View className="h-1.5 overflow-hidden rounded-md bg-tonal">
        <View className="h-1.5 bg-accent-ink" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
