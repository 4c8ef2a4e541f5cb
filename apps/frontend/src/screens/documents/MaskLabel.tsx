import { maskLabel, type MaskType } from '@desktide/shared/rules/masking/mask';
import type { ReactNode } from 'react';
import { TextSpan } from '../../components/Text';
import { useTheme } from '../../theme';
import { FONTS } from '../../theme/typography';
import { MASK_TINTS } from './appearance';

/** A highlighted label inside a `Text`. One that the user can remove is underlined. */
export function MaskLabel({ type, onUnmask }: { type: MaskType; onUnmask?(): void }): ReactNode {
  const { ink, ground } = useTheme().colors.tints[MASK_TINTS[type]];
  return (
    <TextSpan
      role="none"
      onPress={onUnmask}
      style={{
        fontFamily: FONTS.semibold,
        color: ink,
        backgroundColor: ground,
        textDecorationLine: onUnmask ? 'underline' : 'none',
      }}
    >
      {maskLabel(type)}
    </TextSpan>
  );
}
