import { isStepDone, isWorthKeeping, REFLECTION_STEPS, type EntryForm } from '@desktide/shared/rules/forms';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { Arrive } from '../../components/Arrive';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Wrap } from '../../components/layout';
import { FailureNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StepProgress } from '../../components/StepProgress';
import { useJournal } from '../../hooks/useApp';
import { useBackButton } from '../../hooks/useBackButton';
import { useDraft } from '../../hooks/useDraft';
import { useSaveEntry } from '../../hooks/useSaveEntry';
import { space } from '../../theme';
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
  const scroller = useRef<ScrollView>(null);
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

  function turn(by: number): void {
    move({ form, step: step + by });
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  useBackButton(step > 0, () => turn(-1));

  const name = REFLECTION_STEPS[step] ?? 'event';
  const StepView = STEP_VIEWS[name];
  const total = REFLECTION_STEPS.length;
  const last = step === total - 1;
  return (
    <Screen
      ref={scroller}
      header={<Header closes title={t('reflection.title')} />}
      footer={
        <>
          <FailureNotice failure={save.failure} />
          <Wrap>
            {step > 0 && <Button grow={1} look="tinted" label={t('common.back')} onPress={() => turn(-1)} />}
            <Button
              grow={4}
              label={t(last ? (editing ? 'common.save' : 'common.finish') : 'common.next')}
              disabled={!isStepDone(form, name)}
              busy={save.busy}
              onPress={last ? save.run : () => turn(1)}
            />
          </Wrap>
        </>
      }
    >
      <StepProgress
        label={t('reflection.step', { step: step + 1, total })}
        done={step + 1}
        total={total}
        draft={draft.state}
      />
      <Arrive key={name} style={styles.step}>
        <StepView form={form} onChange={(fields) => move({ form: { ...form, ...fields }, step })} />
      </Arrive>
    </Screen>
  );
}

const styles = StyleSheet.create({ step: { gap: space.md } });
