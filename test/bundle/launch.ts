// Starts a bundle in a context that has only the language, and what Hermes and React Native add.
import { readFileSync } from "node:fs";
import { createContext, runInContext } from "node:vm";
import { expoGlobal } from "./expo-modules";
import { createFabric, measuring } from "./fabric";
import { nativeModules, quiet, reanimatedProxy, workletsProxy } from "./native-modules";

const ERROR_LEVEL = 3;
const LIKE_HERMES = readFileSync(require.resolve("../support/like-hermes.js"), "utf8");

/** One process of the app. After `end`, none of its timers or native calls comes back. */
function createProcess() {
  const global = createContext();
  const cleanUps = [];
  let isAlive = true;
  const whileAlive =
    (start) =>
    (run, delay, ...args) =>
      Number(start(() => isAlive && run(...args), delay).unref());
  const timeout = whileAlive(setTimeout);
  return {
    global,
    /** The app's context has an `Object` of its own, and some libraries take no other. */
    copyIn: (value) => runInContext("JSON", global).parse(JSON.stringify(value)),
    timers: {
      setTimeout: timeout,
      setInterval: whileAlive(setInterval),
      requestAnimationFrame: (run) => timeout(() => run(performance.now()), 16),
      clearTimeout,
      clearInterval,
      cancelAnimationFrame: clearTimeout,
    },
    /** Does native work in a later turn, as on another thread. */
    later: (work) => new Promise((resolve) => setImmediate(() => isAlive && resolve())).then(work),
    onEnd: (cleanUp) => cleanUps.push(cleanUp),
    end() {
      isAlive = false;
      for (const cleanUp of cleanUps) cleanUp();
    },
  };
}

/** `phone` is what outlives a process: its bundle, its storage and a share on its way in. */
export function launch(phone, link = null) {
  const app = createProcess();
  const { uiManager, root, send } = createFabric();
  const expo = expoGlobal(phone, app, link);
  const modules = nativeModules(phone, app, link);
  Object.assign(modules.NativeDOMCxx, measuring);
  const callable = {};
  const { global } = app;
  Object.assign(global, {
    ...app.timers,
    atob,
    btoa,
    TextEncoder: class {
      encode = (text) => runInContext("Uint8Array", global).from(Buffer.from(text));
    },
    HermesInternal: quiet({ hasPromise: () => true, useEngineQueue: () => true }),
    RN$Bridgeless: true,
    RN$registerCallableModule(name, load) {
      callable[name] = load;
    },
    nativeLoggingHook: (message, level) => level >= ERROR_LEVEL && phone.logError(message),
    nativePerformanceNow: () => performance.now(),
    nativeFabricUIManager: uiManager,
    nativeModuleProxy: modules,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => true,
    __workletsModuleProxy: workletsProxy(app),
    __reanimatedModuleProxy: reanimatedProxy,
    expo,
  });
  runInContext(LIKE_HERMES, global);
  phone.bundle.runInContext(global);
  global.RN$AppRegistry.runApplication("main", { rootTag: 1, initialProps: {}, fabric: true });

  const emit = (name, event) => callable.RCTDeviceEventEmitter().emit(name, event);
  return { root, send, emit, modules: expo.modules, end: app.end };
}
