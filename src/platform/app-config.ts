import Constants from "expo-constants";

export function appVersion(): string {
  return Constants.expoConfig?.version ?? "";
}

/** `extra.feedbackRecipient` in app.json, empty until the makers set it. */
export function feedbackRecipient(): string {
  return Constants.expoConfig?.extra?.feedbackRecipient ?? "";
}
