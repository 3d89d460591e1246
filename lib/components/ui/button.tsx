import { ActivityIndicator, StyleSheet } from "react-native";
import { CORNER, TOUCH_TARGET, useColors } from "@/lib/theme";
import { Icon, type IconName } from "./icon";
import { EnglishText } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

const KINDS = {
  primary: { ground: "primary", ink: "onPrimary" },
  tinted: { ground: "primaryTint", ink: "primaryText" },
  danger: { ground: "danger", ink: "onDanger" },
  bare: { ground: undefined, ink: "primaryText" },
} as const;

interface LabelledProps extends Omit<TouchableProps, "children"> {
  label: string;
}

interface ButtonProps extends LabelledProps {
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
}

export function Button({ label, kind = "primary", icon, busy = false, style, ...props }: ButtonProps) {
  const colors = useColors();
  const { ground, ink } = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      {...props}
      style={[styles.button, ground !== undefined && { backgroundColor: colors[ground] }, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && icon !== undefined && <Icon name={icon} size={20} color={colors[ink]} />}
      <EnglishText variant="strong" color={ink} style={styles.label}>
        {label}
      </EnglishText>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  color,
  style,
  ...props
}: LabelledProps & { icon: IconName; color?: string }) {
  return (
    <Touchable aria-label={label} {...props} style={[styles.iconButton, style]}>
      <Icon name={icon} size={26} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: CORNER.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    overflow: "hidden",
  },
  label: { flexShrink: 1, textAlign: "center" },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: CORNER.pill,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
});
