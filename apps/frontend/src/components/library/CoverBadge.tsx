import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme';
import { ON_COVER } from '../../theme/colors';

/** A dark disc that keeps an `ON_COVER.ink` icon legible on any artwork. */
export function CoverBadge({ size, children }: { size: number; children: ReactNode }): ReactNode {
  return <View style={[styles.badge, { width: size, height: size }]}>{children}</View>;
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: ON_COVER.ground,
  },
});
