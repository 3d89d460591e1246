import { NotoSerifHebrew_400Regular } from "@expo-google-fonts/noto-serif-hebrew/400Regular";
import { NotoSerifHebrew_700Bold } from "@expo-google-fonts/noto-serif-hebrew/700Bold";
import { reloadAppAsync } from "expo";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { launch } from "@/lib/account/lifecycle";
import { explain } from "@/lib/explain";
import { recordProblem } from "@/lib/problem-log";
import { useSession } from "@/lib/stores/session";
import { Button } from "../ui/button";
import { Message } from "../ui/message";
import { CopyLogButton } from "./crash-boundary";
import { Screen } from "./screen";

SplashScreen.preventAutoHideAsync().catch(recordProblem);

/** Keeps the splash screen up until the fonts and databases are open. */
export function LaunchGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const phase = useSession((session) => session.phase);
  const failure = useSession((session) => session.launchFailure);
  const [fontsLoaded, fontError] = useFonts({ NotoSerifHebrew_400Regular, NotoSerifHebrew_700Bold });
  const waiting = phase === "opening" || (!fontsLoaded && fontError === null);

  useEffect(() => void launch(), []);
  useEffect(() => {
    if (!waiting) SplashScreen.hide();
  }, [waiting]);

  if (waiting) return null;
  if (phase === "ready") return children;
  return (
    <Screen>
      <Message icon="problem" text={phase === "failed" ? explain(failure) : t("launch.openElsewhere")}>
        {phase === "failed" && (
          <>
            <Button label={t("common.retry")} onPress={() => void reloadAppAsync().catch(recordProblem)} />
            <CopyLogButton />
          </>
        )}
      </Message>
    </Screen>
  );
}
