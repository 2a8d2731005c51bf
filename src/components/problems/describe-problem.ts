import { t } from "@lingui/core/macro";
import { describeFailure } from "@/components/sync/sync-phrases";
import { syncFailureIn } from "@/components/sync/sync-problems";
import { causeIn, type Problem } from "@/core/problems/problem";
import { describeCause } from "@/lib/failures";

/** A place that is not listed, as one that another version stored, gets the general sentence. */
function describePlace(place: string): string {
  const sentences: [RegExp, string][] = [
    [/^(host|join) a sync|^start hosting/, t`A sync did not finish.`],
    [/^export/, t`An export could not be saved.`],
    [/^note an export/, t`An export was saved, but Settings may not show it as your latest.`],
    [/^import/, t`A file could not be imported.`],
    [/^bring in|another app/, t`Notes from another app could not be brought in.`],
    [/^open the library/, t`Your notes could not be opened.`],
    [/^rescue|^read a damaged|aside$/, t`Notes could not be rescued from a damaged file.`],
    [/^save a damaged/, t`The damaged file could not be saved.`],
    [/^delete a damaged/, t`The damaged file could not be deleted.`],
    [/draft/, t`A draft could not be stored or read.`],
    [/^read/, t`Your notes could not be read.`],
    [/^save/, t`A note could not be saved.`],
    [/^(delete|erase)/, t`Something could not be deleted.`],
    [/^restore/, t`Notes could not be restored.`],
    [/label|type|source/, t`A type or a source could not be changed.`],
    [/^tick/, t`A tick could not be saved.`],
    [/^dismiss/, t`An earlier version could not be dismissed.`],
    [/^undo/, t`A change could not be undone.`],
    [/^(copy|share) notes/, t`Notes could not be copied or shared.`],
    [/^store settings/, t`A setting could not be saved.`],
    [/^show the screen/, t`A screen could not be shown.`],
    [/widget/, t`The widget could not be updated.`],
    [
      /^(clean up|discard|prepare)/,
      t`The app could not tidy up its files. It tries again by itself.`,
    ],
  ];
  return sentences.find(([places]) => places.test(place))?.[1] ?? t`Something went wrong.`;
}

function describeReason(problem: Problem): string {
  const syncFailure = syncFailureIn(problem);
  if (syncFailure) return describeFailure(syncFailure);
  const cause = causeIn(problem);
  return cause === "unexpected"
    ? t`This is probably a fault in the app. Tap Copy to get the details for your feedback.`
    : describeCause(cause);
}

/** What failed and why, as a person would say it. */
export function describeProblem(problem: Problem): { what: string; why: string } {
  return { what: describePlace(problem.place), why: describeReason(problem) };
}
