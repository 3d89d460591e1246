import { useKeepAwake } from "expo-keep-awake";
import { useTranslation } from "react-i18next";
import { View, type LayoutChangeEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { AUDIO_RATES } from "@/domain/wire/learner";
import { useLargeText } from "@/lib/hooks/use-large-text";
import { useLearner } from "@/lib/hooks/use-learner";
import { useReaderSession, useReaderState } from "@/lib/reader/reader-session";
import { changePreferences, usePreferences } from "@/lib/stores/preferences";
import { themedStyles } from "@/lib/theme";
import { Button, IconButton } from "../ui/button";

/** Nobody touches the screen during play-all, and its locking would stop the sound. */
function StayAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function PlayButtons() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { narrator } = useReaderSession();
  const { mode, line = 0 } = useStore(narrator.state);
  const main = {
    all: { icon: "pause", label: t("reader.pause"), onPress: () => narrator.pause() },
    paused: { icon: "play", label: t("reader.resume"), onPress: () => narrator.resume() },
    idle: { icon: "play", label: t("reader.playAll"), onPress: () => narrator.playFrom(0) },
  } as const;
  const fromHere = { label: t("reader.fromHere"), onPress: () => narrator.playFrom(line) };
  const largeText = useLargeText();
  const underWay = mode === "all" || mode === "paused";
  return (
    <>
      {mode === "all" && <StayAwake />}
      {underWay && <IconButton icon="stop" label={t("reader.stop")} onPress={() => narrator.stop()} />}
      {!underWay &&
        line > 0 &&
        (largeText ? (
          <IconButton {...fromHere} icon="playFromHere" />
        ) : (
          <Button {...fromHere} kind="tinted" style={styles.wide} />
        ))}
      <Button {...main[underWay ? mode : "idle"]} style={styles.wide} />
    </>
  );
}

function SpeedButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { db } = useLearner();
  const rate = usePreferences((preferences) => preferences.audioRate);
  // Slower comes first, as that is what a learner reaches for.
  const next = AUDIO_RATES.at(AUDIO_RATES.indexOf(rate) - 1);
  return (
    <Button
      kind="tinted"
      label={t("reader.rate", { rate })}
      aria-label={t("reader.speed", { rate })}
      style={styles.speed}
      onPress={() => void changePreferences(db, { audioRate: next })}
    />
  );
}

const BUTTONS = (
  <>
    <SpeedButton />
    <PlayButtons />
  </>
);

export function PlaybackBar({ onLayout }: { onLayout: (event: LayoutChangeEvent) => void }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const underSheet = useReaderState((state) => state.tapped !== undefined);
  return (
    <View
      importantForAccessibility={underSheet ? "no-hide-descendants" : "auto"}
      accessibilityElementsHidden={underSheet}
      onLayout={onLayout}
      style={[styles.bar, { paddingBottom: bottom + 8 }]}
    >
      {BUTTONS}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    paddingTop: 8,
    paddingHorizontal: 16,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 8,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wide: { flexGrow: 1, paddingHorizontal: 8 },
  speed: { minWidth: 64, paddingHorizontal: 8 },
}));
