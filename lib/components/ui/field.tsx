import type { ReactNode, Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { textSize } from "@/lib/platform/text-size";
import { CORNER, MAX_TEXT_SCALE, themedStyles } from "@/lib/theme";
import { EnglishText } from "./text";

interface FieldProps extends TextInputProps {
  label: string;
  error: string | undefined;
  action?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({ label, error, action, ...input }: FieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <EnglishText variant="detail" color="quietText">
        {label}
      </EnglishText>
      <View style={[styles.box, error !== undefined && styles.invalid]}>
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          {...input}
          style={styles.input}
        />
        {action}
      </View>
      {error !== undefined && (
        <EnglishText role="alert" variant="detail" color="danger">
          {error}
        </EnglishText>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 4 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: CORNER.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, minWidth: 0, minHeight: 48, paddingHorizontal: 12, fontSize: textSize(16), color: colors.text },
}));
