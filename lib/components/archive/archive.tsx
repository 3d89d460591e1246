import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ArchiveFilter } from "@/lib/db/content/items";
import { Title } from "../shell/headers";
import { Screen } from "../shell/screen";
import { IconButton } from "../ui/button";
import { ArchiveFilters } from "./archive-filters";
import { ArchiveList } from "./archive-list";

function ArchiveHeader({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const closeButton = useRef<View>(null);
  useEffect(() => closeButton.current?.focus(), []);
  return (
    <View style={styles.header}>
      <Title text={t("screens.archive")} />
      <IconButton ref={closeButton} icon="close" label={t("archive.close")} onPress={onClose} />
    </View>
  );
}

export function Archive({ onClose }: { onClose: () => void }) {
  const [filter, setFilter] = useState<ArchiveFilter>({});
  return (
    <Screen header={<ArchiveHeader onClose={onClose} />}>
      {/* Keyed, so that another filter starts at the top. */}
      <ArchiveList key={`${filter.kind}-${filter.level}`} filter={filter} onShowAll={() => setFilter({})} />
      <ArchiveFilters filter={filter} onChange={setFilter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingLeft: 16, paddingRight: 6, flexDirection: "row", alignItems: "center" },
});
