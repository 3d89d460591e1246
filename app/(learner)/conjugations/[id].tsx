import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { VerbTable } from "@/lib/components/conjugations/verb-table";
import { BackHeader } from "@/lib/components/shell/headers";
import { Screen } from "@/lib/components/shell/screen";

export default function ConjugationsRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen header={<BackHeader title={t("conjugations.title")} />}>
      <VerbTable lexemeId={id} />
    </Screen>
  );
}
