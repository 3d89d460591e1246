import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { themedStyles } from "@/lib/theme";
import { Icon } from "../ui/icon";
import { EnglishText } from "../ui/text";
import { Touchable } from "../ui/touchable";
import type { Library } from "./library-list";

/** Licence files are wrapped for a terminal, which reads raggedly on a phone. */
const unwrapped = (text: string) => text.replace(/(?<=\S) *\n *(?=[^\s*-])/g, " ");

export function LibraryRow({ library, text }: { library: Library; text: string | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const { name, version, licence } = library;
  return (
    <View style={styles.library}>
      <Touchable aria-expanded={open} style={styles.summary} onPress={() => setOpen(!open)}>
        <View style={styles.names}>
          <EnglishText>{name}</EnglishText>
          <EnglishText variant="detail" color="quietText">
            {version} · {licence}
          </EnglishText>
        </View>
        <Icon name={open ? "collapse" : "expand"} />
      </Touchable>
      {open && (
        <EnglishText selectable variant="detail" color="quietText" style={styles.text}>
          {text === undefined ? t("licences.noText", { licence }) : unwrapped(text)}
        </EnglishText>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  library: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.border, backgroundColor: colors.surface },
  summary: { paddingHorizontal: 16, paddingVertical: 10, flexDirection: "row", alignItems: "center", gap: 8 },
  names: { flex: 1, gap: 2 },
  text: { paddingHorizontal: 16, paddingBottom: 16 },
}));
