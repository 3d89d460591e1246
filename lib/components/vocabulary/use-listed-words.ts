import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useCallback } from "react";
import { readWordPage, type ListedWord, type WordFilter } from "@/lib/db/vocabulary";
import { useLearner } from "@/lib/hooks/use-learner";

const PAGE_SIZE = 50;

const joinPages = ({ pages }: { pages: ListedWord[][] }) => pages.flat();

/** The list stays as it was until the words for a new filter are read, so typing does not make it flash. */
export function useListedWords(filter: WordFilter) {
  const learner = useLearner();
  const { data, error, isPlaceholderData, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [["learner", "content"], "vocabulary", filter],
    queryFn: ({ pageParam }) => readWordPage(learner, filter, PAGE_SIZE, pageParam),
    initialPageParam: undefined as ListedWord | undefined,
    getNextPageParam: (page) => page[PAGE_SIZE - 1],
    select: joinPages,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });

  const loadMore = useCallback(() => {
    // This joins a reload that is under way rather than cancel it, and that brings no new page: so it asks again.
    async function fetchUntilLonger() {
      const next = await fetchNextPage({ cancelRefetch: false });
      if (next.hasNextPage && next.isSuccess && next.data.length === data?.length) await fetchNextPage();
    }
    void fetchUntilLonger();
  }, [fetchNextPage, data?.length]);

  return { words: data, error, isStale: isPlaceholderData, loadMore, refetch };
}
