import { getActionFromState, type LinkingOptions, StackActions } from "@react-navigation/native";
import type { Routes } from "@/lib/routes";
import { isShareUrl } from "@/platform/share";

/** A link fills a form or opens a screen. None saves or deletes. */
export const links: LinkingOptions<Routes> = {
  prefixes: ["notecapture://"],
  filter: (url) => !isShareUrl(url),
  config: {
    initialRouteName: "Notes",
    screens: {
      Notes: "",
      New: "new",
      Edit: "note/:id/edit",
      Share: "share",
      Note: "note/:id",
      Review: "review",
      Sync: "sync",
      Settings: "settings",
      Types: "settings/types",
      Sources: "settings/sources",
      Deleted: "settings/deleted",
    },
  },
  getActionFromState(state, config) {
    const route = state.routes.at(-1);
    if (route?.name !== "Share") return getActionFromState(state, config);
    // Navigating would replace the text of a share that is open already.
    return StackActions.push(route.name, route.params) as unknown as ReturnType<
      typeof getActionFromState
    >;
  },
};
