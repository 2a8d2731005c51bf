import "@/global.css";
import type { ReactElement } from "react";
import { Text } from "react-native";

export function App(): ReactElement {
  return <Text className="text-foreground">Notes</Text>;
}
