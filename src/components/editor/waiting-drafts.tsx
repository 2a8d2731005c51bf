import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useNavigation, useNavigationState } from "@react-navigation/native";
import PenLine from "lucide-react-native/icons/pen-line";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { OptionList } from "@/components/ui/option-list";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import type { Draft } from "@/core/capture/drafts";
import { cutTo } from "@/core/text/characters";
import { describeCause } from "@/lib/failures";
import { draftStore, useDrafts } from "@/stores/drafts-store";
import { draftsWithForms, showForm } from "./draft-routes";

/** More than two lines of a row can hold. */
const LABEL_LENGTH = 200;

interface DraftsSheetProps {
  leftOut: string[];
  onPick(draft: Draft): void;
  onClose(): void;
}

function DraftsSheet({ leftOut, onPick, onClose }: DraftsSheetProps): ReactElement {
  const { t } = useLingui();
  const options = useDrafts(({ unsaved }) => unsaved)
    .filter(({ id }) => !leftOut.includes(id))
    .map((draft) => {
      const words = draft.fields.body.trim() || draft.fields.source.trim() || t`New note`;
      return { value: draft, label: cutTo(words, LABEL_LENGTH).replace(/\s+/g, " ") };
    })
    .reverse();
  return (
    <Sheet title={t`Unsaved drafts`} onClose={onClose}>
      <OptionList options={options} onPick={onPick} />
    </Sheet>
  );
}

interface DraftsLineProps {
  leftOut: string[];
  label(count: number): string;
}

/** Says how many drafts are waiting, and opens one. */
function DraftsLine({ leftOut, label }: DraftsLineProps): ReactElement | null {
  const navigation = useNavigation();
  const [choosing, setChoosing] = useState(false);
  const count = useDrafts(
    ({ unsaved }) => unsaved.filter(({ id }) => !leftOut.includes(id)).length,
  );
  if (count === 0) return null;

  function open(draft: Draft): void {
    setChoosing(false);
    navigation.dispatch(showForm(draft));
  }

  return (
    <View className="items-start pl-1">
      <Button look="text" icon={PenLine} label={label(count)} onPress={() => setChoosing(true)} />
      {choosing && (
        <DraftsSheet leftOut={leftOut} onPick={open} onClose={() => setChoosing(false)} />
      )}
    </View>
  );
}

/** For the form of the draft `except`. One that was opened empty stays calm, and shows nothing. */
export function DraftsButton({ except }: { except: string }): ReactElement | null {
  const [wasWaiting] = useState(() => draftStore().find(except) !== undefined);
  if (!wasWaiting) return null;
  return (
    <DraftsLine
      leftOut={[except]}
      label={(count) => plural(count, { one: "# more draft", other: "# more drafts" })}
    />
  );
}

function OutboxLine(): ReactElement | null {
  const { t } = useLingui();
  // A tick shows in its box, and a line here would move the list under the finger.
  const count = useDrafts(
    ({ saves }) =>
      saves.filter(({ status, isTick, failure }) => status === "waiting" && (failure || !isTick))
        .length,
  );
  const failure = useDrafts(({ saves }) => saves.find((save) => save.failure)?.failure);
  if (count === 0) return null;
  const waiting = plural(count, {
    one: "# saved note is waiting to join the list.",
    other: "# saved notes are waiting to join the list.",
  });
  return (
    <View className="flex-row items-center pr-1 pl-4">
      <Text kind="hint" className="flex-1 py-2">
        {failure ? `${waiting} ${describeCause(failure)}` : waiting}
      </Text>
      {failure && <Button look="text" label={t`Retry`} onPress={() => void draftStore().retry()} />}
    </View>
  );
}

/** For the list: the words that it does not show yet. Draws nothing when there are none. */
export function WaitingDrafts(): ReactElement {
  // Or the list would shift under each form at its first keystroke.
  const open = draftsWithForms(useNavigationState((state) => state));
  return (
    <>
      <DraftsLine
        leftOut={open}
        label={(count) => plural(count, { one: "# unsaved draft", other: "# unsaved drafts" })}
      />
      <OutboxLine />
    </>
  );
}
