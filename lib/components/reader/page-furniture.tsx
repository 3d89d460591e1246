import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ContentImage, ContentItem } from "@/domain/wire/content";
import { spelled } from "@/domain/nikud";
import { readMarked } from "@/lib/db/learner/marks";
import { useStored } from "@/lib/hooks/use-stored";
import { useReaderSession } from "@/lib/reader/reader-session";
import { usePreferences } from "@/lib/stores/preferences";
import { CORNER, useColors } from "@/lib/theme";
import { goBack } from "../shell/headers";
import { Button } from "../ui/button";
import { Icon } from "../ui/icon";
import { StoredImage } from "../ui/stored-image";
import { EnglishText, HebrewText } from "../ui/text";

/** Under the title. It brings the title itself where that was not published as a sentence. */
export function Heading({ item, withTitle }: { item: ContentItem; withTitle: boolean }) {
  const { t } = useTranslation();
  const nikudOn = usePreferences((preferences) => preferences.nikudOn);
  const facts = [item.artist ?? t(`reader.kinds.${item.kind}`), t("reader.level", { level: item.level })];
  return (
    <View style={styles.heading}>
      {withTitle && (
        <>
          <HebrewText bold size={30} role="heading">
            {spelled(nikudOn, item.title, item.titlePlain)}
          </HebrewText>
          <EnglishText color="quietText" style={styles.fromRight}>
            {item.titleTranslation}
          </EnglishText>
        </>
      )}
      <EnglishText variant="caption" color="quietText" style={styles.fromRight}>
        {`${facts.join(" · ")}\n${t("reader.hint")}`}
      </EnglishText>
    </View>
  );
}

export function Picture({ image }: { image: ContentImage }) {
  return (
    <View role="figure" style={styles.figure}>
      <StoredImage url={image.url} label={image.caption} style={styles.picture} />
      <EnglishText variant="detail" color="quietText" style={styles.centred}>
        {image.caption}
      </EnglishText>
    </View>
  );
}

/** As tall as the Word sheet, so that the last line can rise above that. */
export function Ending({ item, height }: { item: ContentItem; height: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  const session = useReaderSession();
  const marks = useStored(["learner"], ["readMark", item.id], ({ db }) => readMarked(db, "ReadMark", [item.id]));
  function finish() {
    session.finish();
    goBack();
  }
  return (
    <View style={[styles.ending, { minHeight: height }]}>
      <Button kind="tinted" label={t("reader.finish")} style={styles.finish} onPress={finish} />
      {marks.data?.length === 1 && (
        <View role="status" style={styles.mark}>
          <Icon name="done" size={20} color={colors.success} />
          <EnglishText color="success">{t("reader.markedRead")}</EnglishText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: 16, paddingRight: 50 },
  fromRight: { textAlign: "right" },
  figure: { paddingHorizontal: 24, paddingTop: 20, gap: 8 },
  picture: { width: "100%", height: 170, borderRadius: CORNER.control },
  centred: { textAlign: "center" },
  ending: { paddingTop: 48, paddingHorizontal: 16, alignItems: "center", gap: 16 },
  finish: { minWidth: 200 },
  mark: { flexDirection: "row", alignItems: "center", gap: 6 },
});
