import type { Ref } from "react";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type View, type ViewStyle } from "react-native";
import { useColors } from "@/lib/theme";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** A button of any shape, which shows that it is pressed or disabled. */
export function Touchable({ style, ...props }: TouchableProps) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.ripple, foreground: true }}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled === true && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
