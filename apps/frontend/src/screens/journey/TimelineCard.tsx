import { bestPassage } from '@desktide/shared/rules/search';
import type { TimelineItem } from '@desktide/shared/rules/timeline';
import type { Item } from '@desktide/shared/schemas/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { EntryCard } from '../../components/EntryCard';
import { CompassIcon, SproutIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { MarkedText } from '../../components/MarkedText';
import { useJournal } from '../../hooks/useApp';
import { useQuery } from '../../hooks/useQuery';
import { totalChangeWords, totalWords } from '../../i18n/assessmentWords';
import { dotted } from '../../i18n/entryWords';
import { useTheme } from '../../theme';
import { MilestoneRow } from './MilestoneRow';

/** While searching, a card shows the passage that holds the words. */
export function TimelineCard({ item, query }: { item: TimelineItem; query: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const passage = bestPassage(item, query);
  const match = passage && <MarkedText passage={passage} tint={colors.tints.accent} />;
  const { type, record } = item;

  if (type === 'entry') return <EntryCard entry={record}>{match}</EntryCard>;
  return (
    <RowCard>
      {type === 'milestone' && (
        <MilestoneRow milestone={record} lead={t('milestone.title')}>
          {match}
        </MilestoneRow>
      )}
      {type === 'assessment' && <AssessmentRow attempt={record} />}
      {type === 'topic' && (
        <ListRow
          icon={SproutIcon}
          tint="lift"
          title={record.name}
          detail={t('journey.topicDone')}
          onPress={() => navigation.navigate('Topic', { id: record.id })}
        />
      )}
    </RowCard>
  );
}

function AssessmentRow({ attempt }: { attempt: Item<'assessment'> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const result = useQuery(useJournal().assessments.history)?.find((one) => one.attempt.id === attempt.id);
  return (
    <ListRow
      icon={CompassIcon}
      tint="self"
      title={t('assessment.title')}
      detail={dotted(totalWords(t, attempt.total), result && totalChangeWords(t, result))}
      onPress={() => navigation.navigate('AssessmentResult', { id: attempt.id })}
    />
  );
}
