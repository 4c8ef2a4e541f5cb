import { TEXT_LIMITS } from '@desktide/shared/schemas/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Card';
import { Field } from '../../components/Field';
import { LiveTags } from '../../components/LiveTags';
import { MoodPicker } from '../../components/MoodPicker';
import { Heading, Text } from '../../components/Text';
import { Example, guideOf, SoFar, type StepProps } from './parts';

export function MomentStep({ form, onChange }: StepProps): ReactNode {
  const { t } = useTranslation();
  const guide = guideOf(form);
  return (
    <>
      <Heading>{t('reflection.moment.question')}</Heading>
      <SoFar title={form.title} />
      <Text size="small" quiet>
        {t(`events.${guide}.momentHint`)}
      </Text>
      <Field
        hideLabel
        label={t('reflection.moment.label')}
        placeholder={t('reflection.moment.placeholder')}
        lines={5}
        limit={TEXT_LIMITS.moment}
        value={form.moment ?? ''}
        onChangeText={(moment) => onChange({ moment })}
        aside={<LiveTags text={form.moment ?? ''} removed={form.tagsRemoved} />}
      />
      <Example text={t(`events.${guide}.moment`)} />
      <Section title={t('reflection.moment.mood')}>
        <MoodPicker
          label={t('reflection.moment.mood')}
          value={form.mood}
          onPick={(mood) => onChange({ mood: mood === form.mood ? null : mood })}
        />
      </Section>
    </>
  );
}
