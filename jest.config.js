const { watchPlugins: _, ...androidPreset } = require("jest-expo/android/jest-preset");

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

/** @param {string[]} presets */
function transformWith(presets) {
  const caller = {
    name: "metro",
    bundler: "jest",
    platform: "android",
    supportsReactCompiler: true,
  };
  return {
    "\\.m?[jt]sx?$": ["babel-jest", { caller, presets }],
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

/** @type {import("jest").Config} */
module.exports = {
  // The first render of the whole app loads React Native, which is slow on a small machine.
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: "core",
      testEnvironment: "node",
      testMatch: ["<rootDir>/{src,scripts,plugins,test}/**/*.test.ts"],
      transform: transformWith([]),
      moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
      setupFiles: ["<rootDir>/test/jest/sqlite-errors.ts"],
    },
    {
      ...androidPreset,
      ...shared,
      displayName: "android",
      testMatch: ["<rootDir>/{src,test}/**/*.test.tsx"],
      resolver: "react-native-worklets/jest/resolver.js",
      transform: {
        // Metro swaps in the components that take `className`; here Babel has to.
        ...transformWith(["nativewind/babel"]),
        "\\.(png|svg|xml)$": "jest-expo/src/preset/assetFileTransformer.js",
      },
      moduleNameMapper: {
        "/global\\.css$": "<rootDir>/test/jest/styles.ts",
        "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
        ...androidPreset.moduleNameMapper,
      },
      globalSetup: "<rootDir>/test/jest/compile-styles.js",
      setupFiles: [...androidPreset.setupFiles, "<rootDir>/test/jest/sqlite-errors.ts"],
      setupFilesAfterEnv: ["<rootDir>/test/jest/setup-android.ts"],
    },
  ],
};
