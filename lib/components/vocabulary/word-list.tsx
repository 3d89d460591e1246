import { memo, useCallback, useEffect, useRef } from "react";
import { FlatList, StyleSheet } from "react-native";
import type { ListedWord, WordFilter } from "@/lib/db/vocabulary";
import { useLargeText } from "@/lib/hooks/use-large-text";
import { useNow } from "@/lib/hooks/use-now";
import { WordRow } from "./word-row";

interface WordListProps {
  words: ListedWord[];
  /** A new one starts the list at its top. */
  filter: WordFilter;
  onOpen: (word: ListedWord) => void;
  onDelete: (word: ListedWord) => void;
  onNearEnd: () => void;
}

export const WordList = memo(function WordList({ words, filter, onOpen, onDelete, onNearEnd }: WordListProps) {
  const list = useRef<FlatList<ListedWord>>(null);
  const now = useNow();
  const stacked = useLargeText();
  const renderItem = useCallback(
    ({ item }: { item: ListedWord }) => (
      <WordRow word={item} now={now} stacked={stacked} onOpen={onOpen} onDelete={onDelete} />
    ),
    [now, stacked, onOpen, onDelete],
  );
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);
  return (
    <FlatList
      ref={list}
      testID="word-list"
      data={words}
      renderItem={renderItem}
      initialNumToRender={11}
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={10}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      onEndReached={onNearEnd}
      onEndReachedThreshold={3}
      style={styles.list}
    />
  );
});

const styles = StyleSheet.create({
  list: { flex: 1 },
});
