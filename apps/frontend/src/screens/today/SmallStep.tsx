import { stepsForToday } from '@desktide/shared/rules/topics';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard, Section } from '../../components/Card';
import { SproutIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { StepTick } from '../../components/topics/StepTick';
import { useJournal } from '../../hooks/useApp';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useWatched';
import { dotted } from '../../i18n/entryWords';

export function SmallStep(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const topics = useQuery(useJournal().topics.all);
  if (!topics) return null;

  const rows = stepsForToday(topics, today);
  return (
    <Section title={t('practice.today.title')}>
      <RowCard>
        {rows.map(({ topic, step }) => (
          <StepTick
            key={step.id}
            topic={topic}
            step={step}
            detail={dotted(
              topic.name,
              t('practice.today.place', { step: topic.steps.indexOf(step) + 1, total: topic.steps.length }),
            )}
          />
        ))}
        {rows.length === 0 && (
          <ListRow
            icon={SproutIcon}
            title={t('practice.empty.action')}
            detail={t('practice.today.hint')}
            onPress={() => navigation.navigate('TopicForm')}
          />
        )}
      </RowCard>
    </Section>
  );
}
