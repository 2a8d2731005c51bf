import { androidCapture, type FormKey } from "./android-capture";

/** Ctrl or Meta with Enter, and Escape. iOS gives React Native neither, so there it never fires. */
export function onFormKey(listener: (key: FormKey) => void): () => void {
  const subscription = androidCapture?.addListener("onFormKey", ({ key }) => listener(key));
  return () => subscription?.remove();
}
