import { isStepDone, isWorthKeeping, REFLECTION_STEPS, type EntryForm } from '@desktide/shared/rules/forms';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { StepsScreen } from '../../components/StepsScreen';
import { useJournal } from '../../hooks/useApp';
import { useDraft } from '../../hooks/useDraft';
import { useSaveEntry } from '../../hooks/useSaveEntry';
import { EventStep } from './EventStep';
import { MomentStep } from './MomentStep';
import { TakeawayStep } from './TakeawayStep';
import { ValuesStep } from './ValuesStep';

const STEP_VIEWS = { event: EventStep, moment: MomentStep, values: ValuesStep, takeaway: TakeawayStep };

interface Props {
  initial: EntryForm;
  firstStep: number;
  editing: boolean;
}

export function ReflectionForm({ initial, firstStep, editing }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useDraft(useJournal().entries.reflectionDraft);
  const [{ form, step }, setPlace] = useState({ form: initial, step: firstStep });
  const save = useSaveEntry({
    form,
    original: editing ? initial : null,
    draftFailed: draft.state === 'failed',
    onSaved: () =>
      navigation.dispatch(editing ? StackActions.pop() : StackActions.replace('Entry', { id: form.id })),
  });

  function move(next: { form: EntryForm; step: number }): void {
    setPlace(next);
    if (!editing) draft.keep(isWorthKeeping(next.form) ? { id: form.id, ...next } : null);
  }

  const name = REFLECTION_STEPS[step] ?? 'event';
  const StepView = STEP_VIEWS[name];
  const total = REFLECTION_STEPS.length;
  return (
    <StepsScreen
      header={<Header closes title={t('reflection.title')} />}
      label={t('reflection.step', { step: step + 1, total })}
      step={step}
      total={total}
      ready={isStepDone(form, name)}
      editing={editing}
      draft={draft.state}
      save={save}
      onTurn={(turned) => move({ form, step: turned })}
    >
      <StepView form={form} onChange={(fields) => move({ form: { ...form, ...fields }, step })} />
    </StepsScreen>
  );
}
