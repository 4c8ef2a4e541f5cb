import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { radius, space, themedStyles, TOUCH, useTheme } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  onPress(): void;
  /** A screen has one filled button. A link is only its words, and takes no more width than they need. */
  look?: 'filled' | 'tinted' | 'danger' | 'link';
  icon?: Glyph;
  disabled?: boolean;
  busy?: boolean;
  /** Its share of a row's spare width. */
  grow?: number;
}

export function Button({ label, onPress, look = 'filled', icon, disabled, busy, grow }: Props): ReactNode {
  const { colors, wordsOnly } = useTheme();
  const styles = useStyles();
  const { ink, ground } = {
    filled: { ink: colors.onAccent, ground: colors.accent },
    tinted: colors.tints.accent,
    danger: colors.tints.danger,
    link: { ink: colors.accent, ground: 'transparent' },
  }[look];
  const link = look === 'link';
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, link ? styles.link : styles.box, { backgroundColor: ground, flexGrow: grow }]}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {!busy && icon && !wordsOnly && <Icon glyph={icon} size={link ? 16 : 18} color={ink} />}
      <Text size={link ? 'small' : 'body'} strong centred={!link} color={ink}>
        {label}
      </Text>
    </Tappable>
  );
}

/** A round button whose label is read out and not shown. */
export function IconButton({
  icon,
  label,
  onPress,
  disabled,
}: Pick<Props, 'label' | 'onPress' | 'disabled'> & { icon: Glyph }): ReactNode {
  const { colors, scale } = useTheme();
  const styles = useStyles();
  return (
    <Tappable aria-label={label} disabled={disabled} onPress={onPress} style={styles.round}>
      <Icon glyph={icon} size={20 * Math.min(scale, 1.3)} color={colors.accent} fixed />
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors, gutter }) => ({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  box: {
    justifyContent: 'center',
    minHeight: 50,
    paddingVertical: space.sm,
    paddingHorizontal: gutter - space.xs,
    borderRadius: radius.button,
  },
  link: { alignSelf: 'flex-start', paddingHorizontal: space.xs },
  round: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
