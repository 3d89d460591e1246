import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

/** A refresh can end just after an iPhone locks, and a backup must not give a second phone the same tokens. */
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  read: (key: string) => getItemAsync(key),
  write: (key: string, value: string) => setItemAsync(key, value, KEYCHAIN_OPTIONS),
  remove: (key: string) => deleteItemAsync(key),
};
