import { useLingui } from "@lingui/react/macro";
import { useIsFocused } from "@react-navigation/native";
import {
  type ReactElement,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { Platform, type TextInput, type TextInputChangeEvent } from "react-native";
import { Input } from "@/components/ui/field";
import { continueChecklist, type Edited } from "@/core/capture/checklist";
import type { Form } from "@/core/drafts/form";
import { useScreensCovered } from "@/stores/cover-store";

export interface BodyControl {
  focus(): void;
  /** Rewrites the text around the caret, and carries on typing there. */
  edit(rewrite: (body: string, caret?: number) => Edited): void;
}

interface BodyInputProps {
  ref: Ref<BodyControl>;
  form: Form;
  value: string;
  onFocus(): void;
}

/** A phone gives the caret with the change, and a browser with the element. Neither is in the types. */
function caretAfter({ nativeEvent }: TextInputChangeEvent): number | undefined {
  const event = nativeEvent as { selection?: { end: number }; target: unknown };
  return event.selection?.end ?? (event.target as { selectionEnd?: number })?.selectionEnd;
}

const caretAt = (at: number): { start: number; end: number } => ({ start: at, end: at });

export function BodyInput({ ref, form, value, onFocus }: BodyInputProps): ReactElement {
  const { t } = useLingui();
  const input = useRef<TextInput>(null);
  const caret = useRef<number>(undefined);
  const covered = useScreensCovered();
  const inFront = useIsFocused() && !covered;
  // Typing carries on after "Keep editing", or after a share that came in between.
  useEffect(() => {
    if (inFront) input.current?.focus();
  }, [inFront]);

  // Set for one render only, since a phone would hold the caret there. Focus comes afterwards,
  // which is when a browser scrolls to the caret.
  const [moveTo, setMoveTo] = useState(value === "" ? undefined : caretAt(value.length));
  useEffect(() => {
    if (!moveTo || !inFront) return;
    input.current?.focus();
    setMoveTo((latest) => (latest === moveTo ? undefined : latest));
  }, [moveTo, inFront]);

  function apply(edited: Edited): void {
    form.change({ body: edited.body });
    caret.current = edited.caret;
    setMoveTo(caretAt(edited.caret));
  }

  useImperativeHandle(ref, () => ({
    focus: () => input.current?.focus(),
    edit(rewrite) {
      if (Platform.OS === "web") input.current?.blur();
      apply(rewrite(form.current().draft.fields.body, caret.current));
    },
  }));

  function type(body: string): void {
    const continued = continueChecklist(form.current().draft.fields.body, body, caret.current);
    if (continued) apply(continued);
    else form.change({ body });
  }

  return (
    <Input
      ref={input}
      label={t`Note`}
      placeholder={t`A thought, a quote, a to-do…`}
      multiline
      autoFocus={inFront && Platform.OS !== "web"}
      selection={moveTo}
      textAlignVertical="top"
      // Side by side, since Android lets its own padding beat the `px` and `py` shorthands.
      className="min-h-9 pt-2 pr-4 pb-2 pl-4 text-lg"
      value={value}
      onChange={(event) => {
        caret.current = caretAfter(event);
      }}
      onChangeText={type}
      onSelectionChange={({ nativeEvent }) => {
        caret.current = nativeEvent.selection.end;
      }}
      onFocus={onFocus}
    />
  );
}
