import NetInfo from "@react-native-community/netinfo";

// By default netinfo probes a Google address, and the app talks to its own backend only.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onReconnect(listener: () => void): () => void {
  let wasConnected = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !wasConnected) listener();
    wasConnected = isConnected !== false;
  });
}
