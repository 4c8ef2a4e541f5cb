import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../theme';
import { Tappable } from './Tappable';

/** Drawn here because the stock switch is too small for a thumb. */
export function Toggle({
  label,
  on,
  onChange,
}: {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={styles.target}
    >
      <View style={[styles.track, on && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { justifyContent: 'center' },
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.secondary },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.card },
}));
