import { useMemo, useState, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { themedStyles, useColors } from "@/lib/theme";
import { Icon } from "../ui/icon";

const SLOP = 12;
const FAR_ENOUGH = 64;
/** A flick counts for the distance that it would cover in this time. */
const FLICK_SECONDS = 0.05;

interface SwipeToDeleteProps {
  onSwiped: () => void;
  style: StyleProp<ViewStyle>;
  /** Told while the row is out of place: a browser ends a mouse drag with a click, which the row must ignore. */
  children: (isMoving: boolean) => ReactNode;
}

/** The row springs back, since deleting asks first. Gesture Handler's Swipeable costs too much to mount in a long list. */
export function SwipeToDelete({ onSwiped, style, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isMoving, setMoving] = useState(false);
  const offset = useSharedValue(0);
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX(-SLOP)
        .failOffsetY([-SLOP, SLOP])
        .onStart(() => scheduleOnRN(setMoving, true))
        .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
        .onEnd(({ translationX, velocityX }, released) => {
          if (released && translationX + velocityX * FLICK_SECONDS < -FAR_ENOUGH) scheduleOnRN(onSwiped);
          offset.set(withTiming(0, {}, (finished) => finished === true && scheduleOnRN(setMoving, false)));
        }),
    [offset, onSwiped],
  );
  return (
    <View>
      {isMoving && (
        <View style={styles.behind}>
          <Icon name="delete" size={26} color={colors.onDanger} />
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[style, moved]}>{children(isMoving)}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  behind: {
    position: "absolute",
    inset: 0,
    paddingRight: 20,
    alignItems: "flex-end",
    justifyContent: "center",
    backgroundColor: colors.danger,
  },
}));
