import { useLingui } from "@lingui/react/macro";
import Check from "lucide-react-native/icons/check";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { describeProblem } from "@/components/problems/describe-problem";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Group } from "@/components/ui/group";
import { Header, Page, Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { formatProblems, type Problem } from "@/core/problems/problem";
import { copyText } from "@/hooks/copy-text";
import { fullTime } from "@/lib/times";
import { readProblems } from "@/platform/problem-log";

function ProblemRow({ problem }: { problem: Problem }): ReactElement {
  const { what, why } = describeProblem(problem);
  return (
    <View testID="problem" className="gap-0.5 px-3.5 py-2.5">
      <Text>{what}</Text>
      <Text kind="hint">{why}</Text>
      <Text kind="hint" className="text-xs">
        {fullTime(problem.time)}
      </Text>
    </View>
  );
}

export function ProblemsScreen(): ReactElement {
  const { t } = useLingui();
  const [problems, setProblems] = useState<Problem[]>();
  useEffect(() => void readProblems().then(setProblems), []);

  return (
    <Screen>
      <Header title={t`Recent problems`}>
        {problems?.[0] && (
          <Button look="text" label={t`Copy`} onPress={() => copyText(formatProblems(problems))} />
        )}
      </Header>
      {problems?.length === 0 && <EmptyState icon={Check} title={t`Nothing has gone wrong`} />}
      {problems?.[0] && (
        <Page>
          <Text kind="hint">{t`This list stays on your device, and holds none of your notes or labels. Copy it into your feedback to help find a fault.`}</Text>
          <Group>
            {problems.map((problem, index) => (
              // biome-ignore lint/suspicious/noArrayIndexKey: two can be alike, and none moves
              <ProblemRow key={index} problem={problem} />
            ))}
          </Group>
        </Page>
      )}
    </Screen>
  );
}
