import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RescueNews } from "@/components/rescue/rescue-news";
import { LIFT } from "./snackbar";
import { WorkBar } from "./work-bar";

/** The height of a snackbar of two lines, which must not cover a notice's button. */
const SNACKBAR_ROOM = 72;

/** What the whole app has to say for longer than a snackbar stays. */
export function Notices(): ReactElement {
  const bottom = useSafeAreaInsets().bottom + LIFT + SNACKBAR_ROOM;
  return (
    <View className="absolute right-4 left-4 gap-2" style={{ bottom }}>
      <RescueNews />
      <WorkBar />
    </View>
  );
}
