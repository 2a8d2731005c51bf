import { CommonActions, type LinkingOptions, StackActions } from "@react-navigation/native";
import { Linking } from "react-native";
import type { Routes } from "@/lib/routes";
import { isShareUrl } from "@/platform/share";

type LinkAction = ReturnType<NonNullable<LinkingOptions<Routes>["getActionFromState"]>>;

/** A link fills a form or opens a screen. None saves or deletes. */
export const links: LinkingOptions<Routes> = {
  prefixes: ["notecapture://"],
  // The default gives up after 150 ms, so a busy start would drop the link and show the list.
  getInitialURL: () => Linking.getInitialURL(),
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
      Problems: "settings/problems",
    },
  },
  // A link opens its screen on top. The default would close open forms, or replace a share's text.
  getActionFromState({ routes }) {
    const { name = "Notes", params } = routes.at(-1) ?? {};
    const action =
      name === "Share"
        ? StackActions.push(name, params)
        : CommonActions.navigate(name, params, { pop: name === "Notes" || name === "Edit" });
    return action as LinkAction;
  },
};
