import { isTag } from '@desktide/shared/content/tags';
import { dayOf } from '@desktide/shared/rules/days';
import type { Topic } from '@desktide/shared/rules/topics';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { EmptyState } from '../../components/EmptyState';
import { EntryCard } from '../../components/EntryCard';
import { Header } from '../../components/Header';
import { ArchiveIcon, PencilIcon, SproutIcon, TrashIcon } from '../../components/icons';
import { Row, Stack, Wrap } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Heading, Text } from '../../components/Text';
import { TopicProgress } from '../../components/topics/TopicProgress';
import { TopicTile } from '../../components/topics/TopicTile';
import { useAction } from '../../hooks/useAction';
import { useJournal } from '../../hooks/useApp';
import { useDelete } from '../../hooks/useDelete';
import { useDayName, useInlineDayName } from '../../hooks/useFormats';
import { useQuery } from '../../hooks/useQuery';
import { dotted } from '../../i18n/entryWords';
import type { ScreenProps } from '../../navigation/routes';
import { BeforeAndSince } from './BeforeAndSince';
import { Steps } from './Steps';

export function TopicScreen({ route }: ScreenProps<'Topic'>): ReactNode {
  const { t } = useTranslation();
  const topic = useQuery(useJournal().topics.byId(route.params.id));
  if (topic) return <TopicDetail topic={topic} />;
  return (
    <Screen header={<Header title={t('practice.topic.title')} />}>
      {topic === null && <EmptyState fill title={t('practice.topic.gone')} />}
    </Screen>
  );
}

function TopicDetail({ topic }: { topic: Topic }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { topics } = useJournal();
  const { id, tag } = topic;
  const archived = topic.status === 'archived';
  const shelve = useAction(() => topics.setArchived(id, !archived), { toast: true });
  const remove = useDelete(
    { title: t('practice.topic.delete.title'), message: t('practice.topic.delete.message') },
    () => topics.remove(id),
  );

  return (
    <Screen
      header={
        <Header
          title={t('practice.topic.title')}
          actions={<IconButton icon={TrashIcon} label={t('common.delete')} onPress={remove} />}
        />
      }
      footer={
        <DoubleTapGuard>
          <Wrap>
            <Button
              grow={1}
              look="tinted"
              icon={PencilIcon}
              label={t('common.edit')}
              onPress={() => navigation.navigate('TopicForm', { editId: id })}
            />
            <Button
              grow={1}
              look={archived ? 'filled' : 'tinted'}
              icon={archived ? SproutIcon : ArchiveIcon}
              label={t(archived ? 'practice.topic.restore' : 'practice.topic.archive')}
              onPress={shelve.run}
            />
          </Wrap>
        </DoubleTapGuard>
      }
    >
      {archived && <Notice tint="neutral" icon={ArchiveIcon} text={t('practice.topic.archived')} />}
      <Summary topic={topic} />
      <Steps topic={topic} />
      {tag && isTag(tag) ? <BeforeAndSince tag={tag} startedOn={dayOf(topic.createdAt)} /> : null}
      <Reflections topicId={id} />
    </Screen>
  );
}

function Summary({
  topic: { name, catalogueId, createdAt, completedOn, steps },
}: {
  topic: Topic;
}): ReactNode {
  const { t } = useTranslation();
  const getDayName = useInlineDayName();
  return (
    <Card>
      <Row folds>
        <TopicTile catalogueId={catalogueId} size={48} />
        <Stack gap="none" fill>
          <Heading>{name}</Heading>
          <Text size="small" quiet>
            {dotted(
              t('practice.startedOn', { day: getDayName(dayOf(createdAt)) }),
              completedOn && t('practice.finishedOn', { day: getDayName(completedOn) }),
            )}
          </Text>
        </Stack>
      </Row>
      <TopicProgress steps={steps} />
    </Card>
  );
}

function Reflections({ topicId }: { topicId: string }): ReactNode {
  const { t } = useTranslation();
  const getDayName = useDayName();
  const reflections = useQuery(useJournal().topics.reflections(topicId));
  if (!reflections?.length) return null;
  return (
    <Section title={t('practice.topic.reflections')}>
      {reflections.map((entry) => (
        <EntryCard key={entry.id} entry={entry} when={getDayName(entry.occurredOn)} />
      ))}
    </Section>
  );
}
