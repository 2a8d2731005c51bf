// expo-keep-awake, expo-navigation-bar and the screen reader.
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

let locks = 0;
let buttons: string | null = null;

export const isScreenKeptOn = () => locks > 0;

/** The colour of Android's three buttons, or null while the app has not set it. */
export const navigationButtons = () => buttons;

/** What a screen reader was given to say. React Native's preset records the calls. */
export const announcements = () =>
  jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();

export const keepAwakeModule = {
  useKeepAwake() {
    useEffect(() => {
      locks++;
      return () => void locks--;
    }, []);
  },
};

export const navigationBarModule = {
  NavigationBar({ style }) {
    buttons = style;
    return null;
  },
};
