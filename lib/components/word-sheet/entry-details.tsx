import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Entry } from "@/lib/db/content/records";
import { describeClass } from "@/lib/reader/describe-word";
import { WordHistory } from "../review/word-history";
import { StoredImage } from "../ui/stored-image";
import { EnglishText, HebrewText } from "../ui/text";

interface EntryDetailsProps {
  entry: Entry;
  /** The definitions that the sheet has not already given. */
  senses?: readonly string[];
  /** Whether those are beside the one that applies in the sentence. */
  others?: boolean;
  saved: boolean;
}

/** What the dictionary says under a headword. */
export function EntryDetails({ entry, senses = [], others = false, saved }: EntryDetailsProps) {
  const { t } = useTranslation();
  const { image } = entry;
  return (
    <>
      <View style={styles.columns}>
        <View style={styles.texts}>
          <EnglishText variant="detail" color="quietText" style={styles.wordClass}>
            {describeClass(entry)}
          </EnglishText>
          {senses.length > 0 && (
            <EnglishText style={styles.senses}>
              {others ? t("wordSheet.otherSenses", { senses: senses.join("; ") }) : numbered(senses)}
            </EnglishText>
          )}
          <View style={styles.facts}>
            <Fact name={t("wordSheet.root")} hebrew={entry.root} />
            <Fact name={t("wordSheet.infinitive")} hebrew={entry.infinitiveNikud} />
            <Fact name={t("wordSheet.plural")} hebrew={entry.pluralNikud} />
          </View>
        </View>
        {image !== undefined && (
          <View role="figure" style={styles.figure}>
            <StoredImage url={image.url} label={image.caption} style={styles.picture} />
            <EnglishText variant="caption" color="quietText" style={styles.caption}>
              {image.caption}
            </EnglishText>
          </View>
        )}
      </View>
      {saved && <WordHistory lexemeId={entry.id} />}
    </>
  );
}

function numbered(senses: readonly string[]): string {
  return senses.map((sense, index) => (senses.length > 1 ? `${index + 1}. ${sense}` : sense)).join("\n");
}

function Fact({ name, hebrew }: { name: string; hebrew: string | undefined }) {
  if (hebrew === undefined) return null;
  return (
    <EnglishText variant="detail" color="quietText">
      {`${name}\u00A0\u00A0`}
      <HebrewText size={19}>{hebrew}</HebrewText>
    </EnglishText>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", alignItems: "flex-start", gap: 12 },
  texts: { flex: 1, gap: 2 },
  wordClass: { fontStyle: "italic" },
  senses: { paddingLeft: 12 },
  facts: { flexDirection: "row", flexWrap: "wrap", columnGap: 16 },
  figure: { maxWidth: "36%", alignItems: "center", gap: 2 },
  picture: { width: 64, height: 64 },
  caption: { textAlign: "center" },
});
