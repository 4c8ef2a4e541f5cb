import { AI_CONTEXT_DAYS } from '@desktide/shared/schemas/ai';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState, Loading } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { RefreshCwIcon, SparklesIcon } from '../../components/icons';
import { FailureNotice, Notice } from '../../components/Notice';
import { ExpiryNotice } from '../../components/premium/ExpiryNotice';
import { Screen } from '../../components/Screen';
import { useAiRequest } from '../../hooks/useAiRequest';
import { useJournal } from '../../hooks/useApp';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { AnalysisResult } from './AnalysisResult';

export function StuckScreen({ navigation }: ScreenProps<'Stuck'>): ReactNode {
  const { t } = useTranslation();
  const { stuckAnalysis } = useJournal();
  const analysis = useQuery(stuckAnalysis.latest);
  const [hasEntries, setHasEntries] = useState(true);
  const request = useAiRequest(async () => setHasEntries(await stuckAnalysis.analyzeEntries()));

  // With nothing saved to show, opening the screen counts as asking for an analysis.
  const isFirstAnalysis = analysis === null;
  const startAnalysis = useEffectEvent(() => request.run());
  useEffect(() => {
    if (isFirstAnalysis) startAnalysis();
  }, [isFirstAnalysis]);

  const header = <Header title={t('stuck.header')} />;
  const introduction = t('stuck.intro.text', { days: AI_CONTEXT_DAYS });
  const noEntriesText = t('stuck.noEntries.text', { days: AI_CONTEXT_DAYS });

  if (analysis === undefined) return <Screen header={header} />;
  if (request.isSending) {
    return (
      <Screen header={header}>
        <EmptyState fill title={t('ai.reading')} text={introduction}>
          <Loading />
        </EmptyState>
      </Screen>
    );
  }
  if (!analysis && !hasEntries) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('checkIn.title')} onPress={() => navigation.replace('CheckIn')} />}
      >
        <EmptyState fill title={t('stuck.noEntries.title')} text={noEntriesText} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          <FailureNotice failure={request.failure} />
          {!request.isUnavailable && (
            <Button
              look={analysis ? 'tinted' : 'filled'}
              icon={analysis || request.failure ? RefreshCwIcon : SparklesIcon}
              label={request.failure ? t('common.retry') : t(analysis ? 'stuck.again' : 'stuck.start')}
              onPress={request.run}
            />
          )}
        </>
      }
    >
      <ExpiryNotice />
      {!hasEntries && <Notice isAlert text={noEntriesText} />}
      {analysis ? (
        <AnalysisResult analysis={analysis} />
      ) : (
        <EmptyState fill title={t('stuck.intro.title')} text={introduction} />
      )}
    </Screen>
  );
}
