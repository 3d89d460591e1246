import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { memo, useCallback, useEffect, useRef } from "react";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";
import type { Grade } from "@/domain/wire/learner";
import { moveFocusTo } from "@/lib/platform/focus";
import { recordProblem } from "@/lib/problem-log";
import type { ReviewSession, SessionState, Turn } from "@/lib/review/review-session";
import { useReviewKeys } from "@/lib/review/use-review-keys";
import { useTurnSound } from "@/lib/review/use-turn-sound";
import { CORNER, themedStyles } from "@/lib/theme";
import { AnswerFace } from "./answer-face";
import { AnswerControls } from "./answer-controls";
import { PromptFace } from "./prompt-face";
import { SessionHeading } from "./session-heading";
import { WriteFailure } from "./write-failure";

/** `onTurned` is called in the frame of each new face. */
function Face({ session, onTurned }: { session: ReviewSession; onTurned: () => void }) {
  const turn = useStore(session.store, (state) => state.turn);
  useEffect(() => {
    // It needs the new layout, and asking for that before the frame would have it worked out twice.
    const frame = requestAnimationFrame(onTurned);
    return () => cancelAnimationFrame(frame);
  }, [onTurned, turn?.id, turn?.revealed]);
  if (turn === undefined) return null;
  return turn.revealed ? <AnswerFace word={turn.word} /> : <PromptFace session={session} turn={turn} />;
}

/** Memoised, since a scroll view is slow to redraw. What changes inside it subscribes to the session. */
const CardPage = memo(function CardPage({ session }: { session: ReviewSession }) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const face = useRef<View>(null);
  const showFromTop = useCallback(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
    if (face.current !== null) moveFocusTo(face.current);
  }, []);

  return (
    <ScrollView ref={scroller} contentContainerStyle={styles.content}>
      <SessionHeading session={session} />
      <View ref={face} testID="review-card" tabIndex={-1} style={styles.card}>
        <Face session={session} onTurned={showFromTop} />
      </View>
    </ScrollView>
  );
});

/** The card on screen, between the session's counters and its controls. */
export function TurnView({ session, state, turn }: { session: ReviewSession; state: SessionState; turn: Turn }) {
  const styles = useStyles();
  const reveal = useCallback(() => session.reveal(), [session]);
  const grade = useCallback(
    (chosen: Grade) => {
      session
        .grade(chosen)
        .then((stored) => (stored ? impactAsync(ImpactFeedbackStyle.Light) : undefined))
        .catch(recordProblem);
    },
    [session],
  );
  useReviewKeys(reveal, grade);
  useTurnSound(session, turn);

  return (
    <>
      <CardPage session={session} />
      {state.failure !== undefined && <WriteFailure failure={state.failure} style={styles.failure} />}
      <AnswerControls card={turn.word.card} revealed={turn.revealed} onReveal={reveal} onGrade={grade} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  content: { flexGrow: 1, width: "100%", maxWidth: 600, alignSelf: "center", paddingHorizontal: 12, gap: 8 },
  card: {
    flexGrow: 1,
    padding: 16,
    gap: 12,
    justifyContent: "center",
    borderRadius: CORNER.control,
    backgroundColor: colors.surface,
    // It takes focus only to be read out.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  failure: { paddingHorizontal: 12, paddingTop: 8, textAlign: "center" },
}));
