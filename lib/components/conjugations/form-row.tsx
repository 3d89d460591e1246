import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spelled } from "@/domain/nikud";
import { hebrewPronouns, isFormal, subjectOf } from "@/domain/pronouns";
import type { Conjugation } from "@/domain/wire/content";
import { playClip, useIsPlayable } from "@/lib/audio/player";
import { useLearner } from "@/lib/hooks/use-learner";
import { usePreferences } from "@/lib/stores/preferences";
import { themedStyles, TOUCH_TARGET, useColors } from "@/lib/theme";
import { SpeakerButton } from "../audio/speaker-button";
import { Icon } from "../ui/icon";
import { EnglishText, HebrewText } from "../ui/text";
import { Touchable } from "../ui/touchable";

function FormText({ form, namesTense }: FormRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const nikudOn = usePreferences((preferences) => preferences.nikudOn);
  const subject = subjectOf(form);
  const english = [
    namesTense ? t(`conjugations.tenses.${form.tense}`) : undefined,
    subject === undefined ? undefined : t(`conjugations.pronouns.${subject}`),
    isFormal(form) ? t("conjugations.formal") : undefined,
  ];
  return (
    <View style={styles.text}>
      <View style={styles.subject}>
        {subject !== undefined && (
          <HebrewText size={16} color="quietText" style={styles.pronouns}>
            {hebrewPronouns(subject, nikudOn)}
          </HebrewText>
        )}
        <EnglishText variant="detail" color="quietText">
          {english.filter((part) => part !== undefined).join(" · ")}
        </EnglishText>
      </View>
      <View style={styles.form}>
        <HebrewText>{spelled(nikudOn, form.formNikud, form.formPlain)}</HebrewText>
        {form.translit !== undefined && (
          <EnglishText variant="detail" color="quietText">
            {form.translit}
          </EnglishText>
        )}
      </View>
    </View>
  );
}

interface FormRowProps {
  form: Conjugation;
  namesTense: boolean;
}

/** The whole row is the play button. */
export function FormRow(props: FormRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { media } = useLearner();
  const url = props.form.audioUrl;
  if (!useIsPlayable(url)) {
    return (
      <View testID="verb-form" style={styles.row}>
        <FormText {...props} />
        <SpeakerButton url={url} label={t("conjugations.play")} />
      </View>
    );
  }
  return (
    <Touchable
      testID="verb-form"
      accessibilityHint={t("conjugations.play")}
      style={styles.row}
      onPress={() => playClip(media, url)}
    >
      <FormText {...props} />
      <View style={styles.speaker}>
        <Icon name="speak" size={26} color={colors.primaryText} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    paddingLeft: 16,
    paddingRight: 4,
    paddingVertical: 4,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  text: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", columnGap: 12, paddingBottom: 4 },
  subject: { flexGrow: 1, flexBasis: "40%", alignItems: "flex-start", gap: 3 },
  pronouns: { textAlign: "left" },
  form: { flexShrink: 1, marginLeft: "auto", alignItems: "flex-end" },
  speaker: { width: TOUCH_TARGET, alignItems: "center" },
}));
