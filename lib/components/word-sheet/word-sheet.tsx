import { useWindowDimensions } from "react-native";
import type { Entry } from "@/lib/db/content/records";
import { SheetFrame, SheetPage } from "./sheet-frame";
import { EnglishText, HebrewText } from "../ui/text";

const SHARE_OF_SCREEN = 0.7;

interface WordSheetProps {
  /** The sheet is open while there is one. */
  entry: Entry | undefined;
  onClose: () => void;
}

/** An entry by itself, outside any text. It goes last in a screen, whose bottom it covers. */
export function WordSheet({ entry, onClose }: WordSheetProps) {
  const height = useWindowDimensions().height * SHARE_OF_SCREEN;
  return (
    <SheetFrame open={entry !== undefined} height={height} onClose={onClose}>
      {entry !== undefined && (
        <SheetPage actions={null} onClose={onClose}>
          <HebrewText bold>{entry.lemmaNikud}</HebrewText>
          <EnglishText>{entry.definitions.join("; ")}</EnglishText>
        </SheetPage>
      )}
    </SheetFrame>
  );
}
