import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import type { Action } from '../hooks/useAction';
import { useBackButton } from '../hooks/useBackButton';
import type { DraftState } from '../hooks/useDraft';
import { space } from '../theme';
import { Arrive } from './Arrive';
import { Button } from './Button';
import { Wrap } from './layout';
import { FailureNotice } from './Notice';
import { Screen } from './Screen';
import { StepProgress } from './StepProgress';

interface Props {
  header: ReactNode;
  /** Such as "Step 2 of 4". */
  label: string;
  /** Counted from 0. */
  step: number;
  total: number;
  /** Whether this step is complete. */
  ready: boolean;
  editing: boolean;
  draft: DraftState;
  save: Action<[]>;
  onTurn(step: number): void;
  children: ReactNode;
}

/** A form that shows one step at a time, and saves after the last. */
export function StepsScreen(props: Props): ReactNode {
  const { header, label, step, total, ready, editing, draft, save, onTurn, children } = props;
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const last = step === total - 1;

  function turn(by: number): void {
    onTurn(step + by);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  useBackButton(step > 0, () => turn(-1));

  return (
    <Screen
      ref={scroller}
      header={header}
      footer={
        <>
          <FailureNotice failure={save.failure} />
          <Wrap>
            {step > 0 && <Button grow={1} look="tinted" label={t('common.back')} onPress={() => turn(-1)} />}
            <Button
              grow={4}
              label={t(last ? (editing ? 'common.save' : 'common.finish') : 'common.next')}
              disabled={!ready}
              busy={save.busy}
              onPress={last ? save.run : () => turn(1)}
            />
          </Wrap>
        </>
      }
    >
      <StepProgress label={label} done={step + 1} total={total} draft={draft} />
      <Arrive key={step} style={styles.step}>
        {children}
      </Arrive>
    </Screen>
  );
}

const styles = StyleSheet.create({ step: { flexGrow: 1, gap: space.md } });
