import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ArchiveFilter } from "@/lib/db/content/items";
import { themedStyles } from "@/lib/theme";
import { Chip } from "../ui/chip";

const KINDS = [
  { kind: "article", label: "archive.articles" },
  { kind: "song", label: "archive.songs" },
] as const;
const LEVELS = [1, 2, 3];

interface ArchiveFiltersProps {
  filter: ArchiveFilter;
  onChange: (filter: ArchiveFilter) => void;
}

/** A second tap on a chip turns it off. */
export function ArchiveFilters({ filter, onChange }: ArchiveFiltersProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.dock}>
      <View style={styles.row}>
        {KINDS.map(({ kind, label }) => (
          <Chip
            key={kind}
            label={t(label)}
            selected={filter.kind === kind}
            onPress={() => onChange({ ...filter, kind: filter.kind === kind ? undefined : kind })}
          />
        ))}
      </View>
      <View style={styles.row}>
        {LEVELS.map((level) => (
          <Chip
            key={level}
            label={t("items.level", { level })}
            selected={filter.level === level}
            onPress={() => onChange({ ...filter, level: filter.level === level ? undefined : level })}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: { padding: 8, gap: 6, borderTopWidth: 1, borderColor: colors.border },
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
}));
