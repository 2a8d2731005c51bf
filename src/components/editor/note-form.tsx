import { useLingui } from "@lingui/react/macro";
import { useIsFocused } from "@react-navigation/native";
import ListChecks from "lucide-react-native/icons/list-checks";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { type TextInput, View } from "react-native";
import { Button, IconButton } from "@/components/ui/button";
import { Header } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import type { Draft } from "@/core/capture/drafts";
import { siteOfShare } from "@/core/capture/shared-text";
import { isBlank } from "@/core/text/characters";
import { toggleTodoList } from "@/core/text/todos";
import { useKeys } from "@/hooks/use-keys";
import { hideSnack } from "@/lib/snackbar";
import { BodyHints } from "./body-hints";
import { BodyInput } from "./body-input";
import { LabelFields } from "./label-fields";
import { PasteOffer, ReadingSwitch } from "./reading-offers";
import { useDraftInRoute } from "./use-draft-in-route";
import { useForm } from "./use-form";
import { useFormExit } from "./use-form-exit";
import { useRestingText } from "./use-resting-text";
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
  const { id, kind, fields, shared } = draft;
  const restingBody = useRestingText(fields.body);
  const [writing, setWriting] = useState(true);
  const bodyInput = useRef<TextInput>(null);
  const focused = useIsFocused();
  const { saveAndLeave: save, cancel } = useFormExit(form, onExit);
  useDraftInRoute(draft);
  useKeys({ save, cancel }, focused);
  // A message would lie over the fields.
  useEffect(() => {
    if (focused) hideSnack();
  }, [focused]);

  const focusBody = (): void => bodyInput.current?.focus();
  const stopWriting = (): void => setWriting(false);

  function toggleChecklist(): void {
    form.change({ body: toggleTodoList(form.current().draft.fields.body) });
    focusBody();
  }

  const blank = isBlank(fields.body);
  return (
    <>
      <Header title={title} leading={<IconButton label={t`Cancel`} icon={X} onPress={cancel} />}>
        <Text kind="hint" aria-live="polite">
          {savedCount > 0 && t`${savedCount} saved`}
        </Text>
        {shared && <ReadingSwitch shared={shared} body={fields.body} onChange={form.change} />}
        <IconButton label={t`Checklist`} icon={ListChecks} onPress={toggleChecklist} />
      </Header>
      <DraftsButton except={id} />
      <BodyInput
        // A new input for each note, so that an input method cannot carry a word into the next.
        key={id}
        ref={bodyInput}
        value={fields.body}
        onChange={(body) => form.change({ body })}
        onFocus={() => setWriting(true)}
      />
      <PasteOffer body={fields.body} shared={shared} onAccept={form.change} />
      <BodyHints draft={draft} restingBody={restingBody} notice={notice} failure={failure} />
      <View className="gap-1 border-hairline border-t pt-1 pb-2">
        <LabelFields
          noteId={id}
          type={fields.type}
          source={fields.source}
          inherited={draft.sourceInherited === true}
          site={siteOfShare(restingBody, shared?.url)}
          shared={shared}
          writing={writing}
          onChange={form.change}
          onSourceFocus={stopWriting}
          onDone={focusBody}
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
