// In JavaScript, because Expo compiles a plugin's own file and not what that file imports.
const { homedir } = require("node:os");
const { join } = require("node:path");

const folder = join(homedir(), ".note-capture-review");

/** The key that signs this person's Android builds. It lives outside every checkout. */
exports.personalKey = {
  folder,
  keystore: join(folder, "android.keystore"),
  passwordFile: join(folder, "android.password"),
  alias: "personal",
};
