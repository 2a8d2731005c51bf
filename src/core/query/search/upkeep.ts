import { coalesced } from "../../coalesced";
import { followLibrary } from "../../library/follow";
import type { Library } from "../../library/library";
import { BlockIndex, indexSome } from "./block-index";

/**
 * Brings what search derives from the notes up to date, in short steps between which other work
 * has its turn. Search is exact without it, only slower.
 */
export async function prepareSearch(
  store: Library,
  isWanted: () => boolean = () => true,
): Promise<void> {
  await store.refold();
  while (isWanted() && (await store.read((sql) => BlockIndex.of(sql).loadSome())));
  if (!isWanted()) return;
  let sections = await store.read((sql) => BlockIndex.of(sql).sectionsWithoutBits());
  while (isWanted() && sections.length > 0) {
    sections = await store.write(({ sql }) => indexSome(sql, sections));
  }
}

/** Long enough for the screen to be drawn first, after a start or a change. */
const DELAY_MS = 700;

/** Prepares search shortly after the start and after each change. Gives the function that stops. */
export function keepSearchPrepared(store: Library, onError: (error: unknown) => void): () => void {
  let stopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const prepare = coalesced(() =>
    prepareSearch(store, () => !stopped).catch((error) => {
      if (!stopped) onError(error);
    }),
  );
  const following = followLibrary(store, async () => {
    clearTimeout(timer);
    timer = setTimeout(prepare, DELAY_MS);
  });
  return () => {
    stopped = true;
    clearTimeout(timer);
    following.stop();
  };
}
