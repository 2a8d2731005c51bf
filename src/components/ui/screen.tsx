import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { classes } from "@/lib/class-names";
import { IconButton } from "./button";
import { BAR_TEXT_GROWTH, Text } from "./text";

/** Keeps its children clear of the system's bars and of the keyboard. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  // A screen reaches the window's lower edge, so it is spared `KeyboardAvoidingView`'s measuring.
  const { height } = useReanimatedKeyboardAnimation();
  const aboveKeyboard = useAnimatedStyle(() => ({
    paddingBottom: Math.max(0, Math.abs(height.value) - bottom),
  }));
  return (
    <Animated.View style={[{ flex: 1 }, aboveKeyboard]}>
      <View
        role="main"
        style={{
          flex: 1,
          marginTop: top,
          marginRight: right,
          marginBottom: bottom,
          marginLeft: left,
        }}
      >
        {children}
      </View>
    </Animated.View>
  );
}

function BackButton(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  return <IconButton label={t`Back`} icon={ArrowLeft} onPress={() => navigation.goBack()} />;
}

interface HeaderProps {
  title: string;
  /** A Back button unless given. Null leaves none. */
  leading?: ReactNode;
  /** Buttons at the far end. */
  children?: ReactNode;
}

export function Header({ title, leading = <BackButton />, children }: HeaderProps): ReactElement {
  return (
    <View className="min-h-13 flex-row items-center px-1">
      {leading}
      <Text
        kind="title"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={BAR_TEXT_GROWTH}
        className={classes("flex-1", leading ? "px-1" : "pl-3 text-xl")}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

/** The scrolling part of a screen. */
export function Page({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-5 px-4 pt-2 pb-8"
    >
      {children}
    </ScrollView>
  );
}
