import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Entry } from "@/lib/db/content/records";
import { saveWord, unsaveWord, type WordToSave } from "@/lib/db/learner/saved-words";
import { useLargeText } from "@/lib/hooks/use-large-text";
import { useLearner } from "@/lib/hooks/use-learner";
import { showProblem } from "@/lib/toasts";
import { Button, IconButton } from "../ui/button";
import { ConfirmDialog } from "../ui/confirm-dialog";

interface SaveButtonProps {
  entry: Entry;
  saved: boolean;
  /** For a word beneath an expression, whose own button is the main one. */
  alone?: boolean;
  source?: () => Omit<WordToSave, "lexemeId">;
}

export function SaveButton({ entry, saved, alone = false, source }: SaveButtonProps) {
  const { t } = useTranslation();
  const { db } = useLearner();
  const [doomedId, setDoomedId] = useState<string>();
  const save = () => void saveWord(db, { ...source?.(), lexemeId: entry.id }).catch(showProblem);
  return (
    <>
      <Button
        kind={saved || alone ? "tinted" : "primary"}
        icon={saved ? "saved" : "save"}
        label={t(`wordSheet.${saved ? "unsave" : "save"}${alone ? "Alone" : ""}`)}
        style={!alone && styles.wide}
        onPress={saved ? () => setDoomedId(entry.id) : save}
      />
      {doomedId !== undefined && (
        <ConfirmDialog
          title={t("wordSheet.unsaveTitle")}
          message={t("wordSheet.unsaveMessage")}
          confirmLabel={t("wordSheet.unsave")}
          onConfirm={() => unsaveWord(db, doomedId)}
          onClose={() => setDoomedId(undefined)}
        />
      )}
    </>
  );
}

export function ConjugationsLink({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  if (entry.pos !== "verb") return null;
  const link = {
    role: "link",
    label: t("wordSheet.conjugations"),
    onPress: () => router.navigate(`/conjugations/${encodeURIComponent(entry.id)}`),
  } as const;
  return largeText ? (
    <IconButton {...link} icon="conjugations" />
  ) : (
    <Button {...link} kind="tinted" style={styles.wide} />
  );
}

const styles = StyleSheet.create({ wide: { flexGrow: 1, paddingHorizontal: 12 } });
