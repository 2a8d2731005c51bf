import { useEffect, useEffectEvent, useRef, useState } from "react";
import { type Following, followLibrary } from "@/core/library/follow";
import type { Query } from "@/core/library/library";
import { reportFailedRead } from "@/lib/failures";
import { useNoteStore } from "@/providers/library-provider";

/**
 * The result of `query`, asked again after every change to the library or to the value of `args`.
 * The last result stays until the next is in. Screens call the named queries in this folder.
 */
export function useLiveQuery<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  const store = useNoteStore();
  const [result, setResult] = useState<Result>();
  const load = useEffectEvent(() => store.read(query, ...args).then(setResult, reportFailedRead));
  const following = useRef<Following>(null);
  const argsByValue = JSON.stringify(args);

  // First, so that it finds nothing to refresh at the mount, when the next effect asks anyway.
  // biome-ignore lint/correctness/useExhaustiveDependencies: other arguments give another result
  useEffect(() => following.current?.refresh(), [argsByValue]);
  useEffect(() => {
    following.current = followLibrary(store, load);
    return following.current.stop;
  }, [store]);
  return result;
}
