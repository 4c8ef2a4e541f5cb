import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles, useTheme } from '../theme';
import { Icon, usePictureScale } from './Icon';
import { CheckIcon } from './icons';

/** The indicator of a checkbox. The parent control has the role and the state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const size = Math.round(26 * usePictureScale());
  return (
    <View style={[styles.circle, isChecked && styles.checked, { width: size, height: size }]}>
      {isChecked && <Icon glyph={CheckIcon} size={16} color={colors.onAccent} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.secondary,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
