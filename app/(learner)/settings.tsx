import { useTranslation } from "react-i18next";
import { SettingsPage } from "@/lib/components/settings/settings-page";
import { BackHeader } from "@/lib/components/shell/headers";
import { Screen } from "@/lib/components/shell/screen";

export default function SettingsRoute() {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t("screens.settings")} />}>
      <SettingsPage />
    </Screen>
  );
}
