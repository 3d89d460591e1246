import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { ContentItem } from "@/domain/wire/content";
import { HomeHeader } from "@/lib/components/shell/headers";
import { Screen } from "@/lib/components/shell/screen";
import { Button } from "@/lib/components/ui/button";
import { allParsed } from "@/lib/db/database";
import { useStored } from "@/lib/hooks/use-stored";

export default function TodayRoute() {
  const { t } = useTranslation();
  const items = useStored(["content"], ["items"], ({ content }) =>
    allParsed<ContentItem>(content, "SELECT json FROM items ORDER BY publish_date DESC, kind, level LIMIT 10"),
  );
  return (
    <Screen openBottom header={<HomeHeader title={t("screens.today")} />}>
      {items.data?.map(({ id, titleTranslation }) => (
        <Button
          key={id}
          testID="item-card"
          kind="bare"
          label={titleTranslation}
          onPress={() => router.navigate(`/read/${id}`)}
        />
      ))}
    </Screen>
  );
}
