import { type ComponentType, type ReactElement, useEffect } from "react";
import { View } from "react-native";
import FlashMessage, { type MessageComponentProps } from "react-native-flash-message";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { hideSnack, type Snack } from "@/lib/snackbar";
import { useIsSelectingInSearch } from "@/stores/list-store";

/** Above the floating button and the action bars, so that it never takes a tap meant for them. */
export const LIFT = 84;
const SELECTION_HEADER = 52;

function Bar({ message: { message, action } }: { message: Snack }): ReactElement {
  return (
    <View
      role="status"
      className="mx-4 min-h-12 flex-row items-center rounded-lg bg-inverse pr-1 pl-4"
    >
      <Text className="flex-1 py-3 pr-3 text-on-inverse text-sm">{message}</Text>
      {action && (
        <Button
          look="inverse"
          label={action.label}
          onPress={() => {
            hideSnack();
            action.run();
          }}
        />
      )}
    </View>
  );
}

/** Shows what `showSnack` says. */
export function Snackbar(): ReactElement {
  // A command can end while the person types elsewhere, so a message must not take the keyboard away.
  const keyboard = useKeyboardState(({ height }) => height);
  const lift = LIFT + (useIsSelectingInSearch() ? SELECTION_HEADER : 0);
  const bottom = Math.max(keyboard, useSafeAreaInsets().bottom) + lift;
  // An Undo must not outlive the library that it belongs to.
  useEffect(() => hideSnack, []);
  return (
    <FlashMessage
      position={{ bottom }}
      animated={false}
      MessageComponent={Bar as ComponentType<MessageComponentProps>}
    />
  );
}
