import { router, useNavigation } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { textSize } from "@/lib/platform/text-size";
import { IconButton } from "../ui/button";
import { EnglishText } from "../ui/text";

/** Any larger, and a title would not fit between its buttons on a small phone. */
const TITLE_SCALE = 1.5;

export function Title({ text }: { text: string | undefined }) {
  if (text === undefined) return <View style={styles.title} />;
  return (
    <EnglishText
      variant="title"
      role="heading"
      numberOfLines={1}
      maxFontSizeMultiplier={TITLE_SCALE}
      style={styles.title}
    >
      {text}
    </EnglishText>
  );
}

/** Above each screen of the bottom bar. */
export function HomeHeader({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="archive"
        label={t("screens.archive")}
        onPress={() => navigation.dispatch({ type: "OPEN_DRAWER" })}
      />
      <Title text={title} />
      <IconButton icon="settings" label={t("screens.settings")} onPress={() => router.navigate("/settings")} />
    </View>
  );
}

/** A screen opened from a link has nothing behind it, so it leads to Today. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Above a sub-screen. Its children are the actions on the right. */
export function BackHeader({ title, children }: { title?: string; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton icon="back" label={t("common.back")} onPress={goBack} />
      <Title text={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingHorizontal: 6, flexDirection: "row", alignItems: "center", gap: 4 },
  title: { flex: 1, fontSize: textSize(22, TITLE_SCALE) },
});
