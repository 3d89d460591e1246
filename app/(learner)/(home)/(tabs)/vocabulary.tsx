import { useTranslation } from "react-i18next";
import { HomeHeader } from "@/lib/components/shell/headers";
import { Screen } from "@/lib/components/shell/screen";
import { VocabularyBrowser } from "@/lib/components/vocabulary/vocabulary-browser";

export default function VocabularyRoute() {
  const { t } = useTranslation();
  return (
    <Screen openBottom header={<HomeHeader title={t("screens.vocabulary")} />}>
      <VocabularyBrowser />
    </Screen>
  );
}
