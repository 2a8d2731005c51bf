// The native half of expo-mail-composer, as it works on Android.
let hasMailApp = true;
let drafts = [];

export const mailComposerModule = {
  isAvailableAsync: async () => hasMailApp,
  async composeAsync(options) {
    if (!hasMailApp) throw new Error("Index -1 out of bounds for length 0");
    drafts.push(options);
    return { status: "sent" };
  },
};

export const composedMail = () => drafts;

export function resetMail({ installed = true } = {}) {
  hasMailApp = installed;
  drafts = [];
}
