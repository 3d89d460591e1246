import { useQuery } from "@tanstack/react-query";
import { usePathname } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Notice } from "@/domain/wire/content";
import { dismissNotice, readUnseenNotices } from "@/lib/feed/unseen-notices";
import { useLearner } from "@/lib/hooks/use-learner";
import { useContentStatus } from "@/lib/stores/content-status";
import { useSyncStatus } from "@/lib/stores/sync-status";
import { showProblem } from "@/lib/toasts";
import { openItem } from "../today/open-item";
import { Button } from "../ui/button";
import { Dialog } from "../ui/dialog";
import { EnglishText } from "../ui/text";

/** Anywhere else the learner is reading, reviewing or deciding something, and a notice waits. */
const RESTING_PLACES = ["/", "/vocabulary", "/progress"];

function NextNotice({ justSynced }: { justSynced: boolean }) {
  const { t } = useTranslation();
  const learner = useLearner();
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const { data: unseen } = useQuery({
    queryKey: [["content", "learner"], "unseenNotices", justSynced],
    queryFn: () => readUnseenNotices(learner, { justSynced }),
    placeholderData: (shown) => shown,
    // What was read before the learner left for the Reader must not flash up when they return.
    gcTime: 0,
  });
  const notice = unseen?.find(({ id }) => !dismissedIds.includes(id));
  if (notice === undefined) return null;

  /** It closes once the mark is stored, so that quitting straight after cannot bring it back. */
  async function dismiss({ id }: Notice, itemToOpen?: string) {
    await dismissNotice(learner, id).catch(showProblem);
    setDismissedIds((ids) => [...ids, id]);
    if (itemToOpen !== undefined) openItem(itemToOpen);
  }

  const { title, body, targetItemId } = notice;
  return (
    <Dialog
      key={notice.id}
      title={title}
      opensUnderFinger={dismissedIds.length > 0}
      onClose={() => void dismiss(notice)}
      actions={
        <>
          <Button
            kind={targetItemId === undefined ? "primary" : "bare"}
            label={t("notices.dismiss")}
            onPress={() => void dismiss(notice)}
          />
          {targetItemId !== undefined && (
            <Button label={t("notices.open")} onPress={() => void dismiss(notice, targetItemId)} />
          )}
        </>
      }
    >
      <EnglishText>{body}</EnglishText>
    </Dialog>
  );
}

/** Waits for the launch's sync and feed to end, well or badly: they tell what was dismissed elsewhere, or withdrawn. */
export function NoticePopup() {
  const isResting = RESTING_PLACES.includes(usePathname());
  const synced = useSyncStatus((status) => status.hasSynced);
  const syncFailed = useSyncStatus((status) => status.failure !== undefined);
  const feedEnded = useContentStatus((status) => status.feedRead || status.feedFailure !== undefined);
  return isResting && feedEnded && (synced || syncFailed) ? <NextNotice justSynced={synced} /> : null;
}
