import { screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Linking } from "react-native";
import { composedMail, resetMail } from "../native/mail-composer";
import { renderApp, tap } from "../support/render-app";

jest.mock(
  "expo-mail-composer/build/ExpoMailComposer",
  () => require("../native/mail-composer").mailComposerModule,
);
jest.mock("expo-constants", () => ({ expoConfig: { version: "1.2.3" } }));

const SUBJECT = "Feedback on Note Capture Review 1.2.3";

function configure(feedbackRecipient) {
  Constants.expoConfig.extra = { feedbackRecipient };
}

beforeEach(async () => {
  resetMail();
  configure("");
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(true);
  await renderApp("notecapture://settings");
});

test("Settings gives the version, the licence and the privacy promise, and no empty Conflicts", () => {
  expect(screen.queryByText("Conflicts")).toBeNull();
  expect(screen.getByText("Version 1.2.3")).toBeOnTheScreen();
  expect(screen.getByText(/MIT licence/)).toBeOnTheScreen();
  expect(screen.getByText(/nothing collected/)).toBeOnTheScreen();
});

test("Feedback opens the composer with the subject and version, and no recipient until one is set", async () => {
  await tap("Feedback");
  configure("makers@example.org");
  await tap("Feedback");
  const draft = { subject: SUBJECT, body: "\n\nVersion 1.2.3" };
  expect(composedMail()).toEqual([
    { ...draft, recipients: [] },
    { ...draft, recipients: ["makers@example.org"] },
  ]);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test("without a composer, Feedback opens a mailto link", async () => {
  resetMail({ installed: false });
  await tap("Feedback");
  expect(Linking.openURL).toHaveBeenCalledWith(
    `mailto:?subject=${SUBJECT.replaceAll(" ", "%20")}&body=%0D%0A%0D%0AVersion%201.2.3`,
  );
});

test("Feedback says so when no mail app opens", async () => {
  resetMail({ installed: false });
  jest.mocked(Linking.openURL).mockRejectedValue(new Error("No Activity found to handle Intent"));
  await tap("Feedback");
  expect(screen.getByText(/^No mail app could be opened/)).toBeOnTheScreen();
});
