import type { MaskType } from '@desktide/shared/rules/masking/mask';
import type { Glyph } from '../../components/Icon';
import { BriefcaseIcon, FileUserIcon } from '../../components/icons';
import type { DocumentKind } from '../../stores/documents';
import type { TintName } from '../../theme/colors';

export const MASK_TINTS: Record<MaskType, TintName> = {
  NAME: 'self',
  PHONE: 'lift',
  EMAIL: 'workload',
  ADDRESS: 'people',
};

export const KIND_TILES: Record<DocumentKind, { icon: Glyph; tint: TintName }> = {
  cv: { icon: FileUserIcon, tint: 'self' },
  jd: { icon: BriefcaseIcon, tint: 'accent' },
};
