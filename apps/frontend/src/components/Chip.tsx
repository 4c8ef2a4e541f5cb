import type { ReactNode } from 'react';
import { radius, space, themedStyles, useTheme } from '../theme';
import { Icon, type Glyph } from './Icon';
import { CheckIcon } from './icons';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  onPress(): void;
  /** One of a set, any of a set, or a button that opens something. */
  role?: 'radio' | 'checkbox' | 'button';
  chosen?: boolean;
  icon?: Glyph;
  'aria-label'?: string;
}

export function Chip({ label, role = 'radio', chosen = false, icon, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const glyph = chosen ? CheckIcon : icon;
  const ink = chosen || role === 'button' ? colors.accent : colors.text;
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      style={[styles.chip, chosen && styles.chosen]}
      {...props}
    >
      {glyph && <Icon glyph={glyph} size={16} color={ink} />}
      <Text size="small" strong={chosen} color={ink}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors, gutter, wordsOnly }) => ({
  chip: {
    flexDirection: 'row',
    flexWrap: wordsOnly ? 'wrap' : 'nowrap',
    alignItems: 'center',
    columnGap: 6,
    paddingVertical: space.sm,
    paddingHorizontal: gutter,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.tints.accent.ground },
}));
