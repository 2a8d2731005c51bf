import type { LucideIcon } from "lucide-react-native";
import { type ComponentProps, createContext, type ReactElement, type ReactNode, use } from "react";
import { TextInput, View } from "react-native";
import { classes } from "@/lib/class-names";
import { usePalette } from "@/providers/theme-provider";
import { Icon } from "./icon";
import { Message } from "./message";
import { SheetInput } from "./sheet-input";
import { forgetLastTap } from "./use-press";

export const InSheet = createContext(false);

interface InputProps extends ComponentProps<typeof TextInput> {
  /** The name that screen readers give it, and its placeholder unless there is another. */
  label: string;
  ref?: React.Ref<TextInput>;
}

/** A text input with no box of its own. */
export function Input({ label, className, onChangeText, ...props }: InputProps): ReactElement {
  const palette = usePalette();
  const Base = use(InSheet) ? SheetInput : TextInput;
  return (
    <Base
      aria-label={label}
      placeholder={label}
      placeholderTextColor={palette.faint}
      cursorColor={palette.accentInk}
      autoComplete="off"
      onChangeText={(text) => {
        forgetLastTap();
        onChangeText?.(text);
      }}
      className={classes(
        "min-h-12 min-w-0 flex-1 text-ink web:outline-none",
        // With a line height, iOS sets one line too low.
        props.multiline ? "text-base" : "text-[16px]",
        className,
      )}
      {...props}
    />
  );
}

interface FieldProps extends InputProps {
  icon?: LucideIcon;
  error?: string;
  trailing?: ReactNode;
}

/** A one-line input in a box, with its error below. */
export function Field({ icon, error, trailing, ...props }: FieldProps): ReactElement {
  return (
    <View className="gap-1">
      <View
        className={classes(
          "flex-row items-center gap-2 rounded-xl border bg-paper pl-3",
          error ? "border-danger" : "border-outline web:focus-within:border-accent-ink",
          !trailing && "pr-3",
        )}
      >
        {icon && <Icon glyph={icon} tone="faint" size={18} />}
        <Input {...props} />
        {trailing}
      </View>
      {error && <Message kind="error">{error}</Message>}
    </View>
  );
}
