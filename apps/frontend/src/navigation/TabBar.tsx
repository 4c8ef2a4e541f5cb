import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Icon, type Glyph } from '../components/Icon';
import { ChartSplineIcon, RouteIcon, SproutIcon, SunIcon } from '../components/icons';
import { PlayerBar } from '../components/library/PlayerBar';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { useCurrentTrack } from '../hooks/useCurrentTrack';
import { space, themedStyles, useTheme } from '../theme';
import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, Glyph> = {
  Today: SunIcon,
  Insights: ChartSplineIcon,
  Practice: SproutIcon,
  Journey: RouteIcon,
};

/** The width in which the four labels just fit at their normal size. */
const LABELS_WIDTH = 270;

/** iOS has no trait for `tab`, so VoiceOver would read a tab as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Insights renders in the background once start-up is over, so that it opens at once. */
const PRELOAD_DELAY_MS = 1500;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scale, width } = useTheme();
  const styles = useStyles();
  const track = useCurrentTrack();
  const maxScale = Math.min(1.5, width / LABELS_WIDTH);

  useEffect(() => {
    const timer = setTimeout(() => navigation.preload('Insights'), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [navigation]);

  return (
    <>
      {track && <PlayerBar track={track} />}
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const current = index === state.index;
          const color = current ? colors.accent : colors.secondary;
          return (
            <Tappable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={current}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon glyph={ICONS[name]} size={22 * Math.min(scale, maxScale)} color={color} fixed />
              <Text size="caption" strong={current} centred color={color} maxScale={maxScale}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
}));
