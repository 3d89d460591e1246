import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, ScrollView, StyleSheet } from "react-native";
import { israelDay } from "@/domain/calendar";
import type { Learner } from "@/lib/account/learner";
import { itemsOf, readIssue } from "@/lib/db/content/items";
import { readMarked } from "@/lib/db/learner/marks";
import { useLearner } from "@/lib/hooks/use-learner";
import { useNow } from "@/lib/hooks/use-now";
import { useStored } from "@/lib/hooks/use-stored";
import { useColors } from "@/lib/theme";
import { LoadFailure, Loading } from "../ui/message";
import { EnglishText } from "../ui/text";
import { IssueHeading } from "./issue-heading";
import { ItemCard } from "./item-card";
import { NoIssue } from "./no-issue";
import { DownloadStatus, RefreshProblem } from "./status-lines";

async function readMarkedIssue({ content, db }: Learner, today: string) {
  const issue = await readIssue(content, today);
  const ids = itemsOf(issue).map((item) => item.id);
  return { ...issue, readIds: await readMarked(db, "ReadMark", ids) };
}

/** The day in Israel. When it turns, the feed is asked for the new issue. */
function useIssueDay(): string {
  const { feed } = useLearner();
  const today = israelDay(useNow());
  const askedOn = useRef(today);
  useEffect(() => {
    if (askedOn.current !== today) feed.start();
    askedOn.current = today;
  }, [feed, today]);
  return today;
}

export function Today() {
  const { t } = useTranslation();
  const colors = useColors();
  const { feed } = useLearner();
  const today = useIssueDay();
  const issue = useStored(["content", "learner"], ["issue", today], (learner) => readMarkedIssue(learner, today));
  const refresh = useMutation<void, Error, "pull" | "button">({ mutationFn: () => feed.run() });
  const refreshingBy = refresh.isPending ? refresh.variables : undefined;
  const button = { refreshing: refreshingBy === "button", onRefresh: () => refresh.mutate("button") };

  if (issue.data === undefined) {
    return issue.isError ? <LoadFailure error={issue.error} onRetry={issue.refetch} /> : <Loading />;
  }
  const { articles, song, readIds } = issue.data;
  if (articles.length === 0 && song === undefined) return issue.isFetching ? <Loading /> : <NoIssue {...button} />;

  return (
    <ScrollView
      contentContainerStyle={styles.list}
      refreshControl={
        <RefreshControl
          refreshing={refreshingBy === "pull"}
          onRefresh={() => refresh.mutate("pull")}
          colors={[colors.primary]}
          tintColor={colors.primary}
          progressBackgroundColor={colors.surface}
        />
      }
    >
      <IssueHeading issueDay={articles[0]?.publishDate} today={today} {...button} />
      <RefreshProblem />
      {articles.map((item) => (
        <ItemCard key={item.id} item={item} read={readIds.includes(item.id)} />
      ))}
      {song !== undefined && (
        <>
          <EnglishText variant="strong" role="heading" style={styles.section}>
            {t("today.latestSong")}
          </EnglishText>
          <ItemCard item={song} read={readIds.includes(song.id)} />
        </>
      )}
      <DownloadStatus />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 12, paddingBottom: 8, gap: 8 },
  section: { marginTop: 12, marginBottom: 4, paddingLeft: 4 },
});
