import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useCallback, useEffect, useRef } from "react";
import { ScrollView, View } from "react-native";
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

/** The card on screen, between the session's counters and its controls. */
export function TurnView({ session, state, turn }: { session: ReviewSession; state: SessionState; turn: Turn }) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const face = useRef<View>(null);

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
  useEffect(() => {
    // Both need the new layout, and asking for it before the frame would have it worked out twice.
    const frame = requestAnimationFrame(() => {
      scroller.current?.scrollTo({ y: 0, animated: false });
      if (face.current !== null) moveFocusTo(face.current);
    });
    return () => cancelAnimationFrame(frame);
  }, [turn.id, turn.revealed]);

  return (
    <>
      <ScrollView ref={scroller} contentContainerStyle={styles.content}>
        <SessionHeading
          session={session}
          promptType={turn.promptType}
          left={state.queue.length}
          canUndo={state.graded.length > 0}
        />
        <View ref={face} testID="review-card" tabIndex={-1} style={styles.card}>
          {turn.revealed ? <AnswerFace word={turn.word} /> : <PromptFace session={session} turn={turn} />}
        </View>
      </ScrollView>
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
