import { localizeItem } from '@desktide/shared/rules/library';
import type { LibraryItem } from '@desktide/shared/schemas/library';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { getArtwork } from '../../components/covers/artworks';
import { CoverArt } from '../../components/covers/CoverArt';
import { Icon } from '../../components/Icon';
import { ChevronDownIcon } from '../../components/icons';
import { Stack } from '../../components/layout';
import { CoverBadge } from '../../components/library/CoverBadge';
import { TrackDownloadButton } from '../../components/library/TrackDownloadButton';
import { FailureNotice } from '../../components/Notice';
import { Tappable } from '../../components/Tappable';
import { Heading, Text } from '../../components/Text';
import { useJournal } from '../../hooks/useApp';
import { useCurrentTrack } from '../../hooks/useCurrentTrack';
import { useLanguage } from '../../hooks/useFormats';
import { useLibraryItems } from '../../hooks/useLibrary';
import { space, ThemeContext, themedStyles, TOUCH, useTheme } from '../../theme';
import { buildPlayerPalette, ON_COVER } from '../../theme/colors';
import { Controls } from './Controls';
import { SeekBar } from './SeekBar';

/** Takes its colours from the track's artwork, in both themes. */
export function PlayerScreen(): ReactNode {
  const theme = useTheme();
  const currentTrack = useCurrentTrack();
  // Retains the last track, so that the screen is not blank while it closes after a stop.
  const [track, setTrack] = useState(currentTrack);
  if (currentTrack && currentTrack !== track) setTrack(currentTrack);

  const { backgroundColor } = getArtwork(track?.cover ?? null);
  const playerTheme = useMemo(
    () => ({ ...theme, dark: true, colors: buildPlayerPalette(backgroundColor) }),
    [theme, backgroundColor],
  );
  return <ThemeContext value={playerTheme}>{track && <NowPlaying track={track} />}</ThemeContext>;
}

function NowPlaying({ track }: { track: LibraryItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { player } = useJournal();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const failure = useStore(player.state, (state) => state.failure);
  const listedTrack = useLibraryItems()?.find(({ id }) => id === track.id);
  const { title, description } = localizeItem(track, useLanguage());
  // With large text the content scrolls, so it must stay clear of the status bar.
  const isFullBleed = !useTheme().cramped;
  const screenTopInset = isFullBleed ? 0 : insets.top;
  const statusBarStyle = isFullBleed && !getArtwork(track.cover).hasDarkSky ? 'dark' : 'light';

  function handleClose(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  function handleStop(): void {
    player.stop();
    handleClose();
  }

  return (
    <View style={[styles.screen, { paddingTop: screenTopInset, paddingBottom: insets.bottom }]}>
      {isFocused && <StatusBar style={statusBarStyle} />}
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <CoverArt cover={track.cover} isBackdrop style={styles.cover}>
          <View style={[styles.header, { paddingTop: insets.top - screenTopInset + space.sm }]}>
            <Tappable aria-label={t('player.minimize')} onPress={handleClose}>
              <CoverBadge size={TOUCH}>
                <Icon glyph={ChevronDownIcon} size={22} color={ON_COVER.ink} fixed />
              </CoverBadge>
            </Tappable>
            {listedTrack && <TrackDownloadButton track={listedTrack} size={TOUCH} />}
          </View>
        </CoverArt>
        <Stack gap="sm" style={styles.details}>
          <Heading size="title" centred>
            {title}
          </Heading>
          {failure ? (
            <FailureNotice failure={failure} />
          ) : (
            <Text quiet centred>
              {description}
            </Text>
          )}
        </Stack>
      </ScrollView>
      <View style={styles.controls}>
        <SeekBar durationSec={track.durationSec ?? 0} />
        <Controls track={track} onStop={handleStop} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, gutter, width, cramped }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  cover: { flexGrow: 1, minHeight: width * 0.82 },
  header: {
    paddingHorizontal: gutter,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  details: { paddingHorizontal: cramped ? gutter : space.xl, paddingBottom: space.lg },
  controls: {
    gap: cramped ? space.xs : space.lg,
    paddingHorizontal: space.xl,
    paddingBottom: cramped ? space.lg : space.xxl,
  },
}));
