import { useEffect, useEffectEvent, useState } from "react";
import { coalesced } from "@/core/coalesced";
import type { NoteStore } from "@/core/notes/note-store";
import { reportFailedRead } from "@/lib/snackbar";
import { useNoteStore } from "@/providers/library-provider";

/**
 * The result of `query`, asked again after every change to the library and whenever `key`, which
 * must hold all that the query depends on, changes. The last result stays until the next is in.
 */
export function useLiveQuery<Result>(
  key: string,
  query: (store: NoteStore) => Promise<Result>,
): Result | undefined {
  const store = useNoteStore();
  const [result, setResult] = useState<Result>();
  const load = useEffectEvent(() => query(store).then(setResult, reportFailedRead));
  const [reload] = useState(() => coalesced(load));

  useEffect(() => store.subscribe(reload), [store, reload]);
  // biome-ignore lint/correctness/useExhaustiveDependencies: the key stands for the query
  useEffect(reload, [key, reload]);
  return result;
}
