import type { LibraryItem } from '@desktide/shared/schemas/library';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, type Glyph } from '../../components/Icon';
import { Repeat1Icon, RepeatIcon, SkipBackIcon, SkipForwardIcon, SquareIcon } from '../../components/icons';
import { PlayButton } from '../../components/library/PlayButton';
import { Tappable, type TappableProps } from '../../components/Tappable';
import { useJournal } from '../../hooks/useApp';
import { radius, themedStyles, useTheme } from '../../theme';

export function Controls({ track, onStop }: { track: LibraryItem; onStop(): void }): ReactNode {
  const { t } = useTranslation();
  const { player } = useJournal();
  const styles = useStyles();
  const isRepeating = useStore(player.state, (state) => state.isRepeating);
  return (
    <View style={styles.row}>
      <ControlButton
        glyph={isRepeating ? Repeat1Icon : RepeatIcon}
        role="switch"
        aria-checked={isRepeating}
        aria-label={t('player.repeat')}
        onPress={player.toggleRepeat}
        style={isRepeating && styles.checked}
      />
      <ControlButton
        isPrimary
        isFilled
        glyph={SkipBackIcon}
        aria-label={t('player.previous')}
        onPress={player.skipToPrevious}
      />
      <PlayButton track={track} size={72} />
      <ControlButton
        isPrimary
        isFilled
        glyph={SkipForwardIcon}
        aria-label={t('player.next')}
        onPress={player.skipToNext}
      />
      <ControlButton isFilled glyph={SquareIcon} aria-label={t('player.stop')} onPress={onStop} />
    </View>
  );
}

interface ControlButtonProps extends TappableProps {
  glyph: Glyph;
  isPrimary?: boolean;
  isFilled?: boolean;
}

function ControlButton({ glyph, isPrimary, isFilled, style, ...props }: ControlButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Tappable style={[styles.button, style]} {...props}>
      <Icon
        glyph={glyph}
        size={isPrimary ? 26 : 20}
        color={isPrimary ? colors.text : colors.secondary}
        isFilled={isFilled}
        fixed
      />
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  button: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  checked: { backgroundColor: colors.card },
}));
