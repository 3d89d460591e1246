import type { PressableProps } from "react-native";

/** Props for a Pressable that must answer as the finger lifts, which on a phone it already does. */
export function promptPress(
  onPress: () => void,
  onLongPress?: () => void,
): Pick<PressableProps, "onPress" | "onLongPress"> {
  return { onPress, onLongPress };
}
