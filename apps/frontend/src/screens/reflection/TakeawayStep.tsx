import { TEXT_LIMITS } from '@desktide/shared/schemas/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/Field';
import { Heading, Text } from '../../components/Text';
import { Example, guideOf, SoFar, type StepProps } from './parts';
import { TopicChoice } from './TopicChoice';

export function TakeawayStep({ form, onChange }: StepProps): ReactNode {
  const { t } = useTranslation();
  const guide = guideOf(form);
  return (
    <>
      <Heading>{t('reflection.takeaway.question')}</Heading>
      <SoFar title={form.title} moment={form.moment} values={form.values} />
      <Text size="small" quiet>
        {t(`events.${guide}.takeawayHint`)}
      </Text>
      <Field
        hideLabel
        label={t('reflection.takeaway.label')}
        placeholder={t('reflection.takeaway.placeholder')}
        limit={TEXT_LIMITS.takeaway}
        value={form.takeaway ?? ''}
        onChangeText={(takeaway) => onChange({ takeaway })}
      />
      <Example text={t(`events.${guide}.takeaway`)} />
      <TopicChoice form={form} onChange={onChange} />
    </>
  );
}
