import { t as translate } from "i18next";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, KeyboardAvoidingView, StyleSheet } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import type { Learner } from "@/lib/account/learner";
import { useAudioWhileFocused } from "@/lib/audio/use-audio-while-focused";
import { readEntries } from "@/lib/db/content/entries";
import type { Entry } from "@/lib/db/content/records";
import { unsaveWord } from "@/lib/db/learner/saved-words";
import type { ListedWord, WordFilter } from "@/lib/db/vocabulary";
import { downloadMissingEntries } from "@/lib/feed/load-content";
import { useLearner } from "@/lib/hooks/use-learner";
import { announceChange } from "@/lib/query-client";
import { usePreferences } from "@/lib/stores/preferences";
import { showProblem, showToast } from "@/lib/toasts";
import { ConfirmDialog } from "../ui/confirm-dialog";
import { LoadFailure, Loading } from "../ui/message";
import { WordSheet } from "../word-sheet/word-sheet";
import { FilterDock } from "./filter-dock";
import { NoMatch, NoWords } from "./no-words";
import { useListedWords } from "./use-listed-words";
import { WordList } from "./word-list";
import { headwordOf } from "./word-row";

const UNFILTERED = { search: "", state: undefined };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

async function downloadEntry(learner: Learner, lexemeId: string): Promise<Entry | undefined> {
  await downloadMissingEntries(learner, [lexemeId]);
  announceChange("content");
  const entry = (await readEntries(learner.content, [lexemeId])).get(lexemeId);
  if (entry === undefined) showToast(translate("vocabulary.notPublished"));
  return entry;
}

function DeleteWordDialog({
  word,
  onDeleted,
  onClose,
}: {
  word: ListedWord;
  onDeleted: () => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { db } = useLearner();
  const headword = headwordOf(
    word,
    usePreferences((preferences) => preferences.nikudOn),
  );
  return (
    <ConfirmDialog
      title={t("vocabulary.deleteTitle")}
      message={t("vocabulary.deleteMessage", { word: headword ?? t("vocabulary.thisWord") })}
      confirmLabel={t("vocabulary.delete")}
      onConfirm={() => unsaveWord(db, word.lexemeId).then(onDeleted)}
      onClose={onClose}
    />
  );
}

export function VocabularyBrowser() {
  const learner = useLearner();
  const [filter, setFilter] = useState<WordFilter>({ ...UNFILTERED, order: "saved" });
  const [opened, setOpened] = useState<Entry>();
  const [doomed, setDoomed] = useState<ListedWord>();
  const { words, error, isStale, loadMore, refetch } = useListedWords(filter);
  useAudioWhileFocused();

  const changeFilter = (changes: Partial<WordFilter>) => setFilter((before) => ({ ...before, ...changes }));
  const closeSheet = useCallback(() => setOpened(undefined), []);
  const openSheet = useCallback(
    ({ entry, lexemeId }: ListedWord) => {
      Keyboard.dismiss();
      if (entry !== undefined) setOpened(entry);
      else downloadEntry(learner, lexemeId).then(setOpened, showProblem);
    },
    [learner],
  );
  const askToDelete = useCallback((word: ListedWord) => {
    Keyboard.dismiss();
    setDoomed(word);
  }, []);

  const isFiltered = filter.search !== "" || filter.state !== undefined;
  const hasNoWords = words?.length === 0 && !isFiltered && !isStale;

  function body() {
    if (error !== null) return <LoadFailure error={error} onRetry={refetch} />;
    if (words === undefined) return <Loading />;
    if (hasNoWords) return <NoWords />;
    if (words.length === 0) return <NoMatch onShowAll={() => changeFilter(UNFILTERED)} />;
    return <WordList words={words} filter={filter} onOpen={openSheet} onDelete={askToDelete} onNearEnd={loadMore} />;
  }

  return (
    <>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {body()}
        {words !== undefined && !hasNoWords && <FilterDock filter={filter} onChange={changeFilter} />}
      </KeyboardAvoidingView>
      {/* The tab bar below already keeps clear of the home bar. */}
      <SafeAreaInsetsContext value={NO_INSETS}>
        <WordSheet entry={opened} onClose={closeSheet} />
      </SafeAreaInsetsContext>
      {doomed !== undefined && (
        <DeleteWordDialog word={doomed} onDeleted={closeSheet} onClose={() => setDoomed(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
