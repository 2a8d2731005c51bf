import { useLingui } from "@lingui/react/macro";
import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type RefObject, useEffect, useState } from "react";
import { Platform, type TextInput } from "react-native";
import { Input } from "@/components/ui/field";
import { useScreensCovered } from "@/stores/cover-store";

interface BodyInputProps {
  ref: RefObject<TextInput | null>;
  value: string;
  onChange(body: string): void;
  onFocus(): void;
}

export function BodyInput({ ref, value, onChange, onFocus }: BodyInputProps): ReactElement {
  const { t } = useLingui();
  const covered = useScreensCovered();
  const inFront = useIsFocused() && !covered;
  // Typing carries on after "Keep editing", or after a share that came in between.
  useEffect(() => {
    if (inFront) ref.current?.focus();
  }, [inFront, ref]);
  // A browser would put the caret before the text.
  const [end] = useState({ start: value.length, end: value.length });

  return (
    <Input
      ref={ref}
      label={t`Note`}
      placeholder={t`A thought, a quote, a to-do…`}
      multiline
      autoFocus={inFront}
      selection={Platform.OS === "web" ? end : undefined}
      textAlignVertical="top"
      // Side by side, since Android lets its own padding beat the `px` and `py` shorthands.
      className="min-h-9 pt-2 pr-4 pb-2 pl-4 text-lg"
      value={value}
      onChangeText={onChange}
      onFocus={onFocus}
    />
  );
}
