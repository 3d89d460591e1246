import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { Reader } from "@/lib/components/reader/reader";
import { BackHeader } from "@/lib/components/shell/headers";
import { Screen } from "@/lib/components/shell/screen";
import { LoadFailure, Loading, Message } from "@/lib/components/ui/message";
import { loadReading } from "@/lib/feed/load-content";
import { useStored } from "@/lib/hooks/use-stored";

export default function ReaderRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, isFetching, refetch } = useStored(["content"], ["reading", id], (learner) =>
    loadReading(learner, id),
  );
  if (data) return <Reader key={`${id} ${data.item.updatedAt}`} reading={data} />;
  return (
    <Screen ground="surface" header={<BackHeader />}>
      {data === null ? (
        <Message icon="problem" text={t("reader.gone")} />
      ) : error !== null && !isFetching ? (
        <LoadFailure error={error} onRetry={refetch} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
