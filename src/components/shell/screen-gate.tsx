import { useIsFocused, useNavigationState } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { Platform, View } from "react-native";
import { classes } from "@/lib/class-names";
import { useScreensCovered } from "@/stores/cover-store";

/** The props that keep a browser's focus out of a hidden screen, and give it back afterwards. */
function useBrowserFocus(hidden: boolean, outOfSight: boolean): object {
  const last = useRef<HTMLElement>(null);
  useEffect(() => {
    // Not to a field, which would raise a touch screen's keyboard.
    if (!hidden && !last.current?.matches("input, textarea"))
      last.current?.focus({ preventScroll: true });
  }, [hidden]);

  function onFocus({ target }: FocusEvent): void {
    last.current = target as HTMLElement;
  }
  // What is not drawn takes no focus anyway, and `inert` has every element styled again.
  return Platform.OS === "web" ? { inert: hidden && !outOfSight, onFocus } : {};
}

/** Keeps screen readers and the Tab key out of a screen that something lies over. */
export function ScreenGate({ children }: { children: ReactNode }): ReactElement {
  const covered = useScreensCovered();
  const focused = useIsFocused();
  const underShare = useNavigationState(({ routes }) => routes.at(-1)?.name === "Share");
  const hidden = !focused || covered;
  const outOfSight = !focused && !underShare;
  return (
    <View
      // Or hiding it would move the whole screen to another native parent.
      collapsable={false}
      className={classes("flex-1", outOfSight && "web:[content-visibility:hidden]")}
      aria-hidden={hidden}
      {...useBrowserFocus(hidden, outOfSight)}
    >
      {children}
    </View>
  );
}
