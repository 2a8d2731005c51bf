import { type NativeModule, requireOptionalNativeModule } from "expo";

export type FormKey = "save" | "cancel";

declare class AndroidCaptureModule extends NativeModule<{
  onForeground(): void;
  onFormKey(event: { key: FormKey }): void;
}> {
  /** The name of the app that sent the latest share. */
  getSender(): string | null;
  /** Whether this app sent it, from one of its own fields or its own Share button. */
  isOwnShare(): boolean;
  moveTaskToBack(): Promise<boolean | null>;
}

/** The local module in modules/android-capture. Null on iOS and in a build without it. */
export const androidCapture = requireOptionalNativeModule<AndroidCaptureModule>("AndroidCapture");
