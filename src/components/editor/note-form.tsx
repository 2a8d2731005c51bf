import { useLingui } from "@lingui/react/macro";
import { useIsFocused } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useEffect, useRef } from "react";
import { type TextInput, View } from "react-native";
import { Button, IconButton } from "@/components/ui/button";
import { Header } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import type { Draft } from "@/core/capture/drafts";
import { isBlank } from "@/core/text/characters";
import { useKeys } from "@/hooks/use-keys";
import { hideSnack } from "@/lib/snackbar";
import { BodyHints } from "./body-hints";
import { BodyInput } from "./body-input";
import { SourceField } from "./source-field";
import { TypePicker } from "./type-picker";
import { useDraftInRoute } from "./use-draft-in-route";
import { useForm } from "./use-form";
import { useFormExit } from "./use-form-exit";
import { DraftsButton } from "./waiting-drafts";

interface NoteFormProps {
  title: string;
  /** What the form starts with. */
  draft: Draft;
  /** Something to say about the text that the form started with. */
  notice?: string;
  /** Called as the form goes, saved or not. */
  onExit?(): void;
}

/** The form for a new note, an edit and a share. */
export function NoteForm({ title, draft: first, notice, onExit }: NoteFormProps): ReactElement {
  const { t } = useLingui();
  const [{ draft, failure, savedCount }, form] = useForm(first);
  const { id, kind, fields } = draft;
  const bodyInput = useRef<TextInput>(null);
  const focused = useIsFocused();
  const { saveAndLeave: save, cancel } = useFormExit(form, onExit);
  useDraftInRoute(draft);
  useKeys({ save, cancel }, focused);
  // A message would lie over the fields.
  useEffect(() => {
    if (focused) hideSnack();
  }, [focused]);

  const blank = isBlank(fields.body);
  return (
    <>
      <Header title={title} leading={<IconButton label={t`Cancel`} icon={X} onPress={cancel} />}>
        <Text kind="hint" aria-live="polite" className="px-3">
          {savedCount > 0 && t`${savedCount} saved`}
        </Text>
      </Header>
      <DraftsButton except={id} />
      <BodyInput
        // A new input for each note, so that an input method cannot carry a word into the next.
        key={id}
        ref={bodyInput}
        value={fields.body}
        onChange={(body) => form.change({ body })}
      />
      <BodyHints draft={draft} notice={notice} failure={failure} />
      <View className="gap-1 border-hairline border-t pt-1 pb-2">
        <TypePicker
          noteId={id}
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
              onPress={form.saveAndContinue}
            />
          )}
          <Button label={t`Save`} className="min-w-24" disabled={blank} onPress={save} />
        </View>
      </View>
    </>
  );
}
