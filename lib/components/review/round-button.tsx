import { CORNER, themedStyles, useColors } from "@/lib/theme";
import { Icon, type IconName } from "../ui/icon";
import { Touchable, type TouchableProps } from "../ui/touchable";

interface RoundButtonProps extends Omit<TouchableProps, "children" | "style"> {
  label: string;
  icon: IconName;
  size: number;
  tinted?: boolean;
}

export function RoundButton({ label, icon, size, tinted = false, ...props }: RoundButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.round, tinted && styles.tinted, { width: size, height: size }]}
    >
      <Icon name={icon} size={size / 2} color={tinted ? colors.primaryText : colors.onPrimary} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  round: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNER.pill,
    overflow: "hidden",
    backgroundColor: colors.primary,
  },
  tinted: { backgroundColor: colors.primaryTint },
}));
