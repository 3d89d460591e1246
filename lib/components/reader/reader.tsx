import { useEffect, useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useAudioWhileFocused } from "@/lib/audio/use-audio-while-focused";
import type { Reading } from "@/lib/db/content/records";
import { useLargeText } from "@/lib/hooks/use-large-text";
import { useLearner } from "@/lib/hooks/use-learner";
import { useWordStates } from "@/lib/hooks/use-word-states";
import { createReaderSession, ReaderContext, useReaderSession, useReaderState } from "@/lib/reader/reader-session";
import { BackHeader } from "../shell/headers";
import { Screen } from "../shell/screen";
import { occurrencePage } from "../word-sheet/occurrence-page";
import { SheetFrame } from "../word-sheet/sheet-frame";
import { PlaybackBar } from "./playback-bar";
import { SentenceDialog } from "./sentence-dialog";
import { TextPage } from "./text-page";
import { ViewSwitches } from "./view-switches";

const SHEET = { share: 0.5, shareWithLargeText: 0.62, leastHeight: 320 };

function Underlines({ entries }: Pick<Reading, "entries">) {
  const { store } = useReaderSession();
  const wordStates = useWordStates(useMemo(() => [...entries.keys()], [entries]));
  useEffect(() => store.setState({ wordStates }), [store, wordStates]);
  return null;
}

function TappedWordSheet({ height }: { height: number }) {
  const session = useReaderSession();
  const tapped = useReaderState((state) => state.tapped);
  const states = useReaderState((state) => state.wordStates);
  const page =
    tapped && occurrencePage({ lookup: tapped, states, onOpenSentence: () => session.holdLine(tapped.line) });
  return <SheetFrame page={page} height={height} onClose={session.closeSheet} />;
}

/** Key it by the item's version: its session keeps the lines that it was first given. */
export function Reader({ reading }: { reading: Reading }) {
  const learner = useLearner();
  const [session] = useState(() => createReaderSession(learner, reading));
  const [barHeight, setBarHeight] = useState(0);
  const share = useLargeText() ? SHEET.shareWithLargeText : SHEET.share;
  const sheetHeight = Math.max(SHEET.leastHeight, useWindowDimensions().height * share);
  const { item, lines, images, entries } = reading;
  useAudioWhileFocused();

  return (
    <ReaderContext value={session}>
      <Screen
        openBottom
        ground="surface"
        header={
          <BackHeader>
            <ViewSwitches />
          </BackHeader>
        }
      >
        <TextPage item={item} lines={lines} images={images} covered={sheetHeight - barHeight} />
        <PlaybackBar onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)} />
        <TappedWordSheet height={sheetHeight} />
        <SentenceDialog />
        <Underlines entries={entries} />
      </Screen>
    </ReaderContext>
  );
}
