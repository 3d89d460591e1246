import { useTranslation } from "react-i18next";
import { ScrollView, TextInput, View } from "react-native";
import { CARD_STATES } from "@/domain/wire/learner";
import type { WordFilter } from "@/lib/db/vocabulary";
import { textSize } from "@/lib/platform/text-size";
import { CORNER, MAX_TEXT_SCALE, themedStyles, TOUCH_TARGET, useColors } from "@/lib/theme";
import { IconButton } from "../ui/button";
import { Chip } from "../ui/chip";
import { Icon } from "../ui/icon";
import { SortMenu } from "./sort-menu";

const LONGEST_SEARCH = 200;

interface FilterDockProps {
  filter: WordFilter;
  onChange: (changes: Partial<WordFilter>) => void;
}

export function FilterDock({ filter, onChange }: FilterDockProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.dock}>
      <View style={styles.searchRow}>
        <View style={styles.pill}>
          <Icon name="search" size={20} color={colors.quietText} />
          <TextInput
            role="searchbox"
            aria-label={t("vocabulary.searchLabel")}
            placeholder={t("vocabulary.search")}
            placeholderTextColor={colors.quietText}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="search"
            maxLength={LONGEST_SEARCH}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            value={filter.search}
            onChangeText={(search) => onChange({ search })}
            style={styles.input}
          />
          {filter.search !== "" && (
            <IconButton icon="close" label={t("vocabulary.clearSearch")} onPress={() => onChange({ search: "" })} />
          )}
        </View>
        <SortMenu order={filter.order} onChange={(order) => onChange({ order })} />
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {CARD_STATES.map((state) => (
          <Chip
            key={state}
            label={t(`cardStates.${state}`)}
            selected={filter.state === state}
            onPress={() => onChange({ state: filter.state === state ? undefined : state })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: { paddingVertical: 8, gap: 8 },
  searchRow: { flexDirection: "row", paddingHorizontal: 8, gap: 8 },
  pill: {
    flex: 1,
    paddingLeft: 12,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: CORNER.pill,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
    borderRadius: CORNER.pill,
    fontSize: textSize(16),
    color: colors.text,
  },
  chips: { flexGrow: 1, paddingHorizontal: 8, gap: 8 },
}));
