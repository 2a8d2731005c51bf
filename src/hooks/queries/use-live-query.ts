import { useEffect, useEffectEvent, useRef, useState } from "react";
import { type Following, followLibrary } from "@/core/library/follow";
import type { Query } from "@/core/library/library";
import { reportFailedRead } from "@/lib/failures";
import { useNoteStore } from "@/providers/library-provider";

function useResult<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  args: Args,
  reasons: unknown[],
): Result | undefined {
  const store = useNoteStore();
  const key = JSON.stringify(args);
  const reasonsKey = JSON.stringify(reasons);
  const [last, setLast] = useState<{ key: string; result: Result }>();
  const keep = (result: Result): void =>
    setLast((old) => (old?.key === key && old.result === result ? old : { key, result }));
  const load = useEffectEvent(() => store.read(query, ...args).then(keep, reportFailedRead));
  const following = useRef<Following>(null);

  // This effect is first so that it does nothing at the mount, when the next one reads anyway.
  // biome-ignore lint/correctness/useExhaustiveDependencies: a change of either needs a new read
  useEffect(() => following.current?.refresh(), [key, reasonsKey]);
  useEffect(() => {
    following.current = followLibrary(store, load);
    return following.current.stop;
  }, [store]);
  return last?.key === key ? last.result : undefined;
}

/**
 * The result of `query` for `args`, read again after every change to the library. It is undefined
 * until these arguments have been answered. Screens call the named queries in this folder.
 */
export function useLiveQuery<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  return useResult(query, args, []);
}

/**
 * A live query that is also read again when one of `reasons` changes. It stays the same question,
 * so its result stays on screen meanwhile.
 */
export function useRefreshedQuery<Result>(
  query: Query<[], Result>,
  ...reasons: unknown[]
): Result | undefined {
  return useResult(query, [], reasons);
}
