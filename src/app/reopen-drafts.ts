import type { NavigationContainerRef, Route } from "@react-navigation/native";
import type { Draft } from "@/core/capture/drafts";
import type { Routes } from "@/lib/routes";

type Opened = Pick<Route<string>, "name" | "params">;

function routeFor({ kind, id }: Draft): Opened {
  if (kind === "edit") return { name: "Edit", params: { id } };
  return { name: kind === "new" ? "New" : "Share", params: { draftId: id } };
}

/** Whether a link opened an empty form, as reloading a form's page does, where `draft` belongs. */
function standsFor(linked: Opened, draft: Draft): boolean {
  const { id, text, title, url } = (linked.params ?? {}) as Record<string, unknown>;
  if (linked.name !== routeFor(draft).name) return false;
  return draft.kind === "edit" ? id === draft.id : !(text || title || url);
}

/** Puts the forms of unsaved drafts above the list, and below whatever a link opened. */
export function reopenDrafts(navigation: NavigationContainerRef<Routes>, drafts: Draft[]): void {
  const [list, ...linked] = navigation.getRootState()?.routes ?? [];
  if (!list || drafts.length === 0) return;
  const others = linked.filter((route) => !drafts.some((draft) => standsFor(route, draft)));
  const routes = [list, ...drafts.map(routeFor), ...others] as Opened[];
  navigation.reset({ index: routes.length - 1, routes });
}
