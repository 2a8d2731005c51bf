// The native half of react-native-android-widget: a home screen that keeps the trees it is given.
import { AppRegistry, NativeModules } from "react-native";

const WIDGET_NAME = require("../../app.json").expo.plugins.find(
  ([name]) => name === "react-native-android-widget",
)[1].widgets[0].name;

const placed = new Map();
let taskProvider = null;
let isBroken = false;

// Only native code can reach a headless task once it is registered.
AppRegistry.registerHeadlessTask = (_name, provider) => {
  taskProvider = provider;
};

NativeModules.AndroidWidget = {
  async getWidgetInfo(name: string) {
    if (isBroken) throw new Error("The widget service is gone.");
    return name === WIDGET_NAME ? [...placed.values()].map(({ info }) => info) : [];
  },
  drawWidgetById(trees, _name: string, id: number) {
    // Only plain data crosses to the native side.
    if (placed.has(id)) placed.get(id).trees = JSON.parse(JSON.stringify(trees));
  },
};

const runTask = (id: number, widgetAction: string, more = {}) =>
  taskProvider()({ ...placed.get(id).info, widgetAction, ...more });

/** Puts a widget on the home screen, and gives its id. Sizes are in dp. */
export async function placeWidget({ width = 320, height = 200 } = {}) {
  const widgetId = placed.size + 1;
  placed.set(widgetId, { info: { widgetName: WIDGET_NAME, widgetId, width, height } });
  await runTask(widgetId, "WIDGET_ADDED");
  return widgetId;
}

/** Android's update, which comes for each widget about every 30 minutes. */
export async function tickWidgets() {
  await Promise.all([...placed.keys()].map((id) => runTask(id, "WIDGET_UPDATE")));
}

export const widgetTree = (id: number, scheme = "light") => placed.get(id).trees[scheme];

const flatten = (node) => [node.props, ...(node.children ?? []).flatMap(flatten)];

/** The props of every part that is drawn, outermost first. */
export const widgetParts = (id: number, scheme = "light") => flatten(widgetTree(id, scheme));

export const widgetTexts = (id: number) => widgetParts(id).flatMap(({ text }) => text ?? []);

/** Taps the part with this label. Gives the link if it opens one, which runs no task. */
export async function tapWidget(id: number, label: string) {
  const { clickAction, clickActionData } = widgetParts(id).find(
    (part) => part.clickAction && part.accessibilityLabel === label,
  );
  if (clickAction === "OPEN_URI") return clickActionData.uri;
  await runTask(id, "WIDGET_CLICK", {
    clickAction,
    clickActionData: JSON.stringify(clickActionData),
  });
}

export function breakWidgets(broken = true) {
  isBroken = broken;
}

export function resetWidgets() {
  placed.clear();
  isBroken = false;
}
