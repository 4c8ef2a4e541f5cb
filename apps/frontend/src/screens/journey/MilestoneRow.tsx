import type { MilestoneCategory } from '@desktide/shared/content/milestones';
import type { Item } from '@desktide/shared/schemas/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Glyph } from '../../components/Icon';
import { BriefcaseIcon, FlagIcon, GraduationCapIcon, RocketIcon, TrophyIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { dotted } from '../../i18n/entryWords';
import type { TintName } from '../../theme/colors';

export const MILESTONE_ICONS: Record<MilestoneCategory, Glyph> = {
  promotion: TrophyIcon,
  'new-job': BriefcaseIcon,
  project: RocketIcon,
  certificate: GraduationCapIcon,
  other: FlagIcon,
};

const MILESTONE_TINTS: Record<MilestoneCategory, TintName> = {
  promotion: 'workload',
  'new-job': 'accent',
  project: 'people',
  certificate: 'lift',
  other: 'accent',
};

interface Props {
  milestone: Item<'milestone'>;
  /** Stands before the category. */
  lead: string;
  children?: ReactNode;
}

export function MilestoneRow({ milestone: { id, title, category }, lead, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={MILESTONE_ICONS[category]}
      tint={MILESTONE_TINTS[category]}
      title={title}
      detail={dotted(lead, category !== 'other' && t(`milestone.categories.${category}`))}
      onPress={() => navigation.navigate('Milestone', { id })}
    >
      {children}
    </ListRow>
  );
}
