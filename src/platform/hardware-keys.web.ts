import type * as phone from "./hardware-keys";

/** Safari ends a composition before its last keydown, which then has only this code to show. */
const INPUT_METHOD_KEY_CODE = 229;

export const onFormKey: typeof phone.onFormKey = (listener) => {
  function onKeyDown(event: KeyboardEvent): void {
    if (event.isComposing || event.keyCode === INPUT_METHOD_KEY_CODE) return;
    const saves = event.key === "Enter" && (event.ctrlKey || event.metaKey);
    if (saves) event.preventDefault();
    if (event.repeat) return;
    if (saves) listener("save");
    else if (event.key === "Escape") listener("cancel");
  }
  // Capturing, because React Native Web's TextInput stops its key events from bubbling.
  window.addEventListener("keydown", onKeyDown, true);
  return () => window.removeEventListener("keydown", onKeyDown, true);
};
