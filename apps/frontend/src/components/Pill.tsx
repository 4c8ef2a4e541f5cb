import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../theme';
import type { TintName } from '../theme/colors';
import { Text } from './Text';

export function Pill({ label, tint }: { label: string; tint: TintName }): ReactNode {
  const { ink, ground } = useTheme().colors.tints[tint];
  return (
    <View style={[styles.pill, { backgroundColor: ground }]}>
      <Text size="caption" strong color={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingVertical: 2, paddingHorizontal: space.sm, borderRadius: radius.pill },
});
