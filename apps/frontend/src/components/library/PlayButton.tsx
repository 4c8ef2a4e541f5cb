import type { LibraryItem } from '@desktide/shared/schemas/library';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { useJournal } from '../../hooks/useApp';
import { useItemAccess } from '../../hooks/useLibrary';
import { radius, themedStyles, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { PauseIcon, PlayIcon } from '../icons';
import { Tappable } from '../Tappable';

/** Toggles playback of the current `track`. */
export function PlayButton({ track, size }: { track: LibraryItem; size: number }): ReactNode {
  const { t } = useTranslation();
  const { player } = useJournal();
  const { colors } = useTheme();
  const styles = useStyles();
  const { requireAccess } = useItemAccess(track);
  const status = useStore(player.state, (state) => state.status);
  const isPaused = status === 'paused';
  return (
    <Tappable
      aria-label={t(isPaused ? 'player.play' : 'player.pause')}
      aria-busy={status === 'loading'}
      onPress={isPaused ? () => requireAccess(player.resume) : player.pause}
      style={[styles.button, { width: size, height: size }]}
    >
      {status === 'loading' ? (
        <ActivityIndicator aria-hidden color={colors.onAccent} />
      ) : (
        <Icon
          glyph={isPaused ? PlayIcon : PauseIcon}
          size={size * 0.4}
          color={colors.onAccent}
          fixed
          isFilled
        />
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
