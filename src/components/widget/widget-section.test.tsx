import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { loadSettings } from "@/platform/settings-storage";
import { renderApp, tap, withLibrary } from "../../../test/support/render-app";

test("the widget's three settings are stored", async () => {
  const idea = await withLibrary(({ addType }) => addType("Idea"));
  await renderApp("notecapture://settings");
  for (const [row, choice] of [
    ["Widget shows", "Latest note"],
    ["Only this type", "Idea"],
    ["Refresh every", "180 minutes"],
  ]) {
    await tap(row);
    await tap(choice, "radio");
  }
  expect(await loadSettings()).toMatchObject({
    widgetMode: "latest",
    widgetTypeId: idea.id,
    widgetRefreshMin: 180,
  });
});

test("elsewhere than on Android, Settings says that there is no widget", async () => {
  await renderApp();
  const platform = jest.replaceProperty(Platform, "OS", "ios");
  await tap("Settings");
  platform.restore();
  expect(screen.getByText("The home-screen widget is only on Android.")).toBeTruthy();
  expect(screen.queryByText("Refresh every")).toBeNull();
});
