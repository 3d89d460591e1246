import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { CORNER, themedStyles } from "@/lib/theme";
import { EnglishText } from "./text";

function PlainToast({ message }: { message: string | undefined }) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.toast}>
      <EnglishText color="page">{message}</EnglishText>
    </View>
  );
}

const config: ToastConfig = {
  plain: ({ text1, isVisible }) => (isVisible ? <PlainToast message={text1} /> : null),
};

export function ToastHost() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 56} />;
}

const useStyles = themedStyles((colors) => ({
  toast: {
    pointerEvents: "none",
    marginHorizontal: 16,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: CORNER.control,
    backgroundColor: colors.text,
  },
}));
