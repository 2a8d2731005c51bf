// The native half of React Native's Linking, and of expo-linking.
import { Linking } from "react-native";

const listeners = new Set<(event: { url: string }) => void>();
let latestLink: string | null = null;

export const expoLinkingModule = {
  getLinkingURL: () => latestLink,
  createURL: () => "notecapture://",
};

jest.mocked(Linking.addEventListener).mockImplementation((_event, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

/** The link that starts the app. Android gives it only once the activity is up, which can be late. */
export function setInitialLink(url: string | null, delay = 0) {
  latestLink = url;
  const later = () => new Promise((resolve) => setTimeout(resolve, delay, url));
  jest.mocked(Linking.getInitialURL).mockImplementation(delay > 0 ? later : async () => url);
}

/** A link that reaches a running app. It is lost if nobody listens. */
export function sendLink(url: string) {
  latestLink = url;
  for (const listener of listeners) listener({ url });
}
