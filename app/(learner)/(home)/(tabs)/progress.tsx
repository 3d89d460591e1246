import { useTranslation } from "react-i18next";
import { HomeHeader } from "@/lib/components/shell/headers";
import { Screen } from "@/lib/components/shell/screen";
import { ProgressReport } from "@/lib/components/progress/progress-report";

export default function ProgressRoute() {
  const { t } = useTranslation();
  return (
    <Screen openBottom header={<HomeHeader title={t("screens.progress")} />}>
      <ProgressReport />
    </Screen>
  );
}
