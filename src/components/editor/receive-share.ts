import type { Draft } from "@/core/capture/drafts";
import type { SharedText } from "@/core/capture/shared-text";
import { shareDraft } from "@/core/capture/starting-drafts";
import { draftStore, lastUsedType } from "@/stores/drafts-store";

/** Stores a share as a draft. Its form is drawn only afterwards, since drawing takes far longer. */
export async function receiveShare(shared: SharedText): Promise<Draft> {
  const draft = shareDraft(draftStore().newId(), shared, lastUsedType());
  await draftStore().keep(draft);
  return draft;
}
