import { OTPInput, type OTPInputRef } from "input-otp-native";
import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Message } from "@/components/ui/message";
import { Text } from "@/components/ui/text";
import { plainDigits } from "@/core/sync/address";
import { CODE_LENGTH } from "@/core/sync/pairing-code";
import { classes } from "@/lib/class-names";

const PLACES = Array.from({ length: CODE_LENGTH }, (_, place) => place);

// Over the boxes and all but invisible: iOS offers no Paste on a fully transparent input.
const HIDDEN_INPUT = [StyleSheet.absoluteFill, { opacity: 0.02, color: "transparent" }];

const digitsIn = (text: string): string => plainDigits(text).replace(/\D/g, "");

/** What was put into `before`, wherever a tap had left the unseen caret. */
function insertedInto(before: string, after: string): string {
  const start = [...after].findIndex((digit, place) => digit !== before[place]);
  return after.slice(start, start + after.length - before.length);
}

interface CodeInputProps {
  label: string;
  error?: string;
  /** The code shown, if it has been tried. Typing replaces it, and Backspace corrects it. */
  tried: string;
  /** The host has just refused it. */
  isWrong: boolean;
  onChange(code: string): void;
  onSubmit(): void;
}

export function CodeInput({
  label,
  error,
  tried,
  isWrong,
  onChange,
  onSubmit,
}: CodeInputProps): ReactElement {
  const input = useRef<OTPInputRef>(null);
  useEffect(() => {
    if (isWrong) input.current?.focus();
  }, [isWrong]);

  function changeText(text: string): void {
    const typed = digitsIn(text);
    input.current?.setValue(typed.length > tried.length ? insertedInto(tried, typed) : typed);
  }

  return (
    <View className="gap-1">
      <OTPInput
        ref={input}
        aria-label={label}
        accessibilityRole={undefined}
        autoComplete="off"
        textContentType="none"
        maxLength={CODE_LENGTH}
        pattern={/^\d+$/}
        pasteTransformer={digitsIn}
        clearTextOnFocus={false}
        pointerEvents="auto"
        caretHidden
        style={HIDDEN_INPUT}
        onChange={onChange}
        onChangeText={changeText}
        onSubmitEditing={onSubmit}
        render={({ slots, isFocused }) => {
          const caret = slots.findIndex((slot) => slot.char === null);
          return (
            <View aria-hidden className="flex-row gap-2">
              {PLACES.map((place) => (
                <View
                  key={place}
                  className={classes(
                    "min-h-14 flex-1 items-center justify-center rounded-lg border bg-card",
                    error ? "border-danger" : "border-outline",
                    isFocused && place === PLACES.at(caret) && "border-2 border-accent-ink",
                  )}
                >
                  <Text className="font-bold text-xl">{slots[place]?.char}</Text>
                </View>
              ))}
            </View>
          );
        }}
      />
      {error && <Message kind="error">{error}</Message>}
    </View>
  );
}
