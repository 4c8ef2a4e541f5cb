import { isActive } from '@desktide/shared/rules/topics';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Wrap } from '../../components/layout';
import { useJournal } from '../../hooks/useApp';
import { useQuery } from '../../hooks/useQuery';
import type { StepProps } from './parts';

export function TopicChoice({ form: { topicId }, onChange }: StepProps): ReactNode {
  const { t } = useTranslation();
  // A topic that has since been finished stays on offer to the reflection that was linked to it.
  const [linkedAtFirst] = useState(topicId);
  const topics = useQuery(useJournal().topics.all)?.filter(
    (topic) => isActive(topic) || topic.id === linkedAtFirst,
  );
  if (!topics?.length) return null;
  return (
    <Section title={t('practice.link.choose')}>
      <Wrap role="radiogroup" aria-label={t('practice.link.title')}>
        {topics.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            chosen={id === topicId}
            onPress={() => onChange({ topicId: id === topicId ? null : id })}
          />
        ))}
      </Wrap>
    </Section>
  );
}
