import { t } from "i18next";
import type { Ref } from "react";
import { Text, type View } from "react-native";
import { spelled } from "@/domain/nikud";
import { useFocusOn } from "@/lib/hooks/use-focus-on";
import { textSize } from "@/lib/platform/text-size";
import { clipFor, inflectedMeaningOf, meaningOf, type Lookup } from "@/lib/reader/occurrence";
import { usePreferences } from "@/lib/stores/preferences";
import { themedStyles } from "@/lib/theme";
import { SpeakerButton } from "../audio/speaker-button";
import { EnglishText } from "../ui/text";
import { Headword } from "./headword";
import { WordSpeakers } from "./word-speakers";

/** What a tap answers first: the expression if there is one, or else the word, with its meaning. */
export function OccurrenceLead({ lookup }: { lookup: Lookup }) {
  const { token, expression } = lookup;
  const top = useFocusOn(token);
  if (expression === undefined) return <WrittenWord ref={top} lookup={lookup} />;
  return (
    <>
      <Headword ref={top} hebrew={expression.lemmaNikud} translit={expression.translit} size={28}>
        <SpeakerButton url={expression.audioUrl} label={t("wordSheet.playExpression")} />
      </Headword>
      <EnglishText testID="expression-meaning" variant="title">
        {expression.definitions.join("; ")}
      </EnglishText>
    </>
  );
}

/** The word as the text has it. It is smaller beneath an expression. */
export function WrittenWord({ lookup, ref }: { lookup: Lookup; ref?: Ref<View> }) {
  const { token, entry, expression } = lookup;
  const nikudOn = usePreferences((preferences) => preferences.nikudOn);
  const styles = useStyles();
  const inflected = inflectedMeaningOf(lookup);
  return (
    <>
      <Headword
        ref={ref}
        hebrew={token.surfaceNikud}
        plain={spelled(nikudOn, token.surfaceNikud, token.surfacePlain)}
        translit={token.translit ?? (token.surfaceNikud === entry?.lemmaNikud ? entry.translit : undefined)}
        size={expression ? 22 : 28}
      >
        <WordSpeakers url={token.audioUrl ?? clipFor(lookup)} />
      </Headword>
      <EnglishText variant={expression ? "strong" : "title"} color={entry ? "text" : "quietText"}>
        {inflected !== undefined && `${inflected}\u2002`}
        <Text testID="meaning" style={inflected !== undefined && styles.beside}>
          {meaningOf(lookup) ?? t("wordSheet.noDefinition")}
        </Text>
      </EnglishText>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  beside: { fontSize: textSize(16), fontWeight: "400", color: colors.quietText },
}));
