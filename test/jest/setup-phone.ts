import "react-native-gesture-handler/jestSetup";
import "./styles";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { setUpTests } from "react-native-reanimated";
import { resetClipboard } from "../native/expo-clipboard";
import { setDeviceLanguages } from "../native/expo-localization";
import { deleteDatabases } from "../native/expo-sqlite";
import { setWallpaperSchemes } from "../native/expo-ui";
import { allowLocalNetwork } from "../native/fetch";
import { resetFiles } from "../native/files";
import { setWifiAddress } from "../native/netinfo";
import { resetShares } from "../native/share";
import { resetSockets } from "../native/tcp-socket";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("@gorhom/bottom-sheet/src/hooks/useAnimatedLayout", () =>
  require("../native/bottom-sheet"),
);
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () =>
  require("../native/flash-list"),
);
jest.mock("@expo/ui/jetpack-compose", () => require("../native/expo-ui").composeModule);
jest.mock("expo-clipboard", () => require("../native/expo-clipboard"));
jest.mock("expo-crypto", () => require("../native/expo-crypto"));
jest.mock("expo-linking", () => require("../native/linking").expoLinkingModule);
jest.mock("expo-localization", () => require("../native/expo-localization"));
jest.mock("@react-native-community/netinfo", () => require("../native/netinfo"));
jest.mock("expo-document-picker", () => require("../native/files").pickerModule);
jest.mock("expo-file-system", () => require("../native/files").fileSystemModule);
jest.mock("expo-file-system/legacy", () => require("../native/files").legacyFileSystemModule);
jest.mock("react-native/Libraries/ActionSheetIOS/NativeActionSheetManager", () => ({
  __esModule: true,
  default: require("../native/files").actionSheetModule,
}));
jest.mock("expo-keep-awake", () => require("../native/system-ui").keepAwakeModule);
jest.mock("expo-navigation-bar", () => require("../native/system-ui").navigationBarModule);
jest.mock("expo-sharing", () => require("../native/files").sharingModule);
jest.mock("expo-sqlite", () => require("../native/expo-sqlite"));

setUpTests();
// React records a stack for each element, and Jest would make that a hundred frames deep.
Error.stackTraceLimit = 10;
// Only a test that is going to fail waits this long.
configure({ asyncUtilTimeout: 10_000 });

// Every test starts on a phone where the app was just installed.
beforeEach(async () => {
  deleteDatabases();
  resetClipboard();
  resetShares();
  resetFiles();
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  resetSockets();
  allowLocalNetwork();
  setWifiAddress(null);
  setWallpaperSchemes(null);
  setDeviceLanguages("en-US");
  await AsyncStorage.clear();
});
afterAll(deleteDatabases);
