import { useWindowDimensions } from "react-native";
import { spelled } from "@/domain/nikud";
import type { Entry } from "@/lib/db/content/records";
import { readSavedWord } from "@/lib/db/learner/saved-words";
import { useFocusOn } from "@/lib/hooks/use-focus-on";
import { useStored } from "@/lib/hooks/use-stored";
import { usePreferences } from "@/lib/stores/preferences";
import { SourceSentenceView } from "../review/source-sentence";
import { ConjugationsLink, SaveButton } from "./entry-actions";
import { EntryDetails } from "./entry-details";
import { Headword } from "./headword";
import { SheetFrame } from "./sheet-frame";
import { WordSpeakers } from "./word-speakers";

const SHARE_OF_SCREEN = 0.6;

interface WordSheetProps {
  /** The sheet is open while there is one. */
  entry: Entry | undefined;
  onClose: () => void;
}

/** An entry by itself, outside any text. It goes last in a screen, whose bottom it covers. */
export function WordSheet({ entry, onClose }: WordSheetProps) {
  const height = useWindowDimensions().height * SHARE_OF_SCREEN;
  const page = entry && {
    id: entry.id,
    lead: <Lead entry={entry} />,
    body: <Body entry={entry} />,
    actions: <Actions entry={entry} />,
  };
  return <SheetFrame page={page} height={height} onClose={onClose} />;
}

/** Null when the word is not saved, and undefined until that is known. */
function useSavedWord({ id }: Entry) {
  return useStored(["learner"], ["savedWord", id], async ({ db }) => (await readSavedWord(db, id)) ?? null).data;
}

function Lead({ entry }: { entry: Entry }) {
  const top = useFocusOn(entry.id);
  const nikudOn = usePreferences((preferences) => preferences.nikudOn);
  const { lemmaNikud, lemmaPlain, translit } = entry;
  return (
    <Headword
      ref={top}
      hebrew={lemmaNikud}
      plain={spelled(nikudOn, lemmaNikud, lemmaPlain)}
      translit={translit}
      size={28}
    >
      <WordSpeakers url={entry.audioUrl} />
    </Headword>
  );
}

function Body({ entry }: { entry: Entry }) {
  const saved = useSavedWord(entry);
  return (
    <>
      <EntryDetails entry={entry} senses={entry.definitions} saved={saved !== null} />
      {saved?.sourceSentence && <SourceSentenceView source={saved.sourceSentence} />}
    </>
  );
}

function Actions({ entry }: { entry: Entry }) {
  const saved = useSavedWord(entry);
  return (
    <>
      {saved !== undefined && <SaveButton entry={entry} saved={saved !== null} />}
      <ConjugationsLink entry={entry} />
    </>
  );
}
