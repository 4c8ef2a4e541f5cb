import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageTitle } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { AssessmentRow } from './AssessmentRow';
import { MoodCard } from './MoodCard';
import { PatternLists } from './PatternLists';

export function InsightsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <PageTitle title={t('common.tabs.Insights')} />
      <MoodCard />
      <PatternLists />
      <AssessmentRow />
    </Screen>
  );
}
