import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsPlayable } from "@/lib/audio/player";
import type { Entry } from "@/lib/db/content/records";
import type { WordStates } from "@/lib/hooks/use-word-states";
import { describeGrammar } from "@/lib/reader/describe-word";
import { clipFor, sourceSentenceOf, type Lookup } from "@/lib/reader/occurrence";
import { themedStyles, TOUCH_TARGET } from "@/lib/theme";
import { SpeakerButton } from "../audio/speaker-button";
import { EnglishText } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { ConjugationsLink, SaveButton } from "./entry-actions";
import { EntryDetails } from "./entry-details";
import { Headword } from "./headword";
import { OccurrenceLead, WrittenWord } from "./occurrence-lead";
import type { SheetPage } from "./sheet-frame";
import { WordParts } from "./word-parts";

interface ExplanationProps {
  lookup: Lookup;
  states: WordStates;
  onOpenSentence: () => void;
}

/** The Word sheet for a word in a text. The docked Save is for what it leads with. */
export function occurrencePage(props: ExplanationProps): SheetPage {
  const { lookup, states } = props;
  const { token, entry, expression } = lookup;
  const first = expression ?? entry;
  return {
    id: token.id,
    lead: <OccurrenceLead lookup={lookup} />,
    body: <Explanation {...props} />,
    actions: first && (
      <>
        <SaveButton entry={first} saved={first.id in states} source={() => sourceOf(lookup, first)} />
        <ConjugationsLink entry={entry?.pos === "verb" ? entry : first} />
      </>
    ),
  };
}

function sourceOf(lookup: Lookup, saving: Entry) {
  const sourceSentence = sourceSentenceOf(lookup, saving === lookup.expression ? "expression" : "word");
  return { sourceItemId: lookup.line.itemId, sourceSentence };
}

function Explanation({ lookup, states, onOpenSentence }: ExplanationProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { token, line, entry, expression } = lookup;
  const { parts = [] } = token;
  const playable = useIsPlayable(clipFor(lookup));
  const grammar = describeGrammar(token.grammar);
  const isLemma = token.surfaceNikud === entry?.lemmaNikud && (token.translit ?? entry.translit) === entry.translit;
  const otherSenses = token.meaning === undefined ? [] : entry?.definitions.filter((sense) => sense !== token.meaning);

  return (
    <>
      {expression && (
        <>
          <EntryDetails entry={expression} saved={expression.id in states} />
          <View style={styles.section}>
            <EnglishText variant="caption" color="quietText">
              {t("wordSheet.thisWord")}
            </EnglishText>
            <WrittenWord lookup={lookup} />
          </View>
        </>
      )}
      {!playable && (
        <EnglishText variant="detail" color="danger">
          {t("audio.unavailable")}
        </EnglishText>
      )}
      {parts.length > 1 && <WordParts parts={parts} />}
      {grammar !== "" && (
        <EnglishText variant="detail" color="quietText">
          {grammar}
        </EnglishText>
      )}
      {entry && (
        <View style={styles.section}>
          {!isLemma && (
            <Headword hebrew={entry.lemmaNikud} translit={entry.translit} size={22}>
              <SpeakerButton url={entry.audioUrl} label={t("wordSheet.playLemma")} />
            </Headword>
          )}
          <EntryDetails entry={entry} senses={otherSenses} others saved={entry.id in states} />
          {expression && (
            <SaveButton alone entry={entry} saved={entry.id in states} source={() => sourceOf(lookup, entry)} />
          )}
        </View>
      )}
      <Touchable accessibilityHint={t("reader.openSentence")} onPress={onOpenSentence} style={styles.sentence}>
        <EnglishText variant="detail" color="quietText">
          {t("wordSheet.quoted", { sentence: line.translation })}
        </EnglishText>
      </Touchable>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  section: { marginTop: 2, paddingTop: 6, gap: 2, borderTopWidth: 1, borderColor: colors.border },
  sentence: { minHeight: TOUCH_TARGET, justifyContent: "center" },
}));
