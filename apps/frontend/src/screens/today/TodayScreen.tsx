import { returningTakeaway } from '@desktide/shared/rules/takeaways';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { EntryCard } from '../../components/EntryCard';
import { PageTitle } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useApp, useJournal } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { useQuery } from '../../hooks/useQuery';
import { useToday, useWatched } from '../../hooks/useWatched';
import { LogCard } from './LogCard';
import { StreakBadge } from './StreakBadge';
import { TakeawayCard } from './TakeawayCard';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const hour = useWatched(useApp().clock.hour);
  const part = hour < 4 || hour >= 18 ? 'evening' : hour < 12 ? 'morning' : 'afternoon';
  return (
    <Screen>
      <PageTitle
        above={formats.day(today, 'long')}
        title={t(`today.greeting.${part}`)}
        actions={<StreakBadge />}
      />
      <LogCard />
      <TodaysEntries />
    </Screen>
  );
}

function TodaysEntries(): ReactNode {
  const { t } = useTranslation();
  const { entries } = useJournal();
  const today = useToday();
  const logged = useQuery(entries.between(today, today));
  const reflections = useQuery(entries.latestReflections);
  if (!logged || !reflections) return null;

  const takeaway = returningTakeaway(reflections, logged, today);
  return (
    <>
      {takeaway && <TakeawayCard key={takeaway.reflection.id} {...takeaway} />}
      <Section title={t('today.entries')}>
        {logged.map((entry) => (
          <EntryCard key={entry.id} entry={entry} />
        ))}
        {logged.length === 0 && (
          <Card>
            <EmptyState title={t('today.empty.title')} text={t('today.empty.text')} />
          </Card>
        )}
      </Section>
    </>
  );
}
