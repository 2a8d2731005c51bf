import { useLingui } from "@lingui/react/macro";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";
import { NewNoteButton } from "@/components/list/new-note-button";
import { NoNotes } from "@/components/list/no-notes";
import { AddMoreNotes } from "@/components/review/add-more-notes";
import { ReviewCard } from "@/components/review/review-card";
import { ReviewScope } from "@/components/review/review-scope";
import { useReview } from "@/components/review/use-review";
import { ListenAction } from "@/components/speech/listen-action";
import { Action, ActionBar } from "@/components/ui/action-bar";
import { Header, Screen } from "@/components/ui/screen";
import { isFiltering } from "@/core/query/filters";
import { previewText } from "@/core/text/preview";
import { withoutReferences } from "@/core/text/sections";
import type { ScreenProps } from "@/lib/routes";
import { useAnnouncement } from "@/platform/announce";
import { useFilters } from "@/stores/list-store";

export function ReviewScreen({ navigation }: ScreenProps<"Review">): ReactElement {
  const { t } = useLingui();
  const [state, next] = useReview(useFilters());
  const note = state?.note;
  // A screen reader stays on Next, so each card after the first is said to it.
  useAnnouncement(note && state.turn > 1 ? previewText(withoutReferences(note.body)) : null);

  return (
    <Screen>
      <Header title={t`Random review`} />
      {state && <ReviewScope state={state} />}
      {state && !note && <NoNotes filters={state.filters} />}
      {state && !note && !isFiltering(state.filters) && <NewNoteButton />}
      {note && (
        <>
          <View aria-live={Platform.OS === "web" ? "polite" : undefined} className="flex-1">
            {/* Each turn starts face up, at the top, and silent. */}
            <ReviewCard key={state.turn} note={note} onSwipe={next} />
            {state.repeated && <AddMoreNotes filters={state.filters} />}
          </View>
          <ActionBar>
            <ListenAction key={state.turn} note={note} />
            <Action
              label={t`Open`}
              icon={FileText}
              onPress={() => navigation.navigate("Note", { id: note.id })}
            />
            <Action label={t`Next`} icon={ArrowRight} onPress={next} />
          </ActionBar>
        </>
      )}
    </Screen>
  );
}
