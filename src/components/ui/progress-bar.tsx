import type { ReactElement } from "react";
import { View } from "react-native";
import { useAnnouncement } from "@/platform/announce";
import { useScreenOn } from "@/platform/keep-awake";
import { Text } from "./text";

/** Stands for long work, so the screen stays on while it is shown. `done` runs from 0 to 1. */
export function ProgressBar({ label, done }: { label: string; done: number }): ReactElement {
  useScreenOn();
  useAnnouncement(label);
  const percent = Math.round(done * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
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
