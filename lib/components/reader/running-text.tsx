import { Fragment, memo, useMemo } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import type { Line } from "@/lib/db/content/records";
import { textSize } from "@/lib/platform/text-size";
import { UNLAYERED } from "@/lib/platform/unlayered";
import { useReaderState } from "@/lib/reader/reader-session";
import { typeset, type Cluster, type Piece } from "@/lib/reader/typeset";
import { usePreferences } from "@/lib/stores/preferences";
import { MAX_TEXT_SCALE } from "@/lib/theme";
import { HebrewText, RIGHT_TO_LEFT_MARK } from "../ui/text";
import { LEFT_TO_RIGHT, Word, type Face } from "./word";

const HALF_SPACE = textSize(4 * Math.min(PixelRatio.getFontScale(), MAX_TEXT_SCALE));

/** A sentence as words that can be tapped, wrapping from the right. */
export const RunningText = memo(function RunningText({ line, face }: { line: Line; face: Face }) {
  const nikudOn = usePreferences((preferences) => preferences.nikudOn);
  const states = useReaderState((state) => state.wordStates);
  const clusters = useMemo(() => typeset(line.tokens, nikudOn), [line, nikudOn]);

  function renderPiece({ text, token }: Piece, key: number, leftToRight: boolean, padLeft: number, padRight: number) {
    if (token === undefined) {
      const padding = { paddingLeft: padLeft, paddingRight: padRight };
      return (
        <HebrewText
          key={key}
          aria-hidden
          selectable={false}
          {...face}
          {...(leftToRight && LEFT_TO_RIGHT)}
          style={[styles.mark, padding, leftToRight && styles.leftToRight]}
        >
          {leftToRight ? text : RIGHT_TO_LEFT_MARK + text}
        </HebrewText>
      );
    }
    const state = states[token.expressionId ?? ""] ?? states[token.lexemeId ?? ""];
    return <Word key={key} {...{ line, token, text, face, leftToRight, state, padLeft, padRight }} />;
  }

  function renderCluster(cluster: Cluster, key: number) {
    const runs = cluster.map(({ leftToRight, pieces }, run) => {
      const elements = pieces.map((piece, at) => {
        const left = at === 0 ? run === cluster.length - 1 : pieces[at - 1]?.spaced;
        const right = at === pieces.length - 1 ? run === 0 : piece.spaced;
        return renderPiece(piece, at, leftToRight, left ? HALF_SPACE : 0, right ? HALF_SPACE : 0);
      });
      if (elements.length === 1) return <Fragment key={run}>{elements}</Fragment>;
      return (
        <View key={run} style={styles.fromLeft}>
          {elements}
        </View>
      );
    });
    if (runs.length === 1) return <Fragment key={key}>{runs}</Fragment>;
    return (
      <View key={key} style={styles.fromRight}>
        {runs}
      </View>
    );
  }

  return (
    <View role={line.isTitle ? "heading" : undefined} style={styles.fromRight}>
      {clusters.map(renderCluster)}
    </View>
  );
});

const styles = StyleSheet.create({
  fromRight: { ...UNLAYERED, maxWidth: "100%", flexDirection: "row-reverse", flexWrap: "wrap" },
  fromLeft: { ...UNLAYERED, maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end" },
  mark: UNLAYERED,
  leftToRight: { writingDirection: "ltr" },
});
