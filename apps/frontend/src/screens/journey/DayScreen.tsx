import { loggedDaysOf } from '@desktide/shared/rules/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { EmptyState } from '../../components/EmptyState';
import { EntryCard } from '../../components/EntryCard';
import { Header } from '../../components/Header';
import { PlusIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { useJournal } from '../../hooks/useApp';
import { useDayName } from '../../hooks/useFormats';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { daySummary } from './DayList';

export function DayScreen({ route, navigation }: ScreenProps<'Day'>): ReactNode {
  const { t } = useTranslation();
  const dayName = useDayName();
  const { day } = route.params;
  const entries = useQuery(useJournal().entries.between(day, day));
  return (
    <Screen
      header={<Header title={dayName(day, 'long')} />}
      footer={
        <DoubleTapGuard>
          <Button
            icon={PlusIcon}
            label={t('streak.addCheckIn')}
            onPress={() => navigation.navigate('CheckIn', { day })}
          />
        </DoubleTapGuard>
      }
    >
      {entries && entries.length > 0 && (
        <Section title={daySummary(t, loggedDaysOf(entries)[0])}>
          {entries.map((entry) => (
            <EntryCard key={entry.id} entry={entry} />
          ))}
        </Section>
      )}
      {entries?.length === 0 && <EmptyState fill title={t('streak.notLogged')} />}
    </Screen>
  );
}
