import "@/lib/i18n";
import { PortalHost } from "@rn-primitives/portal";
import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { LaunchGate } from "@/lib/components/shell/launch-gate";
import { useStackOptions } from "@/lib/components/shell/stack-options";
import { ToastHost } from "@/lib/components/ui/toast-host";
import { queryClient } from "@/lib/query-client";
import { useSession } from "@/lib/stores/session";

export default function RootLayout() {
  const signedIn = useSession((session) => session.learner !== undefined);
  const screenOptions = useStackOptions();
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <LaunchGate>
          <Stack screenOptions={screenOptions}>
            <Stack.Protected guard={signedIn}>
              <Stack.Screen name="(learner)" />
            </Stack.Protected>
            <Stack.Protected guard={!signedIn}>
              <Stack.Screen name="sign-in" />
            </Stack.Protected>
          </Stack>
        </LaunchGate>
        <PortalHost />
        <ToastHost />
        <StatusBar style="auto" />
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
