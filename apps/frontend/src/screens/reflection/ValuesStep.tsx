import { VALUES } from '@desktide/shared/content/reflection';
import { TEXT_LIMITS } from '@desktide/shared/schemas/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { Wrap } from '../../components/layout';
import { LiveTags } from '../../components/LiveTags';
import { Heading, Text } from '../../components/Text';
import { guideOf, SoFar, type StepProps } from './parts';

export function ValuesStep({ form, onChange }: StepProps): ReactNode {
  const { t } = useTranslation();
  const guide = guideOf(form);
  return (
    <>
      <Heading>{t('reflection.values.question')}</Heading>
      <SoFar title={form.title} moment={form.moment} />
      <Text size="small" quiet>
        {t(`events.${guide}.valuesHint`)}
      </Text>
      <Wrap role="group" aria-label={t('reflection.values.question')}>
        {VALUES.map((value) => {
          const chosen = form.values.includes(value);
          const values = chosen ? form.values.filter((other) => other !== value) : [...form.values, value];
          return (
            <Chip
              key={value}
              role="checkbox"
              label={t(`values.${value}`)}
              chosen={chosen}
              onPress={() => onChange({ values })}
            />
          );
        })}
      </Wrap>
      <Field
        label={t('reflection.values.label')}
        placeholder={t('reflection.example', { text: t(`events.${guide}.valueNote`) })}
        lines={2}
        limit={TEXT_LIMITS.valueNote}
        value={form.valueNote ?? ''}
        onChangeText={(valueNote) => onChange({ valueNote })}
        aside={<LiveTags text={form.valueNote ?? ''} removed={form.tagsRemoved} />}
      />
    </>
  );
}
