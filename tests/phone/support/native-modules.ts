// Stands in for each native library at its own boundary, so that the app's phone-only adapters really run.
import "react-native-gesture-handler/jestSetup";

jest.mock("expo-sqlite", () => jest.requireActual("./fake-sqlite"));
jest.mock("expo-file-system", () => jest.requireActual("./fake-file-system"));
jest.mock("expo-audio", () => jest.requireActual("./fake-audio"));
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...jest.requireActual("@gorhom/bottom-sheet/mock") }));
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), useFonts: () => [true, null] }));
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock.js"),
);

jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock("@/lib/api/backend", () => {
  const { MemoryApi } = jest.requireActual("@/lib/api/memory-api");
  return { backend: new MemoryApi() };
});

// React Native's views have this method, and its jest preset leaves it out.
jest.requireActual("@react-native/jest-preset/jest/MockNativeMethods").default.getBoundingClientRect = () => ({
  top: 0,
  height: 0,
});
