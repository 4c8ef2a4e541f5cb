import { DIMENSIONS } from '@desktide/shared/content/assessment';
import { retakeDay, type Result } from '@desktide/shared/rules/assessment';
import { dayOf } from '@desktide/shared/rules/days';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, RowCard, Section } from '../../components/Card';
import { EmptyState, Loading } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/Icon';
import { Wrap } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useApp, useJournal } from '../../hooks/useApp';
import { useDayName } from '../../hooks/useFormats';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useWatched';
import { totalChangeWords, totalWords, unfinishedWords } from '../../i18n/assessmentWords';
import { dotted } from '../../i18n/entryWords';
import { DIMENSION_LOOKS } from './looks';

export function AssessmentScreen(): ReactNode {
  const { t } = useTranslation();
  const { assessments } = useJournal();
  const dayName = useDayName();
  const today = useToday();
  const history = useQuery(assessments.history);
  const unfinished = useQuery(assessments.unfinished);
  const header = <Header title={t('assessment.title')} />;
  if (!history || unfinished === undefined) {
    return (
      <Screen header={header}>
        <Loading />
      </Screen>
    );
  }

  const [last] = history;

  function whatNext(): string {
    if (unfinished) return unfinishedWords(t, unfinished.answers);
    if (!last) return t('assessment.invitation');
    const due = retakeDay(last.attempt);
    return due <= today ? t('assessment.dueText') : t('assessment.dueOn', { date: dayName(due) });
  }

  return (
    <Screen header={header} footer={<Actions next={unfinished ? 'resume' : last ? 'retake' : 'start'} />}>
      <Card>
        <EmptyState title={t('assessment.intro.title')} text={whatNext()} />
      </Card>
      {last && <History history={history} />}
      <Section title={t('assessment.intro.covers')}>
        <RowCard>
          {DIMENSIONS.map((dimension) => (
            <ListRow
              key={dimension}
              leading={<IconTile {...DIMENSION_LOOKS[dimension]} />}
              title={t(`assessment.dimensions.${dimension}.name`)}
              detail={t(`assessment.dimensions.${dimension}.about`)}
            />
          ))}
        </RowCard>
      </Section>
      <Notice tint="neutral" text={t('assessment.caveat')} />
    </Screen>
  );
}

function History({ history }: { history: Result[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dayName = useDayName();
  return (
    <Section title={t('assessment.history', { count: history.length })}>
      <RowCard>
        {history.map((result) => {
          const { id, total, takenAt } = result.attempt;
          return (
            <ListRow
              key={id}
              title={totalWords(t, total)}
              detail={dotted(dayName(dayOf(takenAt)), totalChangeWords(t, result))}
              onPress={() => navigation.navigate('AssessmentResult', { id })}
            />
          );
        })}
      </RowCard>
    </Section>
  );
}

function Actions({ next }: { next: 'start' | 'retake' | 'resume' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useApp();
  const { draft } = useJournal().assessments;
  const open = (): void => navigation.navigate('AssessmentForm');
  const restart = useAction(
    async () => {
      const sure = await dialogs.confirm({
        title: t('assessment.discard.title'),
        message: t('assessment.discard.message'),
        label: t('assessment.restart'),
      });
      if (!sure) return;
      await draft.keep(null);
      open();
    },
    { toast: true },
  );
  return (
    <Wrap>
      {next === 'resume' && (
        <Button grow={1} look="tinted" label={t('assessment.restart')} onPress={restart.run} />
      )}
      <Button grow={3} label={t(`assessment.${next}`)} onPress={open} />
    </Wrap>
  );
}
