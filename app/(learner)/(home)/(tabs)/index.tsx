import { useTranslation } from "react-i18next";
import { HomeHeader } from "@/lib/components/shell/headers";
import { Screen } from "@/lib/components/shell/screen";
import { Today } from "@/lib/components/today/today";

export default function TodayRoute() {
  const { t } = useTranslation();
  return (
    <Screen openBottom header={<HomeHeader title={t("screens.today")} />}>
      <Today />
    </Screen>
  );
}
