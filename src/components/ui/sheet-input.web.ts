import { TextInput } from "react-native";

/** The sheet library's own input throws on blur in a browser. */
export const SheetInput = TextInput;
