import { Component, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { copyText } from "@/lib/platform/clipboard";
import { problemLog, recordProblem } from "@/lib/problem-log";
import { showToast } from "@/lib/toasts";
import { Button } from "../ui/button";
import { Message } from "../ui/message";

export function CopyLogButton() {
  const { t } = useTranslation();
  const copyLog = () =>
    copyText(problemLog()).then(
      () => showToast(t("shell.logCopied")),
      () => showToast(t("common.copyFailed")),
    );
  return <Button kind="bare" icon="copy" label={t("shell.copyLog")} onPress={() => void copyLog()} />;
}

function CrashMessage({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Message icon="problem" text={t("shell.crashed")}>
      <Button label={t("common.retry")} onPress={onRetry} />
      <CopyLogButton />
    </Message>
  );
}

export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error: unknown) {
    recordProblem(error);
  }

  render() {
    return this.state.crashed ? (
      <CrashMessage onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}
