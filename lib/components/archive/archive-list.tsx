import { useInfiniteQuery, useQueryClient } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { israelDay } from "@/domain/calendar";
import type { ContentItem } from "@/domain/wire/content";
import type { Learner } from "@/lib/account/learner";
import { ARCHIVE_PAGE_SIZE, readArchivePage, type ArchiveFilter } from "@/lib/db/content/items";
import { readMarked } from "@/lib/db/learner/marks";
import { useLearner } from "@/lib/hooks/use-learner";
import { useNow } from "@/lib/hooks/use-now";
import { issueDate } from "../today/issue-date";
import { Button } from "../ui/button";
import { LoadFailure, Loading, Message } from "../ui/message";
import { ArchiveRow } from "./archive-row";

const ARCHIVE_KEY = [["content", "learner"], "archive"];

async function readRows({ content, db }: Learner, filter: ArchiveFilter, after: ContentItem | undefined) {
  const items = await readArchivePage(content, filter, after);
  const ids = items.map(({ id }) => id);
  const readIds = await readMarked(db, "ReadMark", ids);
  return items.map((item, index) => ({
    item,
    read: readIds.includes(item.id),
    startsDay: item.publishDate !== (items[index - 1] ?? after)?.publishDate,
  }));
}

export function ArchiveList({ filter, onShowAll }: { filter: ArchiveFilter; onShowAll: () => void }) {
  const { t } = useTranslation();
  const learner = useLearner();
  const today = israelDay(useNow());
  const archive = useInfiniteQuery({
    queryKey: [...ARCHIVE_KEY, filter],
    queryFn: ({ pageParam }) => readRows(learner, filter, pageParam ?? undefined),
    initialPageParam: null as ContentItem | null,
    getNextPageParam: (rows) => (rows.length < ARCHIVE_PAGE_SIZE ? null : rows.at(-1)?.item),
    select: ({ pages }) => pages.flat(),
    subscribed: useIsFocused(),
  });
  const rows = archive.data;

  // Otherwise the next opening would first read again every page that was scrolled through.
  const queryClient = useQueryClient();
  useEffect(
    () => () => queryClient.removeQueries({ queryKey: [...ARCHIVE_KEY, filter], exact: true }),
    [queryClient, filter],
  );

  if (rows === undefined) {
    return archive.isError ? <LoadFailure error={archive.error} onRetry={archive.refetch} /> : <Loading />;
  }
  if (rows.length === 0) {
    if (filter.kind === undefined && filter.level === undefined) {
      return <Message icon="today" text={t("archive.empty")} />;
    }
    return (
      <Message icon="search" text={t("archive.noMatch")}>
        <Button kind="tinted" label={t("archive.showAll")} onPress={onShowAll} />
      </Message>
    );
  }
  return (
    <FlatList
      testID="archive-list"
      data={rows}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: { item, read, startsDay } }) => (
        <ArchiveRow item={item} read={read} date={startsDay ? issueDate(item.publishDate, today) : undefined} />
      )}
      initialNumToRender={8}
      windowSize={7}
      onEndReachedThreshold={2}
      onEndReached={() => void archive.fetchNextPage({ cancelRefetch: false })}
    />
  );
}
