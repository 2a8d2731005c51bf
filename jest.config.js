/** Packages that ship only ES modules, JSX or Flow, by the start of their name. */
const untranspiled = [
  "@expo",
  "@formatjs",
  "@gorhom",
  "@noble",
  "@react-native",
  "@react-navigation",
  "@rn-primitives",
  "@shopify/flash-list",
  "dom",
  "entities",
  "expo",
  "htmlparser2",
  "input-otp-native",
  "lucide-react-native",
  "nativewind",
  "p-limit",
  "react-error-boundary",
  "react-native",
  "standard-navigation",
  "uuid",
  "yocto-queue",
];

/** The screens that capture, share, filter and sort run on the iOS tree too. */
const alsoOnIos = ["editor", "find", "first-notes", "share"];

/**
 * @param {"android" | "ios"} platform
 * @param {string[]} presets
 */
function transformFor(platform, presets) {
  return {
    "\\.m?[jt]sx?$": ["<rootDir>/test/jest/babel-transformer.js", { platform, presets }],
    "\\.po$": "<rootDir>/test/jest/po-transformer.js",
  };
}

const shared = {
  modulePathIgnorePatterns: ["<rootDir>/(android|bench|dist|e2e|ios)/"],
  transformIgnorePatterns: [
    `/node_modules/(?!${untranspiled.join("|")})`,
    "/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/",
  ],
};

/**
 * React Native's tree as it is on that platform, with the native modules faked.
 * @param {"android" | "ios"} platform
 */
function phoneTree(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    ...shared,
    displayName: platform,
    resolver: "react-native-worklets/jest/resolver.js",
    transform: {
      // Metro swaps in the components that take `className`; here Babel has to.
      ...transformFor(platform, ["nativewind/babel"]),
      "\\.(png|svg|xml)$": "jest-expo/src/preset/assetFileTransformer.js",
    },
    moduleNameMapper: {
      "/global\\.css$": "<rootDir>/test/jest/styles.ts",
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
      ...preset.moduleNameMapper,
    },
    globalSetup: "<rootDir>/test/jest/compile-styles.js",
    setupFiles: [
      ...preset.setupFiles,
      "<rootDir>/test/jest/sqlite-errors.ts",
      "<rootDir>/test/support/like-hermes.js",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/jest/setup-phone.ts"],
  };
}

/** @type {import("jest").Config} */
module.exports = {
  // The first render of the whole app loads React Native, which is slow on a small machine.
  testTimeout: 120_000,
  // The default leaves a core idle, which is half of a small machine.
  maxWorkers: Math.min(require("node:os").availableParallelism(), 8),
  testSequencer: "<rootDir>/test/jest/sequencer.js",
  projects: [
    {
      ...shared,
      displayName: "core",
      testEnvironment: "node",
      testMatch: ["<rootDir>/{src,scripts,plugins,test}/**/*.test.ts"],
      transform: transformFor("android", []),
      moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
      setupFiles: ["<rootDir>/test/jest/sqlite-errors.ts"],
    },
    {
      ...phoneTree("android"),
      testMatch: ["<rootDir>/{src,test}/**/*.test.tsx", "!**/*.ios.test.tsx"],
    },
    {
      ...phoneTree("ios"),
      testMatch: [...alsoOnIos, "*.ios"].map((name) => `<rootDir>/test/screens/${name}.test.tsx`),
    },
  ],
};
