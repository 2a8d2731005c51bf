import type { NavigationContainerRef, Route } from "@react-navigation/native";
import type { Draft } from "@/core/capture/drafts";
import type { Routes } from "@/lib/routes";

type Opened = Pick<Route<string>, "name"> & { params?: { id?: string; draftId?: string } };

function routeFor({ kind, id }: Draft): Opened {
  if (kind === "edit") return { name: "Edit", params: { id } };
  return { name: kind === "new" ? "New" : "Share", params: { draftId: id } };
}

function draftIdOf({ name, params }: Opened): string | undefined {
  return name === "Edit" ? params?.id : params?.draftId;
}

/** Puts the forms of unsaved drafts above the list, and below whatever a link opened. */
export function reopenDrafts(navigation: NavigationContainerRef<Routes>, drafts: Draft[]): void {
  const [list, ...linked] = (navigation.getRootState()?.routes ?? []) as Opened[];
  // Reloading a form's page has opened its draft already.
  const closed = drafts.filter(({ id }) => !linked.some((route) => draftIdOf(route) === id));
  if (!list || closed.length === 0) return;
  // An unfinished note takes the place of an empty editor.
  const resumes = closed.some(({ kind }) => kind === "new");
  const kept = linked.filter((route) => !(resumes && route.name === "New" && !draftIdOf(route)));
  const routes = [list, ...closed.map(routeFor), ...kept];
  navigation.reset({ index: routes.length - 1, routes });
}
