import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { styled } from "nativewind";
import type { TextInput } from "react-native";

/** Lifts its sheet above the keyboard. */
export const SheetInput = styled(BottomSheetTextInput as unknown as typeof TextInput, {
  className: "style",
}) as unknown as typeof TextInput;
