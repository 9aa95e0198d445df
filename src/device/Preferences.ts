/** What stays on this phone and never syncs. AsyncStorage has this shape. */
export interface Preferences {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** One account's part of the preferences, out of sight of other accounts on the phone. */
export const preferencesOf = (
  all: Preferences,
  userId: string,
): Preferences => {
  const prefix = `account/${userId}/`;
  return {
    getItem: key => all.getItem(prefix + key),
    setItem: (key, value) => all.setItem(prefix + key, value),
    removeItem: key => all.removeItem(prefix + key),
    getAllKeys: async () =>
      (await all.getAllKeys())
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
};
