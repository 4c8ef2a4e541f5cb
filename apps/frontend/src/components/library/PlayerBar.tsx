import { localizeItem } from '@desktide/shared/rules/library';
import type { LibraryItem } from '@desktide/shared/schemas/library';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useJournal } from '../../hooks/useApp';
import { useLanguage } from '../../hooks/useFormats';
import { radius, space, themedStyles, TOUCH, useTheme } from '../../theme';
import { IconButton } from '../Button';
import { CoverArt } from '../covers/CoverArt';
import { XIcon } from '../icons';
import { Row, Stack } from '../layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { PlayButton } from './PlayButton';

/** The bar is pinned like the tab bar, so its text grows less than content does. */
const MAX_TEXT_SCALE = 1.3;

export function PlayerBar({ track }: { track: LibraryItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { player } = useJournal();
  const { cramped } = useTheme();
  const styles = useStyles();
  const { title } = localizeItem(track, useLanguage());
  return (
    <View style={styles.bar}>
      <PositionLine durationSec={track.durationSec ?? 0} />
      <Row gap="xs" style={styles.row}>
        <Tappable
          accessibilityHint={t('player.openHint')}
          onPress={() => navigation.navigate('Player')}
          style={styles.track}
        >
          {!cramped && <CoverArt cover={track.cover} style={styles.cover} />}
          <Stack gap="none" fill>
            <Text size="small" strong numberOfLines={2} maxScale={MAX_TEXT_SCALE}>
              {title}
            </Text>
            <StatusText />
          </Stack>
        </Tappable>
        <PlayButton track={track} size={TOUCH} />
        <IconButton icon={XIcon} label={t('player.stop')} onPress={player.stop} />
      </Row>
    </View>
  );
}

/** A component of its own, so that position updates do not re-render the rest of the bar. */
function PositionLine({ durationSec }: { durationSec: number }): ReactNode {
  const styles = useStyles();
  const positionSec = useStore(useJournal().player.state, (state) => Math.floor(state.positionSec));
  return (
    <View style={styles.line}>
      <View style={[styles.played, { flex: positionSec }]} />
      <View style={{ flex: Math.max(0, durationSec - positionSec) }} />
    </View>
  );
}

function StatusText(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const status = useStore(useJournal().player.state, (state) => (state.failure ? 'failed' : state.status));
  return (
    <Text
      size="caption"
      color={status === 'failed' ? colors.danger : colors.secondary}
      maxScale={MAX_TEXT_SCALE}
    >
      {t(`player.status.${status}`)}
    </Text>
  );
}

const useStyles = themedStyles(({ colors, gutter }) => ({
  bar: { backgroundColor: colors.card },
  line: { flexDirection: 'row', height: 2, backgroundColor: colors.line },
  played: { backgroundColor: colors.accent },
  row: { paddingVertical: space.sm, paddingLeft: gutter, paddingRight: space.xs },
  track: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  cover: { width: TOUCH, height: TOUCH, borderRadius: radius.pill },
}));
