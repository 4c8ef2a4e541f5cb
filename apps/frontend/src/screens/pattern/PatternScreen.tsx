import { TAG_TOPICS } from '@desktide/shared/content/catalogue/topics';
import type { Evidence } from '@desktide/shared/rules/evidence';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../components/Card';
import { Loading } from '../../components/EmptyState';
import { EntryCard } from '../../components/EntryCard';
import { Header } from '../../components/Header';
import { Stack } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TopicOffer } from '../../components/topics/rows';
import { useJournal } from '../../hooks/useApp';
import { useDayName } from '../../hooks/useFormats';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useWatched';
import { dotted, valueNames } from '../../i18n/entryWords';
import type { ScreenProps } from '../../navigation/routes';
import { EvidenceCard } from './EvidenceCard';
import { MatchedWords } from './MatchedWords';
import { StartPractising } from './StartPractising';

export function PatternScreen({ route }: ScreenProps<'Pattern'>): ReactNode {
  const { t } = useTranslation();
  const { tag } = route.params;
  const evidence = useQuery(useJournal().insights.evidence(tag, useToday()));
  return (
    <Screen header={<Header title={t('pattern.title')} />} footer={<StartPractising tag={tag} />}>
      {evidence ? (
        <>
          <EvidenceCard {...evidence} />
          <Takeaways {...evidence} />
          <TopicOffer title={t('practice.leadsTo')} catalogueId={TAG_TOPICS[tag]} tag={tag} />
          <LinkedEntries {...evidence} />
        </>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

function Takeaways({ entries }: Evidence): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dayName = useDayName();
  const reflections = entries.filter(({ takeaway, followUp }) => takeaway && followUp?.answer !== 'let-go');
  if (reflections.length === 0) return null;
  return (
    <Section title={t('pattern.takeaways')}>
      {reflections.map(({ id, takeaway, occurredOn, values, followUp }) => (
        <Card key={id} onPress={() => navigation.navigate('Entry', { id })}>
          <Stack gap="xs">
            <Text>{takeaway}</Text>
            <Text size="caption" quiet>
              {dotted(
                dayName(occurredOn),
                valueNames(t, values),
                followUp?.answer === 'tried' && t('takeaway.wasTried'),
              )}
            </Text>
          </Stack>
        </Card>
      ))}
    </Section>
  );
}

function LinkedEntries({ tag, entries }: Evidence): ReactNode {
  const { t } = useTranslation();
  const dayName = useDayName();
  if (entries.length === 0) return null;
  return (
    <Section title={t('pattern.entries')}>
      {entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} when={dayName(entry.occurredOn)}>
          <MatchedWords entry={entry} tag={tag} />
        </EntryCard>
      ))}
    </Section>
  );
}
