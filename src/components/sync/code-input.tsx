import { OTPInput } from "input-otp-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { plainDigits } from "@/core/sync/address";
import { CODE_LENGTH } from "@/core/sync/pairing-code";
import { classes } from "@/lib/class-names";

const PLACES = Array.from({ length: CODE_LENGTH }, (_, place) => place);

// Over the boxes and all but invisible: iOS offers no Paste on a fully transparent input.
const HIDDEN_INPUT = [StyleSheet.absoluteFill, { opacity: 0.02, color: "transparent" }];

interface CodeInputProps {
  label: string;
  error?: string;
  onChange(code: string): void;
  onSubmit(): void;
}

export function CodeInput({ label, error, onChange, onSubmit }: CodeInputProps): ReactElement {
  return (
    <View className="gap-1">
      <OTPInput
        aria-label={label}
        accessibilityRole={undefined}
        autoComplete="off"
        textContentType="none"
        maxLength={CODE_LENGTH}
        pattern={/^\d+$/}
        pasteTransformer={(pasted) => plainDigits(pasted).replace(/\D/g, "")}
        clearTextOnFocus={false}
        pointerEvents="auto"
        caretHidden
        style={HIDDEN_INPUT}
        onChange={onChange}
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
      {error && <Text kind="error">{error}</Text>}
    </View>
  );
}
