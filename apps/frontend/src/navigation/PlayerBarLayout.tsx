import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlayerBar } from '../components/library/PlayerBar';
import { useCurrentTrack } from '../hooks/useCurrentTrack';
import { themedStyles } from '../theme';

/** Shows the player bar under a stack screen while a track is loaded. The bar then takes the bottom inset. */
export function PlayerBarLayout({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const track = useCurrentTrack();
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(() => (track ? { ...insets, bottom: 0 } : insets), [track, insets]);
  return (
    <>
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      {track && (
        <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
          <PlayerBar track={track} />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({ bar: { backgroundColor: colors.card } }));
