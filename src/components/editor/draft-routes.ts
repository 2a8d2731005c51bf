import { CommonActions, type NavigationState, type Route } from "@react-navigation/native";
import type { Draft } from "@/core/capture/drafts";

type FormRoute = Pick<Route<string>, "name"> & {
  params?: { id?: string; draftId?: string; comment?: boolean };
};
type Rearrangement = (state: NavigationState) => CommonActions.Action;
type FormOf = Pick<Draft, "kind" | "id">;

function routeFor({ kind, id }: FormOf): FormRoute {
  if (kind === "edit") return { name: "Edit", params: { id } };
  return { name: kind === "new" ? "New" : "Share", params: { draftId: id } };
}

function draftIdOf({ name, params }: FormRoute): string | undefined {
  return name === "Edit" ? params?.id : params?.draftId;
}

export function draftsWithForms({ routes }: NavigationState): string[] {
  return (routes as FormRoute[]).flatMap((route) => draftIdOf(route) ?? []);
}

function resetTo(state: NavigationState, routes: FormRoute[]): CommonActions.Action {
  return CommonActions.reset({ ...state, index: routes.length - 1, routes } as NavigationState);
}

/**
 * Opens a draft's form on top. An older form for it closes, since two would share one draft, and
 * every other screen stays where it is. With `comment`, the caret starts on a comment line.
 */
export function showForm(draft: FormOf, options?: { comment: boolean }): Rearrangement {
  return (state) => {
    const routes = state.routes as FormRoute[];
    const older = routes.find((route) => draftIdOf(route) === draft.id);
    if (older === routes.at(-1)) return CommonActions.reset(state);
    const { name, params } = older ?? routeFor(draft);
    const others = routes.filter((route) => route !== older);
    return resetTo(state, [...others, { name, params: { ...params, ...options } }]);
  };
}

/**
 * For a start: puts the latest draft's form above the list, and below whatever a link opened.
 * The list shows the other drafts as waiting.
 */
export function reopenLatest(drafts: Draft[]): Rearrangement {
  return (state) => {
    const latest = drafts.at(-1);
    const [list, ...linked] = state.routes as FormRoute[];
    // Reloading a form's page has opened its draft already.
    const reloaded = linked.some((route) => drafts.some(({ id }) => id === draftIdOf(route)));
    if (!list || !latest || reloaded) return CommonActions.reset(state);
    // An unfinished note takes the place of an empty editor.
    const kept = linked.filter(({ name }) => !(latest.kind === "new" && name === "New"));
    return resetTo(state, [list, routeFor(latest), ...kept]);
  };
}
