import { i18n } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { PixelRatio } from "react-native";
import { deleteNotes } from "@/core/notes/note-commands";
import { DEFAULT_SETTINGS } from "@/core/settings/settings";
import { activateLanguage } from "@/i18n/language";
import { WARM_PALETTES } from "@/lib/palette";
import { updateSettings, useSettings } from "@/stores/settings-store";
import {
  breakWidgets,
  placeWidget,
  resetWidgets,
  tapWidget,
  tickWidgets,
  widgetParts,
  widgetTexts,
  widgetTree,
} from "../../test/native/android-widget";
import { setDeviceLanguages } from "../../test/native/expo-localization";
import { openLibrary } from "../../test/support/library";
import { keepWidgetCurrent } from "./keep-current";
import { registerWidgetTask } from "./task";

const MINUTE = 60_000;
const settle = () => new Promise(setImmediate);
const shown = (widget) => widgetTexts(widget).at(-1);

let closeApp = () => {};

/** A running app with these notes, and a widget on the home screen. */
async function start(...bodies) {
  const library = await openLibrary();
  jest.spyOn(Date, "now").mockImplementation(() => library.clock.time);
  const notes = {};
  for (const body of bodies) notes[body] = await library.add(body);
  closeApp = keepWidgetCurrent(library.store);
  await settle();
  return { ...library, notes, widget: await placeWidget() };
}

beforeAll(registerWidgetTask);
beforeEach(() => {
  resetWidgets();
  useSettings.setState(DEFAULT_SETTINGS);
  activateLanguage("en");
  jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(1);
});
afterEach(() => closeApp());

test("check 12: deleting the note that the widget shows puts the other note there", async () => {
  const { store, notes, widget } = await start("low tide", "rye loaves");
  const [deleted, other] =
    shown(widget) === "low tide" ? ["low tide", "rye loaves"] : ["rye loaves", "low tide"];
  expect(shown(widget)).toBe(deleted);

  await deleteNotes(store, [notes[deleted].id]);
  await settle();
  expect(widgetTexts(widget)).toEqual(["No type", other]);

  // The task alone, with the app closed, draws the same.
  closeApp();
  await store.close();
  const second = await placeWidget();
  for (const scheme of ["light", "dark"]) {
    const { card, ink } = WARM_PALETTES[scheme];
    expect(widgetTree(second, scheme)).toMatchObject({
      type: "LinearLayoutWidget",
      props: {
        backgroundColor: card,
        clickAction: "OPEN_URI",
        clickActionData: { uri: `notecapture://note/${notes[other].id}` },
      },
      children: [
        { type: "LinearLayoutWidget" },
        { type: "TextWidget", props: { text: other, maxLines: 6, truncate: "END", color: ink } },
      ],
    });
  }
});

test("deleting the only note leaves the invitation, and no word of the note", async () => {
  const { store, notes, widget } = await start("low tide");
  await deleteNotes(store, [notes["low tide"].id]);
  await settle();
  expect(widgetTexts(widget)).toEqual(["Add your first note"]);
  expect(await tapWidget(widget, "Add your first note")).toBe("notecapture://new");
  expect(await AsyncStorage.getItem("widget-snapshot")).not.toContain("low tide");
});

test("a widget placed before the app ever ran invites a first note", async () => {
  expect(widgetTexts(await placeWidget())).toEqual(["Add your first note"]);
});

test("refresh shows another note on every widget, with the app closed", async () => {
  const { widget } = await start("low tide", "rye loaves");
  closeApp();
  const second = await placeWidget();
  const before = shown(widget);
  await tapWidget(second, "Show another note");
  expect([before, shown(widget)].sort()).toEqual(["low tide", "rye loaves"]);
  expect(shown(second)).toBe(shown(widget));
});

test("the mode and the type take effect at once", async () => {
  const { add, addType, widget } = await start("a", "b", "c", "d");
  const idea = await addType("Idea");
  updateSettings({ widgetTypeId: idea.id });
  await settle();
  expect(widgetTexts(widget)).toEqual(["No notes of this type yet"]);

  await add("typed", { type: idea.id });
  await add("newest");
  await settle();
  expect(widgetTexts(widget)).toEqual(["Idea", "typed"]);
  expect(widgetParts(widget).map((part) => part.backgroundColor)).toContain(idea.color);

  updateSettings({ widgetTypeId: null, widgetMode: "latest" });
  await settle();
  expect(shown(widget)).toBe("newest");
});

test("the interval takes effect, and two widgets' ticks count as one", async () => {
  const { clock, widget } = await start("low tide", "rye loaves");
  await placeWidget();
  updateSettings({ widgetRefreshMin: 180 });
  await settle();
  const first = shown(widget);
  const changed = [];
  for (let tick = 0; tick < 6; tick++) {
    clock.time += 30 * MINUTE;
    await tickWidgets();
    changed.push(shown(widget) !== first);
  }
  expect(changed).toEqual([false, false, false, false, false, true]);
});

test("a tick during a deletion cannot bring the note back", async () => {
  const { store, notes, widget } = await start("low tide");
  await Promise.all([deleteNotes(store, [notes["low tide"].id]), tickWidgets(), tickWidgets()]);
  await settle();
  await tickWidgets();
  expect(widgetTexts(widget)).toEqual(["Add your first note"]);
});

test("a failed drawing fails no save, and the next tick catches up", async () => {
  const { add, bodies, widget } = await start();
  breakWidgets();
  await add("low tide");
  await settle();
  expect(await bodies()).toEqual(["low tide"]);
  breakWidgets(false);
  await tickWidgets();
  expect(shown(widget)).toBe("low tide");
});

test("with storage full, a deleted note still leaves for good", async () => {
  const { store, notes, widget } = await start("low tide");
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("database or disk is full"));
  await deleteNotes(store, [notes["low tide"].id]);
  await settle();
  expect(shown(widget)).toBe("Add your first note");
  await tickWidgets();
  expect(shown(widget)).toBe("Add your first note");
});

test("a burst of changes takes two snapshots at most", async () => {
  const { add } = await start();
  jest.mocked(AsyncStorage.setItem).mockClear();
  await Promise.all(Array.from({ length: 50 }, (_, index) => add(`note ${index}`)));
  await settle();
  expect(jest.mocked(AsyncStorage.setItem).mock.calls.length).toBeLessThanOrEqual(2);
  expect(JSON.parse(await AsyncStorage.getItem("widget-snapshot")).notes).toHaveLength(50);
});

test("a short widget, or large text, draws only the lines that fit", async () => {
  await start("low tide");
  const lines = async (height) => widgetParts(await placeWidget({ height })).at(-1).maxLines;
  expect([await lines(110), await lines(400)]).toEqual([2, 6]);
  jest.mocked(PixelRatio.getFontScale).mockReturnValue(2);
  expect([await lines(60), await lines(200)]).toEqual([1, 3]);
});

test("the task speaks the device's language with no screen open", async () => {
  i18n.load("zh-Hans", { [msg`Add your first note`.id]: "添加第一条笔记" });
  setDeviceLanguages("zh-Hans-CN");
  expect(shown(await placeWidget())).toBe("添加第一条笔记");
});
