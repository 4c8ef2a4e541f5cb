import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Platform, type ViewProps } from 'react-native';

const DURATION_MS = 160;
const RISE = 12;

/** Its content fades in and settles, or simply appears under "reduce motion". */
export function Arrive({ style, ...props }: ViewProps): ReactNode {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((still) =>
      Animated.timing(progress, {
        toValue: 1,
        duration: still ? 0 : DURATION_MS,
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [progress]);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [RISE, 0] });
  return <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]} {...props} />;
}
