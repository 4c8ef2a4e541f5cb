import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard, Section } from '../../components/Card';
import { TopicRow } from '../../components/topics/rows';
import { useJournal } from '../../hooks/useApp';
import { useQuery } from '../../hooks/useQuery';

/** Nothing, if the topic was deleted or has yet to reach this device. */
export function LinkedTopic({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const topic = useQuery(useJournal().topics.byId(id));
  if (!topic) return null;
  return (
    <Section title={t('practice.link.title')}>
      <RowCard>
        <TopicRow topic={topic} />
      </RowCard>
    </Section>
  );
}
