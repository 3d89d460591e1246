import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { explain } from "@/lib/explain";
import { Button } from "./button";
import { Dialog } from "./dialog";
import { EnglishText } from "./text";

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

/** Asks before something is destroyed. If the action fails, the dialog stays open and says why. */
export function ConfirmDialog({ title, message, confirmLabel, onConfirm, onClose }: ConfirmDialogProps) {
  const { t } = useTranslation();
  const action = useMutation({ mutationFn: onConfirm, onSuccess: onClose });
  return (
    <Dialog
      title={title}
      onClose={() => action.isPending || onClose()}
      actions={
        <>
          <Button kind="bare" label={t("common.cancel")} disabled={action.isPending} onPress={onClose} />
          <Button kind="danger" label={confirmLabel} busy={action.isPending} onPress={() => action.mutate()} />
        </>
      }
    >
      <EnglishText>{message}</EnglishText>
      {action.isError && (
        <EnglishText role="alert" color="danger">
          {explain(action.error)}
        </EnglishText>
      )}
    </Dialog>
  );
}
