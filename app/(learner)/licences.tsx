import { useTranslation } from "react-i18next";
import { LicenceList } from "@/lib/components/licences/licence-list";
import { BackHeader } from "@/lib/components/shell/headers";
import { Screen } from "@/lib/components/shell/screen";

export default function LicencesRoute() {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t("licences.title")} />}>
      <LicenceList />
    </Screen>
  );
}
