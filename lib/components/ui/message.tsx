import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";
import { explain } from "@/lib/explain";
import { useColors } from "@/lib/theme";
import { Button } from "./button";
import { Icon, type IconName } from "./icon";
import { EnglishText } from "./text";

/** Fills a screen that has nothing else to show. Its children are what to do next. */
export function Message({ icon, text, children }: { icon: IconName; text: string; children?: ReactNode }) {
  const colors = useColors();
  return (
    <ScrollView contentContainerStyle={styles.centred}>
      <Icon name={icon} size={48} color={colors.quietText} />
      <EnglishText color="quietText" style={styles.text}>
        {text}
      </EnglishText>
      {children}
    </ScrollView>
  );
}

export function Loading() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.centred}>
      <ActivityIndicator accessible accessibilityLabel={t("common.loading")} size="large" color={colors.primary} />
    </View>
  );
}

export function LoadFailure({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Message icon="problem" text={explain(error)}>
      <Button label={t("common.retry")} onPress={() => void onRetry()} />
    </Message>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 16, padding: 32 },
  text: { textAlign: "center" },
});
