import { returningTakeaway } from '@desktide/shared/rules/takeaways';
import { useNavigation } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal/es6';
import { memo, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { EntryCard } from '../../components/EntryCard';
import { PageTitle } from '../../components/Header';
import { SettingsIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { useApp, useJournal } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { useQuery } from '../../hooks/useQuery';
import { useToday, useWatched } from '../../hooks/useWatched';
import { LogCard } from './LogCard';
import { SmallStep } from './SmallStep';
import { StreakBadge } from './StreakBadge';
import { SyncNotices } from './SyncNotices';
import { TakeawayCard } from './TakeawayCard';

// Each read returns new objects, so these compare by value and a save renders only the new card.
const MemoizedEntryCard = memo(EntryCard, isDeepEqual);
const MemoizedTakeawayCard = memo(TakeawayCard, isDeepEqual);

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const today = useToday();
  const hour = useWatched(useApp().clock.hour);
  const part = hour < 4 || hour >= 18 ? 'evening' : hour < 12 ? 'morning' : 'afternoon';
  return (
    <Screen>
      <PageTitle
        above={formats.day(today, 'long')}
        title={t(`today.greeting.${part}`)}
        actions={
          <>
            <StreakBadge />
            <IconButton
              icon={SettingsIcon}
              label={t('settings.title')}
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        }
      />
      <LogCard />
      <SyncNotices />
      <TodaysEntries />
      <SmallStep />
    </Screen>
  );
}

function TodaysEntries(): ReactNode {
  const { t } = useTranslation();
  const { entries, sync, premium } = useJournal();
  const today = useToday();
  const logged = useQuery(entries.between(today, today));
  const reflections = useQuery(entries.latestReflections);
  // The launch requests wait until the entries have rendered, so that they never delay start-up.
  const drawn = Boolean(logged && reflections);
  useEffect(() => {
    if (!drawn) return;
    sync.wake();
    premium.startRefreshing();
  }, [drawn, sync, premium]);
  if (!logged || !reflections) return null;

  const takeaway = returningTakeaway(reflections, logged, today);
  return (
    <>
      {takeaway && <MemoizedTakeawayCard key={takeaway.reflection.id} {...takeaway} />}
      <Section title={t('today.entries')}>
        {logged.map((entry) => (
          <MemoizedEntryCard key={entry.id} entry={entry} />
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
