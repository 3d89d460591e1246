import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { spelled } from "@/domain/nikud";
import { useIsPlayable } from "@/lib/audio/player";
import type { Entry, Reading } from "@/lib/db/content/records";
import { useFocusOn } from "@/lib/hooks/use-focus-on";
import type { WordStates } from "@/lib/hooks/use-word-states";
import { describeGrammar } from "@/lib/reader/describe-word";
import { clipFor, sourceSentenceOf, type Occurrence } from "@/lib/reader/occurrence";
import { usePreferences } from "@/lib/stores/preferences";
import { themedStyles, TOUCH_TARGET } from "@/lib/theme";
import { SpeakerButton } from "../audio/speaker-button";
import { EnglishText } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { ConjugationsLink, SaveButton } from "./entry-actions";
import { EntryDetails } from "./entry-details";
import { Headword } from "./headword";
import type { SheetPage } from "./sheet-frame";
import { WordParts } from "./word-parts";
import { WordSpeakers } from "./word-speakers";

interface Lookup {
  occurrence: Occurrence;
  entry: Entry | undefined;
  expression: Entry | undefined;
  states: WordStates;
  onOpenSentence: () => void;
}

const NO_SENSES: string[] = [];

/** The Word sheet for a word in a text. The docked buttons are for what it leads with. */
export function occurrencePage(
  occurrence: Occurrence,
  entries: Reading["entries"],
  states: WordStates,
  onOpenSentence: () => void,
): SheetPage {
  const { id, lexemeId = "", expressionId = "" } = occurrence.token;
  const [entry, expression] = [entries.get(lexemeId), entries.get(expressionId)];
  const lead = expression ?? entry;
  return {
    id,
    body: <OccurrenceBody {...{ occurrence, entry, expression, states, onOpenSentence }} />,
    actions: lead && (
      <>
        <SaveButton entry={lead} saved={lead.id in states} source={() => sourceOf(occurrence, lead === expression)} />
        <ConjugationsLink entry={entry?.pos === "verb" ? entry : lead} />
      </>
    ),
  };
}

function sourceOf(occurrence: Occurrence, ofExpression: boolean) {
  const sourceSentence = sourceSentenceOf(occurrence, ofExpression ? "expression" : "word");
  return { sourceItemId: occurrence.line.itemId, sourceSentence };
}

function OccurrenceBody({ occurrence, entry, expression, states, onOpenSentence }: Lookup) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { token, line } = occurrence;
  const top = useFocusOn(token);
  const nikudOn = usePreferences((preferences) => preferences.nikudOn);
  const clip = clipFor(occurrence, entry ?? expression);
  const playable = useIsPlayable(clip);
  const grammar = describeGrammar(token.grammar);
  // With no sense chosen for this sentence, all of them are given alike.
  const meaning = token.meaning ?? entry?.definitions.join("; ");
  const otherSenses = token.meaning === undefined ? [] : entry?.definitions.filter((sense) => sense !== meaning);
  const { parts = [] } = token;
  const partsAddToMeaning = parts.length > 1 || parts.some(({ gloss }) => gloss.replaceAll(" / ", "; ") !== meaning);
  const isLemma = token.surfaceNikud === entry?.lemmaNikud && token.translit === entry.translit;

  return (
    <>
      {expression && (
        <>
          <Headword ref={top} hebrew={expression.lemmaNikud} translit={expression.translit} size={26}>
            <SpeakerButton url={expression.audioUrl} label={t("wordSheet.playExpression")} />
          </Headword>
          <EnglishText variant="title">{expression.definitions.join("; ")}</EnglishText>
          <EntryDetails entry={expression} senses={NO_SENSES} saved={expression.id in states} />
          <EnglishText variant="caption" color="quietText" style={styles.section}>
            {t("wordSheet.thisWord")}
          </EnglishText>
        </>
      )}
      <Headword
        ref={expression ? undefined : top}
        hebrew={token.surfaceNikud}
        plain={spelled(nikudOn, token.surfaceNikud, token.surfacePlain)}
        translit={token.translit ?? (token.surfaceNikud === entry?.lemmaNikud ? entry.translit : undefined)}
        size={expression ? 22 : 28}
      >
        <WordSpeakers url={entry ? clip : (token.audioUrl ?? clip)} />
      </Headword>
      <EnglishText testID="meaning" variant={expression ? "strong" : "title"} color={entry ? "text" : "quietText"}>
        {entry ? meaning : t("wordSheet.noDefinition")}
      </EnglishText>
      {!playable && (
        <EnglishText variant="detail" color="danger">
          {t("audio.unavailable")}
        </EnglishText>
      )}
      {partsAddToMeaning && <WordParts parts={parts} />}
      {grammar !== "" && (
        <EnglishText variant="detail" color="quietText">
          {grammar}
        </EnglishText>
      )}
      {entry && (
        <View style={styles.entry}>
          {!isLemma && (
            <Headword hebrew={entry.lemmaNikud} translit={entry.translit} size={22}>
              <SpeakerButton url={entry.audioUrl} label={t("wordSheet.playLemma")} />
            </Headword>
          )}
          <EntryDetails entry={entry} senses={otherSenses ?? NO_SENSES} others saved={entry.id in states} />
          {expression && (
            <SaveButton alone entry={entry} saved={entry.id in states} source={() => sourceOf(occurrence, false)} />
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
  section: { paddingTop: 8, borderTopWidth: 1, borderColor: colors.border },
  entry: { marginTop: 2, paddingTop: 4, gap: 2, borderTopWidth: 1, borderColor: colors.border },
  sentence: { minHeight: TOUCH_TARGET, justifyContent: "center" },
}));
