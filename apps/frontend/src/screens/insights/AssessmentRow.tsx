import { retakeDay } from '@desktide/shared/rules/assessment';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { CompassIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { useJournal } from '../../hooks/useApp';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useWatched';
import { totalChangeWords, totalWords, unfinishedWords } from '../../i18n/assessmentWords';
import { dotted } from '../../i18n/entryWords';

export function AssessmentRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { assessments } = useJournal();
  const today = useToday();
  const history = useQuery(assessments.history);
  const unfinished = useQuery(assessments.unfinished);
  if (!history) return null;

  const [last] = history;
  const score = last && dotted(totalWords(t, last.attempt.total), totalChangeWords(t, last));
  const due = last && retakeDay(last.attempt) <= today && t('assessment.due');
  const prompt = unfinished ? unfinishedWords(t, unfinished.answers) : due;
  return (
    <RowCard>
      <ListRow
        icon={CompassIcon}
        tint="self"
        title={t('assessment.title')}
        detail={[score, prompt].filter(Boolean).join('\n') || t('assessment.invitation')}
        onPress={() => navigation.navigate('Assessment')}
      />
    </RowCard>
  );
}
