// Reads and touches the views of a running bundle, by the names that a screen reader gives them.
import { deepEqual, ok } from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";
import { descendants } from "./fabric";

const PATIENCE = 20_000;

const textOf = (view) =>
  descendants(view)
    .flatMap(({ name, props }) => (name === "RCTRawText" ? props.text : []))
    .join("");

const canBeTapped = ({ props }) =>
  ["button", "checkbox", "radio"].includes(props.role) && !props.accessibilityState?.disabled;

/** Tries until the assertions in `check` hold, and gives its result. */
export async function eventually(check) {
  const deadline = Date.now() + PATIENCE;
  for (;;) {
    try {
      return check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
    await sleep(10);
  }
}

export function screenOf({ root, send }) {
  /** The screen on top. Those below it keep their views. */
  const top = () =>
    descendants(root).findLast(({ name }) => /^RNS(Modal)?Screen$/.test(name)) ?? root;
  const views = () => descendants(top());
  const withTestId = (id) => views().filter(({ props }) => props.testID === id);

  const find = (name, isWanted) =>
    eventually(() => {
      const view = views().find((each) => {
        const label = isWanted(each) && (each.props.accessibilityLabel ?? textOf(each));
        return typeof name === "string" ? label === name : label && name.test(label);
      });
      ok(view, `Found no "${name}" on a screen that reads: ${textOf(top())}`);
      return view;
    });
  const field = (name) => find(name, (view) => view.name.includes("TextInput"));

  /** Finds a control, and gives the function that taps it. */
  async function aimAt(name) {
    const view = await find(name, canBeTapped);
    // With no place, as from a screen reader: two quick taps in one place count as a double tap.
    const touch = { pageX: 0, pageY: 0, identifier: 0, target: view.tag, timestamp: Date.now() };
    return () => {
      send(view, "topTouchStart", { ...touch, touches: [touch], changedTouches: [touch] });
      send(view, "topTouchEnd", { ...touch, touches: [], changedTouches: [touch] });
    };
  }

  async function type(name, text) {
    const view = await field(name);
    send(view, "topChange", { text, eventCount: (view.props.mostRecentEventCount ?? 0) + 1 });
  }

  /** The list reuses its rows, so their order is that of their places and not of the tree. */
  function cards() {
    const rows = views().filter(({ props }) => props.position === "absolute" && "top" in props);
    const placeOf = (card) => rows.findLast((row) => descendants(row).includes(card)).props.top;
    return withTestId("note-card").sort((a, b) => placeOf(a) - placeOf(b));
  }

  return {
    aimAt,
    tap: async (name) => (await aimAt(name))(),
    type,
    valueOf: async (name) => (await field(name)).props.text,
    showsText: (testId, text) =>
      eventually(() => deepEqual(withTestId(testId).map(textOf), [text])),
    /** Exactly these cards, from the top, each known by the start of its text. */
    showsCards: (...starts) =>
      eventually(() => {
        const shown = cards().map((card, index) => textOf(card).slice(0, starts[index]?.length));
        deepEqual(shown, starts);
      }),
    reads: (text) =>
      eventually(() => ok(textOf(root).includes(text), `No "${text}" in: ${textOf(root)}`)),
  };
}
