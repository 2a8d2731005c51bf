import { useLingui } from "@lingui/react/macro";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { type TextInput, View } from "react-native";
import { Button, IconButton } from "@/components/ui/button";
import { Header } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import type { Draft, DraftFields } from "@/core/capture/drafts";
import type { Note } from "@/core/library/records";
import { isBlank } from "@/core/text/characters";
import { useKeys } from "@/hooks/use-keys";
import { bodyTooLong, sourceTooLong, typeNameTooLong } from "@/lib/phrases";
import { hideSnack } from "@/lib/snackbar";
import { BodyHints } from "./body-hints";
import { BodyInput } from "./body-input";
import { SourceField } from "./source-field";
import { TypePicker } from "./type-picker";
import { useDraft } from "./use-draft";
import { useFormExit } from "./use-form-exit";
import { useSavedNotice } from "./use-saved-notice";

interface NoteFormProps {
  title: string;
  /** What the form starts with. */
  draft: Draft;
  /** Something to say about the text that the form started with. */
  notice?: string;
  /** Called as the form goes, saved or not. */
  onExit?(): void;
}

/** Each field shows its own problem, so a refused save needs no further message. */
function canSave({ body, source, type }: DraftFields): boolean {
  const typeProblem = typeof type === "object" && type && typeNameTooLong(type.name);
  return !(isBlank(body) || bodyTooLong(body) || sourceTooLong(source) || typeProblem);
}

/** The form for a new note, an edit and a share. */
export function NoteForm({ title, draft, notice, onExit }: NoteFormProps): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const form = useDraft(draft);
  const { id, kind, fields } = form.draft;
  const bodyInput = useRef<TextInput>(null);
  const lastSaved = useRef<Note>(null);
  const [savedCount, setSavedCount] = useState(0);
  const announce = useSavedNotice();
  const leave = useFormExit(form, () => {
    if (lastSaved.current) announce(lastSaved.current, kind !== "edit");
    onExit?.();
  });

  async function save(): Promise<void> {
    const note = canSave(form.latest().fields) && (await form.save());
    if (!note) return;
    lastSaved.current = note;
    leave();
  }

  async function saveAndContinue(): Promise<void> {
    const note = canSave(form.latest().fields) && (await form.saveAndContinue());
    if (!note) return;
    lastSaved.current = note;
    setSavedCount((count) => count + 1);
  }

  const cancel = (): void => navigation.goBack();
  useKeys({ save, cancel }, useIsFocused());
  // A message from the list would lie over the fields.
  useEffect(() => hideSnack(), []);

  const blank = isBlank(fields.body);
  return (
    <>
      <Header title={title} leading={<IconButton label={t`Cancel`} icon={X} onPress={cancel} />}>
        <Text kind="hint" aria-live="polite" className="px-3">
          {savedCount > 0 && t`${savedCount} saved`}
        </Text>
      </Header>
      <BodyInput
        // A new input for each note, so that an input method cannot carry a word into the next.
        key={id}
        ref={bodyInput}
        value={fields.body}
        onChange={(body) => form.change({ body })}
      />
      <BodyHints draft={form.draft} notice={notice} failure={form.failure} />
      <View className="gap-1 border-hairline border-t pt-1 pb-2">
        <TypePicker
          value={fields.type}
          onChange={(type) => form.change({ type })}
          onDone={() => bodyInput.current?.focus()}
        />
        <SourceField
          value={fields.source}
          body={fields.body}
          onChange={(source) => form.change({ source })}
          onDone={() => bodyInput.current?.focus()}
        />
        <View className="mt-1 flex-row items-center justify-end gap-2 pr-4 pl-1">
          {kind === "new" && (
            <Button
              look="text"
              className="mr-auto shrink"
              label={t`Save and add another`}
              disabled={blank}
              onPress={saveAndContinue}
            />
          )}
          <Button label={t`Save`} className="min-w-24" disabled={blank} onPress={save} />
        </View>
      </View>
    </>
  );
}
