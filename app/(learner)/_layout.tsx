import { Stack } from "expo-router";
import { NoticePopup } from "@/lib/components/notices/notice-popup";
import { useStackOptions } from "@/lib/components/shell/stack-options";
import { LearnerContext } from "@/lib/hooks/use-learner";
import { useSession } from "@/lib/stores/session";

export const unstable_settings = { anchor: "(home)" };

/** Keyed by account, so that no screen's state outlives its learner. */
export default function LearnerLayout() {
  const learner = useSession((session) => session.learner);
  const screenOptions = useStackOptions();
  if (learner === undefined) return null;
  return (
    <LearnerContext key={learner.db.userId} value={learner}>
      <Stack screenOptions={screenOptions} />
      <NoticePopup />
    </LearnerContext>
  );
}
