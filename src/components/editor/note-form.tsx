import { useLingui } from "@lingui/react/macro";
import { useIsFocused } from "@react-navigation/native";
import ListChecks from "lucide-react-native/icons/list-checks";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";
import { View } from "react-native";
import { Button, IconButton } from "@/components/ui/button";
import { Message } from "@/components/ui/message";
import { Header } from "@/components/ui/screen";
import { toggleChecklist } from "@/core/capture/checklist";
import { type Draft, textToSave } from "@/core/capture/drafts";
import { lastCredit } from "@/core/capture/read-form";
import { siteOfShare } from "@/core/capture/shared-text";
import { isBlank } from "@/core/text/characters";
import { addCommentLine, readSections } from "@/core/text/sections";
import { useKeys } from "@/hooks/use-keys";
import { hideSnack } from "@/lib/snackbar";
import { BodyHints } from "./body-hints";
import { type BodyControl, BodyInput } from "./body-input";
import { LabelFields } from "./label-fields";
import { PasteOffer, ReadingSwitch } from "./reading-offers";
import { useForm, useRestingText } from "./use-form";
import { useFormExit } from "./use-form-exit";
import { DraftsButton } from "./waiting-drafts";

interface NoteFormProps {
  title: string;
  /** What the form starts with. */
  draft: Draft;
  /** Something to say about the text that the form started with. */
  notice?: string;
  /** Starts with the caret on a comment line. */
  comment?: boolean;
  /** Called as the form goes, saved or not. */
  onExit?(): void;
}

/** The form for a new note, an edit and a share. */
export function NoteForm({
  title,
  draft: first,
  notice,
  comment,
  onExit,
}: NoteFormProps): ReactElement {
  const { t } = useLingui();
  const [{ draft, failure, savedCount }, form] = useForm(first);
  const { id, kind, fields, shared } = draft;
  const restingBody = useRestingText(fields.body);
  const [writing, setWriting] = useState(true);
  const bodyInput = useRef<BodyControl>(null);
  const focused = useIsFocused();
  const { saveAndLeave: save, cancel } = useFormExit(form, onExit);
  useKeys({ save, cancel }, focused);
  // A message would lie over the fields.
  useEffect(() => {
    if (focused) hideSnack();
  }, [focused]);

  const focusBody = (): void => bodyInput.current?.focus();
  const stopWriting = (): void => setWriting(false);

  const addComment = (): void =>
    bodyInput.current?.edit((body) => addCommentLine(body, form.current().draft.fields.source));
  const startComment = useEffectEvent(addComment);
  useEffect(() => {
    if (comment) startComment();
  }, [comment]);

  const blank = isBlank(textToSave(draft));
  return (
    <>
      <Header title={title} leading={<IconButton label={t`Cancel`} icon={X} onPress={cancel} />}>
        {savedCount > 0 && <Message kind="hint">{t`${savedCount} saved`}</Message>}
        <IconButton
          label={t`Checklist`}
          icon={ListChecks}
          onPress={() => bodyInput.current?.edit(toggleChecklist)}
        />
        <IconButton label={t`Comment`} icon={MessageSquareText} onPress={addComment} />
      </Header>
      <DraftsButton except={id} />
      <BodyInput
        // A new input for each note, so that an input method cannot carry a word into the next.
        key={id}
        ref={bodyInput}
        value={fields.body}
        form={form}
        onFocus={() => setWriting(true)}
      />
      <PasteOffer body={fields.body} shared={shared} onAccept={form.change} />
      <BodyHints draft={draft} restingBody={restingBody} notice={notice} failure={failure} />
      <View className="shrink gap-1 border-hairline border-t pt-1 pb-2">
        <LabelFields
          noteId={id}
          type={fields.type}
          source={fields.source}
          inherited={draft.sourceInherited === true}
          site={siteOfShare(restingBody, shared?.url)}
          credit={lastCredit(readSections(restingBody).passage)}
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
          {shared && <ReadingSwitch shared={shared} body={fields.body} form={form} />}
          <Button label={t`Save`} className="min-w-24" disabled={blank} onPress={save} />
        </View>
      </View>
    </>
  );
}
