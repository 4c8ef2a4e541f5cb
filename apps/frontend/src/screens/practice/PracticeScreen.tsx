import { isActive, type Topic } from '@desktide/shared/rules/topics';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { Card, RowCard, Section } from '../../components/Card';
import { EmptyState, Loading } from '../../components/EmptyState';
import { PageTitle } from '../../components/Header';
import { LibraryIcon, PlusIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { TopicRow } from '../../components/topics/rows';
import { SuggestedTopics } from '../../components/topics/SuggestedTopics';
import { useJournal } from '../../hooks/useApp';
import { useQuery } from '../../hooks/useQuery';
import { LibraryPreview } from './LibraryPreview';
import { TopicCard } from './TopicCard';

export function PracticeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const topics = useQuery(useJournal().topics.all);
  const create = (): void => navigation.navigate('TopicForm');
  return (
    <Screen>
      <PageTitle
        title={t('common.tabs.Practice')}
        actions={
          <>
            <IconButton
              icon={LibraryIcon}
              label={t('library.title')}
              onPress={() => navigation.navigate('Library')}
            />
            <IconButton icon={PlusIcon} label={t('practice.newTopic')} onPress={create} />
          </>
        }
      />
      {topics ? (
        <>
          <ActiveTopics topics={topics.filter(isActive)} onCreate={create} />
          <SuggestedTopics onPick={(readyMade) => navigation.navigate('TopicForm', { readyMade })} />
          <LibraryPreview />
          <PastTopics topics={topics} status="done" />
          <PastTopics topics={topics} status="archived" />
        </>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

function ActiveTopics({ topics, onCreate }: { topics: Topic[]; onCreate(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('practice.status.active')}>
      {topics.map((topic) => (
        <TopicCard key={topic.id} topic={topic} />
      ))}
      {topics.length === 0 && (
        <Card>
          <EmptyState title={t('practice.empty.title')} text={t('practice.empty.text')}>
            <Button label={t('practice.empty.action')} onPress={onCreate} />
          </EmptyState>
        </Card>
      )}
    </Section>
  );
}

function PastTopics({ topics, status }: { topics: Topic[]; status: Topic['status'] }): ReactNode {
  const { t } = useTranslation();
  const shown = topics.filter((topic) => topic.status === status);
  if (shown.length === 0) return null;
  return (
    <Section title={t(`practice.status.${status}`)}>
      <RowCard>
        {shown.map((topic) => (
          <TopicRow key={topic.id} topic={topic} />
        ))}
      </RowCard>
    </Section>
  );
}
