// Stands in for the native modules of React Native and of the libraries that are not Expo's.
import { WINDOW } from "./fabric";

/** A module whose other methods all do nothing. */
export const quiet = (members = {}) =>
  new Proxy(members, { get: (_, name) => (name in members ? members[name] : () => {}) });

/** Animations run on a second JavaScript runtime, which is left out: none of them ever moves. */
export const workletsProxy = (app) =>
  new Proxy(
    {},
    { get: (_, name) => () => (name.startsWith("create") ? app.copyIn({}) : undefined) },
  );

/** With this flag, a shared value is read without asking that runtime. */
export const reanimatedProxy = quiet({
  getStaticFeatureFlag: (name) => name === "USE_SYNCHRONIZABLE_FOR_MUTABLES",
});

export function nativeModules({ platform, settings, logError }, app, link) {
  const withConstants = (constants) => quiet({ getConstants: () => app.copyIn(constants) });
  const window = { ...WINDOW, scale: 1, fontScale: 1 };
  const insets = { top: 24, right: 0, bottom: 24, left: 0 };
  const linking = quiet({ getInitialURL: async () => link });
  const answer = (done, ...results) => setImmediate(done, ...results);
  const no = (done) => answer(done, false);
  return {
    PlatformConstants: withConstants({
      reactNativeVersion: { major: 0, minor: 86, patch: 0 },
      ...(platform === "ios" ? { osVersion: "27.0" } : { Version: 36 }),
    }),
    DeviceInfo: withConstants({ Dimensions: { window, screen: window } }),
    SourceCode: withConstants({ scriptURL: "file:///main.jsbundle" }),
    AppState: withConstants({ initialAppState: "active" }),
    Appearance: quiet({ getColorScheme: () => "light" }),
    I18nManager: withConstants({ isRTL: false }),
    StatusBarManager: withConstants({ HEIGHT: insets.top }),
    ExceptionsManager: quiet({ reportException: ({ message }) => logError(message) }),
    NativeMicrotasksCxx: { queueMicrotask },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (run) => setImmediate(run),
      cancelIdleCallback: clearImmediate,
    },
    NativePerformanceCxx: quiet({
      now: () => performance.now(),
      getSupportedPerformanceEntryTypes: () => [],
    }),
    NativeReactNativeFeatureFlagsCxx: quiet(),
    NativeDOMCxx: quiet({ linkRootNode: () => ({}) }),
    ...(platform === "ios"
      ? {
          LinkingManager: linking,
          AccessibilityManager: quiet({ getCurrentVoiceOverState: no }),
          KeyboardObserver: quiet(),
          NativeAnimatedTurboModule: quiet(),
        }
      : {
          IntentAndroid: linking,
          AccessibilityInfo: quiet({ isTouchExplorationEnabled: no }),
          AndroidWidget: quiet({ getWidgetInfo: async () => [] }),
          DeviceEventManager: quiet(),
          SoundManager: quiet(),
          NativeAnimatedModule: quiet(),
        }),
    ImageLoader: quiet(),
    KeyboardController: withConstants({}),
    RNGestureHandlerModule: quiet({ install: () => true }),
    ReanimatedModule: quiet({ installTurboModule: () => true }),
    WorkletsModule: quiet(),
    RNCSafeAreaContext: withConstants({
      initialWindowMetrics: { insets, frame: { x: 0, y: 0, ...WINDOW } },
    }),
    RNCAsyncStorage: {
      multiGet: (keys, done) =>
        answer(
          done,
          null,
          keys.map((key) => [key, settings.get(key) ?? null]),
        ),
      multiSet(pairs, done) {
        for (const [key, value] of pairs) settings.set(key, value);
        // What the app catches, it records for its About screen and does not log.
        if (settings.has("problems")) logError(settings.get("problems"));
        answer(done);
      },
      multiRemove(keys, done) {
        for (const key of keys) settings.delete(key);
        answer(done);
      },
    },
  };
}
