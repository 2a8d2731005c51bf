import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";
import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import { Portal } from "@rn-primitives/portal";
import X from "lucide-react-native/icons/x";
import { type ReactElement, type ReactNode, useEffect, useId } from "react";
import { Keyboard, Platform, Pressable, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDismiss } from "@/hooks/use-keys";
import { makeRoomForSheet } from "@/lib/snackbar";
import { useCoverScreens } from "@/stores/cover-store";
import { useQuestion } from "@/stores/question-store";
import { IconButton } from "./button";
import { InSheet } from "./field";
import { Waiting } from "./spinner";
import { BAR_TEXT_GROWTH, Text } from "./text";
import { usePress } from "./use-press";

interface SheetProps {
  title: string;
  /** Its command is under way. */
  waiting?: boolean;
  onClose(): void;
  /** Drawn in a portal, a moment after their parent: keep an input's state inside them. */
  children: ReactNode;
}

function Grip(): ReactElement {
  return (
    <View className="items-center rounded-t-3xl bg-card pt-3 pb-1">
      <View className="h-1 w-9 rounded-md bg-outline" />
    </View>
  );
}

/** A bottom sheet that fits its content, open for as long as it is mounted. */
export function Sheet({ title, waiting, onClose, children }: SheetProps): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardState(({ height }) => height);
  const maxHeight = (useWindowDimensions().height - top - keyboard) * 0.85;
  // A modal sheet would hide its own confirmation from a screen reader.
  const asking = useQuestion(({ open }) => open !== null);
  const pressOutside = usePress({ onPress: onClose });
  useDismiss(onClose);
  useCoverScreens();
  // A message, or the keyboard of a field on the screen, would lie over the sheet's rows.
  useEffect(() => makeRoomForSheet(top + 8), [top]);
  useEffect(() => Keyboard.dismiss(), []);
  // A share or a link can open another screen under the sheet.
  useEffect(() => navigation.addListener("blur", onClose), [navigation, onClose]);
  return (
    <Portal name={useId()}>
      <View
        role="dialog"
        aria-modal={!asking}
        aria-hidden={asking}
        aria-label={title}
        className="absolute inset-0 web:overflow-clip"
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="absolute inset-0 bg-[#00000066]"
          {...pressOutside}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          // Or a browser scrolls the sheet's frame to a field that is focused while it slides in.
          detached={Platform.OS === "web"}
          // Lists inside scroll; the grip drags.
          enableContentPanningGesture={false}
          keyboardBlurBehavior="restore"
          animationConfigs={{ duration: 180 }}
          topInset={top}
          handleComponent={Grip}
          backgroundComponent={null}
          onClose={onClose}
        >
          <BottomSheetView>
            <View className="bg-card" style={{ maxHeight, paddingBottom: bottom + 8 }}>
              <View className="flex-row items-center pr-1 pl-4">
                <Text
                  kind="title"
                  role="heading"
                  numberOfLines={2}
                  maxFontSizeMultiplier={BAR_TEXT_GROWTH}
                  className="flex-1"
                >
                  {title}
                </Text>
                {waiting && <Waiting />}
                <IconButton label={t`Close`} icon={X} tone="faint" onPress={onClose} />
              </View>
              <InSheet value>{children}</InSheet>
            </View>
          </BottomSheetView>
        </BottomSheet>
      </View>
    </Portal>
  );
}
