import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { playClip, useIsPlayable } from "@/lib/audio/player";
import { useLearner } from "@/lib/hooks/use-learner";
import { TOUCH_TARGET, useColors } from "@/lib/theme";
import { showToast } from "@/lib/toasts";
import { IconButton } from "../ui/button";
import { Icon } from "../ui/icon";

interface SpeakerButtonProps {
  url: string | undefined;
  label: string;
  slow?: boolean;
}

export function SpeakerButton({ url, label, slow = false }: SpeakerButtonProps) {
  const { media } = useLearner();
  const colors = useColors();
  if (!useIsPlayable(url)) return <AudioUnavailable />;
  return (
    <IconButton
      icon={slow ? "speakSlowly" : "speak"}
      label={label}
      color={colors.primaryText}
      onPress={() => playClip(media, url, { slow })}
    />
  );
}

/** A disabled play button. A phone has no hover, so touching it shows the tooltip. */
function AudioUnavailable() {
  const { t } = useTranslation();
  const label = t("audio.unavailable");
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => showToast(label)}>
      <View accessible role="button" aria-disabled aria-label={label} style={styles.unavailable}>
        <Icon name="noSound" size={26} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  unavailable: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    opacity: 0.45,
    pointerEvents: "none",
  },
});
