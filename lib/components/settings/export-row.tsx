import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { explain } from "@/lib/explain";
import { exportWords } from "@/lib/export/export-words";
import { useLearner } from "@/lib/hooks/use-learner";
import { ActionRow } from "./action-row";

export function ExportRow() {
  const { t } = useTranslation();
  const learner = useLearner();
  const { data, error, isPending, mutate } = useMutation({ mutationFn: () => exportWords(learner) });

  function problem() {
    if (error !== null) return explain(error);
    if (data === undefined) return undefined;
    if (data.leftOut > 0) return t("settings.leftOut", { count: data.leftOut });
    return data.exported === 0 ? t("settings.nothingToExport") : undefined;
  }

  const exported = data?.exported ?? 0;
  return (
    <ActionRow
      icon="export"
      label={t("settings.export")}
      detail={exported > 0 ? t("settings.exported", { count: exported }) : t("settings.exportDetail")}
      problem={problem()}
      busy={isPending}
      onPress={() => mutate()}
    />
  );
}
