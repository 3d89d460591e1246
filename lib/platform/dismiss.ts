import { BackHandler } from "react-native";

/** Takes over the system's way of closing things, which on Android is Back, until the result is called. */
export function onDismiss(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
