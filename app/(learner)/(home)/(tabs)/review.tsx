import { useTranslation } from "react-i18next";
import { ReviewTab } from "@/lib/components/review/review-tab";
import { HomeHeader } from "@/lib/components/shell/headers";
import { Screen } from "@/lib/components/shell/screen";

export default function ReviewRoute() {
  const { t } = useTranslation();
  return (
    <Screen openBottom header={<HomeHeader title={t("screens.review")} />}>
      <ReviewTab />
    </Screen>
  );
}
