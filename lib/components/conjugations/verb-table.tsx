import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spelled } from "@/domain/nikud";
import { TENSES, type Conjugation } from "@/domain/wire/content";
import type { Learner } from "@/lib/account/learner";
import { useAudioWhileFocused } from "@/lib/audio/use-audio-while-focused";
import { readConjugations, readEntries } from "@/lib/db/content/entries";
import type { Entry } from "@/lib/db/content/records";
import { downloadMissingEntries } from "@/lib/feed/load-content";
import { useStored } from "@/lib/hooks/use-stored";
import { usePreferences } from "@/lib/stores/preferences";
import { Chip } from "../ui/chip";
import { LoadFailure, Loading, Message } from "../ui/message";
import { Section, SectionPage } from "../ui/section";
import { EnglishText, HebrewText } from "../ui/text";
import { FormRow } from "./form-row";

const LAYOUTS = ["grouped", "flat"] as const;

async function loadVerb(learner: Learner, lexemeId: string) {
  await downloadMissingEntries(learner, [lexemeId]);
  const entry = (await readEntries(learner.content, [lexemeId])).get(lexemeId);
  return { entry, forms: await readConjugations(learner.content, lexemeId) };
}

function Headword({ entry }: { entry: Entry }) {
  const nikudOn = usePreferences((preferences) => preferences.nikudOn);
  return (
    <View style={styles.headword}>
      <HebrewText bold size={30} style={styles.centred}>
        {spelled(nikudOn, entry.lemmaNikud, entry.lemmaPlain)}
      </HebrewText>
      <EnglishText color="quietText" style={styles.centred}>
        {entry.definitions.join("; ")}
      </EnglishText>
    </View>
  );
}

function Forms({ forms, grouped }: { forms: Conjugation[]; grouped: boolean }) {
  const { t } = useTranslation();
  const tenses = TENSES.map((tense) => ({
    tense,
    rows: forms
      .filter((form) => form.tense === tense)
      .map((form, index) => <FormRow key={`${tense}${index}`} form={form} namesTense={!grouped} />),
  })).filter(({ rows }) => rows.length > 0);

  if (!grouped) return <Section>{tenses.flatMap(({ rows }) => rows)}</Section>;
  return tenses.map(({ tense, rows }) => (
    <Section key={tense} title={t(`conjugations.tenses.${tense}`)}>
      {rows}
    </Section>
  ));
}

export function VerbTable({ lexemeId }: { lexemeId: string }) {
  const { t } = useTranslation();
  const [layout, setLayout] = useState<(typeof LAYOUTS)[number]>("grouped");
  const { data, error, refetch } = useStored(["content"], ["verb", lexemeId], (learner) => loadVerb(learner, lexemeId));
  useAudioWhileFocused();

  if (data === undefined) return error === null ? <Loading /> : <LoadFailure error={error} onRetry={refetch} />;
  if (data.entry === undefined) return <Message icon="problem" text={t("conjugations.unknown")} />;
  if (data.forms.length === 0) return <Message icon="conjugations" text={t("conjugations.none")} />;
  return (
    <>
      <SectionPage>
        <Headword entry={data.entry} />
        <Forms forms={data.forms} grouped={layout === "grouped"} />
      </SectionPage>
      <View style={styles.dock}>
        {LAYOUTS.map((choice) => (
          <View key={choice} style={styles.half}>
            <Chip label={t(`conjugations.${choice}`)} selected={choice === layout} onPress={() => setLayout(choice)} />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  headword: { paddingHorizontal: 4 },
  centred: { textAlign: "center" },
  half: { flex: 1 },
  dock: { flexDirection: "row", paddingHorizontal: 12, paddingVertical: 8, gap: 8 },
});
