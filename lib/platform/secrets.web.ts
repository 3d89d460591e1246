/** A browser has no keychain. */
export const secrets = {
  read: (key: string) => Promise.resolve(localStorage.getItem(key)),
  write: (key: string, value: string) => Promise.resolve(localStorage.setItem(key, value)),
  remove: (key: string) => Promise.resolve(localStorage.removeItem(key)),
};
