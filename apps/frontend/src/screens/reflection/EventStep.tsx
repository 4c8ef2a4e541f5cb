import { EVENT_TYPES } from '@desktide/shared/content/reflection';
import { TEXT_LIMITS } from '@desktide/shared/schemas/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateChip } from '../../components/calendar/DateChip';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { Wrap } from '../../components/layout';
import { LiveTags } from '../../components/LiveTags';
import { Heading, Text } from '../../components/Text';
import { guideOf, type StepProps } from './parts';

export function EventStep({ form, onChange }: StepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Wrap apart>
        <Heading>{t('reflection.event.question')}</Heading>
        <DateChip
          label={t('common.date')}
          value={form.occurredOn}
          onChange={(occurredOn) => onChange({ occurredOn })}
        />
      </Wrap>
      <Text size="small" quiet>
        {t('reflection.event.hint')}
      </Text>
      <Wrap role="radiogroup" aria-label={t('reflection.event.question')}>
        {EVENT_TYPES.map((type) => (
          <Chip
            key={type}
            label={t(`events.${type}.name`)}
            chosen={type === form.eventType}
            onPress={() => onChange({ eventType: type })}
          />
        ))}
      </Wrap>
      <Field
        label={t('reflection.event.label')}
        placeholder={t('reflection.example', { text: t(`events.${guideOf(form)}.title`) })}
        limit={TEXT_LIMITS.title}
        value={form.title ?? ''}
        onChangeText={(title) => onChange({ title })}
        aside={<LiveTags text={form.title ?? ''} removed={form.tagsRemoved} />}
      />
    </>
  );
}
