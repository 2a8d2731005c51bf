import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { formatProblems } from "@/core/problems/problem";
import { copyText } from "@/hooks/copy-text";
import { readProblems } from "@/platform/problem-log";

/** For a screen that has failed, from which Settings may be out of reach. */
export function CopyProblemsButton(): ReactElement {
  const { t } = useLingui();
  return (
    <Button
      look="text"
      label={t`Copy the details`}
      onPress={async () => copyText(formatProblems(await readProblems()))}
    />
  );
}
