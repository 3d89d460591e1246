import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { Section, SectionPage } from "../ui/section";
import { AccountSection } from "./account-section";
import { ActionRow } from "./action-row";
import { ExportRow } from "./export-row";
import { StudyPreferences } from "./study-preferences";
import { SyncRow } from "./sync-row";

export function SettingsPage() {
  const { t } = useTranslation();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SectionPage>
        <StudyPreferences />
        <Section title={t("settings.yourWords")}>
          <SyncRow />
          <ExportRow />
        </Section>
        <AccountSection />
        <Section>
          <ActionRow icon="licences" label={t("licences.title")} onPress={() => router.navigate("/licences")} />
        </Section>
      </SectionPage>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
