import AsyncStorage from "@react-native-async-storage/async-storage";
import pLimit from "p-limit";
import { requestWidgetUpdate } from "react-native-android-widget";
import { parseSnapshot, type Snapshot } from "@/core/widget/snapshot";
import { WARM_PALETTES } from "@/lib/palette";
import { recordProblem } from "@/platform/problem-log";
import { NoteWidget } from "./note-widget";

const KEY = "widget-snapshot";

type Revise = (previous: Snapshot) => Snapshot | Promise<Snapshot>;

const inTurn = pLimit(1);

function recordFailure(error: unknown): void {
  recordProblem("update the widget", error);
}

function draw(snapshot: Snapshot): Promise<void> {
  return requestWidgetUpdate({
    // As in app.json.
    widgetName: "Note",
    renderWidget: ({ height }) => ({
      light: <NoteWidget snapshot={snapshot} height={height} palette={WARM_PALETTES.light} />,
      dark: <NoteWidget snapshot={snapshot} height={height} palette={WARM_PALETTES.dark} />,
    }),
  });
}

async function store(snapshot: Snapshot): Promise<void> {
  // The old one may hold a note that has since been deleted.
  await AsyncStorage.setItem(KEY, JSON.stringify(snapshot)).catch((error: unknown) => {
    recordFailure(error);
    return AsyncStorage.removeItem(KEY);
  });
}

async function apply(revise: Revise): Promise<void> {
  const snapshot = await revise(parseSnapshot(await AsyncStorage.getItem(KEY).catch(() => null)));
  await Promise.all([store(snapshot).catch(recordFailure), draw(snapshot).catch(recordFailure)]);
}

/**
 * Revises the snapshot and draws every placed widget from it. Updates take turns, or a tick could
 * write back a note that the app had just removed. It never rejects: the next change tries again.
 */
export function updateWidget(revise: Revise): Promise<void> {
  return inTurn(apply, revise).catch(recordFailure);
}
