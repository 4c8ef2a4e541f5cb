import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { FlameIcon } from '../../components/icons';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useJournal } from '../../hooks/useApp';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useWatched';
import { radius, space, TOUCH, useTheme } from '../../theme';

export function StreakBadge(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors, scale } = useTheme();
  const streak = useQuery(useJournal().insights.streak(useToday()));
  if (!streak) return null;

  const { ink, ground } = colors.tints[streak.current > 0 ? 'workload' : 'neutral'];
  return (
    <Tappable
      onPress={() => navigation.navigate('Tabs', { screen: 'Journey', params: { part: 'streak' } })}
      aria-label={t('today.streak', { count: streak.current })}
      style={[styles.badge, { backgroundColor: ground }]}
    >
      <Icon glyph={FlameIcon} size={17 * Math.min(scale, 1.5)} color={ink} fixed />
      <Text strong color={ink} maxScale={1.75}>
        {streak.current}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TOUCH,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
  },
});
