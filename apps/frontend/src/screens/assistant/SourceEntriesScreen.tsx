import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { EntryCard } from '../../components/EntryCard';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useJournal } from '../../hooks/useApp';
import { useDayName } from '../../hooks/useFormats';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';

export function SourceEntriesScreen({ route }: ScreenProps<'SourceEntries'>): ReactNode {
  const { t } = useTranslation();
  const formatDay = useDayName();
  const { entryIds } = route.params;
  const entries = useQuery(useJournal().assistant.querySourceEntries(entryIds));
  const header = <Header title={t('ai.sources.title')} />;
  if (!entries) return <Screen header={header} />;

  const deletedCount = entryIds.length - entries.length;
  const deletedText = t('ai.sources.deleted', { count: deletedCount });
  return (
    <Screen header={header}>
      {entries.length === 0 && <EmptyState fill title={deletedText} />}
      {entries.length > 0 && deletedCount > 0 && <Notice tint="neutral" text={deletedText} />}
      {entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} when={formatDay(entry.occurredOn)} />
      ))}
    </Screen>
  );
}
