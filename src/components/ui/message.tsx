import type { ComponentProps, ReactElement } from "react";
import { useAnnouncement } from "@/platform/announce";
import { Text } from "./text";

/** An error or a result. Screen readers say it when it appears, and whenever it changes. */
export function Message(props: ComponentProps<typeof Text> & { children: string }): ReactElement {
  useAnnouncement(props.children);
  return <Text role={props.kind === "error" ? "alert" : "status"} {...props} />;
}
