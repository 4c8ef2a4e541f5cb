import { MILESTONE_CATEGORIES } from '@desktide/shared/content/milestones';
import { isMilestoneOverLimit } from '@desktide/shared/rules/milestones';
import { TEXT_LIMITS } from '@desktide/shared/schemas/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateChip } from '../../components/calendar/DateChip';
import { Section } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { Wrap } from '../../components/layout';
import { useJournal } from '../../hooks/useApp';
import { useToday } from '../../hooks/useWatched';
import type { ScreenProps } from '../../navigation/routes';
import { MILESTONE_ICONS } from './MilestoneRow';
import { RecordForm } from './RecordForm';

export function MilestoneScreen({ route }: ScreenProps<'Milestone'>): ReactNode {
  const { t } = useTranslation();
  const { milestones } = useJournal();
  const today = useToday();
  return (
    <RecordForm
      collection={milestones}
      id={route.params?.id}
      blank={{ title: '', date: today, category: 'other', note: null }}
      getName={(form) => form.title}
      hasFieldError={isMilestoneOverLimit}
    >
      {(form, change, nameError) => (
        <>
          <Field
            label={t('milestone.name')}
            placeholder={t('milestone.example')}
            limit={TEXT_LIMITS.milestoneTitle}
            error={nameError}
            value={form.title}
            onChangeText={(title) => change({ title })}
          />
          <Section title={t('common.date')}>
            <Wrap>
              <DateChip
                years
                label={t('common.date')}
                value={form.date}
                onChange={(date) => change({ date })}
              />
            </Wrap>
          </Section>
          <Section title={t('milestone.category')}>
            <Wrap role="radiogroup" aria-label={t('milestone.category')}>
              {MILESTONE_CATEGORIES.map((category) => (
                <Chip
                  key={category}
                  icon={MILESTONE_ICONS[category]}
                  label={t(`milestone.categories.${category}`)}
                  chosen={category === form.category}
                  onPress={() => change({ category })}
                />
              ))}
            </Wrap>
          </Section>
          <Section title={t('milestone.note')}>
            <Field
              hideLabel
              label={t('milestone.note')}
              placeholder={t('milestone.notePlaceholder')}
              lines={3}
              limit={TEXT_LIMITS.milestoneNote}
              value={form.note ?? ''}
              onChangeText={(note) => change({ note })}
            />
          </Section>
        </>
      )}
    </RecordForm>
  );
}
