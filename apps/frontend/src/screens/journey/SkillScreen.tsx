import { repeatedSkill, SKILL_LEVELS } from '@desktide/shared/rules/skills';
import { fitsLimit } from '@desktide/shared/rules/text';
import { TEXT_LIMITS } from '@desktide/shared/schemas/limits';
import type { Item } from '@desktide/shared/schemas/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Card';
import { Field } from '../../components/Field';
import { Options } from '../../components/Options';
import { useJournal } from '../../hooks/useApp';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { RecordForm } from './RecordForm';

export function SkillScreen({ route }: ScreenProps<'Skill'>): ReactNode {
  const { t } = useTranslation();
  const { skills } = useJournal();
  const listed = useQuery(skills.all) ?? [];

  function repeatError(form: Item<'skill'>): string | undefined {
    const other = repeatedSkill(form, listed);
    return other && t('skill.repeated', { name: other.name });
  }

  return (
    <RecordForm
      collection={skills}
      id={route.params?.id}
      blank={{ name: '', level: 3 }}
      getName={(form) => form.name}
      hasFieldError={(form) =>
        !fitsLimit(form.name, TEXT_LIMITS.skillName) || repeatError(form) !== undefined
      }
    >
      {(form, change, nameError) => (
        <>
          <Field
            label={t('skill.name')}
            placeholder={t('skill.example')}
            limit={TEXT_LIMITS.skillName}
            error={nameError ?? repeatError(form)}
            value={form.name}
            onChangeText={(name) => change({ name })}
          />
          <Section title={t('skill.level')}>
            <Options
              label={t('skill.level')}
              options={SKILL_LEVELS.map((id) => ({
                id,
                title: t(`skill.levels.${id}.name`),
                detail: t(`skill.levels.${id}.meaning`),
              }))}
              value={form.level}
              onChange={(level) => change({ level })}
            />
          </Section>
        </>
      )}
    </RecordForm>
  );
}
