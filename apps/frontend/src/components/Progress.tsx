import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../theme';

interface Props {
  label: string;
  done: number;
  total: number;
  /** One piece for each step, in place of one bar. */
  stepped?: boolean;
}

export function Progress({ label, done, total, stepped }: Props): ReactNode {
  const styles = useStyles();
  const pieces = stepped
    ? Array.from({ length: total }, (_, step) => Number(step < done))
    : [done / (total || 1)];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.bar}
    >
      {pieces.map((share, index) => (
        <View key={index} style={styles.track}>
          <View style={[styles.fill, { width: `${share * 100}%` }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: 6 },
  track: { flex: 1, height: 6, borderRadius: radius.round, backgroundColor: colors.line },
  fill: { height: 6, borderRadius: radius.round, backgroundColor: colors.accent },
}));
