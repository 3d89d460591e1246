import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { deleteAccount, flushQueue, signOut } from "@/lib/account/lifecycle";
import { explain } from "@/lib/explain";
import { useLearner } from "@/lib/hooks/use-learner";
import { ConfirmDialog } from "../ui/confirm-dialog";
import { Section } from "../ui/section";
import { EnglishText } from "../ui/text";
import { ActionRow } from "./action-row";

function SignOutRow() {
  const { t } = useTranslation();
  const learner = useLearner();
  const attempt = useMutation({
    async mutationFn() {
      const unsent = await flushQueue(learner);
      if (unsent === 0) await signOut(learner);
      return unsent;
    },
  });
  const unsent = attempt.data ?? 0;
  return (
    <>
      <ActionRow
        icon="signOut"
        label={t("settings.signOut")}
        problem={attempt.isError ? explain(attempt.error) : undefined}
        busy={attempt.isPending}
        onPress={() => attempt.mutate()}
      />
      {unsent > 0 && (
        <ConfirmDialog
          title={t("settings.unsentTitle", { count: unsent })}
          message={t("settings.unsentMessage", { count: unsent, email: learner.email })}
          confirmLabel={t("settings.signOutAnyway")}
          onConfirm={() => signOut(learner)}
          onClose={attempt.reset}
        />
      )}
    </>
  );
}

function DeleteDataRow() {
  const { t } = useTranslation();
  const learner = useLearner();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ActionRow destructive icon="delete" label={t("settings.deleteData")} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title={t("settings.deleteTitle")}
          message={t("settings.deleteMessage", { email: learner.email })}
          confirmLabel={t("settings.deleteConfirm")}
          onConfirm={() => deleteAccount(learner)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function AccountSection() {
  const { t } = useTranslation();
  const { email } = useLearner();
  return (
    <Section title={t("settings.account")}>
      <View accessible style={styles.who}>
        <EnglishText variant="detail" color="quietText">
          {t("settings.signedInAs")}
        </EnglishText>
        <EnglishText selectable>{email}</EnglishText>
      </View>
      <SignOutRow />
      <DeleteDataRow />
    </Section>
  );
}

const styles = StyleSheet.create({
  who: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 4, gap: 2 },
});
