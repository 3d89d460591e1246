import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Screen } from "@/lib/components/shell/screen";
import { Button } from "@/lib/components/ui/button";
import { Message } from "@/lib/components/ui/message";

export default function UnknownLinkRoute() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Message icon="problem" text={t("shell.unknownLink")}>
        <Button label={t("shell.goToToday")} onPress={() => router.replace("/")} />
      </Message>
    </Screen>
  );
}
