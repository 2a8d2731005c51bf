import { useLingui } from "@lingui/react/macro";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { z } from "zod";
import { NoteForm } from "@/components/editor/note-form";
import { receiveShare } from "@/components/editor/receive-share";
import { Screen } from "@/components/ui/screen";
import { parseShare } from "@/core/capture/shared-text";
import { LIMITS } from "@/core/library/records";
import type { ScreenProps } from "@/lib/routes";
import { returnToSender } from "@/platform/share";
import { draftStore } from "@/stores/drafts-store";

// A link can repeat a parameter or leave one without a value.
const part = z.preprocess((value) => [value ?? ""].flat().join("\n"), z.string());
const sharedSchema = z.object({ text: part, title: part, url: part, sender: part });

export function ShareScreen({ route }: ScreenProps<"Share">): ReactElement | null {
  const { t, i18n } = useLingui();
  const { bottom } = useSafeAreaInsets();
  const [params] = useState(route.params ?? {});
  const [draft, setDraft] = useState(() => draftStore().find(params.draftId));
  // A link brings its text in the parameters.
  useEffect(() => {
    if (!draft) void receiveShare(sharedSchema.parse(params)).then(setDraft);
  }, [draft, params]);
  if (!draft) return null;

  const { wasCut } = parseShare(draft.shared ?? {});
  const limit = i18n.number(LIMITS.body);
  return (
    <View className="flex-1 bg-[#00000066]">
      {/* Carries the sheet on under the system's bottom bar. */}
      <View className="absolute bottom-0 w-full bg-paper" style={{ height: bottom }} />
      <Screen>
        <View className="flex-1 justify-end pt-1">
          <View className="h-120 max-h-full rounded-t-3xl bg-paper pt-2">
            <NoteForm
              title={t`Save as note`}
              draft={draft}
              notice={wasCut ? t`The shared text was cut to ${limit} characters.` : undefined}
              onExit={params.fromApp === true ? returnToSender : undefined}
            />
          </View>
        </View>
      </Screen>
    </View>
  );
}
