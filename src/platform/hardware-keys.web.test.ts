import { onFormKey } from "./hardware-keys.web";

beforeAll(() => {
  globalThis.window = new EventTarget();
});

function press(key) {
  const heard = [];
  const stop = onFormKey((formKey) => heard.push(formKey));
  const event = Object.assign(new Event("keydown", { cancelable: true }), key);
  window.dispatchEvent(event);
  stop();
  return [heard, event.defaultPrevented];
}

test.each([
  [{ key: "Enter", ctrlKey: true }, ["save"], true],
  [{ key: "Enter", metaKey: true }, ["save"], true],
  [{ key: "Enter", ctrlKey: true, repeat: true }, [], true],
  [{ key: "Escape" }, ["cancel"], false],
  [{ key: "Enter" }, [], false],
  [{ key: "Escape", isComposing: true }, [], false],
  [{ key: "Enter", metaKey: true, keyCode: 229 }, [], false],
])("%j gives %j", (key, heard, prevented) => {
  expect(press(key)).toEqual([heard, prevented]);
});
