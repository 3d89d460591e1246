import { startTransition, useOptimistic } from "react";
import { useTranslation } from "react-i18next";
import { Switch, View } from "react-native";
import { AUDIO_RATES } from "@/domain/wire/learner";
import type { Preferences } from "@/lib/db/learner/settings";
import { useLearner } from "@/lib/hooks/use-learner";
import { changePreferences, usePreferences } from "@/lib/stores/preferences";
import { CORNER, PALETTES, themedStyles, useColors } from "@/lib/theme";
import { Chip } from "../ui/chip";
import { Section } from "../ui/section";
import { EnglishText } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { DailyLimitField } from "./daily-limit-field";

/** Pale in both palettes. A browser takes the colour for "on" from a prop of its own. */
const THUMB = { thumbColor: PALETTES.light.primaryTint, activeThumbColor: PALETTES.light.primaryTint };

/** A switch or a stepper must follow the finger, so these values run ahead of what is stored. */
function usePreferenceForm() {
  const { db } = useLearner();
  const [shown, show] = useOptimistic(usePreferences(), (before, changes: Partial<Preferences>) => ({
    ...before,
    ...changes,
  }));
  const change = (changes: Partial<Preferences>) =>
    startTransition(async () => {
      show(changes);
      await changePreferences(db, changes);
    });
  return { ...shown, change };
}

export function StudyPreferences() {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { nikudOn, audioRate, dailyLimit, change } = usePreferenceForm();
  const setNikud = (on: boolean) => change({ nikudOn: on });
  return (
    <Section title={t("settings.studying")}>
      <View style={styles.switchRow}>
        {/* Widens the switch's target. A screen reader meets the switch alone. */}
        <Touchable aria-hidden tabIndex={-1} style={styles.switchLabel} onPress={() => setNikud(!nikudOn)}>
          <EnglishText>{t("settings.nikud")}</EnglishText>
          <EnglishText variant="detail" color="quietText">
            {t("settings.nikudDetail")}
          </EnglishText>
        </Touchable>
        <Switch
          accessibilityLabel={t("settings.nikud")}
          value={nikudOn}
          onValueChange={setNikud}
          trackColor={{ false: colors.quietText, true: colors.primary }}
          {...THUMB}
        />
      </View>
      <View style={styles.fields}>
        <View role="group" aria-label={t("settings.audioSpeed")} style={styles.field}>
          <EnglishText variant="detail" color="quietText">
            {t("settings.audioSpeed")}
          </EnglishText>
          <View style={styles.rates}>
            {AUDIO_RATES.map((rate) => (
              <Chip
                key={rate}
                label={t("settings.rate", { rate: rate === 1 ? "1.0" : rate })}
                selected={rate === audioRate}
                onPress={() => change({ audioRate: rate })}
              />
            ))}
          </View>
        </View>
        <DailyLimitField limit={dailyLimit} onChange={(limit) => change({ dailyLimit: limit })} />
      </View>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  switchRow: { flexDirection: "row", alignItems: "center", paddingRight: 16 },
  switchLabel: { flex: 1, paddingHorizontal: 16, paddingVertical: 12, gap: 2 },
  fields: { padding: 16, paddingTop: 4, gap: 16 },
  field: { gap: 4 },
  rates: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: CORNER.control,
  },
}));
