import { ticksOf, type Step, type Topic } from '@desktide/shared/rules/topics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useApp, useJournal } from '../../hooks/useApp';
import { CheckMark } from '../CheckMark';
import { Row, Stack } from '../layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

/** A step as a row of a `RowCard`. A tap ticks it for today, and another takes the tick back. */
export function StepTick({ topic, step, detail }: { topic: Topic; step: Step; detail?: string }): ReactNode {
  const { t } = useTranslation();
  const { clock, services, toasts } = useApp();
  const { topics } = useJournal();
  const done = step.doneAt !== null;

  const toggle = useAction(
    async () => {
      await topics.markStep(step, done ? null : clock.today.get());
      services.tick();
      const wasLast = !done && ticksOf(topic.steps).length === topic.steps.length - 1;
      if (wasLast) toasts.show(t('practice.topic.finished'));
    },
    { toast: true },
  );

  return (
    <Tappable role="checkbox" aria-checked={done} onPress={toggle.run} style={styles.step}>
      <Row folds>
        <CheckMark isChecked={done} />
        <Stack gap="none" fill>
          <Text quiet={done}>{step.text}</Text>
          {detail ? (
            <Text size="caption" quiet>
              {detail}
            </Text>
          ) : null}
        </Stack>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({ step: { flexGrow: 1, flexShrink: 1, paddingVertical: 14 } });
