import { isTag, TAG_FAMILIES, type Tag } from '@desktide/shared/content/tags';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../theme';
import type { Tint } from '../theme/colors';
import { IconTile, type Glyph } from './Icon';
import * as icons from './icons';
import { Pill } from './Pill';

export const TAG_ICONS: Record<Tag, Glyph> = {
  'deadline-pressure': icons.AlarmClockIcon,
  overload: icons.LayersIcon,
  'after-hours': icons.MoonIcon,
  'meeting-overload': icons.PresentationIcon,
  interruptions: icons.BellRingIcon,
  'unclear-direction': icons.SignpostIcon,
  blocked: icons.HourglassIcon,
  'manager-friction': icons.UserRoundIcon,
  'colleague-friction': icons.UsersRoundIcon,
  'client-friction': icons.StoreIcon,
  criticism: icons.MessageCircleWarningIcon,
  overlooked: icons.EyeOffIcon,
  mistake: icons.EraserIcon,
  'self-doubt': icons.CloudRainIcon,
  'job-insecurity': icons.UmbrellaIcon,
  exhaustion: icons.BatteryLowIcon,
  recognition: icons.AwardIcon,
  progress: icons.TrendingUpIcon,
  support: icons.HandHeartIcon,
  learning: icons.LightbulbIcon,
};

export function useTagTint(tag: Tag): Tint {
  return useTheme().colors.tints[TAG_FAMILIES[tag]];
}

export function TagTile({ tag, size }: { tag: Tag; size?: number }): ReactNode {
  return <IconTile glyph={TAG_ICONS[tag]} tint={TAG_FAMILIES[tag]} size={size} />;
}

/** `label` stands in for the tag's own name. */
export function TagPill({ tag, label }: { tag: Tag; label?: string }): ReactNode {
  const { t } = useTranslation();
  return <Pill tint={TAG_FAMILIES[tag]} label={label ?? t(`tags.${tag}`)} />;
}

/** A pill for each tag, to put in a `Wrap`. */
export function TagPills({ tags }: { tags: readonly string[] }): ReactNode {
  return tags.filter(isTag).map((tag) => <TagPill key={tag} tag={tag} />);
}
