import { isCatalogueId, type CatalogueId } from '@desktide/shared/content/catalogue/topics';
import type { ReactNode } from 'react';
import type { TintName } from '../../theme/colors';
import { IconTile, type Glyph } from '../Icon';
import * as icons from '../icons';

const LOOKS: Record<CatalogueId, { glyph: Glyph; tint: TintName }> = {
  listening: { glyph: icons.EarIcon, tint: 'people' },
  'candid-feedback': { glyph: icons.MessageCircleIcon, tint: 'people' },
  boundaries: { glyph: icons.MoonIcon, tint: 'workload' },
  priorities: { glyph: icons.LayersIcon, tint: 'workload' },
  focus: { glyph: icons.TargetIcon, tint: 'workload' },
  'clear-briefs': { glyph: icons.SignpostIcon, tint: 'workload' },
  'asking-for-help': { glyph: icons.HandHeartIcon, tint: 'lift' },
  'managing-up': { glyph: icons.UserRoundIcon, tint: 'people' },
  'visible-work': { glyph: icons.AwardIcon, tint: 'lift' },
  setbacks: { glyph: icons.AnchorIcon, tint: 'self' },
  confidence: { glyph: icons.SunIcon, tint: 'self' },
  recovery: { glyph: icons.BatteryChargingIcon, tint: 'self' },
  'next-move': { glyph: icons.TrendingUpIcon, tint: 'lift' },
};

export function TopicTile({ catalogueId, size }: { catalogueId?: string | null; size?: number }): ReactNode {
  const look = isCatalogueId(catalogueId) ? LOOKS[catalogueId] : { glyph: icons.SproutIcon };
  return <IconTile {...look} size={size} />;
}
