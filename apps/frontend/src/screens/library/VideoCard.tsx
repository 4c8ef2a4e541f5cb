import type { LocalizedItem } from '@desktide/shared/rules/library';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { CoverArt } from '../../components/covers/CoverArt';
import { Icon } from '../../components/Icon';
import { LockIcon, PlayIcon } from '../../components/icons';
import { Stack } from '../../components/layout';
import { CoverBadge } from '../../components/library/CoverBadge';
import { ItemDetails } from '../../components/library/ItemDetails';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useJournal } from '../../hooks/useApp';
import { useItemAccess } from '../../hooks/useLibrary';
import { radius, space, themedStyles, TOUCH } from '../../theme';
import { ON_COVER } from '../../theme/colors';

export function VideoCard({ video }: { video: LocalizedItem }): ReactNode {
  const { library } = useJournal();
  const styles = useStyles();
  const { isLocked, requireAccess } = useItemAccess(video);
  const openVideo = useAction(() => library.openVideo(video), { toast: true });
  return (
    <Tappable aria-busy={openVideo.busy} onPress={() => requireAccess(openVideo.run)} style={styles.card}>
      <CoverArt cover={video.cover} style={styles.cover}>
        <CoverBadge size={TOUCH}>
          {openVideo.busy ? (
            <ActivityIndicator aria-hidden color={ON_COVER.ink} />
          ) : (
            <Icon glyph={isLocked ? LockIcon : PlayIcon} color={ON_COVER.ink} isFilled={!isLocked} fixed />
          )}
        </CoverBadge>
      </CoverArt>
      <Stack gap="xs" style={styles.details}>
        <Text strong>{video.title}</Text>
        <Text size="small" quiet>
          {video.description}
        </Text>
        <ItemDetails item={video} />
      </Stack>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors, gutter }) => ({
  card: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.card },
  cover: { aspectRatio: 16 / 9, alignItems: 'flex-end', justifyContent: 'flex-end', padding: space.md },
  details: { paddingHorizontal: gutter, paddingVertical: space.md },
}));
