// Stands in for the native halves of Expo's modules. SQLite is real.
import { randomFillSync, randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import Database from "better-sqlite3";
import appConfig from "../../app.json";

class Emitter extends EventEmitter {
  addListener(name, listener) {
    this.on(name, listener);
    return { remove: () => this.off(name, listener) };
  }
}

const expoModule = (members = {}) => Object.assign(new Emitter(), members);

function sqliteModule({ folder }, app) {
  class NativeDatabase {
    constructor(path) {
      this.sql = new Database(path);
      // better-sqlite3 turns these on by default, and expo-sqlite does not.
      this.sql.pragma("foreign_keys = OFF");
      app.onEnd(() => this.sql.close());
    }
    initAsync = () => app.later(() => {});
    closeAsync = () => app.later(() => void this.sql.close());
    execAsync = (script) => app.later(() => void this.sql.exec(script));
    prepareAsync = (statement, source) =>
      app.later(() => Object.assign(statement, { prepared: this.sql.prepare(source) }));
  }
  class NativeStatement {
    runAsync = (_database, plain, blobs) =>
      app.later(() => {
        // Whole numbers are bound as integers, for which better-sqlite3 needs a bigint.
        const values = Object.values({ ...plain, ...blobs }).map((value) =>
          Number.isSafeInteger(value) ? BigInt(value) : value,
        );
        if (!this.prepared.reader) return { ...this.prepared.run(values), firstRowValues: [] };
        const [firstRowValues = [], ...rest] = this.prepared.raw().all(values);
        this.rest = rest;
        return { changes: 0, firstRowValues };
      });
    getAllAsync = () => app.later(() => this.rest ?? []);
    getColumnNamesAsync = async () =>
      this.prepared.reader ? this.prepared.columns().map(({ name }) => name) : [];
    finalizeAsync = async () => {};
  }
  const ensureDatabasePathExistsAsync = async () => {};
  return {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: folder,
    ensureDatabasePathExistsAsync,
  };
}

/** Android forgets a share once it is asked for. iOS sends JSON, and keeps it until it is cleared. */
function shareModule(phone, app) {
  const module = expoModule({
    getShareIntent: () =>
      app.later(() => {
        if (phone.sharedText === null) return;
        const share = { text: phone.sharedText, type: "text" };
        if (phone.platform === "android") phone.sharedText = null;
        module.emit("onChange", {
          value: phone.platform === "ios" ? JSON.stringify(share) : share,
        });
      }),
    clearShareIntent() {
      phone.sharedText = null;
    },
  });
  return module;
}

/** No file exists. */
class Path {
  exists = false;
  validatePath() {}
  listAsRecords() {
    return [];
  }
}

export function expoGlobal(phone, app, link) {
  const modules = {
    ExponentConstants: expoModule({ manifest: appConfig.expo }),
    ExpoSQLite: expoModule(sqliteModule(phone, app)),
    ExpoShareIntentModule: shareModule(phone, app),
    ExpoCrypto: expoModule({ randomUUID, getRandomValues: randomFillSync }),
    ExpoCryptoAES: expoModule({ EncryptionKey: class {}, SealedData: class {} }),
    ExpoLocalization: expoModule({
      getLocales: () => [{ languageTag: "en-US", languageCode: "en", regionCode: "US" }],
    }),
    ExpoClipboard: expoModule({ hasStringAsync: async () => false }),
    ExpoLinking: expoModule({ getLinkingURL: () => link }),
    ExpoNavigationBar: expoModule({ setStyle: async () => {}, setHidden: async () => {} }),
    ExpoSpeech: expoModule({ getVoices: async () => [], stop: async () => {} }),
    ExpoSystemUI: expoModule({ setBackgroundColorAsync: async () => {} }),
    FileSystem: expoModule({
      cacheDirectory: "file:///cache",
      FileSystemFile: Path,
      FileSystemDirectory: Path,
    }),
    ...Object.fromEntries(
      ["Asset", "DocumentPicker", "KeepAwake", "MailComposer", "Sharing", "UI"].map((name) => [
        `Expo${name}`,
        expoModule(),
      ]),
    ),
  };
  if (phone.platform === "android") {
    modules.AndroidCapture = expoModule({
      getSender: () => "Firefox",
      isOwnShare: () => false,
      moveTaskToBack: async () => void phone.timesMovedBack++,
    });
  }
  const getViewConfig = () => ({ validAttributes: {}, directEventTypes: {} });
  const classes = { EventEmitter: Emitter, NativeModule: Emitter, SharedObject: Emitter };
  return { ...classes, modules, getViewConfig, uuidv4: randomUUID };
}
