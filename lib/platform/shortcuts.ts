/** By the character that the key types. */
export type Shortcuts = Partial<Record<string, () => void>>;

/** React Native reports no keys outside a text field. A phone's keyboard moves between the buttons instead. */
export const listenForShortcuts: (shortcuts: Shortcuts) => () => void = () => () => undefined;
