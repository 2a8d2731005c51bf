import { useLingui } from "@lingui/react/macro";
import BookOpen from "lucide-react-native/icons/book-open";
import { type ReactElement, useState } from "react";
import { SourceSearch } from "@/components/labels/source-search";
import { SourceSheet } from "@/components/labels/source-sheet";
import { EmptyState } from "@/components/ui/empty-state";
import { Header, Screen } from "@/components/ui/screen";
import { useSources } from "@/hooks/queries/labels";

export function SourcesScreen(): ReactElement {
  const { t } = useLingui();
  const sources = useSources();
  const [editing, setEditing] = useState<string | null>(null);
  const source = sources?.find(({ name }) => name === editing);

  return (
    <Screen>
      <Header title={t`Sources`} />
      {sources?.length === 0 && (
        <EmptyState
          icon={BookOpen}
          title={t`No sources yet`}
          hint={t`A source appears here once a note has it.`}
        />
      )}
      {sources && sources.length > 0 && <SourceSearch sources={sources} onPick={setEditing} />}
      {sources && source && (
        <SourceSheet
          source={source}
          others={sources.filter((other) => other !== source)}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
