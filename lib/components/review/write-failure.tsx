import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, type TextProps } from "react-native";
import { explain } from "@/lib/explain";
import type { SessionState } from "@/lib/review/review-session";
import { EnglishText } from "../ui/text";

interface WriteFailureProps extends TextProps {
  failure: NonNullable<SessionState["failure"]>;
}

/** Stays until the next try, unlike a toast: the learner must not think that the grade was kept. */
export function WriteFailure({ failure, ...props }: WriteFailureProps) {
  const { t } = useTranslation();
  const text = t(`review.failed.${failure.action}`, { reason: explain(failure.error) });
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <EnglishText role="alert" variant="detail" color="danger" {...props}>
      {text}
    </EnglishText>
  );
}
