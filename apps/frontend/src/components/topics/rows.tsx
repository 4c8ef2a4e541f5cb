import type { CatalogueId, ReadyMade } from '@desktide/shared/content/catalogue/topics';
import { CATALOGUE } from '@desktide/shared/content/catalogue/words';
import { ticksOf, underWay, type Topic } from '@desktide/shared/rules/topics';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJournal } from '../../hooks/useApp';
import { useInlineDayName, useLanguage } from '../../hooks/useFormats';
import { useQuery } from '../../hooks/useQuery';
import { RowCard, Section } from '../Card';
import { ListRow } from '../ListRow';
import { TopicTile } from './TopicTile';

export function TopicRow({ topic }: { topic: Topic }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getDayName = useInlineDayName();
  const { id, name, catalogueId, completedOn, steps } = topic;
  const progress = t(steps.length > 0 ? 'practice.stepsDone' : 'practice.noSteps', {
    done: ticksOf(steps).length,
    total: steps.length,
  });
  return (
    <ListRow
      leading={<TopicTile catalogueId={catalogueId} />}
      title={name}
      detail={completedOn ? t('practice.finishedOn', { day: getDayName(completedOn) }) : progress}
      onPress={() => navigation.navigate('Topic', { id })}
    />
  );
}

interface ReadyMadeProps {
  catalogueId: CatalogueId;
  /** In place of the topic's aim. */
  detail?: string;
  onPress(): void;
}

export function ReadyMadeRow({ catalogueId, detail, onPress }: ReadyMadeProps): ReactNode {
  const { name, aim } = CATALOGUE[useLanguage()][catalogueId];
  return (
    <ListRow
      leading={<TopicTile catalogueId={catalogueId} />}
      title={name}
      detail={detail ?? aim}
      onPress={onPress}
    />
  );
}

/** Offers a ready-made topic to look over and save, or leads to it if it is under way. */
export function TopicOffer({ title, ...readyMade }: ReadyMade & { title: string }): ReactNode {
  const navigation = useNavigation();
  const topics = useQuery(useJournal().topics.all);
  if (!topics) return null;
  const active = underWay(topics, readyMade.catalogueId, readyMade.tag);
  return (
    <Section title={title}>
      <RowCard>
        {active ? (
          <TopicRow topic={active} />
        ) : (
          <ReadyMadeRow {...readyMade} onPress={() => navigation.navigate('TopicForm', { readyMade })} />
        )}
      </RowCard>
    </Section>
  );
}
