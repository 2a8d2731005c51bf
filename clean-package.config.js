const { dependencies } = require("./package.json");

// The tarball holds the finished browser build, so its manifest needs only the file server. The
// app's libraries stay under `dependencies` in the checkout, where Expo looks for them.
module.exports = {
  remove: ["main", "scripts.prepare", "devDependencies"],
  replace: { dependencies: { sirv: dependencies.sirv } },
};
