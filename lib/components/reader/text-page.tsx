import { memo, useCallback, useEffect, useLayoutEffect, useMemo, useState } from "react";
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from "react-native";
import type { Reading } from "@/lib/db/content/records";
import { moveFocusTo } from "@/lib/platform/focus";
import { useReaderSession, useReaderState } from "@/lib/reader/reader-session";
import { END_KEY, firstScreenful, rowsOf, type Row } from "@/lib/reader/rows";
import { usePreferences } from "@/lib/stores/preferences";
import { Ending, Heading, Picture } from "./page-furniture";
import { PageScroller } from "./page-scroller";
import { SentenceRow } from "./sentence-row";

interface TextPageProps extends Pick<Reading, "item" | "lines" | "images"> {
  /** How much of the page's bottom the open Word sheet hides. */
  covered: number;
}

/** Rows above the screen change height when they are drawn again after a reflow. A browser allows for that unasked. */
const STEADY = { minIndexForVisible: 0 };

/** Scrolls for the tapped word and for play-all, and holds the reading place when the text reflows. */
function useSteering(scroller: PageScroller, rows: Row[], covered: number) {
  const { store, narrator } = useReaderSession();
  const nikudOn = usePreferences((preferences) => preferences.nikudOn);
  const translateAll = useReaderState((state) => state.translateAll);
  // The platform keeps the top row still as it applies the reflow. Moving the page sooner would count that twice.
  useLayoutEffect(() => {
    const frame = requestAnimationFrame(() => scroller.restorePlace());
    return () => cancelAnimationFrame(frame);
  }, [scroller, nikudOn, translateAll]);

  useEffect(() => {
    const notePlace = () => scroller.notePlace(store.getState().tapped?.view);
    const unsubscribers = [
      usePreferences.subscribe((now, before) => now.nikudOn !== before.nikudOn && notePlace()),
      store.subscribe((now, before) => {
        if (now.translateAll !== before.translateAll) notePlace();
        if (now.tapped === before.tapped) return;
        const [word, lastWord] = [now.tapped?.view, before.tapped?.view];
        if (word) requestAnimationFrame(() => scroller.uncover(word, covered));
        else if (lastWord && now.translated === before.translated) moveFocusTo(lastWord);
      }),
      narrator.state.subscribe(({ mode, line }) => {
        const index = rows.findIndex((row) => row.kind === "line" && row.index === line);
        const key = rows[index]?.key;
        if (key === undefined) return;
        if (mode === "all") scroller.follow(key, index);
        // By the next frame the line has its translation.
        if (mode === "one") requestAnimationFrame(() => scroller.showWhole(key));
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [scroller, store, narrator, rows, covered]);
}

/** Draws a screenful at once, and the rest a few screens ahead of the reader. */
export const TextPage = memo(function TextPage({ item, lines, images, covered }: TextPageProps) {
  const session = useReaderSession();
  const [scroller] = useState(() => new PageScroller());
  const rows = useMemo(() => rowsOf({ lines, images }), [lines, images]);
  const { attachList, attachOrigin, attachViewport } = scroller;
  useSteering(scroller, rows, covered);

  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<Row>) => (
      <View ref={(view) => scroller.attachRow(row.key, view)} collapsable={false}>
        {row.kind === "line" && <SentenceRow line={row.line} index={row.index} />}
        {row.kind === "picture" && <Picture image={row.image} />}
        {row.kind === "heading" && <Heading item={item} withTitle={row === rows[0]} />}
        {row.kind === "end" && <Ending item={item} height={covered + 16} />}
      </View>
    ),
    [scroller, item, rows, covered],
  );

  return (
    <View ref={attachViewport} collapsable={false} style={styles.page}>
      <FlatList
        ref={attachList}
        testID="text"
        data={rows}
        renderItem={renderRow}
        {...{ strictMode: true }}
        ListHeaderComponent={<View ref={attachOrigin} collapsable={false} />}
        initialNumToRender={firstScreenful(rows)}
        maxToRenderPerBatch={3}
        windowSize={9}
        removeClippedSubviews={false}
        maintainVisibleContentPosition={STEADY}
        onScroll={() => scroller.hasReached(END_KEY) && session.finish()}
        onScrollToIndexFailed={({ index, averageItemLength }) => scroller.jumpTo(index * averageItemLength)}
      />
    </View>
  );
});

const styles = StyleSheet.create({ page: { flex: 1 } });
