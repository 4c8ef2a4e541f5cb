import type { LocalizedItem } from '@desktide/shared/rules/library';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useJournal } from '../../hooks/useApp';
import { useItemAccess } from '../../hooks/useLibrary';
import { radius, space, themedStyles, TOUCH, useTheme } from '../../theme';
import { ON_COVER } from '../../theme/colors';
import { CoverArt } from '../covers/CoverArt';
import { Icon } from '../Icon';
import { AudioLinesIcon, LockIcon } from '../icons';
import { Row } from '../layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { CoverBadge } from './CoverBadge';
import { ItemDetails } from './ItemDetails';
import { TrackDownloadButton } from './TrackDownloadButton';

const BADGE_SIZE = 30;

/** Shows the first `limit` tracks. All of `tracks` form the play queue. */
export function TrackGrid({ tracks, limit }: { tracks: LocalizedItem[]; limit?: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {tracks.slice(0, limit).map((track) => (
        <TrackTile key={track.id} track={track} queue={tracks} />
      ))}
    </View>
  );
}

function TrackTile({ track, queue }: { track: LocalizedItem; queue: LocalizedItem[] }): ReactNode {
  const navigation = useNavigation();
  const { player } = useJournal();
  const { colors, wordsOnly } = useTheme();
  const styles = useStyles();
  const { isLocked, requireAccess } = useItemAccess(track);
  const isCurrent = useStore(player.state, (state) => state.track?.id === track.id);

  function playTrack(): void {
    player.play(track, queue);
    navigation.navigate('Player');
  }

  return (
    <View style={styles.tile}>
      <Tappable onPress={() => requireAccess(playTrack)}>
        <CoverArt cover={track.cover} style={styles.cover}>
          {isLocked && (
            <View style={styles.corner}>
              <CoverBadge size={BADGE_SIZE}>
                <Icon glyph={LockIcon} size={BADGE_SIZE / 2} color={ON_COVER.ink} fixed />
              </CoverBadge>
            </View>
          )}
        </CoverArt>
        <Row gap="xs" style={styles.title}>
          {isCurrent && !wordsOnly && <Icon glyph={AudioLinesIcon} size={16} color={colors.accent} />}
          <Text strong color={isCurrent ? colors.accent : undefined}>
            {track.title}
          </Text>
        </Row>
        <ItemDetails item={track} />
      </Tappable>
      {!isLocked && (
        <View style={styles.corner}>
          <TrackDownloadButton track={track} size={BADGE_SIZE} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ cramped }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.lg },
  tile: { width: cramped ? '100%' : '48.3%' },
  cover: { aspectRatio: cramped ? 16 / 9 : 4 / 3, borderRadius: radius.card },
  // Not a margin of `cover`: Yoga would subtract it before applying `aspectRatio`, and narrow the cover.
  title: { marginTop: 6 },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
