import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageTitle } from '../../components/Header';
import { AssistantButton } from '../../components/premium/AssistantButton';
import { Screen } from '../../components/Screen';
import { AssessmentRow } from './AssessmentRow';
import { MoodCard } from './MoodCard';
import { PatternLists } from './PatternLists';
import { StuckButton } from './StuckButton';

export function InsightsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <PageTitle title={t('common.tabs.Insights')} actions={<AssistantButton />} />
      <MoodCard />
      <PatternLists />
      <StuckButton />
      <AssessmentRow />
    </Screen>
  );
}
