import { CORNER, themedStyles, TOUCH_TARGET } from "@/lib/theme";
import { EnglishText } from "./text";
import { Touchable } from "./touchable";

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
}

/** A choice that is on or off, such as a filter. */
export function Chip({ label, selected, onPress }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      <EnglishText variant="detail" color={selected ? "onPrimary" : "text"}>
        {label}
      </EnglishText>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 8,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNER.control,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  selected: { backgroundColor: colors.primary },
}));
