import { MOST_STEPS, type StepForm } from '@desktide/shared/rules/topicForm';
import { TEXT_LIMITS } from '@desktide/shared/schemas/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Section } from '../../components/Card';
import { Field } from '../../components/Field';
import { ArrowDownIcon, ArrowUpIcon, PlusIcon, TrashIcon, Undo2Icon } from '../../components/icons';
import { Row, Wrap } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { useApp } from '../../hooks/useApp';
import { space } from '../../theme';

interface Props {
  steps: StepForm[];
  onChange(steps: StepForm[]): void;
}

export function StepsEditor({ steps, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { newId } = useApp().services;
  const [addedId, setAddedId] = useState<string>();
  const [removed, setRemoved] = useState<{ step: StepForm; index: number }[]>([]);
  const [lastRemoved, ...earlier] = removed;

  function place(step: StepForm, index: number): void {
    const others = steps.filter(({ id }) => id !== step.id);
    onChange([...others.slice(0, index), step, ...others.slice(index)]);
  }

  function add(): void {
    const id = newId();
    setAddedId(id);
    place({ id, text: '' }, steps.length);
  }

  function remove(step: StepForm, index: number): void {
    if (step.text !== '') setRemoved([{ step, index }, ...removed]);
    onChange(steps.filter(({ id }) => id !== step.id));
  }

  return (
    <Section title={t('practice.topic.steps')}>
      {steps.map((step, index) => {
        const number = { step: index + 1 };
        return (
          <Field
            key={step.id}
            hideLabel
            autoFocus={step.id === addedId}
            label={t('practice.form.step', number)}
            placeholder={t('practice.form.stepPlaceholder')}
            limit={TEXT_LIMITS.stepText}
            value={step.text}
            onChangeText={(text) => place({ id: step.id, text }, index)}
            aside={
              <Row gap="none" style={styles.tools}>
                <IconButton
                  icon={ArrowUpIcon}
                  label={t('practice.form.moveUp', number)}
                  disabled={index === 0}
                  onPress={() => place(step, index - 1)}
                />
                <IconButton
                  icon={ArrowDownIcon}
                  label={t('practice.form.moveDown', number)}
                  disabled={index === steps.length - 1}
                  onPress={() => place(step, index + 1)}
                />
                <IconButton
                  icon={TrashIcon}
                  label={t('practice.form.remove', number)}
                  onPress={() => remove(step, index)}
                />
              </Row>
            }
          />
        );
      })}
      {steps.length < MOST_STEPS ? (
        <Wrap apart>
          <Button look="link" icon={PlusIcon} label={t('practice.form.addStep')} onPress={add} />
          {lastRemoved && (
            <Button
              look="link"
              icon={Undo2Icon}
              label={t('practice.form.undo')}
              onPress={() => {
                setRemoved(earlier);
                place(lastRemoved.step, lastRemoved.index);
              }}
            />
          )}
        </Wrap>
      ) : (
        <Notice tint="neutral" text={t('practice.form.full', { most: MOST_STEPS })} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ tools: { marginLeft: -space.md, marginBottom: -space.sm } });
