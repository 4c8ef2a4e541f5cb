import type { Dimension } from '@desktide/shared/content/assessment';
import type { Glyph } from '../../components/Icon';
import {
  AnchorIcon,
  MessageCircleIcon,
  MoonIcon,
  SignpostIcon,
  TrendingUpIcon,
} from '../../components/icons';
import type { TintName } from '../../theme/colors';

export const DIMENSION_LOOKS: Record<Dimension, { glyph: Glyph; tint: TintName }> = {
  clarity: { glyph: SignpostIcon, tint: 'accent' },
  boundaries: { glyph: MoonIcon, tint: 'workload' },
  communication: { glyph: MessageCircleIcon, tint: 'people' },
  growth: { glyph: TrendingUpIcon, tint: 'lift' },
  resilience: { glyph: AnchorIcon, tint: 'self' },
};
