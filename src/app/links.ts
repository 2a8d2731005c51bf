import {
  CommonActions,
  createNavigationContainerRef,
  type LinkingOptions,
  StackActions,
} from "@react-navigation/native";
import { Linking } from "react-native";
import { showForm } from "@/components/editor/draft-routes";
import type { Routes } from "@/lib/routes";
import { isShareUrl } from "@/platform/share";

type LinkAction = ReturnType<NonNullable<LinkingOptions<Routes>["getActionFromState"]>>;

export const navigation = createNavigationContainerRef<Routes>();

function actionFor(name: string, params?: { id?: string }): unknown {
  if (name === "Share") return StackActions.push(name, params);
  const state = navigation.getRootState();
  if (name === "Edit" && params?.id && state)
    return showForm({ kind: "edit", id: params.id })(state);
  // Another note gets a screen of its own, which a late command of the first cannot close.
  const shown = navigation.getCurrentRoute();
  if (name === "Note" && shown?.name === name && shown.params.id !== params?.id) {
    return StackActions.replace(name, params);
  }
  return CommonActions.navigate(name, params, { pop: name === "Notes" });
}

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
      Read: "read",
      Review: "review",
      Sync: "sync",
      Settings: "settings",
      Types: "settings/types",
      Sources: "settings/sources",
      Deleted: "settings/deleted",
      Conflicts: "settings/conflicts",
      BringIn: "settings/bring-in",
      Problems: "settings/problems",
    },
  },
  // A link opens its screen on top. The default would close open forms, or replace a share's text.
  getActionFromState({ routes }) {
    const { name = "Notes", params } = routes.at(-1) ?? {};
    return actionFor(name, params) as LinkAction;
  },
};
