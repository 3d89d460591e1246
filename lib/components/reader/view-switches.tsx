import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useLearner } from "@/lib/hooks/use-learner";
import { useReaderSession, useReaderState } from "@/lib/reader/reader-session";
import { changePreferences, usePreferences } from "@/lib/stores/preferences";
import { CORNER, TOUCH_TARGET, useColors } from "@/lib/theme";
import { Icon } from "../ui/icon";
import { EnglishText } from "../ui/text";
import { Touchable } from "../ui/touchable";

function ViewSwitch({ label, on, onPress }: { label: string; on: boolean; onPress: () => void }) {
  const colors = useColors();
  const ink = on ? "primaryText" : "quietText";
  return (
    <Touchable role="switch" aria-checked={on} aria-label={label} onPress={onPress} style={styles.switch}>
      <EnglishText variant="detail" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </EnglishText>
      <Icon name={on ? "switchOn" : "switchOff"} size={34} color={colors[ink]} />
    </Touchable>
  );
}

/** What the page shows beside the letters. */
export function ViewSwitches() {
  const { t } = useTranslation();
  const { db } = useLearner();
  const session = useReaderSession();
  const nikudOn = usePreferences((preferences) => preferences.nikudOn);
  const translateAll = useReaderState((state) => state.translateAll);
  return (
    <>
      <ViewSwitch label={t("reader.translations")} on={translateAll} onPress={session.toggleTranslations} />
      <ViewSwitch
        label={t("reader.nikud")}
        on={nikudOn}
        onPress={() => void changePreferences(db, { nikudOn: !nikudOn })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  switch: {
    minHeight: TOUCH_TARGET,
    flexShrink: 1,
    paddingHorizontal: 6,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    borderRadius: CORNER.control,
    overflow: "hidden",
  },
  // As in the system's own bars, these stay small, or large text would cut them short.
  label: { flexShrink: 1, fontSize: 14, fontWeight: "600" },
});
