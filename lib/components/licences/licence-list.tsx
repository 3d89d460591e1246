import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { LoadFailure, Loading } from "../ui/message";
import { Section, SectionTitle } from "../ui/section";
import { EnglishText } from "../ui/text";
import { LibraryRow } from "./library-row";

const CREDITS = ["dictionary", "voice", "pictures", "icons", "font"] as const;

/** Loaded only here, so that launch does not pay for it. */
const loadLibraries = async () => (await import("@/generated/licences.json")).default;

function Credits() {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Section title={t("licences.creditsTitle")}>
        <View style={styles.credits}>
          {CREDITS.map((credit) => (
            <View accessible key={credit} style={styles.credit}>
              <EnglishText variant="strong">{t(`licences.credits.${credit}.title`)}</EnglishText>
              <EnglishText variant="detail" color="quietText">
                {t(`licences.credits.${credit}.text`)}
              </EnglishText>
            </View>
          ))}
        </View>
      </Section>
      <SectionTitle text={t("licences.librariesTitle")} />
    </View>
  );
}

export function LicenceList() {
  const { data, error, refetch } = useQuery({ queryKey: ["libraries"], queryFn: loadLibraries });
  return (
    <FlatList
      data={data?.libraries}
      keyExtractor={({ name, version }) => `${name} ${version}`}
      renderItem={({ item }) => (
        <LibraryRow library={item} text={item.textIndex === undefined ? undefined : data?.texts[item.textIndex]} />
      )}
      ListHeaderComponent={Credits}
      ListEmptyComponent={error === null ? <Loading /> : <LoadFailure error={error} onRetry={refetch} />}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: 12, paddingTop: 4 },
  header: { gap: 16, paddingBottom: 6 },
  credits: { padding: 16, gap: 12 },
  credit: { gap: 2 },
});
